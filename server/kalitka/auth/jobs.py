from sqlalchemy import delete

from kalitka.auth.models import DeviceSession, VerificationCode, VerificationFailure
from kalitka.auth.sessions import SESSION_IDLE_LIMIT
from kalitka.context import AppContext


async def delete_expired_credentials(context: AppContext) -> None:
    now = context.clock.now()
    async with context.create_session.begin() as session:
        await session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
        await session.execute(delete(VerificationFailure).where(VerificationFailure.expires_at <= now))
        await session.execute(delete(DeviceSession).where(DeviceSession.last_seen_at < now - SESSION_IDLE_LIMIT))
