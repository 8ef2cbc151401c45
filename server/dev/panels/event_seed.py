"""A week of visits for the sample flat."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext
from dev.flats import Flat
from kalitka.accounts.models import User
from kalitka.calls.lifecycle import CALL_DURATION, add_call_event
from kalitka.calls.models import Call, CallEndReason, CallState
from kalitka.intercoms.models import Intercom, IntercomEvent, IntercomEventType

RING_DURATION = timedelta(seconds=6)


async def seed_visits(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    entrance, gate = flat.intercoms[:2]

    def get_past_time(hours: float) -> datetime:
        # 10 s into a minute, so that playback from 5 s earlier is inside that minute's visitor footage.
        return (context.app.clock.now() - timedelta(hours=hours)).replace(second=10, microsecond=0)

    for hours in (2.5, 29.3, 71.6, 122.4):
        await add_missed_call(session, entrance, get_past_time(hours))
    for hours, user, talk_seconds in (
        (3.4, flat.member, 14),
        (26.1, flat.holder, 9),
        (72.1, flat.holder, 18),
        (141.8, flat.member, 22),
    ):
        await add_answered_call(session, entrance, get_past_time(hours), user, talk_seconds)
    for day_index in range(7):
        for hours, intercom, user in ((0.9, entrance, flat.holder), (6.7, gate, flat.member)):
            at = get_past_time(hours + day_index * 23.4)
            session.add(IntercomEvent(intercom_id=intercom.id, type=IntercomEventType.OPENED, at=at, user_id=user.id))


async def add_call(session: AsyncSession, intercom: Intercom, started_at: datetime, state: CallState) -> Call:
    call = Call(intercom_id=intercom.id, state=state, started_at=started_at, deadline_at=started_at + CALL_DURATION)
    session.add(call)
    await session.flush()
    add_call_event(session, call, IntercomEventType.CALL, started_at)
    return call


async def add_missed_call(session: AsyncSession, intercom: Intercom, started_at: datetime) -> None:
    call = await add_call(session, intercom, started_at, CallState.MISSED)
    call.ended_at, call.end_reason = call.deadline_at, CallEndReason.TIMEOUT
    add_call_event(session, call, IntercomEventType.MISSED, call.deadline_at)


async def add_answered_call(
    session: AsyncSession, intercom: Intercom, started_at: datetime, user: User, talk_seconds: int
) -> None:
    call = await add_call(session, intercom, started_at, CallState.ENDED)
    call.answered_at = started_at + RING_DURATION
    call.ended_at, call.end_reason = (call.answered_at + timedelta(seconds=talk_seconds), CallEndReason.RESIDENT_ENDED)
    add_call_event(session, call, IntercomEventType.ANSWERED, call.answered_at, user.id)
