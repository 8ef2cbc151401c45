"""Derives an account's internet state from its contract, its household's choices and the time."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Address, City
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


def select_state_inputs() -> Select[InternetControl, str, bool, bool]:
    """Select the fields of `StateInputs` for each account."""
    first_address_time_zone = (
        select(City.time_zone)
        .join(Address)
        .where(Address.account_id == Account.id)
        .order_by(Address.street, Address.building, Address.flat)
        .limit(1)
        .scalar_subquery()
    )
    return select(
        InternetControl,
        func.coalesce(first_address_time_zone, "UTC"),
        Account.closed_at.is_(None) & has_service(Account.id, ServiceCode.INTERNET),
        Account.has_overdue_debt,
    ).outerjoin_from(Account, InternetControl)


def compute_schedule_state(control: InternetControl, time_zone: ZoneInfo, now: datetime) -> InternetState:
    blocks = [WeeklyBlock(*pair) for pair in control.weekly_blocks]
    occurrence = find_next_occurrence(blocks, time_zone, now)
    if occurrence is None:
        return InternetState(BlockReason.NONE)
    if now < occurrence.starts_at:
        return InternetState(BlockReason.NONE, next_transition_at=occurrence.starts_at)
    if control.override_until is None or control.override_until <= now:
        return InternetState(BlockReason.SCHEDULE, None, None if blocks == [WHOLE_WEEK] else occurrence.ends_at)
    # A rule edited after "Turn on now" may end before or after the override does.
    override_until = min(control.override_until, occurrence.ends_at)
    following = find_next_occurrence(blocks, time_zone, override_until)
    return InternetState(
        BlockReason.NONE, override_until, max(following.starts_at, override_until) if following else None
    )


def compute_internet_state(inputs: StateInputs, now: datetime) -> InternetState:
    control = inputs.control
    state = (
        compute_schedule_state(control, ZoneInfo(inputs.time_zone), now) if control else InternetState(BlockReason.NONE)
    )
    if not inputs.has_internet_service:
        return replace(state, reason=BlockReason.NO_SERVICE)
    if inputs.has_overdue_debt:
        return replace(state, reason=BlockReason.DEBT)
    if control and control.is_manually_blocked:
        return replace(state, reason=BlockReason.MANUAL)
    return state


async def load_state_inputs(session: AsyncSession, account_id: UUID) -> StateInputs:
    result = await session.execute(select_state_inputs().where(Account.id == account_id))
    return StateInputs(*result.one())


async def get_internet_state(session: AsyncSession, account_id: UUID, now: datetime) -> InternetState:
    return compute_internet_state(await load_state_inputs(session, account_id), now)
