import asyncio
from typing import Protocol

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kalitka.errors import AppError

SEND_TIMEOUT_SECONDS = 5


class SmsUnavailableError(AppError):
    status_code = 502
    code = "sms_unavailable"


class SmsGateway(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_SMS_")

    url: str
    username: str
    password: SecretStr
    sender: str = "Kalitka"


class KannelSmsGateway:
    """Kannel's `sendsms` interface, by POST so that the password and the text stay out of the URL."""

    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings
        self._client = httpx.AsyncClient(timeout=None)

    async def send_sms(self, phone: str, text: str) -> None:
        headers = {
            "X-Kannel-Username": self._settings.username,
            "X-Kannel-Password": self._settings.password.get_secret_value(),
            "X-Kannel-From": self._settings.sender,
            "X-Kannel-To": phone,
            # Coding 2 is UCS-2; the default alphabet replaces Cyrillic letters with "?".
            "X-Kannel-Coding": "2",
            "Content-Type": "text/plain; charset=UTF-8",
        }
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                response = await self._client.post(self._settings.url, headers=headers, content=text)
        except (TimeoutError, httpx.HTTPError) as error:
            raise SmsUnavailableError(f"Kannel request failed with {type(error).__name__}") from error
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsUnavailableError(f"Kannel answered status_code={response.status_code}")
