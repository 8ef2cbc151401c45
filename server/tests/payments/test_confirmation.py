import asyncio

import pytest

from dev.payments.bank import OrderStatus
from dev.payments.cards import THREE_D_SECURE_CODE
from tests.payments.driver import HEATING, POWER, TOP_UP


@pytest.fixture
async def payment(driver):
    return await driver.start_payment()


@pytest.fixture
def get_status(driver, payment):
    async def get_status():
        return (await driver.get_payment(payment))["status"]

    return get_status


async def test_full_payment_pays_the_invoice(driver):
    await driver.complete_payment()

    assert (await driver.get_invoice())["status"] == "paid"


@pytest.mark.parametrize(("card", "expected_mask"), [("mir", "0004"), ("visa", "1111"), ("mastercard", "4444")])
async def test_payment_keeps_the_brand_and_last_digits(driver, card, expected_mask):
    payment = await driver.complete_payment(card=card)

    assert (payment["cardBrand"], payment["cardMask"]) == (card, f"•••• {expected_mask}")


async def test_declined_payment_fails_with_its_reason(driver):
    payment = await driver.complete_payment(card="declined")

    assert (payment["status"], payment["failureReason"]) == ("failed", "insufficient_funds")


async def test_declined_payment_leaves_the_invoice_unchanged(driver, invoice):
    await driver.complete_payment(card="declined")

    assert await driver.get_invoice() == invoice


async def test_unknown_decline_code_keeps_the_banks_text(driver, payment):
    driver.bank.decline_order(driver.get_order(payment), 12345)

    await driver.send_callback(payment)

    assert (await driver.get_payment(payment))["failureText"] == "Contact your bank."


async def test_callback_for_an_unpaid_order_confirms_nothing(anonymous_client, payment, get_status):
    query = {"orderNumber": payment["id"], "operation": "deposited", "status": 1}

    (await anonymous_client.get("/bank/callback", params=query)).raise_for_status()

    assert await get_status() == "pending"


async def test_banks_own_callback_confirms_the_payment(driver, anonymous_client, payment, get_status):
    await driver.enter_card(payment)

    await anonymous_client.get(driver.bank.unsent_callback_urls[0])

    assert await get_status() == "succeeded"


async def test_json_callback_confirms_the_payment(driver, anonymous_client, payment, get_status):
    await driver.enter_card(payment)
    order = driver.get_order(payment)
    body = {"mdOrder": order.id, "orderNumber": order.order_number, "operation": "deposited", "status": 1}

    await anonymous_client.post("/bank/callback", json=body)

    assert await get_status() == "succeeded"


async def test_return_url_confirms_the_payment(driver, anonymous_client, payment, get_status):
    await driver.enter_card(payment)

    (await anonymous_client.get(payment["returnUrl"])).raise_for_status()

    assert await get_status() == "succeeded"


async def test_scheduled_check_confirms_without_a_callback(driver, payment, get_status):
    await driver.enter_card(payment)

    await driver.run_jobs(seconds=5)

    assert await get_status() == "succeeded"


async def test_racing_confirmations_credit_once(driver, client):
    payment = await driver.start_payment({POWER: "100", TOP_UP: "50"})
    await driver.enter_card(payment)

    await asyncio.gather(
        *(driver.send_callback(payment) for _ in range(3)),
        *(client.get(payment["returnUrl"]) for _ in range(3)),
        client.post(f"/payments/{payment['id']}/check"),
        driver.run_jobs(seconds=5),
    )

    assert ((await driver.get_invoice())["paid"], await driver.get_balance()) == ("100.00", "50.00")


async def test_another_amount_at_the_bank_is_not_credited(driver, payment, get_status):
    driver.get_order(payment).amount -= 1
    await driver.enter_card(payment)

    await driver.run_jobs(hours=2)

    assert await get_status() == "pending"


async def test_amount_mismatch_is_listed_for_the_operator(driver, payment, operator_client):
    driver.get_order(payment).amount -= 1
    await driver.enter_card(payment)

    await driver.send_callback(payment)

    unresolved = (await operator_client.get("/operator/payments/unresolved")).json()
    assert [item["id"] for item in unresolved["payments"]] == [payment["id"]]


