"""Deletes footage and snapshots: those past `archive_days`, then the oldest while the disk is short."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kalitka.archive.models import Recording
from kalitka.media.context import MediaContext
from kalitka.media.models import Camera

logger = logging.getLogger(__name__)

DELETED_CAMERA_ARCHIVE_DAYS = 7
HOUR = timedelta(hours=1)


async def apply_retention(context: MediaContext) -> None:
    now = context.clock.now()
    camera_ids = await asyncio.to_thread(context.storage.list_camera_ids)
    async with context.create_session() as session:
        rows = await session.execute(select(Camera.id, Camera.archive_days).where(Camera.id.in_(camera_ids)))
    days_by_camera = {row.id: row.archive_days for row in rows}
    for camera_id in camera_ids:
        archive_days = days_by_camera.get(camera_id, DELETED_CAMERA_ARCHIVE_DAYS)
        await delete_footage_before(context, camera_id, now - timedelta(days=archive_days))
    await free_disk_space(context, now)


async def free_disk_space(context: MediaContext, now: datetime) -> None:
    min_free_bytes = context.settings.min_free_disk_bytes
    hour = await asyncio.to_thread(context.storage.find_oldest_hour) or now
    # The last hour is kept because the recorders are appending to it.
    while context.storage.get_free_bytes() < min_free_bytes and hour + HOUR < now - HOUR:
        logger.warning("free space is below min_free_disk_bytes=%d; deleting footage of hour=%s", min_free_bytes, hour)
        # A camera with no files of this hour may have moved to another node, whose index rows must stay.
        for camera_id in await asyncio.to_thread(context.storage.list_camera_ids_in_hour, hour):
            await delete_footage_before(context, camera_id, hour + HOUR)
        hour += HOUR


async def delete_footage_before(context: MediaContext, camera_id: UUID, cutoff: datetime) -> None:
    # Rows first, so that the index never names a missing file.
    async with context.create_session.begin() as session:
        await session.execute(delete(Recording).where(Recording.camera_id == camera_id, Recording.started_at < cutoff))
    await asyncio.to_thread(context.storage.delete_files_before, camera_id, cutoff)
