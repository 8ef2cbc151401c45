"""Appends a camera's segments to one file per minute."""

import logging
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from kalitka.clock import from_epoch_ms, to_epoch_ms
from kalitka.media.ingest.muxer import Part
from kalitka.media.recording.storage import FootageStorage
from kalitka.media.video import TICKS_PER_SECOND

logger = logging.getLogger(__name__)

FILE_DURATION = timedelta(minutes=1)
# A longer keyframe interval is written in several fragments, which bounds what a killed node loses.
MAX_FRAGMENT_TICKS = 2 * TICKS_PER_SECOND


@dataclass(frozen=True)
class RecordedFile:
    """A file's written contents. The fields are the columns of `Recording`."""

    camera_id: UUID
    started_at: datetime
    ended_at: datetime
    continuous_range_id: UUID
    init_size_bytes: int
    segment_duration_ticks: tuple[int, ...] = ()
    segment_sizes_bytes: tuple[int, ...] = ()

    def start_segment(self) -> Self:
        return replace(
            self,
            segment_duration_ticks=(*self.segment_duration_ticks, 0),
            segment_sizes_bytes=(*self.segment_sizes_bytes, 0),
        )

    def extend_last_segment(self, duration_ticks: int, size_bytes: int) -> Self:
        *earlier_ticks, last_ticks = self.segment_duration_ticks
        *earlier_sizes, last_size = self.segment_sizes_bytes
        return replace(
            self,
            ended_at=self.ended_at + timedelta(seconds=duration_ticks / TICKS_PER_SECOND),
            segment_duration_ticks=(*earlier_ticks, last_ticks + duration_ticks),
            segment_sizes_bytes=(*earlier_sizes, last_size + size_bytes),
        )


class Recorder:
    """Runs in the ingest thread, and calls `on_file_updated` after each fragment's bytes are written."""

    def __init__(
        self, camera_id: UUID, storage: FootageStorage, on_file_updated: Callable[[RecordedFile], None]
    ) -> None:
        self._camera_id = camera_id
        self._storage = storage
        self._on_file_updated = on_file_updated
        self._pending_parts: list[Part] = []
        self._file: RecordedFile | None = None

    def add_part(self, part: Part) -> None:
        if self._pending_parts and self._pending_parts[0].continuous_range.id != part.continuous_range.id:
            self._write_pending_parts()
        self._pending_parts.append(part)
        if part.ends_segment or sum(part.duration_ticks for part in self._pending_parts) >= MAX_FRAGMENT_TICKS:
            self._write_pending_parts()

    def _write_pending_parts(self) -> None:
        parts, self._pending_parts = self._pending_parts, []
        try:
            if parts[0].starts_segment:
                self._file = self._get_or_create_file(parts[0]).start_segment()
            if self._file:
                self._file = self._append_fragment(self._file, parts)
                self._on_file_updated(self._file)
        except OSError as error:
            # A full disk must not stop live video. The next segment starts a new file.
            self._file = None
            logger.error("camera_id=%s segment was not recorded: %s", self._camera_id, error)

    def _get_or_create_file(self, first_part: Part) -> RecordedFile:
        file, continuous_range = self._file, first_part.continuous_range
        if file and file.continuous_range_id == continuous_range.id and file.ended_at - file.started_at < FILE_DURATION:
            return file
        started_at = from_epoch_ms(to_epoch_ms(first_part.started_at))
        path = self._storage.get_recording_path(self._camera_id, started_at)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("xb") as output:
            output.write(continuous_range.init_section)
        return RecordedFile(
            self._camera_id, started_at, started_at, continuous_range.id, len(continuous_range.init_section)
        )

    def _append_fragment(self, file: RecordedFile, parts: list[Part]) -> RecordedFile:
        data = parts[0].continuous_range.mux_fragment(parts)
        with self._storage.get_recording_path(file.camera_id, file.started_at).open("ab") as output:
            output.write(data)
        return file.extend_last_segment(sum(part.duration_ticks for part in parts), len(data))
