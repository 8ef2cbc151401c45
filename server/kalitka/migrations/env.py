import asyncio

from alembic import context
from sqlalchemy import Connection

import kalitka.app  # noqa: F401 (importing the application registers its models)
from kalitka.config import DatabaseSettings
from kalitka.database import Base, create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
