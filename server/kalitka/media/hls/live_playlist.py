"""A low-latency HLS playlist. A player without low-latency support ignores the parts and plays the segments."""

import math
from collections.abc import Iterator

from kalitka.media.hls.live_buffer import LiveBuffer, LiveSegment
from kalitka.media.hls.tags import format_program_date_time, format_target_duration
from kalitka.media.video import TICKS_PER_SECOND

# AVPlayer requires a hold-back of at least three part targets.
HOLD_BACK_PART_COUNT = 3
SEGMENTS_WITH_PARTS_COUNT = 4


def build_live_playlist(buffer: LiveBuffer) -> str:
    segments = list(buffer.segments)
    max_part_ticks = max(part.duration_ticks for segment in segments for part in segment.parts)
    # Rounding up to 10 ms keeps the value constant under timestamp jitter.
    part_target = math.ceil(max_part_ticks * 100 / TICKS_PER_SECOND) / 100
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:6",
        "#EXT-X-INDEPENDENT-SEGMENTS",
        format_target_duration(max(segment.duration_seconds for segment in segments)),
        f"#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES,PART-HOLD-BACK={part_target * HOLD_BACK_PART_COUNT + 0.001:.3f}",
        f"#EXT-X-PART-INF:PART-TARGET={part_target:.3f}",
        f"#EXT-X-MEDIA-SEQUENCE:{segments[0].sequence_number}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{segments[0].discontinuity_number}",
    ]
    for index, segment in enumerate(segments):
        is_discontinuity = index > 0 and segment.discontinuity_number != segments[index - 1].discontinuity_number
        if is_discontinuity:
            lines.append("#EXT-X-DISCONTINUITY")
        if index == 0 or is_discontinuity:
            lines.append(f'#EXT-X-MAP:URI="live/init/{segment.continuous_range.id}.mp4"')
        lines.append(format_program_date_time(segment.parts[0].started_at))
        if index >= len(segments) - SEGMENTS_WITH_PARTS_COUNT:
            lines.extend(format_part_tags(segment))
        if segment.is_complete:
            lines += [f"#EXTINF:{segment.duration_seconds:.5f},", f"live/segments/{segment.sequence_number}.mp4"]
    sequence_number, part_index = buffer.get_next_position()
    lines.append(f'#EXT-X-PRELOAD-HINT:TYPE=PART,URI="live/parts/{sequence_number}/{part_index}.mp4"')
    return "\n".join(lines) + "\n"


def format_part_tags(segment: LiveSegment) -> Iterator[str]:
    for index, part in enumerate(segment.parts):
        duration_seconds = part.duration_ticks / TICKS_PER_SECOND
        tag = f'#EXT-X-PART:DURATION={duration_seconds:.5f},URI="live/parts/{segment.sequence_number}/{index}.mp4"'
        yield f"{tag},INDEPENDENT=YES" if index == 0 else tag
