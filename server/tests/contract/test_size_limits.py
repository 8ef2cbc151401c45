import asyncio
from unittest.mock import patch

import pytest
import uvicorn
from websockets import CloseCode
from websockets.asyncio.client import connect

from dev.ports import find_free_port
from kalitka.commands import MAX_WEBSOCKET_FRAME_BYTES, serve_app
from kalitka.features import FEATURES
from kalitka.middleware import DEFAULT_MAX_BODY_BYTES
from tests.contract.policy import get_default_caller
from tests.contract.samples import build_sample
from tests.support.servers import wait_until

CHUNK_BYTES = 64 * 1024
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
MAX_BYTES_BY_PATH = {path: size for feature in FEATURES for path, size in feature.max_body_bytes_by_path.items()}
CONTENT_TYPES_BY_PATH = {
    "/auth/code": "application/json",
    "/chat/messages": "application/json",
    "/operator/invoices/import": "application/octet-stream",
    "/operator/outages": "application/json",
    "/order-photos": "multipart/form-data; boundary=part",
    "/rooms/join": "application/json",
    "/staff/sign-in": "application/x-www-form-urlencoded",
}


class EndlessBody:
    def __init__(self):
        self.sent_bytes = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while True:
            self.sent_bytes += CHUNK_BYTES
            yield b"a" * CHUNK_BYTES


async def post_body(provider, path, body, headers):
    route = f"POST {path}"
    caller = get_default_caller(route)
    query = build_sample(provider, caller, route).get("query")
    headers = headers | {"Content-Type": CONTENT_TYPES_BY_PATH[path]}
    return await provider.send_request(caller, "POST", path, params=query, content=body, headers=headers)


@pytest.mark.parametrize("path", CONTENT_TYPES_BY_PATH)
async def test_oversized_content_length_is_refused_before_the_body_is_read(provider, path):
    body = EndlessBody()

    response = await post_body(provider, path, body, {"Content-Length": str(2**40)})

    assert (response.status_code, response.json()["code"], body.sent_bytes) == (413, "body_too_large", 0)


@pytest.mark.parametrize("path", CONTENT_TYPES_BY_PATH)
async def test_chunked_body_is_refused_at_the_limit(provider, path):
    body, max_bytes = EndlessBody(), MAX_BYTES_BY_PATH.get(path, DEFAULT_MAX_BODY_BYTES)

    response = await post_body(provider, path, body, {"Transfer-Encoding": "chunked"})

    assert response.json()["message"] == f"request body exceeds max_bytes={max_bytes}"
    assert body.sent_bytes <= max_bytes + CHUNK_BYTES


@pytest.fixture
async def production_websocket_url(provider):
    """Serve the API in this event loop, with the options that `kalitka api` gives to Uvicorn."""
    port = find_free_port()
    with patch("kalitka.commands.logging"), patch("uvicorn.run") as run_uvicorn:
        serve_app(provider.api_app, "127.0.0.1", port)
    server = uvicorn.Server(uvicorn.Config(provider.api_app, lifespan="off", **run_uvicorn.call_args.kwargs))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"ws://127.0.0.1:{port}/ws"
    server.should_exit = True
    await task


@pytest.mark.parametrize("fragment_count", [1, 2])
async def test_oversized_websocket_message_closes_the_connection(production_websocket_url, fragment_count):
    async with connect(production_websocket_url, proxy=None) as websocket:
        await websocket.send(["a" * (MAX_WEBSOCKET_FRAME_BYTES // fragment_count + 1)] * fragment_count)
        await websocket.wait_closed()

    assert websocket.close_code == CloseCode.MESSAGE_TOO_BIG
