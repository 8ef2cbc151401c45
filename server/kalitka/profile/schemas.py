from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from kalitka.schemas import ApiModel, ApiRequest

MAX_NAME_LENGTH = 100


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


PersonName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(collapse_whitespace)]


class UpdateProfileRequest(ApiRequest):
    """An absent field stays as it is. A null or blank `email` removes the address."""

    name: PersonName | None = None
    email: Annotated[EmailStr | None, BeforeValidator(convert_blank_to_none)] = None


class NotificationSettingsResponse(ApiModel):
    notify_calls: bool
    notify_missed_calls: bool
    notify_payments: bool
    notify_support: bool


class UpdateNotificationSettingsRequest(ApiRequest):
    """An absent field stays as it is."""

    notify_calls: bool | None = None
    notify_missed_calls: bool | None = None
    notify_payments: bool | None = None
    notify_support: bool | None = None


class SignedInDeviceResponse(ApiModel):
    id: UUID
    name: str
    signed_in_at: datetime
    last_seen_at: datetime = Field(description="Accurate to one hour.")
    is_current: bool
