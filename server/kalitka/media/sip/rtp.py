import asyncio
from collections.abc import Callable
from typing import cast

from aiortc.rtp import RtpPacket

from kalitka.media.sip.sdp import AudioOffer
from kalitka.media.sip.transactions import SocketAddress


class PanelAudio(asyncio.DatagramProtocol):
    """Symmetric RTP: audio goes to the source of the panel's first packet, which works behind NAT."""

    def __init__(self, offer: AudioOffer, signalling_host: str) -> None:
        self.offer = offer
        self.on_packet: Callable[[RtpPacket], None] | None = None
        self._allowed_hosts = {signalling_host, offer.rtp_address[0]}
        self._latched_address: SocketAddress | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._socket = cast(asyncio.DatagramTransport, transport)
        self.port: int = transport.get_extra_info("sockname")[1]

    def datagram_received(self, data: bytes, addr: SocketAddress) -> None:
        if addr[0] not in self._allowed_hosts or self._latched_address not in (None, addr):
            return
        try:
            packet = RtpPacket.parse(data)
        except ValueError:
            return
        if packet.payload_type == self.offer.payload_type and packet.payload:
            self._latched_address = addr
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
        if not self._socket.is_closing():
            self._socket.sendto(plain_packet.serialize(), self._latched_address or self.offer.rtp_address)

    def close(self) -> None:
        self._socket.close()
