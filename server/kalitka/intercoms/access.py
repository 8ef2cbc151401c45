"""Which doors a user may use: those of all of their contracts that have the intercom service."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from kalitka.accounts.models import Account, Address, Membership
from kalitka.billing.subscriptions import ServiceCode, has_service
from kalitka.errors import NotFoundError
from kalitka.intercoms.models import Intercom, Panel
from kalitka.media.models import Camera

# Loads each intercom with its address, account, city, panel, camera and media node.
ACTIVE_INTERCOMS_QUERY = (
    select(Intercom)
    .join(Intercom.address)
    .join(Address.account)
    .join(Intercom.panel)
    .where(Account.closed_at.is_(None), has_service(Account.id, ServiceCode.INTERCOM))
    .options(
        contains_eager(Intercom.address).options(
            contains_eager(Address.account), joinedload(Address.city, innerjoin=True)
        ),
        contains_eager(Intercom.panel)
        .joinedload(Panel.camera, innerjoin=True)
        .joinedload(Camera.media_node, innerjoin=True),
    )
)
USER_INTERCOMS_QUERY = (
    ACTIVE_INTERCOMS_QUERY.join(Membership, Membership.account_id == Account.id)
    .where(Membership.user_id == bindparam("user_id"))
    .order_by(Address.street, Address.building, Address.flat, Panel.name)
)


async def list_user_intercoms(session: AsyncSession, user_id: UUID) -> Sequence[Intercom]:
    return (await session.scalars(USER_INTERCOMS_QUERY, {"user_id": user_id})).all()


async def get_user_intercom(session: AsyncSession, user_id: UUID, intercom_id: UUID) -> Intercom:
    for intercom in await list_user_intercoms(session, user_id):
        if intercom.id == intercom_id:
            return intercom
    raise NotFoundError(f"intercom_id={intercom_id} not found")


async def find_dialled_intercom(session: AsyncSession, panel_id: str, dial_number: str) -> Intercom | None:
    return await session.scalar(
        ACTIVE_INTERCOMS_QUERY.where(Intercom.panel_id == panel_id, Intercom.dial_number == dial_number)
    )
