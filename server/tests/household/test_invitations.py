import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select, update

from kalitka.accounts.models import Account, Membership, Role
from kalitka.accounts.service import add_member, get_or_create_user
from kalitka.calls.lifecycle import start_call
from kalitka.gateways.sms import SmsUnavailableError
from kalitka.household.invitations import INVITATION_TEXTS, delete_expired_invitations
from kalitka.household.models import Invitation

INVITEE_PHONE = "+79125550177"


@pytest.fixture
def invite_phone(client):
    return lambda phone=INVITEE_PHONE: client.post("/household/invitations", json={"phone": phone})


@pytest.fixture
async def invitee(context):
    async with context.create_session.begin() as session:
        return await get_or_create_user(session, INVITEE_PHONE, context.clock.now())


@pytest.fixture
async def invitee_client(sign_in, invitee):
    return await sign_in(invitee)


@pytest.fixture
async def invitation_id(invite_phone):
    return (await invite_phone()).json()["id"]


@pytest.fixture
def accept_invitation(invitation_id, invitee_client):
    return lambda: invitee_client.post(f"/invitations/{invitation_id}/accept")


async def test_sms_goes_to_the_normalized_phone(invite_phone, gateways):
    await invite_phone("8 (912) 555-01-77")

    assert [message.phone for message in gateways.sms.messages] == [INVITEE_PHONE]


@pytest.mark.parametrize("text", INVITATION_TEXTS.values())
def test_sms_text_fits_one_ucs2_message(text):
    assert len(text) <= 70


async def test_sms_failure_is_reported_with_the_saved_invitation(invite_phone, gateways):
    gateways.sms.send_sms = AsyncMock(side_effect=SmsUnavailableError("unavailable"))

    response = await invite_phone()

    assert (response.status_code, response.json()["isSmsSent"]) == (201, False)


async def test_invitee_sees_the_inviter_and_the_address(invitation_id, invitee_client):
    [invitation] = (await invitee_client.get("/invitations")).json()

    assert (invitation["inviterName"], invitation["addresses"][0]["street"]) == ("Anna Sokolova", "Linden St")


async def test_signed_in_invitee_gets_an_event(invite_phone, invitee_client, connect_events):
    connection = await connect_events(invitee_client)

    await invite_phone()

    assert await connection.receive_event("household_changed")


async def test_pending_invitation_grants_no_door(invitation_id, invitee_client):
    assert (await invitee_client.get("/intercoms")).json() == []


async def test_accepting_adds_a_restricted_member(accept_invitation, invitee_client):
    await accept_invitation()

    user = (await invitee_client.get("/me")).json()
    assert (user["role"], user["restrictedBilling"]) == ("member", True)


async def test_call_rings_from_the_address_that_is_not_selected(invite_phone, create_flat, sign_in, context):
    own_flat = await create_flat()
    own_client = await sign_in(own_flat.holder)
    invitation = (await invite_phone(own_flat.holder.phone)).json()
    (await own_client.post(f"/invitations/{invitation['id']}/accept")).raise_for_status()

    async with context.create_session.begin() as session:
        call = await start_call(session, context.settings, own_flat.intercoms[0], context.clock.now())

    assert (await own_client.get("/me")).json()["accountId"] != str(own_flat.account.id)
    assert (await own_client.get("/calls/current")).json()["id"] == str(call.id)


async def test_another_user_cannot_accept(invitation_id, neighbour_client):
    assert (await neighbour_client.post(f"/invitations/{invitation_id}/accept")).status_code == 404


async def test_another_holder_cannot_cancel(invitation_id, neighbour_client):
    assert (await neighbour_client.delete(f"/household/invitations/{invitation_id}")).status_code == 404


async def test_declined_invitation_leaves_the_holders_list(invitation_id, invitee_client, client):
    await invitee_client.post(f"/invitations/{invitation_id}/decline")

    assert (await client.get("/household")).json()["invitations"] == []


async def test_cancelled_invitation_cannot_be_accepted(invitation_id, accept_invitation, client):
    await client.delete(f"/household/invitations/{invitation_id}")

    assert (await accept_invitation()).status_code == 404


async def test_invitation_expires_after_7_days(accept_invitation, clock):
    clock.advance(days=7)

    assert (await accept_invitation()).status_code == 404


async def test_inviting_again_renews_the_invitation(accept_invitation, invite_phone, clock):
    clock.advance(days=7)

    await invite_phone()

    assert (await accept_invitation()).status_code == 204


async def test_invitation_to_a_closed_contract_cannot_be_accepted(accept_invitation, execute_statement, clock):
    await execute_statement(update(Account).values(closed_at=clock.now()))

    assert (await accept_invitation()).status_code == 404


async def test_invitation_from_a_former_holder_cannot_be_accepted(accept_invitation, execute_statement):
    await execute_statement(update(Membership).values(role=Role.MEMBER))

    assert (await accept_invitation()).status_code == 404


async def test_removed_member_cannot_rejoin_with_an_unanswered_invitation(
    accept_invitation, invitee, client, flat, context
):
    async with context.create_session.begin() as session:
        await add_member(session, flat.account.id, invitee.id, context.clock.now())

    await client.delete(f"/household/members/{invitee.id}")

    assert (await accept_invitation()).status_code == 404


async def test_member_cannot_invite(member_client):
    response = await member_client.post("/household/invitations", json={"phone": INVITEE_PHONE})

    assert response.json()["code"] == "holder_required"


async def test_member_sees_no_sent_invitations(invitation_id, member_client):
    assert (await member_client.get("/household")).json()["invitations"] == []


async def test_existing_member_is_not_invited(invite_phone, flat):
    assert (await invite_phone(flat.member.phone)).json()["code"] == "already_member"


async def test_invalid_phone_is_refused(invite_phone):
    assert (await invite_phone("12345")).json()["code"] == "invalid_phone"


async def test_parallel_invitations_stop_at_10_people(invite_phone, client):
    await asyncio.gather(*(invite_phone(f"+7912555020{index}") for index in range(10)))

    household = (await client.get("/household")).json()
    assert len(household["members"]) + len(household["invitations"]) == 10


async def test_account_sends_at_most_20_invitations_a_day(invite_phone, gateways):
    for _ in range(21):
        await invite_phone()

    assert len(gateways.sms.messages) == 20


async def test_job_deletes_only_expired_invitations(invite_phone, context, clock, execute_statement):
    await invite_phone("+79125550178")
    clock.advance(days=7)
    await invite_phone()

    await delete_expired_invitations(context)

    assert (await execute_statement(select(Invitation.phone))).scalars().all() == [INVITEE_PHONE]
