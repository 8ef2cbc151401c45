"""In-process fakes of the operator's access servers, ACS and MQTT broker."""

import asyncio
import secrets
from collections import deque
from collections.abc import Sequence
from datetime import datetime

from pydantic import SecretStr

from dev.environment import Fault
from kalitka.gateways.radius import RadiusSettings
from kalitka.gateways.sockets import ReportHandler, SocketReport

MAX_RECORDED_DISCONNECTS = 1000


class FakeRadiusGateway:
    def __init__(self) -> None:
        self.settings = RadiusSettings(
            secret=SecretStr(secrets.token_hex()), rest_password=SecretStr(secrets.token_hex())
        )
        self.unresponsive_nas_addresses: set[str] = set()
        self.disconnected_usernames: deque[str] = deque(maxlen=MAX_RECORDED_DISCONNECTS)

    async def disconnect_sessions(self, nas_address: str, usernames: Sequence[str]) -> set[str]:
        if nas_address in self.unresponsive_nas_addresses:
            return set()
        self.disconnected_usernames.extend(usernames)
        return set(usernames)


class FakeAcsGateway:
    """Knows every router. All of them are online, except under the `line_down` fault."""

    def __init__(self, faults: set[Fault], response_delay_seconds: float = 0) -> None:
        self._faults = faults
        self._response_delay_seconds = response_delay_seconds

    async def get_online_flags(self, device_ids: Sequence[str], now: datetime) -> dict[str, bool]:
        return dict.fromkeys(device_ids, Fault.LINE_DOWN not in self._faults)

    async def request_connection(self, device_id: str) -> bool:
        await asyncio.sleep(self._response_delay_seconds)
        return Fault.LINE_DOWN not in self._faults


class FakeSocketGateway:
    """Has a device on every topic. Under the `smart_socket_timeout` fault, commands do not reach them."""

    def __init__(self, faults: set[Fault], response_delay_seconds: float = 0) -> None:
        self._faults = faults
        self._response_delay_seconds = response_delay_seconds
        self._reports: asyncio.Queue[SocketReport] = asyncio.Queue()
        self.power_states: dict[str, bool] = {}

    async def send_power_command(self, topics: Sequence[str], *, powered: bool) -> None:
        if Fault.SMART_SOCKET_TIMEOUT not in self._faults:
            for topic in topics:
                self.switch_device(topic, powered=powered)

    async def request_state(self, topic: str) -> None:
        self.switch_device(topic, powered=self.power_states.get(topic, False))

    async def receive_reports(self, handle_reports: ReportHandler) -> None:
        while True:
            await handle_reports([await self._reports.get()])

    def switch_device(self, topic: str, *, powered: bool) -> None:
        self.power_states[topic] = powered
        asyncio.get_running_loop().call_later(self._response_delay_seconds, self._report_state, topic)

    def _report_state(self, topic: str) -> None:
        self._reports.put_nowait(SocketReport(topic, powered=self.power_states[topic]))
