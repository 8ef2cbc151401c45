"""Reads the index of recorded footage."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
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
class RecordedSegment:
    recording: Recording
    started_at: datetime
    ended_at: datetime
    offset_bytes: int
    size_bytes: int

    @property
    def duration_seconds(self) -> float:
        return (self.ended_at - self.started_at).total_seconds()

    def is_adjacent_to(self, previous: "RecordedSegment") -> bool:
        return abs(self.started_at - previous.ended_at) <= GAP_TOLERANCE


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

    async def list_segments(self, start: datetime, end: datetime) -> list[RecordedSegment]:
        recordings = await self.session.scalars(
            select(Recording).where(self._overlaps_period(start, end)).order_by(Recording.started_at)
        )
        return [
            segment
            for recording in recordings
            for segment in iterate_segments(recording)
            if segment.ended_at > start and segment.started_at < end
        ]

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


def iterate_segments(recording: Recording) -> Iterator[RecordedSegment]:
    started_at, offset_bytes = recording.started_at, recording.init_size_bytes
    for ticks, size_bytes in zip(recording.segment_duration_ticks, recording.segment_sizes_bytes, strict=True):
        ended_at = started_at + timedelta(seconds=ticks / TICKS_PER_SECOND)
        yield RecordedSegment(recording, started_at, ended_at, offset_bytes, size_bytes)
        started_at, offset_bytes = ended_at, offset_bytes + size_bytes
