"""Generates and measures tones in G.711 A-law."""

import math
from array import array
from functools import cache
from itertools import pairwise

import av
from av.audio.codeccontext import AudioCodecContext

SAMPLE_RATE = 8000
PCMA_PAYLOAD_TYPE = 8
TONE_AMPLITUDE = 3000
SILENCE_BYTE = b"\xd5"
# A-law inverts the even bits; what remains is a sign bit and a logarithmic magnitude.
EVEN_BITS_MASK = 0x55
SIGN_BIT = 0x80
MIN_AUDIBLE_MAGNITUDE = 4


@cache
def generate_tone(frequency_hz: int) -> bytes:
    """Return one second of a sine wave."""
    samples = (TONE_AMPLITUDE * math.sin(math.tau * frequency_hz * index / SAMPLE_RATE) for index in range(SAMPLE_RATE))
    frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
    frame.planes[0].update(array("h", map(round, samples)).tobytes())
    frame.sample_rate = SAMPLE_RATE
    encoder = av.CodecContext.create("pcm_alaw", "w")
    assert isinstance(encoder, AudioCodecContext)
    encoder.sample_rate, encoder.layout, encoder.format = SAMPLE_RATE, "mono", "s16"
    return b"".join(map(bytes, encoder.encode(frame)))


def measure_tone_hz(samples: bytes) -> int:
    """Estimate the dominant frequency from zero crossings. Silence gives 0."""
    audible_samples = (sample for sample in samples if (sample ^ EVEN_BITS_MASK) & ~SIGN_BIT >= MIN_AUDIBLE_MAGNITUDE)
    crossing_count = sum(bool((first ^ second) & SIGN_BIT) for first, second in pairwise(audible_samples))
    return round(crossing_count / 2 * SAMPLE_RATE / len(samples)) if samples else 0
