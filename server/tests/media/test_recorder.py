import errno
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.video.loops import LoopFormat, encode_loop
from dev.video.scenes import draw_courtyard
from kalitka.archive.index import slice_recording
from kalitka.archive.models import Recording
from kalitka.media.hls.archive_playlist import build_archive_playlist
from kalitka.media.recording.recorder import Recorder
from kalitka.media.recording.storage import FootageStorage
from kalitka.media.video import TICKS_PER_SECOND
from tests.support.media import count_video_frames, get_test_video, package_frames

PARTS_PER_SECOND = 5


@pytest.fixture
def storage(tmp_path):
    return FootageStorage(tmp_path)


@pytest.fixture(scope="module")
def video_with_five_second_keyframe_interval():
    return encode_loop(draw_courtyard, LoopFormat(320, 180, 10, keyframe_interval_seconds=5, duration_seconds=5))


@pytest.fixture
def record_video(storage):
    def record_video(video, duration_seconds, full_disk_seconds=()):
        """Return the spans that are indexed after the first `duration_seconds` of a longer stream."""
        files = {}
        recorder = Recorder(uuid4(), storage, lambda file: files.update({file.started_at: file}))
        parts = package_frames(video.iterate_frames(duration_seconds + 1, 1_800_000_000))
        for index, part in enumerate(parts[: duration_seconds * PARTS_PER_SECOND]):
            if index // PARTS_PER_SECOND in full_disk_seconds:
                with patch.object(Path, "open", side_effect=OSError(errno.ENOSPC, "No space left on device")):
                    recorder.add_part(part)
            else:
                recorder.add_part(part)
        return [slice_recording(Recording(**vars(file)), file.started_at, file.ended_at) for file in files.values()]

    return record_video


@pytest.fixture
def count_frames(storage):
    return lambda spans: [count_video_frames(storage.read_playable_span(span)) for span in spans]


def test_recording_resumes_after_a_full_disk(record_video, count_frames):
    spans = record_video(get_test_video(), 6, full_disk_seconds=(2, 3))

    assert count_frames(spans) == [20, 20]


def test_full_disk_gap_is_a_playlist_discontinuity(record_video):
    spans = record_video(get_test_video(), 6, full_disk_seconds=(2, 3))

    assert build_archive_playlist(spans).count("#EXT-X-DISCONTINUITY") == 1


def test_torn_last_write_does_not_affect_indexed_segments(record_video, count_frames, storage):
    [span] = record_video(get_test_video(), 2)
    with storage.get_recording_path(span.recording.camera_id, span.recording.started_at).open("ab") as file:
        file.write(b"\x00\x00\x10\x00moof")

    assert count_frames([span]) == [20]


def test_open_keyframe_interval_is_indexed_every_two_seconds(
    record_video, count_frames, video_with_five_second_keyframe_interval
):
    assert count_frames(record_video(video_with_five_second_keyframe_interval, 4)) == [40]


def test_long_keyframe_interval_is_one_segment(record_video, video_with_five_second_keyframe_interval):
    [span] = record_video(video_with_five_second_keyframe_interval, 10)

    assert span.segment_duration_ticks == (5 * TICKS_PER_SECOND, 5 * TICKS_PER_SECOND)


def test_recording_resumes_at_a_keyframe_after_a_full_disk_inside_a_segment(
    record_video, count_frames, video_with_five_second_keyframe_interval
):
    spans = record_video(video_with_five_second_keyframe_interval, 10, full_disk_seconds=(3,))

    assert count_frames(spans) == [20, 50]
