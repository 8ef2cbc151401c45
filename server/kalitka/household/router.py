from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kalitka.accounts.identifiers import normalize_phone
from kalitka.accounts.service import add_member
from kalitka.auth.dependencies import CurrentAccount, CurrentResident, HeldAccount
from kalitka.context import Context, DbSession
from kalitka.household import invitations, members
from kalitka.household.models import Invitation
from kalitka.household.schemas import (
    HouseholdChangedEvent,
    HouseholdResponse,
    InviteMemberRequest,
    InviteMemberResponse,
    ReceivedInvitationResponse,
    SentInvitationResponse,
    UpdateMemberRequest,
)
from kalitka.localization import RequestLanguage
from kalitka.rate_limits import enforce_rate_limit
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_event, publish_to_accounts

DAILY_INVITATIONS_PER_ACCOUNT = 20

router = APIRouter(tags=["household"])


@router.get("/household")
async def get_household(
    account: CurrentAccount, resident: CurrentResident, session: DbSession, context: Context
) -> HouseholdResponse:
    sent_invitations = await invitations.list_pending_invitations(
        session, context.clock.now(), Invitation.account_id == account.id, Invitation.inviter_id == resident.user.id
    )
    return HouseholdResponse(
        members=await members.list_members(session, account.id),
        invitations=[SentInvitationResponse.model_validate(invitation) for invitation in sent_invitations],
    )


@router.patch("/household/members/{user_id}", status_code=204)
async def update_member(user_id: UUID, body: UpdateMemberRequest, account: HeldAccount, session: DbSession) -> None:
    membership = await members.lock_non_holder_membership(session, account.id, user_id)
    membership.restricted_billing = body.restricted_billing
    await publish_event(session, user_id, AccessChangedEvent())
    await publish_to_accounts(session, [account.id], HouseholdChangedEvent())
    await session.commit()


@router.delete("/household/members/{user_id}", status_code=204)
async def remove_member(user_id: UUID, account: HeldAccount, session: DbSession, context: Context) -> None:
    membership = await members.lock_non_holder_membership(session, account.id, user_id)
    await members.end_membership(session, context, membership)
    await session.commit()


@router.delete("/me/contracts/{account_id}", status_code=204)
async def leave_household(account_id: UUID, resident: CurrentResident, session: DbSession, context: Context) -> None:
    """The path names the account, so that a repeated request cannot leave the next selected one."""
    membership = await members.lock_non_holder_membership(session, account_id, resident.user.id)
    await members.end_membership(session, context, membership)
    await session.commit()


@router.post("/household/invitations", status_code=201)
async def invite_member(
    body: InviteMemberRequest,
    account: HeldAccount,
    resident: CurrentResident,
    language: RequestLanguage,
    session: DbSession,
    context: Context,
) -> InviteMemberResponse:
    """Invite a phone number and tell it by SMS. Inviting it again renews the invitation."""
    now = context.clock.now()
    phone = normalize_phone(body.phone, context.settings.phone_regions)
    await enforce_rate_limit(session, f"invite:{account.id}", DAILY_INVITATIONS_PER_ACCOUNT, timedelta(days=1), now)
    invitation = await invitations.create_invitation(session, account.id, resident.user.id, phone, now)
    await session.commit()
    is_sms_sent = await invitations.try_send_invitation_sms(context.gateways.sms, phone, language)
    return InviteMemberResponse(
        id=invitation.id, phone=phone, expires_at=invitation.expires_at, is_sms_sent=is_sms_sent
    )


@router.delete("/household/invitations/{invitation_id}", status_code=204)
async def cancel_invitation(invitation_id: UUID, account: HeldAccount, session: DbSession, context: Context) -> None:
    is_from_account = Invitation.account_id == account.id
    await invitations.delete_pending_invitation(session, invitation_id, is_from_account, context.clock.now())
    await session.commit()


@router.get("/invitations")
async def list_received_invitations(
    resident: CurrentResident, session: DbSession, context: Context
) -> list[ReceivedInvitationResponse]:
    is_for_user = Invitation.phone == resident.user.phone
    return [
        await invitations.describe_received_invitation(session, invitation)
        for invitation in await invitations.list_pending_invitations(session, context.clock.now(), is_for_user)
    ]


@router.post("/invitations/{invitation_id}/accept", status_code=204)
async def accept_invitation(
    invitation_id: UUID, resident: CurrentResident, session: DbSession, context: Context
) -> None:
    """Join the account as a restricted member and select it."""
    now = context.clock.now()
    is_for_user = Invitation.phone == resident.user.phone
    invitation = await invitations.delete_pending_invitation(session, invitation_id, is_for_user, now)
    await add_member(session, invitation.account_id, resident.user.id, now)
    resident.device.selected_account_id = invitation.account_id
    await publish_event(session, resident.user.id, AccessChangedEvent())
    await session.commit()


@router.post("/invitations/{invitation_id}/decline", status_code=204)
async def decline_invitation(
    invitation_id: UUID, resident: CurrentResident, session: DbSession, context: Context
) -> None:
    is_for_user = Invitation.phone == resident.user.phone
    await invitations.delete_pending_invitation(session, invitation_id, is_for_user, context.clock.now())
    await session.commit()
