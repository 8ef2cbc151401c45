import json

import pytest
from sqlalchemy import delete, text
from websockets.asyncio.client import connect

from kalitka.auth.models import DeviceSession

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


async def test_ping_gets_a_pong(client, connect_events):
    connection = await connect_events(client)

    await connection.websocket.send(json.dumps({"type": "ping"}))

    assert await connection.receive_event("pong") == {"type": "pong"}


@pytest.mark.parametrize("message", [json.dumps({"type": "authenticate", "token": "wrong"}), "{", b"\x00"])
async def test_invalid_first_message_closes_with_4401(websocket_url, message):
    async with connect(websocket_url, proxy=None) as websocket:
        await websocket.send(message)
        await websocket.wait_closed()

    assert websocket.close_code == 4401


async def test_sign_out_closes_the_connection(client, connect_events):
    connection = await connect_events(client)

    await client.post("/auth/sign-out")

    assert await connection.wait_for_close_code() == 4401


async def test_neighbour_receives_none_of_the_flats_events(client, intercom, connect_events, neighbour_client):
    connection = await connect_events(neighbour_client)

    await client.post(f"/intercoms/{intercom.id}/open")
    await neighbour_client.post("/auth/sign-out")

    assert await connection.receive_events_through("session_revoked") == [{"type": "session_revoked"}]


async def test_clients_are_told_to_reread_after_the_listener_reconnects(client, connect_events, execute_statement):
    connection = await connect_events(client)

    await execute_statement(TERMINATE_OTHER_CONNECTIONS)

    assert await connection.receive_event("ready") == {"type": "ready"}


async def test_revocation_that_the_listener_missed_closes_the_connection(client, connect_events, execute_statement):
    connection = await connect_events(client)

    await execute_statement(delete(DeviceSession))
    await execute_statement(TERMINATE_OTHER_CONNECTIONS)

    assert await connection.wait_for_close_code() == 4401
