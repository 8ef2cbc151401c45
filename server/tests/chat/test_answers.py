from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import delete, func, insert, select, update

from dev.home_network.equipment import add_line
from kalitka.accounts.models import Account
from kalitka.auth.models import DeviceSession
from kalitka.billing.subscriptions import Subscription
from kalitka.city.models import WifiNetwork
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.intercoms.models import Intercom
from kalitka.internet.models import InternetControl, Line
from kalitka.invoices.models import Invoice, Supplier, SupplierKind, UtilityAccount
from kalitka.media.models import Camera, CameraStatus
from kalitka.payments.models import Payment
from tests.support.helpdesk import place_order

SATURDAY_START_MINUTE = 5 * 24 * 60


@pytest.fixture
def gateways(gateways):
    """The bot only checks that these gateways are configured; any call to one would fail the test."""
    return replace(gateways, payments=object(), home_network=HomeNetworkGateways(radius=object(), acs=object()))


@pytest.fixture(autouse=True)
async def line(context, flat):
    async with context.create_session.begin() as session:
        add_line(session, flat)


@pytest.fixture
def ask_bot(send_text):
    async def ask_bot(text, **options):
        answer = await send_text(text, **options)
        return answer["text"].replace("\u00a0", " "), answer["link"]

    return ask_bot


@pytest.fixture
async def amount_due(flat, execute_statement):
    await execute_statement(update(Account).values(balance=Decimal("-1890.50"), due_date=date(2027, 1, 25)))


async def test_balance_with_nothing_due(ask_bot):
    assert await ask_bot("balance") == ("Your balance is 0.00 ₽. Nothing is due.", "statement")


async def test_balance_names_the_due_date(ask_bot, amount_due):
    assert await ask_bot("balance") == ("Your balance is −1,890.50 ₽. 1,890.50 ₽ is due by 25 January 2027.", "top_up")


async def test_answers_in_the_apps_language(ask_bot, amount_due):
    text, _ = await ask_bot("баланс", headers={"Accept-Language": "ru"})

    assert text == "Ваш баланс: −1 890,50 ₽. Внесите 1 890,50 ₽ до 25 января 2027."


async def test_restricted_member_gets_no_top_up_button(ask_bot, amount_due, restricted_client):
    _, link = await ask_bot("balance", sender=restricted_client)

    assert link == "statement"


async def test_user_without_a_contract_is_asked_to_add_one(ask_bot, no_contract_client):
    _, link = await ask_bot("balance", sender=no_contract_client)

    assert link == "add_contract"


async def test_lists_unpaid_bills(ask_bot, context, flat):
    supplier = Supplier(code="1", name="City Water", kind=SupplierKind.WATER)
    utility_account = UtilityAccount(supplier=supplier, number="1", account_id=flat.account.id)
    async with context.create_session.begin() as session:
        session.add(Invoice(utility_account=utility_account, period="2026-12", amount=1200, as_of=context.clock.now()))

    assert await ask_bot("bills") == ("Your unpaid bills come to 1,200.00 ₽:\n• City Water: 1,200.00 ₽", "bills")


async def test_providers_own_fee_counts_as_an_unpaid_bill(ask_bot, amount_due):
    text, _ = await ask_bot("bills")

    assert "1,890.50 ₽ is due" in text


@pytest.mark.parametrize(
    ("status", "expected_words"),
    [("succeeded", "went through"), ("pending", "is waiting"), ("failed", "didn’t go"), ("refunded", "was refunded")],
)
async def test_describes_the_last_payment(ask_bot, execute_statement, flat, clock, status, expected_words):
    await execute_statement(
        insert(Payment).values(account_id=flat.account.id, amount=500, status=status, created_at=clock.now())
    )

    text, _ = await ask_bot("last payment")

    assert f"500.00 ₽ on 9 January 2027, {expected_words}" in text


async def test_internet_off_for_debt(ask_bot, amount_due, execute_statement):
    await execute_statement(update(Account).values(has_overdue_debt=True))

    assert await ask_bot("no internet") == (
        "Your internet is off because a payment is overdue. Top up 1,890.50 ₽ and it comes back on.",
        "top_up",
    )


async def test_internet_off_by_schedule_names_the_local_end_time(ask_bot, execute_statement, flat):
    block = [SATURDAY_START_MINUTE + 14 * 60, SATURDAY_START_MINUTE + 17 * 60]
    await execute_statement(insert(InternetControl).values(account_id=flat.account.id, weekly_blocks=[block]))

    text, link = await ask_bot("no internet")

    assert text.endswith("17:00.")
    assert link == "internet_schedule"


