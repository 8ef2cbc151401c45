"""Reads a camera's RTSP stream in a thread, and reconnects until stopped."""

import logging
import threading
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

import av
from av.container import InputContainer

from kalitka.clock import Clock
from kalitka.media.ingest.audio import AudioDecoder
from kalitka.media.ingest.muxer import Part
from kalitka.media.ingest.packager import StreamPackager
from kalitka.media.models import CameraStatus
from kalitka.media.video import TICKS_PER_SECOND, AvPacket, EncodedFrame, extract_parameter_sets

logger = logging.getLogger(__name__)

RTSP_OPTIONS = {
    "rtsp_transport": "tcp",
    # Microseconds; a stall is reported after twice this value. PyAV's own `timeout` argument
    # would take the GIL on every socket poll.
    "timeout": "2500000",
    # Default probing delays the first frame by seconds.
    "analyzeduration": "100000",
    "fpsprobesize": "0",
}
RECONNECT_DELAY_SECONDS = 1
UNSUPPORTED_CODEC_RETRY_SECONDS = 30


@dataclass
class SourceReport:
    """What the ingest has observed. The fields are columns of `Camera`."""

    status: CameraStatus = CameraStatus.OFFLINE
    codec_name: str | None = None
    has_b_frames: bool = False
    keyframe_interval_seconds: float | None = None


class FrameReader:
    """Converts one connection's video packets to frames that have timestamps and parameter sets."""

    def __init__(self, extradata: bytes, report: SourceReport) -> None:
        self._parameter_sets = extract_parameter_sets(extradata)
        self._report = report
        self._previous_frame: EncodedFrame | None = None
        self._keyframe_dts: int | None = None

    def read_frame(self, packet: AvPacket, arrival_timestamp: float) -> EncodedFrame:
        data = bytes(packet)
        if packet.is_keyframe:
            if in_band_sets := extract_parameter_sets(data):
                self._parameter_sets = in_band_sets
            else:
                data = self._parameter_sets + data
        # FFmpeg gives a connection's first packet no PTS, and its first few packets no DTS.
        pts = packet.pts or 0
        frame = EncodedFrame(
            data, pts, pts if packet.dts is None else packet.dts, packet.is_keyframe, arrival_timestamp
        )
        self._update_report(frame)
        return frame

    def _update_report(self, frame: EncodedFrame) -> None:
        previous, self._previous_frame = self._previous_frame, frame
        if previous and frame.dts > previous.dts and frame.pts < previous.pts:
            self._report.has_b_frames = True
        if frame.is_keyframe:
            if self._keyframe_dts is not None:
                self._report.keyframe_interval_seconds = round((frame.dts - self._keyframe_dts) / TICKS_PER_SECOND, 1)
            self._keyframe_dts = frame.dts


class RtspIngest:
    """Calls `on_frame` and `on_part` in its own thread."""

    def __init__(
        self,
        camera_id: UUID,
        rtsp_url: str,
        clock: Clock,
        on_frame: Callable[[EncodedFrame], None],
        on_part: Callable[[Part], None],
    ) -> None:
        self.report = SourceReport()
        self._camera_id = camera_id
        self._rtsp_url = rtsp_url
        self._clock = clock
        self._on_frame = on_frame
        self._on_part = on_part
        self._stop_requested = threading.Event()
        self._thread = threading.Thread(target=self._read_until_stopped, name=f"ingest-{camera_id}", daemon=True)

    def start(self) -> None:
        self._thread.start()

    def stop(self) -> None:
        """Block until the last segment has been delivered."""
        self._stop_requested.set()
        self._thread.join()

    def _read_until_stopped(self) -> None:
        while not self._stop_requested.is_set():
            try:
                with av.open(self._rtsp_url, "r", format="rtsp", container_options=RTSP_OPTIONS) as container:
                    self._read_connection(container)
            except av.FFmpegError as error:
                # The error's text holds the address with the camera's password.
                logger.debug("camera_id=%s failed with %s", self._camera_id, type(error).__name__)
            except Exception:
                logger.exception("camera_id=%s ingest failed", self._camera_id)
            is_supported = self.report.codec_name in (None, "h264")
            self.report.status = CameraStatus.OFFLINE if is_supported else CameraStatus.UNSUPPORTED_CODEC
            self._stop_requested.wait(RECONNECT_DELAY_SECONDS if is_supported else UNSUPPORTED_CODEC_RETRY_SECONDS)

    def _read_connection(self, container: InputContainer) -> None:
        if not container.streams.video:
            return
        video_stream = container.streams.video[0]
        self.report.codec_name = video_stream.codec_context.name
        if self.report.codec_name != "h264":
            return
        self.report.has_b_frames = False
        audio_streams = container.streams.audio[:1]
        audio_decoder = AudioDecoder(audio_streams[0].codec_context if audio_streams else None)
        frame_reader = FrameReader(video_stream.codec_context.extradata or b"", self.report)
        packager = StreamPackager(audio_decoder.read_pcm, self._on_part)
        try:
            for packet in container.demux(video_stream, *audio_streams):
                if self._stop_requested.is_set() or not packet.size:
                    return
                if packet.stream_index != video_stream.index:
                    audio_decoder.add_packet(packet)
                    continue
                frame = frame_reader.read_frame(packet, self._clock.now().timestamp())
                self._on_frame(frame)
                packager.add_frame(frame)
                if frame.is_keyframe:
                    self.report.status = CameraStatus.ONLINE
        finally:
            packager.end_range()
