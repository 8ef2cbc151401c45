from datetime import date, datetime

from pydantic import Field

from kalitka.schemas import ApiModel


class RecordedRange(ApiModel):
    start: datetime
    end: datetime


class ArchiveDayResponse(ApiModel):
    date: date
    time_zone: str
    ranges: list[RecordedRange]
    playlist_url: str | None = Field(description="Plays the day's first hour of footage.")
    thumbnail_url: str = Field(description="Takes `at`, in epoch milliseconds.")
    clip_url: str = Field(description="Takes `start` and `end`, in epoch milliseconds.")


class PlaybackSpan(ApiModel):
    """Maps a continuous part of a playlist to wall-clock time."""

    position_seconds: float
    started_at: datetime
    duration_seconds: float


class PlaybackResponse(ApiModel):
    playlist_url: str
    starts_at: datetime = Field(description="The requested time or, inside a gap, the start of the next footage.")
    spans: list[PlaybackSpan]
