"""The SIP and RTP side of a simulated panel. It never retransmits, since loopback loses nothing."""

import asyncio
import secrets
import time
from collections import defaultdict, deque
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager, closing
from itertools import count
from typing import Literal

from aiortc.rtp import RtpPacket
from aiosipua import SipMessage, SipRequest, SipResponse
from aiosipua.dialog import Dialog, create_dialog_from_request
from aiosipua.headers import AuthCredentials, parse_auth, stringify_auth
from aiosipua.sdp import parse_sdp

from dev.video.tones import PCMA_PAYLOAD_TYPE, SAMPLE_RATE, generate_tone, measure_tone_hz
from kalitka.media.sip.digest import compute_digest_response, hash_sip_password
from kalitka.media.sip.transactions import SocketAddress
from kalitka.tasks import TaskSet

VISITOR_TONE_HZ = 440
PACKET_SAMPLES = 160
MEASURED_PACKET_COUNT = 25
RESPONSE_TIMEOUT_SECONDS = 5

PanelCallState = Literal["idle", "dialling", "ringing", "active"]


class DatagramReceiver(asyncio.DatagramProtocol):
    def __init__(self, on_datagram: Callable[[bytes], None]) -> None:
        self._on_datagram = on_datagram

    def datagram_received(self, data: bytes, addr: SocketAddress) -> None:
        self._on_datagram(data)


