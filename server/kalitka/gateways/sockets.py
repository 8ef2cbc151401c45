"""Smart sockets with Tasmota firmware, reached through the operator's MQTT broker."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Protocol

import aiomqtt
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kalitka.errors import AppError
from kalitka.tasks import TaskSet

SEND_TIMEOUT_SECONDS = 3
# aiomqtt leaves the socket open when it abandons a connection attempt, which it does after 10 s.
# A shorter keepalive closes the socket before that.
KEEPALIVE_SECONDS = 8
MAX_REPORTS_PER_BATCH = 500
STATE_QUERY_PAYLOAD = ""
# A single relay reports as POWER1 under Tasmota's SetOption26.
TOPIC_FILTERS = ("stat/+/POWER", "stat/+/POWER1", "tele/+/LWT")


class SocketBrokerUnavailableError(AppError):
    status_code = 502
    code = "socket_broker_unavailable"


@dataclass(frozen=True)
class SocketReport:
    topic: str
    is_online: bool = True
    # None when the device reports only its availability.
    powered: bool | None = None


ReportHandler = Callable[[Sequence[SocketReport]], Awaitable[None]]


class SocketGateway(Protocol):
    async def send_power_command(self, topics: Sequence[str], *, powered: bool) -> None:
        """Send the command at most once, and only to the devices that are connected now."""

    async def request_state(self, topic: str) -> None: ...

    async def receive_reports(self, handle_reports: ReportHandler) -> None:
        """Pass on each connected device's present state, then every later report, until the connection fails."""


class MqttSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_MQTT_")

    host: str
    port: int = 1883
    username: str | None = None
    password: SecretStr = SecretStr("")
    use_tls: bool = False


class TasmotaGateway:
    def __init__(self, settings: MqttSettings) -> None:
        self._settings = settings
        self._tasks = TaskSet()

    async def send_power_command(self, topics: Sequence[str], *, powered: bool) -> None:
        await self._connect_and_publish(topics, "ON" if powered else "OFF")

    async def request_state(self, topic: str) -> None:
        await self._connect_and_publish([topic], STATE_QUERY_PAYLOAD)

    async def receive_reports(self, handle_reports: ReportHandler) -> None:
        async with self._create_client() as client:
            await client.subscribe([(topic_filter, 0) for topic_filter in TOPIC_FILTERS])
            reports: list[SocketReport] = []
            async for message in client.messages:
                if report := parse_report(message):
                    reports.append(report)
                    if report.is_online and report.powered is None:
                        # The state may have changed while either side was disconnected.
                        await client.publish(f"cmnd/{report.topic}/POWER", STATE_QUERY_PAYLOAD)
                if reports and (len(client.messages) == 0 or len(reports) == MAX_REPORTS_PER_BATCH):
                    await handle_reports(reports)
                    reports = []

    async def _connect_and_publish(self, topics: Sequence[str], payload: str) -> None:
        loop = asyncio.get_running_loop()
        deadline = loop.time() + SEND_TIMEOUT_SECONDS

        async def publish_before_deadline() -> None:
            # With its own connection, QoS 0 and no retain flag, a command is stored nowhere and so is never replayed.
            async with self._create_client() as client:
                if loop.time() >= deadline:
                    raise TimeoutError(f"broker accepted the connection after timeout_seconds={SEND_TIMEOUT_SECONDS}")
                for topic in topics:
                    await client.publish(f"cmnd/{topic}/POWER", payload, qos=0, retain=False)

        try:
            async with asyncio.timeout_at(deadline):
                # A cancelled connection attempt would leave its socket open for as long as the process runs.
                await asyncio.shield(self._tasks.start_task(publish_before_deadline()))
        except (aiomqtt.MqttError, TimeoutError) as error:
            raise SocketBrokerUnavailableError(f"MQTT publish failed with {type(error).__name__}") from error

    def _create_client(self) -> aiomqtt.Client:
        settings = self._settings
        return aiomqtt.Client(
            settings.host,
            settings.port,
            username=settings.username,
            password=settings.password.get_secret_value(),
            keepalive=KEEPALIVE_SECONDS,
            tls_params=aiomqtt.TLSParameters() if settings.use_tls else None,
        )


def parse_report(message: aiomqtt.Message) -> SocketReport | None:
    prefix, topic, _suffix = message.topic.value.split("/")
    if prefix == "tele" and message.payload in (b"Online", b"Offline"):
        return SocketReport(topic, is_online=message.payload == b"Online")
    # A retained state is the broker's copy, of unknown age.
    if prefix == "stat" and message.payload in (b"ON", b"OFF") and not message.retain:
        return SocketReport(topic, powered=message.payload == b"ON")
    return None
