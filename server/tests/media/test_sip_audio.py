from unittest.mock import ANY, Mock

import pytest
from aiortc.rtp import RtpPacket

from kalitka.media.sip.rtp import PanelAudio
from kalitka.media.sip.sdp import build_audio_answer, parse_audio_offer
from tests.media.scripted_panel import OFFER, SDP_HEADER

OFFERED_ADDRESS = ("127.0.0.1", 4000)
NAT_ADDRESS = ("127.0.0.2", 61000)
PACKET = RtpPacket(payload_type=8, payload=bytes(160))


@pytest.fixture
def rtp_socket():
    return Mock(is_closing=lambda: False, get_extra_info=lambda _name: ("127.0.0.1", 5000))


@pytest.fixture
def create_audio(rtp_socket):
    def create_audio(signalling_host):
        audio = PanelAudio(parse_audio_offer(OFFER), signalling_host)
        audio.connection_made(rtp_socket)
        audio.on_packet = Mock()
        return audio

    return create_audio


@pytest.mark.parametrize(("formats", "expected_codec"), [("8 0", "PCMA"), ("9 0 8 101", "PCMU")])
def test_offer_selects_the_panels_preferred_g711_law(formats, expected_codec):
    assert parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP {formats}\r\n").codec_name == expected_codec


def test_offer_without_g711_is_rejected():
    with pytest.raises(ValueError, match="include none of codec_names"):
        parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP 9\r\n")


def test_answer_declines_the_video_line():
    assert "m=video 0 RTP/AVP 96" in build_audio_answer(parse_audio_offer(OFFER), "127.0.0.1", 5000)


def test_answer_mirrors_the_offered_direction():
    offer = parse_audio_offer(f"{SDP_HEADER}m=audio 4000 RTP/AVP 8\r\na=sendonly\r\n")

    assert "a=recvonly" in build_audio_answer(offer, "127.0.0.1", 5000)


def test_panel_that_sends_from_another_port_gets_audio_on_the_offered_port(create_audio, rtp_socket):
    audio = create_audio(OFFERED_ADDRESS[0])
    audio.datagram_received(PACKET.serialize(), (OFFERED_ADDRESS[0], 61000))

    audio.send_packet(PACKET)

    rtp_socket.sendto.assert_called_once_with(ANY, OFFERED_ADDRESS)


def test_panel_behind_nat_gets_audio_at_the_source_of_its_first_packet(create_audio, rtp_socket):
    audio = create_audio(NAT_ADDRESS[0])
    audio.datagram_received(PACKET.serialize(), NAT_ADDRESS)
    audio.datagram_received(PACKET.serialize(), (NAT_ADDRESS[0], 61002))

    audio.send_packet(PACKET)

    rtp_socket.sendto.assert_called_once_with(ANY, NAT_ADDRESS)


def test_offered_host_that_has_sent_nothing_gets_no_audio(create_audio, rtp_socket):
    create_audio(NAT_ADDRESS[0]).send_packet(PACKET)

    rtp_socket.sendto.assert_not_called()


def test_packet_from_another_host_is_dropped(create_audio):
    audio = create_audio(OFFERED_ADDRESS[0])

    audio.datagram_received(PACKET.serialize(), ("127.0.0.3", 4000))

    audio.on_packet.assert_not_called()
