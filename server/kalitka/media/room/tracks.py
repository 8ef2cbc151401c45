"""Tracks that yield encoded packets, which aiortc sends without transcoding."""

import asyncio
import time
from fractions import Fraction

import av
from aiortc import MediaStreamTrack
from aiortc.rtp import RtpPacket

from kalitka.media.ingest.gop_cache import GopCache
from kalitka.media.video import TICKS_PER_SECOND, VIDEO_TIME_BASE, AvPacket, EncodedFrame

MAX_QUEUED_FRAME_COUNT = 100
MAX_CLOCK_ERROR_TICKS = 2 * TICKS_PER_SECOND
MIN_FRAME_STEP_TICKS = TICKS_PER_SECOND // 1000
MAX_QUEUED_AUDIO_PACKET_COUNT = 10
G711_TIME_BASE = Fraction(1, 8000)


class CameraTrack(MediaStreamTrack):
    kind = "video"

    def __init__(self, gop_cache: GopCache) -> None:
        super().__init__()
        self._gop_cache = gop_cache
        self._frames: asyncio.Queue[EncodedFrame] = asyncio.Queue()
        self._backlog_count: int | None = None
        self._offset_ticks = 0
        self._last_pts = 0

    async def recv(self) -> AvPacket:
        if self._backlog_count is None:
            # aiortc first calls `recv` once the peer is connected, so the backlog is as short as possible.
            for cached_frame in self._gop_cache.add_listener(self._enqueue_frame):
                self._frames.put_nowait(cached_frame)
            self._backlog_count = self._frames.qsize()
        frame = await self._frames.get()

        # Cached frames get their send time as timestamps, so that the phone catches up instead of playing
        # them at normal speed. Later frames keep their spacing, unless the camera's timestamps jump.
        now_ticks = round(time.monotonic() * TICKS_PER_SECOND)
        if self._backlog_count > 0 or abs(frame.pts + self._offset_ticks - now_ticks) > MAX_CLOCK_ERROR_TICKS:
            self._backlog_count -= 1
            self._offset_ticks = max(now_ticks, self._last_pts + MIN_FRAME_STEP_TICKS) - frame.pts
        self._last_pts = frame.pts + self._offset_ticks
        return create_packet(frame.data, self._last_pts, VIDEO_TIME_BASE)

    def stop(self) -> None:
        super().stop()
        self._gop_cache.remove_listener(self._enqueue_frame)

    def _enqueue_frame(self, frame: EncodedFrame) -> None:
        if frame.is_keyframe and self._frames.qsize() > MAX_QUEUED_FRAME_COUNT:
            while not self._frames.empty():
                self._frames.get_nowait()
        self._frames.put_nowait(frame)


class PanelAudioTrack(MediaStreamTrack):
    kind = "audio"

    def __init__(self) -> None:
        super().__init__()
        self._packets: asyncio.Queue[RtpPacket] = asyncio.Queue(MAX_QUEUED_AUDIO_PACKET_COUNT)

    def add_packet(self, packet: RtpPacket) -> None:
        if self._packets.full():
            self._packets.get_nowait()
        self._packets.put_nowait(packet)

    async def recv(self) -> AvPacket:
        packet = await self._packets.get()
        return create_packet(packet.payload, packet.timestamp, G711_TIME_BASE)


def create_packet(data: bytes, pts: int, time_base: Fraction) -> AvPacket:
    packet = av.Packet(data)
    packet.pts, packet.time_base = pts, time_base
    return packet
