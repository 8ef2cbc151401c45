from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field

from kalitka.accounts.models import User
from kalitka.guest_passes.models import GuestPass, GuestPassStatus
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel, ApiRequest

MAX_DURATION_MINUTES = 24 * 60


class CreateGuestPassRequest(ApiRequest):
    guest_name: str = Field(default="", max_length=40, description="Shown in Events, and never to the guest.")
    is_single_use: bool
    duration_minutes: int = Field(ge=1, le=MAX_DURATION_MINUTES)


class GuestPassResponse(ApiModel):
    id: UUID
    guest_name: str
    is_single_use: bool
    status: GuestPassStatus
    expires_at: datetime
    last_used_at: datetime | None
    creator_id: UUID
    creator_name: str
    creator_phone: str

    @classmethod
    def from_pass(cls, guest_pass: GuestPass, creator: User, now: datetime) -> Self:
        return cls(
            id=guest_pass.id,
            guest_name=guest_pass.guest_name,
            is_single_use=guest_pass.is_single_use,
            status=guest_pass.get_status(now),
            expires_at=guest_pass.expires_at,
            last_used_at=guest_pass.last_used_at,
            creator_id=creator.id,
            creator_name=creator.name,
            creator_phone=creator.phone,
        )


class CreateGuestPassResponse(ApiModel):
    guest_pass: GuestPassResponse
    url: str = Field(description="Returned only once: the server stores a hash of its token.")


class GuestPassesChangedEvent(RealtimeEvent):
    type: Literal["guest_passes_changed"] = "guest_passes_changed"
