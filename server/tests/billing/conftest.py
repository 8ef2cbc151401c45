from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.billing.fake_mail import FakeMailGateway
from dev.billing.seed import add_tariffs
from kalitka.accounts.models import Account
from kalitka.billing.ledger import LedgerEntry, post_entries
from kalitka.billing.models import LineType
from kalitka.billing.subscriptions import Subscription
from kalitka.internet.models import InternetControl


@pytest.fixture
def gateways(gateways):
    return replace(gateways, mail=FakeMailGateway())


@pytest.fixture
def create_flat(create_flat, context):
    """Import, on 9 January 2027, a year-old contract with services for 980.00 a month."""

    async def import_flat():
        flat = await create_flat()
        async with context.create_session.begin() as session:
            await add_tariffs(session)
            # The column's default is the database's time, which the fake clock does not control.
            await session.execute(update(Subscription).values(created_at=context.clock.now()))
        return flat

    return import_flat


@pytest.fixture
def account_path(flat):
    return f"/operator/accounts/{flat.account.contract_no}"


@pytest.fixture
def set_local_time(clock):
    def set_local_time(text):
        clock.time = datetime.fromisoformat(f"{text}+03:00")

    return set_local_time


@pytest.fixture
def get_account(context, flat):
    async def get_account(flat=flat):
        async with context.create_session() as session:
            return await session.get_one(Account, flat.account.id)

    return get_account


@pytest.fixture
def post_line(context, flat):
    async def post_line(amount, line_type=LineType.ADJUSTMENT, idempotency_key=None):
        entry = LedgerEntry(flat.account.id, line_type, idempotency_key or str(uuid4()), Decimal(amount))
        async with context.create_session.begin() as session:
            await post_entries(session, [entry], context.clock.now())

    return post_line


@pytest.fixture
def list_lines(client):
    async def list_lines(**params):
        lines = (await client.get("/statement", params=params)).json()["items"]
        return [(line["date"], line["service"], line["amount"]) for line in lines]

    return list_lines


@pytest.fixture
def get_service(client):
    async def get_service(code):
        return next((service for service in (await client.get("/services")).json() if service["code"] == code), None)

    return get_service


@pytest.fixture
def get_block_reason(context, flat):
    async def get_block_reason():
        async with context.create_session() as session:
            return (await session.get_one(InternetControl, flat.account.id)).enforced_reason

    return get_block_reason
