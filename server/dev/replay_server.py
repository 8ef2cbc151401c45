"""`python -m dev.replay_server SCRIPT PORT`: a `/ws` simulator that sends each client a JSON array of events."""

import asyncio
import json
from pathlib import Path

import typer
from websockets.asyncio.server import ServerConnection, serve

from dev.environment import LOOPBACK_ADDRESS


async def serve_script(events: list[object], port: int) -> None:
    async def replay_events(connection: ServerConnection) -> None:
        await connection.recv()  # The authenticate message; any token is accepted.
        for event in [{"type": "ready"}, *events]:
            await connection.send(json.dumps(event))
        async for _ping in connection:
            await connection.send(json.dumps({"type": "pong"}))

    async with serve(replay_events, LOOPBACK_ADDRESS, port) as server:
        print(f"ws://{LOOPBACK_ADDRESS}:{port}", flush=True)
        await server.serve_forever()


def run_replay_server(script_path: Path, port: int) -> None:
    asyncio.run(serve_script(json.loads(script_path.read_text()), port))


typer.run(run_replay_server)
