import re
from urllib.parse import unquote_to_bytes

import pytest

from dev.ports import find_free_port
from kalitka.auth.delivery import JOIN_CONTRACT_TEXTS
from kalitka.gateways.sms import KannelSettings, KannelSmsGateway, SmsUnavailableError
from kalitka.localization import Language
from tests.support.programs import run_program
from tests.support.servers import wait_for_port, wait_until

CONFIG = """
group = core
admin-port = {admin_port}
admin-interface = 127.0.0.1
admin-password = password
smsbox-port = {box_port}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = {smsc_port}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {http_port}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = kalitka
password = password
"""


@pytest.fixture
async def kannel_url(tmp_path):
    ports = {name: find_free_port() for name in ("admin_port", "box_port", "smsc_port", "http_port")}
    config_path = tmp_path / "kannel.conf"
    config_path.write_text(CONFIG.format(**ports))
    smsc_command = [
        "/usr/lib/kannel/test/fakesmsc",
        "-H",
        "127.0.0.1",
        "-r",
        ports["smsc_port"],
        "-m",
        "0",
        "1 2 text x",
    ]
    async with run_program("bearerbox", config_path, log_path=tmp_path / "bearerbox.log"):
        await wait_until(lambda: "entering mainloop" in (tmp_path / "bearerbox.log").read_text())
        await wait_for_port(ports["box_port"])
        async with (
            run_program("smsbox", config_path, log_path=tmp_path / "smsbox.log"),
            run_program(*smsc_command, log_path=tmp_path / "smsc.log"),
        ):
            await wait_for_port(ports["http_port"])
            yield f"http://127.0.0.1:{ports['http_port']}/cgi-bin/sendsms"


async def test_cyrillic_code_reaches_the_smsc_whole(kannel_url, tmp_path):
    text = JOIN_CONTRACT_TEXTS[Language.RUSSIAN].format(code="482913")
    gateway = KannelSmsGateway(KannelSettings(url=kannel_url, username="kalitka", password="password"))

    await gateway.send_sms("+79123456789", text)

    match = await wait_until(lambda: re.search(r"\+79123456789 ucs-2 (\S+)>", (tmp_path / "smsc.log").read_text()))
    assert unquote_to_bytes(match.group(1).replace("+", " ")).decode("utf-16-be") == text


async def test_wrong_password_raises_sms_unavailable(kannel_url):
    gateway = KannelSmsGateway(KannelSettings(url=kannel_url, username="kalitka", password="wrong"))

    with pytest.raises(SmsUnavailableError, match="403"):
        await gateway.send_sms("+79123456789", "text")
