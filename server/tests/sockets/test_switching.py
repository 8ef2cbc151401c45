import pytest
from sqlalchemy import delete

from kalitka.billing.subscriptions import ServiceCode, Subscription
from kalitka.gateways.sockets import SocketBrokerUnavailableError, SocketReport
from kalitka.sockets.jobs import expire_socket_commands, store_socket_reports
from kalitka.sockets.router import COMMANDS_PER_MINUTE
from tests.support.home_network import get_json

OFF = {"powered": False, "pendingPowered": None, "commandTimedOut": False}
ON = OFF | {"powered": True}
TURNING_OFF = ON | {"pendingPowered": False}
TIMED_OUT = ON | {"commandTimedOut": True}


async def get_iron_state(client):
    socket = (await get_json(client, "/sockets"))[0]
    return {field: socket[field] for field in OFF}


async def switch_socket(client, socket, *, powered):
    return await client.post(f"/sockets/{socket.id}", json={"powered": powered})


async def test_socket_is_pending_until_the_timeout(client, context, clock, iron):
    await switch_socket(client, iron, powered=False)
    clock.advance(seconds=9.9)

    await expire_socket_commands(context)

    assert await get_iron_state(client) == TURNING_OFF


async def test_confirmation_is_announced_to_the_household(client, member_client, context, connect_events, iron):
    await switch_socket(client, iron, powered=False)
    connection = await connect_events(member_client)

    await store_socket_reports(context, [SocketReport(iron.topic, powered=False)])

    await connection.receive_event("sockets_changed")
    assert await get_iron_state(member_client) == OFF


@pytest.mark.parametrize("reported_power", [True, None])
async def test_report_of_another_state_is_no_confirmation(client, context, iron, reported_power):
    await switch_socket(client, iron, powered=False)

    await store_socket_reports(context, [SocketReport(iron.topic, powered=reported_power)])

    assert await get_iron_state(client) == TURNING_OFF


async def test_unconfirmed_command_reverts_and_is_not_sent_again(client, context, clock, socket_gateway, iron):
    await switch_socket(client, iron, powered=False)
    clock.advance(seconds=10)

    await expire_socket_commands(context)

    assert await get_iron_state(client) == TIMED_OUT
    socket_gateway.send_power_command.assert_awaited_once_with([iron.topic], powered=False)


async def test_late_confirmation_shows_the_true_state(client, context, clock, iron):
    await switch_socket(client, iron, powered=False)
    clock.advance(seconds=30)
    await expire_socket_commands(context)

    await store_socket_reports(context, [SocketReport(iron.topic, powered=False)])

    assert await get_iron_state(client) == OFF


async def test_press_on_the_device_records_the_change(client, context, iron):
    await store_socket_reports(
        context, [SocketReport("unknown", powered=True), SocketReport(iron.topic, powered=False)]
    )

    socket = (await get_json(client, "/sockets"))[0]

    assert (socket["powered"], socket["lastChangedAt"]) == (False, "2027-01-09T12:00:00Z")


async def test_repeated_report_changes_nothing(client, context, iron):
    expected_sockets = await get_json(client, "/sockets")

    await store_socket_reports(context, [SocketReport(iron.topic, powered=True)])

    assert await get_json(client, "/sockets") == expected_sockets


async def test_broker_failure_leaves_nothing_pending(client, socket_gateway, iron):
    socket_gateway.send_power_command.side_effect = SocketBrokerUnavailableError("connection refused")

    response = await switch_socket(client, iron, powered=False)

    assert response.json()["code"] == "socket_broker_unavailable"
    assert await get_iron_state(client) == ON


async def test_power_off_commands_every_socket_and_awaits_those_that_are_on(client, socket_gateway, sockets):
    response = await client.post("/sockets/power-off")

    assert [socket["pendingPowered"] for socket in response.json()] == [False, False, None]
    socket_gateway.send_power_command.assert_awaited_once_with([socket.topic for socket in sockets], powered=False)


async def test_rate_limit_for_switching_on_still_allows_switching_off(client, iron):
    for _ in range(COMMANDS_PER_MINUTE):
        await switch_socket(client, iron, powered=True)

    assert (await switch_socket(client, iron, powered=True)).status_code == 429
    assert (await switch_socket(client, iron, powered=False)).status_code == 202


async def test_restricted_member_may_switch_a_socket(restricted_client, iron):
    assert (await switch_socket(restricted_client, iron, powered=False)).status_code == 202


async def test_renamed_socket_keeps_its_position(client, iron):
    await client.patch(f"/sockets/{iron.id}", json={"name": " Утюг "})

    assert [socket["name"] for socket in await get_json(client, "/sockets")] == ["Утюг", "Heater", "Kettle"]


@pytest.mark.parametrize("name", ["  ", "x" * 41])
async def test_invalid_name_is_refused(client, iron, name):
    assert (await client.patch(f"/sockets/{iron.id}", json={"name": name})).status_code == 422


@pytest.mark.parametrize("method", ["POST", "PATCH"])
async def test_socket_of_another_account_is_not_found(iron, method, neighbour_client):
    response = await neighbour_client.request(method, f"/sockets/{iron.id}", json={"powered": True, "name": "Mine"})

    assert response.status_code == 404


async def test_sockets_require_their_service(client, execute_statement):
    await execute_statement(delete(Subscription).where(Subscription.code == ServiceCode.SOCKET))

    assert (await client.get("/sockets")).json()["code"] == "service_required"
