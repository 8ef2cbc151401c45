"""Fixtures for a running media node, with a simulated camera and a simulated SIP panel."""

import socket
from functools import cache
from io import BytesIO
from urllib.parse import urlsplit

import av
import httpx
import pytest

from dev.panels.sip_client import SipClientSimulator
from dev.ports import find_free_port
from dev.video.camera_simulator import CameraSimulator
from dev.video.loops import LoopFormat, encode_loop
from dev.video.scenes import draw_courtyard
from kalitka.config import MediaSettings
from kalitka.media.app import create_media_app
from kalitka.media.ingest.packager import StreamPackager
from kalitka.media.recording.index_writer import upsert_recordings
from kalitka.media.recording.recorder import Recorder
from kalitka.tasks import TaskSet
from tests.support.panels import MEDIA_NODE_NAME, SIP_PASSWORD
from tests.support.servers import wait_until


@cache
def get_test_video(width=320, height=180):
    loop_format = LoopFormat(width, height, frame_rate=10, keyframe_interval_seconds=1, duration_seconds=1)
    return encode_loop(draw_courtyard, loop_format)


def count_video_frames(mp4_data):
    with av.open(BytesIO(mp4_data)) as container:
        return len(list(container.decode(video=0)))


def package_frames(frames, read_pcm=lambda: b""):
    parts = []
    packager = StreamPackager(read_pcm, parts.append)
    for frame in frames:
        packager.add_frame(frame)
    packager.end_range()
    return parts


@pytest.fixture
def media_settings(settings, tmp_path):
    return MediaSettings(
        database_url=settings.database_url,
        secret_key=settings.secret_key,
        media_node_name=MEDIA_NODE_NAME,
        media_bind_address="127.0.0.1",
        sip_port=find_free_port(socket.SOCK_DGRAM),
        recording_directory=tmp_path / "recordings",
        min_free_disk_bytes=0,
    )


@pytest.fixture
async def media_app(media_settings, clock, panel):
    app = create_media_app(media_settings, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def node(media_app):
    return media_app.state.node


@pytest.fixture
def media_client(media_app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(media_app), base_url="http://127.0.0.1")


@pytest.fixture
async def camera(panel):
    simulator = CameraSimulator(get_test_video())
    async with TaskSet() as tasks:
        tasks.start_task(simulator.serve(urlsplit(panel.camera.rtsp_url).port))
        yield simulator


@pytest.fixture
async def camera_stream(camera, node, panel):
    """The node's stream of the simulated camera, once it is online."""
    stream = await wait_until(lambda: node.cameras.streams.get(panel.camera_id))
    await wait_until(lambda: stream.is_online)
    return stream


@pytest.fixture
async def sip_panel(media_app, media_settings, panel):
    simulator = SipClientSimulator(panel.id, SIP_PASSWORD, ("127.0.0.1", media_settings.sip_port))
    async with simulator.open_sockets():
        yield simulator


@pytest.fixture
def record_footage(node, panel):
    """Record past footage through the production packager and recorder."""

    async def record_footage(started_at, duration_seconds, video=None):
        files = {}
        recorder = Recorder(panel.camera_id, node.context.storage, lambda file: files.update({file.started_at: file}))
        for part in package_frames(
            (video or get_test_video()).iterate_frames(duration_seconds, started_at.timestamp())
        ):
            recorder.add_part(part)
        async with node.context.create_session.begin() as session:
            await upsert_recordings(session, files.values())

    return record_footage
