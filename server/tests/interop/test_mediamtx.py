"""Records from MediaMTX, which ffmpeg publishes to, and checks the output with ffprobe."""

import json
from contextlib import AsyncExitStack
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import func, select, update

from dev.video.mediamtx import write_mediamtx_config
from kalitka.archive.models import Recording
from kalitka.clock import SystemClock
from kalitka.media.models import MediaNode
from tests.support.programs import run_program
from tests.support.servers import serve_on_loopback, wait_for_port, wait_until

SOURCE_ARGUMENTS = "-re -f lavfi -i testsrc2=s=640x360:r=25 -re -f lavfi -i sine=r=8000 -c:a pcm_mulaw -g 25"


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def publish_video(tmp_path, panel, media_app):
    port = urlsplit(panel.camera.rtsp_url).port
    user = {"user": "admin", "pass": "camera-password", "permissions": [{"action": "publish"}, {"action": "read"}]}
    config_path = write_mediamtx_config(
        tmp_path, rtsp=True, rtspAddress=f"127.0.0.1:{port}", authInternalUsers=[user], paths={"stream": {}}
    )
    async with AsyncExitStack() as stack:

        async def publish_video(encoder_arguments):
            await stack.enter_async_context(run_program("mediamtx", config_path, log_path=tmp_path / "mediamtx.log"))
            await wait_for_port(port)
            arguments = f"{SOURCE_ARGUMENTS} {encoder_arguments} -f rtsp -rtsp_transport tcp {panel.camera.rtsp_url}"
            await stack.enter_async_context(run_program("ffmpeg", *arguments.split(), log_path=tmp_path / "ffmpeg.log"))

        yield publish_video


@pytest.fixture
async def output_urls(publish_video, media_app, client, intercom, clock, execute_statement):
    async def find_recording():
        return (
            await execute_statement(select(Recording).where(func.cardinality(Recording.segment_sizes_bytes) >= 4))
        ).first()

    await publish_video("-c:v libx264 -tune zerolatency")
    await wait_until(find_recording)
    async with serve_on_loopback(media_app) as media_url:
        await execute_statement(update(MediaNode).values(public_url=media_url))
        at = (clock.now() - timedelta(minutes=1)).isoformat()
        playlist_url = (await client.get(f"/intercoms/{intercom.id}/archive/playback", params={"at": at})).json()[
            "playlistUrl"
        ]
        live_url = (await client.get("/intercoms")).json()[0]["liveUrl"]
        end = round(clock.now().timestamp() * 1000)
        yield {
            "live": live_url,
            "archive": playlist_url,
            "clip": live_url.replace("live.m3u8", f"clip.mp4?start={end - 60_000}&end={end}"),
        }


@pytest.mark.parametrize("output", ["live", "archive", "clip"])
async def test_ffprobe_decodes_h264_and_aac_without_errors(output, output_urls, tmp_path):
    log_path = tmp_path / "ffprobe.json"
    arguments = ["-v", "error", "-read_intervals", "%+2", "-count_frames", "-show_streams", "-of", "json"]

    async with run_program("ffprobe", *arguments, output_urls[output], log_path=log_path) as ffprobe:
        await ffprobe.wait()

    # An error message in the log would make it invalid JSON.
    streams = json.loads(log_path.read_text())["streams"]
    assert [stream["codec_name"] for stream in streams if int(stream["nb_read_frames"]) > 5] == ["h264", "aac"]


@pytest.mark.parametrize(
    ("encoder_arguments", "problem"), [("-c:v libx265 -preset ultrafast", "H.265"), ("-c:v libx264 -bf 2", "B-frames")]
)
async def test_unsuitable_source_is_logged_with_the_panel_id(encoder_arguments, problem, publish_video, panel, caplog):
    await publish_video(encoder_arguments)

    messages = await wait_until(lambda: [message for message in caplog.messages if problem in message])
    assert panel.id in messages[0]
