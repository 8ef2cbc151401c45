"""PostgreSQL LISTEN. A notification is a hint: a listener re-reads its rows after each connect."""

import asyncio
from collections.abc import Callable

import asyncpg

from kalitka.tasks import run_repeatedly

PROBE_INTERVAL_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5


async def wait_for_disconnect(connection: asyncpg.Connection) -> None:
    """Raise the driver's error once `connection` stops answering."""
    while True:
        await asyncio.sleep(PROBE_INTERVAL_SECONDS)
        await connection.execute("SELECT 1", timeout=PROBE_TIMEOUT_SECONDS)


async def listen_to_channel(
    database_url: str, channel: str, on_payload: Callable[[str], None], on_connect: Callable[[], None]
) -> None:
    """Listen until cancelled, reconnecting after each failure."""

    async def listen_until_disconnected() -> None:
        connection = await asyncpg.connect(database_url)
        try:
            await connection.add_listener(channel, lambda _connection, _pid, _channel, payload: on_payload(payload))
            on_connect()
            await wait_for_disconnect(connection)
        finally:
            connection.terminate()

    await run_repeatedly(listen_until_disconnected, RECONNECT_DELAY_SECONDS)