async def test_internet_off_in_an_outage(ask_bot, operator_client):
    outage = {"city": "Northport", "text": "Cable repair", "etaAt": "2027-01-09T17:30:00Z"}
    await operator_client.post("/operator/outages", json=outage)

    assert await ask_bot("no internet") == (
        "There’s an outage at your address:\nCable repair\nService is expected back by 20:30.",
        "network_status",
    )


@pytest.mark.parametrize(
    ("state", "expected_words"),
    [({"reported_state": "down"}, "your line is down"), ({"router_state": "offline"}, "your router was offline")],
)
async def test_internet_off_with_an_equipment_fault(ask_bot, execute_statement, state, expected_words):
    await execute_statement(update(Line).values(state))

    text, _ = await ask_bot("no internet")

    assert expected_words in text


@pytest.mark.parametrize("text", ["no internet", "parental control", "wifi password"])
async def test_account_without_a_line_gets_no_link_to_a_hidden_screen(ask_bot, execute_statement, text):
    await execute_statement(delete(Line))

    _, link = await ask_bot(text)

    assert link is None


@pytest.mark.parametrize("text", ["no internet", "parental control", "wifi password"])
async def test_unconfigured_feature_gets_no_link(ask_bot, app, context, text):
    app.state.context = replace(context, gateways=replace(context.gateways, home_network=HomeNetworkGateways()))

    _, link = await ask_bot(text)

    assert link is None


@pytest.mark.parametrize(
    ("statement", "expected_link"),
    [
        (update(Camera).values(status=CameraStatus.ONLINE), "call_check"),
        (update(Camera).values(status=CameraStatus.OFFLINE), "doors"),
        (update(DeviceSession).values(notify_calls=False), "notification_settings"),
        (delete(Subscription), "services"),
        (delete(Intercom), None),
    ],
)
async def test_intercom_that_does_not_ring_links_to_its_cause(ask_bot, execute_statement, statement, expected_link):
    await execute_statement(statement)

    _, link = await ask_bot("the intercom doesn't ring")

    assert link == expected_link


async def test_names_the_city_network_without_its_password(ask_bot, execute_statement, flat):
    await execute_statement(
        insert(WifiNetwork).values(city_id=flat.address.city_id, ssid="City_Free", password="s3cret")
    )

    text, link = await ask_bot("wifi password")

    assert "City_Free" in text
    assert "s3cret" not in text
    assert link == "city_wifi"


async def test_archive_link_names_the_door(send_text, intercom):
    answer = await send_text("archive")

    assert (answer["link"], answer["linkSubjectId"]) == ("archive", str(intercom.id))


async def test_lists_the_household(ask_bot):
    text, _ = await ask_bot("add my wife")

    assert "• Anna Sokolova\n• Ilya Sokolov\n• Masha Sokolova" in text


async def test_lists_open_orders(ask_bot, context, client, flat):
    await place_order(context, client, flat)

    assert await ask_bot("my order") == ("Your open orders:\n• Plumber: received, we’ll confirm the date", "orders")


async def test_names_the_latest_order_when_none_is_open(ask_bot, context, client, flat):
    await client.post(f"/orders/{(await place_order(context, client, flat))['id']}/cancel")

    text, _ = await ask_bot("my order")

    assert text.endswith("• Plumber: cancelled")


@pytest.mark.parametrize(
    ("text", "expected_link"),
    [
        ("wifi password", "network_status"),
        ("no internet", "network_status"),
        ("parental control", "internet_schedule"),
        ("my tariff", "services"),
        ("I need a plumber", "new_order"),
        ("my order", "new_order"),
        ("last payment", "statement"),
    ],
)
async def test_links_to_the_topics_screen(ask_bot, text, expected_link):
    _, link = await ask_bot(text)

    assert link == expected_link


async def test_never_opens_a_door(ask_bot, gateways):
    _, link = await ask_bot("open the door")

    assert (link, gateways.door_relay.pulse_count) == ("doors", 0)


async def test_never_creates_a_payment(ask_bot, amount_due, execute_statement):
    _, link = await ask_bot("pay my bills")

    assert (link, (await execute_statement(select(func.count(Payment.id)))).scalar()) == ("bills", 0)
