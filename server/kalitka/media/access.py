"""Re-checks a viewer's access on every media request, so that a revocation takes effect at once."""

from dataclasses import dataclass
from datetime import datetime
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
