"""Damaged SIP, SDP and RTP go straight to the protocol objects, whose socket is a mock."""

from unittest.mock import Mock

from hypothesis import given
from hypothesis import strategies as st

from kalitka.media.sip.rtp import PanelAudio
from kalitka.media.sip.sdp import build_audio_answer, parse_audio_offer
from kalitka.media.sip.server import SipServer
from kalitka.media.sip.transactions import SipTransport
from tests.contract.fuzzing import build_fuzz_settings, limit_memory, mutate_text
from tests.media.scripted_panel import OFFER, PANEL_ADDRESS

HEADERS = (
    "Via: SIP/2.0/UDP 127.0.0.1:5062;branch=z9hG4bK1;rport\r\nRecord-Route: <sip:127.0.0.1;lr>\r\n"
    'From: "Door" <sip:entrance@127.0.0.1>;tag=1\r\nTo: <sip:48@127.0.0.1>\r\nCall-ID: 1\r\nCSeq: 1 {method}\r\n'
    'Contact: <sip:entrance@127.0.0.1:5062>;expires=60\r\nAuthorization: Digest username="entrance", nonce="1-2-3"\r\n'
    "Content-Length: 0\r\n\r\n"
)
MESSAGES = [
    "SIP/2.0 200 OK\r\n" + HEADERS.format(method="BYE"),
    *(
        f"{method} sip:48@127.0.0.1 SIP/2.0\r\n" + HEADERS.format(method=method)
        for method in ("INVITE", "REGISTER", "CANCEL", "BYE", "ACK", "OPTIONS")
    ),
]

fuzz_settings = build_fuzz_settings(example_count=200)
sip_datagrams = st.one_of([mutate_text(message).map(str.encode) for message in MESSAGES]) | st.binary(max_size=200)
# The first byte has version 2 with any padding, extension and CSRC bits; the second has the offered payload type.
rtp_datagrams = st.builds(
    lambda flags, remainder: bytes([0x80 | flags, 8]) + remainder, st.integers(0, 0x3F), st.binary(max_size=100)
)


async def deliver_sip_datagram(provider, datagram):
    """Return the transport once the server has handled `datagram` and every timer has fired."""
    transactions = []
    transport = SipTransport(transactions.append)
    transport._loop = Mock()
    transport.connection_made(Mock(is_closing=lambda: False))
    transport.datagram_received(datagram, PANEL_ADDRESS)
    for transaction in transactions:
        await SipServer(provider.media_app.state.node.context, Mock())._respond_to_request(transaction)
    for timer in transport._loop.call_later.call_args_list:
        _delay_seconds, callback, *arguments = timer.args
        callback(*arguments)
    return transport


@fuzz_settings
@given(datagram=sip_datagrams)
async def test_damaged_sip_datagram_leaves_no_transaction(provider, datagram):
    with limit_memory():
        transport = await deliver_sip_datagram(provider, datagram)

    assert (transport._transactions, transport._transaction_count_by_host) == ({}, {})


@fuzz_settings
@given(text=mutate_text(OFFER))
def test_damaged_offer_is_answered_in_its_codec_or_refused(text):
    with limit_memory():
        try:
            offer = parse_audio_offer(text)
        except ValueError:
            return

    assert parse_audio_offer(build_audio_answer(offer, "127.0.0.1", 5000)).codec_name == offer.codec_name


@fuzz_settings
@given(datagram=rtp_datagrams | st.binary(max_size=100))
def test_damaged_rtp_packet_is_forwarded_with_audio_or_dropped(datagram):
    packets = []
    audio = PanelAudio(parse_audio_offer(OFFER), PANEL_ADDRESS[0])
    audio.on_packet = packets.append

    with limit_memory():
        audio.datagram_received(datagram, PANEL_ADDRESS)

    assert all(packet.payload_type == 8 and packet.payload for packet in packets)
