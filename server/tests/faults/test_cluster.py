"""Work that crosses processes. `client` talks to the leader, while `/ws` connects to the other API process."""

import aiomqtt
import pytest

from tests.faults.residents import answer_call, request_invoice_payment, wait_for_json
from tests.support.helpdesk import list_messages, start_handed_over_chat
from tests.support.home_network import get_json
from tests.support.servers import wait_until


@pytest.fixture
async def iron_device(outside, iron):
    async with aiomqtt.Client("127.0.0.1", outside.direct_ports["broker"], timeout=60) as device:
        await device.subscribe(f"cmnd/{iron.topic}/POWER")
        yield device


@pytest.mark.parametrize("panel_index", [0, 1])
async def test_answer_reaches_a_phone_on_the_other_process(
    client, member_client, connect_events, flat, sip_panels, tasks, panel_index
):
    member_events = await connect_events(member_client)
    tasks.start_task(sip_panels[panel_index].place_call(flat.logins.flat_number))

    await answer_call(client, sip_panels[panel_index])

    assert [(await member_events.receive_event("call"))["call"]["state"] for _ in range(2)] == ["ringing", "active"]


async def test_agent_reply_reaches_a_phone_on_the_other_process(
    client, follower_client, operator_client, connect_events
):
    thread_id = await start_handed_over_chat(client)
    events = await connect_events(client)

    await operator_client.post(f"/operator/chats/{thread_id}/messages", json={"agentName": "Olga", "text": "Hello"})

    await events.receive_event("chat_message")
    assert (await list_messages(follower_client))[-1]["text"] == "Hello"


async def test_leader_confirms_a_socket_command_of_the_follower(follower_client, iron, iron_device):
    await follower_client.post(f"/sockets/{iron.id}", json={"powered": False})

    await iron_device.publish(f"stat/{iron.topic}/POWER", (await anext(iron_device.messages)).payload)

    await wait_for_json(follower_client, "/sockets", lambda sockets: not sockets[0]["powered"])
    socket = (await get_json(follower_client, "/sockets"))[0]
    assert (socket["pendingPowered"], socket["commandTimedOut"]) == (None, False)


async def test_one_process_queries_a_socket_that_comes_online(client, iron, iron_device):
    await iron_device.publish(f"tele/{iron.topic}/LWT", "Online")
    state_query = await anext(iron_device.messages)

    await client.post(f"/sockets/{iron.id}", json={"powered": False})

    assert [state_query.payload, (await anext(iron_device.messages)).payload] == [b"", b"OFF"]


@pytest.mark.usefixtures("invoices")
async def test_jobs_post_a_payment_once(follower_client, charge_card, retry_until_posted, outside):
    payment = (await request_invoice_payment(follower_client)).json()

    charge_card(payment)

    await retry_until_posted(payment)
    assert outside.proxies["settlement"].forwarded_data.count(b"command=pay") == 1


async def test_leadership_moves_when_the_leader_is_killed(cluster, leader, follower):
    await leader.kill()

    assert await cluster.wait_for_leader() is follower


async def test_leadership_moves_when_the_leader_freezes(leader, follower, outside):
    """As when its host loses power, the leader's connection stays open for PostgreSQL."""
    with leader.suspend():
        assert await wait_until(lambda: follower.list_connections_to(outside.proxies["broker"].port))


async def test_phone_is_told_to_reload_after_dropped_connections(client, connect_events, database):
    events = await connect_events(client)

    await database.drop_connections()

    assert await events.receive_event("ready") == {"type": "ready"}
