"""One phone's WebRTC connection to a room."""

from collections.abc import Callable

from aiortc import RTCBundlePolicy, RTCConfiguration, RTCPeerConnection, RTCRtpSender, RTCSessionDescription
from aiortc.exceptions import InvalidAccessError, InvalidStateError, OperationError
from aiortc.rtcrtpparameters import RTCRtpCodecCapability
from aiortc.rtp import RtpPacket

from kalitka.calls.service import CallEndedError
from kalitka.config import MediaSettings
from kalitka.errors import ValidationFailedError
from kalitka.media.ingest.gop_cache import GopCache
from kalitka.media.room.aiortc_hooks import intercept_rtp_packets, pace_video_packets
from kalitka.media.room.tracks import CameraTrack, PanelAudioTrack


class RoomPeer:
    def __init__(self, gop_cache: GopCache | None, codec_name: str, on_audio: Callable[[RtpPacket], None]) -> None:
        # Without an explicit empty list, aiortc contacts a public STUN server.
        self._connection = RTCPeerConnection(RTCConfiguration(iceServers=[], bundlePolicy=RTCBundlePolicy.MAX_BUNDLE))
        self._camera_track = CameraTrack(gop_cache) if gop_cache else None
        self.audio_track = PanelAudioTrack()
        # Both legs use the panel's G.711 law, so audio is forwarded without decoding.
        audio = self._connection.addTransceiver(self.audio_track, "sendrecv")
        audio.setCodecPreferences(select_codecs("audio", codec_name))
        intercept_rtp_packets(audio.receiver, on_audio)

    async def answer_offer(self, offer_sdp: str, settings: MediaSettings) -> str:
        # A phone without an H.264 decoder still gets audio.
        video = None
        if self._camera_track and "H264/90000" in offer_sdp:
            video = self._connection.addTransceiver(self._camera_track, "sendonly")
            video.setCodecPreferences(select_codecs("video", "H264", "rtx"))
        try:
            await self._connection.setRemoteDescription(RTCSessionDescription(sanitize_offer(offer_sdp), "offer"))
            await self._connection.setLocalDescription(await self._connection.createAnswer())
        except InvalidStateError as error:
            raise CallEndedError("the room closed during the join") from error
        except (ValueError, LookupError, AssertionError, InvalidAccessError, OperationError) as error:
            raise ValidationFailedError(f"sdp is not an acceptable offer: {error}") from error
        if video:
            pace_video_packets(video.sender.transport)
        # Behind one-to-one NAT the candidates must name the public address.
        answer_sdp = self._connection.localDescription.sdp
        return answer_sdp.replace(f" {settings.media_bind_address} ", f" {settings.advertised_address} ")

    async def close(self) -> None:
        await self._connection.close()
        if self._camera_track:
            self._camera_track.stop()


def select_codecs(kind: str, *names: str) -> list[RTCRtpCodecCapability]:
    codecs = RTCRtpSender.getCapabilities(kind).codecs
    return [codec for name in names for codec in codecs if codec.name == name]


def sanitize_offer(offer_sdp: str) -> str:
    """Drop the candidates, so that the node sends packets only to an address that has contacted it."""
    lines = offer_sdp.splitlines()
    media_kinds = sorted(line.split(" ")[0] for line in lines if line.startswith("m="))
    if media_kinds != ["m=audio", "m=video"]:
        raise ValueError("expected exactly one audio and one video section")
    return "".join(f"{line}\r\n" for line in lines if not line.startswith(("a=candidate", "a=end-of-candidates")))
