"""The layout of the recording directory: `<camera id>/<hour in UTC>/<epoch milliseconds>.mp4|jpg`."""

import shutil
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from kalitka.archive.index import RecordedSpan
from kalitka.archive.models import Recording
from kalitka.archive.window import NoFootageError
from kalitka.clock import to_epoch_ms

HOUR_FORMAT = "%Y-%m-%dT%H"
HOUR_GLOB = "????-??-??T??"
UUID_GLOB = "????????-????-????-????-????????????"


@dataclass(frozen=True)
class FootageStorage:
    root_directory: Path

    def get_recording_path(self, camera_id: UUID, started_at: datetime) -> Path:
        return self.root_directory / str(camera_id) / format_hour(started_at) / f"{to_epoch_ms(started_at)}.mp4"

    def get_snapshot_path(self, camera_id: UUID, at: datetime) -> Path:
        return self.get_recording_path(camera_id, at).with_suffix(".jpg")

    def read_init_section(self, recording: Recording) -> bytes:
        return self._read_range(recording, 0, recording.init_size_bytes)

    def read_playable_span(self, span: RecordedSpan) -> bytes:
        """Return a complete MP4 file. Only indexed bytes are read, so a torn last write is never seen."""
        media = self._read_range(span.recording, span.offset_bytes, sum(span.segment_sizes_bytes))
        return self.read_init_section(span.recording) + media

    def list_camera_ids(self) -> list[UUID]:
        return [UUID(directory.name) for directory in self.root_directory.glob(UUID_GLOB)]

    def list_camera_ids_in_hour(self, hour: datetime) -> list[UUID]:
        directories = self.root_directory.glob(f"{UUID_GLOB}/{format_hour(hour)}")
        return [UUID(directory.parent.name) for directory in directories]

    def find_oldest_hour(self) -> datetime | None:
        return min(map(parse_hour, self.root_directory.glob(f"{UUID_GLOB}/{HOUR_GLOB}")), default=None)

    def get_free_bytes(self) -> int:
        return shutil.disk_usage(self.root_directory).free

    def delete_files_before(self, camera_id: UUID, cutoff: datetime) -> None:
        for hour_directory in (self.root_directory / str(camera_id)).glob(HOUR_GLOB):
            if parse_hour(hour_directory) >= cutoff:
                continue
            for path in hour_directory.iterdir():
                if path.stem.isdigit() and int(path.stem) < to_epoch_ms(cutoff):
                    path.unlink(missing_ok=True)
            # The hour that contains `cutoff` is not empty yet.
            with suppress(OSError):
                hour_directory.rmdir()

    def _read_range(self, recording: Recording, offset_bytes: int, size_bytes: int) -> bytes:
        try:
            with self.get_recording_path(recording.camera_id, recording.started_at).open("rb") as file:
                file.seek(offset_bytes)
                return file.read(size_bytes)
        except FileNotFoundError as error:
            raise NoFootageError(f"recording with started_at={recording.started_at} is not on this node") from error


def format_hour(time: datetime) -> str:
    return time.astimezone(UTC).strftime(HOUR_FORMAT)


def parse_hour(hour_directory: Path) -> datetime:
    return datetime.strptime(hour_directory.name, HOUR_FORMAT).replace(tzinfo=UTC)
