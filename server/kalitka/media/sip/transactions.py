"""SIP transactions over UDP (RFC 3261, section 17): duplicate detection, retransmission and CANCEL."""

import asyncio
import logging
from collections import Counter
from collections.abc import Callable
from typing import NamedTuple, cast

from aiosipua import SipMessage, SipRequest, SipResponse
from aiosipua.dialog import create_dialog_from_request
from aiosipua.headers import Via

logger = logging.getLogger(__name__)

SocketAddress = tuple[str, int]

DEFAULT_SIP_PORT = 5060
T1_SECONDS = 0.5
T2_SECONDS = 4.0
TRANSACTION_TIMEOUT_SECONDS = 64 * T1_SECONDS
MAX_DATAGRAM_BYTES = 8192
MAX_HEADER_VALUE_COUNT = 128
MAX_TRANSACTIONS_PER_HOST = 2000
MAX_TRANSACTION_COUNT = 20_000


class TransactionKey(NamedTuple):
    """Unlike the Via branch, this key also matches the ACK of a 2xx response to its INVITE."""

    host: str
    call_id: str
    sequence_number: int
    method: str


def parse_datagram(data: bytes) -> SipRequest | SipResponse:
    """Raise `ValueError` for a datagram that is malformed or would take too much memory as a transaction."""
    if len(data) > MAX_DATAGRAM_BYTES:
        raise ValueError(f"datagram exceeds max_bytes={MAX_DATAGRAM_BYTES}")
    message = SipMessage.parse(data)
    if sum(len(values) for _, values in message.headers.items()) > MAX_HEADER_VALUE_COUNT:
        raise ValueError(f"message exceeds max_header_value_count={MAX_HEADER_VALUE_COUNT}")
    return message


def validate_port(port: int) -> int:
    if not 0 < port < 2**16:
        raise ValueError(f"port={port} is out of range")
    return port


def get_reply_address(via: Via, source_address: SocketAddress) -> SocketAddress:
    """A client may listen on another port than it sends from (section 18.2.2), unless it is behind NAT."""
    if "rport" in via.params or via.host != source_address[0]:
        return source_address
    return via.host, validate_port(via.port or DEFAULT_SIP_PORT)


def get_transaction_key(message: SipMessage, address: SocketAddress) -> TransactionKey:
    if not (message.call_id and message.cseq and message.via and message.from_addr and message.to_addr):
        raise ValueError("message lacks one of Call-ID, CSeq, Via, From and To")
    return TransactionKey(address[0], message.call_id, message.cseq.seq, message.cseq.method)


class ServerTransaction:
    """A received request. A retransmission of it gets the latest response again."""

    def __init__(self, transport: "SipTransport", request: SipRequest, address: SocketAddress) -> None:
        # RFC 3581: tell a client behind NAT which address its request came from.
        top_via, *other_vias = request.via
        top_via.received = address[0]
        if "rport" in top_via.params:
            top_via.rport = str(address[1])
        request.via = [top_via, *other_vias]

        self.transport = transport
        self.request = request
        self.address = get_reply_address(top_via, address)
        self.key = get_transaction_key(request, address)
        self.dialog = create_dialog_from_request(request)
        # aiosipua reverses the routes, whose order a server must keep (section 12.1.1).
        self.dialog.route_set = request.get_header_values("Record-Route")
        self.is_completed = False
        self.on_cancel: Callable[[], None] | None = None
        self._last_response: bytes | None = None

    def send_response(self, status_code: int, headers: dict[str, str] | None = None, sdp: str | None = None) -> None:
        """Send a response, unless a final one has been sent."""
        if self.is_completed:
            return
        response = self.dialog.create_response(self.request, status_code)
        for route in self.dialog.route_set:
            response.add_header("Record-Route", route)
        for name, value in (headers or {}).items():
            response.set_header(name, value)
        if sdp:
            response.content_type, response.text = "application/sdp", sdp

        # A client stops retransmitting its INVITE after a provisional response, so from then on we must.
        needs_retransmission = status_code >= 200 and self._last_response is not None
        self._last_response = bytes(response)
        if needs_retransmission:
            self.transport.send_until_acknowledged(self.key, self._last_response, self.address)
        else:
            self.resend_response()
        if status_code >= 200:
            self.is_completed = True
            self.transport.schedule_removal(self.key)

    def resend_response(self) -> None:
        if self._last_response:
            self.transport.send_datagram(self._last_response, self.address)


