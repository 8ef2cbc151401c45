from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey
from kalitka.localization import Language


class ChatState(StrEnum):
    BOT = "bot"
    WAITING = "waiting"
    AGENT = "agent"


class ChatAuthor(StrEnum):
    USER = "user"
    BOT = "bot"
    AGENT = "agent"


class ChatMessageKind(StrEnum):
    TEXT = "text"
    # A bot's answer to a question that it understood. The resident may mark it as not helpful.
    ANSWER = "answer"
    UNHELPFUL_ANSWER = "unhelpful_answer"
    HANDED_OVER = "handed_over"
    AGENT_JOINED = "agent_joined"
    CLOSED = "closed"


class ChatLink(StrEnum):
    """The screen that the button under a bot's answer opens."""

    ADD_CONTRACT = "add_contract"
    TOP_UP = "top_up"
    STATEMENT = "statement"
    BILLS = "bills"
    PAYMENT_HISTORY = "payment_history"
    SERVICES = "services"
    NETWORK_STATUS = "network_status"
    INTERNET_SCHEDULE = "internet_schedule"
    CALL_CHECK = "call_check"
    NOTIFICATION_SETTINGS = "notification_settings"
    DOORS = "doors"
    ARCHIVE = "archive"
    HOUSEHOLD = "household"
    CITY_WIFI = "city_wifi"
    ORDERS = "orders"
    NEW_ORDER = "new_order"


class ChatThread(Base):
    """A user's one conversation with support, which the rest of the household cannot read."""

    __tablename__ = "chat_threads"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    # The selected account and the language of the user's latest request.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    language: Mapped[Language]
    state: Mapped[ChatState] = mapped_column(default=ChatState.BOT)
    # None while the bot has the conversation.
    handed_over_at: Mapped[datetime | None] = mapped_column(index=True)
    agent_name: Mapped[str | None]
    failed_answer_count: Mapped[int] = mapped_column(default=0)
    last_failure_at: Mapped[datetime | None]
    last_sequence: Mapped[int] = mapped_column(default=0)
    read_sequence: Mapped[int] = mapped_column(default=0)


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("thread_id", "author", "idempotency_key"),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    # Counts from 1 without gaps. It is assigned under the thread's row lock, so it is also the commit order.
    sequence: Mapped[int]
    author: Mapped[ChatAuthor]
    kind: Mapped[ChatMessageKind] = mapped_column(default=ChatMessageKind.TEXT)
    text: Mapped[str]
    at: Mapped[datetime]
    agent_name: Mapped[str | None]
    link: Mapped[ChatLink | None]
    # The intercom id of an `archive` link.
    link_subject_id: Mapped[UUID | None]
    idempotency_key: Mapped[str | None]
