from contextlib import AsyncExitStack
from types import SimpleNamespace

import pytest
from aiortc import AudioStreamTrack, RTCBundlePolicy, RTCConfiguration, RTCPeerConnection, RTCSessionDescription

from kalitka.calls.lifecycle import start_call
from kalitka.tasks import TaskSet
from tests.support.servers import wait_until


@pytest.fixture
def ring_flat(context, intercom):
    """Store and publish a call that has no media node and no SIP dialog."""

    async def ring_flat():
        async with context.create_session.begin() as session:
            return await start_call(session, context.settings, intercom, context.clock.now())

    return ring_flat


@pytest.fixture
def wait_for_current_call(client):
    async def get_current_call():
        return (await client.get("/calls/current")).json()

    return lambda: wait_until(get_current_call)


@pytest.fixture
async def sip_call(sip_panel, flat, wait_for_current_call):
    """A ringing SIP call: `details` as the holder sees it, and `result`, a task with the final status code."""
    async with TaskSet() as tasks:
        result = tasks.start_task(sip_panel.place_call(flat.logins.flat_number))
        details = await wait_for_current_call()
        yield SimpleNamespace(id=details["id"], details=details, result=result)


@pytest.fixture
async def join_room(media_client):
    """Join as the app does, and return the response and the two receivers."""
    async with AsyncExitStack() as stack:

        async def join_room(room_token, microphone_track=None):
            phone = RTCPeerConnection(RTCConfiguration(iceServers=[], bundlePolicy=RTCBundlePolicy.MAX_BUNDLE))
            stack.push_async_callback(phone.close)
            audio = phone.addTransceiver(microphone_track or AudioStreamTrack(), "sendrecv")
            video = phone.addTransceiver("video", "recvonly")
            await phone.setLocalDescription(await phone.createOffer())
            response = await media_client.post(
                "/rooms/join", json={"roomToken": room_token, "sdp": phone.localDescription.sdp}
            )
            if response.is_success:
                await phone.setRemoteDescription(RTCSessionDescription(response.json()["sdp"], "answer"))
            return SimpleNamespace(response=response, audio=audio.receiver, video=video.receiver)

        yield join_room
