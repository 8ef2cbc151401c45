import asyncio
from dataclasses import replace
from decimal import Decimal

import pytest

from dev.environment import Fault
from kalitka.billing.ledger import post_opening_balances
from tests.payments.driver import HEATING, POWER, TOP_UP

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key-1"}


@pytest.fixture
async def debt_of_500(context, flat):
    async with context.create_session.begin() as session:
        await post_opening_balances(session, {flat.account.id: Decimal(-500)}, context.clock.now())


async def test_invoice_status_follows_the_paid_amount(driver):
    invoices = await driver.get_json("/invoices")

    assert [(invoice["amount"], invoice["paid"], invoice["status"]) for invoice in invoices] == [
        ("1200.00", "0.00", "unpaid"),
        ("2440.50", "1000.00", "partial"),
        ("684.20", "684.20", "paid"),
    ]


@pytest.mark.parametrize("amount", ["1 200,50", "1200.5", 1200.5, "1,200.50"])
async def test_spellings_of_an_amount_charge_the_same_kopecks(driver, amount):
    payment = await driver.start_payment({POWER: amount})

    assert driver.get_order(payment).amount == 120050


@pytest.mark.parametrize("amount", ["0", "-1", "11440.51", "1.005", "1,200", "NaN", "1e3", "", None, True, "9" * 5000])
async def test_invalid_amount_is_refused(driver, amount):
    assert (await driver.request_payment({HEATING: amount})).status_code == 422


@pytest.mark.parametrize("amount", ["0.01", "11440.50"])
async def test_amount_may_reach_its_limits(driver, amount):
    assert (await driver.start_payment({HEATING: amount}))["amount"] == amount


@pytest.mark.usefixtures("debt_of_500")
async def test_top_up_is_limited_to_the_due_amount_plus_10000(driver):
    response = await driver.request_payment({TOP_UP: "10500.01"})

    assert response.json()["details"] == {"maxAmount": "10500.00"}


async def test_invoice_cannot_appear_twice_in_a_payment(client, invoice):
    response = await client.post("/payments", json={"items": [{"invoiceId": invoice["id"], "amount": "1"}] * 2})

    assert response.status_code == 422


async def test_misspelt_invoice_id_is_not_a_top_up(client, invoice):
    response = await client.post("/payments", json={"items": [{"invoiceID": invoice["id"], "amount": "1"}]})

    assert response.status_code == 422


async def test_invoice_of_another_account_is_not_found(invoice, neighbour_client):
    response = await neighbour_client.post("/payments", json={"items": [{"invoiceId": invoice["id"], "amount": "1"}]})

    assert response.status_code == 404


async def test_restricted_member_reads_invoices(restricted_client):
    assert len((await restricted_client.get("/invoices")).json()) == 3


@pytest.mark.parametrize("target", [POWER, TOP_UP])
async def test_restricted_member_cannot_pay(driver, restricted_client, target):
    driver.client = restricted_client

    assert (await driver.request_payment({target: "1"})).status_code == 403


@pytest.mark.parametrize("target", [POWER, TOP_UP])
async def test_concurrent_payments_of_one_target_create_one_order(driver, target):
    responses = await asyncio.gather(*(driver.request_payment({target: "100"}) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_pending_payment_leaves_other_invoices_payable(driver):
    await driver.start_payment()

    assert (await driver.request_payment({HEATING: "1"})).status_code == 201


async def test_repeated_idempotency_key_returns_the_same_payment(driver):
    payments = await asyncio.gather(*(driver.start_payment(headers=IDEMPOTENCY_HEADERS) for _ in range(3)))

    assert len({payment["id"] for payment in payments}) == 1


async def test_idempotency_key_of_another_amount_is_refused(driver):
    await driver.start_payment(headers=IDEMPOTENCY_HEADERS)

    assert (await driver.request_payment({POWER: "5"}, headers=IDEMPOTENCY_HEADERS)).status_code == 422


async def test_only_the_payer_gets_the_bank_page(driver, member_client):
    payment = await driver.start_payment()

    assert (await member_client.get(f"/payments/{payment['id']}")).json()["paymentUrl"] is None


async def test_supplier_refusal_stops_the_payment_before_the_bank(driver, invoice, simulators):
    simulators.settlement.inactive_accounts.add(invoice["utilityAccountNo"])

    response = await driver.request_payment()

    assert (response.json()["code"], simulators.bank.orders) == ("supplier_refused", {})


async def test_payment_starts_while_the_settlement_system_is_offline(driver, faults):
    faults.add(Fault.SETTLEMENT_OFFLINE)

    assert (await driver.request_payment()).status_code == 201


async def test_failed_registration_leaves_the_invoice_payable(driver, transport):
    transport.lost_replies.add("register.do")

    response = await driver.request_payment()

    assert response.json()["code"] == "bank_unavailable"
    assert (await driver.get_invoice())["pendingPaymentId"] is None


async def test_crash_before_registration_fails_the_payment(driver, gateways, monkeypatch):
    async def raise_error(_request):
        raise RuntimeError("process killed")

    monkeypatch.setattr(gateways.payments.bank, "register_order", raise_error)
    with pytest.raises(RuntimeError):
        await driver.request_payment()

    await driver.run_jobs(minutes=1)

    assert (await driver.get_invoice())["pendingPaymentId"] is None


async def test_payment_is_unavailable_without_a_bank(driver, app, context):
    app.state.context = replace(context, gateways=replace(context.gateways, payments=None))

    assert (await driver.request_payment()).json()["code"] == "feature_unavailable"


async def test_history_pages_list_each_payment_once(driver):
    first_page = await driver.get_json("/payments?limit=1")
    second_page = await driver.get_json(f"/payments?limit=1&cursor={first_page['nextCursor']}")

    assert [page["items"][0]["amount"] for page in (first_page, second_page)] == ["1000.00", "684.20"]
    assert second_page["nextCursor"] is None


async def test_status_filter_finds_the_payment_to_resume(driver):
    payment = await driver.start_payment()

    assert (await driver.get_json("/payments?status=pending"))["items"] == [payment]


async def test_payment_of_another_account_is_not_found(driver, neighbour_client):
    payment = await driver.start_payment()

    assert (await neighbour_client.get(f"/payments/{payment['id']}")).status_code == 404
