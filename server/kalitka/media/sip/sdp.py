"""Negotiates G.711 audio with a panel. Video comes over RTSP, so every other media line is declined."""

from dataclasses import dataclass
from ipaddress import IPv4Address

from aiosipua.sdp import SdpMessage, parse_sdp

from kalitka.media.sip.transactions import SocketAddress

CODEC_NAME_BY_PAYLOAD_TYPE = {"0": "PCMU", "8": "PCMA"}


@dataclass(frozen=True)
class AudioOffer:
    sdp: SdpMessage
    rtp_address: SocketAddress
    payload_type: int
    codec_name: str


def parse_audio_offer(text: str) -> AudioOffer:
    """Choose the panel's preferred G.711 law, or raise `ValueError`."""
    sdp = parse_sdp(text)
    if sdp.audio is None or sdp.rtp_address is None or sdp.audio.proto != "RTP/AVP":
        raise ValueError("offer has no RTP/AVP audio line")
    host, port = sdp.rtp_address
    if not 0 < port < 2**16:
        raise ValueError(f"audio port={port} is out of range")
    for payload_type in sdp.audio.formats:
        if codec_name := CODEC_NAME_BY_PAYLOAD_TYPE.get(payload_type):
            return AudioOffer(sdp, (str(IPv4Address(host)), port), int(payload_type), codec_name)
    raise ValueError(f"formats={sdp.audio.formats} include neither PCMU nor PCMA")


def build_audio_answer(offer: AudioOffer, host: str, rtp_port: int) -> str:
    lines = ["v=0", f"o=- {rtp_port} 1 IN IP4 {host}", "s=Kalitka", f"c=IN IP4 {host}", "t=0 0"]
    for media in offer.sdp.media:
        if media is offer.sdp.audio:
            lines += [
                f"m=audio {rtp_port} RTP/AVP {offer.payload_type}",
                f"a=rtpmap:{offer.payload_type} {offer.codec_name}/8000",
                "a=ptime:20",
                "a=sendrecv",
            ]
        else:
            lines.append(f"m={media.media} 0 {media.proto} {' '.join(media.formats)}")
    return "\r\n".join(lines) + "\r\n"
