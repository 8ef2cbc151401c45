from unittest.mock import Mock

import pytest

from kalitka.media.sip.digest import NonceIssuer
from kalitka.media.sip.sdp import build_audio_answer, parse_audio_offer
from kalitka.media.sip.transactions import SipTransport
from tests.support.servers import wait_until

PANEL_ADDRESS = ("127.0.0.1", 5062)
SDP_HEADER = "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"


def build_request(method):
    return (
        f"{method} sip:48@127.0.0.1 SIP/2.0\r\nVia: SIP/2.0/UDP 127.0.0.1;branch=z9hG4bK1\r\n"
        f"From: <sip:panel@127.0.0.1>;tag=1\r\nTo: <sip:48@127.0.0.1>\r\nCall-ID: 1\r\nCSeq: 1 {method}\r\n\r\n"
    ).encode()


@pytest.fixture
def transactions():
    return []


@pytest.fixture
def sent_status_codes():
    return []


@pytest.fixture
async def transport(transactions, sent_status_codes):
    transport = SipTransport(transactions.append)
    transport.connection_made(
        Mock(is_closing=lambda: False, sendto=lambda data, _address: sent_status_codes.append(int(data.split()[1])))
    )
    return transport


@pytest.fixture
def ringing_invite(transport, transactions):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)
    transactions[0].send_response(180)
    return transactions[0]


async def test_duplicate_invite_starts_no_second_call(transport, ringing_invite, transactions):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)

    assert transactions == [ringing_invite]


async def test_duplicate_invite_gets_the_same_response(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("INVITE"), PANEL_ADDRESS)

    assert sent_status_codes == [180, 180]


async def test_unacknowledged_final_response_is_retransmitted(ringing_invite, sent_status_codes):
    ringing_invite.send_response(486)

    assert await wait_until(lambda: sent_status_codes.count(486) >= 2)


async def test_cancel_terminates_the_invite(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("CANCEL"), PANEL_ADDRESS)

    assert sent_status_codes == [180, 200, 487]


async def test_cancel_from_another_host_gets_481(transport, ringing_invite, sent_status_codes):
    transport.datagram_received(build_request("CANCEL"), ("127.0.0.2", 5062))

    assert sent_status_codes == [180, 481]


def test_digest_response_is_accepted_once():
    nonces = NonceIssuer()

    assert [nonces.consume_response("digest"), nonces.consume_response("digest")] == [True, False]


@pytest.mark.parametrize(("formats", "expected_codec"), [("8 0", "PCMA"), ("9 0 8 101", "PCMU")])
def test_offer_selects_the_panels_preferred_g711_law(formats, expected_codec):
    assert parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP {formats}\r\n").codec_name == expected_codec


def test_offer_without_g711_is_rejected():
    with pytest.raises(ValueError, match="neither PCMU nor PCMA"):
        parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP 9\r\n")


def test_answer_declines_the_video_line():
    offer = parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP 8\r\nm=video 4002 RTP/AVP 96\r\n")

    assert "m=video 0 RTP/AVP 96" in build_audio_answer(offer, "127.0.0.1", 5000)
