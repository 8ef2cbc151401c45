import pytest

from kalitka.accounts.service import get_or_create_user
from tests.support.helpdesk import list_messages


@pytest.fixture
def send_text(client):
    """Send a message and return the chat's last message, which is the bot's answer if it gave one."""

    async def send_text(text, sender=client, **options):
        (await sender.post("/chat/messages", json={"text": text}, **options)).raise_for_status()
        return (await list_messages(sender))[-1]

    return send_text


@pytest.fixture
def get_chat(client):
    async def get_chat():
        return (await client.get("/chat")).json()

    return get_chat


@pytest.fixture
async def no_contract_client(context, sign_in):
    async with context.create_session.begin() as session:
        user = await get_or_create_user(session, "+79125550100", context.clock.now())
    return await sign_in(user)
