import asyncio
from types import SimpleNamespace
from unittest.mock import AsyncMock

from kalitka.media.room import aiortc_hooks
from kalitka.media.room.peer import RoomPeer
from tests.support.servers import wait_until


async def receive_frame(receiver):
    return await asyncio.wait_for(receiver.track.recv(), 30)


async def test_video_arrives_before_answer(camera_stream, sip_call, join_room):
    phone = await join_room(sip_call.details["roomToken"])

    assert (await receive_frame(phone.video)).width == 320


async def test_panel_audio_arrives_after_answer_with_the_camera_down(sip_call, join_room, client):
    phone = await join_room(sip_call.details["roomToken"])

    await client.post(f"/calls/{sip_call.id}/answer")

    assert any(bytes((await receive_frame(phone.audio)).planes[0]))


async def test_phone_audio_reaches_the_panel_after_answer(sip_call, sip_panel, join_room, client):
    await join_room(sip_call.details["roomToken"])

    await client.post(f"/calls/{sip_call.id}/answer")

    assert await wait_until(lambda: sip_panel.received_payloads)


async def test_phone_that_did_not_answer_gets_no_audio(sip_call, join_room, member_client):
    ringing_phone = await join_room(sip_call.details["roomToken"])
    answering_phone = await join_room((await member_client.get("/calls/current")).json()["roomToken"])

    await member_client.post(f"/calls/{sip_call.id}/answer")
    await receive_frame(answering_phone.audio)

    assert ringing_phone.audio.getSynchronizationSources() == []


async def test_room_token_ends_with_the_call(sip_call, join_room, client):
    await client.post(f"/calls/{sip_call.id}/decline")

    assert (await join_room(sip_call.details["roomToken"])).response.json()["code"] == "call_ended"


async def test_join_that_the_end_of_the_call_interrupts_returns_call_ended(sip_call, join_room, node, monkeypatch):
    answer_offer = RoomPeer.answer_offer

    async def end_call_and_answer_offer(*arguments):
        await node.rooms.interrupt_calls()
        return await answer_offer(*arguments)

    monkeypatch.setattr(RoomPeer, "answer_offer", end_call_and_answer_offer)

    assert (await join_room(sip_call.details["roomToken"])).response.json()["code"] == "call_ended"


async def test_sign_out_during_a_conversation_ends_the_sip_call(sip_call, sip_panel, join_room, client):
    await join_room(sip_call.details["roomToken"])
    await client.post(f"/calls/{sip_call.id}/answer")
    await wait_until(lambda: sip_panel.call_state == "active")

    await client.post("/auth/sign-out")

    assert await wait_until(lambda: sip_panel.call_state == "idle")


async def test_answer_has_candidates_on_the_configured_address_only(sip_call, join_room):
    answer_sdp = (await join_room(sip_call.details["roomToken"])).response.json()["sdp"]

    assert {line.split()[4] for line in answer_sdp.splitlines() if line.startswith("a=candidate")} == {"127.0.0.1"}


async def test_offer_with_a_data_channel_is_refused(sip_call, media_client):
    body = {"roomToken": sip_call.details["roomToken"], "sdp": "v=0\r\nm=application 9 UDP/DTLS/SCTP webrtc\r\n"}

    assert (await media_client.post("/rooms/join", json=body)).status_code == 422


async def test_pacer_delays_a_burst_of_video_packets(camera_stream, sip_call, join_room, monkeypatch):
    pacer_asyncio = SimpleNamespace(sleep=AsyncMock())
    monkeypatch.setattr(aiortc_hooks, "asyncio", pacer_asyncio)
    monkeypatch.setattr(aiortc_hooks, "PACING_BYTES_PER_SECOND", 1000)
    phone = await join_room(sip_call.details["roomToken"])

    await receive_frame(phone.video)

    pacer_asyncio.sleep.assert_awaited()
