import errno
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest

from kalitka.archive.index import iterate_segments
from kalitka.archive.models import Recording
from kalitka.media.hls.archive_playlist import build_archive_playlist
from kalitka.media.recording.recorder import Recorder
from kalitka.media.recording.storage import FootageStorage
from tests.support.media import count_video_frames, get_test_video, package_frames

PARTS_PER_SECOND = 5


@pytest.fixture
def storage(tmp_path):
    return FootageStorage(tmp_path)


@pytest.fixture
def segments_around_full_disk(storage):
    """The indexed segments of 6 s of video, of which the middle 2 s met a full disk."""
    files = {}
    recorder = Recorder(uuid4(), storage, lambda file: files.update({file.started_at: file}))
    parts = package_frames(get_test_video().iterate_frames(6, 1_800_000_000))

    def record_seconds(start, end):
        for part in parts[start * PARTS_PER_SECOND : end * PARTS_PER_SECOND]:
            recorder.add_part(part)

    record_seconds(0, 2)
    with patch.object(Path, "open", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        record_seconds(2, 4)
    record_seconds(4, 6)
    return [segment for file in files.values() for segment in iterate_segments(Recording(**vars(file)))]


def test_recording_resumes_after_a_full_disk(segments_around_full_disk, storage):
    frame_counts = [count_video_frames(storage.read_playable_segment(segment)) for segment in segments_around_full_disk]

    assert frame_counts == [10, 10, 10, 10]


def test_full_disk_gap_is_a_playlist_discontinuity(segments_around_full_disk):
    assert build_archive_playlist(segments_around_full_disk).count("#EXT-X-DISCONTINUITY") == 1


def test_torn_last_write_does_not_affect_indexed_segments(segments_around_full_disk, storage):
    segment = segments_around_full_disk[-1]
    with storage.get_recording_path(segment.recording.camera_id, segment.recording.started_at).open("ab") as file:
        file.write(b"\x00\x00\x10\x00moof")

    assert count_video_frames(storage.read_playable_segment(segment)) == 10
