"""What a resident does with a call. The caller commits."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import Resident
from kalitka.calls.lifecycle import add_call_event, finish_calls
from kalitka.calls.models import Call, CallDelivery, CallEndReason, CallState
from kalitka.calls.publishing import publish_call
from kalitka.context import AppContext
from kalitka.errors import AppError
from kalitka.intercoms.access import list_user_intercoms
from kalitka.intercoms.models import IntercomEventType


class CallAlreadyAnsweredError(AppError):
    status_code = 409
    code = "call_already_answered"


class CallEndedError(AppError):
    status_code = 409
    code = "call_ended"


async def find_current_call(session: AsyncSession, context: AppContext, resident: Resident) -> Call | None:
    """Find the call that this phone answered, or else the oldest one that should ring on it."""
    device = resident.device
    intercom_ids = [intercom.id for intercom in await list_user_intercoms(session, resident.user.id)]
    is_declined = exists().where(
        CallDelivery.call_id == Call.id, CallDelivery.device_id == device.id, CallDelivery.is_declined
    )
    is_recipient = Call.test_device_id == device.id
    if device.notify_calls:
        is_recipient |= Call.test_device_id.is_(None)
    is_ringing_here = (Call.state == CallState.RINGING) & is_recipient & ~is_declined
    return await session.scalar(
        select(Call)
        .where(
            Call.intercom_id.in_(intercom_ids),
            Call.ended_at.is_(None),
            Call.deadline_at > context.clock.now(),
            is_ringing_here | (Call.answered_device_id == device.id),
        )
        .order_by(Call.answered_at.nulls_last(), Call.started_at)
        .limit(1)
    )


async def record_call_delivery(session: AsyncSession, call_id: UUID, device_id: UUID) -> None:
    await session.execute(insert(CallDelivery).values(call_id=call_id, device_id=device_id).on_conflict_do_nothing())


async def answer_call(session: AsyncSession, context: AppContext, locked_call: Call, resident: Resident) -> None:
    now = context.clock.now()
    if locked_call.ended_at or locked_call.deadline_at <= now:
        raise CallEndedError(f"call_id={locked_call.id} has ended")
    if locked_call.answered_device_id == resident.device.id:
        return
    if locked_call.state is CallState.ACTIVE:
        raise CallAlreadyAnsweredError(f"call_id={locked_call.id} was answered on another device")
    locked_call.state = CallState.ACTIVE
    locked_call.answered_at = now
    locked_call.answered_device_id = resident.device.id
    add_call_event(session, locked_call, IntercomEventType.ANSWERED, now, resident.user.id)
    await publish_call(session, context.settings, locked_call, now)


async def leave_call(session: AsyncSession, context: AppContext, locked_call: Call, device_id: UUID) -> None:
    """End the call for this phone, and for the visitor unless another phone is ringing or talking."""
    await session.execute(
        insert(CallDelivery)
        .values(call_id=locked_call.id, device_id=device_id, is_declined=True)
        .on_conflict_do_update(constraint="pk_call_deliveries", set_={"is_declined": True})
    )
    is_ringing_elsewhere = exists().where(
        CallDelivery.call_id == locked_call.id, ~CallDelivery.is_declined, CallDelivery.device_id == DeviceSession.id
    )
    if locked_call.answered_device_id == device_id:
        reason = CallEndReason.RESIDENT_ENDED
    elif locked_call.state is CallState.RINGING and not await session.scalar(select(is_ringing_elsewhere)):
        reason = CallEndReason.DECLINED
    else:
        return
    await finish_calls(session, context.settings, Call.id == locked_call.id, reason, context.clock.now())


async def expire_calls(context: AppContext) -> None:
    now = context.clock.now()
    async with context.create_session.begin() as session:
        await finish_calls(session, context.settings, Call.deadline_at <= now, CallEndReason.TIMEOUT, now)
