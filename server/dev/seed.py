from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import PROJECT_DIRECTORY
from dev.feature import DevContext
from dev.features import DEV_FEATURES
from dev.flats import Flat, FlatLogins, create_flat, get_or_create_city
from dev.panels.archive_seed import fill_archive
from kalitka.accounts.models import Account

LOGINS_PATH = PROJECT_DIRECTORY / "dev" / "logins.json"


async def provision_flat(session: AsyncSession, context: DevContext, logins: FlatLogins) -> Flat:
    flat = await create_flat(session, logins, context.app.clock.now())
    for feature in DEV_FEATURES:
        if feature.seed_flat:
            await feature.seed_flat(session, context, flat)
    return flat


async def seed_database(context: DevContext) -> None:
    """Update the city's data, create the sample flat once, and fill the archive up to now."""
    logins = FlatLogins.model_validate_json(LOGINS_PATH.read_text())
    async with context.app.create_session() as session:
        await get_or_create_city(session)
        for feature in DEV_FEATURES:
            if feature.seed_city:
                await feature.seed_city(session, context)
        if not await session.scalar(select(Account.id).where(Account.contract_no == logins.contract_no)):
            flat = await provision_flat(session, context, logins)
            for feature in DEV_FEATURES:
                if feature.seed_history:
                    await feature.seed_history(session, context, flat)
        await fill_archive(session, context)
        await session.commit()
