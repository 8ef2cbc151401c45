"""Runs the production `kalitka media` command as a child of the development API."""

import asyncio
import json
import os
import sys

from aioice.ice import get_host_addresses

from dev.environment import MEDIA_NODE_NAME, DevEnvironment

MIN_FREE_DISK_BYTES = 200 * 1024**2


async def run_media_node(environment: DevEnvironment, *, is_loopback_only: bool) -> None:
    host = environment.settings.host
    # An ordinary browser does not connect to a loopback ICE candidate.
    machine_addresses = [] if is_loopback_only else get_host_addresses(use_ipv4=True, use_ipv6=False)
    variables = {
        "DATABASE_URL": environment.settings.database_url,
        "KALITKA_SECRET_KEY": environment.load_secret_key(),
        "KALITKA_CORS_ORIGINS": json.dumps(environment.preview_origins),
        "KALITKA_MEDIA_NODE_NAME": MEDIA_NODE_NAME,
        "KALITKA_MEDIA_BIND_ADDRESS": host,
        "KALITKA_EXTRA_ICE_ADDRESSES": json.dumps([address for address in machine_addresses if address != host]),
        "KALITKA_SIP_PORT": str(environment.get_port(5070)),
        "KALITKA_RECORDING_DIRECTORY": str(environment.data_directory / "recordings"),
        "KALITKA_MIN_FREE_DISK_BYTES": str(MIN_FREE_DISK_BYTES),
    }
    arguments = ["-m", "kalitka", "media", "--host", host, "--port", str(environment.get_port(8001))]
    process = await asyncio.create_subprocess_exec(sys.executable, *arguments, env=os.environ | variables)
    try:
        await process.wait()
    finally:
        if process.returncode is None:
            process.terminate()
            await process.wait()
