"""The shipped FreeRADIUS configuration against our API, and our Disconnects against FreeRADIUS's CoA port."""

import socket
from contextlib import asynccontextmanager
from dataclasses import replace
from io import StringIO

import pytest
from pyrad import packet
from pyrad.client_async import ClientAsync
from pyrad.dictionary import Dictionary
from sqlalchemy import select, update

from dev.environment import PROJECT_DIRECTORY
from dev.home_network.equipment import add_line
from dev.ports import find_free_port
from kalitka.gateways.home_network import HomeNetworkGateways
from kalitka.gateways.radius import MAX_REQUESTS_PER_CALL, PyradGateway, RadiusSettings
from kalitka.internet.disconnects import MAX_RETRY_DELAY, send_pending_disconnects
from kalitka.internet.models import Line, PendingDisconnect
from tests.support.programs import run_program
from tests.support.servers import serve_on_loopback, wait_until

SECRET = "shared-secret"
REST_PASSWORD = "rest-password-of-16-characters"
DICTIONARY = """
ATTRIBUTE User-Name 1 string
ATTRIBUTE Filter-Id 11 string
ATTRIBUTE Session-Timeout 27 integer
ATTRIBUTE Message-Authenticator 80 octets
"""
# Accepts every login. Its CoA port simulates a NAS, which answers by user name.
CONFIGURATION = """
proxy_requests = no
libdir = /usr/lib/freeradius
logdir = $ENV{WORK_DIRECTORY}
run_dir = $ENV{WORK_DIRECTORY}
client loopback {
    ipaddr = 127.0.0.1
    secret = $ENV{SECRET}
    require_message_authenticator = yes
}
modules {
    always ok {
        rcode = ok
    }
    always reject {
        rcode = reject
    }
    $INCLUDE module.conf
}
policy {
    $INCLUDE policy.conf
}
server default {
    listen {
        type = auth
        ipaddr = 127.0.0.1
        port = $ENV{AUTH_PORT}
    }
    listen {
        type = coa
        ipaddr = 127.0.0.1
        port = $ENV{COA_PORT}
    }
    authorize {
        update control {
            &Auth-Type := Accept
        }
    }
    post-auth {
        kalitka_profile
    }
    recv-coa {
        if (&User-Name == "no-session") {
            update reply {
                &Error-Cause := Session-Context-Not-Found
            }
            reject
        }
        if (&User-Name == "refused") {
            update reply {
                &Error-Cause := Missing-Attribute
            }
            reject
        }
        ok
    }
}
"""


@pytest.fixture
def radius(monkeypatch):
    # Shortens the tests in which FreeRADIUS does not reply.
    monkeypatch.setattr("kalitka.gateways.radius.RETRANSMISSION_COUNT", 1)
    port = find_free_port(socket.SOCK_DGRAM)
    return PyradGateway(RadiusSettings(secret=SECRET, rest_password=REST_PASSWORD, disconnect_port=port))


@pytest.fixture
def gateways(gateways, radius):
    return replace(gateways, home_network=HomeNetworkGateways(radius=radius))


@pytest.fixture(autouse=True)
async def line(context, flat):
    async with context.create_session.begin() as session:
        return add_line(session, flat)


@pytest.fixture
async def api_url(app):
    async with serve_on_loopback(app) as url:
        yield url


