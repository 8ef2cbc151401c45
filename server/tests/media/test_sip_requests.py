"""Requests that real panels send and the simulated panel does not."""

import pytest
from aiosipua.sdp import parse_sdp

from tests.media.scripted_panel import OFFER, SDP_HEADER, build_request, connect_scripted_panel

CONTACT = "<sip:entrance@127.0.0.1:5062>"
REGISTER = build_request("REGISTER")


@pytest.fixture
async def scripted_panel(node, intercom):
    async with connect_scripted_panel(node, intercom) as panel:
        yield panel


@pytest.fixture
async def first_answer(scripted_panel):
    return (await scripted_panel.start_answered_call()).text


@pytest.fixture
def send_in_dialog(scripted_panel):
    return lambda method, body="": scripted_panel.send_request(build_request(method, body, is_in_dialog=True))


async def test_registration_may_be_refreshed_with_the_same_digest(scripted_panel):
    await scripted_panel.send_request(REGISTER, client_nonce="constant")

    assert (await scripted_panel.send_request(REGISTER, client_nonce="constant")).status_code == 200


async def test_invite_with_a_used_digest_is_challenged_again(scripted_panel):
    invite = build_request("INVITE", OFFER)
    await scripted_panel.send_request(invite, client_nonce="constant")

    assert (await scripted_panel.send_request(invite, client_nonce="constant")).status_code == 401


async def test_removing_an_old_contact_keeps_the_new_one_registered(scripted_panel):
    response = await scripted_panel.send_request(REGISTER.replace(CONTACT, f"<sip:old@127.0.0.1>;expires=0, {CONTACT}"))

    assert response.get_header_values("Contact") == [f"{CONTACT};expires=60"]


async def test_removing_all_contacts_lists_none(scripted_panel):
    response = await scripted_panel.send_request(REGISTER.replace(CONTACT, "*").replace("Expires: 60", "Expires: 0"))

    assert (response.status_code, response.contact) == (200, [])


@pytest.mark.parametrize(("method", "expected_status_code"), [("OPTIONS", 200), ("MESSAGE", 405), ("BYE", 481)])
async def test_request_outside_a_call_gets_a_final_response(scripted_panel, method, expected_status_code):
    assert (await scripted_panel.send_request(build_request(method))).status_code == expected_status_code


async def test_invite_with_compact_headers_rings(scripted_panel):
    invite = build_request("INVITE", OFFER)
    for name, compact_name in {"Via": "v", "From": "f", "To": "t", "Call-ID": "i", "Contact": "m"}.items():
        invite = invite.replace(f"\n{name}:", f"\n{compact_name}:")

    assert (await scripted_panel.send_request(invite)).status_code == 180


async def test_invite_without_an_offer_gets_488(scripted_panel):
    assert (await scripted_panel.send_request(build_request("INVITE"))).status_code == 488


async def test_reinvite_does_not_answer_a_ringing_call(scripted_panel, send_in_dialog):
    await scripted_panel.send_request(build_request("INVITE", OFFER))

    assert (await send_in_dialog("INVITE", OFFER)).status_code == 500


@pytest.mark.parametrize("body", [OFFER, ""], ids=["same offer", "no offer"])
async def test_session_refresh_repeats_the_first_answer(first_answer, send_in_dialog, body):
    assert (await send_in_dialog("INVITE", body)).text == first_answer


@pytest.mark.parametrize("method", ["UPDATE", "INFO", "OPTIONS"])
async def test_keep_alive_during_a_call_gets_200_without_a_body(first_answer, send_in_dialog, method):
    response = await send_in_dialog(method)

    assert (response.status_code, response.text) == (200, "")


@pytest.mark.parametrize("method", ["INVITE", "UPDATE"])
async def test_new_offer_moves_the_audio(first_answer, send_in_dialog, scripted_panel, method):
    await send_in_dialog(method, OFFER.replace("audio 4000", "audio 4010"))

    assert scripted_panel.dialogs[0].audio.offer.rtp_address == ("127.0.0.1", 4010)


async def test_new_offer_gets_the_next_version_of_the_answer(first_answer, send_in_dialog):
    answer = parse_sdp((await send_in_dialog("INVITE", f"{SDP_HEADER}m=audio 4000 RTP/AVP 8\r\n")).text)

    assert (answer.origin.session_version, [media.media for media in answer.media]) == ("2", ["audio"])


async def test_new_offer_keeps_the_codec_that_the_phone_uses(first_answer, send_in_dialog):
    response = await send_in_dialog("INVITE", OFFER.replace("AVP 8", "AVP 0 8"))

    assert parse_sdp(response.text).audio.formats == ["8"]


async def test_new_offer_without_that_codec_gets_488(first_answer, send_in_dialog):
    assert (await send_in_dialog("INVITE", OFFER.replace("AVP 8", "AVP 0"))).status_code == 488


async def test_bye_follows_the_recorded_route_in_order(first_answer, scripted_panel):
    scripted_panel.dialogs[0].end_call()

    routes = scripted_panel.received_messages[-1].get_header_values("Route")
    assert routes == ["<sip:first@127.0.0.1;lr>", "<sip:second@127.0.0.1;lr>"]
