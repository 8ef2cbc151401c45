import logging
from datetime import timedelta

from aiosipua.headers import parse_auth, parse_uri
from sqlalchemy import select

from kalitka.intercoms.models import Panel
from kalitka.media.context import MediaContext
from kalitka.media.models import Camera
from kalitka.media.sip.digest import NonceIssuer, is_digest_correct
from kalitka.media.sip.transactions import ServerTransaction

logger = logging.getLogger(__name__)

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=1)


class PanelAuthenticator:
    def __init__(self, context: MediaContext) -> None:
        self._context = context
        self._nonces = NonceIssuer()
        self._failure_counts: dict[tuple[str, str], int] = {}
        self._window_started_at = context.clock.now()

    async def authenticate_panel(self, transaction: ServerTransaction) -> str | None:
        """Return the id of the panel that sent the request, or send the refusal and return None."""
        request, host = transaction.request, transaction.address[0]
        header = request.get_header("Authorization")
        credentials = parse_auth(header).params if header else {}
        if not self._nonces.is_nonce_valid(credentials.get("nonce", ""), host):
            self._send_challenge(transaction, is_stale=bool(credentials))
            return None

        panel_id = credentials.get("username", "")
        password_hash = await self._find_password_hash(panel_id)
        if password_hash is None:
            logger.warning("SIP username=%.80r from host=%s is not a panel_id of this node", panel_id, host)
            transaction.send_response(403)
            return None
        if self._get_failure_count(host, panel_id) >= MAX_FAILURE_COUNT:
            transaction.send_response(403)
            return None
        # Some clients sign only the host part; a signed user part must be the number that is dialled.
        is_uri_signed = parse_uri(credentials.get("uri", "")).user in (None, parse_uri(request.uri).user)
        if not (is_uri_signed and is_digest_correct(password_hash, request.method, credentials)):
            self._failure_counts[host, panel_id] = self._get_failure_count(host, panel_id) + 1
            logger.warning("wrong SIP digest for panel_id=%s from host=%s", panel_id, host)
            transaction.send_response(403)
            return None
        # Dahua panels refresh a registration with the same digest. Unlike an INVITE, it is harmless to replay.
        if request.method == "INVITE" and not self._nonces.consume_response(credentials["response"]):
            self._send_challenge(transaction, is_stale=True)
            return None
        return panel_id

    def _send_challenge(self, transaction: ServerTransaction, *, is_stale: bool) -> None:
        challenge = self._nonces.create_challenge(transaction.address[0], is_stale=is_stale)
        transaction.send_response(401, {"WWW-Authenticate": challenge})

    def _get_failure_count(self, host: str, panel_id: str) -> int:
        now = self._context.clock.now()
        if now - self._window_started_at > FAILURE_WINDOW:
            self._failure_counts.clear()
            self._window_started_at = now
        return self._failure_counts.get((host, panel_id), 0)

    async def _find_password_hash(self, panel_id: str) -> str | None:
        if not panel_id.isprintable():
            return None
        async with self._context.create_session() as session:
            return await session.scalar(
                select(Panel.sip_password_hash)
                .join(Panel.camera)
                .where(Panel.id == panel_id, Camera.media_node_name == self._context.settings.media_node_name)
            )
