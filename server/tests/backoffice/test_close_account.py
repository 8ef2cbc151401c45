import pytest
from sqlalchemy import select

from kalitka.internet.models import BlockReason, InternetControl

NEXT_TENANT_PHONE = "+79125550999"


@pytest.fixture
def close_account(operator_client, flat):
    return lambda: operator_client.post(f"/operator/accounts/{flat.logins.contract_no}/close")


async def test_member_cannot_open_door(close_account, member_client, intercom):
    await close_account()

    assert (await member_client.post(f"/intercoms/{intercom.id}/open")).status_code == 404


async def test_holder_has_no_contract_after_signing_in_again(close_account, flat, sign_in_by_phone):
    await close_account()

    client = await sign_in_by_phone(flat.holder.phone)

    assert (await client.get("/me")).json()["contracts"] == []


async def test_connected_phone_is_notified(close_account, member_client, connect_events):
    connection = await connect_events(member_client)

    await close_account()

    assert await connection.receive_event("access_changed")


async def test_connection_is_closed(close_account, member_client, connect_events):
    connection = await connect_events(member_client)

    await close_account()

    assert await connection.wait_for_close_code() == 4403


async def test_ringing_call_ends_on_phone(close_account, ring_flat, client, connect_events):
    await ring_flat()
    connection = await connect_events(client)

    await close_account()

    events = await connection.receive_events_through("access_changed")
    assert [event["call"] for event in events if "call" in event][-1]["endReason"] == "interrupted"


async def test_guest_pass_no_longer_opens_door(close_account, client, intercom, anonymous_client, gateways):
    body = {"guestName": "Plumber", "isSingleUse": False, "durationMinutes": 60}
    guest_pass = (await client.post(f"/intercoms/{intercom.id}/guest-passes", json=body)).json()
    await close_account()

    await anonymous_client.post(guest_pass["url"])

    assert gateways.door_relay.pulse_count == 0


async def test_internet_is_blocked(close_account, execute_statement):
    await close_account()

    result = await execute_statement(select(InternetControl.enforced_reason))

    assert result.scalar_one() is BlockReason.NO_SERVICE


async def test_next_tenant_gets_dial_number(close_account, save_account, list_doors, flat):
    await close_account()

    await save_account("77-1", holderPhone=NEXT_TENANT_PHONE)

    assert await list_doors("77-1") == [("entrance", flat.logins.flat_number)]


async def test_tenant_saved_before_closing_gets_dial_number(close_account, save_account, list_doors, flat):
    await save_account("77-1", holderPhone=NEXT_TENANT_PHONE)

    await close_account()

    assert await list_doors("77-1") == [("entrance", flat.logins.flat_number)]


async def test_next_tenant_sees_no_earlier_events(close_account, save_account, sign_in_by_phone, client, intercom):
    (await client.post(f"/intercoms/{intercom.id}/open")).raise_for_status()
    await close_account()
    (await save_account("77-1", holderPhone=NEXT_TENANT_PHONE)).raise_for_status()

    tenant_client = await sign_in_by_phone(NEXT_TENANT_PHONE)

    assert (await tenant_client.get("/events")).json()["items"] == []


async def test_closed_contract_cannot_be_saved_again(close_account, save_account, flat):
    await close_account()

    response = await save_account(flat.logins.contract_no)

    assert "is closed" in response.json()["message"]


async def test_closing_is_idempotent(close_account):
    await close_account()

    assert (await close_account()).status_code == 204
