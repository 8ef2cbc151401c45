from typing import Literal

from kalitka.realtime.events import RealtimeEvent


class InternetChangedEvent(RealtimeEvent):
    """The account's internet state or schedule changed."""

    type: Literal["internet_changed"] = "internet_changed"


class NetworkChangedEvent(RealtimeEvent):
    """The account's line, router or outage changed."""

    type: Literal["network_changed"] = "network_changed"
