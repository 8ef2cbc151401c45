import asyncio

import pytest
from sqlalchemy import delete

from dev.home_network.equipment import add_line
from kalitka.billing.subscriptions import ServiceCode, Subscription
from kalitka.internet.disconnects import MAX_RETRY_DELAY, send_pending_disconnects
from kalitka.internet.jobs import apply_schedule_transitions
from tests.support.home_network import SATURDAY, SUNDAY, build_rule, get_local_time, save_rules
from tests.support.servers import wait_until

pytestmark = pytest.mark.usefixtures("line")

BLOCKED_PROFILE = {"reply:Filter-Id": "kalitka-blocked"}


@pytest.fixture
def run_jobs(context, radius):
    """Run the jobs once, and return the user names that they disconnected."""

    async def run_jobs():
        radius.disconnected_usernames.clear()
        await apply_schedule_transitions(context)
        await send_pending_disconnects(context)
        return list(radius.disconnected_usernames)

    return run_jobs


@pytest.fixture
def request_profile(anonymous_client, radius, line):
    async def request_profile(username=line.radius_username, password=None):
        auth = ("radius", password or radius.settings.rest_password.get_secret_value())
        return await anonymous_client.get("/radius/profile", params={"username": username}, auth=auth)

    return request_profile


async def test_nothing_is_sent_before_a_block_starts(client, clock, run_jobs):
    await save_rules(client, build_rule())
    clock.time = get_local_time(SATURDAY, 20, 59)

    assert await run_jobs() == []


async def test_start_and_end_of_a_block_each_send_one_disconnect(client, clock, run_jobs):
    await save_rules(client, build_rule("21:00", "23:00"))
    disconnect_counts = []

    for hour in (21, 22, 23, 24):
        clock.time = get_local_time(SATURDAY, hour)
        disconnect_counts.append(len(await run_jobs()))

    assert disconnect_counts == [1, 0, 1, 0]


async def test_block_that_ended_during_downtime_is_lifted(client, clock, line, run_jobs, request_profile):
    await save_rules(client, build_rule("14:00", "16:00", days=[SATURDAY, SUNDAY]))
    await run_jobs()

    clock.advance(days=9)

    assert await run_jobs() == [line.radius_username]
    assert (await request_profile()).json() == {}


async def test_blocked_profile_granted_while_jobs_were_stopped_is_lifted(
    client, clock, line, run_jobs, request_profile
):
    await save_rules(client, build_rule("21:00", "23:00"))
    clock.time = get_local_time(SATURDAY, 22)
    await request_profile()

    clock.time = get_local_time(SUNDAY, 12)

    assert await run_jobs() == [line.radius_username]


async def test_change_of_reason_alone_sends_no_disconnect(client, run_jobs, update_account):
    await client.post("/internet/block")
    await run_jobs()

    await update_account(has_overdue_debt=True)

    assert await run_jobs() == []


async def test_disconnect_is_retried_until_acknowledged(client, clock, radius, line, run_jobs):
    radius.unresponsive_nas_addresses.add(line.nas_address)
    await client.post("/internet/block")
    for _ in range(20):
        await run_jobs()
        clock.time += MAX_RETRY_DELAY

    radius.unresponsive_nas_addresses.clear()

    assert await run_jobs() == [line.radius_username]


async def test_change_during_a_disconnect_sends_another(client, radius, line, run_jobs):
    disconnect_sessions = radius.disconnect_sessions

    async def disconnect_and_override(nas_address, usernames):
        await client.post("/internet/override")
        return await disconnect_sessions(nas_address, usernames)

    radius.disconnect_sessions = disconnect_and_override
    await client.post("/internet/block")

    assert await run_jobs() == [line.radius_username] * 2


async def test_slow_nas_does_not_delay_a_later_disconnect_on_another(
    client, context, create_flat, sign_in, radius, line
):
    neighbour = await create_flat()
    async with context.create_session.begin() as session:
        add_line(session, neighbour).nas_address = "127.0.0.2"
    disconnect_sessions, has_request, may_reply = radius.disconnect_sessions, asyncio.Event(), asyncio.Event()

    async def disconnect_slowly_on_neighbours_nas(nas_address, usernames):
        if nas_address == "127.0.0.2":
            has_request.set()
            await may_reply.wait()
        return await disconnect_sessions(nas_address, usernames)

    radius.disconnect_sessions = disconnect_slowly_on_neighbours_nas
    await (await sign_in(neighbour.holder)).post("/internet/block")
    delivery = asyncio.create_task(send_pending_disconnects(context))
    await has_request.wait()

    await client.post("/internet/block")

    assert await wait_until(lambda: list(radius.disconnected_usernames)) == [line.radius_username]
    may_reply.set()
    await delivery


async def test_transition_is_announced_to_the_household(client, restricted_client, clock, connect_events, run_jobs):
    await save_rules(client, build_rule())
    connection = await connect_events(restricted_client)
    clock.time = get_local_time(SATURDAY, 21)

    await run_jobs()

    assert await connection.receive_event("internet_changed")


async def test_login_during_a_block_gets_the_blocked_profile(client, request_profile):
    await save_rules(client, build_rule("14:00", "16:00"))

    assert (await request_profile()).json() == BLOCKED_PROFILE


async def test_login_of_a_closed_contract_gets_the_blocked_profile(clock, update_account, request_profile):
    await update_account(closed_at=clock.now())

    assert (await request_profile()).json() == BLOCKED_PROFILE


async def test_login_without_the_internet_service_gets_the_blocked_profile(execute_statement, request_profile):
    await execute_statement(delete(Subscription).where(Subscription.code == ServiceCode.INTERNET))

    assert (await request_profile()).json() == BLOCKED_PROFILE


async def test_profile_of_an_unknown_user_is_empty(request_profile):
    assert (await request_profile(username="unknown")).json() == {}


async def test_profile_requires_the_rest_password(request_profile):
    assert (await request_profile(password="wrong")).status_code == 401
