import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from kalitka.calls.models import Call, CallEndReason
from tests.faults.residents import answer_call
from tests.support.intercom_events import list_event_types
from tests.support.servers import wait_until

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "first-tap"}


@pytest.fixture
def wait_for_end_reason(execute_statement, sip_call):
    async def get_end_reason():
        return (await execute_statement(select(Call.end_reason).where(Call.id == sip_call.id))).scalar()

    return lambda: wait_until(get_end_reason)


@pytest.fixture
def set_remaining_time(context, execute_statement, sip_call):
    call_update = update(Call).where(Call.id == sip_call.id)
    return lambda duration: execute_statement(call_update.values(deadline_at=context.clock.now() + duration))


@pytest.fixture
def open_door(intercom):
    return lambda client: client.post(f"/intercoms/{intercom.id}/open", headers=IDEMPOTENCY_HEADERS)


@pytest.fixture
def interrupt_after_pulse(client, open_door, outside, count_pulses, database, inject_fault, tasks):
    """Open the door, and inject the fault while the API is storing the panel's acknowledgement."""

    async def interrupt_after_pulse():
        relay_proxy = outside.proxies["relay"]
        relay_proxy.held_reply_marker = b"action=maindoor"
        response = tasks.start_task(open_door(client))
        await wait_until(count_pulses)
        async with database.block_writes("open_attempts"):
            relay_proxy.held_reply_marker = None
            await database.wait_for_blocked_statement("UPDATE open_attempts")
            await inject_fault()
        await asyncio.wait([response])

    return interrupt_after_pulse


async def test_conversation_continues_until_the_door_opens(
    client, follower_client, intercom, sip_panel, sip_call, join_room, inject_fault, wait_for_end_reason
):
    await join_room(sip_call.details["roomToken"])
    await answer_call(client, sip_panel)

    await inject_fault()

    sip_panel.received_payloads.clear()
    await wait_until(lambda: sip_panel.received_payloads)
    await follower_client.post(f"/intercoms/{intercom.id}/open")
    assert (await sip_call.result, await wait_for_end_reason()) == (200, CallEndReason.DOOR_OPENED)


async def test_interrupted_answer_can_be_repeated(client, follower_client, sip_panel, sip_call, interrupt_request):
    await interrupt_request(client.post(f"/calls/{sip_call.id}/answer"), "intercom_events")

    await answer_call(follower_client, sip_panel)

    assert await list_event_types(follower_client) == ["answered", "call"]


async def test_visitor_can_hang_up_while_the_database_is_down(sip_panel, sip_call, database, wait_for_end_reason):
    async with database.refuse_connections():
        sip_panel.hang_up()
        assert await sip_call.result == 487

    assert await wait_for_end_reason() is CallEndReason.VISITOR_ENDED


async def test_restarted_node_ends_its_call(cluster, client, sip_panel, wait_for_end_reason, set_remaining_time):
    await answer_call(client, sip_panel)
    # On a slow machine, the restart could outlast the call.
    await set_remaining_time(timedelta(hours=1))

    await cluster.nodes[0].kill()
    await cluster.nodes[0].start()

    assert await wait_for_end_reason() is CallEndReason.INTERRUPTED


async def test_call_of_a_killed_node_ends_before_its_deadline(cluster, wait_for_end_reason):
    await cluster.nodes[0].kill()

    assert await wait_for_end_reason() is CallEndReason.INTERRUPTED


async def test_killed_node_affects_neither_its_door_nor_the_other_node(cluster, client, intercom, admit_visitor):
    await cluster.nodes[0].kill()

    assert (await client.post(f"/intercoms/{intercom.id}/open")).status_code == 200
    assert await admit_visitor(panel_index=1) == (200, 200)


async def test_opening_interrupted_before_its_pulse_can_be_repeated(
    client, follower_client, open_door, interrupt_request, count_pulses
):
    await interrupt_request(open_door(client), "open_attempts")

    await open_door(follower_client)

    assert count_pulses() == 1


async def test_opening_interrupted_after_its_pulse_is_not_repeated(
    follower_client, open_door, interrupt_after_pulse, count_pulses
):
    await interrupt_after_pulse()

    await open_door(follower_client)

    assert count_pulses() == 1


@pytest.mark.parametrize(
    ("inject_fault", "expected_type"),
    [("killed_api", "unconfirmed"), ("dropped_connections", "opened")],
    indirect=["inject_fault"],
)
async def test_opening_interrupted_after_its_pulse_leaves_an_event(
    follower_client, interrupt_after_pulse, expected_type
):
    await interrupt_after_pulse()

    assert await list_event_types(follower_client) == [expected_type]


async def test_door_stays_closed_after_the_database_stalls_past_the_deadline(
    context, client, intercom, database, tasks, count_pulses
):
    expires_at = context.clock.now() + timedelta(seconds=1)
    body = {"expiresAt": expires_at.isoformat()}

    async with database.block_writes("open_attempts"):
        response = tasks.start_task(client.post(f"/intercoms/{intercom.id}/open", json=body))
        await database.wait_for_blocked_insert("open_attempts")
        await wait_until(lambda: context.clock.now() > expires_at)

    assert ((await response).json()["code"], count_pulses()) == ("request_expired", 0)
