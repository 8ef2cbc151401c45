from dataclasses import replace

import pytest
from sqlalchemy import event, update

from dev.home_network.equipment import add_line, add_sockets
from dev.home_network.fakes import FakeAcsGateway, FakeRadiusGateway, FakeSocketGateway
from kalitka.accounts.models import Account
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.home.network_summaries import load_network_summaries
from tests.support.home_network import build_rule, get_json, save_rules


@pytest.fixture
def home_network():
    return HomeNetworkGateways(FakeRadiusGateway(), FakeAcsGateway(faults=set()), FakeSocketGateway(faults=set()))


@pytest.fixture
def gateways(gateways, home_network):
    return replace(gateways, home_network=home_network)


@pytest.fixture
async def equipment(context, flat, create_flat):
    for equipped_flat in (flat, await create_flat()):
        async with context.create_session.begin() as session:
            add_line(session, equipped_flat)
            add_sockets(session, equipped_flat, context.clock.now())


@pytest.mark.usefixtures("equipment")
async def test_home_summarizes_the_network_the_internet_and_the_sockets(client):
    await save_rules(client, build_rule())

    home = await get_json(client, "/home")

    assert home["network"] == {"line": "up", "router": "online", "diagnosis": "healthy"}
    assert home["internet"] == await get_json(client, "/internet")
    assert home["sockets"] == {"hasService": True, "totalCount": 3, "poweredCount": 2, "offlineCount": 0}


@pytest.mark.usefixtures("equipment")
@pytest.mark.parametrize("home_network", [HomeNetworkGateways()])
async def test_features_without_a_gateway_are_null(client):
    home = await get_json(client, "/home")

    assert (home["network"], home["internet"], home["sockets"]) == (None, None, None)


@pytest.mark.usefixtures("equipment")
@pytest.mark.parametrize("home_network", [HomeNetworkGateways(acs=FakeAcsGateway(faults=set()))])
async def test_debt_is_not_diagnosed_as_a_block_without_radius(client, execute_statement):
    await execute_statement(update(Account).values(has_overdue_debt=True))

    assert (await get_json(client, "/home"))["network"]["diagnosis"] == "healthy"
    assert (await get_json(client, "/network"))["diagnosis"] == "healthy"


async def test_network_and_internet_are_null_without_a_line(client):
    home = await get_json(client, "/home")

    assert (home["network"], home["internet"]) == (None, None)


@pytest.mark.usefixtures("equipment")
async def test_summaries_take_one_query(context, flat):
    executions = []
    async with context.create_session() as session:
        event.listen(session.sync_session, "do_orm_execute", executions.append)

        await load_network_summaries(session, context, flat.account.id)

    assert len(executions) == 1
