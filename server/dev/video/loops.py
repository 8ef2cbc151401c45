"""Encodes a scene once, as an H.264 loop that simulators replay."""

from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction
from itertools import cycle, islice

import av

from dev.video.scenes import Scene
from kalitka.media.video import TICKS_PER_SECOND, EncodedFrame


@dataclass(frozen=True)
class LoopFormat:
    """The defaults keep a day of recording under 1.5 GB per camera."""

    width: int = 960
    height: int = 540
    frame_rate: int = 15
    keyframe_interval_seconds: int = 3
    duration_seconds: int = 12
    rate_control: str = "crf=28"


@dataclass(frozen=True)
class VideoLoop:
    frame_rate: int
    frames: list[EncodedFrame]

    def iterate_frames(
        self, duration_seconds: float, start_timestamp: float, start_dts: int = 0
    ) -> Iterator[EncodedFrame]:
        """Repeat the loop with the timestamps of a camera whose first frame arrived at `start_timestamp`."""
        for index, frame in enumerate(islice(cycle(self.frames), round(duration_seconds * self.frame_rate))):
            dts = start_dts + index * TICKS_PER_SECOND // self.frame_rate
            yield EncodedFrame(frame.data, dts, dts, frame.is_keyframe, start_timestamp + index / self.frame_rate)


def encode_loop(scene: Scene, loop_format: LoopFormat) -> VideoLoop:
    encoder = av.CodecContext.create("libx264", "w")
    assert isinstance(encoder, av.VideoCodecContext)
    encoder.width, encoder.height, encoder.pix_fmt = loop_format.width, loop_format.height, "yuv420p"
    encoder.time_base = Fraction(1, loop_format.frame_rate)
    encoder.framerate = Fraction(loop_format.frame_rate)
    keyframe_interval = loop_format.keyframe_interval_seconds * loop_format.frame_rate
    x264_parameters = f"keyint={keyframe_interval}:scenecut=0:bframes=0:{loop_format.rate_control}"
    encoder.options = {"preset": "veryfast", "profile": "main", "x264-params": x264_parameters}

    frame_count = loop_format.duration_seconds * loop_format.frame_rate
    reformatter = av.video.reformatter.VideoReformatter()
    packets = []
    for index in range(frame_count):
        picture = av.VideoFrame.from_image(scene(index / frame_count))
        picture.pts = index
        packets += encoder.encode(reformatter.reformat(picture, encoder.width, encoder.height, "yuv420p"))
    packets += encoder.encode(None)
    frames = [EncodedFrame(bytes(packet), 0, 0, packet.is_keyframe, 0) for packet in packets]
    return VideoLoop(loop_format.frame_rate, frames)
