from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership, User
from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import SESSION_IDLE_LIMIT
from kalitka.context import AppContext
from kalitka.household.members import end_membership
from kalitka.realtime.events import SessionRevokedEvent
from kalitka.realtime.publisher import publish_event


async def list_signed_in_devices(session: AsyncSession, user_id: UUID, now: datetime) -> Sequence[DeviceSession]:
    devices = await session.scalars(
        select(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.last_seen_at >= now - SESSION_IDLE_LIMIT)
        .order_by(DeviceSession.last_seen_at.desc(), DeviceSession.id)
    )
    return devices.all()


async def delete_user(session: AsyncSession, context: AppContext, user_id: UUID) -> None:
    """Delete the user, and by cascade their sessions and personal data. Contracts stay. The caller commits."""
    await publish_event(session, user_id, SessionRevokedEvent())
    for membership in await session.scalars(select(Membership).where(Membership.user_id == user_id).with_for_update()):
        await end_membership(session, context, membership)
    await session.execute(delete(User).where(User.id == user_id))
