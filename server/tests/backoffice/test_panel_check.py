from datetime import timedelta

import pytest
from fastapi import FastAPI, Request, Response
from sqlalchemy import update

from dev.ports import find_free_port
from kalitka.backoffice.panel_check import (
    check_codec,
    check_keyframe_interval,
    check_recording,
    check_registration,
    check_relay,
    run_panel_checks,
)
from kalitka.gateways.relay_profiles import RELAY_PROFILES
from kalitka.intercoms.models import Panel, PanelVendor
from kalitka.media.models import Camera, CameraStatus
from tests.support.servers import serve_on_loopback, wait_until


@pytest.fixture
async def relay(panel, execute_statement):
    app = FastAPI()
    app.state.status_code, app.state.requested_paths = 200, []

    @app.get("/{path:path}")
    async def respond(request: Request):
        app.state.requested_paths.append(request.url.path)
        return Response(status_code=app.state.status_code)

    async with serve_on_loopback(app) as url:
        panel.relay_url = url
        await execute_statement(update(Panel).values(relay_url=url))
        yield app.state


async def test_working_panel_passes_every_check(context, panel, relay, camera_stream, sip_panel):
    await sip_panel.register()

    async def get_passed_results():
        async with context.create_session() as session:
            results = await run_panel_checks(session, panel.id, context.clock.now())
        return all(result.is_passed for result in results.values()) and results

    results = await wait_until(get_passed_results)

    assert list(results) == ["SIP registration", "Relay", "Codec", "Keyframe interval", "Last recording"]


@pytest.mark.parametrize("vendor", PanelVendor)
async def test_relay_check_does_not_request_opening(panel, relay, vendor):
    panel.vendor = vendor

    await check_relay(panel)

    [requested_path] = relay.requested_paths
    assert requested_path != RELAY_PROFILES[vendor].build_request(panel).url.path


async def test_relay_check_fails_for_refused_login(panel, relay):
    relay.status_code = 401

    assert not (await check_relay(panel)).is_passed


async def test_relay_check_fails_for_unreachable_panel(panel):
    panel.relay_url = f"http://127.0.0.1:{find_free_port()}"

    assert await check_relay(panel) == (False, f"{panel.relay_url} is unreachable (ConnectError)")


def test_registration_check_fails_after_expiry(panel, clock):
    panel.sip_registered_until = clock.now() - timedelta(seconds=1)

    assert not check_registration(panel, clock.now()).is_passed


@pytest.mark.parametrize(
    ("camera_values", "expected_text"),
    [
        ({"status": CameraStatus.UNSUPPORTED_CODEC, "codec_name": "hevc"}, "H.265"),
        ({"status": CameraStatus.ONLINE, "codec_name": "h264", "has_b_frames": True}, "B-frames"),
        ({"status": CameraStatus.OFFLINE, "codec_name": "h264"}, "no video"),
    ],
)
def test_codec_check_names_fault(camera_values, expected_text):
    result = check_codec(Camera(**camera_values))

    assert not result.is_passed
    assert expected_text in result.detail


def test_keyframe_check_fails_for_long_interval():
    assert not check_keyframe_interval(Camera(status=CameraStatus.ONLINE, keyframe_interval_seconds=4)).is_passed


def test_recording_check_fails_after_recording_stopped(clock):
    assert not check_recording(Camera(archive_days=7), clock.now() - timedelta(minutes=5), clock.now()).is_passed
