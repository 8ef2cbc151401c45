"""The API with the production bank and settlement adapters, which reach the simulators in this process."""

from dataclasses import replace

import httpx
import pytest

from dev.billing.fake_mail import FakeMailGateway
from dev.payments.gateways import connect_to_simulators
from dev.payments.seed import add_invoices, add_suppliers
from dev.payments.simulators import PaymentSimulators
from dev.payments.standalone import create_simulator_app
from tests.payments.driver import FaultyTransport, PaymentDriver


@pytest.fixture
def simulators():
    return PaymentSimulators()


@pytest.fixture
def faults():
    return set()


@pytest.fixture
def transport(simulators, clock, faults):
    return FaultyTransport(create_simulator_app(simulators, clock, faults))


@pytest.fixture
def gateways(gateways, transport):
    payment_gateways = connect_to_simulators("http://127.0.0.1", httpx.AsyncClient(transport=transport))
    return replace(gateways, payments=payment_gateways, mail=FakeMailGateway())


@pytest.fixture
def create_flat(create_flat, context):
    async def create_flat_with_invoices():
        flat = await create_flat()
        async with context.create_session.begin() as session:
            await add_suppliers(session)
            await add_invoices(session, flat, context.clock.now())
        return flat

    return create_flat_with_invoices


@pytest.fixture
def driver(client, context, simulators, transport):
    return PaymentDriver(client, context, simulators, transport)


@pytest.fixture
async def invoice(driver):
    """The unpaid invoice of 1,200.00."""
    return await driver.get_invoice()
