import asyncio
from types import SimpleNamespace

import pytest
from starlette.requests import Request
from starlette.responses import Response

from kalitka.gateways.door_relay import HttpDoorRelay, PanelRefusedError, PanelTimeoutError
from kalitka.intercoms.models import Panel, PanelVendor, RelayAuthScheme
from tests.support.servers import serve_on_loopback

HIKVISION_STATUS = '<ResponseStatus xmlns="urn:psialliance-org"><statusCode>{}</statusCode></ResponseStatus>'


@pytest.fixture
async def device():
    """An HTTP server that answers with `responses` in order, and never answers once they run out."""
    device = SimpleNamespace(requests=[], responses=[])

    async def handle_request(scope, receive, send):
        device.requests.append(Request(scope))
        if not device.responses:
            await asyncio.Event().wait()
        await device.responses.pop(0)(scope, receive, send)

    async with serve_on_loopback(handle_request) as device.url:
        yield device


async def pulse_relay(device, vendor, auth_scheme=RelayAuthScheme.BASIC, timeout_seconds=20):
    panel = Panel(
        id="panel",
        vendor=PanelVendor(vendor),
        relay_url=device.url,
        relay_number=1,
        relay_auth_scheme=auth_scheme,
        relay_username="admin",
        relay_password="password",
    )
    await HttpDoorRelay().pulse_relay(panel, timeout_seconds)


@pytest.mark.parametrize(
    ("vendor", "body", "expected_request"),
    [
        ("beward", "OK\r\n", "GET /cgi-bin/intercom_cgi?action=maindoor"),
        ("hikvision", HIKVISION_STATUS.format(1), "PUT /ISAPI/AccessControl/RemoteControl/door/1"),
        ("dahua", "OK\r\n", "GET /cgi-bin/accessControl.cgi?action=openDoor&channel=1&UserID=101&Type=Remote"),
        ("akuvox", '{"retcode": 1, "message": "OK"}', "POST /api/relay/trig"),
        ("sokol", "", "PUT /relay/1/open"),
        ("2n", '{"success": true}', "GET /api/switch/ctrl?switch=1&action=on"),
    ],
)
async def test_each_vendor_gets_its_own_request(device, vendor, body, expected_request):
    device.responses.append(Response(body))

    await pulse_relay(device, vendor)

    [request] = device.requests
    assert f"{request.method} {str(request.url).removeprefix(device.url)}" == expected_request


@pytest.mark.parametrize(
    ("vendor", "status_code", "body"),
    [
        ("beward", 200, "intercom_cgi is not defined"),
        ("hikvision", 200, HIKVISION_STATUS.format(4)),
        ("dahua", 200, "Error\r\n"),
        ("akuvox", 200, '{"retcode": -1}'),
        ("akuvox", 200, '{"retcode": 0, "message": "unsupport action"}'),
        ("akuvox", 200, "<html>Login</html>"),
        ("sokol", 401, ""),
        ("2n", 200, '{"success": false, "error": {"code": 4}}'),
    ],
)
async def test_failure_response_raises_refusal(device, vendor, status_code, body):
    device.responses.append(Response(body, status_code))

    with pytest.raises(PanelRefusedError):
        await pulse_relay(device, vendor)


async def test_digest_challenge_is_answered(device):
    challenge = {"WWW-Authenticate": 'Digest realm="panel", nonce="abc", qop="auth"'}
    device.responses += [Response(status_code=401, headers=challenge), Response("OK")]

    await pulse_relay(device, "dahua", RelayAuthScheme.DIGEST)

    assert device.requests[-1].headers["Authorization"].startswith('Digest username="admin"')


@pytest.mark.parametrize("field", ['qop="auth-int"', "algorithm=SHA-512-256", "stale"])
async def test_unsupported_digest_challenge_raises_refusal(device, field):
    challenge = {"WWW-Authenticate": f'Digest realm="panel", nonce="abc", {field}'}
    device.responses.append(Response(status_code=401, headers=challenge))

    with pytest.raises(PanelRefusedError):
        await pulse_relay(device, "dahua", RelayAuthScheme.DIGEST)


async def test_unresponsive_panel_raises_timeout(device):
    with pytest.raises(PanelTimeoutError):
        await pulse_relay(device, "beward", timeout_seconds=0.1)
