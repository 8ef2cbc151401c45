from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kalitka.accounts.schemas import AddressResponse
from kalitka.calls.models import CallEndReason, CallState
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel


class CallResponse(ApiModel):
    """A call as one phone sees it."""

    id: UUID
    intercom_id: UUID
    panel_name: str
    address: AddressResponse
    state: CallState
    started_at: datetime
    remaining_ms: int = Field(description="Time until the call's deadline when this message was built.")
    room_url: str
    room_token: str
    camera_online: bool
    live_url: str
    snapshot_url: str
    answered_here: bool
    answered_by_name: str | None
    end_reason: CallEndReason | None
    is_test: bool


class CallEvent(RealtimeEvent):
    type: Literal["call"] = "call"
    call: CallResponse