@pytest.fixture
def run_freeradius(tmp_path, api_url, radius):
    """Run FreeRADIUS for the duration of a block, and yield its authentication port."""
    (tmp_path / "radiusd.conf").write_text(CONFIGURATION)
    for shipped_path in (PROJECT_DIRECTORY / "server" / "freeradius").iterdir():
        (tmp_path / shipped_path.name).write_text(shipped_path.read_text())

    @asynccontextmanager
    async def run_freeradius(**overrides):
        auth_port, log_path = find_free_port(socket.SOCK_DGRAM), tmp_path / "freeradius.log"
        variables = {
            "WORK_DIRECTORY": str(tmp_path),
            "SECRET": SECRET,
            "AUTH_PORT": str(auth_port),
            "COA_PORT": str(radius.settings.disconnect_port),
            "KALITKA_API_URL": api_url,
            "KALITKA_RADIUS_REST_PASSWORD": REST_PASSWORD,
        }
        async with run_program(
            "freeradius", "-X", "-d", tmp_path, log_path=log_path, env=variables | overrides
        ) as process:
            await wait_until(lambda: "Ready to process requests" in log_path.read_text() or process.returncode)
            assert process.returncode is None, log_path.read_text()
            yield auth_port

    return run_freeradius


async def send_access_request(auth_port, username):
    """Log in as a NAS would, and return the attributes of the Access-Accept."""
    client = ClientAsync(
        "127.0.0.1", auth_port=auth_port, secret=SECRET.encode(), dict=Dictionary(StringIO(DICTIONARY))
    )
    await client.initialize_transports(enable_auth=True)
    try:
        reply = await client.SendPacket(client.CreateAuthPacket(User_Name=username))
    finally:
        await client.deinitialize_transports()
    assert reply.code == packet.AccessAccept
    return {name: reply[name][0] for name in ("Filter-Id", "Session-Timeout") if name in reply}


@pytest.mark.parametrize("username", ["anna", "anna+1&b=2 %@isp", "анна"])
async def test_login_gets_the_blocked_profile_only_during_a_block(client, execute_statement, run_freeradius, username):
    await execute_statement(update(Line).values(radius_username=username))
    async with run_freeradius() as auth_port:
        await client.post("/internet/block")
        assert await send_access_request(auth_port, username) == {"Filter-Id": "kalitka-blocked"}

        await client.post("/internet/override")
        assert await send_access_request(auth_port, username) == {}


async def test_login_of_an_unknown_user_is_left_unchanged(run_freeradius):
    async with run_freeradius() as auth_port:
        assert await send_access_request(auth_port, "unknown") == {}


async def test_login_gets_a_short_session_when_the_api_is_down(run_freeradius, line):
    async with run_freeradius(KALITKA_API_URL=f"http://127.0.0.1:{find_free_port()}") as auth_port:
        assert await send_access_request(auth_port, line.radius_username) == {"Session-Timeout": 300}


async def test_login_gets_a_short_session_when_the_rest_password_is_wrong(run_freeradius, line):
    async with run_freeradius(KALITKA_RADIUS_REST_PASSWORD="wrong") as auth_port:
        assert await send_access_request(auth_port, line.radius_username) == {"Session-Timeout": 300}


async def test_ack_and_missing_session_count_as_acknowledged(run_freeradius, radius):
    async with run_freeradius():
        acknowledged_usernames = await radius.disconnect_sessions("127.0.0.1", ["anna", "no-session", "refused"])

    assert acknowledged_usernames == {"anna", "no-session"}


async def test_full_batch_of_disconnects_is_acknowledged(run_freeradius, radius):
    usernames = [f"user-{index}" for index in range(MAX_REQUESTS_PER_CALL)]

    async with run_freeradius():
        assert await radius.disconnect_sessions("127.0.0.1", usernames) == set(usernames)


async def test_disconnect_with_a_wrong_secret_is_not_acknowledged(run_freeradius, radius):
    async with run_freeradius(SECRET="another-secret"):
        assert await radius.disconnect_sessions("127.0.0.1", ["anna"]) == set()


async def test_disconnect_stays_queued_until_the_nas_returns(client, context, clock, execute_statement, run_freeradius):
    await client.post("/internet/block")
    await send_pending_disconnects(context)
    assert (await execute_statement(select(PendingDisconnect.attempt_count))).all() == [(1,)]
    clock.time += MAX_RETRY_DELAY

    async with run_freeradius():
        await send_pending_disconnects(context)

    assert (await execute_statement(select(PendingDisconnect.id))).all() == []
