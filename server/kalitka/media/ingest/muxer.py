"""Writes fMP4 fragments, one short-lived container each, so that a fragment is complete as soon as it ends."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from fractions import Fraction
from functools import cached_property
from io import BytesIO
from uuid import uuid4

import av
from av.container import OutputContainer
from av.stream import Stream

from kalitka.media.ingest.audio import AUDIO_TIME_BASE, SAMPLE_RATE
from kalitka.media.video import TICKS_PER_SECOND, VIDEO_TIME_BASE, EncodedFrame, Sample

FRAGMENT_OPTIONS = {
    "movflags": "frag_custom+empty_moov+default_base_moof+frag_discont+skip_trailer",
    # Without these two, every new container restarts its timestamps at 0.
    "avoid_negative_ts": "disabled",
    "use_editlist": "0",
    "video_track_timescale": str(TICKS_PER_SECOND),
}
AAC_OPTIONS = {"aac_coder": "fast", "aac_tns": "0", "aac_pns": "0", "b": "32000"}


@dataclass(frozen=True)
class Part:
    """A fraction of a second of media. The parts from one keyframe to the next are a segment."""

    continuous_range: "ContinuousRange"
    number: int
    video_samples: Sequence[Sample]
    audio_samples: Sequence[Sample]
    started_at: datetime
    duration_ticks: int
    ends_segment: bool

    @property
    def starts_segment(self) -> bool:
        return self.video_samples[0].is_keyframe

    @cached_property
    def data(self) -> bytes:
        """Muxed on first use, since most parts have no live viewer."""
        return self.continuous_range.mux_fragment([self])


class ContinuousRange:
    """A period with continuous timestamps, whose frames share the parameter sets of `keyframe`."""

    def __init__(self, keyframe: EncodedFrame) -> None:
        self.id = uuid4()
        # These in-memory containers only hold the codec parameters that each fragment's container copies.
        self._video_template = av.open(BytesIO(keyframe.data), "r", format="h264").streams.video[0]
        audio_container = av.open(BytesIO(), "w", format="mp4")
        self._audio_template = audio_container.add_stream("aac", SAMPLE_RATE, AAC_OPTIONS, layout="mono")
        audio_container.start_encoding()
        self.audio_codec = self._audio_template.codec_context
        self.init_section = self._mux_file([], fragment_number=1)

    def mux_fragment(self, parts: Sequence[Part]) -> bytes:
        return self._mux_file(parts, parts[0].number)[len(self.init_section) :]

    def _mux_file(self, parts: Sequence[Part], fragment_number: int) -> bytes:
        output = BytesIO()
        options = FRAGMENT_OPTIONS | {"fragment_index": str(fragment_number)}
        with av.open(output, "w", format="mp4", container_options=options) as container:
            video_stream = container.add_stream_from_template(self._video_template, opaque=True)
            audio_stream = container.add_stream_from_template(self._audio_template, opaque=True)
            container.start_encoding()
            for part in parts:
                write_samples(container, video_stream, part.video_samples, VIDEO_TIME_BASE)
                write_samples(container, audio_stream, part.audio_samples, AUDIO_TIME_BASE)
        return output.getvalue()


def write_samples(container: OutputContainer, stream: Stream, samples: Sequence[Sample], time_base: Fraction) -> None:
    for sample in samples:
        packet = av.Packet(sample.data)
        packet.stream, packet.time_base = stream, time_base
        packet.pts, packet.dts, packet.duration = sample.pts, sample.dts, sample.duration
        packet.is_keyframe = sample.is_keyframe
        container.mux_one(packet)
