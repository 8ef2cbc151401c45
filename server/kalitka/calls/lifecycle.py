"""Starts and finishes calls, for both the API and the media node. The caller commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.calls.models import Call, CallEndReason, CallState
from kalitka.calls.publishing import publish_call
from kalitka.config import Settings
from kalitka.intercoms.models import Intercom, IntercomEvent, IntercomEventType
from kalitka.media.requests import StoreSnapshotRequest, notify_media_nodes

CALL_DURATION = timedelta(seconds=60)
# A call that ends for one of these reasons while it rings was missed.
MISSED_REASONS = (CallEndReason.VISITOR_ENDED, CallEndReason.TIMEOUT, CallEndReason.INTERRUPTED)


async def start_call(
    session: AsyncSession, settings: Settings, intercom: Intercom, now: datetime, test_device_id: UUID | None = None
) -> Call:
    call = Call(
        intercom_id=intercom.id,
        state=CallState.RINGING,
        started_at=now,
        deadline_at=now + CALL_DURATION,
        test_device_id=test_device_id,
    )
    session.add(call)
    await session.flush()
    add_call_event(session, call, IntercomEventType.CALL, now)
    await publish_call(session, settings, call, now)
    await notify_media_nodes(session, StoreSnapshotRequest(camera_id=intercom.panel.camera_id, at=now))
    return call


async def finish_calls(
    session: AsyncSession, settings: Settings, condition: ColumnElement[bool], reason: CallEndReason, now: datetime
) -> Sequence[Call]:
    """Move the unfinished calls that match `condition` to their final state, and return them."""
    unanswered_state = CallState.MISSED if reason in MISSED_REASONS else CallState.ENDED
    final_state = case((Call.state == CallState.RINGING, unanswered_state.value), else_=CallState.ENDED.value)
    result = await session.scalars(
        update(Call)
        .where(condition, Call.ended_at.is_(None))
        .values(state=final_state, ended_at=now, end_reason=reason)
        .returning(Call)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    calls = result.all()
    for call in calls:
        if call.state is CallState.MISSED:
            add_call_event(session, call, IntercomEventType.MISSED, min(now, call.deadline_at))
        await publish_call(session, settings, call, now)
    return calls


async def end_call_after_opening(
    session: AsyncSession, settings: Settings, intercom_id: UUID, now: datetime
) -> Call | None:
    is_visitor_call = (Call.intercom_id == intercom_id) & Call.test_device_id.is_(None) & (Call.deadline_at > now)
    calls = await finish_calls(session, settings, is_visitor_call, CallEndReason.DOOR_OPENED, now)
    return calls[0] if calls else None


def add_call_event(
    session: AsyncSession, call: Call, event_type: IntercomEventType, at: datetime, user_id: UUID | None = None
) -> None:
    if call.test_device_id is None:
        session.add(
            IntercomEvent(intercom_id=call.intercom_id, type=event_type, at=at, user_id=user_id, call_id=call.id)
        )
