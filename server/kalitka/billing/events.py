from typing import Literal

from kalitka.realtime.events import RealtimeEvent


class BillingChangedEvent(RealtimeEvent):
    """The account's balance, statement or services changed."""

    type: Literal["billing_changed"] = "billing_changed"
