from datetime import datetime


def format_program_date_time(time: datetime) -> str:
    return f"#EXT-X-PROGRAM-DATE-TIME:{time.isoformat(timespec='milliseconds')}"


def format_target_duration(max_segment_seconds: float) -> str:
    # RFC 8216 compares each duration after rounding it to the nearest integer.
    return f"#EXT-X-TARGETDURATION:{max(1, int(max_segment_seconds + 0.5))}"