class SipClientSimulator:
    def __init__(self, username: str, password: str, server_address: SocketAddress) -> None:
        self.username = username
        self.password = password
        self.call_state: PanelCallState = "idle"
        self._server_address = server_address
        self._host = server_address[0]
        self._messages_by_call_id: defaultdict[str, asyncio.Queue[SipRequest | SipResponse]] = defaultdict(
            asyncio.Queue
        )
        self.received_payloads: deque[bytes] = deque(maxlen=MEASURED_PACKET_COUNT)
        self._hang_up_requested = asyncio.Event()

    @property
    def received_tone_hz(self) -> int:
        return measure_tone_hz(b"".join(self.received_payloads))

    @asynccontextmanager
    async def open_sockets(self) -> AsyncIterator[None]:
        create_endpoint, address = asyncio.get_running_loop().create_datagram_endpoint, (self._host, 0)
        self._sip_socket, _ = await create_endpoint(lambda: DatagramReceiver(self._receive_sip), address)
        self._rtp_socket, _ = await create_endpoint(lambda: DatagramReceiver(self._receive_rtp), address)
        with closing(self._sip_socket), closing(self._rtp_socket):
            yield

    async def register(self) -> int:
        """Return the final status code."""
        dialog = self._create_dialog(self.username)
        try:
            async with asyncio.timeout(RESPONSE_TIMEOUT_SECONDS):
                request = await self._send_authenticated_request(dialog, "REGISTER")
                return (await self._receive_final_response(request)).status_code
        finally:
            self._messages_by_call_id.pop(dialog.call_id, None)

    async def place_call(self, dial_number: str) -> int:
        """Return the INVITE's final status code once the call is over."""
        dialog = self._create_dialog(dial_number)
        self.call_state = "dialling"
        self._hang_up_requested.clear()
        self.received_payloads.clear()
        try:
            async with TaskSet() as tasks:
                invite = await asyncio.wait_for(
                    self._send_authenticated_request(dialog, "INVITE"), RESPONSE_TIMEOUT_SECONDS
                )
                tasks.start_task(self._hang_up_when_requested(dialog, invite))
                response = await self._receive_final_response(invite)
                if response.status_code == 200 and response.to_addr:
                    self.call_state, dialog.remote_tag = "active", response.to_addr.tag or ""
                    tasks.start_task(self._send_tone(parse_sdp(response.text).rtp_address))
                    await self._wait_for_bye(dialog)
                return response.status_code
        finally:
            self.call_state = "idle"
            self._messages_by_call_id.pop(dialog.call_id, None)

    def hang_up(self) -> None:
        self._hang_up_requested.set()

    async def _hang_up_when_requested(self, dialog: Dialog, invite: SipRequest) -> None:
        await self._hang_up_requested.wait()
        is_answered = self.call_state == "active"
        self._send_message(
            self._create_request(dialog, "BYE") if is_answered else derive_request(invite, "CANCEL", invite)
        )

    async def _wait_for_bye(self, dialog: Dialog) -> None:
        """Wait for the server's BYE, or for its response to ours."""
        while True:
            message = await self._messages_by_call_id[dialog.call_id].get()
            if message.cseq and message.cseq.method == "BYE":
                return

    async def _send_authenticated_request(self, dialog: Dialog, method: str) -> SipRequest:
        unauthenticated_request = self._create_request(dialog, method)
        self._send_message(unauthenticated_request)
        response = await self._receive_final_response(unauthenticated_request)
        challenge = parse_auth(response.get_header("WWW-Authenticate") or "").params
        request = self._create_request(dialog, method)
        authorization = build_authorization(
            self.username, self.password, challenge, method=method, uri=request.uri, client_nonce=secrets.token_hex(4)
        )
        request.set_header("Authorization", authorization)
        self._send_message(request)
        return request

    async def _receive_final_response(self, request: SipRequest) -> SipResponse:
        while True:
            response = await self._messages_by_call_id[request.call_id or ""].get()
            if not isinstance(response, SipResponse) or response.cseq != request.cseq:
                continue
            if response.status_code == 180:
                self.call_state = "ringing"
            elif response.status_code >= 200:
                if request.method == "INVITE":
                    self._send_message(derive_request(request, "ACK", response))
                return response

    async def _send_tone(self, rtp_address: SocketAddress | None) -> None:
        tone, start_time = generate_tone(VISITOR_TONE_HZ), time.monotonic()
        for index in count():
            timestamp = index * PACKET_SAMPLES
            await asyncio.sleep(start_time + timestamp / SAMPLE_RATE - time.monotonic())
            payload = tone[timestamp % SAMPLE_RATE :][:PACKET_SAMPLES]
            packet = RtpPacket(
                PCMA_PAYLOAD_TYPE, sequence_number=index % 2**16, timestamp=timestamp, ssrc=1, payload=payload
            )
            self._rtp_socket.sendto(packet.serialize(), rtp_address)

    def _create_dialog(self, remote_user: str) -> Dialog:
        return Dialog(
            call_id=secrets.token_hex(8),
            local_tag=secrets.token_hex(4),
            local_uri=f"sip:{self.username}@{self._host}",
            remote_uri=f"sip:{remote_user}@{self._host}",
        )

    def _create_request(self, dialog: Dialog, method: str) -> SipRequest:
        sip_port, rtp_port = (socket.get_extra_info("sockname")[1] for socket in (self._sip_socket, self._rtp_socket))
        request = dialog.create_request(method, via_host=self._host, via_port=sip_port)
        request.set_header("Contact", f"<sip:{self.username}@{self._host}:{sip_port}>")
        if method == "INVITE":
            request.content_type = "application/sdp"
            request.text = (
                f"v=0\r\no=- 0 0 IN IP4 {self._host}\r\ns=Panel\r\nc=IN IP4 {self._host}\r\nt=0 0\r\n"
                f"m=audio {rtp_port} RTP/AVP {PCMA_PAYLOAD_TYPE}\r\n"
            )
        return request

    def _send_message(self, message: SipMessage) -> None:
        self._sip_socket.sendto(bytes(message), self._server_address)

    def _receive_sip(self, data: bytes) -> None:
        message = SipMessage.parse(data)
        if isinstance(message, SipRequest):
            self._send_message(create_dialog_from_request(message).create_response(message, 200))
        self._messages_by_call_id[message.call_id or ""].put_nowait(message)

    def _receive_rtp(self, data: bytes) -> None:
        self.received_payloads.append(RtpPacket.parse(data).payload)


def build_authorization(
    username: str, password: str, challenge: Mapping[str, str], *, method: str, uri: str, client_nonce: str
) -> str:
    credentials = {
        "username": username,
        "realm": challenge["realm"],
        "nonce": challenge["nonce"],
        "uri": uri,
        "qop": "auth",
        "nc": "00000001",
        "cnonce": client_nonce,
    }
    credentials["response"] = compute_digest_response(hash_sip_password(username, password), method, credentials)
    return stringify_auth(AuthCredentials("Digest", credentials))


def derive_request(invite: SipRequest, method: str, to_header_source: SipMessage) -> SipRequest:
    """Build the ACK or CANCEL of `invite`, which repeats its sequence number."""
    request = SipRequest(method=method, uri=invite.uri)
    for name in ("Via", "From", "Call-ID", "Max-Forwards"):
        request.set_header(name, invite.get_header(name) or "")
    request.set_header("To", to_header_source.get_header("To") or "")
    request.set_header("CSeq", (invite.get_header("CSeq") or "").replace("INVITE", method))
    return request
