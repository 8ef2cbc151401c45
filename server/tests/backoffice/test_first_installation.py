"""Follows docs/operator.md with the production commands. Only the SMS gateway and the panel are simulated."""

import os
import re
import socket
import sys
from contextlib import asynccontextmanager, suppress

import httpx
import pytest
from fastapi import FastAPI, Request, Response

from dev.ports import find_free_port
from dev.video.camera_simulator import CameraSimulator
from kalitka.tasks import TaskSet
from tests.support.media import get_test_video
from tests.support.programs import run_program
from tests.support.servers import serve_on_loopback, wait_until

HOLDER_PHONE = "8 912 555-02-01"


@pytest.fixture
async def simulator():
    """Kannel, and the relay and camera of a Beward panel."""
    app = FastAPI()
    app.state.pulse_count, app.state.rtsp_port = 0, find_free_port()

    @app.post("/cgi-bin/sendsms", status_code=202)
    async def send_sms(request: Request):
        app.state.sms_text = (await request.body()).decode()

    @app.get("/cgi-bin/intercom_cgi")
    async def pulse_relay():
        app.state.pulse_count += 1
        return Response("OK")

    async with serve_on_loopback(app) as app.state.url, TaskSet() as tasks:
        tasks.start_task(CameraSimulator(get_test_video()).serve(app.state.rtsp_port))
        yield app.state


@pytest.fixture
def start_kalitka(empty_database_url, simulator, tmp_path):
    variables = {
        "DATABASE_URL": empty_database_url,
        "KALITKA_SECRET_KEY": "first-installation-test-secret-key",
        "KALITKA_PUBLIC_URL": "http://127.0.0.1",
        "KALITKA_UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
        "KALITKA_SMS_URL": f"{simulator.url}/cgi-bin/sendsms",
        "KALITKA_SMS_USERNAME": "kalitka",
        "KALITKA_SMS_PASSWORD": "password",
        "KALITKA_MEDIA_NODE_NAME": "media-1",
        "KALITKA_MEDIA_BIND_ADDRESS": "127.0.0.1",
        "KALITKA_SIP_PORT": str(find_free_port(socket.SOCK_DGRAM)),
        "KALITKA_RECORDING_DIRECTORY": str(tmp_path / "recordings"),
    }
    environment = {name: value for name, value in os.environ.items() if not name.startswith("KALITKA_")} | variables

    def start_kalitka(*arguments):
        log_path = tmp_path / f"{arguments[0]}.log"
        return run_program(sys.executable, "-m", "kalitka", *arguments, log_path=log_path, env=environment)

    return start_kalitka


@asynccontextmanager
async def connect_when_healthy(port):
    async def is_healthy():
        with suppress(httpx.ConnectError):
            return (await client.get("/health")).is_success

    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client:
        await wait_until(is_healthy, timeout_seconds=90)
        yield client


async def sign_in_by_sms(client, simulator):
    (await client.post("/auth/code", json={"login": HOLDER_PHONE})).raise_for_status()
    code = re.search(r"\d{6}", simulator.sms_text)[0]
    response = await client.post("/auth/verify", json={"login": HOLDER_PHONE, "code": code})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


async def find_door_with_video(client):
    return next((door for door in (await client.get("/intercoms")).json() if door["cameraOnline"]), None)


async def test_resident_opens_door_after_setup_from_empty_database(
    start_kalitka, simulator, samples_directory, panels_csv, tmp_path
):
    api_port, media_port = find_free_port(), find_free_port()
    header, first_panel, *_ = panels_csv.splitlines(keepends=True)
    ports = {"8001": media_port, "18554": simulator.rtsp_port, "18081": httpx.URL(simulator.url).port}
    panels_path = tmp_path / "panels.csv"
    panels_path.write_text(header + re.sub(r":(\d+)", lambda match: f":{ports[match[1]]}", first_panel))

    for arguments in (
        ["migrate"],
        ["import", "panels", panels_path],
        ["import", "subscribers", samples_directory / "subscribers.csv"],
    ):
        async with start_kalitka(*arguments) as process:
            assert await process.wait() == 0
    async with (
        start_kalitka("api", "--port", api_port),
        start_kalitka("media", "--port", media_port),
        connect_when_healthy(api_port) as client,
    ):
        await sign_in_by_sms(client, simulator)
        door = await wait_until(lambda: find_door_with_video(client))
        response = await client.post(f"/intercoms/{door['id']}/open")

    assert (response.status_code, simulator.pulse_count) == (200, 1)
