"""Fills the time when the development stack was not running with hard links to two recorded minutes."""

import zlib
from dataclasses import replace
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.feature import DevContext
from dev.panels.simulator import PANEL_DEFINITIONS, PanelDefinition
from dev.video.loops import VideoLoop
from kalitka.archive.models import Recording
from kalitka.calls.models import Call
from kalitka.intercoms.models import Intercom, IntercomEvent, Panel
from kalitka.media.ingest.packager import StreamPackager
from kalitka.media.recording.index_writer import upsert_recordings
from kalitka.media.recording.recorder import RecordedFile, Recorder
from kalitka.media.recording.storage import FootageStorage

MINUTE = timedelta(minutes=1)
# One hour in this many loses its first minutes, as if the camera had been offline.
HOURS_PER_GAP = 9
GAP_MINUTES = 12


async def fill_archive(session: AsyncSession, context: DevContext) -> None:
    data_directory = context.environment.data_directory
    storage = FootageStorage(data_directory / "recordings")
    with TemporaryDirectory(dir=data_directory) as template_directory:
        template_storage = FootageStorage(Path(template_directory))
        for definition in PANEL_DEFINITIONS:
            await fill_panel_archive(session, definition, storage, template_storage, context.app.clock.now())


async def fill_panel_archive(
    session: AsyncSession,
    definition: PanelDefinition,
    storage: FootageStorage,
    template_storage: FootageStorage,
    now: datetime,
) -> None:
    camera = (
        (await session.scalars(select(Panel).options(joinedload(Panel.camera)).filter_by(id=definition.id)))
        .one()
        .camera
    )
    window_start = now - timedelta(days=camera.archive_days)
    recorded_until = await session.scalar(select(func.max(Recording.ended_at)).where(Recording.camera_id == camera.id))
    call_times = await session.scalars(select(Call.started_at).join(Intercom).where(Intercom.panel_id == definition.id))
    visitor_minutes = set(map(truncate_to_minute, call_times))
    event_times = await session.scalars(select(IntercomEvent.at))
    event_minutes = set(map(truncate_to_minute, event_times))
    idle_file = record_minute(template_storage, definition.idle_video)
    visitor_file = record_minute(template_storage, definition.visitor_video)

    files = []
    minute = truncate_to_minute(max(recorded_until or window_start, window_start)) + MINUTE
    while minute + MINUTE <= now:
        if minute in event_minutes or not is_in_gap(minute):
            template = visitor_file if minute in visitor_minutes else idle_file
            path = storage.get_recording_path(camera.id, minute)
            path.parent.mkdir(parents=True, exist_ok=True)
            path.unlink(missing_ok=True)
            path.hardlink_to(template_storage.get_recording_path(template.camera_id, template.started_at))
            # Every link has the same timestamps inside, so each is its own continuous range.
            files.append(
                replace(
                    template,
                    camera_id=camera.id,
                    started_at=minute,
                    ended_at=minute + MINUTE,
                    continuous_range_id=uuid4(),
                )
            )
        minute += MINUTE
    await upsert_recordings(session, files)


def record_minute(storage: FootageStorage, video: VideoLoop) -> RecordedFile:
    updates: list[RecordedFile] = []
    packager = StreamPackager(lambda: b"", Recorder(uuid4(), storage, updates.append).add_part)
    for frame in video.iterate_frames(MINUTE.total_seconds(), start_timestamp=0):
        packager.add_frame(frame)
    packager.end_range()
    return updates[-1]


def truncate_to_minute(time: datetime) -> datetime:
    return time.replace(second=0, microsecond=0)


def is_in_gap(minute: datetime) -> bool:
    return minute.minute < GAP_MINUTES and zlib.crc32(f"{minute:%j%H}".encode()) % HOURS_PER_GAP == 0
