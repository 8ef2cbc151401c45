import asyncio
from datetime import date
from decimal import Decimal

import pytest

from dev.billing.seed import add_statement
from kalitka.billing.ledger import post_opening_balances
from kalitka.billing.models import LineType


async def test_concurrent_lines_all_reach_the_balance(post_line, get_account):
    await asyncio.gather(*(post_line("0.01") for _ in range(10)))

    assert (await get_account()).balance == Decimal("0.10")


async def test_concurrent_lines_with_one_key_are_posted_once(post_line, get_account):
    await asyncio.gather(*(post_line(100, LineType.TOP_UP, "payment") for _ in range(10)))

    assert (await get_account()).balance == 100


@pytest.mark.parametrize(
    ("local_time", "expected_due_date"),
    [
        ("2027-01-25 23:59", date(2027, 1, 25)),
        ("2027-01-26 00:00", date(2027, 2, 25)),
        ("2027-12-31 12:00", date(2028, 1, 25)),
    ],
)
async def test_charge_is_due_on_the_next_25th(post_line, get_account, set_local_time, local_time, expected_due_date):
    set_local_time(local_time)

    await post_line(-100)

    assert (await get_account()).due_date == expected_due_date


@pytest.mark.parametrize(
    ("credit", "expected_due_date"),
    [("99.99", date(2027, 1, 25)), ("100", date(2027, 2, 25)), ("300", None), ("500", None)],
)
async def test_credit_pays_the_oldest_charge_first(post_line, get_account, set_local_time, credit, expected_due_date):
    await post_line(-100)
    set_local_time("2027-02-01 00:00")
    await post_line(-200)

    await post_line(credit)

    assert (await get_account()).due_date == expected_due_date


async def test_refund_restores_the_original_due_date(post_line, get_account, set_local_time):
    await post_line(-100)
    await post_line(100, LineType.TOP_UP)
    set_local_time("2027-01-28 12:00")

    await post_line(-100, LineType.REFUND)

    account = await get_account()
    assert (account.due_date, account.has_overdue_debt) == (date(2027, 1, 25), True)


async def test_opening_balance_is_posted_once(context, flat, get_account):
    for amount in (-500, -700):
        async with context.create_session.begin() as session:
            await post_opening_balances(session, {flat.account.id: Decimal(amount)}, context.clock.now())

    assert (await get_account()).balance == -500


async def test_home_shows_the_due_amount_and_date(post_line, client):
    await post_line("-980.50")

    account = (await client.get("/home")).json()["account"]
    assert (account["dueAmount"], account["dueDate"]) == ("980.50", "2027-01-25")


async def test_posted_line_notifies_the_household(post_line, member_client, connect_events):
    connection = await connect_events(member_client)

    await post_line(100)

    assert await connection.receive_event("billing_changed")


@pytest.mark.parametrize("day", [1, 19, 24, 25, 26, 31])
async def test_sample_statement_is_due_in_the_future(context, flat, get_account, set_local_time, day):
    set_local_time(f"2027-01-{day:02d} 23:30")

    async with context.create_session.begin() as session:
        await add_statement(session, flat.account.id, context.clock.now())

    account = await get_account()
    assert (account.balance, account.has_overdue_debt) == (-980, False)
    assert account.due_date > date(2027, 1, day)
