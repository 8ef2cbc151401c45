"""Publishes `/ws` events. PostgreSQL delivers them to every API process when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership
from kalitka.database import matches_any
from kalitka.realtime.events import RealtimeEvent

# A payload is "<recipient id> <event JSON>".
EVENT_CHANNEL = "realtime_events"
# PostgreSQL refuses a payload of 8,000 bytes or more.
MAX_EVENT_BYTES = 7900


async def publish_event(session: AsyncSession, recipient_id: UUID, event: RealtimeEvent) -> None:
    """Send `event` to one phone if `recipient_id` is a device session id, or to all of a user's phones."""
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, f"{recipient_id} {event.model_dump_json()}")))


async def publish_to_accounts(session: AsyncSession, account_ids: Collection[UUID], event: RealtimeEvent) -> None:
    """Send `event` to every member of each account."""
    payload = func.concat(Membership.user_id, " ", event.model_dump_json())
    is_recipient = matches_any(Membership.account_id, account_ids)
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)).where(is_recipient))
