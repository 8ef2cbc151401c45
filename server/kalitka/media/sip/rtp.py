import asyncio
from collections.abc import Callable
from typing import cast

from aiortc.rtp import RtpPacket

from kalitka.media.sip.sdp import AudioOffer
from kalitka.media.sip.transactions import SocketAddress


class PanelAudio(asyncio.DatagramProtocol):
    """One call's RTP socket. It sends only to a host that has sent the call's SIP or RTP.

    Audio goes to the offered address or, for a panel behind NAT, to the source of its first packet.
    """

    def __init__(self, offer: AudioOffer, signalling_host: str) -> None:
        self.on_packet: Callable[[RtpPacket], None] | None = None
        self._signalling_host = signalling_host
        self.apply_offer(offer)

    def apply_offer(self, offer: AudioOffer) -> None:
        self.offer = offer
        self._destination = offer.rtp_address if offer.rtp_address[0] == self._signalling_host else None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._socket = cast(asyncio.DatagramTransport, transport)
        self.port: int = transport.get_extra_info("sockname")[1]

    def datagram_received(self, data: bytes, addr: SocketAddress) -> None:
        is_from_offered_host = addr[0] == self.offer.rtp_address[0]
        is_from_nat = addr[0] == self._signalling_host and self._destination in (None, addr)
        if not (is_from_offered_host or is_from_nat):
            return
        try:
            packet = RtpPacket.parse(data)
        except ValueError:
            return
        if packet.payload_type == self.offer.payload_type and packet.payload:
            self._destination = self.offer.rtp_address if is_from_offered_host else addr
            if self.on_packet:
                self.on_packet(packet)

    def send_packet(self, packet: RtpPacket) -> None:
        """Forward a phone's packet without its WebRTC header extensions."""
        plain_packet = RtpPacket(
            payload_type=self.offer.payload_type,
            marker=packet.marker,
            sequence_number=packet.sequence_number,
            timestamp=packet.timestamp,
            ssrc=packet.ssrc,
            payload=packet.payload,
        )
        if self._destination and not self._socket.is_closing():
            self._socket.sendto(plain_packet.serialize(), self._destination)

    def close(self) -> None:
        self._socket.close()
