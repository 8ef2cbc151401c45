"""Reads the index of recorded footage."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import accumulate
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import TSTZMULTIRANGE
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.archive.models import Recording
from kalitka.media.video import TICKS_PER_SECOND

# Bounds `started_at` from below, so that queries use the primary key.
MAX_RECORDING_DURATION = timedelta(minutes=2)
# Adjacent files differ by the camera's clock drift, which is not a gap.
GAP_TOLERANCE = timedelta(seconds=1)


@dataclass(frozen=True)
class RecordedSpan:
    """Consecutive segments of one file."""

    recording: Recording
    started_at: datetime
    offset_bytes: int
    segment_duration_ticks: Sequence[int]
    segment_sizes_bytes: Sequence[int]

    @property
    def duration_seconds(self) -> float:
        return sum(self.segment_duration_ticks) / TICKS_PER_SECOND

    @property
    def ended_at(self) -> datetime:
        return self.started_at + timedelta(seconds=self.duration_seconds)


@dataclass(frozen=True)
class ArchiveIndex:
    """The footage of one camera that a viewer may watch: files that began at or after `archive_start`."""

    session: AsyncSession
    camera_id: UUID
    archive_start: datetime

    async def list_ranges(self, start: datetime, end: datetime) -> list[tuple[datetime, datetime]]:
        """Return the periods between `start` and `end` that have footage."""
        padded_period = func.tstzrange(Recording.started_at, Recording.ended_at + GAP_TOLERANCE)
        periods = await self.session.scalar(
            select(func.range_agg(padded_period, type_=TSTZMULTIRANGE)).where(self._overlaps_period(start, end))
        )
        return [
            (max(period.lower, start), min(period.upper - GAP_TOLERANCE, end))
            for period in periods or []
            if period.lower and period.upper
        ]

    async def list_spans(self, start: datetime, end: datetime) -> list[RecordedSpan]:
        recordings = await self.session.scalars(
            select(Recording).where(self._overlaps_period(start, end)).order_by(Recording.started_at)
        )
        return [slice_recording(recording, start, end) for recording in recordings]

    async def find_first_footage_time(self, start: datetime, end: datetime) -> datetime | None:
        started_at = await self.session.scalar(
            select(func.min(Recording.started_at)).where(self._overlaps_period(start, end))
        )
        return max(started_at, start) if started_at else None

    def _overlaps_period(self, start: datetime, end: datetime) -> ColumnElement[bool]:
        return (
            (Recording.camera_id == self.camera_id)
            & (Recording.started_at >= max(start - MAX_RECORDING_DURATION, self.archive_start))
            & (Recording.started_at < end)
            & (Recording.ended_at > start)
        )


def slice_recording(recording: Recording, start: datetime, end: datetime) -> RecordedSpan:
    """Return the segments of `recording` that overlap the period from `start` to `end`."""
    start_ticks, end_ticks = (
        round((time - recording.started_at).total_seconds() * TICKS_PER_SECOND) for time in (start, end)
    )
    segment_start_ticks = list(accumulate(recording.segment_duration_ticks[:-1], initial=0))
    first_index = max(bisect_right(segment_start_ticks, start_ticks) - 1, 0)
    end_index = bisect_left(segment_start_ticks, end_ticks)
    return RecordedSpan(
        recording,
        started_at=recording.started_at + timedelta(seconds=segment_start_ticks[first_index] / TICKS_PER_SECOND),
        offset_bytes=recording.init_size_bytes + sum(recording.segment_sizes_bytes[:first_index]),
        segment_duration_ticks=recording.segment_duration_ticks[first_index:end_index],
        segment_sizes_bytes=recording.segment_sizes_bytes[first_index:end_index],
    )
