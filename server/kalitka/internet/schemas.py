from datetime import datetime, time
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, model_validator

from kalitka.internet.models import BlockReason, LineState, RouterState
from kalitka.internet.state import InternetState
from kalitka.schemas import ApiModel, ApiRequest

MAX_RULE_COUNT = 20


def require_whole_minute(value: time) -> time:
    if value.second or value.microsecond or value.tzinfo:
        raise ValueError("expected a time as HH:MM")
    return value


TimeOfDay = Annotated[
    time,
    AfterValidator(require_whole_minute),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="1 is Monday."),
    AfterValidator(lambda days: sorted(set(days))),
]


class ScheduleRuleRequest(ApiRequest):
    """A rule whose `end` is earlier than its `start` ends on the day after each of its `days`."""

    id: UUID | None = None
    days: Weekdays
    start: TimeOfDay
    end: TimeOfDay
    enabled: bool = True

    @model_validator(mode="after")
    def require_different_times(self) -> Self:
        if self.start == self.end:
            raise ValueError("end must differ from start")
        return self


class ScheduleRequest(ApiRequest):
    rules: list[ScheduleRuleRequest] = Field(max_length=MAX_RULE_COUNT)
    revision: int | None = Field(default=None, description="If given, the save is refused unless this is current.")

    @model_validator(mode="after")
    def require_unique_ids(self) -> Self:
        rule_ids = [rule.id for rule in self.rules if rule.id]
        if len(rule_ids) != len(set(rule_ids)):
            raise ValueError("each rule id may appear only once")
        return self


class ScheduleRuleResponse(ApiModel):
    id: UUID
    account_id: UUID
    days: list[int]
    start: TimeOfDay
    end: TimeOfDay
    enabled: bool


class WeeklyBlockResponse(ApiModel):
    """Minutes after Monday 00:00 in the schedule's time zone. A block that runs past Sunday ends above 10,080."""

    start_minute: int
    end_minute: int


class ScheduleResponse(ApiModel):
    rules: list[ScheduleRuleResponse]
    blocks: list[WeeklyBlockResponse]
    time_zone: str
    revision: int


class InternetStateResponse(ApiModel):
    account_id: UUID
    blocked: bool
    reason: BlockReason
    override_until: datetime | None
    next_transition_at: datetime | None = Field(description="When the schedule next starts or ends a block.")

    @classmethod
    def from_state(cls, account_id: UUID, state: InternetState) -> Self:
        return cls(
            account_id=account_id,
            blocked=state.blocked,
            reason=state.reason,
            override_until=state.override_until,
            next_transition_at=state.next_transition_at,
        )


class NetworkDiagnosis(StrEnum):
    """The first problem between the provider and the flat, which selects the app's advice."""

    OUTAGE = "outage"
    LINE_DOWN = "line_down"
    ROUTER_OFFLINE = "router_offline"
    BLOCKED = "blocked"
    # An outage covers the address, but the router still reports.
    PARTIAL_OUTAGE = "partial_outage"
    ROUTER_UNKNOWN = "router_unknown"
    ROUTER_UNMONITORED = "router_unmonitored"
    # The router reported recently, but did not answer a check.
    ROUTER_UNRESPONSIVE = "router_unresponsive"
    HEALTHY = "healthy"


class NetworkSummary(ApiModel):
    line: LineState
    router: RouterState
    diagnosis: NetworkDiagnosis


class NetworkStatusResponse(NetworkSummary):
    account_id: UUID
    tier_mbps: int
    outage_text: str | None
    eta_at: datetime | None
    checked_at: datetime
