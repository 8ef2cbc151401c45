"""RADIUS Disconnect (RFC 5176), which makes a router log in again and so receive its current profile."""

import asyncio
import logging
from collections.abc import Sequence
from io import StringIO
from typing import Protocol

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from pyrad import packet
from pyrad.client_async import ClientAsync
from pyrad.dictionary import Dictionary

logger = logging.getLogger(__name__)

# 10 s in all. If a slow NAS's reply is missed, the next attempt ends the session that the router has just restored.
REPLY_TIMEOUT_SECONDS = 2
RETRANSMISSION_COUNT = 4
# A socket has 256 packet identifiers.
MAX_REQUESTS_PER_CALL = 100
SESSION_NOT_FOUND_CAUSE = 503
DICTIONARY = Dictionary(
    StringIO(
        "ATTRIBUTE User-Name 1 string\nATTRIBUTE Message-Authenticator 80 octets\nATTRIBUTE Error-Cause 101 integer\n"
    )
)


class RadiusSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_RADIUS_", hide_input_in_errors=True)

    # Shared with every NAS.
    secret: SecretStr
    disconnect_port: int = 3799
    # FreeRADIUS's `rest` module sends it to `GET /radius/profile`.
    rest_password: SecretStr = Field(min_length=16)
    blocked_attributes: dict[str, str] = Field(default={"Filter-Id": "kalitka-blocked"}, min_length=1)


class RadiusGateway(Protocol):
    settings: RadiusSettings

    async def disconnect_sessions(self, nas_address: str, usernames: Sequence[str]) -> set[str]:
        """Return those of `usernames`, at most `MAX_REQUESTS_PER_CALL`, that the NAS confirms have no session now."""


class PyradGateway:
    def __init__(self, settings: RadiusSettings) -> None:
        self.settings = settings

    async def disconnect_sessions(self, nas_address: str, usernames: Sequence[str]) -> set[str]:
        client = ClientAsync(
            nas_address,
            coa_port=self.settings.disconnect_port,
            secret=self.settings.secret.get_secret_value().encode(),
            dict=DICTIONARY,
            retries=RETRANSMISSION_COUNT,
            timeout=REPLY_TIMEOUT_SECONDS,
        )
        try:
            await client.initialize_transports(enable_coa=True)
            results = await asyncio.gather(*(send_disconnect(client, username) for username in usernames))
        except OSError as error:
            logger.warning("cannot send to nas_address=%s: %s", nas_address, error)
            return set()
        finally:
            await client.deinitialize_transports()
        return {username for username, is_disconnected in zip(usernames, results, strict=True) if is_disconnected}


async def send_disconnect(client: ClientAsync, username: str) -> bool:
    request = client.CreateCoAPacket(code=packet.DisconnectRequest, message_authenticator=True, User_Name=username)
    try:
        reply = await client.SendPacket(request)
    except TimeoutError:
        return False
    error_causes = reply.get("Error-Cause", [])
    if reply.code == packet.DisconnectACK or SESSION_NOT_FOUND_CAUSE in error_causes:
        return True
    logger.warning("nas_address=%s refused a Disconnect with error_causes=%s", client.server, error_causes)
    return False
