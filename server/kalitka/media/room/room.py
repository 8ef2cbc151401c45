import asyncio
from functools import partial
from uuid import UUID

from aiortc.rtp import RtpPacket

from kalitka.config import MediaSettings
from kalitka.media.ingest.gop_cache import GopCache
from kalitka.media.room.peer import RoomPeer
from kalitka.media.sip.dialog import PanelDialog

TEST_CALL_CODEC_NAME = "PCMA"


class Room:
    """The media of one call. Every phone gets video; only the phone that answered exchanges audio."""

    def __init__(self, gop_cache: GopCache | None, dialog: PanelDialog | None) -> None:
        self.dialog = dialog
        self.peers: dict[UUID, RoomPeer] = {}
        self._gop_cache = gop_cache
        self._answered_device_id: UUID | None = None
        if dialog:
            dialog.audio.on_packet = self._forward_panel_audio

    async def add_peer(self, device_id: UUID, offer_sdp: str, settings: MediaSettings) -> str:
        """Return the answer SDP. A phone that joins again, after a network change, replaces its connection."""
        codec_name = self.dialog.audio.offer.codec_name if self.dialog else TEST_CALL_CODEC_NAME
        previous_peer = self.peers.get(device_id)
        peer = self.peers[device_id] = RoomPeer(
            self._gop_cache, codec_name, partial(self._forward_phone_audio, device_id)
        )
        try:
            return await peer.answer_offer(offer_sdp, settings)
        finally:
            if previous_peer:
                await previous_peer.close()

    async def remove_peer(self, device_id: UUID) -> None:
        if peer := self.peers.pop(device_id, None):
            await peer.close()

    def connect_audio(self, answered_device_id: UUID) -> None:
        self._answered_device_id = answered_device_id
        if self.dialog:
            self.dialog.answer_call()

    async def close(self) -> None:
        await asyncio.gather(*map(self.remove_peer, list(self.peers)))

    def _forward_panel_audio(self, packet: RtpPacket) -> None:
        if self._answered_device_id in self.peers:
            self.peers[self._answered_device_id].audio_track.add_packet(packet)

    def _forward_phone_audio(self, device_id: UUID, packet: RtpPacket) -> None:
        if self.dialog and device_id == self._answered_device_id:
            self.dialog.audio.send_packet(packet)
