from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from kalitka.schemas import ApiModel, ApiRequest

# Every Tasmota device obeys its default group topic.
GROUP_TOPICS = ("tasmotas", "sonoffs")

SocketName = Annotated[str, Field(min_length=1, max_length=40)]


class SocketResponse(ApiModel):
    id: UUID
    name: str
    is_online: bool
    powered: bool | None = Field(description="What the device last reported; null before its first report.")
    last_changed_at: datetime | None
    pending_powered: bool | None = Field(description="The command that the device has yet to confirm.")
    command_timed_out: bool = Field(description="The device has sent no state since its last command timed out.")


class SocketSummary(ApiModel):
    has_service: bool
    total_count: int
    powered_count: int
    offline_count: int


class SocketPowerRequest(ApiRequest):
    powered: bool


class SocketNameRequest(ApiRequest):
    name: SocketName


class ProvisionSocketRequest(SocketNameRequest):
    topic: str = Field(pattern=r"^[A-Za-z0-9_-]{1,32}$", description="The device's Tasmota `Topic` setting.")

    @field_validator("topic")
    @classmethod
    def reject_group_topic(cls, topic: str) -> str:
        if topic.lower() in GROUP_TOPICS:
            raise ValueError("a group topic would switch every device on the broker")
        return topic


class ProvisionedSocketResponse(SocketResponse):
    topic: str
