from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from itertools import accumulate
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query

from kalitka.archive.index import MAX_RECORDING_DURATION, ArchiveIndex, RecordedSpan
from kalitka.archive.schemas import ArchiveDayResponse, PlaybackResponse, PlaybackSpan, RecordedRange
from kalitka.archive.window import NoFootageError, OutsideArchiveError, get_archive_start
from kalitka.auth.dependencies import CurrentResident
from kalitka.context import Context, DbSession
from kalitka.intercoms.dependencies import OwnedIntercom
from kalitka.intercoms.responses import IntercomPresenter
from kalitka.media.hls.archive_playlist import MAX_PLAYLIST_DURATION
from kalitka.schemas import Timestamp

# Footage before the requested time lets the player rewind without another playlist.
REWIND_MARGIN = timedelta(minutes=5)

router = APIRouter(tags=["archive"])


@router.get("/intercoms/{intercom_id}/archive")
async def get_archive_day(
    intercom: OwnedIntercom,
    day: Annotated[date, Query(alias="date")],
    resident: CurrentResident,
    session: DbSession,
    context: Context,
) -> ArchiveDayResponse:
    """List the recorded periods of one day in the building's time zone."""
    now = context.clock.now()
    presenter = IntercomPresenter(context, intercom, resident.device.id)
    camera, zone = intercom.panel.camera, ZoneInfo(intercom.address.city.time_zone)
    first_day, last_day = presenter.archive_start.astimezone(zone).date(), now.astimezone(zone).date()
    if not first_day <= day <= last_day:
        raise OutsideArchiveError(
            f"date={day} is outside {first_day}..{last_day}", {"archiveDays": camera.archive_days}
        )

    day_start = datetime.combine(day, time.min, zone)
    day_end = day_start + timedelta(days=1)
    index = ArchiveIndex(session, camera.id, presenter.archive_start)
    ranges = await index.list_ranges(day_start.astimezone(UTC), day_end.astimezone(UTC))
    playlist_url = None
    if ranges:
        start = ranges[0][0]
        playlist_url = presenter.urls.get_archive_playlist_url(start, min(start + MAX_PLAYLIST_DURATION, now))
    return ArchiveDayResponse(
        date=day,
        time_zone=zone.key,
        ranges=[RecordedRange(start=start, end=end) for start, end in ranges],
        playlist_url=playlist_url,
        thumbnail_url=presenter.urls.thumbnail_url,
        clip_url=presenter.urls.clip_url,
    )


@router.get("/intercoms/{intercom_id}/archive/playback")
async def get_playback(
    intercom: OwnedIntercom, at: Timestamp, resident: CurrentResident, session: DbSession, context: Context
) -> PlaybackResponse:
    """Return a playlist of up to one hour around `at`, or around the next footage after it."""
    now = context.clock.now()
    presenter = IntercomPresenter(context, intercom, resident.device.id)
    # The oldest files are skipped, because they would leave the archive while they play.
    archive_start = get_archive_start(intercom, now + MAX_RECORDING_DURATION)
    index = ArchiveIndex(session, intercom.panel.camera_id, archive_start)
    starts_at = await index.find_first_footage_time(min(max(at, archive_start), now), now)
    if starts_at is None:
        raise NoFootageError(f"intercom_id={intercom.id} has no footage after at={at.isoformat()}")

    # Whole seconds survive the URL unchanged, so the media node selects the same segments.
    start = (starts_at - REWIND_MARGIN).replace(microsecond=0)
    spans = await index.list_spans(start, start + MAX_PLAYLIST_DURATION)
    end = min(spans[-1].ended_at - timedelta(milliseconds=10), start + MAX_PLAYLIST_DURATION)
    return PlaybackResponse(
        playlist_url=presenter.urls.get_archive_playlist_url(start, end),
        starts_at=starts_at,
        spans=build_playback_spans(spans),
    )


def build_playback_spans(spans: Sequence[RecordedSpan]) -> list[PlaybackSpan]:
    """Keep one span per file: each file has its own clock anchor, so drift does not accumulate."""
    positions = accumulate((span.duration_seconds for span in spans[:-1]), initial=0.0)
    return [
        PlaybackSpan(position_seconds=position, started_at=span.started_at, duration_seconds=span.duration_seconds)
        for position, span in zip(positions, spans, strict=True)
    ]
