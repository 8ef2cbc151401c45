import pytest
from sqlalchemy import delete

from kalitka.accounts.models import Membership
from tests.support.helpdesk import list_messages, start_handed_over_chat

UNCLEAR_TEXT = "asdfgh"


@pytest.fixture
async def chat_path(client):
    return f"/operator/chats/{await start_handed_over_chat(client)}"


@pytest.fixture
def send_reply(operator_client, chat_path):
    def send_reply(text="How can I help?", **options):
        return operator_client.post(f"{chat_path}/messages", json={"agentName": "Olga", "text": text}, **options)

    return send_reply


@pytest.mark.parametrize("text", ["Talk to a person", "позовите оператора"])
async def test_hands_over_when_asked(send_text, get_chat, text):
    await send_text(text)

    assert (await get_chat())["state"] == "waiting"


@pytest.mark.parametrize(("failure_count", "expected_state"), [(1, "bot"), (2, "waiting")])
async def test_hands_over_after_two_unclear_messages(send_text, get_chat, failure_count, expected_state):
    for _ in range(failure_count):
        await send_text(UNCLEAR_TEXT)

    assert (await get_chat())["state"] == expected_state


async def test_hands_over_after_two_unhelpful_answers(client, send_text, get_chat):
    for text in ["balance", "wifi"]:
        await client.post(f"/chat/messages/{(await send_text(text))['id']}/unhelpful")

    assert (await get_chat())["state"] == "waiting"


async def test_one_answer_counts_as_unhelpful_once(client, send_text, get_chat):
    answer = await send_text("balance")

    await client.post(f"/chat/messages/{answer['id']}/unhelpful")
    await client.post(f"/chat/messages/{answer['id']}/unhelpful")

    assert (await get_chat())["state"] == "bot"


async def test_answer_of_another_user_cannot_be_marked(send_text, member_client):
    answer = await send_text("balance")

    assert (await member_client.post(f"/chat/messages/{answer['id']}/unhelpful")).status_code == 404


async def test_failure_of_an_earlier_conversation_does_not_count(send_text, get_chat, clock):
    await send_text(UNCLEAR_TEXT)
    clock.advance(hours=2)

    await send_text(UNCLEAR_TEXT)

    assert (await get_chat())["state"] == "bot"


async def test_repeated_handover_adds_one_notice(client):
    await client.post("/chat/handover")
    await client.post("/chat/handover")

    assert [message["kind"] for message in await list_messages(client)] == ["handed_over"]


async def test_bot_does_not_answer_after_the_handover(chat_path, send_text):
    assert (await send_text("balance"))["from"] == "user"


async def test_bot_answers_again_after_the_agent_closes(operator_client, chat_path, send_text):
    await operator_client.post(f"{chat_path}/close")

    assert (await send_text("balance"))["from"] == "bot"


async def test_resident_sees_waiting_joined_and_closed(client, operator_client, chat_path, send_reply):
    await send_reply()
    await send_reply()
    await operator_client.post(f"{chat_path}/close")

    kinds = [message["kind"] for message in await list_messages(client)]
    assert kinds == ["text", "handed_over", "agent_joined", "text", "text", "closed"]


async def test_replayed_reply_is_stored_once(send_reply, get_chat):
    await send_reply(headers={"Idempotency-Key": "key"})
    await send_reply(headers={"Idempotency-Key": "key"})

    assert await get_chat() == {"state": "agent", "agentName": "Olga", "unreadCount": 1}


async def test_long_reply_is_pushed_shortened(client, send_reply, connect_events):
    connection = await connect_events(client)

    await send_reply("я" * 2000)

    push = await connection.receive_event("push")
    assert (push["kind"], push["text"]) == ("agent_reply", "я" * 200)


async def test_close_is_refused_while_a_message_is_unseen(operator_client, chat_path, send_reply, send_text):
    seen_sequence = (await send_reply()).json()["sequence"]
    await send_text("One more thing")

    response = await operator_client.post(f"{chat_path}/close", json={"sequence": seen_sequence})

    assert response.json()["code"] == "unread_messages"


async def test_queue_lists_unanswered_chats_first(operator_client, send_reply, member_client, clock):
    await send_reply()
    clock.advance(minutes=1)
    await start_handed_over_chat(member_client)

    threads = (await operator_client.get("/operator/chats")).json()

    assert [thread["userName"] for thread in threads] == ["Ilya Sokolov", "Anna Sokolova"]


async def test_full_queue_omits_answered_chats(operator_client, send_reply, member_client, clock, monkeypatch):
    monkeypatch.setattr("kalitka.support.chat.agent_service.MAX_LISTED_THREAD_COUNT", 1)
    await send_reply()
    clock.advance(minutes=1)
    await start_handed_over_chat(member_client)

    threads = (await operator_client.get("/operator/chats")).json()

    assert [thread["userName"] for thread in threads] == ["Ilya Sokolov"]


async def test_queue_omits_chats_with_the_bot(operator_client, send_text):
    await send_text("balance")

    assert (await operator_client.get("/operator/chats")).json() == []


async def test_user_without_a_contract_reaches_the_queue(operator_client, no_contract_client):
    await no_contract_client.post("/chat/handover")

    threads = (await operator_client.get("/operator/chats")).json()
    assert [(thread["userPhone"], thread["contractNo"]) for thread in threads] == [("+79125550100", None)]


async def test_account_summary_names_the_contract(operator_client, chat_path, flat):
    summary = (await operator_client.get(f"{chat_path}/account")).json()

    assert summary["account"]["contractNo"] == flat.account.contract_no


async def test_removed_member_has_no_account_summary(operator_client, chat_path, execute_statement):
    await execute_statement(delete(Membership))

    assert (await operator_client.get(f"{chat_path}/account")).json() is None
