import asyncio
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from pydantic import Field

from kalitka.archive.index import ArchiveIndex, RecordedSpan
from kalitka.archive.window import NoFootageError
from kalitka.clock import from_epoch_ms
from kalitka.errors import ValidationFailedError
from kalitka.media.access import CameraGrant
from kalitka.media.context import MediaContext
from kalitka.media.dependencies import Grant, Node
from kalitka.media.hls.archive_playlist import MAX_PLAYLIST_DURATION, build_archive_playlist
from kalitka.media.pictures import EVENT_SNAPSHOT_WIDTH, THUMBNAIL_WIDTH, render_first_frame
from kalitka.media.recording.clips import write_clip
from kalitka.media.responses import PICTURE_CACHE_HEADERS, JpegResponse, Mp4FileResponse, Mp4Response, PlaylistResponse
from kalitka.rate_limits import enforce_rate_limit

MAX_CLIP_DURATION = timedelta(minutes=5)
CLIPS_PER_MINUTE = 6
THUMBNAIL_SEARCH_DURATION = timedelta(seconds=1)

EpochMs = Annotated[int, Field(ge=0, lt=2**45)]

router = APIRouter(prefix="/media/{token}", tags=["media"])


def is_within_grant(grant: CameraGrant, time: datetime) -> bool:
    return grant.archive_start is not None and time >= grant.archive_start


async def list_granted_spans(
    context: MediaContext, grant: CameraGrant, start: datetime, end: datetime, max_duration: timedelta
) -> list[RecordedSpan]:
    if not start < end <= start + max_duration:
        raise ValidationFailedError(
            f"end must be after start, by at most max_seconds={max_duration.total_seconds():.0f}"
        )
    if grant.archive_start:
        async with context.create_session() as session:
            if spans := await ArchiveIndex(session, grant.camera_id, grant.archive_start).list_spans(start, end):
                return spans
    raise NoFootageError(f"no footage from start={start.isoformat()} to end={end.isoformat()}")


async def render_archive_picture(context: MediaContext, grant: CameraGrant, at: datetime, max_width: int) -> bytes:
    spans = await list_granted_spans(context, grant, at, at + THUMBNAIL_SEARCH_DURATION, THUMBNAIL_SEARCH_DURATION)
    return await asyncio.to_thread(lambda: render_first_frame(context.storage.read_playable_span(spans[0]), max_width))


def create_temporary_directory() -> Iterator[Path]:
    """FastAPI resumes this dependency, deleting the directory, after the response has been sent."""
    with TemporaryDirectory() as directory:
        yield Path(directory)


@router.get("/archive.m3u8", response_class=PlaylistResponse)
async def get_archive_playlist(start: EpochMs, end: EpochMs, grant: Grant, node: Node) -> PlaylistResponse:
    spans = await list_granted_spans(
        node.context, grant, from_epoch_ms(start), from_epoch_ms(end), MAX_PLAYLIST_DURATION
    )
    return PlaylistResponse(build_archive_playlist(spans))


@router.get("/recordings/{started_at}.mp4", response_class=Mp4Response)
async def get_recording(started_at: EpochMs, request: Request, grant: Grant, node: Node) -> Response:
    path = node.context.storage.get_recording_path(grant.camera_id, from_epoch_ms(started_at))
    if not (is_within_grant(grant, from_epoch_ms(started_at)) and await asyncio.to_thread(path.exists)):
        raise NoFootageError(f"no recording with started_at={started_at}")
    if "range" not in request.headers:
        # `FileResponse` reads to the end, which passes its Content-Length if the file is still growing.
        return Mp4Response(await asyncio.to_thread(path.read_bytes))
    return Mp4FileResponse(path, media_type=Mp4Response.media_type)


@router.get("/thumbnail.jpg", response_class=JpegResponse)
async def get_thumbnail(at: EpochMs, grant: Grant, node: Node) -> JpegResponse:
    """Return the keyframe that precedes `at`."""
    picture = await render_archive_picture(node.context, grant, from_epoch_ms(at), THUMBNAIL_WIDTH)
    return JpegResponse(picture, headers=PICTURE_CACHE_HEADERS)


@router.get("/event.jpg", response_class=JpegResponse)
async def get_event_snapshot(at: EpochMs, grant: Grant, node: Node) -> JpegResponse:
    """Return the picture stored for an event at `at` or, if none was stored, one from the archive."""
    time = from_epoch_ms(at)
    stored = await node.snapshots.find_snapshot(grant.camera_id, time) if is_within_grant(grant, time) else None
    picture = stored or await render_archive_picture(node.context, grant, time, EVENT_SNAPSHOT_WIDTH)
    return JpegResponse(picture, headers=PICTURE_CACHE_HEADERS)


@router.get("/clip.mp4", response_class=Mp4Response)
async def export_clip(
    start: EpochMs,
    end: EpochMs,
    grant: Grant,
    node: Node,
    output_directory: Annotated[Path, Depends(create_temporary_directory)],
) -> Mp4FileResponse:
    context = node.context
    spans = await list_granted_spans(context, grant, from_epoch_ms(start), from_epoch_ms(end), MAX_CLIP_DURATION)
    async with context.create_session() as session:
        await enforce_rate_limit(
            session, f"clip:{grant.device_id}", CLIPS_PER_MINUTE, timedelta(minutes=1), context.clock.now()
        )
    output_path = output_directory / f"kalitka-{start}.mp4"
    await asyncio.to_thread(write_clip, context.storage, spans, output_path)
    return Mp4FileResponse(output_path, media_type=Mp4Response.media_type, filename=output_path.name)
