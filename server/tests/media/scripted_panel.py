"""A panel that sends SIP text to a server whose socket is a mock, so that no address in the text is contacted."""

import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import replace
from unittest.mock import Mock

from aiosipua import SipMessage
from aiosipua.headers import parse_auth

from dev.panels.sip_client import build_authorization
from dev.ports import find_free_port
from kalitka.media.sip.server import SipServer
from tests.support.panels import SIP_PASSWORD

PANEL_ADDRESS = ("127.0.0.1", 5062)
SDP_HEADER = "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nb=AS:64\r\nt=0 0\r\n"
OFFER = (
    f"{SDP_HEADER}m=audio 4000 RTP/AVP 8 101\r\na=rtpmap:8 PCMA/8000\r\na=fmtp:101 0-16\r\nm=video 4002 RTP/AVP 96\r\n"
)


def build_request(method, body="", *, is_in_dialog=False):
    """Return a template. `ScriptedPanel` fills in DIAL_NUMBER, DIALOG_TAG and SEQUENCE_NUMBER."""
    return (
        f"{method} sip:DIAL_NUMBER@127.0.0.1 SIP/2.0\r\n"
        "Via: SIP/2.0/UDP 127.0.0.1:5062;branch=z9hG4bK-SEQUENCE_NUMBER;rport\r\n"
        "Record-Route: <sip:first@127.0.0.1;lr>, <sip:second@127.0.0.1;lr>\r\n"
        'From: "Door" <sip:entrance@127.0.0.1>;tag=1\r\n'
        f"To: <sip:DIAL_NUMBER@127.0.0.1>{';tag=DIALOG_TAG' if is_in_dialog else ''}\r\n"
        f"Call-ID: 1\r\nCSeq: SEQUENCE_NUMBER {method}\r\n"
        f"Contact: <sip:entrance@127.0.0.1:5062>\r\nExpires: 60\r\n\r\n{body}"
    )


class ScriptedPanel:
    def __init__(self, transport, intercom, dialogs):
        # The server's side of each call.
        self.dialogs = dialogs
        # Without retransmissions, whose timing varies.
        self.received_messages = []
        self.transactions = transport._transactions.values()
        self._transport = transport
        self._intercom = intercom
        # High enough that a damaged request does not take the number of a later one.
        self._sequence_number = self._invite_sequence_number = 100_000
        self._received_datagrams = set()
        self._challenge = None
        self._message_received = asyncio.Event()
        transport.connection_made(Mock(is_closing=lambda: False, sendto=self._receive_message))

    async def fetch_challenge(self):
        response = await self.send_request(build_request("REGISTER"))
        self._challenge = parse_auth(response.get_header("WWW-Authenticate")).params

    async def send_request(self, template, client_nonce=None):
        """Fill in, sign and send `template`. Return the first response, or None if the server drops the request."""
        text = self._fill_template(template)
        if self._challenge:
            text = self._sign_request(text, client_nonce or str(self._sequence_number))
        message_count = len(self.received_messages)
        self._transport.datagram_received(text.encode(), PANEL_ADDRESS)
        while not all(transaction._last_response for transaction in self.transactions):
            self._message_received.clear()
            await self._message_received.wait()
        return next(iter(self.received_messages[message_count:]), None)

    async def start_answered_call(self):
        """Return the 200 response to the INVITE."""
        await self.send_request(build_request("INVITE", OFFER))
        self.dialogs[-1].answer_call()
        response = self.received_messages[-1]
        await self.send_request(build_request("ACK", is_in_dialog=True))
        return response

    def _fill_template(self, template):
        self._sequence_number += 1
        if template.startswith("INVITE"):
            self._invite_sequence_number = self._sequence_number
        refers_to_invite = template.startswith(("ACK", "CANCEL"))
        sequence_number = self._invite_sequence_number if refers_to_invite else self._sequence_number
        return (
            template.replace("SEQUENCE_NUMBER", str(sequence_number))
            .replace("DIAL_NUMBER", self._intercom.dial_number)
            .replace("DIALOG_TAG", self.dialogs[-1].local_tag if self.dialogs else "unknown")
        )

    def _sign_request(self, text, client_nonce):
        """Sign whatever the first line names, so that a damaged request still passes authentication."""
        first_line, _, remainder = text.partition("\n")
        method, uri, *_ = [*first_line.split(), "", ""]
        authorization = build_authorization(
            self._intercom.panel_id, SIP_PASSWORD, self._challenge, method=method, uri=uri, client_nonce=client_nonce
        )
        return f"{first_line}\nAuthorization: {authorization}\r\n{remainder}"

    def _receive_message(self, data, _address):
        if data not in self._received_datagrams:
            self._received_datagrams.add(data)
            self.received_messages.append(SipMessage.parse(data))
        self._message_received.set()


@asynccontextmanager
async def connect_scripted_panel(node, intercom):
    """Start a new SIP server in front of the node's rooms, and yield its panel."""
    dialogs, call_tasks = [], []

    async def handle_call(intercom, dialog):
        dialogs.append(dialog)
        call_tasks.append(asyncio.current_task())
        await node.rooms.run_visitor_call(intercom, dialog)

    settings = node.context.settings.model_copy(update={"sip_port": find_free_port(socket.SOCK_DGRAM)})
    async with SipServer(replace(node.context, settings=settings), handle_call).listen() as transport:
        panel = ScriptedPanel(transport, intercom, dialogs)
        await panel.fetch_challenge()
        yield panel
        for dialog in dialogs:
            dialog.end_call()
        await asyncio.gather(*call_tasks)
