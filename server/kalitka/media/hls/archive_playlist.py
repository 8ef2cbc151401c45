from collections.abc import Sequence
from datetime import timedelta

from kalitka.archive.index import RecordedSegment
from kalitka.clock import to_epoch_ms
from kalitka.media.hls.tags import format_program_date_time, format_target_duration

MAX_PLAYLIST_DURATION = timedelta(hours=1)


def build_archive_playlist(segments: Sequence[RecordedSegment]) -> str:
    """Build a VOD playlist of byte ranges. Gaps are omitted and marked as discontinuities."""
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:6",
        "#EXT-X-PLAYLIST-TYPE:VOD",
        "#EXT-X-INDEPENDENT-SEGMENTS",
        format_target_duration(max(segment.duration_seconds for segment in segments)),
    ]
    previous: RecordedSegment | None = None
    for segment in segments:
        recording = segment.recording
        uri = f"recordings/{to_epoch_ms(recording.started_at)}.mp4"
        if previous is None or not is_continuous(previous, segment):
            if previous:
                lines.append("#EXT-X-DISCONTINUITY")
            lines.append(f'#EXT-X-MAP:URI="{uri}",BYTERANGE="{recording.init_size_bytes}@0"')
        if previous is None or previous.recording is not recording:
            lines.append(format_program_date_time(segment.started_at))
        lines += [
            f"#EXTINF:{segment.duration_seconds:.5f},",
            f"#EXT-X-BYTERANGE:{segment.size_bytes}@{segment.offset_bytes}",
            uri,
        ]
        previous = segment
    lines.append("#EXT-X-ENDLIST")
    return "\n".join(lines) + "\n"


def is_continuous(previous: RecordedSegment, segment: RecordedSegment) -> bool:
    # A full disk leaves a gap inside one continuous range.
    is_same_range = previous.recording.continuous_range_id == segment.recording.continuous_range_id
    return is_same_range and segment.is_adjacent_to(previous)
