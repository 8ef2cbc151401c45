import asyncio
from dataclasses import replace
from datetime import timedelta
from urllib.parse import urljoin

import av
import pytest
from sqlalchemy import select

from dev.video.loops import LoopFormat, encode_loop
from dev.video.scenes import draw_courtyard
from kalitka.archive.models import Recording
from kalitka.clock import to_epoch_ms
from tests.faults.proxy import NetworkFault
from tests.faults.residents import wait_for_json
from tests.support.home_network import get_json
from tests.support.media import get_test_video
from tests.support.servers import wait_until

FRAME_RATE = 10
SENT_SECONDS = 6
MAX_LOST_SECONDS = 2
# FFmpeg gives the first frames of a connection no timestamps, which shortens the indexed duration.
MIN_INDEXED_DURATION = timedelta(seconds=SENT_SECONDS - MAX_LOST_SECONDS - 0.5)


def encode_finite_video():
    """Encode footage that ends just before a keyframe, where the most is unwritten, and is followed by no frame.

    The camera's audio continues, so the node sees no stall and has no reason to flush.
    """
    loop_format = LoopFormat(320, 180, FRAME_RATE, keyframe_interval_seconds=2, duration_seconds=SENT_SECONDS)
    video = encode_loop(draw_courtyard, loop_format)
    empty_frames = [replace(video.frames[0], data=b"")] * FRAME_RATE * 3600
    return replace(video, frames=[*video.frames, *empty_frames])


def count_playlist_frames(playlist_url):
    with av.open(playlist_url) as container:
        return len(list(container.decode(video=0)))


@pytest.fixture
async def footage_start(context, client, outside):
    """Reconnect the camera with the finite video, and yield a time between the earlier footage and this one."""
    outside.proxies["camera"].set_fault(NetworkFault.DOWN)
    await wait_for_json(client, "/intercoms", lambda intercoms: not intercoms[0]["cameraOnline"])
    outside.camera.video = await asyncio.to_thread(encode_finite_video)
    start = context.clock.now()
    outside.proxies["camera"].set_fault(None)
    yield start
    outside.camera.video = get_test_video()


@pytest.fixture
def wait_for_recording(execute_statement, panel, footage_start):
    """Wait for the index writer. A recorder that held back more than the permitted loss would never get there."""
    query = select(Recording).where(
        Recording.camera_id == panel.camera_id,
        Recording.ended_at > footage_start + timedelta(seconds=1),
        Recording.ended_at - Recording.started_at >= MIN_INDEXED_DURATION,
    )

    async def find_recording():
        return (await execute_statement(query)).scalar()

    return lambda: wait_until(find_recording, timeout_seconds=60)


@pytest.fixture
def measure_playable_seconds(client):
    async def measure_playable_seconds(recording):
        live_url = (await get_json(client, "/intercoms"))[0]["liveUrl"]
        query = f"start={to_epoch_ms(recording.started_at)}&end={to_epoch_ms(recording.ended_at)}"
        return await asyncio.to_thread(count_playlist_frames, urljoin(live_url, f"archive.m3u8?{query}")) / FRAME_RATE

    return measure_playable_seconds


async def test_killed_node_loses_at_most_two_seconds(cluster, wait_for_recording, measure_playable_seconds):
    recording = await wait_for_recording()

    await cluster.nodes[0].kill()
    await cluster.nodes[0].start()

    assert SENT_SECONDS - await measure_playable_seconds(recording) <= MAX_LOST_SECONDS


async def test_interrupted_index_write_is_repeated(database, wait_for_recording, measure_playable_seconds):
    async with database.block_writes("recordings"):
        await database.wait_for_blocked_insert("recordings")
        await database.drop_connections()

    assert SENT_SECONDS - await measure_playable_seconds(await wait_for_recording()) <= MAX_LOST_SECONDS
