from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kalitka.auth.dependencies import CurrentResident
from kalitka.context import Context, DbSession, IdempotencyKey
from kalitka.localization import RequestLanguage
from kalitka.rate_limits import enforce_rate_limit
from kalitka.schemas import Page
from kalitka.support.chat import messages, resident_service
from kalitka.support.chat.schemas import (
    ChatMessageResponse,
    ChatResponse,
    MessageCursor,
    MessageLimit,
    ReadPositionRequest,
    SendMessageRequest,
)

MESSAGES_PER_MINUTE = 30

router = APIRouter(prefix="/chat", tags=["chat"])


@router.get("")
async def get_chat(resident: CurrentResident, session: DbSession) -> ChatResponse:
    return await resident_service.get_chat_status(session, resident.user.id)


@router.get("/messages")
async def list_messages(
    resident: CurrentResident, session: DbSession, cursor: MessageCursor = None, limit: MessageLimit = 50
) -> Page[ChatMessageResponse]:
    """List the user's messages, newest first."""
    thread = await resident_service.find_user_thread(session, resident.user.id)
    if thread is None:
        return Page(items=[], next_cursor=None)
    return await messages.list_messages(session, thread.id, cursor, limit)


@router.post("/messages", status_code=201)
async def send_message(
    body: SendMessageRequest,
    resident: CurrentResident,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
    idempotency_key: IdempotencyKey = None,
) -> ChatMessageResponse:
    """Store a message. The bot's answer is in the history by the time of the response."""
    await enforce_rate_limit(
        session, f"chat:{resident.user.id}", MESSAGES_PER_MINUTE, timedelta(minutes=1), context.clock.now()
    )
    message = await resident_service.send_message(session, context, resident, language, body.text, idempotency_key)
    await session.commit()
    return ChatMessageResponse.model_validate(message)


@router.post("/messages/{message_id}/unhelpful", status_code=204)
async def mark_answer_as_unhelpful(
    message_id: UUID, resident: CurrentResident, session: DbSession, context: Context, language: RequestLanguage
) -> None:
    """Count an answer of the bot as failed, once."""
    thread = await resident_service.lock_user_thread(session, resident, language)
    await resident_service.mark_as_unhelpful(session, thread, message_id, context.clock.now())
    await session.commit()


@router.post("/handover", status_code=204)
async def request_handover(
    resident: CurrentResident, session: DbSession, context: Context, language: RequestLanguage
) -> None:
    """Queue the chat for an agent, unless it has been handed over already."""
    thread = await resident_service.lock_user_thread(session, resident, language)
    await resident_service.hand_over_thread(session, thread, context.clock.now())
    await session.commit()


@router.put("/read", status_code=204)
async def mark_as_read(body: ReadPositionRequest, resident: CurrentResident, session: DbSession) -> None:
    await resident_service.mark_as_read(session, resident.user.id, body.sequence)
    await session.commit()
