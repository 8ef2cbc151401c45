"""Fixtures for all tests: a migrated database, the API with fakes, and a flat with a signed-in holder."""

import asyncio
import os
import secrets

import httpx
import pytest
from sqlalchemy import text

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.environment import DevSettings
from dev.fake_sms import FakeSmsGateway
from dev.flats import create_flat as provision_flat
from dev.flats import generate_logins
from kalitka.app import create_app
from kalitka.auth.sessions import create_session_token
from kalitka.backoffice.models import OperatorKey
from kalitka.config import ApiSettings
from kalitka.database import Base, create_engine, migrate_database
from kalitka.gateways.registry import Gateways
from kalitka.tokens import hash_random_token
from tests.support.fakes import FakeClock, FakeDoorRelay
from tests.support.panels import add_panel

pytest_plugins = ["tests.support.calls", "tests.support.media", "tests.support.realtime"]

SECRET_KEY = "test-secret-key-of-32-characters"


@pytest.fixture(scope="session")
async def database_url():
    url = replace_database_name(DevSettings().database_url, f"kalitka_test_{os.getpid()}")
    await create_database_if_missing(url)
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


@pytest.fixture
async def empty_database_url():
    url = replace_database_name(DevSettings().database_url, f"kalitka_test_empty_{os.getpid()}")
    await create_database_if_missing(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    """Shared by all tests, since a new engine would compile and prepare every statement again."""
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url, tmp_path):
    return ApiSettings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        public_url="http://127.0.0.1",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def gateways():
    """A feature's conftest overrides this fixture, adding its own gateways with `dataclasses.replace`."""
    return Gateways(sms=FakeSmsGateway(), door_relay=FakeDoorRelay())


@pytest.fixture
async def app(settings, gateways, clock, engine, monkeypatch):
    """The API without its scheduler: a test runs a job by calling it with `context`."""
    monkeypatch.setattr("kalitka.app.create_engine", lambda _database_url: engine)
    yield create_app(settings, gateways, clock)
    deletions = "".join(f'DELETE FROM "{table.name}";' for table in reversed(Base.metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def execute_statement(context):
    async def execute_statement(statement):
        async with context.create_session.begin() as session:
            return await session.execute(statement)

    return execute_statement


@pytest.fixture
def relay(gateways):
    return gateways.door_relay


@pytest.fixture
async def panel(context):
    async with context.create_session.begin() as session:
        return await add_panel(session, "entrance", "Entrance 2")


@pytest.fixture
def create_flat(context, panel):
    async def create_flat():
        async with context.create_session.begin() as session:
            return await provision_flat(session, await generate_logins(session), context.clock.now())

    return create_flat


@pytest.fixture
async def flat(create_flat):
    return await create_flat()


@pytest.fixture
def intercom(flat):
    return flat.intercoms[0]


@pytest.fixture
def create_client(app):
    def create_client(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://127.0.0.1", headers=headers)

    return create_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def sign_in(context, create_client):
    """Return a client for a new device session of a user."""

    async def sign_in(user):
        async with context.create_session.begin() as session:
            return create_client(await create_session_token(session, context, user, "Test phone"))

    return sign_in


@pytest.fixture
async def client(sign_in, flat):
    return await sign_in(flat.holder)


@pytest.fixture
async def member_client(sign_in, flat):
    return await sign_in(flat.member)


@pytest.fixture
async def restricted_client(sign_in, flat):
    return await sign_in(flat.restricted_member)


@pytest.fixture
async def neighbour_client(sign_in, create_flat):
    """The holder of another flat in the same building."""
    return await sign_in((await create_flat()).holder)


@pytest.fixture
async def operator_client(context, create_client):
    key = secrets.token_urlsafe()
    async with context.create_session.begin() as session:
        session.add(OperatorKey(name="test", key_hash=hash_random_token(key), created_at=context.clock.now()))
    return create_client(key)
