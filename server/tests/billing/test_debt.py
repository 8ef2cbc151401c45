import pytest

from kalitka.billing.jobs import block_overdue_accounts, charge_monthly_fees
from kalitka.billing.models import LineType


@pytest.fixture
async def overdue_debt(context, post_line, set_local_time):
    await post_line(-500)
    set_local_time("2027-01-26 00:00")
    await block_overdue_accounts(context)


async def test_debt_does_not_block_on_its_due_date(context, post_line, set_local_time, get_account):
    await post_line(-500)
    set_local_time("2027-01-25 23:59")

    await block_overdue_accounts(context)

    assert not (await get_account()).has_overdue_debt


async def test_overdue_debt_blocks_the_internet(overdue_debt, get_block_reason):
    assert await get_block_reason() == "debt"


async def test_overdue_debt_does_not_block_the_door(overdue_debt, client, intercom):
    assert (await client.post(f"/intercoms/{intercom.id}/open")).status_code == 200


async def test_paying_lifts_the_block_at_once(overdue_debt, post_line, get_block_reason):
    await post_line(500, LineType.TOP_UP)

    assert await get_block_reason() == "none"


async def test_partial_payment_keeps_the_block(overdue_debt, post_line, get_block_reason):
    await post_line("499.99", LineType.TOP_UP)

    assert await get_block_reason() == "debt"


async def test_fees_that_are_not_due_yet_do_not_keep_the_block(
    overdue_debt, context, post_line, set_local_time, get_block_reason
):
    set_local_time("2027-02-01 00:00")
    await charge_monthly_fees(context)

    await post_line(500, LineType.TOP_UP)

    assert await get_block_reason() == "none"


async def test_payment_made_elsewhere_lifts_the_block(overdue_debt, operator_client, account_path, get_block_reason):
    await operator_client.post(f"{account_path}/payments", json={"externalId": "1", "amount": "500.00"})

    assert await get_block_reason() == "none"
