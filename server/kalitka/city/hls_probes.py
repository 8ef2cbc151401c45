"""Reads one frame from each HLS camera that someone is looking at, for its thumbnail and its online state."""

import asyncio
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import av
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.city.models import CityCamera, HlsProbe
from kalitka.context import AppContext
from kalitka.keyed_tasks import run_task_per_key
from kalitka.media.pictures import THUMBNAIL_WIDTH, encode_jpeg

PROBE_LIFETIME = timedelta(seconds=30)
PROBE_TIMEOUT_SECONDS = 10
MAX_CONCURRENT_PROBES = 16
MAX_QUEUED_PROBES = 64
HLS_OPTIONS = {
    # Without `file`, a playlist cannot name a path on this server.
    "protocol_whitelist": "http,https,tcp,tls,crypto",
    "live_start_index": "-1",
    # Default probing would wait for further segments.
    "analyzeduration": "100000",
    "fpsprobesize": "0",
}

# Unresponsive cameras must not occupy the default executor, which also resolves the door panels' host names.
probe_executor = ThreadPoolExecutor(MAX_CONCURRENT_PROBES, thread_name_prefix="hls-probe")


@dataclass(frozen=True)
class ProbeRequest:
    camera_id: UUID
    hls_url: str


@dataclass(frozen=True)
class CapturedFrame:
    pts: int | None
    jpeg: bytes


async def request_probe_if_outdated(session: AsyncSession, camera_id: UUID, now: datetime) -> HlsProbe:
    """Return the camera's latest probe. The caller commits."""
    probe = await session.get(HlsProbe, camera_id)
    if probe and (probe.requested_at or (probe.finished_at and now - probe.finished_at < PROBE_LIFETIME)):
        return probe
    result = await session.scalars(
        insert(HlsProbe)
        .values(camera_id=camera_id, requested_at=now)
        .on_conflict_do_update(index_elements=[HlsProbe.camera_id], set_={"requested_at": now})
        .returning(HlsProbe)
        .execution_options(populate_existing=True)
    )
    return result.one()


async def run_requested_probes(context: AppContext) -> None:
    await run_task_per_key(partial(list_probe_requests, context), partial(probe_camera, context))


async def list_probe_requests(context: AppContext) -> list[ProbeRequest]:
    async with context.create_session() as session:
        rows = await session.execute(
            select(CityCamera.id, CityCamera.hls_url)
            .join(HlsProbe)
            .where(HlsProbe.requested_at.is_not(None), CityCamera.hls_url.is_not(None))
            .order_by(HlsProbe.requested_at)
            .limit(MAX_QUEUED_PROBES)
        )
    return [ProbeRequest(camera_id, hls_url) for camera_id, hls_url in rows if hls_url]


async def probe_camera(context: AppContext, request: ProbeRequest) -> None:
    frame = await asyncio.get_running_loop().run_in_executor(probe_executor, capture_frame, request.hls_url)
    async with context.create_session.begin() as session:
        probe = await session.get(HlsProbe, request.camera_id, with_for_update=True)
        if probe is None:
            return  # An import has removed the camera.
        probe.requested_at, probe.finished_at = None, context.clock.now()
        # A streaming server may keep serving its last playlist after it has lost the camera.
        probe.is_online = frame is not None and frame.pts != probe.frame_pts
        if frame and probe.is_online:
            probe.frame_pts, probe.thumbnail, probe.thumbnail_at = frame.pts, frame.jpeg, probe.finished_at


def capture_frame(hls_url: str) -> CapturedFrame | None:
    """Decode the first frame of the newest segment, or return None if the stream has none. Blocks."""
    deadline = time.monotonic() + PROBE_TIMEOUT_SECONDS
    with (
        suppress(av.FFmpegError),
        av.open(
            hls_url,
            "r",
            format="hls",
            container_options=HLS_OPTIONS,
            metadata_errors="ignore",
            timeout=PROBE_TIMEOUT_SECONDS,
        ) as container,
    ):
        for packet in container.demux():
            if isinstance(packet.stream, av.VideoStream) and (pictures := packet.stream.decode(packet)):
                return CapturedFrame(pictures[0].pts, encode_jpeg(pictures[0], THUMBNAIL_WIDTH))
            # PyAV's timeout restarts with each packet.
            if time.monotonic() > deadline:
                break
    return None
