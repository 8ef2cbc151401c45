"""The SIP server that panels register with and call."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, closing
from datetime import timedelta
from urllib.parse import unquote

from aiosipua import SipRequest
from aiosipua.headers import Address, parse_uri, stringify_uri
from sqlalchemy import update

from kalitka.intercoms.access import find_dialled_intercom
from kalitka.intercoms.models import Intercom, Panel
from kalitka.media.context import MediaContext
from kalitka.media.sip.authentication import PanelAuthenticator
from kalitka.media.sip.dialog import PanelDialog
from kalitka.media.sip.rtp import PanelAudio
from kalitka.media.sip.sdp import AudioOffer, parse_audio_offer
from kalitka.media.sip.transactions import ServerTransaction, SipTransport
from kalitka.tasks import TaskSet

logger = logging.getLogger(__name__)

ALLOW_HEADER = {"Allow": "INVITE, ACK, CANCEL, BYE, OPTIONS, INFO, UPDATE, REGISTER"}
MAX_REGISTRATION_SECONDS = 3600

# Returns when the call is over.
CallHandler = Callable[[Intercom, PanelDialog], Awaitable[None]]


def get_registration_seconds(request: SipRequest, contact: Address) -> int:
    requested_seconds = contact.params.get("expires") or request.get_header("Expires") or MAX_REGISTRATION_SECONDS
    return max(0, min(int(requested_seconds), MAX_REGISTRATION_SECONDS))


class SipServer:
    def __init__(self, context: MediaContext, handle_call: CallHandler) -> None:
        self._context = context
        self._handle_call = handle_call
        self._authenticator = PanelAuthenticator(context)
        self._dialogs_by_local_tag: dict[str, PanelDialog] = {}
        self._tasks = TaskSet()

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[SipTransport]:
        settings = self._context.settings
        socket, transport = await asyncio.get_running_loop().create_datagram_endpoint(
            lambda: SipTransport(self._start_request_task), local_addr=(settings.media_bind_address, settings.sip_port)
        )
        with closing(socket):
            async with self._tasks:
                yield transport

    def _start_request_task(self, transaction: ServerTransaction) -> None:
        self._tasks.start_task(self._respond_to_request(transaction))

    async def _respond_to_request(self, transaction: ServerTransaction) -> None:
        try:
            await self._route_request(transaction)
        except ValueError as error:
            logger.info("malformed request from host=%s: %s", transaction.address[0], error)
            transaction.send_response(400)
        finally:
            # Takes effect only if an exception left the request without a final response.
            transaction.send_response(500)

    async def _route_request(self, transaction: ServerTransaction) -> None:
        method, recipient = transaction.request.method, transaction.request.to_addr
        local_tag = recipient.tag if recipient else None
        if method == "REGISTER":
            await self._register_panel(transaction)
        elif local_tag in self._dialogs_by_local_tag:
            self._dialogs_by_local_tag[local_tag].handle_request(transaction)
        elif local_tag or method in ("BYE", "INFO", "UPDATE"):
            transaction.send_response(481)
        elif method == "INVITE":
            await self._accept_invite(transaction)
        else:
            transaction.send_response(200 if method == "OPTIONS" else 405, ALLOW_HEADER)

    async def _register_panel(self, transaction: ServerTransaction) -> None:
        panel_id = await self._authenticator.authenticate_panel(transaction)
        if panel_id is None:
            return
        request = transaction.request
        if not request.contact:
            transaction.send_response(200)
            return
        # A panel whose address has changed also lists its old contact, with `expires=0`.
        contact = max(request.contact, key=lambda contact: get_registration_seconds(request, contact))
        seconds = get_registration_seconds(request, contact)
        registered_until = self._context.clock.now() + timedelta(seconds=seconds)
        async with self._context.create_session.begin() as session:
            await session.execute(
                update(Panel).where(Panel.id == panel_id).values(sip_registered_until=registered_until)
            )
        headers = {"Contact": f"<{stringify_uri(contact.uri)}>;expires={seconds}", "Expires": str(seconds)}
        transaction.send_response(200, headers if seconds else None)

    async def _accept_invite(self, invite: ServerTransaction) -> None:
        panel_id = await self._authenticator.authenticate_panel(invite)
        if panel_id is None:
            return
        try:
            offer = parse_audio_offer(invite.request.text)
        except ValueError as error:
            logger.warning("panel_id=%s sent an unusable offer: %s", panel_id, error)
            invite.send_response(488)
            return
        dial_number = unquote(parse_uri(invite.request.uri).user or "")
        async with self._context.create_session() as session:
            intercom = (
                await find_dialled_intercom(session, panel_id, dial_number) if dial_number.isprintable() else None
            )
        if intercom is None:
            logger.info("panel_id=%s has no active flat with dial_number=%r", panel_id, dial_number)
            invite.send_response(404)
            return
        await self._run_dialog(invite, offer, intercom)

    async def _run_dialog(self, invite: ServerTransaction, offer: AudioOffer, intercom: Intercom) -> None:
        settings = self._context.settings
        _, audio = await asyncio.get_running_loop().create_datagram_endpoint(
            lambda: PanelAudio(offer, invite.address[0]), local_addr=(settings.media_bind_address, 0)
        )
        dialog = PanelDialog(invite, audio, settings)
        self._dialogs_by_local_tag[dialog.local_tag] = dialog
        try:
            # The visitor may have cancelled while the flat was looked up.
            if not invite.is_completed:
                dialog.start_ringing()
                await self._handle_call(intercom, dialog)
        finally:
            dialog.end_call()
            audio.close()
            del self._dialogs_by_local_tag[dialog.local_tag]
