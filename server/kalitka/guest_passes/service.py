"""What a resident does with guest passes. The caller commits."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership, Role, User
from kalitka.context import AppContext
from kalitka.errors import AppError, NotFoundError
from kalitka.guest_passes.models import GuestPass, GuestPassStatus
from kalitka.guest_passes.schemas import CreateGuestPassRequest, GuestPassesChangedEvent, GuestPassResponse
from kalitka.intercoms.models import Intercom
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.tokens import hash_random_token

TOKEN_BYTE_COUNT = 16
MAX_ACTIVE_PASS_COUNT = 10
MAX_LISTED_INACTIVE_PASS_COUNT = 20
RETENTION_AFTER_EXPIRY = timedelta(days=7)


class TooManyGuestPassesError(AppError):
    status_code = 409
    code = "too_many_guest_passes"


def is_managed_by(user_id: UUID) -> ColumnElement[bool]:
    """A pass is listed and revoked by its creator and by the holder of its account."""
    held_account_ids = select(Membership.account_id).where(
        Membership.user_id == user_id, Membership.role == Role.HOLDER
    )
    return (GuestPass.creator_id == user_id) | GuestPass.account_id.in_(held_account_ids)


async def create_pass(
    session: AsyncSession, intercom: Intercom, creator_id: UUID, request: CreateGuestPassRequest, now: datetime
) -> tuple[GuestPass, str]:
    """Return the new pass and its token."""
    account_id = intercom.address.account_id
    # The row lock orders this request against the creator's other ones, and against their removal.
    if not await session.get(Membership, (creator_id, account_id), with_for_update=True):
        raise NotFoundError(f"intercom_id={intercom.id} not found")
    own_passes = await session.scalars(
        select(GuestPass).where(GuestPass.intercom_id == intercom.id, GuestPass.creator_id == creator_id)
    )
    if sum(item.get_status(now) is GuestPassStatus.ACTIVE for item in own_passes) >= MAX_ACTIVE_PASS_COUNT:
        raise TooManyGuestPassesError(
            f"user_id={creator_id} has max_count={MAX_ACTIVE_PASS_COUNT} active passes for intercom_id={intercom.id}",
            {"maxCount": MAX_ACTIVE_PASS_COUNT},
        )

    # Hexadecimal, because messengers read "_" as formatting and drop a trailing "-" from a link.
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    guest_pass = GuestPass(
        token_hash=hash_random_token(token),
        intercom_id=intercom.id,
        account_id=account_id,
        creator_id=creator_id,
        guest_name=request.guest_name,
        is_single_use=request.is_single_use,
        created_at=now,
        expires_at=now + timedelta(minutes=request.duration_minutes),
    )
    session.add(guest_pass)
    await publish_to_accounts(session, [account_id], GuestPassesChangedEvent())
    return guest_pass, token


async def list_passes(
    session: AsyncSession, intercom_id: UUID, user_id: UUID, now: datetime
) -> list[GuestPassResponse]:
    rows = await session.execute(
        select(GuestPass, User)
        .join(User, User.id == GuestPass.creator_id)
        .where(GuestPass.intercom_id == intercom_id, is_managed_by(user_id))
        .order_by(GuestPass.created_at.desc(), GuestPass.id)
    )
    passes = [GuestPassResponse.from_pass(guest_pass, creator, now) for guest_pass, creator in rows]
    active_passes = [item for item in passes if item.status is GuestPassStatus.ACTIVE]
    inactive_passes = [item for item in passes if item.status is not GuestPassStatus.ACTIVE]
    return active_passes + inactive_passes[:MAX_LISTED_INACTIVE_PASS_COUNT]


async def revoke_pass(session: AsyncSession, pass_id: UUID, user_id: UUID) -> None:
    account_id = await session.scalar(
        delete(GuestPass).where(GuestPass.id == pass_id, is_managed_by(user_id)).returning(GuestPass.account_id)
    )
    if account_id is None:
        raise NotFoundError(f"pass_id={pass_id} not found")
    await publish_to_accounts(session, [account_id], GuestPassesChangedEvent())


async def delete_old_passes(context: AppContext) -> None:
    cutoff = context.clock.now() - RETENTION_AFTER_EXPIRY
    async with context.create_session.begin() as session:
        await session.execute(delete(GuestPass).where(GuestPass.expires_at < cutoff))
