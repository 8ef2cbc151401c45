import asyncio
from functools import partial
from pathlib import Path

import pytest
from typer.testing import CliRunner

from kalitka.accounts.service import get_or_create_user
from kalitka.backoffice.imports.job import ImportJob, run_importer
from kalitka.backoffice.provisioning import panel_import, subscriber_import
from kalitka.cli import cli


@pytest.fixture
def samples_directory():
    return Path(__file__).parents[2] / "dev" / "samples"


@pytest.fixture
def subscribers_csv(samples_directory):
    return (samples_directory / "subscribers.csv").read_text()


@pytest.fixture
def panels_csv(samples_directory):
    return (samples_directory / "panels.csv").read_text()


@pytest.fixture
def run_command(database_url, app):
    async def run_command(*arguments):
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})

    return run_command


@pytest.fixture
def import_text(context):
    async def import_text(importer, text, **options):
        async with context.create_session.begin() as session:
            return await run_importer(session, partial(importer, clock=context.clock, **options), ImportJob(text))

    return import_text


@pytest.fixture
def import_subscribers(import_text):
    return partial(import_text, subscriber_import.import_subscribers, phone_regions=["RU"])


@pytest.fixture
def import_panels(import_text):
    return partial(import_text, panel_import.import_panels)


@pytest.fixture
async def imported_samples(import_panels, panels_csv, import_subscribers, subscribers_csv):
    await import_panels(panels_csv)
    await import_subscribers(subscribers_csv)


@pytest.fixture
def sign_in_by_phone(context, sign_in):
    async def sign_in_by_phone(phone):
        async with context.create_session.begin() as session:
            user = await get_or_create_user(session, phone, context.clock.now())
        return await sign_in(user)

    return sign_in_by_phone


@pytest.fixture
def get_account(operator_client):
    async def get_account(contract_no):
        return (await operator_client.get(f"/operator/accounts/{contract_no}")).raise_for_status().json()

    return get_account


@pytest.fixture
def list_doors(get_account):
    async def list_doors(contract_no):
        return [(door["panelId"], door["dialNumber"]) for door in (await get_account(contract_no))["doors"]]

    return list_doors


@pytest.fixture
def save_account(operator_client, flat):
    """Save a contract through the operator API. By default it has the address and the holder of `flat`."""

    async def save_account(contract_no, **changes):
        address = {"city": "Northport", "street": "Linden St", "building": "12", "flat": flat.logins.flat_number}
        body = {"holderPhone": flat.holder.phone, "addresses": [address], "services": ["intercom"]} | changes
        return await operator_client.put(f"/operator/accounts/{contract_no}", json=body)

    return save_account
