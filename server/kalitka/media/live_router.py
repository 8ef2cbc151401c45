import asyncio
from collections.abc import Awaitable
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from kalitka.errors import NotFoundError
from kalitka.media.camera_stream import CameraOfflineError, CameraStream
from kalitka.media.dependencies import CachedGrant, Grant, Node
from kalitka.media.hls.live_buffer import LiveBuffer
from kalitka.media.hls.live_playlist import build_live_playlist
from kalitka.media.responses import PICTURE_CACHE_HEADERS, JpegResponse, Mp4Response, PlaylistResponse

MAX_BLOCKING_SECONDS = 8

router = APIRouter(prefix="/media/{token}", tags=["media"])


async def get_granted_stream(grant: Grant, node: Node) -> CameraStream:
    return node.cameras.get_stream(grant.camera_id)


async def get_granted_buffer(grant: CachedGrant, node: Node) -> LiveBuffer:
    """The grant is cached because a player requests a dozen parts in a row before its first frame."""
    return node.cameras.get_stream(grant.camera_id).live_buffer


Stream = Annotated[CameraStream, Depends(get_granted_stream)]
Buffer = Annotated[LiveBuffer, Depends(get_granted_buffer)]


async def wait_for_camera(arrival: Awaitable[None]) -> None:
    try:
        await asyncio.wait_for(arrival, MAX_BLOCKING_SECONDS)
    except TimeoutError as error:
        raise CameraOfflineError(f"video did not arrive within timeout_seconds={MAX_BLOCKING_SECONDS}") from error


@router.get("/live.m3u8", response_class=PlaylistResponse)
async def get_live_playlist(
    stream: Stream,
    sequence_number: Annotated[int, Query(alias="_HLS_msn")] = 0,
    part_index: Annotated[int | None, Query(alias="_HLS_part")] = None,
) -> PlaylistResponse:
    """With `_HLS_msn` and `_HLS_part`, block until the playlist holds that segment or part."""
    if not stream.is_online:
        raise CameraOfflineError(f"camera_id={stream.source.camera_id} is offline")
    buffer = stream.live_buffer
    await wait_for_camera(buffer.wait_for_segment(sequence_number if part_index is None else 0))
    if part_index is not None:
        await wait_for_camera(buffer.wait_for_part(sequence_number, part_index))
    return PlaylistResponse(build_live_playlist(buffer), headers={"Cache-Control": "no-store"})


@router.get("/live/init/{range_id}.mp4", response_class=Mp4Response)
async def get_live_init_section(range_id: UUID, buffer: Buffer) -> Mp4Response:
    for segment in buffer.segments:
        if segment.continuous_range.id == range_id:
            return Mp4Response(segment.continuous_range.init_section)
    raise NotFoundError(f"range_id={range_id} is not in the live buffer")


@router.get("/live/segments/{sequence_number}.mp4", response_class=Mp4Response)
async def get_live_segment(sequence_number: int, buffer: Buffer) -> Mp4Response:
    segment = buffer.find_segment(sequence_number)
    if segment is None or not segment.is_complete:
        raise NotFoundError(f"sequence_number={sequence_number} is not in the live buffer")
    return Mp4Response(b"".join(part.data for part in segment.parts))


@router.get("/live/parts/{sequence_number}/{part_index}.mp4", response_class=Mp4Response)
async def get_live_part(sequence_number: int, part_index: Annotated[int, Path(ge=0)], buffer: Buffer) -> Mp4Response:
    """Block until the part exists, as the playlist's preload hint promises."""
    await wait_for_camera(buffer.wait_for_part(sequence_number, part_index))
    segment = buffer.find_segment(sequence_number)
    if segment is None or part_index >= len(segment.parts):
        raise NotFoundError(f"sequence_number={sequence_number} has no part_index={part_index}")
    return Mp4Response(segment.parts[part_index].data)


@router.get("/snapshot.jpg", response_class=JpegResponse)
async def get_current_snapshot(stream: Stream) -> JpegResponse:
    return JpegResponse(await stream.get_snapshot(), headers=PICTURE_CACHE_HEADERS)
