from collections.abc import Sequence
from fractions import Fraction
from io import BytesIO
from pathlib import Path

import av
from av.container import OutputContainer

from kalitka.archive.index import RecordedSpan
from kalitka.media.recording.storage import FootageStorage


def write_clip(storage: FootageStorage, spans: Sequence[RecordedSpan], output_path: Path) -> None:
    """Copy `spans` into one MP4 file without their gaps. The clip ends at a change of codec parameters."""
    init_section = storage.read_init_section(spans[0].recording)
    with av.open(str(output_path), "w", format="mp4", container_options={"movflags": "faststart"}) as output:
        with av.open(BytesIO(storage.read_playable_span(spans[0])), "r") as template:
            for stream in template.streams:
                output.add_stream_from_template(stream, opaque=True)
        next_dts_by_stream = [0] * len(output.streams)
        position_seconds = 0.0
        for span in spans:
            data = storage.read_playable_span(span)
            if not data.startswith(init_section):
                break
            copy_span(data, output, position_seconds, next_dts_by_stream)
            position_seconds += span.duration_seconds


def copy_span(data: bytes, output: OutputContainer, position_seconds: float, next_dts_by_stream: list[int]) -> None:
    """Shift the span's timestamps so that its video starts at `position_seconds`."""
    with av.open(BytesIO(data), "r", format="mp4") as source:
        video_stream = source.streams.video[0]
        shift_seconds = Fraction(position_seconds) - (video_stream.start_time or 0) * (video_stream.time_base or 0)
        for packet in source.demux():
            if packet.dts is None or packet.pts is None:
                continue
            shift = round(shift_seconds / packet.time_base)
            stream_index = packet.stream_index
            # After a gap, the new range's audio can overlap the previous range's by part of a frame.
            packet.dts = max(packet.dts + shift, next_dts_by_stream[stream_index])
            packet.pts = max(packet.pts + shift, packet.dts)
            next_dts_by_stream[stream_index] = packet.dts + 1
            packet.stream = output.streams[stream_index]
            output.mux_one(packet)
