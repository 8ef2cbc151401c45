from typing import Literal
from uuid import UUID

from kalitka.realtime.events import RealtimeEvent


class SocketChangedEvent(RealtimeEvent):
    """A socket was added, renamed, removed or sent a command, reported its state, or let a command time out."""

    type: Literal["socket_changed"] = "socket_changed"
    socket_id: UUID
