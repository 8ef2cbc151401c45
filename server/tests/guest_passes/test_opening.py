import asyncio
import logging

import pytest
from sqlalchemy import delete, update

from kalitka.accounts.models import Account
from kalitka.billing.subscriptions import Subscription
from kalitka.gateways.door_relay import PanelRefusedError, PanelTimeoutError
from kalitka.guest_passes.opening import open_door_with_pass, resolve_token


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_loading_the_page_does_not_open_the_door(single_use_url, anonymous_client, relay, method):
    response = await anonymous_client.request(method, single_use_url)

    assert (response.status_code, relay.pulse_count) == (200, 0)


async def test_single_use_pass_opens_once(single_use_url, anonymous_client, relay):
    await anonymous_client.post(single_use_url)

    response = await anonymous_client.post(single_use_url)

    assert (response.status_code, relay.pulse_count) == (410, 1)


async def test_single_use_pass_opens_once_under_parallel_requests(single_use_url, anonymous_client, relay):
    await asyncio.gather(*(anonymous_client.post(single_use_url) for _ in range(6)))

    assert relay.pulse_count == 1


async def test_request_that_read_the_pass_before_its_use_gives_no_pulse(
    single_use_url, anonymous_client, relay, context
):
    async with context.create_session() as session:
        guest_pass, intercom = await resolve_token(session, single_use_url.rsplit("/", 1)[1])
        await anonymous_client.post(single_use_url)

        await open_door_with_pass(session, context, guest_pass, intercom)

    assert relay.pulse_count == 1


@pytest.mark.parametrize("error", [PanelTimeoutError("timeout"), PanelRefusedError("refused")])
async def test_panel_error_does_not_consume_a_single_use_pass(single_use_url, anonymous_client, relay, error):
    relay.error = error
    await anonymous_client.post(single_use_url)
    relay.error = None

    response = await anonymous_client.post(single_use_url)

    assert (response.status_code, relay.pulse_count) == (303, 2)


async def test_reusable_pass_opens_up_to_6_times_a_minute(reusable_url, anonymous_client, relay):
    for _ in range(7):
        await anonymous_client.post(reusable_url)

    assert relay.pulse_count == 6


async def test_expired_pass_does_not_open(reusable_url, anonymous_client, relay, clock):
    clock.advance(minutes=60)

    response = await anonymous_client.post(reusable_url)

    assert (response.status_code, relay.pulse_count) == (410, 0)


async def test_pass_of_a_closed_contract_does_not_open(reusable_url, anonymous_client, execute_statement, clock):
    await execute_statement(update(Account).values(closed_at=clock.now()))

    assert (await anonymous_client.post(reusable_url)).status_code == 404


async def test_pass_does_not_open_without_the_intercom_service(reusable_url, anonymous_client, execute_statement):
    await execute_statement(delete(Subscription))

    assert (await anonymous_client.post(reusable_url)).status_code == 404


async def test_pass_of_a_deleted_profile_does_not_open(reusable_url, anonymous_client, client):
    await client.delete("/me")

    assert (await anonymous_client.post(reusable_url)).status_code == 404


@pytest.mark.parametrize("guest_name", ["Courier", ""])
async def test_use_appears_in_events_as_the_guests(create_pass, anonymous_client, client, guest_name):
    await anonymous_client.post((await create_pass(guestName=guest_name)).json()["url"])

    [event] = (await client.get("/events")).json()["items"]
    assert (event["type"], event["guestName"], event["userId"]) == ("opened", guest_name, None)


async def test_event_has_a_snapshot(camera_stream, single_use_url, anonymous_client, client, media_client):
    await anonymous_client.post(single_use_url)

    [event] = (await client.get("/events")).json()["items"]
    assert (await media_client.get(event["snapshotUrl"])).headers["Content-Type"] == "image/jpeg"


async def test_token_is_not_logged(single_use_url, anonymous_client, relay, caplog):
    # The test's own HTTP client logs each URL.
    caplog.set_level(logging.WARNING, "httpx")
    caplog.set_level(logging.DEBUG)
    relay.error = PanelTimeoutError("timeout")

    await anonymous_client.post(single_use_url)

    assert single_use_url.rsplit("/", 1)[1] not in caplog.text
