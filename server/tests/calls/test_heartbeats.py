import pytest
from sqlalchemy import select

from kalitka.calls.heartbeats import interrupt_orphaned_calls
from kalitka.calls.models import Call
from tests.support.servers import wait_until


@pytest.fixture
def check_heartbeats(context):
    async def check_heartbeats(check_count):
        for _ in range(check_count):
            await interrupt_orphaned_calls(context)

    return check_heartbeats


async def test_call_without_heartbeats_stops_ringing_after_five_checks(
    client, ring_flat, connect_events, check_heartbeats
):
    connection = await connect_events(client)
    await ring_flat()
    await connection.receive_event("call")

    await check_heartbeats(5)

    call = (await connection.receive_event("call"))["call"]
    assert (call["state"], call["endReason"]) == ("missed", "interrupted")


async def test_running_node_keeps_its_call_ringing(client, sip_call, check_heartbeats, execute_statement):
    async def is_count_reset():
        return (await execute_statement(select(Call.missed_heartbeat_count))).scalar_one() == 0

    await check_heartbeats(4)
    await wait_until(is_count_reset)

    await check_heartbeats(4)

    assert (await client.get("/calls/current")).json()["state"] == "ringing"


async def test_test_call_needs_no_heartbeats(client, intercom, check_heartbeats):
    await client.post(f"/intercoms/{intercom.id}/test-call")

    await check_heartbeats(5)

    assert (await client.get("/calls/current")).json()["state"] == "ringing"
