"""Invitations to join an account. The caller commits."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Membership, Role, User
from kalitka.accounts.schemas import AddressResponse
from kalitka.accounts.service import list_addresses
from kalitka.context import AppContext
from kalitka.database import acquire_transaction_lock
from kalitka.errors import AppError, NotFoundError
from kalitka.gateways.sms import SmsGateway, SmsUnavailableError
from kalitka.household.members import list_members
from kalitka.household.models import Invitation
from kalitka.household.schemas import HouseholdChangedEvent, ReceivedInvitationResponse
from kalitka.localization import Language
from kalitka.realtime.publisher import publish_event, publish_to_accounts

logger = logging.getLogger(__name__)

INVITATION_LIFETIME = timedelta(days=7)
# Members, including the holder, plus pending invitations.
MAX_HOUSEHOLD_SIZE = 10

# Kannel truncates a UCS-2 message after 70 characters.
INVITATION_TEXTS = {
    Language.ENGLISH: "You're invited to a household. Sign in to the Kalitka app to accept.",
    Language.RUSSIAN: "Вас пригласили в жильцы. Войдите в приложение Калитка, чтобы принять.",
}


class AlreadyMemberError(AppError):
    status_code = 409
    code = "already_member"


class HouseholdFullError(AppError):
    status_code = 409
    code = "household_full"


async def list_pending_invitations(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> Sequence[Invitation]:
    is_inviter_holder = exists().where(
        Membership.user_id == Invitation.inviter_id,
        Membership.account_id == Invitation.account_id,
        Membership.role == Role.HOLDER,
    )
    is_invitee_member = exists().where(
        User.phone == Invitation.phone, Membership.user_id == User.id, Membership.account_id == Invitation.account_id
    )
    invitations = await session.scalars(
        select(Invitation)
        .join(Account, Account.id == Invitation.account_id)
        .where(Invitation.expires_at > now, Account.closed_at.is_(None), is_inviter_holder, ~is_invitee_member)
        .where(*conditions)
        .order_by(Invitation.expires_at, Invitation.id)
    )
    return invitations.all()


async def create_invitation(
    session: AsyncSession, account_id: UUID, inviter_id: UUID, phone: str, now: datetime
) -> Invitation:
    """Invite `phone`, or renew its invitation."""
    await acquire_transaction_lock(session, f"household:{account_id}")
    member_phones = {member.phone for member in await list_members(session, account_id)}
    if phone in member_phones:
        raise AlreadyMemberError(f"phone belongs to a member of account_id={account_id}")
    pending_invitations = await list_pending_invitations(session, now, Invitation.account_id == account_id)
    invited_phones = {invitation.phone for invitation in pending_invitations} | {phone}
    if len(member_phones) + len(invited_phones) > MAX_HOUSEHOLD_SIZE:
        raise HouseholdFullError(
            f"account_id={account_id} has reached max_size={MAX_HOUSEHOLD_SIZE}", {"maxSize": MAX_HOUSEHOLD_SIZE}
        )

    renewed_values = {"inviter_id": inviter_id, "expires_at": now + INVITATION_LIFETIME}
    result = await session.scalars(
        insert(Invitation)
        .values(account_id=account_id, phone=phone, **renewed_values)
        .on_conflict_do_update(index_elements=[Invitation.account_id, Invitation.phone], set_=renewed_values)
        .returning(Invitation)
        .execution_options(populate_existing=True)
    )
    invitation = result.one()
    await publish_invitation_change(session, invitation)
    return invitation


async def try_send_invitation_sms(sms: SmsGateway, phone: str, language: Language) -> bool:
    try:
        await sms.send_sms(phone, INVITATION_TEXTS[language])
    except SmsUnavailableError as error:
        logger.error("invitation SMS was not sent: %s", error)
        return False
    return True


async def delete_pending_invitation(
    session: AsyncSession, invitation_id: UUID, is_accessible: ColumnElement[bool], now: datetime
) -> Invitation:
    """Delete and return the invitation. Of two simultaneous requests, the second gets `NotFoundError`."""
    pending_ids = [invitation.id for invitation in await list_pending_invitations(session, now, is_accessible)]
    invitation = await session.scalar(
        delete(Invitation).where(Invitation.id == invitation_id, Invitation.id.in_(pending_ids)).returning(Invitation)
    )
    if invitation is None:
        raise NotFoundError(f"invitation_id={invitation_id} not found")
    await publish_invitation_change(session, invitation)
    return invitation


async def publish_invitation_change(session: AsyncSession, invitation: Invitation) -> None:
    await publish_to_accounts(session, [invitation.account_id], HouseholdChangedEvent())
    if invitee_id := await session.scalar(select(User.id).where(User.phone == invitation.phone)):
        await publish_event(session, invitee_id, HouseholdChangedEvent())


async def describe_received_invitation(session: AsyncSession, invitation: Invitation) -> ReceivedInvitationResponse:
    inviter = await session.get_one(User, invitation.inviter_id)
    addresses = await list_addresses(session, [invitation.account_id])
    return ReceivedInvitationResponse(
        id=invitation.id,
        inviter_name=inviter.name,
        inviter_phone=inviter.phone,
        addresses=[AddressResponse.from_address(address) for address in addresses],
    )


async def delete_expired_invitations(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        await session.execute(delete(Invitation).where(Invitation.expires_at <= context.clock.now()))
