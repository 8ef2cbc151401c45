"""The declarative base, the engine and migrations."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable, Iterable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from asyncpg import PostgresError
from sqlalchemy import ARRAY, ColumnElement, DateTime, Enum, MetaData, Numeric, Text, any_, func, literal, select
from sqlalchemy.exc import IntegrityError, NoResultFound, SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, mapped_column

logger = logging.getLogger(__name__)

COMMIT_RETRY_INTERVAL_SECONDS = 0.5
COMMIT_RETRY_TIMEOUT_SECONDS = 600

ValueT = TypeVar("ValueT")
SessionFactory = async_sessionmaker[AsyncSession]
UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(12, 2),
        StrEnum: Enum(
            StrEnum, native_enum=False, length=32, values_callable=lambda enum: [item.value for item in enum]
        ),
    }


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the address itself, because only then does it accept libpq options such as `sslmode`.
    # hide_parameters keeps phone numbers and secrets out of logged SQL errors.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": database_url},
        pool_size=10,
        max_overflow=5,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def matches_any(column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]) -> ColumnElement[bool]:
    """Compare with one bound array, because `IN` takes at most 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def acquire_transaction_lock(session: AsyncSession, key: str) -> None:
    """Block until no other transaction, in any process, holds `key`."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def commit_with_retries(
    create_session: SessionFactory, action: Callable[[AsyncSession], Awaitable[ValueT]]
) -> ValueT:
    """Run `action` in a new transaction until one commits, to store what has already happened outside the database.

    `action` must be idempotent, because a connection can be lost after its commit has succeeded.
    """
    deadline = time.monotonic() + COMMIT_RETRY_TIMEOUT_SECONDS
    while True:
        try:
            async with create_session() as session, session.begin():
                return await action(session)
        except (OSError, PostgresError, SQLAlchemyError) as error:
            if isinstance(error, IntegrityError | NoResultFound) or time.monotonic() >= deadline:
                raise
            logger.warning("transaction failed and will be retried: %s", error)
            await asyncio.sleep(COMMIT_RETRY_INTERVAL_SECONDS)


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "kalitka:migrations")
    return config


async def has_pending_migrations(database_url: str) -> bool:
    """A later release's schema has none, so that a process can restart during a rolling upgrade."""
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        revision = await connection.run_sync(lambda bind: MigrationContext.configure(bind).get_current_revision())
    await engine.dispose()
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url)).walk_revisions()
    return any(script.down_revision == revision for script in scripts)


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
