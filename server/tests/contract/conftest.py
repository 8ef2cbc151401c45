"""One arranged database for all contract tests. No lifespan runs, so no job or camera ingest reads what they store."""

import asyncio
import os
import secrets

import httpx
import pytest

from dev.billing.fake_mail import FakeMailGateway
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.environment import DevSettings
from dev.fake_sms import FakeSmsGateway
from dev.home_network.fakes import FakeAcsGateway, FakeRadiusGateway, FakeSocketGateway
from dev.payments.gateways import connect_to_simulators
from dev.payments.simulators import PaymentSimulators
from dev.payments.standalone import create_simulator_app
from kalitka.app import create_app
from kalitka.config import ApiSettings, MediaSettings
from kalitka.database import migrate_database
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.gateways.registry import Gateways
from kalitka.media.app import create_media_app
from tests.contract.arrangement import arrange_provider
from tests.contract.provider import BASE_URL, Provider
from tests.support.fakes import FakeClock, FakeDoorRelay
from tests.support.panels import MEDIA_NODE_NAME


def create_in_process_gateways(bank_transport):
    return Gateways(
        sms=FakeSmsGateway(),
        door_relay=FakeDoorRelay(),
        mail=FakeMailGateway(),
        payments=connect_to_simulators(BASE_URL, httpx.AsyncClient(transport=bank_transport)),
        home_network=HomeNetworkGateways(FakeRadiusGateway(), FakeAcsGateway(set()), FakeSocketGateway(set())),
    )


@pytest.fixture(scope="session")
async def provider_database_url():
    """Not `database_url`, whose tables are emptied after each test."""
    url = replace_database_name(DevSettings().database_url, f"kalitka_test_contract_{os.getpid()}")
    await create_database_if_missing(url)
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


async def create_arranged_provider(database_url, tmp_path_factory):
    shared_settings = {"database_url": database_url, "secret_key": secrets.token_hex()}
    api_settings = ApiSettings(
        **shared_settings, public_url=BASE_URL, upload_directory=tmp_path_factory.mktemp("uploads")
    )
    media_settings = MediaSettings(
        **shared_settings,
        media_node_name=MEDIA_NODE_NAME,
        media_bind_address="127.0.0.1",
        recording_directory=tmp_path_factory.mktemp("recordings"),
    )
    clock, simulators = FakeClock(), PaymentSimulators()
    bank_transport = httpx.ASGITransport(create_simulator_app(simulators, clock, faults=set()))
    api_app = create_app(api_settings, create_in_process_gateways(bank_transport), clock)
    provider = Provider(api_app, create_media_app(media_settings, clock))
    await arrange_provider(provider, simulators, bank_transport)
    return provider, api_app.state.engine


@pytest.fixture(scope="session")
async def provider(provider_database_url, tmp_path_factory):
    provider, engine = await create_arranged_provider(provider_database_url, tmp_path_factory)
    async with engine.connect() as connection:
        provider.bind_connection(connection)
        yield provider
    await engine.dispose()


@pytest.fixture
async def arranged_database_url(empty_database_url, tmp_path_factory):
    """A second arranged database, which a test may alter."""
    await asyncio.to_thread(migrate_database, empty_database_url)
    _, engine = await create_arranged_provider(empty_database_url, tmp_path_factory)
    await engine.dispose()
    return empty_database_url
