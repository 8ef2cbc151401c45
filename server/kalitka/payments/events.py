from typing import Literal

from kalitka.realtime.events import RealtimeEvent


class PaymentsChangedEvent(RealtimeEvent):
    """The account's invoices or payments changed."""

    type: Literal["payments_changed"] = "payments_changed"
