from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from dev.billing.seed import add_statement
from kalitka.billing import router
from kalitka.billing.statement import load_statement
from kalitka.billing.statement_mail import StatementPresenter
from kalitka.billing.subscriptions import ServiceCode
from kalitka.localization import Language


@pytest.fixture(autouse=True)
async def statement(context, flat):
    async with context.create_session.begin() as session:
        await add_statement(session, flat.account.id, context.clock.now())


@pytest.fixture
def email_statement(client):
    return lambda **fields: client.post(
        "/statement/email", json={"email": "anna@example.com", "month": "2026-12", **fields}
    )


@pytest.fixture
def list_document_rows(context, flat):
    async def list_document_rows(month, service_code=None):
        async with context.create_session() as session:
            statement = await load_statement(session, flat.account.id, month, month_count=1)
        presenter = StatementPresenter(statement.months[0], service_code, "1", date(2027, 1, 9), Language.ENGLISH)
        rows = [row for section in presenter.build_document().sections for row in section.rows]
        return [(row.label, row.value.removesuffix("\u00a0₽")) for row in rows]

    return list_document_rows


async def test_month_lists_its_credits_and_charges_newest_first(client):
    lines = (await client.get("/statement", params={"cursor": "2026-05"})).json()["items"]

    assert [(line["service"], line["note"], line["kind"], line["amount"]) for line in lines] == [
        ("Top-up", "MIR •••• 0004", "credit", "690.00"),
        ("Internet 100", None, "charge", "550.00"),
        ("Smart intercom", None, "charge", "140.00"),
    ]


async def test_lines_are_filtered_by_service(list_lines):
    assert await list_lines(service="tv") == [("2026-12-01", "Home TV", "200.00"), ("2026-11-01", "Home TV", "200.00")]


async def test_lines_of_all_pages_add_up_to_the_balance(client, get_account):
    first_page = (await client.get("/statement")).json()
    last_page = (await client.get("/statement", params={"cursor": first_page["nextCursor"]})).json()

    lines = first_page["items"] + last_page["items"]
    total = sum(Decimal(line["amount"]) * (1 if line["kind"] == "credit" else -1) for line in lines)
    assert (total, last_page["nextCursor"]) == ((await get_account()).balance, None)


async def test_balance_carries_over_from_earlier_pages(client):
    months = (await client.get("/statement", params={"cursor": "2027-07"})).json()["months"]

    assert months[-1] == {"month": "2027-02", "openingBalance": "-980.00", "closingBalance": "-980.00"}


async def test_another_account_sees_none_of_the_lines(neighbour_client):
    assert (await neighbour_client.get("/statement")).json()["items"] == []


@pytest.mark.parametrize("cursor", ["2027-13", "0000-01", "2027-01-01", "January"])
async def test_invalid_cursor_is_refused(client, cursor):
    assert (await client.get("/statement", params={"cursor": cursor})).status_code == 422


async def test_email_has_the_month_as_a_pdf(email_statement, gateways):
    await email_statement()

    [mail] = gateways.mail.messages
    assert (mail.recipient, mail.subject) == ("anna@example.com", "Statement for December 2026")
    assert mail.attachments[0].content.startswith(b"%PDF")


async def test_document_has_the_balances_and_lines(list_document_rows):
    assert await list_document_rows(date(2027, 1, 1)) == [
        ("Balance at the start of the month", "0.00"),
        ("Balance on 9 January 2027", "−980.00"),
        ("Internet 500", "−750.00"),
        ("Smart intercom", "−140.00"),
        ("Smart sockets", "−90.00"),
    ]


async def test_document_for_one_service_has_its_total(list_document_rows):
    rows = await list_document_rows(date(2026, 12, 1), ServiceCode.TV)

    assert rows == [("Total for this service", "−200.00"), ("Home TV", "−200.00")]


@pytest.mark.parametrize(
    "fields", [{"email": "anna"}, {"email": "anna@example.com\nBcc: x@example.com"}, {"month": "2027-02"}]
)
async def test_invalid_email_request_is_refused(email_statement, fields):
    assert (await email_statement(**fields)).status_code == 422


async def test_emails_are_rate_limited(email_statement, monkeypatch):
    monkeypatch.setattr(router, "HOURLY_EMAILS_PER_ACCOUNT", 1)
    await email_statement()

    assert (await email_statement()).status_code == 429


async def test_email_is_unavailable_without_a_relay(app, context, gateways, email_statement):
    app.state.context = replace(context, gateways=replace(gateways, mail=None))

    assert (await email_statement()).json()["code"] == "feature_unavailable"
