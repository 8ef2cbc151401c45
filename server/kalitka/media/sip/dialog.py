import asyncio

from kalitka.config import MediaSettings
from kalitka.media.sip.rtp import PanelAudio
from kalitka.media.sip.sdp import build_audio_answer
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
        self._answer_sdp = build_audio_answer(audio.offer, self._host, audio.port)
        self._is_answered = False

    def start_ringing(self) -> None:
        self._invite.on_cancel = self.ended.set
        self._invite.send_response(180, self._contact_header)

    def answer_call(self) -> None:
        if not self._invite.is_completed:
            self._is_answered = True
            self._invite.send_response(200, self._contact_header, self._answer_sdp)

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
        """Answer a request inside the dialog. A re-INVITE refreshes the session and keeps its media."""
        if transaction.request.method == "INVITE":
            transaction.send_response(200, self._contact_header, self._answer_sdp)
            return
        transaction.send_response(200)
        if transaction.request.method == "BYE":
            self._invite.transport.stop_retransmission(self._invite.key)
            self._invite.send_response(487)
            self.ended.set()
