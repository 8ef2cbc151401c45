import asyncio
import math
import wave
from array import array
from itertools import pairwise

import pytest
from aiortc.contrib.media import MediaPlayer

from tests.support.panels import SIP_PASSWORD
from tests.support.programs import run_program
from tests.support.servers import wait_until

SAMPLE_RATE = 8000
PANEL_TONE_HZ, PHONE_TONE_HZ = 440, 1000
# No name is resolved; dns_server only replaces the system's resolver with a loopback address.
CONFIG = """
sip_listen 127.0.0.1:0
net_interface 127.0.0.1
dns_server {server}
audio_source aufile,{directory}/panel.wav
audio_player aubridge,unused
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
snd_path {directory}
"""


def write_tone(path, frequency_hz):
    samples = array(
        "h",
        (round(8000 * math.sin(math.tau * frequency_hz * index / SAMPLE_RATE + 0.4)) for index in range(SAMPLE_RATE)),
    )
    with wave.open(str(path), "wb") as output:
        output.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        output.writeframes(samples.tobytes() * 60)
    return path


def measure_frequency_hz(pcm_data):
    samples = array("h", pcm_data)
    return sum(first < 0 <= second for first, second in pairwise(samples)) * SAMPLE_RATE / len(samples)


@pytest.fixture(params=["PCMA", "PCMU"])
async def phone(request, tmp_path, media_app, media_settings, panel, flat, client, join_room, wait_for_current_call):
    """The phone's side of an answered call from baresip."""
    server = f"127.0.0.1:{media_settings.sip_port}"
    write_tone(tmp_path / "panel.wav", PANEL_TONE_HZ)
    (tmp_path / "config").write_text(CONFIG.format(directory=tmp_path, server=server))
    (tmp_path / "accounts").write_text(
        f"<sip:{panel.id}@{server}>;auth_pass={SIP_PASSWORD};audio_codecs={request.param}\n"
    )
    dial_command = f"/dial sip:{flat.logins.flat_number}@{server}"
    async with run_program(
        "stdbuf", "-oL", "baresip", "-4", "-f", tmp_path, "-e", dial_command, log_path=tmp_path / "baresip.log"
    ):
        call = await wait_for_current_call()
        phone = await join_room(
            call["roomToken"], MediaPlayer(str(write_tone(tmp_path / "phone.wav", PHONE_TONE_HZ))).audio
        )
        await client.post(f"/calls/{call['id']}/answer")
        yield phone


async def test_phone_hears_baresips_tone(phone):
    frames = [await asyncio.wait_for(phone.audio.track.recv(), 30) for _ in range(100)]

    last_second = b"".join(bytes(frame.planes[0])[: frame.samples * 2] for frame in frames[50:])
    assert measure_frequency_hz(last_second) == pytest.approx(PANEL_TONE_HZ, rel=0.1)


async def test_baresip_hears_the_phones_tone(phone, tmp_path):
    [recording] = await wait_until(
        lambda: [path for path in tmp_path.glob("dump-*-dec.wav") if path.stat().st_size > 4 * SAMPLE_RATE]
    )

    assert measure_frequency_hz(recording.read_bytes()[-2 * SAMPLE_RATE :]) == pytest.approx(PHONE_TONE_HZ, rel=0.1)


async def test_opening_the_door_ends_baresips_call(phone, client, intercom, tmp_path):
    await asyncio.wait_for(phone.audio.track.recv(), 30)

    await client.post(f"/intercoms/{intercom.id}/open")

    assert await wait_until(lambda: "session closed" in (tmp_path / "baresip.log").read_text())
