"""Ends the calls of a media node that has stopped.

A job counts up each visitor's call, and the call's node resets the count. Unlike a timestamp, the count does not
advance while the database is down, so an outage ends no conversation.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.calls.lifecycle import finish_calls
from kalitka.calls.models import Call, CallEndReason
from kalitka.context import AppContext

HEARTBEAT_INTERVAL_SECONDS = 1
MAX_MISSED_HEARTBEAT_COUNT = 5


async def record_heartbeat(session: AsyncSession, call_ids: Collection[UUID]) -> None:
    await session.execute(update(Call).where(Call.id.in_(call_ids)).values(missed_heartbeat_count=0))


async def interrupt_orphaned_calls(context: AppContext) -> None:
    # Skipping locked rows avoids a deadlock with `record_heartbeat`, which also locks several.
    visitor_call_ids = (
        select(Call.id)
        .where(Call.ended_at.is_(None), Call.test_device_id.is_(None))
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with context.create_session.begin() as session:
        rows = await session.execute(
            update(Call)
            .where(Call.id.in_(visitor_call_ids))
            .values(missed_heartbeat_count=Call.missed_heartbeat_count + 1)
            .returning(Call.id, Call.missed_heartbeat_count)
        )
        if orphaned_ids := [row.id for row in rows if row.missed_heartbeat_count >= MAX_MISSED_HEARTBEAT_COUNT]:
            await finish_calls(
                session, context.settings, Call.id.in_(orphaned_ids), CallEndReason.INTERRUPTED, context.clock.now()
            )
