from functools import partial

import httpx
import pytest

from kalitka.app import create_app
from kalitka.city.models import CityCamera
from kalitka.gateways.registry import create_gateways
from tests.faults.outside_systems import build_gateway_variables
from tests.faults.proxy import FaultProxy, NetworkFault
from tests.faults.residents import request_invoice_payment, request_top_up, wait_for_json
from tests.support.home_network import get_json
from tests.support.servers import wait_until

ERROR_CODES_BY_SYSTEM = {
    "sms": "sms_unavailable",
    "mail": "mail_unavailable",
    "bank": "bank_unavailable",
    "broker": "socket_broker_unavailable",
}
SYSTEMS = [*ERROR_CODES_BY_SYSTEM, "acs", "settlement"]

for_each_fault = pytest.mark.parametrize("fault", list(NetworkFault))


@pytest.fixture(scope="module")
async def leader(cluster):
    """Found once: no test here moves the leadership, while a faulty broker delays the leader's subscription."""
    await cluster.start_all()
    return await cluster.wait_for_leader()


@pytest.fixture
def use_system(context, flat, iron, line, invoices):
    """Send the request of the feature that depends on `system`."""

    def use_system(client, system):
        statement_body = {"email": "anna@example.com", "month": f"{context.clock.now():%Y-%m}"}
        senders_by_system = {
            "sms": partial(client.post, "/auth/code", json={"login": flat.logins.holder_phone}),
            "mail": partial(client.post, "/statement/email", json=statement_body),
            "bank": partial(request_top_up, client),
            "broker": partial(client.post, f"/sockets/{iron.id}", json={"powered": False}),
            "acs": partial(client.get, "/network"),
            "settlement": partial(request_invoice_payment, client),
        }
        return senders_by_system[system]()

    return use_system


@pytest.fixture
async def preview_path(context, flat, outside):
    """The preview route of a new city camera on the HLS origin."""
    hls_url = f"{outside.proxies['hls_origin'].url}/streams/market-square/live.m3u8"
    camera = CityCamera(
        city_id=flat.address.city_id, district="Central", title=flat.account.contract_no, hls_url=hls_url
    )
    async with context.create_session.begin() as session:
        session.add(camera)
    return f"/cameras/{camera.id}/preview"


@for_each_fault
@pytest.mark.parametrize("system", ERROR_CODES_BY_SYSTEM)
async def test_feature_reports_its_system_until_it_recovers(client, outside, use_system, system, fault):
    outside.proxies[system].set_fault(fault)
    assert (await use_system(client, system)).json()["code"] == ERROR_CODES_BY_SYSTEM[system]

    outside.proxies[system].set_fault(None)
    assert (await use_system(client, system)).is_success


async def test_broker_connection_that_is_accepted_late_is_closed_unused(follower, follower_client, outside, use_system):
    proxy = outside.proxies["broker"]
    proxy.held_reply_marker = b"MQTT"
    await use_system(follower_client, "broker")

    proxy.held_reply_marker = None

    await wait_until(lambda: not follower.list_connections_to(proxy.port))
    assert b"cmnd/" not in proxy.forwarded_data


@for_each_fault
async def test_router_is_unknown_while_the_acs_is_faulty(client, outside, use_system, fault):
    outside.proxies["acs"].set_fault(fault)

    assert (await use_system(client, "acs")).json()["diagnosis"] == "router_unknown"


@for_each_fault
async def test_transfer_is_queued_until_the_settlement_system_recovers(
    client, outside, use_system, charge_card, retry_until_posted, fault
):
    proxy = outside.proxies["settlement"]
    payment = (await use_system(client, "settlement")).json()
    proxy.set_fault(fault)
    charge_card(payment)
    await client.post(f"/payments/{payment['id']}/check")
    await wait_until(lambda: proxy.faulty_connection_count)
    assert (await get_json(client, f"/payments/{payment['id']}"))["items"][0]["postingState"] == "queued"

    proxy.set_fault(None)

    await retry_until_posted(payment)
    assert proxy.forwarded_data.count(b"command=pay") == 1


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        (NetworkFault.SLOW, "panel_timeout"),
        (NetworkFault.DOWN, "panel_timeout"),
        (NetworkFault.GARBAGE, "panel_refused"),
    ],
)
async def test_faulty_relay_affects_only_its_own_door(
    client, intercom, outside, tasks, admit_visitor, fault, expected_code
):
    outside.proxies["relay"].set_fault(fault)
    response = tasks.start_task(client.post(f"/intercoms/{intercom.id}/open"))

    assert await admit_visitor(panel_index=1) == (200, 200)
    assert (await response).json()["code"] == expected_code


@for_each_fault
async def test_visitor_is_admitted_while_the_camera_is_reported_offline(client, outside, admit_visitor, fault):
    await wait_for_json(client, "/intercoms", lambda intercoms: intercoms[0]["cameraOnline"])

    outside.proxies["camera"].set_fault(fault)

    await wait_until(lambda: outside.proxies["camera"].faulty_connection_count)
    await wait_for_json(client, "/intercoms", lambda intercoms: not intercoms[0]["cameraOnline"])
    assert await admit_visitor() == (200, 200)


async def test_city_camera_is_online_while_its_origin_works(client, preview_path):
    await wait_for_json(client, preview_path, lambda preview: not preview["refreshing"])

    assert (await get_json(client, preview_path))["online"] is True


@for_each_fault
async def test_faulty_hls_origin_affects_only_its_own_camera(client, outside, preview_path, admit_visitor, fault):
    outside.proxies["hls_origin"].set_fault(fault)
    await get_json(client, preview_path)
    await wait_until(lambda: outside.proxies["hls_origin"].faulty_connection_count)

    assert await admit_visitor() == (200, 200)
    await wait_for_json(client, preview_path, lambda preview: not preview["refreshing"])
    assert (await get_json(client, preview_path))["online"] is False


@for_each_fault
async def test_visitor_is_admitted_while_all_other_systems_are_faulty(
    client, outside, use_system, tasks, admit_visitor, fault
):
    for system in SYSTEMS:
        outside.proxies[system].set_fault(fault)
        tasks.start_task(use_system(client, system))
    await wait_until(lambda: all(outside.proxies[system].faulty_connection_count for system in SYSTEMS))

    assert await admit_visitor() == (200, 200)


@pytest.mark.parametrize("system", SYSTEMS)
async def test_request_to_a_slow_system_holds_no_database_connection(
    context, client, outside, use_system, tasks, monkeypatch, system
):
    """Otherwise 15 such requests would block the doors. This API runs in the test process, to expose its pool."""
    async with FaultProxy(outside.direct_ports[system]).listen() as proxy:
        proxy.set_fault(NetworkFault.SLOW)
        for name, value in build_gateway_variables(outside.proxies | {system: proxy}, outside.nas.port).items():
            monkeypatch.setenv(name, value)
        app = create_app(context.settings, create_gateways(), context.clock)
        local_client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url=client.base_url, headers=client.headers
        )
        response = tasks.start_task(use_system(local_client, system))

        await wait_until(lambda: proxy.faulty_connection_count)
        connection_count = app.state.engine.pool.checkedout()

    await response
    await app.state.engine.dispose()
    assert connection_count == 0
