"""Two `kalitka api` and two `kalitka media` child processes on one database.

Each has a pool of at most 15 connections. With the listeners, the leader lock and the tests' own pool, the total
stays under PostgreSQL's default limit of 100.
"""

import asyncio
import os
import socket
import sys
from contextlib import AsyncExitStack, contextmanager
from itertools import count

import psutil
import pytest

from dev.ports import find_free_port
from tests.support.programs import run_program
from tests.support.servers import wait_until

STARTUP_TIMEOUT_SECONDS = 150


class ServerProcess:
    def __init__(self, command, name, directory, variables):
        self.name, self.port = name, find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._command = [sys.executable, "-m", "kalitka", command, "--port", self.port]
        self._variables = variables
        self._log_paths = (directory / f"{name}-run-{number}.log" for number in count(1))
        self._exit_stack = AsyncExitStack()
        self._process = None

    async def start(self):
        """Start the process unless it is running, and wait until it serves requests."""
        if self._process is None:
            self._log_path = next(self._log_paths)
            program = run_program(*self._command, log_path=self._log_path, env=os.environ | self._variables)
            self._process = await self._exit_stack.enter_async_context(program)
        await wait_until(self._is_listening, STARTUP_TIMEOUT_SECONDS)

    async def kill(self):
        """Send SIGKILL, and wait for the exit."""
        self._process = None
        await self._exit_stack.aclose()

    @contextmanager
    def suspend(self):
        process = psutil.Process(self._process.pid)
        process.suspend()
        try:
            yield
        finally:
            process.resume()

    def list_connections_to(self, port):
        connections = psutil.Process(self._process.pid).net_connections("tcp") if self._process else []
        return {item.laddr for item in connections if item.raddr and item.raddr.port == port}

    def _is_listening(self):
        if self._process.returncode is not None:
            pytest.fail(f"name={self.name} exited by itself:\n{self._log_path.read_text()}", pytrace=False)
        return any(item.laddr.port == self.port for item in psutil.Process(self._process.pid).net_connections("tcp"))


class MediaNodeProcess(ServerProcess):
    def __init__(self, name, directory, variables):
        self.sip_port = find_free_port(socket.SOCK_DGRAM)
        node_variables = {
            "KALITKA_MEDIA_NODE_NAME": name,
            "KALITKA_MEDIA_BIND_ADDRESS": "127.0.0.1",
            "KALITKA_SIP_PORT": str(self.sip_port),
            "KALITKA_RECORDING_DIRECTORY": str(directory / name),
            "KALITKA_MIN_FREE_DISK_BYTES": "0",
        }
        super().__init__("media", name, directory, variables | node_variables)


class Cluster:
    def __init__(self, directory, variables, broker_port):
        self.apis = [ServerProcess("api", f"api-{number}", directory, variables) for number in (1, 2)]
        self.nodes = [MediaNodeProcess(f"node-{number}", directory, variables) for number in (1, 2)]
        self._broker_port = broker_port

    async def start_all(self):
        await asyncio.gather(*(process.start() for process in [*self.apis, *self.nodes]))

    async def kill_all(self):
        await asyncio.gather(*(process.kill() for process in [*self.apis, *self.nodes]))

    async def wait_for_leader(self):
        """Return the one API process that runs the leader's tasks, which its MQTT subscription reveals."""

        def find_leader():
            subscribers = [api for api in self.apis if api.list_connections_to(self._broker_port)]
            return subscribers[0] if len(subscribers) == 1 else None

        return await wait_until(find_leader)

    def list_subscriptions(self):
        """Return the API processes' MQTT connections. Each term of a leader has a new one."""
        return {address for api in self.apis for address in api.list_connections_to(self._broker_port)}
