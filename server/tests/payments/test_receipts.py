from unittest.mock import patch

import pytest
from sqlalchemy import delete, update

from kalitka.accounts.models import Membership, User
from kalitka.gateways.mail import MailUnavailableError
from tests.payments.driver import HEATING, TOP_UP

EMAIL = "anna@example.com"


@pytest.fixture
def sent_mail(gateways):
    return gateways.mail.messages


@pytest.fixture
async def payer_email(execute_statement, flat):
    await execute_statement(update(User).where(User.id == flat.holder.id).values(email=EMAIL))


@pytest.fixture
async def failed_receipt_email(payer_email, driver, gateways):
    """A payment whose first receipt email failed. The relay works again afterwards."""
    await driver.complete_payment()
    with patch.object(gateways.mail, "send_mail", side_effect=MailUnavailableError("relay is down")):
        await driver.run_jobs()


async def test_receipt_url_serves_a_pdf_without_a_session(driver, anonymous_client):
    payment = await driver.complete_payment()

    assert (await anonymous_client.get(payment["receiptUrl"])).content.startswith(b"%PDF")


async def test_receipt_url_expires(driver, anonymous_client, clock):
    payment = await driver.complete_payment()

    clock.advance(hours=1)

    assert (await anonymous_client.get(payment["receiptUrl"])).status_code == 401


async def test_receipt_url_ends_with_the_membership(driver, member_client, anonymous_client, execute_statement, flat):
    driver.client = member_client
    payment = await driver.complete_payment()

    await execute_statement(delete(Membership).where(Membership.user_id == flat.member.id))

    assert (await anonymous_client.get(payment["receiptUrl"])).status_code == 404


async def test_failed_payment_has_no_receipt_to_email(driver, client):
    payment = await driver.complete_payment(card="declined")

    assert (await client.post(f"/payments/{payment['id']}/email", json={"email": EMAIL})).status_code == 404


async def test_russian_receipt_lists_items_refunds_and_local_time(driver, client, sent_mail):
    payment = await driver.complete_payment({HEATING: "1440.50", TOP_UP: "50"})
    await driver.run_jobs()
    await driver.refund_at_bank(payment, 5000)

    await client.post(f"/payments/{payment['id']}/email", json={"email": EMAIL}, headers={"Accept-Language": "ru"})

    assert sent_mail[0].text.replace("\u00a0", " ").splitlines()[1:9] == [
        "9 января 2027, 15:00",
        "",
        "District Heating: 1 440,50 ₽",
        "Пополнение баланса: 50,00 ₽",
        "Итого оплачено: 1 490,50 ₽",
        "",
        "Возвращено на карту",
        "Пополнение баланса: 50,00 ₽",
    ]


@pytest.mark.usefixtures("payer_email")
async def test_receipt_is_emailed_to_the_payer_once(driver, sent_mail):
    payment = await driver.complete_payment()

    await driver.run_jobs()
    await driver.run_jobs(hours=1)

    assert [(mail.recipient, mail.attachments[0].file_name) for mail in sent_mail] == [
        (EMAIL, f"receipt-{payment['receiptNo']}.pdf")
    ]


@pytest.mark.usefixtures("failed_receipt_email")
async def test_receipt_email_is_retried_after_a_relay_failure(driver, sent_mail):
    await driver.run_jobs(minutes=5)

    assert len(sent_mail) == 1


@pytest.mark.usefixtures("failed_receipt_email")
async def test_receipt_email_is_not_retried_after_three_days(driver, sent_mail):
    await driver.run_jobs(days=3)

    assert sent_mail == []
