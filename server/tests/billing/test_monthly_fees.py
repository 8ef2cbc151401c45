import asyncio
from datetime import date

import pytest
from sqlalchemy import delete, update

from kalitka.accounts.models import Account, City
from kalitka.billing import jobs
from kalitka.billing.jobs import charge_monthly_fees
from kalitka.billing.models import Tariff


async def test_imported_account_is_not_charged_before_the_next_month(context, get_account, set_local_time):
    set_local_time("2027-01-31 23:59")

    await charge_monthly_fees(context)

    assert (await get_account()).balance == 0


async def test_fees_are_charged_at_local_midnight_on_the_first(context, list_lines, set_local_time):
    await charge_monthly_fees(context)
    set_local_time("2027-02-01 00:00")

    await charge_monthly_fees(context)

    assert await list_lines() == [
        ("2027-02-01", "Internet 500", "750.00"),
        ("2027-02-01", "Smart intercom", "140.00"),
        ("2027-02-01", "Smart sockets", "90.00"),
    ]


async def test_concurrent_runs_charge_once(context, get_account, set_local_time):
    set_local_time("2027-02-01 00:00")

    await asyncio.gather(*(charge_monthly_fees(context) for _ in range(4)))

    assert (await get_account()).balance == -980


async def test_every_batch_of_accounts_is_charged(context, create_flat, get_account, set_local_time, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_ACCOUNT_COUNT", 1)
    other_flat = await create_flat()
    set_local_time("2027-02-01 00:00")

    await charge_monthly_fees(context)

    assert [(await get_account()).balance, (await get_account(other_flat)).balance] == [-980, -980]


async def test_months_missed_during_downtime_are_charged(context, list_lines, set_local_time):
    set_local_time("2027-04-10 12:00")

    await charge_monthly_fees(context)

    assert [day for day, *_ in await list_lines(service="internet")] == ["2027-04-01", "2027-03-01", "2027-02-01"]


async def test_fees_charged_after_downtime_are_not_overdue(context, get_account, set_local_time):
    set_local_time("2027-03-27 12:00")

    await charge_monthly_fees(context)

    assert (await get_account()).due_date == date(2027, 4, 25)


@pytest.mark.parametrize("closed_at", ["2027-02-01 00:00", "2027-02-28 23:59"])
async def test_closed_contract_is_charged_only_through_its_last_month(
    context, get_account, execute_statement, set_local_time, closed_at
):
    set_local_time(closed_at)
    await execute_statement(update(Account).values(closed_at=context.clock.now()))
    set_local_time("2027-04-01 00:00")

    await charge_monthly_fees(context)

    assert (await get_account()).balance == -980


async def test_service_without_a_tariff_is_not_charged(context, get_account, execute_statement, set_local_time):
    await execute_statement(delete(Tariff).where(Tariff.code == "internet"))
    set_local_time("2027-02-01 00:00")

    await charge_monthly_fees(context)

    assert (await get_account()).balance == -230


async def test_parking_is_not_charged_in_a_disabled_city(context, list_lines, execute_statement, set_local_time):
    await execute_statement(update(Tariff).values(monthly_fee=50))
    await execute_statement(update(City).values(parking_enabled=False))
    set_local_time("2027-02-01 00:00")

    await charge_monthly_fees(context)

    assert await list_lines(service="parking") == []
