from uuid import UUID

from fastapi import APIRouter

from kalitka.context import Context, DbSession, IdempotencyKey
from kalitka.localization import RequestLanguage
from kalitka.schemas import Page
from kalitka.support.account_summary import AccountSummaryResponse, summarize_account
from kalitka.support.chat import agent_service, messages
from kalitka.support.chat.schemas import (
    AgentReplyRequest,
    ChatMessageResponse,
    ChatThreadResponse,
    MessageCursor,
    MessageLimit,
    ReadPositionRequest,
)

router = APIRouter(prefix="/chats", tags=["operator"])


@router.get("")
async def list_open_chats(session: DbSession) -> list[ChatThreadResponse]:
    """List the first 200 chats of the queue: those that need a reply first, in order of handover."""
    return await agent_service.list_open_threads(session)


@router.get("/{thread_id}")
async def get_chat(thread_id: UUID, session: DbSession) -> ChatThreadResponse:
    return await agent_service.get_thread(session, thread_id)


@router.get("/{thread_id}/account")
async def get_chat_account(
    thread_id: UUID, session: DbSession, context: Context, language: RequestLanguage
) -> AccountSummaryResponse | None:
    """Summarize the resident's account, or return null for a user without a contract."""
    thread = await agent_service.get_thread(session, thread_id)
    return await summarize_account(session, context, thread.account_id, language) if thread.account_id else None


@router.get("/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, session: DbSession, cursor: MessageCursor = None, limit: MessageLimit = 50
) -> Page[ChatMessageResponse]:
    thread = await agent_service.get_thread(session, thread_id)
    return await messages.list_messages(session, thread.id, cursor, limit)


@router.post("/{thread_id}/messages", status_code=201)
async def send_reply(
    thread_id: UUID,
    body: AgentReplyRequest,
    session: DbSession,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> ChatMessageResponse:
    message = await agent_service.send_reply(session, thread_id, body, context.clock.now(), idempotency_key)
    await session.commit()
    return ChatMessageResponse.model_validate(message)


@router.post("/{thread_id}/close", status_code=204)
async def close_chat(
    thread_id: UUID, session: DbSession, context: Context, body: ReadPositionRequest | None = None
) -> None:
    """Return the chat to the bot. With a body, refuse if the resident has written after `sequence`."""
    await agent_service.close_thread(session, thread_id, body.sequence if body else None, context.clock.now())
    await session.commit()
