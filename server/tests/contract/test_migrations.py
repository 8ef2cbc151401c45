import asyncio

import asyncpg
from alembic import command

from kalitka.database import Base, create_alembic_config

# The first revision that has the tables of every feature.
OLDEST_COMPLETE_REVISION = "0008"


async def dump_rows_by_table(database_url):
    connection = await asyncpg.connect(database_url)
    rows_by_table = {
        name: await connection.fetch(f'SELECT to_jsonb(stored)::text FROM "{name}" stored ORDER BY 1')
        for name in Base.metadata.tables
    }
    await connection.close()
    return rows_by_table


async def test_rows_survive_every_later_migration(arranged_database_url):
    config = create_alembic_config(arranged_database_url)
    expected_rows = await dump_rows_by_table(arranged_database_url)
    await asyncio.to_thread(command.downgrade, config, OLDEST_COMPLETE_REVISION)

    await asyncio.to_thread(command.upgrade, config, "head")

    assert await dump_rows_by_table(arranged_database_url) == expected_rows
