import shutil
from datetime import timedelta

import pytest
from sqlalchemy import select

from kalitka.archive.models import Recording
from kalitka.media.recording.retention import apply_retention
from kalitka.media.recording.storage import FootageStorage


@pytest.fixture
async def start_times(record_footage, clock):
    start_times = [clock.now() - timedelta(days=days) for days in (6, 5)]
    for started_at in start_times:
        await record_footage(started_at, 1)
    return start_times


def list_files(node):
    return list(node.context.storage.root_directory.glob("*/*/*"))


async def test_rows_past_archive_days_are_deleted(start_times, node, clock, execute_statement):
    clock.advance(days=1, minutes=1)

    await apply_retention(node.context)

    assert (await execute_statement(select(Recording.started_at))).scalars().all() == start_times[1:]


async def test_footage_and_snapshots_past_archive_days_are_deleted(start_times, node, panel, clock):
    storage = node.context.storage
    storage.get_snapshot_path(panel.camera_id, start_times[0]).write_bytes(b"jpeg")
    clock.advance(days=1, minutes=1)

    await apply_retention(node.context)

    assert list_files(node) == [storage.get_recording_path(panel.camera_id, start_times[1])]


async def test_low_disk_space_deletes_the_oldest_footage_first(start_times, node, panel, monkeypatch):
    monkeypatch.setattr(FootageStorage, "get_free_bytes", lambda _storage: 2 - len(list_files(node)))
    node.context.settings.min_free_disk_bytes = 1

    await apply_retention(node.context)

    assert list_files(node) == [node.context.storage.get_recording_path(panel.camera_id, start_times[1])]


async def test_low_disk_space_keeps_the_rows_of_files_on_another_node(
    start_times, node, panel, monkeypatch, execute_statement
):
    shutil.rmtree(node.context.storage.get_recording_path(panel.camera_id, start_times[1]).parent)
    monkeypatch.setattr(FootageStorage, "get_free_bytes", lambda _storage: 0)
    node.context.settings.min_free_disk_bytes = 1

    await apply_retention(node.context)

    assert (await execute_statement(select(Recording.started_at))).scalars().all() == start_times[1:]