async def test_held_order_stays_pending_without_a_page(driver):
    payment = await driver.complete_payment(card="slowConfirmation")

    assert (payment["status"], payment["paymentUrl"]) == ("pending", None)


@pytest.mark.parametrize(("code", "expected_status"), [(THREE_D_SECURE_CODE, "succeeded"), ("000000", "failed")])
async def test_three_d_secure_code_decides_the_payment(driver, payment, get_status, code, expected_status):
    await driver.enter_card(payment, "threeDSecure")
    await driver.run_jobs(seconds=5)

    await driver.bank_page.post(payment["paymentUrl"], data={"code": code})
    await driver.run_jobs(seconds=5)

    assert await get_status() == expected_status


async def test_abandoned_payment_expires(driver, payment):
    await driver.run_jobs(minutes=21)

    assert (await driver.get_payment(payment))["failureReason"] == "session_expired"


async def test_payment_never_expires_while_the_bank_is_unreachable(driver, transport, get_status):
    transport.lost_requests.add("getOrderStatus")

    await driver.run_jobs(days=3)

    assert await get_status() == "pending"


async def test_second_attempt_after_a_decline_is_credited(driver):
    payment = await driver.complete_payment(card="declined")
    driver.bank.approve_order(driver.get_order(payment))

    await driver.run_jobs(minutes=10)

    assert (await driver.get_invoice())["status"] == "paid"


async def test_cancelled_payment_no_longer_accepts_a_card(driver, client, payment):
    await client.post(f"/payments/{payment['id']}/cancel")

    await driver.enter_card(payment)
    await driver.run_jobs(minutes=10)

    assert (await driver.get_payment(payment))["failureReason"] == "cancelled"


async def test_cancelling_a_charged_payment_confirms_it(driver, client, payment):
    await driver.enter_card(payment)

    response = await client.post(f"/payments/{payment['id']}/cancel")

    assert response.json()["status"] == "succeeded"


async def test_cancellation_that_does_not_reach_the_bank_is_an_error(client, payment, transport):
    transport.lost_requests.add("decline.do")

    assert (await client.post(f"/payments/{payment['id']}/cancel")).json()["code"] == "bank_unavailable"


async def test_only_the_payer_cancels(member_client, payment):
    assert (await member_client.post(f"/payments/{payment['id']}/cancel")).status_code == 403


async def test_full_refund_reverses_the_invoice(driver, invoice):
    payment = await driver.complete_payment()

    await driver.refund_at_bank(payment, 120000)

    assert (await driver.get_payment(payment))["status"] == "refunded"
    assert await driver.get_invoice() == invoice


async def test_reversal_after_success_is_a_refund(driver):
    payment = await driver.complete_payment({TOP_UP: "300"})
    driver.get_order(payment).status = OrderStatus.REVERSED

    await driver.send_callback(payment)

    assert await driver.get_balance() == "0.00"


async def test_equal_partial_refunds_each_debit_the_balance(driver):
    payment = await driver.complete_payment({TOP_UP: "300"})

    await driver.refund_at_bank(payment, 10000)
    await driver.refund_at_bank(payment, 10000)
    await driver.send_callback(payment)

    assert await driver.get_balance() == "100.00"


async def test_partial_refund_applies_to_unposted_items_first(driver):
    payment = await driver.complete_payment({HEATING: "100", TOP_UP: "50"})
    await driver.run_jobs()

    await driver.refund_at_bank(payment, 6000)

    assert [item["refundedAmount"] for item in (await driver.get_payment(payment))["items"]] == ["10.00", "50.00"]


@pytest.mark.parametrize(("card", "expected_kind"), [("mir", "payment_succeeded"), ("declined", "payment_failed")])
async def test_result_is_pushed_to_the_payer(driver, client, connect_events, card, expected_kind):
    connection = await connect_events(client)

    payment = await driver.complete_payment(card=card)

    message = await connection.receive_event("push")
    assert (message["kind"], message["subjectId"]) == (expected_kind, payment["id"])
