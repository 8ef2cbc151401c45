"""The Tasmota adapter through a real broker, with a simulated device."""

from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import replace
from functools import partial

import aiomqtt
import pytest

from dev.home_network.equipment import add_sockets
from dev.ports import find_free_port
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.gateways.sockets import MqttSettings, TasmotaGateway
from kalitka.sockets.jobs import receive_socket_reports
from kalitka.tasks import TaskSet, run_repeatedly
from tests.support.home_network import get_json
from tests.support.programs import run_program
from tests.support.servers import POLL_INTERVAL_SECONDS, wait_until


class Broker(AsyncExitStack):
    def __init__(self, directory):
        super().__init__()
        self.port = find_free_port()
        self.configuration_path, self.log_path = directory / "mosquitto.conf", directory / "mosquitto.log"
        self.configuration_path.write_text(f"listener {self.port} 127.0.0.1\nallow_anonymous true\n")

    async def start(self):
        await self.enter_async_context(run_program("mosquitto", "-c", self.configuration_path, log_path=self.log_path))
        await wait_until(lambda: "running" in self.log_path.read_text())


@pytest.fixture
async def broker(tmp_path):
    async with Broker(tmp_path) as broker:
        await broker.start()
        yield broker


@pytest.fixture
def gateways(gateways, broker):
    gateway = TasmotaGateway(MqttSettings(host="127.0.0.1", port=broker.port))
    return replace(gateways, home_network=HomeNetworkGateways(sockets=gateway))


@pytest.fixture
async def iron(context, flat):
    """A socket that has never reported."""
    async with context.create_session.begin() as session:
        iron = add_sockets(session, flat, context.clock.now())[0]
        iron.is_online, iron.powered = False, None
    return iron


@pytest.fixture
async def start_subscription(context):
    async with TaskSet() as tasks:
        yield lambda: tasks.start_task(run_repeatedly(partial(receive_socket_reports, context), POLL_INTERVAL_SECONDS))


@pytest.fixture
def run_device(broker, iron):
    """Connect a Tasmota simulator, and yield the command payloads that it receives.

    Its persistent session and QoS 1 subscription make the broker replay whatever can be replayed.
    """

    async def answer_commands(client, state, payloads):
        async for message in client.messages:
            payloads.append(message.payload)
            state = message.payload or state
            await client.publish(f"stat/{iron.topic}/RESULT", b'{"POWER":"%s"}' % state)
            await client.publish(f"stat/{iron.topic}/POWER", state)

    @asynccontextmanager
    async def run_device(state):
        payloads = []
        client = aiomqtt.Client("127.0.0.1", broker.port, identifier=iron.topic, clean_session=False)
        async with client, TaskSet() as tasks:
            await client.subscribe(f"cmnd/{iron.topic}/#", qos=1)
            await client.publish(f"tele/{iron.topic}/LWT", "Online", qos=1, retain=True)
            tasks.start_task(answer_commands(client, state, payloads))
            yield payloads

    return run_device


async def wait_for_iron(client, **expected_fields):
    async def has_expected_fields():
        return expected_fields.items() <= (await get_json(client, "/sockets"))[0].items()

    await wait_until(has_expected_fields)


async def publish_retained(broker, topic, payload):
    async with aiomqtt.Client("127.0.0.1", broker.port) as client:
        await client.publish(topic, payload, qos=1, retain=True)


async def test_device_confirms_a_command(client, iron, run_device, start_subscription):
    async with run_device(b"ON") as payloads:
        start_subscription()
        await wait_for_iron(client, powered=True)

        await client.post(f"/sockets/{iron.id}", json={"powered": False})

        await wait_for_iron(client, powered=False, pendingPowered=None)
    assert payloads == [b"", b"OFF"]


async def test_retained_state_is_no_confirmation(client, broker, iron, start_subscription):
    await publish_retained(broker, f"stat/{iron.topic}/POWER", "OFF")
    await publish_retained(broker, f"tele/{iron.topic}/LWT", "Online")
    await client.post(f"/sockets/{iron.id}", json={"powered": False})

    start_subscription()

    # The availability filter is subscribed last, so the retained state has been delivered by then.
    await wait_for_iron(client, isOnline=True)
    socket = (await get_json(client, "/sockets"))[0]
    assert (socket["powered"], socket["pendingPowered"]) == (None, False)


async def test_command_is_not_replayed_to_a_device_that_reconnects(client, iron, run_device, start_subscription):
    async with run_device(b"OFF"):
        pass
    (await client.post(f"/sockets/{iron.id}", json={"powered": True})).raise_for_status()

    async with run_device(b"OFF") as payloads:
        start_subscription()
        await wait_for_iron(client, powered=False)

    assert payloads == [b""]


async def test_last_will_marks_the_socket_offline(client, broker, iron, run_device, start_subscription):
    start_subscription()
    async with run_device(b"ON"):
        await wait_for_iron(client, powered=True)

    await publish_retained(broker, f"tele/{iron.topic}/LWT", "Offline")

    await wait_for_iron(client, isOnline=False)
    assert (await get_json(client, "/home"))["sockets"]["offlineCount"] == 1


async def test_broker_restart_loses_the_command_and_restores_the_state(
    client, broker, iron, run_device, start_subscription
):
    start_subscription()
    async with run_device(b"ON"):
        await wait_for_iron(client, powered=True)
    await broker.aclose()
    response = await client.post(f"/sockets/{iron.id}", json={"powered": True})

    await broker.start()

    async with run_device(b"OFF") as payloads:
        await wait_for_iron(client, powered=False, pendingPowered=None)
    assert response.json()["code"] == "socket_broker_unavailable"
    assert b"ON" not in payloads
