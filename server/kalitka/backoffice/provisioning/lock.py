from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.database import acquire_transaction_lock


async def acquire_provisioning_lock(session: AsyncSession) -> None:
    """Serialize provisioning, so that an address and a panel that are saved in parallel see each other."""
    await acquire_transaction_lock(session, "provisioning")
