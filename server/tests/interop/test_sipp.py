import re
import socket
from pathlib import Path

from sqlalchemy import select

from dev.ports import find_free_port
from kalitka.calls.models import Call, CallState
from kalitka.tasks import TaskSet, run_repeatedly
from tests.support.panels import SIP_PASSWORD
from tests.support.programs import run_program


async def test_300_calls_complete_at_10_percent_loss(
    tmp_path, media_app, media_settings, panel, flat, client, execute_statement
):
    async def answer_ringing_calls():
        for call_id in (await execute_statement(select(Call.id).where(Call.state == CallState.RINGING))).scalars():
            await client.post(f"/calls/{call_id}/answer")

    options = {
        "-sf": Path(__file__).with_name("lossy_call.xml"),
        "-s": flat.logins.flat_number,
        "-au": panel.id,
        "-ap": SIP_PASSWORD,
        "-m": 300,
        "-r": 20,
        "-lost": 10,
        # At this loss rate, SIPp's default of 5 would abandon a call in about 1 run of 70.
        "-max_invite_retrans": 8,
        "-p": find_free_port(socket.SOCK_DGRAM),
        "-i": "127.0.0.1",
        "-mi": "127.0.0.1",
        "-ci": "127.0.0.1",
    }
    arguments = [
        f"127.0.0.1:{media_settings.sip_port}",
        "-bind_local",
        "-nostdin",
        *(item for pair in options.items() for item in pair),
    ]
    log_path = tmp_path / "sipp.log"

    async with TaskSet() as tasks, run_program("sipp", *arguments, log_path=log_path) as sipp:
        tasks.start_task(run_repeatedly(answer_ringing_calls, 0.05))
        await sipp.wait()

    assert re.findall(r"Successful call\s*\|\s*\d+\s*\|\s*(\d+)", log_path.read_text())[-1] == "300"
