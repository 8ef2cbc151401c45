from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from kalitka.archive.models import Recording
from kalitka.media.recording.index_writer import IndexWriter
from kalitka.media.recording.recorder import RecordedFile


async def test_file_of_a_deleted_camera_does_not_block_other_cameras(context, panel, clock, execute_statement):
    writer, deleted_camera_id = IndexWriter(context.create_session), uuid4()
    for camera_id in (deleted_camera_id, panel.camera_id):
        writer.add_file(RecordedFile(camera_id, clock.now(), clock.now() + timedelta(seconds=2), uuid4(), 1000))

    await writer.write_pending_files()

    assert (await execute_statement(select(Recording.camera_id))).scalars().all() == [panel.camera_id]
