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


@pytest.fixture
def gateways(gateways):
    return replace(gateways, mail=FakeMailGateway())


@pytest.fixture
async def flat(flat, context):
    """Imported on 9 January 2027 with a year-old contract and services for 980.00 a month."""
    async with context.create_session.begin() as session:
        await add_tariffs(session)
        # The column's default is the database's time, which the fake clock does not control.
        await session.execute(update(Subscription).values(billed_at=context.clock.now()))
    return flat


@pytest.fixture
def set_local_time(clock):
    def set_local_time(text):
        clock.time = datetime.fromisoformat(f"{text}+03:00")

    return set_local_time


@pytest.fixture
def get_account(context, flat):
    async def get_account():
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
