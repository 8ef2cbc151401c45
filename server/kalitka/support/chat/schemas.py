from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Query
from pydantic import Field

from kalitka.localization import Language
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel, ApiRequest
from kalitka.support.chat.models import ChatAuthor, ChatLink, ChatMessageKind, ChatState

MAX_MESSAGE_LENGTH = 2000
MAX_AGENT_NAME_LENGTH = 60

MessageCursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$", description="A `nextCursor` value.")]
MessageLimit = Annotated[int, Query(ge=1, le=200)]


class SendMessageRequest(ApiRequest):
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class AgentReplyRequest(SendMessageRequest):
    agent_name: str = Field(min_length=1, max_length=MAX_AGENT_NAME_LENGTH)


class ReadPositionRequest(ApiRequest):
    sequence: int = Field(ge=0, lt=2**31, description="The `sequence` of the newest message that the reader has seen.")


class ChatResponse(ApiModel):
    state: ChatState = ChatState.BOT
    agent_name: str | None = None
    unread_count: int = 0


class ChatMessageResponse(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    author: ChatAuthor = Field(serialization_alias="from")
    kind: ChatMessageKind
    text: str
    at: datetime
    agent_name: str | None
    link: ChatLink | None
    link_subject_id: UUID | None
    idempotency_key: str | None = Field(description="Lets the sender match the message with its unconfirmed copy.")


class ChatThreadResponse(ApiModel):
    id: UUID
    state: ChatState
    user_name: str
    user_phone: str
    account_id: UUID | None
    contract_no: str | None
    language: Language
    handed_over_at: datetime | None
    agent_name: str | None
    last_message: ChatMessageResponse
    last_user_text: str | None


class ChatMessageEvent(RealtimeEvent):
    """The user's chat has a new message. Its state may have changed too."""

    type: Literal["chat_message"] = "chat_message"
    message: ChatMessageResponse


class ChatChangedEvent(RealtimeEvent):
    """The user's chat has a new read position, or a message too large for an event: the client re-reads it."""

    type: Literal["chat_changed"] = "chat_changed"
