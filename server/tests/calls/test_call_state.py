import asyncio

import pytest
from sqlalchemy import update

from kalitka.auth.models import DeviceSession
from kalitka.calls.models import Call
from kalitka.calls.service import expire_calls
from kalitka.gateways.door_relay import PanelTimeoutError
from tests.support.intercom_events import list_event_types


@pytest.fixture
async def call(ring_flat, client, member_client):
    """A call that has reached the holder's phone and the member's."""
    call = await ring_flat()
    await client.get("/calls/current")
    await member_client.get("/calls/current")
    return call


@pytest.fixture
def get_call_state(context):
    async def get_call_state(call):
        async with context.create_session() as session:
            return (await session.get_one(Call, call.id)).state

    return get_call_state


async def test_each_phone_gets_its_own_room_token(client, member_client, connect_events, ring_flat):
    connections = [await connect_events(client), await connect_events(member_client)]

    await ring_flat()

    room_tokens = {(await connection.receive_event("call"))["call"]["roomToken"] for connection in connections}
    assert len(room_tokens) == 2


async def test_remaining_time_counts_from_the_ring(client, call, clock):
    clock.advance(seconds=15)

    assert (await client.get("/calls/current")).json()["remainingMs"] == 45_000


async def test_one_of_two_simultaneous_answers_succeeds(client, member_client, call):
    responses = await asyncio.gather(*(phone.post(f"/calls/{call.id}/answer") for phone in (client, member_client)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_other_phone_learns_who_answered(client, member_client, call, connect_events):
    connection = await connect_events(client)

    await member_client.post(f"/calls/{call.id}/answer")

    received_call = (await connection.receive_event("call"))["call"]
    assert (received_call["answeredHere"], received_call["answeredByName"]) == (False, "Ilya Sokolov")


async def test_decline_leaves_the_other_phone_ringing(client, call, get_call_state):
    await client.post(f"/calls/{call.id}/decline")

    assert await get_call_state(call) == "ringing"


async def test_declined_call_is_no_longer_current_on_that_phone(client, call):
    await client.post(f"/calls/{call.id}/decline")

    assert (await client.get("/calls/current")).json() is None


async def test_last_decline_ends_the_call(client, member_client, call, get_call_state):
    await asyncio.gather(*(phone.post(f"/calls/{call.id}/decline") for phone in (client, member_client)))

    assert await get_call_state(call) == "ended"


@pytest.mark.usefixtures("member_client")
async def test_decline_does_not_wait_for_a_phone_that_never_rang(client, ring_flat, get_call_state):
    call = await ring_flat()

    await client.post(f"/calls/{call.id}/decline")

    assert await get_call_state(call) == "ended"


async def test_decline_does_not_wait_for_a_phone_that_was_signed_out(client, member_client, call, get_call_state):
    await member_client.post("/auth/sign-out")

    await client.post(f"/calls/{call.id}/decline")

    assert await get_call_state(call) == "ended"


async def test_decline_does_not_end_another_phones_conversation(client, member_client, call, get_call_state):
    await member_client.post(f"/calls/{call.id}/answer")

    await client.post(f"/calls/{call.id}/decline")

    assert await get_call_state(call) == "active"


async def test_unanswered_call_is_missed_after_60_seconds(client, call, context, clock):
    clock.advance(seconds=60)

    await expire_calls(context)

    assert await list_event_types(client) == ["call", "missed"]


async def test_answered_call_ends_after_60_seconds(client, call, context, clock, get_call_state):
    await client.post(f"/calls/{call.id}/answer")
    clock.advance(seconds=60)

    await expire_calls(context)

    assert await get_call_state(call) == "ended"


async def test_missed_call_is_pushed_with_the_door_name(client, call, context, clock, connect_events):
    connection = await connect_events(client)
    clock.advance(seconds=60)

    await expire_calls(context)

    message = await connection.receive_event("push")
    assert (message["kind"], message["text"]) == ("missed_call", "Entrance 2")


async def test_answer_after_the_deadline_is_refused(client, call, clock):
    clock.advance(seconds=60)

    assert (await client.post(f"/calls/{call.id}/answer")).json()["code"] == "call_ended"


async def test_opening_without_answering_is_not_a_missed_call(client, call, intercom, context, clock):
    await client.post(f"/intercoms/{intercom.id}/open")
    clock.advance(seconds=60)

    await expire_calls(context)

    assert await list_event_types(client) == ["call", "opened"]


async def test_failed_opening_leaves_the_call_ringing(client, call, intercom, gateways, get_call_state):
    gateways.door_relay.error = PanelTimeoutError("timeout")

    await client.post(f"/intercoms/{intercom.id}/open")

    assert await get_call_state(call) == "ringing"


async def test_second_call_does_not_replace_the_current_one(client, call, ring_flat, clock):
    clock.advance(seconds=5)
    await ring_flat()

    assert (await client.get("/calls/current")).json()["id"] == str(call.id)


async def test_phone_with_calls_muted_has_no_current_call(client, ring_flat, execute_statement):
    await execute_statement(update(DeviceSession).values(notify_calls=False))
    await ring_flat()

    assert (await client.get("/calls/current")).json() is None


async def test_neighbour_cannot_answer(call, neighbour_client):
    assert (await neighbour_client.post(f"/calls/{call.id}/answer")).status_code == 404


async def test_test_call_does_not_ring_other_phones(client, member_client, intercom):
    await client.post(f"/intercoms/{intercom.id}/test-call")

    assert (await member_client.get("/calls/current")).json() is None


async def test_test_call_writes_no_events(client, intercom, context, clock):
    await client.post(f"/intercoms/{intercom.id}/test-call")
    clock.advance(seconds=60)

    await expire_calls(context)

    assert await list_event_types(client) == []
