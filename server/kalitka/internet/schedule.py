"""The household's changes to its schedule and its internet state. The caller commits."""

from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.billing.subscriptions import ServiceCode, require_service
from kalitka.errors import AppError
from kalitka.internet.enforcement import enforce_internet_state, lock_controls
from kalitka.internet.events import InternetChangedEvent
from kalitka.internet.models import InternetControl, ScheduleRule
from kalitka.internet.rule_merging import merge_rules
from kalitka.internet.schemas import ScheduleRequest, ScheduleResponse, ScheduleRuleResponse, WeeklyBlockResponse
from kalitka.internet.state import load_state_inputs
from kalitka.internet.weekly_blocks import build_weekly_blocks, find_next_occurrence
from kalitka.realtime.publisher import publish_to_accounts


class ScheduleChangedError(AppError):
    status_code = 409
    code = "schedule_changed"


class DebtBlockError(AppError):
    status_code = 409
    code = "debt_block"


async def load_schedule(session: AsyncSession, account_id: UUID) -> ScheduleResponse:
    inputs = await load_state_inputs(session, account_id)
    rules = await session.scalars(
        select(ScheduleRule).where(ScheduleRule.account_id == account_id).order_by(ScheduleRule.sort_index)
    )
    return ScheduleResponse(
        rules=[ScheduleRuleResponse.model_validate(rule) for rule in rules],
        blocks=[WeeklyBlockResponse.model_validate(block) for block in inputs.weekly_blocks],
        time_zone=inputs.time_zone,
        revision=inputs.control.schedule_revision if inputs.control else 0,
    )


async def load_locked_control(session: AsyncSession, account_id: UUID) -> InternetControl:
    await lock_controls(session, [account_id])
    return await session.get_one(InternetControl, account_id, populate_existing=True)


async def replace_rules(session: AsyncSession, account_id: UUID, request: ScheduleRequest, now: datetime) -> None:
    control = await load_locked_control(session, account_id)
    if request.revision not in (None, control.schedule_revision):
        raise ScheduleChangedError(f"revision={request.revision} is not current_revision={control.schedule_revision}")
    previous_ids = set(
        await session.scalars(
            delete(ScheduleRule).where(ScheduleRule.account_id == account_id).returning(ScheduleRule.id)
        )
    )
    rules = merge_rules(
        [
            ScheduleRule(id=rule.id if rule.id in previous_ids else uuid4(), **rule.model_dump(exclude={"id"}))
            for rule in request.rules
        ]
    )
    for sort_index, rule in enumerate(rules):
        rule.account_id, rule.sort_index = account_id, sort_index
    session.add_all(rules)
    control.weekly_blocks = [list(block) for block in build_weekly_blocks(rules)]
    control.schedule_revision += 1
    await enforce_internet_state(session, [account_id], now)
    await publish_to_accounts(session, [account_id], InternetChangedEvent())


async def unblock_internet(session: AsyncSession, account_id: UUID, now: datetime) -> None:
    """End a manual block, and override the scheduled block that is in progress."""
    control = await load_locked_control(session, account_id)
    await require_service(session, account_id, ServiceCode.INTERNET)
    inputs = await load_state_inputs(session, account_id)
    if inputs.has_overdue_debt:
        raise DebtBlockError(f"account_id={account_id} has overdue debt")
    occurrence = find_next_occurrence(inputs.weekly_blocks, ZoneInfo(inputs.time_zone), now)
    control.is_manually_blocked = False
    control.override_until = occurrence.ends_at if occurrence and occurrence.starts_at <= now else None
    await enforce_internet_state(session, [account_id], now)


async def block_internet(session: AsyncSession, account_id: UUID, now: datetime) -> None:
    control = await load_locked_control(session, account_id)
    control.is_manually_blocked, control.override_until = True, None
    await enforce_internet_state(session, [account_id], now)
