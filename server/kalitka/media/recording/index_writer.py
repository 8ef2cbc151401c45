import asyncio
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.archive.models import Recording
from kalitka.database import SessionFactory, matches_any
from kalitka.media.models import Camera
from kalitka.media.recording.recorder import RecordedFile

GROWING_COLUMNS = ("ended_at", "segment_duration_ticks", "segment_sizes_bytes")
UPSERT_STATEMENT = insert(Recording).on_conflict_do_update(
    constraint="pk_recordings", set_={name: insert(Recording).excluded[name] for name in GROWING_COLUMNS}
)


async def upsert_recordings(session: AsyncSession, files: Iterable[RecordedFile]) -> None:
    if rows := [vars(file) for file in files]:
        await session.execute(UPSERT_STATEMENT, rows)


class IndexWriter:
    """Stores the recorders' progress. While the database is down, it keeps the latest state of each file."""

    def __init__(self, create_session: SessionFactory) -> None:
        self._create_session = create_session
        self._pending_files: dict[tuple[UUID, datetime], RecordedFile] = {}
        self._has_pending_files = asyncio.Event()

    def add_file(self, file: RecordedFile) -> None:
        self._pending_files[file.camera_id, file.started_at] = file
        self._has_pending_files.set()

    async def wait_and_write(self) -> None:
        await self._has_pending_files.wait()
        await self.write_pending_files()

    async def write_pending_files(self) -> None:
        written = dict(self._pending_files)
        async with self._create_session.begin() as session:
            # A deleted camera still delivers its last segment, whose row would fail the whole statement.
            query = select(Camera.id).where(matches_any(Camera.id, {file.camera_id for file in written.values()}))
            camera_ids = set(await session.scalars(query))
            await upsert_recordings(session, (file for file in written.values() if file.camera_id in camera_ids))
        self._pending_files = {key: file for key, file in self._pending_files.items() if written.get(key) is not file}
        if not self._pending_files:
            self._has_pending_files.clear()
