"""Lists and removes the members of an account. The caller commits."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Address, Membership, Role, User
from kalitka.auth.models import DeviceSession
from kalitka.calls.lifecycle import finish_calls
from kalitka.calls.models import Call, CallDelivery, CallEndReason
from kalitka.context import AppContext
from kalitka.errors import AppError, NotFoundError
from kalitka.household.models import Invitation
from kalitka.household.schemas import HouseholdChangedEvent, MemberResponse
from kalitka.intercoms.models import Intercom
from kalitka.media.requests import SyncCallRequest, notify_media_nodes
from kalitka.realtime.events import AccessChangedEvent, MembershipEndedEvent
from kalitka.realtime.publisher import publish_event, publish_to_accounts


class HolderImmutableError(AppError):
    status_code = 409
    code = "holder_immutable"


async def list_members(session: AsyncSession, account_id: UUID) -> list[MemberResponse]:
    """List the holder first, then the members in the order in which they joined."""
    rows = await session.execute(
        select(Membership.user_id, User.name, User.phone, Membership.role, Membership.restricted_billing)
        .join(User)
        .where(Membership.account_id == account_id)
        .order_by(Membership.role != Role.HOLDER, Membership.created_at, User.phone)
    )
    return [MemberResponse.model_validate(row) for row in rows]


async def lock_non_holder_membership(session: AsyncSession, account_id: UUID, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (user_id, account_id), with_for_update=True)
    if membership is None:
        raise NotFoundError(f"user_id={user_id} is not a member of account_id={account_id}")
    if membership.role is Role.HOLDER:
        raise HolderImmutableError(f"user_id={user_id} is the holder of account_id={account_id}")
    return membership


async def end_membership(session: AsyncSession, context: AppContext, membership: Membership) -> None:
    """End all of a user's access to an account. Their guest passes go with the row, by cascade."""
    # An unanswered invitation would let someone who joined with the contract's code join again.
    phone = select(User.phone).where(User.id == membership.user_id).scalar_subquery()
    await session.execute(
        delete(Invitation).where(Invitation.account_id == membership.account_id, Invitation.phone == phone)
    )
    await session.delete(membership)
    await session.flush()
    await disconnect_from_calls(session, context, membership)
    await publish_event(session, membership.user_id, AccessChangedEvent())
    await publish_event(session, membership.user_id, MembershipEndedEvent())
    await publish_to_accounts(session, [membership.account_id], HouseholdChangedEvent())


async def disconnect_from_calls(session: AsyncSession, context: AppContext, membership: Membership) -> None:
    device_ids = select(DeviceSession.id).where(DeviceSession.user_id == membership.user_id)
    call_ids = await session.scalars(
        select(Call.id)
        .join(Intercom)
        .join(Address)
        .where(Address.account_id == membership.account_id, Call.ended_at.is_(None))
    )
    for call_id in call_ids:
        is_answered_by_user = (Call.id == call_id) & Call.answered_device_id.in_(device_ids)
        await finish_calls(
            session, context.settings, is_answered_by_user, CallEndReason.INTERRUPTED, context.clock.now()
        )
        # Otherwise these devices would count as ringing, and another member's Decline would not end the call.
        await session.execute(
            delete(CallDelivery).where(CallDelivery.call_id == call_id, CallDelivery.device_id.in_(device_ids))
        )
        await notify_media_nodes(session, SyncCallRequest(call_id=call_id))
