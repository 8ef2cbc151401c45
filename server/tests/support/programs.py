import asyncio
import shutil
from contextlib import asynccontextmanager, suppress

import pytest


@asynccontextmanager
async def run_program(*command, log_path, **options):
    """Run an installed program for the duration of the block, with its output in `log_path`."""
    executable = shutil.which(command[0]) or shutil.which(command[0], path="/usr/sbin")
    if executable is None:
        pytest.fail(f"{command[0]} is not installed; .ci/run lists its package", pytrace=False)
    with log_path.open("wb") as log:
        process = await asyncio.create_subprocess_exec(
            executable, *map(str, command[1:]), stdin=asyncio.subprocess.DEVNULL, stdout=log, stderr=log, **options
        )
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                process.kill()
            await process.wait()
