import asyncio
from collections.abc import AsyncIterator
from contextlib import nullcontext

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.database import acquire_transaction_lock

process_write_lock = asyncio.Lock()


async def acquire_provisioning_lock(session: AsyncSession) -> None:
    """Serialize provisioning, so that an address and a panel that are saved in parallel see each other."""
    await acquire_transaction_lock(session, "provisioning")


async def queue_provisioning_write(request: Request) -> AsyncIterator[None]:
    """Admit one write at a time. Otherwise writes that wait for an import would take every pooled connection."""
    async with nullcontext() if request.method == "GET" else process_write_lock:
        yield
