"""One camera's always-on ingest, which feeds calls, live HLS, snapshots and the recorder."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from kalitka.errors import AppError
from kalitka.media.context import MediaContext
from kalitka.media.hls.live_buffer import LiveBuffer
from kalitka.media.ingest.gop_cache import GopCache
from kalitka.media.ingest.muxer import Part
from kalitka.media.ingest.rtsp import RtspIngest
from kalitka.media.models import CameraStatus
from kalitka.media.pictures import SNAPSHOT_WIDTH, render_last_frame
from kalitka.media.recording.recorder import RecordedFile, Recorder
from kalitka.media.video import EncodedFrame


class CameraOfflineError(AppError):
    status_code = 503
    code = "camera_offline"


@dataclass(frozen=True)
class CameraSource:
    camera_id: UUID
    rtsp_url: str
    is_recorded: bool


class CameraStream:
    def __init__(
        self, context: MediaContext, source: CameraSource, on_file_updated: Callable[[RecordedFile], None]
    ) -> None:
        self._loop = asyncio.get_running_loop()
        self._on_file_updated = on_file_updated
        self._recorder = Recorder(source.camera_id, context.storage, self._forward_file)
        self._snapshot: tuple[EncodedFrame, asyncio.Future[bytes]] | None = None
        self.source = source
        self.gop_cache = GopCache(self._loop)
        # Starting from the time keeps sequence numbers increasing across restarts.
        self.live_buffer = LiveBuffer(first_sequence_number=int(context.clock.now().timestamp()) % 2**30)
        self.ingest = RtspIngest(
            source.camera_id, source.rtsp_url, context.clock, self.gop_cache.add_frame, self._forward_part
        )

    @property
    def is_online(self) -> bool:
        return self.ingest.report.status is CameraStatus.ONLINE

    async def get_snapshot(self) -> bytes:
        """Return the latest keyframe as a JPEG. All viewers share one rendering of it."""
        frames = self.gop_cache.get_frames()
        if not frames:
            raise CameraOfflineError(f"camera_id={self.source.camera_id} has sent no keyframe")
        if self._snapshot is None or self._snapshot[0] is not frames[0]:
            rendering = self._loop.run_in_executor(None, render_last_frame, frames[:1], SNAPSHOT_WIDTH)
            self._snapshot = (frames[0], rendering)
        return await asyncio.shield(self._snapshot[1])

    def _forward_part(self, part: Part) -> None:
        self._loop.call_soon_threadsafe(self.live_buffer.add_part, part)
        if self.source.is_recorded:
            self._recorder.add_part(part)

    def _forward_file(self, file: RecordedFile) -> None:
        self._loop.call_soon_threadsafe(self._on_file_updated, file)
