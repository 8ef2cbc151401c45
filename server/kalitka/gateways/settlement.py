"""The city settlement system, to which the provider reports utility payments as a payment agent."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import Enum, auto
from typing import Protocol
from zoneinfo import ZoneInfo

import httpx
from defusedxml.ElementTree import ParseError, fromstring
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from kalitka.gateways.tls import TlsSettings

REQUEST_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


class SettlementResult(Enum):
    ACCEPTED = auto()
    REFUSED = auto()
    # A temporary error or no usable answer: a `pay` request may or may not have been booked.
    RETRY = auto()


@dataclass(frozen=True)
class Transfer:
    transaction_id: int
    supplier_code: str
    utility_account_no: str
    amount: Decimal


class SettlementGateway(Protocol):
    async def check_transfer(self, transfer: Transfer) -> SettlementResult: ...

    async def pay_transfer(self, transfer: Transfer, booked_at: datetime) -> SettlementResult:
        """Credit the utility account. Repeating a `transaction_id` returns the first result."""


class OsmpSettings(TlsSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_SETTLEMENT_")

    url: str
    username: str
    password: SecretStr
    time_zone: ZoneInfo = ZoneInfo("Europe/Moscow")
    # Dialects number their results differently. A code in neither set is retried.
    accepted_codes: set[int] = {0}
    refused_codes: set[int] = {4, 5, 7, 8, 79, 241, 242, 243, 300}


class OsmpSettlementGateway:
    def __init__(self, settings: OsmpSettings, client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._client = client

    async def check_transfer(self, transfer: Transfer) -> SettlementResult:
        return await self._send_command(transfer, command="check")

    async def pay_transfer(self, transfer: Transfer, booked_at: datetime) -> SettlementResult:
        local_time = booked_at.astimezone(self._settings.time_zone)
        return await self._send_command(transfer, command="pay", txn_date=f"{local_time:%Y%m%d%H%M%S}")

    async def _send_command(self, transfer: Transfer, **parameters: str) -> SettlementResult:
        try:
            result_code = await self._fetch_result_code(transfer, parameters)
        except (TimeoutError, httpx.HTTPError, ParseError, ValueError) as error:
            logger.warning("OSMP txn_id=%s failed with %s", transfer.transaction_id, type(error).__name__)
            return SettlementResult.RETRY
        if result_code in self._settings.accepted_codes:
            return SettlementResult.ACCEPTED
        logger.warning("OSMP txn_id=%s answered result=%s", transfer.transaction_id, result_code)
        return SettlementResult.REFUSED if result_code in self._settings.refused_codes else SettlementResult.RETRY

    async def _fetch_result_code(self, transfer: Transfer, parameters: dict[str, str]) -> int:
        settings = self._settings
        url = httpx.URL(settings.url).copy_merge_params(
            {
                **parameters,
                "txn_id": transfer.transaction_id,
                "prv_id": transfer.supplier_code,
                "account": transfer.utility_account_no,
                "sum": f"{transfer.amount:.2f}",
            }
        )
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await self._client.get(url, auth=(settings.username, settings.password.get_secret_value()))
        # Some servers send whitespace before the XML declaration, which the parser rejects.
        return int(fromstring(response.raise_for_status().content.lstrip()).findtext("result", ""))
