"""Converts a camera's audio to AAC that follows the video's clock. HLS cannot carry G.711."""

from collections import deque
from contextlib import suppress
from fractions import Fraction

import av
from av.audio.codeccontext import AudioCodecContext

from kalitka.media.video import AvPacket, Sample

# At G.711's 8 kHz, `ENCODER_DELAY_SAMPLES` would put the sound noticeably behind the picture.
SAMPLE_RATE = 16_000
AUDIO_TIME_BASE = Fraction(1, SAMPLE_RATE)
BYTES_PER_SAMPLE = 4
SAMPLE_FORMAT = "fltp"
AAC_FRAME_SAMPLES = 1024
ENCODER_DELAY_SAMPLES = 2 * AAC_FRAME_SAMPLES
G711_CODEC_NAMES = ("pcm_alaw", "pcm_mulaw")
MAX_PENDING_PACKET_COUNT = 500
# Audio may trail or lead the video by this much before it is padded or trimmed.
MAX_LAG_SAMPLES = SAMPLE_RATE // 10
MAX_LEAD_SAMPLES = SAMPLE_RATE // 2


class AudioDecoder:
    """Collects packets and decodes them in batches, to mono samples in `SAMPLE_FORMAT`."""

    def __init__(self, codec: AudioCodecContext | None) -> None:
        self._codec = codec
        self._resampler = av.AudioResampler(SAMPLE_FORMAT, "mono", SAMPLE_RATE, threads=1)
        self._payloads: deque[bytes] = deque(maxlen=MAX_PENDING_PACKET_COUNT)

    def add_packet(self, packet: AvPacket) -> None:
        self._payloads.append(bytes(packet))

    def read_pcm(self) -> bytes:
        if self._codec is None or not self._payloads:
            return b""
        # G.711 has no framing, so one decoder call serves the whole batch.
        payloads = [b"".join(self._payloads)] if self._codec.name in G711_CODEC_NAMES else list(self._payloads)
        self._payloads.clear()
        frames = []
        for payload in payloads:
            # Corrupt audio becomes silence rather than interrupting the video.
            with suppress(av.FFmpegError):
                for decoded_frame in self._codec.decode(av.Packet(payload)):
                    frames += self._resampler.resample(decoded_frame)
        return b"".join(bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE] for frame in frames)


class AacEncoder:
    """Encodes one continuous range's audio, with timestamps from 0.

    The track starts with `ENCODER_DELAY_SAMPLES` of silence, so that a part's audio ends with its video. Otherwise a
    live player would delay the picture until the sound had left the encoder.
    """

    def __init__(self, codec: AudioCodecContext) -> None:
        self._codec = codec
        self._pending_samples = bytes(ENCODER_DELAY_SAMPLES * BYTES_PER_SAMPLE)
        self._encoded_sample_count = 0

    def encode_until(self, samples: bytes, end_seconds: float, *, is_final: bool) -> list[Sample]:
        end_sample_index = round(end_seconds * SAMPLE_RATE)
        missing_count = end_sample_index + ENCODER_DELAY_SAMPLES - self._encoded_sample_count
        min_count = missing_count if is_final else missing_count - MAX_LAG_SAMPLES
        max_count = max(missing_count + MAX_LEAD_SAMPLES, 0)
        available = (self._pending_samples + samples).ljust(min_count * BYTES_PER_SAMPLE, b"\x00")
        available = available[: max_count * BYTES_PER_SAMPLE]

        whole_frames_size = len(available) - len(available) % (AAC_FRAME_SAMPLES * BYTES_PER_SAMPLE)
        self._pending_samples = available[whole_frames_size:]
        packets = self._encode_samples(available[:whole_frames_size]) if whole_frames_size else []
        if is_final:
            packets += self._codec.encode(None)
        # The encoder's priming packet has a negative timestamp, which a fragment cannot store.
        return [
            Sample(bytes(packet), packet.pts, packet.pts, AAC_FRAME_SAMPLES, is_keyframe=True)
            for packet in packets
            if packet.pts is not None and packet.pts >= 0 and not (is_final and packet.pts >= end_sample_index)
        ]

    def _encode_samples(self, samples: bytes) -> list[AvPacket]:
        frame = av.AudioFrame(SAMPLE_FORMAT, "mono", len(samples) // BYTES_PER_SAMPLE)
        frame.planes[0].update(samples)
        frame.sample_rate = SAMPLE_RATE
        frame.time_base = AUDIO_TIME_BASE
        frame.pts = self._encoded_sample_count
        self._encoded_sample_count += frame.samples
        return self._codec.encode(frame)
