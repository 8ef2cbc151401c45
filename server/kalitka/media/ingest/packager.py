"""Cuts a camera's frames into continuous ranges and parts. Live video and the archive use the same parts."""

from collections import deque
from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from itertools import count

from kalitka.media.ingest.audio import AacEncoder
from kalitka.media.ingest.muxer import ContinuousRange, Part
from kalitka.media.video import (
    TICKS_PER_SECOND,
    EncodedFrame,
    Sample,
    extract_parameter_sets,
)

# Not a multiple of a common frame duration, so that timestamp jitter does not change a part's frame count.
MIN_PART_TICKS = round(0.14 * TICKS_PER_SECOND)
MAX_TIMESTAMP_STEP_TICKS = 2 * TICKS_PER_SECOND
MAX_SEGMENT_TICKS = 30 * TICKS_PER_SECOND
DEFAULT_FRAME_TICKS = TICKS_PER_SECOND // 25
CLOCK_OFFSET_PART_COUNT = 60


class StreamPackager:
    """Starts a new continuous range at the first keyframe after any discontinuity."""

    def __init__(self, read_pcm: Callable[[], bytes], on_part: Callable[[Part], None]) -> None:
        self._read_pcm = read_pcm
        self._on_part = on_part
        self._range: RangePackager | None = None

    def add_frame(self, frame: EncodedFrame) -> None:
        if self._range and not self._range.is_continued_by(frame):
            self.end_range()
        if self._range:
            self._range.add_frame(frame)
        elif frame.is_keyframe:
            self._read_pcm()  # Discards the audio from before the keyframe.
            self._range = RangePackager(frame, self._read_pcm, self._on_part)

    def end_range(self) -> None:
        ended_range, self._range = self._range, None
        if ended_range:
            ended_range.close()


class RangePackager:
    """Packages one continuous range, with timestamps from 0."""

    def __init__(self, keyframe: EncodedFrame, read_pcm: Callable[[], bytes], on_part: Callable[[Part], None]) -> None:
        self._read_pcm = read_pcm
        self._on_part = on_part
        self._continuous_range = ContinuousRange(keyframe)
        self._audio_encoder = AacEncoder(self._continuous_range.audio_codec)
        self._part_numbers = count(1)
        self._parameter_sets = extract_parameter_sets(keyframe.data)
        self._origin_dts = self._keyframe_dts = keyframe.dts
        self._frame_ticks = DEFAULT_FRAME_TICKS
        self._part_frames = [keyframe]
        self._clock_offsets: deque[float] = deque(maxlen=CLOCK_OFFSET_PART_COUNT)

    def is_continued_by(self, frame: EncodedFrame) -> bool:
        if abs(frame.dts - self._part_frames[-1].dts) > MAX_TIMESTAMP_STEP_TICKS:
            return False
        if frame.is_keyframe:
            return extract_parameter_sets(frame.data) == self._parameter_sets
        return frame.dts - self._keyframe_dts < MAX_SEGMENT_TICKS

    def add_frame(self, frame: EncodedFrame) -> None:
        previous_dts = self._part_frames[-1].dts
        if frame.dts <= previous_dts:
            frame = replace(frame, dts=previous_dts + 1)
        self._frame_ticks = frame.dts - previous_dts
        if frame.is_keyframe:
            self._keyframe_dts = frame.dts
        if frame.is_keyframe or frame.dts - self._part_frames[0].dts >= MIN_PART_TICKS:
            self._emit_part(frame.dts, ends_segment=frame.is_keyframe)
        self._part_frames.append(frame)

    def close(self) -> None:
        if self._part_frames:
            self._emit_part(self._part_frames[-1].dts + self._frame_ticks, ends_segment=True, ends_range=True)

    def _emit_part(self, end_dts: int, *, ends_segment: bool, ends_range: bool = False) -> None:
        frames, self._part_frames = self._part_frames, []
        next_timestamps = [frame.dts for frame in frames[1:]] + [end_dts]
        end_seconds = (end_dts - self._origin_dts) / TICKS_PER_SECOND
        # The frame with the least network delay ties media time to server time; the camera's clock is ignored.
        self._clock_offsets.append(min(frame.arrival_timestamp - frame.dts / TICKS_PER_SECOND for frame in frames))
        start_timestamp = min(self._clock_offsets) + frames[0].dts / TICKS_PER_SECOND
        part = Part(
            continuous_range=self._continuous_range,
            number=next(self._part_numbers),
            video_samples=list(map(self._create_sample, frames, next_timestamps)),
            audio_samples=self._audio_encoder.encode_until(self._read_pcm(), end_seconds, is_final=ends_range),
            started_at=datetime.fromtimestamp(start_timestamp, UTC),
            duration_ticks=end_dts - frames[0].dts,
            ends_segment=ends_segment,
        )
        self._on_part(part)

    def _create_sample(self, frame: EncodedFrame, next_dts: int) -> Sample:
        pts, dts = max(frame.pts, frame.dts) - self._origin_dts, frame.dts - self._origin_dts
        return Sample(frame.data, pts, dts, next_dts - frame.dts, frame.is_keyframe)
