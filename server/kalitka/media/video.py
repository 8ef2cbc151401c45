"""Encoded H.264 video."""

from dataclasses import dataclass
from fractions import Fraction
from typing import Any, NamedTuple, TypeAlias

import av

# `av.Packet` is generic only in its type stub.
AvPacket: TypeAlias = "av.Packet[Any]"

TICKS_PER_SECOND = 90_000
VIDEO_TIME_BASE = Fraction(1, TICKS_PER_SECOND)
START_CODE = b"\x00\x00\x01"
NAL_TYPE_MASK = 0x1F
PARAMETER_SET_NAL_TYPES = (7, 8)


@dataclass(frozen=True, slots=True)
class EncodedFrame:
    """An access unit in Annex B format. A keyframe includes its SPS and PPS."""

    data: bytes
    pts: int
    dts: int
    is_keyframe: bool
    arrival_timestamp: float


class Sample(NamedTuple):
    """A video or audio frame of an MP4 track, with timestamps from the start of its continuous range."""

    data: bytes
    pts: int
    dts: int
    duration: int
    is_keyframe: bool


def extract_parameter_sets(data: bytes) -> bytes:
    """Return the SPS and PPS units of Annex B `data`, with start codes."""
    units = (unit for unit in data.split(START_CODE) if unit and unit[0] & NAL_TYPE_MASK in PARAMETER_SET_NAL_TYPES)
    return b"".join(b"\x00" + START_CODE + unit for unit in dict.fromkeys(unit.rstrip(b"\x00") for unit in units))
