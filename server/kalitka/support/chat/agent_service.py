"""The agent's side of a chat, shared by the staff pages and the operator API. The caller commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kalitka.accounts.models import Account, Membership, User
from kalitka.errors import AppError, NotFoundError
from kalitka.realtime.push import MAX_PUSH_TEXT_LENGTH, PushKind, PushMessage, push_to_user
from kalitka.support.chat.messages import append_message, find_duplicated_message
from kalitka.support.chat.models import ChatAuthor, ChatMessage, ChatMessageKind, ChatState, ChatThread
from kalitka.support.chat.schemas import AgentReplyRequest, ChatThreadResponse
from kalitka.support.wording import translate_text

MAX_LISTED_THREAD_COUNT = 200

LAST_USER_TEXT = (
    select(ChatMessage.text)
    .where(ChatMessage.thread_id == ChatThread.id, ChatMessage.author == ChatAuthor.USER)
    .order_by(ChatMessage.sequence.desc())
    .limit(1)
    .correlate(ChatThread)
    .scalar_subquery()
)
LAST_MESSAGE = aliased(ChatMessage, name="last_message")
# The fields of `ChatThreadResponse`.
THREADS_QUERY = (
    select(
        ChatThread.id,
        ChatThread.state,
        User.name.label("user_name"),
        User.phone.label("user_phone"),
        Account.id.label("account_id"),
        Account.contract_no,
        ChatThread.language,
        ChatThread.handed_over_at,
        ChatThread.agent_name,
        LAST_MESSAGE,
        LAST_USER_TEXT.label("last_user_text"),
    )
    .join(User, User.id == ChatThread.user_id)
    .join(LAST_MESSAGE, (LAST_MESSAGE.thread_id == ChatThread.id) & (LAST_MESSAGE.sequence == ChatThread.last_sequence))
    # Through the membership, so that a removed member is shown without a contract.
    .outerjoin(Membership, (Membership.user_id == User.id) & (Membership.account_id == ChatThread.account_id))
    .outerjoin(Account, Account.id == Membership.account_id)
)


class UnreadMessagesError(AppError):
    status_code = 409
    code = "unread_messages"


async def list_open_threads(session: AsyncSession) -> list[ChatThreadResponse]:
    """List the handed-over chats: those that need a reply first, in order of handover."""
    query = THREADS_QUERY.where(ChatThread.handed_over_at.is_not(None)).order_by(
        ChatThread.handed_over_at, ChatThread.id
    )
    is_answered = LAST_MESSAGE.author == ChatAuthor.AGENT
    threads: list[ChatThreadResponse] = []
    # Each part follows the index of `handed_over_at`, whereas sorting by `is_answered` would scan every thread.
    for condition in (~is_answered, is_answered):
        rows = await session.execute(query.where(condition).limit(MAX_LISTED_THREAD_COUNT - len(threads)))
        threads += map(ChatThreadResponse.model_validate, rows)
    return threads


async def get_thread(session: AsyncSession, thread_id: UUID) -> ChatThreadResponse:
    row = (await session.execute(THREADS_QUERY.where(ChatThread.id == thread_id))).first()
    if row is None:
        raise NotFoundError(f"thread_id={thread_id} not found")
    return ChatThreadResponse.model_validate(row)


async def lock_thread(session: AsyncSession, thread_id: UUID) -> ChatThread:
    thread = await session.get(ChatThread, thread_id, with_for_update=True, populate_existing=True)
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} not found")
    return thread


async def send_reply(
    session: AsyncSession, thread_id: UUID, reply: AgentReplyRequest, now: datetime, idempotency_key: str | None = None
) -> ChatMessage:
    """Store the reply and notify the resident. An agent joins a chat, even a closed one, by replying."""
    thread = await lock_thread(session, thread_id)
    if duplicated_message := await find_duplicated_message(session, thread, ChatAuthor.AGENT, idempotency_key):
        return duplicated_message
    if thread.agent_name != reply.agent_name:
        thread.state, thread.agent_name = ChatState.AGENT, reply.agent_name
        thread.handed_over_at = thread.handed_over_at or now
        await append_notice(session, thread, ChatMessageKind.AGENT_JOINED, now)
    message = ChatMessage(
        author=ChatAuthor.AGENT, agent_name=reply.agent_name, text=reply.text, at=now, idempotency_key=idempotency_key
    )
    await append_message(session, thread, message)
    notification = PushMessage(
        kind=PushKind.AGENT_REPLY, subject_id=thread.id, text=reply.text[:MAX_PUSH_TEXT_LENGTH], at=now
    )
    await push_to_user(session, thread.user_id, notification)
    return message


async def close_thread(session: AsyncSession, thread_id: UUID, seen_sequence: int | None, now: datetime) -> None:
    """Return the chat to the bot, unless the resident has written after `seen_sequence`."""
    thread = await lock_thread(session, thread_id)
    if thread.state is ChatState.BOT:
        return
    if seen_sequence is not None and await has_user_message_after(session, thread, seen_sequence):
        raise UnreadMessagesError(f"thread_id={thread_id} has a resident's message after sequence={seen_sequence}")
    await append_notice(session, thread, ChatMessageKind.CLOSED, now)
    thread.state, thread.agent_name, thread.handed_over_at = ChatState.BOT, None, None


async def has_user_message_after(session: AsyncSession, thread: ChatThread, sequence: int) -> bool:
    has_message = exists().where(
        ChatMessage.thread_id == thread.id, ChatMessage.sequence > sequence, ChatMessage.author == ChatAuthor.USER
    )
    return bool(await session.scalar(select(has_message)))


async def append_notice(session: AsyncSession, thread: ChatThread, kind: ChatMessageKind, now: datetime) -> None:
    text = translate_text(f"chat.{kind}", thread.language, agent_name=thread.agent_name)
    notice = ChatMessage(author=ChatAuthor.AGENT, kind=kind, agent_name=thread.agent_name, text=text, at=now)
    await append_message(session, thread, notice)
