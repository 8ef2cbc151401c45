"""Checks a viewer's access in the database, since a token outlives a revocation."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Membership
from kalitka.archive.window import get_archive_start
from kalitka.auth.models import DeviceSession
from kalitka.errors import ForbiddenError
from kalitka.intercoms.access import ACTIVE_INTERCOMS_QUERY
from kalitka.intercoms.models import Intercom
from kalitka.media.context import MediaContext
from kalitka.media.urls import MediaToken

GRANT_CACHE_LIFETIME = timedelta(seconds=1)
VIEWABLE_INTERCOM_QUERY = (
    ACTIVE_INTERCOMS_QUERY.join(Membership, Membership.account_id == Account.id)
    .join(DeviceSession, DeviceSession.user_id == Membership.user_id)
    .where(DeviceSession.id == bindparam("device_id"), Intercom.id == bindparam("intercom_id"))
)


@dataclass(frozen=True)
class CameraGrant:
    device_id: UUID
    camera_id: UUID
    # None if the viewer may watch live video only.
    archive_start: datetime | None


async def find_viewable_intercom(session: AsyncSession, device_id: UUID, intercom_id: UUID) -> Intercom | None:
    return await session.scalar(VIEWABLE_INTERCOM_QUERY, {"device_id": device_id, "intercom_id": intercom_id})


async def authorize_media_token(context: MediaContext, signed_token: str) -> CameraGrant:
    now = context.clock.now()
    token = MediaToken.verify(signed_token, context.settings.secret_key, now)
    async with context.create_session() as session:
        if token.intercom_id is None:
            has_contract = exists().where(
                DeviceSession.id == token.device_id, Membership.user_id == DeviceSession.user_id
            )
            if await session.scalar(select(has_contract)):
                return CameraGrant(token.device_id, token.camera_id, archive_start=None)
        elif intercom := await find_viewable_intercom(session, token.device_id, token.intercom_id):
            return CameraGrant(token.device_id, intercom.panel.camera_id, get_archive_start(intercom, now))
    raise ForbiddenError(f"device_id={token.device_id} no longer has access to camera_id={token.camera_id}")


class GrantCache:
    """Reuses each successful check for up to `GRANT_CACHE_LIFETIME`."""

    def __init__(self, context: MediaContext) -> None:
        self._context = context
        self._grants_by_token: dict[str, CameraGrant] = {}
        self._cleared_at = context.clock.now()

    async def get_grant(self, signed_token: str) -> CameraGrant:
        now = self._context.clock.now()
        if abs(now - self._cleared_at) >= GRANT_CACHE_LIFETIME:
            self._grants_by_token, self._cleared_at = {}, now
        if signed_token not in self._grants_by_token:
            self._grants_by_token[signed_token] = await authorize_media_token(self._context, signed_token)
        return self._grants_by_token[signed_token]
