"""The ordered message log of a thread."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.realtime.publisher import MAX_EVENT_BYTES, publish_event
from kalitka.schemas import Page
from kalitka.support.chat.models import ChatAuthor, ChatMessage, ChatThread
from kalitka.support.chat.schemas import ChatChangedEvent, ChatMessageEvent, ChatMessageResponse


async def append_message(session: AsyncSession, thread: ChatThread, message: ChatMessage) -> None:
    """Add `message` to `thread`, whose row the caller has locked."""
    thread.last_sequence += 1
    message.thread_id, message.sequence = thread.id, thread.last_sequence
    session.add(message)
    await session.flush()
    event = ChatMessageEvent(message=ChatMessageResponse.model_validate(message))
    is_within_limit = len(event.model_dump_json().encode()) <= MAX_EVENT_BYTES
    await publish_event(session, thread.user_id, event if is_within_limit else ChatChangedEvent())


async def find_duplicated_message(
    session: AsyncSession, thread: ChatThread, author: ChatAuthor, idempotency_key: str | None
) -> ChatMessage | None:
    if idempotency_key is None:
        return None
    return await session.scalar(
        select(ChatMessage).filter_by(thread_id=thread.id, author=author, idempotency_key=idempotency_key)
    )


async def list_messages(
    session: AsyncSession, thread_id: UUID, cursor: str | None, limit: int
) -> Page[ChatMessageResponse]:
    """List messages newest first. The cursor is the sequence of the previous page's oldest message."""
    query = select(ChatMessage).where(ChatMessage.thread_id == thread_id)
    if cursor:
        query = query.where(ChatMessage.sequence < int(cursor))
    messages = await session.scalars(query.order_by(ChatMessage.sequence.desc()).limit(limit))
    items = [ChatMessageResponse.model_validate(message) for message in messages]
    has_older_messages = bool(items) and items[-1].sequence > 1
    return Page(items=items, next_cursor=str(items[-1].sequence) if has_older_messages else None)
