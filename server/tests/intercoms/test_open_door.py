import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, event
from sqlalchemy.orm import Session

from kalitka.billing.subscriptions import Subscription
from kalitka.gateways.door_relay import PanelRefusedError, PanelTimeoutError
from kalitka.intercoms import door
from kalitka.tasks import TaskSet
from tests.support.intercom_events import list_event_types
from tests.support.servers import wait_until


@pytest.fixture
def open_door(client, intercom):
    return lambda **options: client.post(f"/intercoms/{intercom.id}/open", **options)


@pytest.fixture(params=["before_commit", "after_commit"])
def connection_loss_after_pulse(request, relay):
    """Fail the first transaction after the pulse, either before its commit or once that has succeeded."""
    errors = [ConnectionResetError()]

    def raise_error_once(_session):
        if relay.pulse_count and errors:
            raise errors.pop()

    event.listen(Session, request.param, raise_error_once)
    yield
    event.remove(Session, request.param, raise_error_once)


async def test_open_records_who_opened(open_door, client):
    await open_door()

    events = (await client.get("/events")).json()["items"]
    assert [(item["type"], item["userName"]) for item in events] == [("opened", "Anna Sokolova")]


@pytest.mark.usefixtures("connection_loss_after_pulse")
async def test_acknowledged_opening_is_recorded_once_despite_a_lost_connection(open_door, client, relay):
    response = await open_door()

    assert (response.status_code, relay.pulse_count, await list_event_types(client)) == (200, 1, ["opened"])


async def test_request_that_stops_during_the_pulse_leaves_an_unconfirmed_opening(open_door, client, relay):
    relay.may_respond.clear()

    async with TaskSet() as tasks:
        tasks.start_task(open_door())
        await wait_until(lambda: relay.pulse_count)

    events = (await client.get("/events", params={"filter": "openings"})).json()["items"]
    assert [(item["type"], item["userName"]) for item in events] == [("unconfirmed", "Anna Sokolova")]


async def test_panel_timeout_returns_its_error_code(open_door, relay):
    relay.error = PanelTimeoutError("timeout")

    assert (await open_door()).json()["code"] == "panel_timeout"


async def test_panel_error_is_logged_for_the_operator(open_door, relay, caplog):
    relay.error = PanelRefusedError("panel_id=entrance refused with status_code=401")

    await open_door()

    assert "panel_id=entrance refused with status_code=401" in caplog.text


async def test_panel_timeout_records_no_event(open_door, client, relay):
    relay.error = PanelTimeoutError("timeout")

    await open_door()

    assert (await client.get("/events")).json()["items"] == []


async def test_replayed_request_gives_one_pulse(open_door, relay):
    await open_door(headers={"Idempotency-Key": "key"})

    response = await open_door(headers={"Idempotency-Key": "key"})

    assert (response.status_code, relay.pulse_count) == (200, 1)


async def test_replay_after_a_timeout_gives_no_second_pulse(open_door, relay):
    relay.error = PanelTimeoutError("timeout")
    await open_door(headers={"Idempotency-Key": "key"})

    await open_door(headers={"Idempotency-Key": "key"})

    assert relay.pulse_count == 1


async def test_request_during_a_pulse_shares_its_event(open_door, relay, monkeypatch):
    wait_for_outcome = door.wait_for_outcome

    async def release_relay_and_wait(*arguments):
        relay.may_respond.set()
        return await wait_for_outcome(*arguments)

    monkeypatch.setattr(door, "wait_for_outcome", release_relay_and_wait)
    relay.may_respond.clear()
    first_request = asyncio.create_task(open_door())
    await wait_until(lambda: relay.pulse_count)

    second_response = await open_door()

    assert second_response.json()["id"] == (await first_request).json()["id"]


async def test_expired_request_gives_no_pulse(open_door, relay, clock):
    response = await open_door(json={"expiresAt": (clock.now() - timedelta(seconds=1)).isoformat()})

    assert (response.json()["code"], relay.pulse_count) == ("request_expired", 0)


async def test_expired_request_records_no_event(open_door, client, clock):
    await open_door(json={"expiresAt": clock.now().isoformat()})

    assert await list_event_types(client) == []


async def test_expired_request_returns_the_server_time(open_door, clock):
    response = await open_door(json={"expiresAt": clock.now().isoformat()})

    assert response.json()["details"] == {"serverTime": "2027-01-09T12:00:00Z"}


async def test_relay_timeout_is_the_time_left_until_expiry(open_door, relay, clock):
    await open_door(json={"expiresAt": (clock.now() + timedelta(seconds=2)).isoformat()})

    assert relay.timeout_seconds == 2


async def test_open_returns_404_for_intercom_of_another_account(client, create_flat):
    foreign_intercom = (await create_flat()).intercoms[0]

    assert (await client.post(f"/intercoms/{foreign_intercom.id}/open")).status_code == 404


async def test_open_returns_404_without_the_intercom_service(open_door, execute_statement):
    await execute_statement(delete(Subscription))

    assert (await open_door()).status_code == 404
