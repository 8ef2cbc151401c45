"""Derives an account's internet state from its contract, its household's choices and the time."""

from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any, Self
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.accounts.service import ACCOUNT_TIME_ZONE
from kalitka.billing.subscriptions import ServiceCode, has_service
from kalitka.internet.models import BlockReason, InternetControl
from kalitka.internet.weekly_blocks import WHOLE_WEEK, WeeklyBlock, find_next_occurrence


@dataclass(frozen=True)
class InternetState:
    reason: BlockReason
    override_until: datetime | None = None
    # When the schedule next starts or ends a block.
    next_transition_at: datetime | None = None

    @property
    def blocked(self) -> bool:
        return self.reason is not BlockReason.NONE


@dataclass(frozen=True)
class StateInputs:
    control: InternetControl | None
    time_zone: str
    has_internet_service: bool
    has_overdue_debt: bool

    @classmethod
    def from_row(cls, row: Row[*tuple[Any, ...]]) -> Self:
        return cls(row.InternetControl, row.time_zone, row.has_internet_service, row.has_overdue_debt)

    @property
    def weekly_blocks(self) -> list[WeeklyBlock]:
        return [WeeklyBlock(*pair) for pair in self.control.weekly_blocks] if self.control else []


def select_state_inputs() -> Select[InternetControl, str, bool, bool]:
    """Select the fields of `StateInputs` for each account."""
    return select(
        InternetControl,
        ACCOUNT_TIME_ZONE.label("time_zone"),
        (Account.closed_at.is_(None) & has_service(Account.id, ServiceCode.INTERNET)).label("has_internet_service"),
        Account.has_overdue_debt,
    ).outerjoin_from(Account, InternetControl)


def compute_schedule_state(
    blocks: list[WeeklyBlock], time_zone: ZoneInfo, override_until: datetime | None, now: datetime
) -> InternetState:
    occurrence = find_next_occurrence(blocks, time_zone, now)
    if occurrence is None:
        return InternetState(BlockReason.NONE)
    if now < occurrence.starts_at:
        return InternetState(BlockReason.NONE, next_transition_at=occurrence.starts_at)
    if override_until is None or override_until <= now:
        ends_at = None if blocks == [WHOLE_WEEK] else occurrence.ends_at
        return InternetState(BlockReason.SCHEDULE, next_transition_at=ends_at)
    # A rule edited after "Turn on now" may end before or after the override does.
    override_until = min(override_until, occurrence.ends_at)
    following = find_next_occurrence(blocks, time_zone, override_until)
    blocks_again_at = max(following.starts_at, override_until) if following else None
    return InternetState(BlockReason.NONE, override_until, blocks_again_at)


def compute_internet_state(inputs: StateInputs, now: datetime) -> InternetState:
    control = inputs.control
    override_until = control.override_until if control else None
    state = compute_schedule_state(inputs.weekly_blocks, ZoneInfo(inputs.time_zone), override_until, now)
    if not inputs.has_internet_service:
        return replace(state, reason=BlockReason.NO_SERVICE)
    if inputs.has_overdue_debt:
        return replace(state, reason=BlockReason.DEBT)
    if control and control.is_manually_blocked:
        return replace(state, reason=BlockReason.MANUAL)
    return state


async def load_state_inputs(session: AsyncSession, account_id: UUID) -> StateInputs:
    result = await session.execute(select_state_inputs().where(Account.id == account_id))
    return StateInputs.from_row(result.one())


async def get_internet_state(session: AsyncSession, account_id: UUID, now: datetime) -> InternetState:
    return compute_internet_state(await load_state_inputs(session, account_id), now)
