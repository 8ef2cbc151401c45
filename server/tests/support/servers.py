import asyncio
import inspect
from contextlib import asynccontextmanager

import psutil
import uvicorn

from dev.ports import find_free_port

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_value, timeout_seconds=30):
    """Poll `get_value`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if value := await value if inspect.isawaitable(value) else value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve an ASGI app, without its lifespan, and yield its base URL."""
    port = find_free_port()
    config = uvicorn.Config(app, "127.0.0.1", port, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await task


async def wait_for_port(port):
    """Wait for a TCP listener without connecting, which some programs would count as a client."""
    await wait_until(
        lambda: any(
            item.laddr.port == port and item.status == psutil.CONN_LISTEN for item in psutil.net_connections("tcp")
        )
    )
