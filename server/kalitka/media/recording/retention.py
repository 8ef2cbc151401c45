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
LOW_DISK_DELETION_STEP = timedelta(hours=1)


async def apply_retention(context: MediaContext) -> None:
    now = context.clock.now()
    camera_ids = await asyncio.to_thread(context.storage.list_camera_ids)
    async with context.create_session() as session:
        rows = await session.execute(select(Camera.id, Camera.archive_days).where(Camera.id.in_(camera_ids)))
    days_by_camera = {row.id: row.archive_days for row in rows}
    for camera_id in camera_ids:
        archive_days = days_by_camera.get(camera_id, DELETED_CAMERA_ARCHIVE_DAYS)
        await delete_footage_before(context, camera_id, now - timedelta(days=archive_days))
    await free_disk_space(context, camera_ids, now)


async def free_disk_space(context: MediaContext, camera_ids: list[UUID], now: datetime) -> None:
    min_free_bytes = context.settings.min_free_disk_bytes
    oldest_hour = await asyncio.to_thread(context.storage.find_oldest_hour)
    cutoff = (oldest_hour or now) + LOW_DISK_DELETION_STEP
    # The last hour is kept because the recorders are appending to it.
    while context.storage.get_free_bytes() < min_free_bytes and cutoff < now - LOW_DISK_DELETION_STEP:
        logger.warning("free space is below min_free_disk_bytes=%d; deleting footage before %s", min_free_bytes, cutoff)
        for camera_id in camera_ids:
            await delete_footage_before(context, camera_id, cutoff)
        cutoff += LOW_DISK_DELETION_STEP


async def delete_footage_before(context: MediaContext, camera_id: UUID, cutoff: datetime) -> None:
    # Rows first, so that the index never names a missing file.
    async with context.create_session.begin() as session:
        await session.execute(delete(Recording).where(Recording.camera_id == camera_id, Recording.started_at < cutoff))
    await asyncio.to_thread(context.storage.delete_files_before, camera_id, cutoff)
