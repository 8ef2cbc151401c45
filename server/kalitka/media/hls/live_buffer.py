"""The most recent segments of one camera, held in memory in the event loop."""

import asyncio
from collections import deque
from dataclasses import dataclass, field

from kalitka.media.ingest.muxer import ContinuousRange, Part
from kalitka.media.video import TICKS_PER_SECOND

SEGMENT_COUNT = 8


@dataclass
class LiveSegment:
    sequence_number: int
    discontinuity_number: int
    continuous_range: ContinuousRange
    parts: list[Part] = field(default_factory=list)
    is_complete: bool = False

    @property
    def duration_seconds(self) -> float:
        return sum(part.duration_ticks for part in self.parts) / TICKS_PER_SECOND


class LiveBuffer:
    def __init__(self, first_sequence_number: int) -> None:
        self.segments: deque[LiveSegment] = deque(maxlen=SEGMENT_COUNT)
        self._first_sequence_number = first_sequence_number
        self._part_added = asyncio.Event()

    def add_part(self, part: Part) -> None:
        segment = self._get_or_start_segment(part.continuous_range)
        segment.parts.append(part)
        segment.is_complete = part.ends_segment
        self._part_added.set()
        self._part_added.clear()

    def get_next_position(self) -> tuple[int, int]:
        """Return the sequence number and the part index that the next part will have."""
        if not self.segments:
            return self._first_sequence_number, 0
        last = self.segments[-1]
        return (last.sequence_number + 1, 0) if last.is_complete else (last.sequence_number, len(last.parts))

    def find_segment(self, sequence_number: int) -> LiveSegment | None:
        return next((segment for segment in self.segments if segment.sequence_number == sequence_number), None)

    async def wait_for_part(self, sequence_number: int, part_index: int) -> None:
        while self.get_next_position() <= (sequence_number, part_index):
            await self._part_added.wait()

    async def wait_for_segment(self, sequence_number: int) -> None:
        """Wait until this segment, or the buffer's first if that is later, is complete."""
        while self.get_next_position()[0] <= max(sequence_number, self._first_sequence_number):
            await self._part_added.wait()

    def _get_or_start_segment(self, continuous_range: ContinuousRange) -> LiveSegment:
        if not self.segments:
            self.segments.append(LiveSegment(self._first_sequence_number, 0, continuous_range))
        last = self.segments[-1]
        is_new_range = last.continuous_range.id != continuous_range.id
        if last.is_complete or is_new_range:
            last.is_complete = True
            discontinuity_number = last.discontinuity_number + int(is_new_range)
            self.segments.append(LiveSegment(last.sequence_number + 1, discontinuity_number, continuous_range))
        return self.segments[-1]
