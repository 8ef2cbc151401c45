"""Runs the real GenieACS adapter against a simulator of the northbound interface."""

import json
from datetime import timedelta

import pytest
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from dev.ports import find_free_port
from kalitka.gateways.acs import GenieAcsGateway, GenieAcsSettings
from kalitka.internet.jobs import poll_routers
from kalitka.internet.router import CHECKS_PER_MINUTE
from tests.support.home_network import get_json
from tests.support.servers import serve_on_loopback

OUTAGE = {"city": "Northport", "street": "Linden St", "building": "12", "text": "Cable repair"}


class GenieAcsSimulator:
    def __init__(self):
        self.last_informs = {}
        self.query_status_code = 200
        self.connection_status_code = 200
        self.connection_requests = []
        self.app = FastAPI()
        self.app.get("/devices/")(self.list_devices)
        self.app.post("/devices/{device_id}/tasks")(self.request_connection)

    async def list_devices(self, query: str):
        devices = [
            {"_id": device_id, "_lastInform": f"{last_inform:%Y-%m-%dT%H:%M:%S}.000Z"}
            for device_id, last_inform in self.last_informs.items()
            if device_id in json.loads(query)["_id"]["$in"]
        ]
        return JSONResponse(devices, self.query_status_code)

    async def request_connection(self, device_id: str, connection_request: str, request: Request):
        self.connection_requests.append((device_id, await request.body()))
        return Response(status_code=self.connection_status_code)


@pytest.fixture
def simulator():
    return GenieAcsSimulator()


@pytest.fixture
async def acs(simulator):
    async with serve_on_loopback(simulator.app) as url:
        yield GenieAcsGateway(GenieAcsSettings(url=url))


@pytest.fixture(autouse=True)
def register_router(simulator, line, clock):
    simulator.last_informs[line.acs_device_id] = clock.now()


def get_summary(status):
    return status["line"], status["router"], status["diagnosis"]


async def test_router_that_missed_one_inform_is_online(client, clock):
    clock.advance(minutes=9)

    status = await get_json(client, "/network")

    assert get_summary(status) == ("up", "online", "healthy")
    assert status["tierMbps"] == 500


async def test_router_that_missed_two_informs_is_offline(client, clock):
    clock.advance(minutes=11)

    assert get_summary(await get_json(client, "/network")) == ("up", "offline", "router_offline")


async def test_router_is_unknown_when_the_acs_fails(client, simulator):
    simulator.query_status_code = 500

    assert get_summary(await get_json(client, "/network")) == ("up", "unknown", "router_unknown")


class TestUnreachableAcs:
    @pytest.fixture
    def acs(self):
        return GenieAcsGateway(GenieAcsSettings(url=f"http://127.0.0.1:{find_free_port()}"))

    async def test_check_reports_the_router_as_unknown(self, client):
        assert (await client.post("/network/check")).json()["router"] == "unknown"

    async def test_poll_reports_the_router_as_unknown_on_home(self, client, context):
        await poll_routers(context)

        assert (await get_json(client, "/home"))["network"]["router"] == "unknown"


async def test_router_that_the_acs_does_not_know_is_unmonitored(client, simulator):
    simulator.last_informs.clear()

    assert (await get_json(client, "/network"))["router"] == "unmonitored"


async def test_router_that_answers_a_check_stays_online_until_its_inform(client, clock):
    clock.advance(hours=1)

    await client.post("/network/check")

    assert (await get_json(client, "/network"))["router"] == "online"


async def test_unanswered_check_does_not_make_a_reporting_router_offline(client, simulator):
    simulator.connection_status_code = 504

    status = (await client.post("/network/check")).json()

    assert get_summary(status) == ("up", "online", "router_unresponsive")


async def test_connection_request_encodes_the_device_id_and_queues_no_task(acs, simulator):
    await acs.request_connection("00259E-HG8245%2DH-1")

    assert simulator.connection_requests == [("00259E-HG8245%2DH-1", b"")]


async def test_check_is_rate_limited(client, member_client, simulator):
    for _ in range(CHECKS_PER_MINUTE):
        await client.post("/network/check")

    response = await member_client.post("/network/check")

    assert response.json()["details"] == {"retryAfterSeconds": 60}
    assert len(simulator.connection_requests) == CHECKS_PER_MINUTE


async def test_blocked_internet_is_diagnosed(client):
    await client.post("/internet/block")

    assert get_summary(await get_json(client, "/network")) == ("up", "online", "blocked")


async def test_line_is_down_when_monitoring_reports_it(client, operator_client, flat):
    await operator_client.put(f"/operator/accounts/{flat.account.contract_no}/line/state", json={"state": "down"})

    assert (await get_json(client, "/network"))["diagnosis"] == "line_down"


async def test_outage_with_an_offline_router_means_that_the_line_is_down(client, operator_client, clock):
    await operator_client.post("/operator/outages", json=OUTAGE | {"etaAt": "2027-01-09T20:30:00+03:00"})
    clock.advance(hours=1)

    status = await get_json(client, "/network")

    assert get_summary(status) == ("down", "offline", "outage")
    assert (status["outageText"], status["etaAt"]) == ("Cable repair", "2027-01-09T17:30:00Z")


async def test_outage_with_an_online_router_is_partial(client, operator_client):
    await operator_client.post("/operator/outages", json=OUTAGE)

    assert get_summary(await get_json(client, "/network")) == ("up", "online", "partial_outage")


async def test_poll_announces_a_router_that_went_offline(client, context, simulator, line, connect_events):
    connection = await connect_events(client)
    simulator.last_informs[line.acs_device_id] -= timedelta(hours=1)

    await poll_routers(context)

    await connection.receive_event("network_changed")
    assert (await get_json(client, "/home"))["network"]["diagnosis"] == "router_offline"
