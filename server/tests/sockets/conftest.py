from dataclasses import replace
from unittest.mock import create_autospec

import pytest

from dev.home_network.equipment import add_sockets
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.gateways.sockets import TasmotaGateway


@pytest.fixture
def socket_gateway():
    return create_autospec(TasmotaGateway, instance=True)


@pytest.fixture
def gateways(gateways, socket_gateway):
    return replace(gateways, home_network=HomeNetworkGateways(sockets=socket_gateway))


@pytest.fixture
async def sockets(context, flat):
    """An iron and a heater that are on, and a kettle that is off."""
    async with context.create_session.begin() as session:
        return add_sockets(session, flat, context.clock.now())


@pytest.fixture
def iron(sockets):
    return sockets[0]
