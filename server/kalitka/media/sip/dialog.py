import asyncio

from kalitka.config import MediaSettings
from kalitka.media.sip.rtp import PanelAudio
from kalitka.media.sip.sdp import build_audio_answer, parse_audio_offer
from kalitka.media.sip.transactions import ServerTransaction

TEMPORARILY_UNAVAILABLE = 480
BUSY_HERE = 486


class PanelDialog:
    """The SIP side of one call from a panel."""

    def __init__(self, invite: ServerTransaction, audio: PanelAudio, settings: MediaSettings) -> None:
        self.audio = audio
        self.ended = asyncio.Event()
        self.local_tag = invite.dialog.local_tag
        self._invite = invite
        self._host, self._port = settings.advertised_address, settings.sip_port
        self._contact_header = {"Contact": f"<sip:kalitka@{self._host}:{self._port}>"}
        self._sdp_version = 1
        self._is_answered = False

    def start_ringing(self) -> None:
        self._invite.on_cancel = self.ended.set
        self._invite.send_response(180, self._contact_header)

    def answer_call(self) -> None:
        if not self._invite.is_completed:
            self._is_answered = True
            self._send_answer(self._invite)

    def end_call(self, unanswered_status_code: int = TEMPORARILY_UNAVAILABLE) -> None:
        if self.ended.is_set():
            return
        self.ended.set()
        if self._is_answered:
            bye = self._invite.dialog.create_request("BYE", via_host=self._host, via_port=self._port)
            self._invite.transport.send_request(bye, self._invite.address)
        else:
            self._invite.send_response(unanswered_status_code)

    def handle_request(self, transaction: ServerTransaction) -> None:
        """Answer a request inside the dialog."""
        request = transaction.request
        if request.method == "INVITE" or (request.method == "UPDATE" and request.body):
            self._update_session(transaction)
            return
        transaction.send_response(200)
        if request.method == "BYE":
            self._invite.transport.stop_retransmission(self._invite.key)
            self._invite.send_response(487)
            self.ended.set()

    def _update_session(self, transaction: ServerTransaction) -> None:
        """Refresh the session or apply a new offer. The codec is fixed, because the phones have negotiated it."""
        if not self._is_answered:
            # RFC 3261, section 14.2: the first offer has no answer yet.
            transaction.send_response(500, {"Retry-After": "5"})
            return
        offer_sdp = transaction.request.text
        try:
            offer = parse_audio_offer(offer_sdp, [self.audio.offer.codec_name]) if offer_sdp else self.audio.offer
        except ValueError:
            transaction.send_response(488)
            return
        if offer != self.audio.offer:
            self.audio.apply_offer(offer)
            self._sdp_version += 1
        self._send_answer(transaction)

    def _send_answer(self, transaction: ServerTransaction) -> None:
        sdp = build_audio_answer(self.audio.offer, self._host, self.audio.port, self._sdp_version)
        transaction.send_response(200, self._contact_header, sdp)
