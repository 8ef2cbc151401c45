"""Per-device sessions and their tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Membership, User
from kalitka.auth.models import DeviceSession
from kalitka.context import AppContext
from kalitka.errors import UnauthenticatedError
from kalitka.realtime.events import SessionRevokedEvent
from kalitka.realtime.publisher import publish_event
from kalitka.tokens import SignedToken

SESSION_IDLE_LIMIT = timedelta(days=180)
LAST_SEEN_RESOLUTION = timedelta(hours=1)

# The selected account's membership sorts first; without one, the oldest membership does.
RESIDENT_QUERY = (
    select(DeviceSession, User, Membership, Account)
    .join(User, User.id == DeviceSession.user_id)
    .outerjoin(Membership, Membership.user_id == User.id)
    .outerjoin(Account, Account.id == Membership.account_id)
    .where(DeviceSession.id == bindparam("device_id"))
    .order_by(
        Membership.account_id.is_distinct_from(DeviceSession.selected_account_id),
        Membership.created_at,
        Membership.account_id,
    )
    .limit(1)
)


class SessionToken(SignedToken):
    audience = "session"

    device_id: UUID


@dataclass(frozen=True)
class Resident:
    """The caller of a request. `membership` and `account` are the selected ones, or None without a contract."""

    device: DeviceSession
    user: User
    membership: Membership | None
    account: Account | None


async def create_session_token(session: AsyncSession, context: AppContext, user: User, device_name: str) -> str:
    now = context.clock.now()
    device = DeviceSession(user_id=user.id, device_name=device_name, created_at=now, last_seen_at=now)
    session.add(device)
    await session.flush()
    return SessionToken(device_id=device.id).sign(context.settings.secret_key)


async def authenticate_resident(session: AsyncSession, context: AppContext, token: str) -> Resident:
    now = context.clock.now()
    device_id = SessionToken.verify(token, context.settings.secret_key, now).device_id
    row = (await session.execute(RESIDENT_QUERY, {"device_id": device_id})).first()
    if row is None:
        raise UnauthenticatedError(f"session with device_id={device_id} was revoked")
    resident = Resident(*row)
    idle_duration = now - resident.device.last_seen_at
    if idle_duration > SESSION_IDLE_LIMIT:
        raise UnauthenticatedError(f"session with device_id={device_id} has expired")
    if idle_duration > LAST_SEEN_RESOLUTION:
        resident.device.last_seen_at = now
        await session.commit()
    return resident


async def revoke_session(session: AsyncSession, device_id: UUID) -> None:
    """Invalidate the device's tokens and close its `/ws` connection. The caller commits."""
    await session.execute(delete(DeviceSession).where(DeviceSession.id == device_id))
    await publish_event(session, device_id, SessionRevokedEvent())
