from decimal import Decimal

import pytest
from sqlalchemy import select, update

from kalitka.billing.models import StatementLine
from kalitka.payments.models import Payment
from kalitka.payments.reconciliation import REGISTRATION_TIMEOUT
from tests.faults.residents import (
    INVOICE_AMOUNT,
    request_invoice_payment,
    request_top_up,
    wait_for_json,
)
from tests.support.home_network import get_json
from tests.support.servers import wait_until


async def test_interrupted_confirmation_is_credited_once(
    client, follower_client, flat, charge_card, interrupt_request, execute_statement
):
    payment = (await request_top_up(client)).json()
    callback_path = f"/bank/callback?orderNumber={payment['id']}"

    async def confirm_payment():
        charge_card(payment)
        await client.get(callback_path)

    await interrupt_request(confirm_payment(), "statement_lines")
    for _ in range(2):
        await follower_client.get(callback_path)

    amounts = await execute_statement(select(StatementLine.amount).where(StatementLine.account_id == flat.account.id))
    assert amounts.scalars().all() == [Decimal(payment["amount"])]
    assert (await get_json(follower_client, "/home"))["account"]["balance"] == payment["amount"]


async def test_payment_killed_during_registration_does_not_block_the_next(
    context, client, follower_client, flat, leader, outside, tasks, execute_statement
):
    bank_proxy = outside.proxies["bank"]
    bank_proxy.held_reply_marker = b"register.do"
    tasks.start_task(request_top_up(client))
    await wait_until(lambda: b"register.do" in bank_proxy.forwarded_data)

    await leader.kill()

    bank_proxy.reset()
    expired_at = context.clock.now() - REGISTRATION_TIMEOUT
    await execute_statement(
        update(Payment)
        .filter_by(account_id=flat.account.id)
        .values(created_at=expired_at, status_check_due_at=expired_at)
    )
    await wait_for_json(follower_client, "/payments", lambda page: page["items"][0]["status"] == "failed")
    assert (await request_top_up(follower_client)).status_code == 201


@pytest.mark.usefixtures("invoices")
async def test_transfer_booked_before_a_kill_is_not_booked_again(
    client, leader, outside, charge_card, retry_until_posted
):
    records = outside.payments.settlement.records_by_transaction_id
    records.clear()
    outside.proxies["settlement"].held_reply_marker = b"command=pay"
    payment = (await request_invoice_payment(client)).json()
    charge_card(payment)
    await client.post(f"/payments/{payment['id']}/check")
    await wait_until(lambda: records)

    await leader.kill()

    outside.proxies["settlement"].reset()
    await retry_until_posted(payment)
    assert [record.amount for record in records.values()] == [Decimal(INVOICE_AMOUNT)]
