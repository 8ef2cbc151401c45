from dataclasses import replace
from io import BytesIO
from itertools import groupby

import av
import pytest

from kalitka.media.ingest.audio import AAC_FRAME_SAMPLES, BYTES_PER_SAMPLE, SAMPLE_RATE
from kalitka.media.ingest.rtsp import FrameReader, SourceReport
from kalitka.media.video import START_CODE, TICKS_PER_SECOND, extract_parameter_sets
from tests.support.media import get_test_video, package_frames

START_TIMESTAMP = 1_800_000_000


def create_frames(duration_seconds, start_seconds=0, video=None):
    video = video or get_test_video()
    return list(
        video.iterate_frames(duration_seconds, START_TIMESTAMP + start_seconds, start_seconds * TICKS_PER_SECOND)
    )


def decode_ranges(parts, **stream):
    """Return the decoded frames of each continuous range."""
    ranges = []
    for continuous_range, range_parts in groupby(parts, lambda part: part.continuous_range):
        with av.open(BytesIO(continuous_range.init_section + b"".join(part.data for part in range_parts))) as container:
            ranges.append(list(container.decode(**stream)))
    return ranges


def count_frames_by_range(frames):
    return [len(range_frames) for range_frames in decode_ranges(package_frames(frames), video=0)]


def test_timestamps_are_continuous_across_parts():
    [frames] = decode_ranges(package_frames(create_frames(3)), video=0)

    assert [frame.pts for frame in frames] == list(range(0, 3 * TICKS_PER_SECOND, TICKS_PER_SECOND // 10))


@pytest.mark.parametrize("jump_seconds", [3600, -3600])
def test_timestamp_jump_starts_a_new_range(jump_seconds):
    assert count_frames_by_range(create_frames(2) + create_frames(2, jump_seconds)) == [20, 20]


def test_resolution_change_starts_a_new_range():
    parts = package_frames(create_frames(1) + create_frames(1, 1, get_test_video(640, 360)))

    assert [frames[0].width for frames in decode_ranges(parts, video=0)] == [320, 640]


def test_duplicate_timestamp_loses_no_frame():
    frames = create_frames(2)
    frames[5] = replace(frames[5], pts=frames[4].pts, dts=frames[4].dts)

    assert count_frames_by_range(frames) == [20]


def test_frames_before_the_first_keyframe_are_dropped():
    assert count_frames_by_range(create_frames(2)[3:]) == [10]


def test_missing_audio_is_padded_to_the_video_duration():
    [audio_frames] = decode_ranges(package_frames(create_frames(5)), audio=0)

    assert sum(frame.samples / frame.sample_rate for frame in audio_frames) == pytest.approx(5, abs=0.13)


def test_audio_of_each_part_ends_within_one_aac_frame_of_its_video():
    part_pcm = bytes(round(0.2 * SAMPLE_RATE) * BYTES_PER_SAMPLE)

    parts = package_frames(create_frames(3), read_pcm=lambda: part_pcm)

    for part in parts:
        video, audio = part.video_samples[-1], part.audio_samples[-1]
        assert (audio.dts + audio.duration) / SAMPLE_RATE == pytest.approx(
            (video.dts + video.duration) / TICKS_PER_SECOND, abs=AAC_FRAME_SAMPLES / SAMPLE_RATE
        )


def test_delayed_frames_keep_their_capture_time():
    delayed_frames = [replace(frame, arrival_timestamp=START_TIMESTAMP + 4) for frame in create_frames(3, 1)]

    parts = package_frames(create_frames(1) + delayed_frames)

    assert parts[5].started_at.timestamp() == pytest.approx(START_TIMESTAMP + 1, abs=0.01)


def test_keyframe_without_parameter_sets_gets_those_from_the_sdp():
    parameter_sets = extract_parameter_sets(get_test_video().frames[0].data)
    packet = av.Packet(START_CODE + b"\x65slice")
    packet.is_keyframe = True

    frame = FrameReader(parameter_sets, SourceReport()).read_frame(packet, START_TIMESTAMP)

    assert frame.data == parameter_sets + bytes(packet)
