"""The base class of `/ws` events, and the events of the connection itself."""

from typing import Literal

from kalitka.schemas import ApiModel


class RealtimeEvent(ApiModel):
    """Each direct subclass sets a literal `type` and appears in the OpenAPI document.

    An event travels in a NOTIFY payload, so its JSON must not exceed `MAX_EVENT_BYTES`.
    """

    type: str


class ReadyEvent(RealtimeEvent):
    """Events may have been missed before this one: the client re-reads its data."""

    type: Literal["ready"] = "ready"


class PongEvent(RealtimeEvent):
    type: Literal["pong"] = "pong"


class SessionRevokedEvent(RealtimeEvent):
    """The server closes the connection after this event."""

    type: Literal["session_revoked"] = "session_revoked"


class AccessChangedEvent(RealtimeEvent):
    """The user's contracts, role, doors or services changed: the client re-reads its data."""

    type: Literal["access_changed"] = "access_changed"


class MembershipEndedEvent(RealtimeEvent):
    """The server closes the connection after this event. The session stays valid, so the client reconnects."""

    type: Literal["membership_ended"] = "membership_ended"
