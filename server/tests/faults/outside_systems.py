"""Simulators of the systems that the server calls, each with its own fault switch."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager, closing
from types import SimpleNamespace
from urllib.parse import urlsplit

from aiosmtpd.handlers import Sink
from aiosmtpd.smtp import SMTP
from fastapi import FastAPI
from fastapi.responses import PlainTextResponse
from pyrad import packet

from dev.city import hls_simulator
from dev.payments.simulators import PASSWORD, USERNAME, PaymentSimulators
from dev.payments.standalone import create_simulator_app
from dev.ports import find_free_port
from dev.video.camera_simulator import CameraSimulator
from kalitka.clock import SystemClock
from kalitka.gateways.radius import DICTIONARY
from kalitka.tasks import TaskSet
from tests.faults.proxy import GARBAGE_REPLY, FaultProxy, NetworkFault
from tests.support.media import get_test_video
from tests.support.programs import run_program
from tests.support.servers import serve_on_loopback, wait_for_port

RADIUS_SECRET = "shared-secret-of-the-simulator"
SLOW_NAS_DELAY_SECONDS = 3


class NasSimulator(asyncio.DatagramProtocol):
    """The Disconnect port of an access server."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.fault, self.failed_usernames, self.disconnected_usernames = None, set(), set()

    def connection_made(self, transport):
        self._transport = transport
        self.port = transport.get_extra_info("sockname")[1]

    def datagram_received(self, data, addr):
        request = packet.CoAPacket(packet=data, secret=RADIUS_SECRET.encode(), dict=DICTIONARY)
        (self.failed_usernames if self.fault else self.disconnected_usernames).update(request["User-Name"])
        if self.fault is NetworkFault.GARBAGE:
            self._transport.sendto(GARBAGE_REPLY, addr)
        elif self.fault is not NetworkFault.DOWN:
            reply = request.CreateReply()
            reply.code = packet.DisconnectACK
            delay_seconds = SLOW_NAS_DELAY_SECONDS if self.fault is NetworkFault.SLOW else 0
            asyncio.get_running_loop().call_later(delay_seconds, self._transport.sendto, reply.ReplyPacket(), addr)


def create_http_simulator_app(payment_simulators):
    """Serve the bank and the settlement system, and the successful replies of Kannel, GenieACS and a door relay."""
    app = create_simulator_app(payment_simulators, SystemClock(), faults=set())
    app.post("/sendsms")(lambda: PlainTextResponse("0: Accepted for delivery", 202))
    app.get("/devices/")(lambda: PlainTextResponse("[]"))
    app.get("/cgi-bin/intercom_cgi")(lambda: PlainTextResponse("OK"))
    return app


def create_hls_origin_app():
    app = FastAPI()
    app.state.context = SimpleNamespace(clock=SystemClock())
    app.include_router(hls_simulator.router)
    return app


@asynccontextmanager
async def run_broker(directory):
    port, configuration_path = find_free_port(), directory / "mosquitto.conf"
    configuration_path.write_text(f"listener {port} 127.0.0.1\nallow_anonymous true\n")
    async with run_program("mosquitto", "-c", configuration_path, log_path=directory / "mosquitto.log"):
        await wait_for_port(port)
        yield port


@asynccontextmanager
async def run_outside_systems(directory):
    loop = asyncio.get_running_loop()
    payments, camera = PaymentSimulators(), CameraSimulator(get_test_video())
    async with AsyncExitStack() as stack, TaskSet() as tasks:
        http_url = await stack.enter_async_context(serve_on_loopback(create_http_simulator_app(payments)))
        ports = dict.fromkeys(["relay", "sms", "acs", "bank", "settlement"], urlsplit(http_url).port)
        ports["hls_origin"] = urlsplit(await stack.enter_async_context(serve_on_loopback(create_hls_origin_app()))).port
        ports["broker"] = await stack.enter_async_context(run_broker(directory))
        ports["mail"], ports["camera"] = find_free_port(), find_free_port()
        mail_server = await loop.create_server(lambda: SMTP(Sink(), hostname="localhost"), "127.0.0.1", ports["mail"])
        stack.enter_context(closing(mail_server))
        tasks.start_task(camera.serve(ports["camera"]))
        nas_transport, nas = await loop.create_datagram_endpoint(NasSimulator, ("127.0.0.1", 0))
        stack.enter_context(closing(nas_transport))
        proxies = {name: await stack.enter_async_context(FaultProxy(port).listen()) for name, port in ports.items()}
        yield SimpleNamespace(proxies=proxies, direct_ports=ports, nas=nas, payments=payments, camera=camera)


def build_gateway_variables(proxies, nas_port):
    return {
        "NO_PROXY": "127.0.0.1",
        "KALITKA_SMS_URL": f"{proxies['sms'].url}/sendsms",
        "KALITKA_SMS_USERNAME": USERNAME,
        "KALITKA_SMS_PASSWORD": PASSWORD,
        "KALITKA_BANK_URL": f"{proxies['bank'].url}/bank/payment/rest",
        "KALITKA_BANK_USERNAME": USERNAME,
        "KALITKA_BANK_PASSWORD": PASSWORD,
        "KALITKA_SETTLEMENT_URL": f"{proxies['settlement'].url}/settlement",
        "KALITKA_SETTLEMENT_USERNAME": USERNAME,
        "KALITKA_SETTLEMENT_PASSWORD": PASSWORD,
        "KALITKA_ACS_URL": proxies["acs"].url,
        "KALITKA_SMTP_HOST": "127.0.0.1",
        "KALITKA_SMTP_PORT": str(proxies["mail"].port),
        "KALITKA_SMTP_SECURITY": "none",
        "KALITKA_SMTP_SENDER_ADDRESS": "billing@example.com",
        "KALITKA_MQTT_HOST": "127.0.0.1",
        "KALITKA_MQTT_PORT": str(proxies["broker"].port),
        "KALITKA_RADIUS_SECRET": RADIUS_SECRET,
        "KALITKA_RADIUS_REST_PASSWORD": RADIUS_SECRET,
        "KALITKA_RADIUS_DISCONNECT_PORT": str(nas_port),
    }
