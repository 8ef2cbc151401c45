"""Negotiates G.711 audio with a panel. Video comes over RTSP, so every other media line is declined."""

from collections.abc import Sequence
from dataclasses import dataclass
from ipaddress import IPv4Address

from aiosipua.sdp import SdpMessage, parse_sdp

from kalitka.media.sip.transactions import SocketAddress, validate_port

CODEC_NAME_BY_PAYLOAD_TYPE = {"0": "PCMU", "8": "PCMA"}
G711_CODEC_NAMES = tuple(CODEC_NAME_BY_PAYLOAD_TYPE.values())
OPPOSITE_DIRECTIONS = {"sendonly": "recvonly", "recvonly": "sendonly"}


@dataclass(frozen=True)
class AudioOffer:
    sdp: SdpMessage
    rtp_address: SocketAddress
    payload_type: int
    codec_name: str


def parse_audio_offer(text: str, codec_names: Sequence[str] = G711_CODEC_NAMES) -> AudioOffer:
    """Choose the one of `codec_names` that the panel prefers, or raise `ValueError`."""
    sdp = parse_sdp(text)
    if sdp.audio is None or sdp.rtp_address is None or sdp.audio.proto != "RTP/AVP":
        raise ValueError("offer has no RTP/AVP audio line")
    host, port = sdp.rtp_address
    for payload_type in sdp.audio.formats:
        codec_name = CODEC_NAME_BY_PAYLOAD_TYPE.get(payload_type, "")
        if codec_name in codec_names:
            return AudioOffer(sdp, (str(IPv4Address(host)), validate_port(port)), int(payload_type), codec_name)
    raise ValueError(f"formats={sdp.audio.formats} include none of codec_names={codec_names}")


def build_audio_answer(offer: AudioOffer, host: str, rtp_port: int, version: int = 1) -> str:
    lines = ["v=0", f"o=- {rtp_port} {version} IN IP4 {host}", "s=Kalitka", f"c=IN IP4 {host}", "t=0 0"]
    for media in offer.sdp.media:
        if media is offer.sdp.audio:
            lines += [
                f"m=audio {rtp_port} RTP/AVP {offer.payload_type}",
                f"a=rtpmap:{offer.payload_type} {offer.codec_name}/8000",
                "a=ptime:20",
                f"a={OPPOSITE_DIRECTIONS.get(media.direction, media.direction)}",
            ]
        else:
            lines.append(f"m={media.media} 0 {media.proto} {' '.join(media.formats)}")
    return "\r\n".join(lines) + "\r\n"
