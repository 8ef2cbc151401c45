from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kalitka.accounts.models import Role
from kalitka.accounts.schemas import AddressResponse
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel, ApiRequest


class MemberResponse(ApiModel):
    user_id: UUID
    name: str
    phone: str
    role: Role
    restricted_billing: bool


class SentInvitationResponse(ApiModel):
    id: UUID
    phone: str
    expires_at: datetime


class HouseholdResponse(ApiModel):
    members: list[MemberResponse]
    invitations: list[SentInvitationResponse] = Field(description="Empty unless the caller is the holder.")


class UpdateMemberRequest(ApiRequest):
    restricted_billing: bool


class InviteMemberRequest(ApiRequest):
    phone: str = Field(min_length=1, max_length=64)


class InviteMemberResponse(SentInvitationResponse):
    is_sms_sent: bool = Field(description="If false, the invitation is valid, but the invitee has not been told.")


class ReceivedInvitationResponse(ApiModel):
    id: UUID
    inviter_name: str
    inviter_phone: str
    addresses: list[AddressResponse]


class HouseholdChangedEvent(RealtimeEvent):
    """An account's members or invitations changed, or the invitations to this user did."""

    type: Literal["household_changed"] = "household_changed"