class SipTransport(asyncio.DatagramProtocol):
    """Calls `on_request` once for each new request other than ACK and CANCEL. It must send a final response."""

    def __init__(self, on_request: Callable[[ServerTransaction], None]) -> None:
        self._on_request = on_request
        self._loop = asyncio.get_running_loop()
        self._transactions: dict[TransactionKey, ServerTransaction] = {}
        self._transaction_count_by_host: Counter[str] = Counter()
        self._retransmission_timers: dict[TransactionKey, asyncio.TimerHandle] = {}

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._socket = cast(asyncio.DatagramTransport, transport)

    def datagram_received(self, data: bytes, addr: SocketAddress) -> None:
        try:
            self._dispatch_message(parse_datagram(data), addr)
        except ValueError as error:
            logger.debug("dropped a malformed datagram from host=%s: %s", addr[0], error)

    def send_request(self, request: SipRequest, address: SocketAddress) -> None:
        self.send_until_acknowledged(get_transaction_key(request, address), bytes(request), address)

    def send_datagram(self, data: bytes, address: SocketAddress) -> None:
        if not self._socket.is_closing():
            self._socket.sendto(data, address)

    def send_until_acknowledged(self, key: TransactionKey, data: bytes, address: SocketAddress) -> None:
        deadline = self._loop.time() + TRANSACTION_TIMEOUT_SECONDS

        def send_and_reschedule(interval_seconds: float) -> None:
            self.stop_retransmission(key)
            self.send_datagram(data, address)
            if self._loop.time() + interval_seconds < deadline:
                next_interval = min(2 * interval_seconds, T2_SECONDS)
                timer = self._loop.call_later(interval_seconds, send_and_reschedule, next_interval)
                self._retransmission_timers[key] = timer

        send_and_reschedule(T1_SECONDS)

    def stop_retransmission(self, key: TransactionKey) -> None:
        if timer := self._retransmission_timers.pop(key, None):
            timer.cancel()

    def schedule_removal(self, key: TransactionKey) -> None:
        self._loop.call_later(TRANSACTION_TIMEOUT_SECONDS, self._remove_transaction, key)

    def _remove_transaction(self, key: TransactionKey) -> None:
        del self._transactions[key]
        self._transaction_count_by_host[key.host] -= 1
        if not self._transaction_count_by_host[key.host]:
            del self._transaction_count_by_host[key.host]

    def _dispatch_message(self, message: SipRequest | SipResponse, address: SocketAddress) -> None:
        key = get_transaction_key(message, address)
        if isinstance(message, SipResponse):
            if message.status_code >= 200:
                self.stop_retransmission(key)
        elif message.method == "ACK":
            self.stop_retransmission(key._replace(method="INVITE"))
        elif key in self._transactions:
            self._transactions[key].resend_response()
        elif self._has_capacity(key.host):
            transaction = self._transactions[key] = ServerTransaction(self, message, address)
            self._transaction_count_by_host[key.host] += 1
            if message.method == "CANCEL":
                self._cancel_invite(transaction)
            else:
                self._on_request(transaction)

    def _has_capacity(self, host: str) -> bool:
        return (
            len(self._transactions) < MAX_TRANSACTION_COUNT
            and self._transaction_count_by_host[host] < MAX_TRANSACTIONS_PER_HOST
        )

    def _cancel_invite(self, cancel: ServerTransaction) -> None:
        invite = self._transactions.get(cancel.key._replace(method="INVITE"))
        cancel.send_response(200 if invite else 481)
        if invite and not invite.is_completed:
            invite.send_response(487)
            if invite.on_cancel:
                invite.on_cancel()
