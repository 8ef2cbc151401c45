"""Runs `alembic check` on a new database: the migrations must produce exactly the models' schema."""

import asyncio
import os

from alembic import command

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.environment import DevSettings
from kalitka.database import create_alembic_config, migrate_database

database_url = replace_database_name(DevSettings().database_url, f"kalitka_check_{os.getpid()}")
asyncio.run(create_database_if_missing(database_url))
try:
    migrate_database(database_url)
    command.check(create_alembic_config(database_url))
finally:
    asyncio.run(drop_database(database_url))
