"""The resident's side of a chat: messages, the bot's turn and the handover. The caller commits."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.sessions import Resident
from kalitka.context import AppContext
from kalitka.errors import NotFoundError
from kalitka.localization import Language
from kalitka.realtime.publisher import publish_event
from kalitka.support.bot.answers import SMALL_TALK_INTENTS, compose_answer
from kalitka.support.bot.classifier import Intent, classify_text
from kalitka.support.chat.messages import append_message, find_duplicated_message
from kalitka.support.chat.models import ChatAuthor, ChatMessage, ChatMessageKind, ChatState, ChatThread
from kalitka.support.chat.schemas import ChatChangedEvent, ChatResponse
from kalitka.support.wording import translate_text

MAX_FAILED_ANSWER_COUNT = 2
# An older failure belongs to an earlier conversation and no longer counts.
FAILURE_LIFETIME = timedelta(hours=1)


async def find_user_thread(session: AsyncSession, user_id: UUID) -> ChatThread | None:
    return await session.scalar(select(ChatThread).where(ChatThread.user_id == user_id))


async def lock_user_thread(session: AsyncSession, resident: Resident, language: Language) -> ChatThread:
    """Create or update the resident's thread. The upsert holds its row lock until the commit."""
    values = {"account_id": resident.account.id if resident.account else None, "language": language}
    threads = await session.scalars(
        insert(ChatThread)
        .values(user_id=resident.user.id, **values)
        .on_conflict_do_update(index_elements=[ChatThread.user_id], set_=values)
        .returning(ChatThread)
    )
    return threads.one()


async def get_chat_status(session: AsyncSession, user_id: UUID) -> ChatResponse:
    unread_count = select(func.count()).where(
        ChatMessage.thread_id == ChatThread.id,
        ChatMessage.sequence > ChatThread.read_sequence,
        ChatMessage.author != ChatAuthor.USER,
        ChatMessage.kind.in_([ChatMessageKind.TEXT, ChatMessageKind.ANSWER]),
    )
    query = select(ChatThread.state, ChatThread.agent_name, unread_count.scalar_subquery().label("unread_count"))
    row = (await session.execute(query.where(ChatThread.user_id == user_id))).first()
    return ChatResponse.model_validate(row) if row else ChatResponse()


async def mark_as_read(session: AsyncSession, user_id: UUID, sequence: int) -> None:
    await session.execute(
        update(ChatThread)
        .where(ChatThread.user_id == user_id, ChatThread.read_sequence < sequence)
        .values(read_sequence=func.least(sequence, ChatThread.last_sequence))
    )
    await publish_event(session, user_id, ChatChangedEvent())


async def send_message(
    session: AsyncSession,
    context: AppContext,
    resident: Resident,
    language: Language,
    text: str,
    idempotency_key: str | None = None,
) -> ChatMessage:
    """Store the message and, unless the chat has been handed over, the bot's reaction."""
    thread = await lock_user_thread(session, resident, language)
    if duplicated_message := await find_duplicated_message(session, thread, ChatAuthor.USER, idempotency_key):
        return duplicated_message
    message = ChatMessage(author=ChatAuthor.USER, text=text, at=context.clock.now(), idempotency_key=idempotency_key)
    await append_message(session, thread, message)
    if thread.state is ChatState.BOT:
        await reply_as_bot(session, context, resident, thread, text)
    return message


async def reply_as_bot(
    session: AsyncSession, context: AppContext, resident: Resident, thread: ChatThread, text: str
) -> None:
    now = context.clock.now()
    intent = classify_text(text)
    if intent is None:
        await record_failed_answer(session, thread, "chat.not_understood", now)
    elif intent is Intent.HANDOVER:
        await hand_over_thread(session, thread, now)
    else:
        answer = await compose_answer(session, context, resident, thread.language, intent)
        message = ChatMessage(
            author=ChatAuthor.BOT,
            kind=ChatMessageKind.TEXT if intent in SMALL_TALK_INTENTS else ChatMessageKind.ANSWER,
            text=answer.text,
            link=answer.link,
            link_subject_id=answer.link_subject_id,
            at=now,
        )
        await append_message(session, thread, message)


async def mark_as_unhelpful(session: AsyncSession, thread: ChatThread, message_id: UUID, now: datetime) -> None:
    message = await session.scalar(select(ChatMessage).filter_by(id=message_id, thread_id=thread.id))
    if message is None or message.kind not in (ChatMessageKind.ANSWER, ChatMessageKind.UNHELPFUL_ANSWER):
        raise NotFoundError(f"message_id={message_id} is not an answer of the bot")
    if message.kind is ChatMessageKind.ANSWER and thread.state is ChatState.BOT:
        message.kind = ChatMessageKind.UNHELPFUL_ANSWER
        await record_failed_answer(session, thread, "chat.not_helpful", now)


async def record_failed_answer(session: AsyncSession, thread: ChatThread, apology_key: str, now: datetime) -> None:
    has_recent_failure = thread.last_failure_at is not None and now - thread.last_failure_at < FAILURE_LIFETIME
    thread.failed_answer_count = thread.failed_answer_count + 1 if has_recent_failure else 1
    thread.last_failure_at = now
    if thread.failed_answer_count >= MAX_FAILED_ANSWER_COUNT:
        await hand_over_thread(session, thread, now)
    else:
        text = translate_text(apology_key, thread.language)
        await append_message(session, thread, ChatMessage(author=ChatAuthor.BOT, text=text, at=now))


async def hand_over_thread(session: AsyncSession, thread: ChatThread, now: datetime) -> None:
    if thread.state is not ChatState.BOT:
        return
    thread.state, thread.handed_over_at, thread.failed_answer_count = ChatState.WAITING, now, 0
    text = translate_text("chat.handed_over", thread.language)
    await append_message(
        session, thread, ChatMessage(author=ChatAuthor.BOT, kind=ChatMessageKind.HANDED_OVER, text=text, at=now)
    )
