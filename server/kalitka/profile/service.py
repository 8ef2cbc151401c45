from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import SESSION_IDLE_LIMIT


async def list_signed_in_devices(session: AsyncSession, user_id: UUID, now: datetime) -> Sequence[DeviceSession]:
    devices = await session.scalars(
        select(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.last_seen_at >= now - SESSION_IDLE_LIMIT)
        .order_by(DeviceSession.last_seen_at.desc(), DeviceSession.id)
    )
    return devices.all()
