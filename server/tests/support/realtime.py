import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from kalitka.tasks import TaskSet
from tests.support.servers import serve_on_loopback

EVENT_TIMEOUT_SECONDS = 30


class EventConnection:
    def __init__(self, websocket):
        self.websocket = websocket

    async def receive_event(self, event_type):
        """Skip to the next event of `event_type`."""
        return (await self.receive_events_through(event_type))[-1]

    async def receive_events_through(self, event_type):
        events = []
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while not events or events[-1]["type"] != event_type:
                events.append(json.loads(await self.websocket.recv()))
        return events

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.websocket.wait_closed(), EVENT_TIMEOUT_SECONDS)
        return self.websocket.close_code


@pytest.fixture
async def websocket_url(app, database_url):
    async with TaskSet() as tasks, serve_on_loopback(app) as base_url:
        tasks.start_task(app.state.hub.listen_for_events(database_url))
        await app.state.hub.is_listening.wait()
        yield f"{base_url.replace('http', 'ws')}/ws"


@pytest.fixture
async def connect_events(websocket_url):
    """Open `/ws` with a client's session."""
    async with AsyncExitStack() as stack:

        async def connect_events(client):
            connection = EventConnection(await stack.enter_async_context(connect(websocket_url, proxy=None)))
            token = client.headers["Authorization"].removeprefix("Bearer ")
            await connection.websocket.send(json.dumps({"type": "authenticate", "token": token}))
            await connection.receive_event("ready")
            return connection

        yield connect_events
