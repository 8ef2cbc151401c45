import asyncio

import pytest

from kalitka.support.chat.router import MESSAGES_PER_MINUTE
from tests.support.helpdesk import list_messages


async def test_new_user_has_an_empty_history(client):
    assert (await client.get("/chat/messages")).json() == {"items": [], "nextCursor": None}


async def test_bot_answers_after_the_question(client, send_text):
    await send_text("hello")

    assert [message["from"] for message in await list_messages(client)] == ["user", "bot"]


@pytest.mark.parametrize(("text", "expected_status"), [("я" * 2000, 201), ("я" * 2001, 422), (" \n", 422), ("\0", 422)])
async def test_text_is_validated(client, text, expected_status):
    assert (await client.post("/chat/messages", json={"text": text})).status_code == expected_status


async def test_parallel_retries_store_one_message_and_one_answer(client, send_text):
    await asyncio.gather(*(send_text("hello", headers={"Idempotency-Key": "key"}) for _ in range(3)))

    assert len(await list_messages(client)) == 2


async def test_parallel_messages_get_consecutive_sequences(client, send_text):
    await asyncio.gather(*(send_text("hello") for _ in range(5)))

    assert [message["sequence"] for message in await list_messages(client)] == list(range(1, 11))


async def test_new_message_does_not_shift_the_next_page(client, send_text):
    await send_text("hello")
    await send_text("thanks")
    first_page = (await client.get("/chat/messages", params={"limit": 2})).json()
    await send_text("hello")

    next_page = (await client.get("/chat/messages", params={"limit": 2, "cursor": first_page["nextCursor"]})).json()

    assert ([message["sequence"] for message in next_page["items"]], next_page["nextCursor"]) == ([2, 1], None)


async def test_household_member_cannot_read_the_holders_chat(send_text, member_client):
    await send_text("hello")

    assert await list_messages(member_client) == []


async def test_other_phone_of_the_user_receives_each_message(client, send_text, sign_in, flat, connect_events):
    connection = await connect_events(await sign_in(flat.holder))

    await send_text("я" * 2000)

    events = [await connection.receive_event("chat_message") for _ in range(2)]
    assert [event["message"] for event in events] == await list_messages(client)


async def test_message_too_large_for_an_event_makes_the_phone_reread(client, send_text, connect_events):
    connection = await connect_events(client)

    await send_text("😀" * 2000)

    assert await connection.receive_events_through("chat_changed") == [{"type": "chat_changed"}]


async def test_read_position_never_moves_back(client, send_text, get_chat):
    answer = await send_text("hello")
    await client.put("/chat/read", json={"sequence": answer["sequence"]})

    await client.put("/chat/read", json={"sequence": 0})

    assert (await get_chat())["unreadCount"] == 0


async def test_read_position_does_not_cover_future_messages(client, send_text, get_chat):
    await send_text("hello")
    await client.put("/chat/read", json={"sequence": 1000})

    await send_text("hello")

    assert (await get_chat())["unreadCount"] == 1


async def test_messages_are_rate_limited(client):
    responses = [await client.post("/chat/messages", json={"text": "hi"}) for _ in range(MESSAGES_PER_MINUTE + 1)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]
