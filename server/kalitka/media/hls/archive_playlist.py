from collections.abc import Iterator, Sequence
from datetime import timedelta

from kalitka.archive.index import GAP_TOLERANCE, RecordedSpan
from kalitka.clock import to_epoch_ms
from kalitka.media.hls.tags import format_program_date_time, format_target_duration
from kalitka.media.video import TICKS_PER_SECOND

MAX_PLAYLIST_DURATION = timedelta(hours=1)


def build_archive_playlist(spans: Sequence[RecordedSpan]) -> str:
    """Build a VOD playlist of byte ranges. Gaps are omitted and marked as discontinuities."""
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:6",
        "#EXT-X-PLAYLIST-TYPE:VOD",
        "#EXT-X-INDEPENDENT-SEGMENTS",
        format_target_duration(max(max(span.segment_duration_ticks) for span in spans) / TICKS_PER_SECOND),
    ]
    previous: RecordedSpan | None = None
    for span in spans:
        uri = f"recordings/{to_epoch_ms(span.recording.started_at)}.mp4"
        if previous is None or not is_continuous(previous, span):
            if previous:
                lines.append("#EXT-X-DISCONTINUITY")
            lines.append(f'#EXT-X-MAP:URI="{uri}",BYTERANGE="{span.recording.init_size_bytes}@0"')
        lines.append(format_program_date_time(span.started_at))
        lines.extend(format_segments(span, uri))
        previous = span
    lines.append("#EXT-X-ENDLIST")
    return "\n".join(lines) + "\n"


def format_segments(span: RecordedSpan, uri: str) -> Iterator[str]:
    offset_bytes = span.offset_bytes
    for ticks, size_bytes in zip(span.segment_duration_ticks, span.segment_sizes_bytes, strict=True):
        yield f"#EXTINF:{ticks / TICKS_PER_SECOND:.5f},\n#EXT-X-BYTERANGE:{size_bytes}@{offset_bytes}\n{uri}"
        offset_bytes += size_bytes


def is_continuous(previous: RecordedSpan, span: RecordedSpan) -> bool:
    # A full disk leaves a gap inside one continuous range.
    is_same_range = previous.recording.continuous_range_id == span.recording.continuous_range_id
    return is_same_range and abs(span.started_at - previous.ended_at) <= GAP_TOLERANCE
