from dataclasses import replace

import pytest
from sqlalchemy import update

from dev.home_network.equipment import add_line
from dev.home_network.fakes import FakeAcsGateway, FakeRadiusGateway
from kalitka.accounts.models import Account
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.internet.enforcement import enforce_internet_state


@pytest.fixture
def radius():
    return FakeRadiusGateway()


@pytest.fixture
def acs():
    return FakeAcsGateway(faults=set())


@pytest.fixture
def gateways(gateways, radius, acs):
    return replace(gateways, home_network=HomeNetworkGateways(radius=radius, acs=acs))


@pytest.fixture
async def line(context, flat):
    async with context.create_session.begin() as session:
        return add_line(session, flat)


@pytest.fixture
def update_account(context, flat):
    async def update_account(**values):
        async with context.create_session.begin() as session:
            await session.execute(update(Account).where(Account.id == flat.account.id).values(**values))
            await enforce_internet_state(session, [flat.account.id], context.clock.now())

    return update_account
