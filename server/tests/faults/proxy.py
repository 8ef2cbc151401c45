import asyncio
from contextlib import asynccontextmanager, closing, suppress
from enum import StrEnum

from kalitka.tasks import TaskSet
from tests.support.servers import wait_until

CHUNK_BYTES = 65536
TRICKLE_INTERVAL_SECONDS = 0.5
# A successful response with an unusable body for an HTTP client, and a protocol error for any other.
GARBAGE_REPLY = b"HTTP/1.1 200 OK\r\nConnection: close\r\nContent-Length: 10\r\n\r\n<html>\xff\x00{\n"


class NetworkFault(StrEnum):
    # Sends a reply that never ends, one byte at a time, so that a timeout for each read never expires.
    SLOW = "slow"
    DOWN = "down"
    GARBAGE = "garbage"


class FaultProxy:
    """A TCP proxy on loopback in front of one outside system."""

    def __init__(self, upstream_port):
        self.port = None
        # What the upstream server has received.
        self.forwarded_data = b""
        # Replies are held back for as long as `forwarded_data` contains these bytes.
        self.held_reply_marker = None
        self.faulty_connection_count = 0
        self._upstream_port = upstream_port
        self._fault = None
        self._tasks = TaskSet()
        self._client_writers = set()

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @asynccontextmanager
    async def listen(self):
        async with self._tasks:
            with closing(await asyncio.start_server(self._accept_client, "127.0.0.1", 0)) as server:
                self.port = server.sockets[0].getsockname()[1]
                yield self

    def set_fault(self, fault):
        """Apply `fault`, or none, to new connections. A change aborts the open ones."""
        if fault is not self._fault:
            self._fault = fault
            for writer in self._client_writers:
                writer.transport.abort()

    def reset(self):
        self.set_fault(None)
        self.forwarded_data, self.held_reply_marker, self.faulty_connection_count = b"", None, 0

    def _accept_client(self, reader, writer):
        self._client_writers.add(writer)
        self._tasks.start_task(self._serve_client(reader, writer))

    async def _serve_client(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            await (self._send_faulty_reply if self._fault else self._forward_connection)(reader, writer)
        self._client_writers.remove(writer)

    async def _send_faulty_reply(self, reader, writer):
        self.faulty_connection_count += 1
        if self._fault is NetworkFault.GARBAGE:
            writer.write(GARBAGE_REPLY)
            await reader.read()
        while self._fault is NetworkFault.SLOW and not writer.is_closing():
            writer.write(b"H")
            await asyncio.sleep(TRICKLE_INTERVAL_SECONDS)

    async def _forward_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await asyncio.open_connection("127.0.0.1", self._upstream_port)
        with closing(upstream_writer):
            self._tasks.start_task(self._forward_replies(upstream_reader, client_writer))
            while chunk := await client_reader.read(CHUNK_BYTES):
                self.forwarded_data += chunk
                upstream_writer.write(chunk)

    async def _forward_replies(self, upstream_reader, client_writer):
        with closing(client_writer), suppress(ConnectionError):
            while chunk := await upstream_reader.read(CHUNK_BYTES):
                await wait_until(lambda: not (self.held_reply_marker and self.held_reply_marker in self.forwarded_data))
                client_writer.write(chunk)
