"""Faults of the test database. No statement here affects another database on the server."""

from contextlib import asynccontextmanager

from sqlalchemy import make_url, text

from dev.databases import execute_on_server
from tests.support.servers import wait_until

LOCK_HOLDER_NAME = "lock-holder"
SERVER_CONNECTIONS = f"""
    pg_stat_activity
    WHERE datname = :name AND backend_type = 'client backend' AND application_name != '{LOCK_HOLDER_NAME}'
"""


class DatabaseFaults:
    def __init__(self, context, cluster):
        self._create_session = context.create_session
        self._url = context.settings.database_url
        self._cluster = cluster

    @asynccontextmanager
    async def block_writes(self, table_name):
        """Suspend each transaction at its first write to `table_name`, which gives a fault an exact position."""
        async with self._create_session.begin() as session:
            await session.execute(text(f"SET LOCAL application_name = '{LOCK_HOLDER_NAME}'"))
            await session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            yield

    async def wait_for_blocked_insert(self, table_name):
        await self.wait_for_blocked_statement(f"INSERT INTO {table_name}")

    async def wait_for_blocked_statement(self, fragment):
        condition = f"wait_event_type = 'Lock' AND query LIKE '%{fragment} %'"
        async with self._create_session() as session:

            async def is_statement_blocked():
                # A transaction sees one snapshot of pg_stat_activity.
                await session.rollback()
                query = text(f"SELECT count(*) FROM {SERVER_CONNECTIONS} AND {condition}")
                return await session.scalar(query, {"name": make_url(self._url).database})

            await wait_until(is_statement_blocked)

    async def drop_connections(self):
        """Terminate all connections but that of `block_writes`, and wait until the leader has stopped its tasks."""
        subscriptions = self._cluster.list_subscriptions()
        await execute_on_server(self._url, f"SELECT count(pg_terminate_backend(pid)) FROM {SERVER_CONNECTIONS}")
        await wait_until(lambda: subscriptions.isdisjoint(self._cluster.list_subscriptions()))

    @asynccontextmanager
    async def refuse_connections(self):
        await execute_on_server(self._url, "ALTER DATABASE {database} ALLOW_CONNECTIONS false")
        try:
            await self.drop_connections()
            yield
        finally:
            await execute_on_server(self._url, "ALTER DATABASE {database} ALLOW_CONNECTIONS true")
