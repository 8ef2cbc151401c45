from typing import Literal

from kalitka.realtime.events import RealtimeEvent


class SocketsChangedEvent(RealtimeEvent):
    """A socket was added, renamed, removed or sent a command, reported its state, or let a command time out."""

    type: Literal["sockets_changed"] = "sockets_changed"
