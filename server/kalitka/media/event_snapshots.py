"""The picture that is stored with each call and door opening."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from kalitka.media.camera_registry import CameraRegistry
from kalitka.media.context import MediaContext
from kalitka.media.pictures import EVENT_SNAPSHOT_WIDTH, render_last_frame
from kalitka.media.video import EncodedFrame

# After this delay the camera's current picture no longer shows the event.
MAX_CAPTURE_DELAY = timedelta(seconds=3)


class EventSnapshots:
    def __init__(self, context: MediaContext, cameras: CameraRegistry) -> None:
        self._context = context
        self._cameras = cameras

    async def store_snapshot(self, camera_id: UUID, at: datetime) -> None:
        if frames := self._get_current_frames(camera_id, at):
            await asyncio.to_thread(write_snapshot, frames, self._context.storage.get_snapshot_path(camera_id, at))

    async def find_snapshot(self, camera_id: UUID, at: datetime) -> bytes | None:
        try:
            return await asyncio.to_thread(self._context.storage.get_snapshot_path(camera_id, at).read_bytes)
        except FileNotFoundError:
            # A phone can ask before the file is written, because the ring does not wait for it.
            frames = self._get_current_frames(camera_id, at)
            return await asyncio.to_thread(render_last_frame, frames, EVENT_SNAPSHOT_WIDTH) if frames else None

    def _get_current_frames(self, camera_id: UUID, at: datetime) -> list[EncodedFrame]:
        stream = self._cameras.streams.get(camera_id)
        is_current = abs(self._context.clock.now() - at) <= MAX_CAPTURE_DELAY
        return stream.gop_cache.get_frames() if stream and stream.is_online and is_current else []


def write_snapshot(frames: list[EncodedFrame], path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    # The rename keeps a concurrent reader from seeing a partial file.
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(render_last_frame(frames, EVENT_SNAPSHOT_WIDTH))
    temporary_path.replace(path)
