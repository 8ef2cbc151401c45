import re
from datetime import UTC, datetime
from string import Formatter
from uuid import uuid4

import pytest
from sqlalchemy import select

from kalitka.backoffice.models import AuditEntry
from kalitka.internet.models import Outage
from kalitka.support.wording import TextCatalogue
from tests.support.helpdesk import list_messages, place_order, start_handed_over_chat, upload_photo

MARKUP = "<script>alert(1)</script>"
ESCAPED_MARKUP = "&lt;script&gt;alert(1)&lt;/script&gt;"
OUTAGE_FIELDS = {"city": "Northport", "street": "Linden St", "building": "12", "text": "Cable repair", "eta": ""}


@pytest.fixture
async def chat_path(client):
    return f"/chats/{await start_handed_over_chat(client, MARKUP)}"


@pytest.fixture
def send_reply(agent, chat_path):
    idempotency_key = str(uuid4())
    return lambda text: agent.submit_form(f"{chat_path}/reply", text=text, idempotencyKey=idempotency_key)


@pytest.fixture
async def order_path(context, client, flat):
    photo_id = (await upload_photo(client)).json()["id"]
    order = await place_order(context, client, flat, comment=MARKUP, photoIds=[photo_id])
    return f"/orders/{order['id']}"


@pytest.fixture
def get_outage(execute_statement, flat):
    async def get_outage():
        return (await execute_statement(select(Outage.id, Outage.text, Outage.eta_at))).one()

    return get_outage


async def test_queue_links_to_a_waiting_chat(agent, chat_path):
    assert f'href="/staff{chat_path}"' in await agent.get_html("/chats")


async def test_queue_quotes_the_residents_last_message(agent, chat_path):
    assert ESCAPED_MARKUP in await agent.get_html("/chats")


async def test_conversation_shows_the_account(agent, chat_path, flat):
    assert f"Contract {flat.account.contract_no}" in await agent.get_html(chat_path)


async def test_residents_message_is_escaped(agent, chat_path):
    assert ESCAPED_MARKUP in await agent.get_html(chat_path)


async def test_order_comment_is_escaped(agent, order_path):
    assert ESCAPED_MARKUP in await agent.get_html(order_path)


async def test_reply_reaches_the_resident_under_the_agents_name(send_reply, client):
    await send_reply("Hello,\r\nAnna")

    reply = (await list_messages(client))[-1]
    assert (reply["from"], reply["agentName"], reply["text"]) == ("agent", "Olga", "Hello,\nAnna")


async def test_resubmitted_reply_is_sent_once(send_reply, client):
    await send_reply("Hello")
    await send_reply("Hello")

    assert [message["text"] for message in await list_messages(client)].count("Hello") == 1


async def test_refused_reply_stays_in_the_form(send_reply):
    response = await send_reply("a" * 2001)

    assert f"{'a' * 2001}</textarea>" in response.text


async def test_closed_chat_leaves_the_queue(agent, chat_path):
    await agent.submit_form(f"{chat_path}/close", sequence=3)

    assert "Nobody is waiting" in await agent.get_html("/chats")


async def test_close_reports_an_unseen_message(agent, chat_path, client):
    await client.post("/chat/messages", json={"text": "One more thing"})

    assert "just written again" in (await agent.submit_form(f"{chat_path}/close", sequence=3)).text


async def test_new_order_is_listed(agent, order_path):
    assert f'href="/staff{order_path}"' in await agent.get_html("/orders")


async def test_order_offers_only_legal_statuses(agent, order_path):
    assert re.findall(r"/status/(\w+)", await agent.get_html(order_path)) == ["scheduled", "cancelled"]


async def test_agent_schedules_the_visit(agent, order_path, client):
    await agent.submit_form(f"{order_path}/status/scheduled", scheduledDate="2027-01-15")

    assert (await client.get(order_path)).json()["scheduledDate"] == "2027-01-15"


async def test_illegal_status_is_explained(agent, order_path):
    assert "The order has changed" in (await agent.submit_form(f"{order_path}/status/done")).text


async def test_agent_sees_the_orders_photo(agent, order_path):
    url = re.search(r'src="(/staff/order-photos/[^"]+)"', await agent.get_html(order_path))[1]

    assert (await agent.client.get(url)).headers["Content-Type"] == "image/jpeg"


async def test_only_accepted_changes_are_audited(agent, order_path, execute_statement):
    await agent.submit_form(f"{order_path}/status/done")
    await agent.submit_form(f"{order_path}/status/cancelled")

    actions = await execute_statement(select(AuditEntry.action).where(AuditEntry.actor == "staff:olga"))
    assert set(actions.scalars()) == {"POST /staff/sign-in", f"POST /staff{order_path}/status/cancelled"}


async def test_outage_eta_is_in_the_citys_time_zone(agent, get_outage):
    await agent.submit_form("/outages", **OUTAGE_FIELDS | {"eta": "2027-01-09T20:30"})

    assert (await get_outage()).eta_at == datetime(2027, 1, 9, 17, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"building": "99"}, "No subscriber has this address"),
        ({"building": ""}, "both the street and the building"),
        ({"eta": "2027-01-09T14:00"}, "already passed"),
    ],
)
async def test_refused_outage_names_the_cause_and_keeps_the_text(agent, flat, fields, expected_message):
    html = (await agent.submit_form("/outages", **OUTAGE_FIELDS | fields)).text

    assert expected_message in html
    assert "Cable repair</textarea>" in html


async def test_agent_edits_an_outage(agent, get_outage):
    await agent.submit_form("/outages", **OUTAGE_FIELDS)

    await agent.submit_form(f"/outages/{(await get_outage()).id}", text="Almost done", eta="")

    assert "Almost done</textarea>" in await agent.get_html("/outages")


async def test_resolved_outage_leaves_the_page(agent, get_outage):
    await agent.submit_form("/outages", **OUTAGE_FIELDS)

    await agent.submit_form(f"/outages/{(await get_outage()).id}/resolve")

    assert "No open outages" in await agent.get_html("/outages")


@pytest.mark.parametrize(("path", "expected_status"), [(f"/chats/{'0' * 32}", 404), ("/orders/1", 422)])
async def test_error_is_a_page(agent, path, expected_status):
    response = await agent.client.get(f"/staff{path}")

    assert response.status_code == expected_status
    assert "Back to chats" in response.text


async def test_pages_follow_the_browsers_language(agent):
    assert "Никто не ждёт" in await agent.get_html("/chats", headers={"Accept-Language": "ru-RU,ru"})


@pytest.mark.parametrize("package_name", ["kalitka.staff", "kalitka.support"])
def test_texts_have_the_same_fields_in_both_languages(package_name):
    texts = [text for section in TextCatalogue(package_name).sections.values() for text in section.values()]

    def list_fields(language):
        return [{field for _, field, _, _ in Formatter().parse(text[language]) if field} for text in texts]

    assert list_fields("en") == list_fields("ru")
