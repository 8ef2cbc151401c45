import pytest
from sqlalchemy import update

from kalitka.accounts.models import Account
from tests.support.home_network import get_json


@pytest.fixture
def provision_socket(operator_client, flat):
    async def provision_socket(topic):
        path = f"/operator/accounts/{flat.account.contract_no}/sockets"
        return await operator_client.post(path, json={"topic": topic, "name": "Lamp"})

    return provision_socket


async def test_new_socket_has_no_power_state_until_it_reports(client, provision_socket, socket_gateway):
    await provision_socket("tasmota_A1B2C3")

    (socket,) = await get_json(client, "/sockets")

    assert (socket["name"], socket["powered"], socket["isOnline"]) == ("Lamp", None, False)
    socket_gateway.request_state.assert_awaited_once_with("tasmota_A1B2C3")


@pytest.mark.parametrize("topic", ["tasmotas", "flat/+", "#", ""])
async def test_topic_that_could_reach_other_devices_is_refused(provision_socket, topic):
    assert (await provision_socket(topic)).status_code == 422


async def test_topic_of_another_socket_is_refused(provision_socket, iron):
    assert "belongs to another socket" in (await provision_socket(iron.topic)).json()["message"]


async def test_deleted_socket_is_no_longer_listed(operator_client, flat, iron):
    await operator_client.delete(f"/operator/sockets/{iron.id}")

    sockets = await get_json(operator_client, f"/operator/accounts/{flat.account.contract_no}/sockets")

    assert [socket["name"] for socket in sockets] == ["Heater", "Kettle"]


async def test_sockets_of_a_closed_contract_are_listed_for_deletion(
    operator_client, flat, clock, iron, execute_statement
):
    await execute_statement(update(Account).values(closed_at=clock.now()))

    sockets = await get_json(operator_client, f"/operator/accounts/{flat.account.contract_no}/sockets")

    assert sockets[0]["id"] == str(iron.id)
