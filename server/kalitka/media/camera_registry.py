"""Keeps one stream running for each camera that is assigned to this node."""

import asyncio
import logging
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Address
from kalitka.intercoms.models import Intercom, Panel
from kalitka.intercoms.schemas import IntercomsChangedEvent
from kalitka.media.camera_stream import CameraOfflineError, CameraSource, CameraStream
from kalitka.media.context import MediaContext
from kalitka.media.ingest.rtsp import SourceReport
from kalitka.media.models import Camera, CameraStatus
from kalitka.media.recording.index_writer import IndexWriter
from kalitka.realtime.publisher import publish_to_accounts

logger = logging.getLogger(__name__)


class CameraRegistry:
    def __init__(self, context: MediaContext, index_writer: IndexWriter) -> None:
        self.streams: dict[UUID, CameraStream] = {}
        self._context = context
        self._index_writer = index_writer

    def get_stream(self, camera_id: UUID) -> CameraStream:
        if camera_id not in self.streams:
            raise CameraOfflineError(f"camera_id={camera_id} is not running on this node")
        return self.streams[camera_id]

    async def sync_cameras(self) -> None:
        """Start and stop streams to match the database, and store what each ingest observes."""
        async with self._context.create_session.begin() as session:
            query = select(Camera).where(Camera.media_node_name == self._context.settings.media_node_name)
            cameras = (await session.scalars(query)).all()
            for camera in cameras:
                if stream := self.streams.get(camera.id):
                    await store_source_report(session, camera, stream.ingest.report)

        sources = {CameraSource(camera.id, camera.rtsp_url, camera.archive_days > 0) for camera in cameras}
        await self._stop_streams([stream for stream in self.streams.values() if stream.source not in sources])
        for source in sources:
            if source.camera_id not in self.streams:
                self.streams[source.camera_id] = CameraStream(self._context, source, self._index_writer.add_file)
                self.streams[source.camera_id].ingest.start()

    async def close(self) -> None:
        await self._stop_streams(list(self.streams.values()))

    async def _stop_streams(self, streams: list[CameraStream]) -> None:
        for stream in streams:
            del self.streams[stream.source.camera_id]
        await asyncio.gather(*(asyncio.to_thread(stream.ingest.stop) for stream in streams))


async def store_source_report(session: AsyncSession, camera: Camera, report: SourceReport) -> None:
    previous_status, had_b_frames = camera.status, camera.has_b_frames
    for column_name, value in asdict(report).items():
        setattr(camera, column_name, value)
    if (camera.status, camera.has_b_frames) == (previous_status, had_b_frames):
        return

    panel_ids = list(await session.scalars(select(Panel.id).where(Panel.camera_id == camera.id)))
    subject = f"camera_id={camera.id} of panel_ids={panel_ids}"
    if camera.status is CameraStatus.UNSUPPORTED_CODEC:
        logger.error("%s sends codec=%s; set it to H.264, since H.265 is not supported", subject, camera.codec_name)
    elif camera.has_b_frames:
        logger.error("%s sends B-frames, which break call video; turn them off", subject)
    else:
        logger.info("%s has status=%s", subject, camera.status)
    account_ids = await session.scalars(
        select(Address.account_id).join(Intercom).where(Intercom.panel_id.in_(panel_ids))
    )
    await publish_to_accounts(session, account_ids.all(), IntercomsChangedEvent())
