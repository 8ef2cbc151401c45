import asyncio
from array import array
from io import BytesIO

import av
import pytest
from sqlalchemy import select

from dev.video.tones import generate_tone
from kalitka.clock import SystemClock
from kalitka.media.models import Camera, CameraStatus
from tests.support.servers import wait_until


@pytest.fixture
def clock():
    return SystemClock()


def measure_audio_peak(segment):
    data = segment.continuous_range.init_section + b"".join(part.data for part in segment.parts)
    with av.open(BytesIO(data)) as container:
        return max(max(array("f", bytes(frame.planes[0]))[: frame.samples]) for frame in container.decode(audio=0))


def has_discontinuity(camera_stream):
    return any(segment.discontinuity_number for segment in camera_stream.live_buffer.segments)


async def wait_for_new_segment(camera_stream):
    buffer = camera_stream.live_buffer
    sequence_number = buffer.get_next_position()[0] + 1
    await asyncio.wait_for(buffer.wait_for_segment(sequence_number), 30)
    return buffer.find_segment(sequence_number)


async def test_ingest_resumes_in_a_new_range_after_the_camera_drops(camera, camera_stream):
    camera.is_offline = lambda: True
    await wait_until(lambda: not camera_stream.is_online)

    camera.is_offline = lambda: False

    assert await wait_until(lambda: has_discontinuity(camera_stream))


async def test_stalled_camera_is_reported_offline(camera, camera_stream):
    camera.is_stalled = True

    assert await wait_until(lambda: not camera_stream.is_online)


async def test_backward_rtp_timestamp_jump_starts_a_new_range(camera, camera_stream):
    camera.timestamp_offset_seconds = -3600

    assert await wait_until(lambda: has_discontinuity(camera_stream))


async def test_g711_audio_is_audible_as_aac(camera, camera_stream):
    camera.audio = generate_tone(440)

    segment = await wait_for_new_segment(camera_stream)

    assert measure_audio_peak(segment) == pytest.approx(3000 / 32768, rel=0.3)


async def test_camera_status_is_stored(camera_stream, execute_statement):
    async def is_stored_as_online():
        return (await execute_statement(select(Camera.status))).scalar_one() is CameraStatus.ONLINE

    assert await wait_until(is_stored_as_online)


async def test_camera_without_an_audio_track_gets_a_silent_one(camera, node, panel):
    camera.audio = None
    camera.is_offline = lambda: True
    stream = await wait_until(lambda: node.cameras.streams.get(panel.camera_id))
    await wait_until(lambda: not stream.is_online)

    camera.is_offline = lambda: False

    assert measure_audio_peak(await wait_for_new_segment(stream)) == 0
