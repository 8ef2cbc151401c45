import pytest
from aiortc import RTCBundlePolicy, RTCConfiguration, RTCPeerConnection

from kalitka.accounts.service import add_member
from kalitka.calls.service import expire_calls
from tests.support.servers import wait_until


@pytest.fixture
def remove_member(client, flat):
    async def remove_member():
        (await client.delete(f"/household/members/{flat.member.id}")).raise_for_status()

    return remove_member


@pytest.fixture
async def call(ring_flat, member_client):
    """A call that is ringing on the member's phone."""
    await ring_flat()
    return (await member_client.get("/calls/current")).json()


@pytest.fixture
async def pass_url(member_client, intercom):
    body = {"isSingleUse": False, "durationMinutes": 60}
    return (await member_client.post(f"/intercoms/{intercom.id}/guest-passes", json=body)).json()["url"]


@pytest.fixture
async def offer_sdp():
    phone = RTCPeerConnection(RTCConfiguration(iceServers=[], bundlePolicy=RTCBundlePolicy.MAX_BUNDLE))
    phone.addTransceiver("audio", "sendrecv")
    phone.addTransceiver("video", "recvonly")
    yield (await phone.createOffer()).sdp
    await phone.close()


async def get_latest_call_state(client):
    return (await client.get("/events")).json()["items"][0]["call"]["state"]


async def test_removal_revokes_door_access(remove_member, member_client, intercom):
    await remove_member()

    assert (await member_client.post(f"/intercoms/{intercom.id}/open")).status_code == 404


async def test_removal_hides_events(call, remove_member, member_client):
    await remove_member()

    assert (await member_client.get("/events")).json()["items"] == []


async def test_removal_closes_the_websocket_with_4403(remove_member, member_client, connect_events):
    connection = await connect_events(member_client)

    await remove_member()

    assert await connection.wait_for_close_code() == 4403


async def test_removed_member_is_told_to_reread(remove_member, member_client, connect_events):
    connection = await connect_events(member_client)

    await remove_member()

    assert await connection.receive_event("access_changed")


async def test_reconnected_websocket_gets_nothing_of_the_account(
    call, remove_member, client, member_client, intercom, connect_events, context, clock
):
    await remove_member()
    connection = await connect_events(member_client)

    clock.advance(seconds=60)
    await expire_calls(context)
    await client.post(f"/intercoms/{intercom.id}/open")

    await member_client.post("/auth/sign-out")
    assert await connection.receive_events_through("session_revoked") == [{"type": "session_revoked"}]


async def test_removal_revokes_a_stream_in_progress(camera_stream, remove_member, member_client, media_client):
    live_url = (await member_client.get("/intercoms")).json()[0]["liveUrl"]
    (await media_client.get(live_url)).raise_for_status()

    await remove_member()

    assert (await media_client.get(live_url)).status_code == 403


async def test_removal_stops_a_ringing_call_on_that_phone(call, remove_member, member_client):
    await remove_member()

    assert (await member_client.get("/calls/current")).json() is None


async def test_call_keeps_ringing_for_the_holder(call, remove_member, client):
    await remove_member()

    assert await get_latest_call_state(client) == "ringing"


async def test_decline_does_not_wait_for_the_removed_members_phone(call, remove_member, client):
    await remove_member()

    await client.post(f"/calls/{call['id']}/decline")

    assert await get_latest_call_state(client) == "ended"


async def test_removal_ends_the_members_conversation(call, remove_member, client, member_client):
    await member_client.post(f"/calls/{call['id']}/answer")

    await remove_member()

    assert await get_latest_call_state(client) == "ended"


async def test_removal_disconnects_the_phone_from_the_room(
    node, offer_sdp, remove_member, member_client, media_client, intercom
):
    room_token = (await member_client.post(f"/intercoms/{intercom.id}/test-call")).json()["roomToken"]
    await media_client.post("/rooms/join", json={"roomToken": room_token, "sdp": offer_sdp})
    [room] = node.rooms.rooms.values()
    assert room.peers

    await remove_member()

    assert await wait_until(lambda: not room.peers, timeout_seconds=10)


async def test_removal_revokes_guest_passes(pass_url, remove_member, anonymous_client):
    await remove_member()

    assert (await anonymous_client.post(pass_url)).status_code == 404


async def test_rejoining_does_not_restore_guest_passes(pass_url, remove_member, anonymous_client, flat, context):
    await remove_member()

    async with context.create_session.begin() as session:
        await add_member(session, flat.account.id, flat.member.id, context.clock.now())

    assert (await anonymous_client.post(pass_url)).status_code == 404


async def test_removal_keeps_the_members_other_contract(remove_member, member_client, flat, create_flat, context):
    other_account = (await create_flat()).account
    async with context.create_session.begin() as session:
        await add_member(session, other_account.id, flat.member.id, context.clock.now())

    await remove_member()

    assert (await member_client.get("/me")).json()["accountId"] == str(other_account.id)
