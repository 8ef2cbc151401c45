import asyncio
from decimal import Decimal
from unittest.mock import AsyncMock

import pytest

from dev.environment import Fault
from dev.payments.settlement import REFUSED_AMOUNT
from kalitka.gateways.settlement import SettlementResult
from tests.payments.driver import HEATING, POWER

PAY_COMMAND = "command=pay"
PARTLY_REFUSED_AMOUNTS = {HEATING: "500", POWER: str(REFUSED_AMOUNT)}


@pytest.fixture
def get_credited_amount(simulators, invoice):
    return lambda: simulators.settlement.get_credited_amount(invoice["utilityAccountNo"])


@pytest.fixture
async def unresolved_payment(driver, transport):
    payment = await driver.complete_payment()
    transport.lost_replies.add(PAY_COMMAND)
    await driver.run_jobs()
    await driver.run_jobs(hours=25)
    return payment


@pytest.fixture
async def unrefunded_payment(driver, transport):
    payment = await driver.complete_payment(PARTLY_REFUSED_AMOUNTS)
    transport.lost_requests.add("refund.do")
    await driver.run_jobs()
    return payment


@pytest.fixture
async def resolve_transfer(unresolved_payment, operator_client):
    [transfer] = (await operator_client.get("/operator/payments/unresolved")).json()["transfers"]
    return lambda state: operator_client.put(f"/operator/transfers/{transfer['transactionId']}", json={"state": state})


async def test_confirmed_payment_reaches_the_supplier(driver, get_credited_amount):
    await driver.complete_payment()

    await driver.run_jobs()

    assert get_credited_amount() == 1200


async def test_pending_payment_is_not_posted(driver, get_credited_amount):
    await driver.start_payment()

    await driver.run_jobs(minutes=1)

    assert get_credited_amount() == 0


async def test_payment_is_posted_when_the_settlement_system_returns(driver, faults, get_credited_amount):
    faults.add(Fault.SETTLEMENT_OFFLINE)
    await driver.complete_payment()
    await driver.run_jobs()
    faults.clear()

    await driver.run_jobs(seconds=5)

    assert get_credited_amount() == 1200


async def test_lost_pay_reply_credits_the_supplier_once(driver, transport, get_credited_amount):
    await driver.complete_payment()
    transport.lost_replies.add(PAY_COMMAND)
    await driver.run_jobs()
    transport.lost_replies.clear()

    await driver.run_jobs(minutes=1)

    assert get_credited_amount() == 1200


async def test_account_closed_after_a_lost_pay_reply_is_not_refunded(driver, transport, simulators, invoice):
    payment = await driver.complete_payment()
    transport.lost_replies.add(PAY_COMMAND)
    await driver.run_jobs()
    transport.lost_replies.clear()
    simulators.settlement.inactive_accounts.add(invoice["utilityAccountNo"])

    await driver.run_jobs(minutes=1)

    assert (await driver.get_payment(payment))["items"][0]["postingState"] == "posted"


async def test_refusal_of_a_repeated_pay_request_is_left_to_the_operator(driver, transport, gateways, monkeypatch):
    payment = await driver.complete_payment()
    transport.lost_replies.add(PAY_COMMAND)
    await driver.run_jobs()
    monkeypatch.setattr(gateways.payments.settlement, "pay_transfer", AsyncMock(return_value=SettlementResult.REFUSED))

    await driver.run_jobs(minutes=1)

    [item] = (await driver.get_payment(payment))["items"]
    assert (item["postingState"], item["refundedAmount"]) == ("unknown", "0.00")


@pytest.mark.usefixtures("unrefunded_payment")
async def test_refused_item_does_not_pay_the_invoice_while_its_refund_waits(driver):
    assert (await driver.get_invoice())["paid"] == "0.00"


async def test_failing_refund_is_listed_for_the_operator(unrefunded_payment, operator_client):
    [payment] = (await operator_client.get("/operator/payments/unresolved")).json()["payments"]

    assert (payment["id"], payment["amountToRefund"]) == (unrefunded_payment["id"], "13.13")


async def test_final_refusal_refunds_only_that_item(driver):
    payment = await driver.complete_payment(PARTLY_REFUSED_AMOUNTS)

    await driver.run_jobs()

    assert [item["refundedAmount"] for item in (await driver.get_payment(payment))["items"]] == ["0.00", "13.13"]


@pytest.mark.parametrize("loss", ["lost_requests", "lost_replies"])
async def test_interrupted_refund_is_paid_once(driver, transport, loss):
    payment = await driver.complete_payment(PARTLY_REFUSED_AMOUNTS)
    getattr(transport, loss).add("refund.do")
    await driver.run_jobs()
    getattr(transport, loss).clear()

    await driver.run_jobs(minutes=15)

    assert driver.get_order(payment).refunded_amount == 1313


async def test_concurrent_workers_refund_once(driver):
    payment = await driver.complete_payment(PARTLY_REFUSED_AMOUNTS)

    await asyncio.gather(*(driver.run_jobs() for _ in range(4)))

    assert driver.get_order(payment).refunded_amount == 1313


@pytest.mark.parametrize(("refunded_kopecks", "expected_credit"), [(120000, "0"), (20000, "1000")])
async def test_amount_refunded_before_posting_is_not_posted(
    driver, get_credited_amount, refunded_kopecks, expected_credit
):
    await driver.refund_at_bank(await driver.complete_payment(), refunded_kopecks)

    await driver.run_jobs()

    assert get_credited_amount() == Decimal(expected_credit)


async def test_item_that_could_not_be_sent_for_a_day_is_refunded(driver, faults):
    payment = await driver.complete_payment()
    faults.add(Fault.SETTLEMENT_OFFLINE)

    await driver.run_jobs(hours=25)

    assert (await driver.get_payment(payment))["status"] == "refunded"


async def test_transfer_without_an_answer_is_not_refunded(driver, unresolved_payment):
    await driver.run_jobs(days=1)

    assert driver.get_order(unresolved_payment).refunded_amount == 0


async def test_operators_refusal_refunds_an_unresolved_transfer(driver, unresolved_payment, resolve_transfer):
    await resolve_transfer("refused")

    await driver.run_jobs()

    assert (await driver.get_payment(unresolved_payment))["status"] == "refunded"


async def test_transfer_resolved_after_a_registry_that_includes_it_is_counted_once(
    driver, invoice, resolve_transfer, operator_client, clock
):
    options = {"supplier": "1001", "period": "2027-01", "asOf": clock.now().isoformat()}
    await operator_client.post(
        "/operator/invoices/import", params=options, content=f";;{invoice['utilityAccountNo']};9"
    )
    clock.advance(hours=1)

    await resolve_transfer("posted")

    assert (await driver.get_invoice())["unpaid"] == "9.00"


@pytest.mark.usefixtures("unresolved_payment")
async def test_registry_import_warns_about_a_transfer_unconfirmed_at_its_cutoff(invoice, operator_client, clock):
    number = invoice["utilityAccountNo"]
    options = {"supplier": "1001", "period": "2027-01", "asOf": clock.now().isoformat()}

    response = await operator_client.post("/operator/invoices/import", params=options, content=f";;{number};9")

    [warning] = response.json()["warnings"]
    assert warning.startswith(f"account {number}: transaction_id=")


async def test_resolved_transfer_cannot_be_changed(resolve_transfer):
    (await resolve_transfer("posted")).raise_for_status()

    assert (await resolve_transfer("refused")).status_code == 422
