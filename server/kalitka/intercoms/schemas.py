from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from kalitka.accounts.schemas import AddressResponse
from kalitka.calls.models import CallState
from kalitka.intercoms.models import IntercomEventType
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel, ApiRequest, Timestamp


class EventFilter(StrEnum):
    ALL = "all"
    CALLS = "calls"
    MISSED = "missed"
    OPENINGS = "openings"


class IntercomResponse(ApiModel):
    id: UUID
    address_id: UUID
    address: AddressResponse
    panel_name: str
    camera_online: bool
    live_url: str
    snapshot_url: str
    archive_days: int
    archive_starts_at: datetime


class OpenDoorRequest(ApiRequest):
    expires_at: Timestamp | None = Field(
        default=None, description="The server time after which the door must stay closed."
    )


class EventCallResponse(ApiModel):
    id: UUID
    state: CallState
    started_at: datetime
    talk_seconds: int | None


class IntercomEventResponse(ApiModel):
    """The events of one visit have the same `call`."""

    id: UUID
    intercom_id: UUID
    panel_name: str
    time_zone: str
    type: IntercomEventType
    at: datetime
    user_id: UUID | None
    user_name: str | None
    guest_name: str | None
    snapshot_url: str | None = Field(description="Null once the event has left the archive window.")
    call: EventCallResponse | None


class EventsChangedEvent(RealtimeEvent):
    type: Literal["events_changed"] = "events_changed"


class IntercomsChangedEvent(RealtimeEvent):
    type: Literal["intercoms_changed"] = "intercoms_changed"
