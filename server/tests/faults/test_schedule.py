from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import exists, select

from kalitka.internet.models import PendingDisconnect
from tests.faults.proxy import NetworkFault
from tests.support.home_network import build_rule, get_json, save_rules
from tests.support.servers import wait_until

pytestmark = pytest.mark.usefixtures("line")


@pytest.fixture
def save_current_block(context, client, flat):
    """Save a rule that blocks the internet now."""
    now = context.clock.now().astimezone(ZoneInfo(flat.logins.time_zone))
    rule = build_rule(f"{now:%H:%M}", f"{now + timedelta(hours=1):%H:%M}", days=[now.isoweekday()])
    return lambda: client.put("/schedule", json={"rules": [rule]})


@pytest.fixture
def wait_for_acknowledgement(execute_statement, flat):
    async def is_queue_empty():
        is_queued = exists().where(PendingDisconnect.account_id == flat.account.id)
        return (await execute_statement(select(~is_queued))).scalar()

    return lambda: wait_until(is_queue_empty, timeout_seconds=60)


async def test_interrupted_save_keeps_the_previous_schedule(
    client, follower_client, save_current_block, interrupt_request
):
    previous_schedule = await save_rules(client, build_rule(enabled=False))

    await interrupt_request(save_current_block(), "pending_disconnects")

    assert await get_json(follower_client, "/schedule") == previous_schedule


async def test_unacknowledged_disconnect_is_sent_by_the_next_leader(
    outside, line, save_current_block, inject_fault, wait_for_acknowledgement
):
    outside.nas.fault = NetworkFault.DOWN
    await save_current_block()
    await wait_until(lambda: line.radius_username in outside.nas.failed_usernames)

    await inject_fault()

    outside.nas.fault = None
    await wait_for_acknowledgement()
    assert line.radius_username in outside.nas.disconnected_usernames


@pytest.mark.parametrize("fault", [NetworkFault.DOWN, NetworkFault.GARBAGE])
async def test_disconnect_is_repeated_until_the_nas_recovers(
    outside, line, save_current_block, wait_for_acknowledgement, fault
):
    outside.nas.fault = fault
    await save_current_block()
    await wait_until(lambda: line.radius_username in outside.nas.failed_usernames)

    outside.nas.fault = None

    await wait_for_acknowledgement()
    assert line.radius_username in outside.nas.disconnected_usernames


async def test_late_acknowledgement_of_a_slow_nas_ends_the_retries(
    outside, line, save_current_block, wait_for_acknowledgement
):
    """Each further attempt would end the session that the router has just restored."""
    outside.nas.fault = NetworkFault.SLOW

    (await save_current_block()).raise_for_status()

    assert await wait_for_acknowledgement()


@pytest.mark.parametrize("fault", list(NetworkFault))
async def test_visitor_is_admitted_while_the_nas_is_faulty(outside, line, save_current_block, admit_visitor, fault):
    outside.nas.fault = fault
    await save_current_block()
    await wait_until(lambda: line.radius_username in outside.nas.failed_usernames)

    assert await admit_visitor() == (200, 200)
