"""The auto-configuration server (TR-069), which subscribers' routers report to."""

import asyncio
import json
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Protocol
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

# Together below the app's request timeout of 10 s.
QUERY_TIMEOUT_SECONDS = 3
CONNECTION_REQUEST_TIMEOUT_SECONDS = 5
# The ids travel in the URL, which GenieACS limits to 16 kB.
MAX_DEVICES_PER_QUERY = 100
MISSED_INFORM_LIMIT = 2


class AcsUnavailableError(Exception):
    """Says nothing about any router."""


class AcsGateway(Protocol):
    async def get_online_flags(self, device_ids: Sequence[str], now: datetime) -> dict[str, bool]:
        """Tell whether each router has reported recently. Ids that the ACS does not know are left out."""

    async def request_connection(self, device_id: str) -> bool:
        """Tell whether the router answers now. A working router behind NAT may not."""


class GenieAcsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_ACS_")

    url: str
    inform_interval_seconds: int = Field(default=300, gt=0)


class GenieAcsDevice(BaseModel):
    id: str = Field(validation_alias="_id")
    last_inform: AwareDatetime = Field(validation_alias="_lastInform")


DEVICE_LIST = TypeAdapter(list[GenieAcsDevice])


class GenieAcsGateway:
    """GenieACS's northbound interface."""

    def __init__(self, settings: GenieAcsSettings) -> None:
        self._max_inform_age = timedelta(seconds=settings.inform_interval_seconds * MISSED_INFORM_LIMIT)
        self._client = httpx.AsyncClient(base_url=settings.url, timeout=None)

    async def get_online_flags(self, device_ids: Sequence[str], now: datetime) -> dict[str, bool]:
        parameters = {"query": json.dumps({"_id": {"$in": list(device_ids)}}), "projection": "_lastInform"}
        response = await self._send_request("GET", "/devices/", parameters, QUERY_TIMEOUT_SECONDS)
        if response.status_code != httpx.codes.OK:
            raise AcsUnavailableError(f"GenieACS answered status_code={response.status_code}")
        try:
            devices = DEVICE_LIST.validate_json(response.content)
        except ValidationError as error:
            raise AcsUnavailableError("GenieACS response is not a device list") from error
        return {device.id: now - device.last_inform <= self._max_inform_age for device in devices}

    async def request_connection(self, device_id: str) -> bool:
        # Without a body, the request queues no task on the router.
        path = f"/devices/{quote(device_id, safe='')}/tasks"
        response = await self._send_request(
            "POST", path, {"connection_request": ""}, CONNECTION_REQUEST_TIMEOUT_SECONDS
        )
        if response.status_code not in (httpx.codes.OK, httpx.codes.NOT_FOUND, httpx.codes.GATEWAY_TIMEOUT):
            raise AcsUnavailableError(f"GenieACS answered status_code={response.status_code}")
        return response.status_code == httpx.codes.OK

    async def _send_request(
        self, method: str, path: str, parameters: dict[str, str], timeout_seconds: float
    ) -> httpx.Response:
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self._client.request(method, path, params=parameters)
        except (httpx.HTTPError, TimeoutError) as error:
            raise AcsUnavailableError(f"GenieACS request failed with {type(error).__name__}") from error
