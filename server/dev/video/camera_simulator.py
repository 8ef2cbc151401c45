"""An RTSP camera: H.264 and G.711 over interleaved TCP, with switches for the faults of real cameras."""

import asyncio
import struct
import time
from collections.abc import Callable, Iterator
from contextlib import closing, suppress
from email.parser import HeaderParser
from itertools import count

from aiortc.rtp import RtpPacket

from dev.environment import LOOPBACK_ADDRESS
from dev.video.loops import VideoLoop
from dev.video.tones import PCMA_PAYLOAD_TYPE, SAMPLE_RATE, SILENCE_BYTE
from kalitka.media.video import NAL_TYPE_MASK, START_CODE, TICKS_PER_SECOND
from kalitka.tasks import TaskSet

H264_PAYLOAD_TYPE = 96
VIDEO_CHANNEL, AUDIO_CHANNEL = 0, 2
MAX_PAYLOAD_BYTES = 1400
FU_A_NAL_TYPE, FU_START_BIT, FU_END_BIT = 28, 0x80, 0x40
VIDEO_SDP = (
    "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=Camera\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"
    "m=video 0 RTP/AVP 96\r\na=rtpmap:96 H264/90000\r\na=fmtp:96 packetization-mode=1\r\na=control:video\r\n"
)
AUDIO_SDP = "m=audio 0 RTP/AVP 8\r\na=rtpmap:8 PCMA/8000\r\na=control:audio\r\n"


class CameraSimulator:
    def __init__(self, video: VideoLoop, is_offline: Callable[[], bool] = lambda: False) -> None:
        # Assigning another loop switches to its first keyframe at once.
        self.video = video
        # One second of A-law samples to repeat, or None for a camera without a microphone.
        self.audio: bytes | None = SILENCE_BYTE * SAMPLE_RATE
        self.is_offline = is_offline
        self.is_stalled = False
        self.timestamp_offset_seconds = 0
        # When the latest connection got its first frame, in epoch seconds.
        self.stream_start_timestamp = 0.0

    async def serve(self, port: int) -> None:
        async with TaskSet() as tasks:

            def accept_client(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
                tasks.start_task(self._serve_client(reader, writer))

            with closing(await asyncio.start_server(accept_client, LOOPBACK_ADDRESS, port)):
                await asyncio.Event().wait()

    async def _serve_client(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with closing(writer), suppress(ConnectionError, asyncio.IncompleteReadError):
            method = None
            while method != "PLAY" and not self.is_offline():
                method = self._answer_request((await reader.readuntil(b"\r\n\r\n")).decode(), writer)
            await self._stream_media(writer)

    def _answer_request(self, request: str, writer: asyncio.StreamWriter) -> str:
        request_line, _, header_text = request.partition("\r\n")
        method, url, _ = request_line.split(" ")
        headers = HeaderParser().parsestr(header_text)
        lines, body = ["RTSP/1.0 200 OK", f"CSeq: {headers['CSeq']}", "Session: 1;timeout=86400"], ""
        if method == "DESCRIBE":
            body = VIDEO_SDP + (AUDIO_SDP if self.audio else "")
            lines += [f"Content-Base: {url}/", "Content-Type: application/sdp", f"Content-Length: {len(body)}"]
        elif method == "SETUP":
            lines.append(f"Transport: {headers['Transport']}")
        writer.write(("\r\n".join(lines) + f"\r\n\r\n{body}").encode())
        return method

    async def _stream_media(self, writer: asyncio.StreamWriter) -> None:
        video_channel = InterleavedChannel(VIDEO_CHANNEL, H264_PAYLOAD_TYPE)
        audio_channel = InterleavedChannel(AUDIO_CHANNEL, PCMA_PAYLOAD_TYPE)
        start_time, video, loop_start_index = time.monotonic(), self.video, 0
        self.stream_start_timestamp = time.time()
        for index in count():
            await asyncio.sleep(start_time + index / video.frame_rate - time.monotonic())
            if self.is_offline() or writer.is_closing():
                return
            if self.video is not video:
                video, loop_start_index = self.video, index
            if self.is_stalled:
                continue
            frame = video.frames[(index - loop_start_index) % len(video.frames)]
            ticks = index * TICKS_PER_SECOND // video.frame_rate + self.timestamp_offset_seconds * TICKS_PER_SECOND
            data = video_channel.encode_packets(list(packetize_frame(frame.data)), ticks)
            if self.audio:
                first_sample, end_sample = (number * SAMPLE_RATE // video.frame_rate for number in (index, index + 1))
                offset = first_sample % SAMPLE_RATE
                data += audio_channel.encode_packets(
                    [self.audio[offset : offset + end_sample - first_sample]], first_sample
                )
            writer.write(data)
            await writer.drain()


class InterleavedChannel:
    """RTP packets framed for the RTSP connection (RFC 2326, section 10.12)."""

    def __init__(self, channel: int, payload_type: int) -> None:
        self._channel = channel
        self._payload_type = payload_type
        self._sequence_numbers = count()

    def encode_packets(self, payloads: list[bytes], timestamp: int) -> bytes:
        chunks = []
        for index, payload in enumerate(payloads):
            packet = RtpPacket(
                payload_type=self._payload_type,
                marker=int(index == len(payloads) - 1),
                sequence_number=next(self._sequence_numbers) % 2**16,
                timestamp=timestamp % 2**32,
                ssrc=self._channel + 1,
                payload=payload,
            ).serialize()
            chunks += [struct.pack("!cBH", b"$", self._channel, len(packet)), packet]
        return b"".join(chunks)


def packetize_frame(data: bytes) -> Iterator[bytes]:
    """Split an Annex B frame into single-unit and FU-A payloads (RFC 6184)."""
    for padded_unit in data.split(START_CODE)[1:]:
        unit = padded_unit.rstrip(b"\x00")
        if len(unit) <= MAX_PAYLOAD_BYTES:
            yield unit
            continue
        indicator = unit[0] & ~NAL_TYPE_MASK | FU_A_NAL_TYPE
        for start in range(1, len(unit), MAX_PAYLOAD_BYTES):
            end = start + MAX_PAYLOAD_BYTES
            flags = (FU_START_BIT if start == 1 else 0) | (FU_END_BIT if end >= len(unit) else 0)
            yield bytes([indicator, flags | unit[0] & NAL_TYPE_MASK]) + unit[start:end]
