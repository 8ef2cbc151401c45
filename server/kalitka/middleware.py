from collections.abc import Mapping

from fastapi import FastAPI, HTTPException
from fastapi.middleware.cors import CORSMiddleware
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kalitka.clock import Clock, to_epoch_ms

DEFAULT_MAX_BODY_BYTES = 256 * 1024
SERVER_TIME_HEADER = "X-Server-Time"


class BodyLimitMiddleware:
    """Refuses a request body that exceeds the limit of its path, before buffering it."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                # FastAPI turns any other exception type from a body read into a 400.
                raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class ServerTimeMiddleware:
    """Adds the server's time in epoch milliseconds, from which the app computes its clock offset."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = str(to_epoch_ms(self.clock.now()))
                # A phone's HTTP cache would replay an old time, and would write private responses to disk.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_time)


def add_cors_middleware(app: FastAPI, origins: list[str]) -> None:
    if origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=[SERVER_TIME_HEADER],
        )
