"""Creates and drops development and test databases on the configured PostgreSQL server."""

from sqlalchemy import make_url, text

from kalitka.database import create_engine


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def execute_on_server(database_url: str, statement: str) -> bool:
    """Run `statement`, with `{database}` and `:name` bound to the URL's database. Return whether it gave a row."""
    name = str(make_url(database_url).database)
    engine = create_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            quoted_name = engine.dialect.identifier_preparer.quote(name)
            result = await connection.execute(text(statement.format(database=quoted_name)), {"name": name})
            return result.returns_rows and result.first() is not None
    finally:
        await engine.dispose()


async def create_database_if_missing(database_url: str) -> None:
    if not await execute_on_server(database_url, "SELECT 1 FROM pg_database WHERE datname = :name"):
        await execute_on_server(database_url, "CREATE DATABASE {database} ENCODING 'UTF8' TEMPLATE template0")


async def drop_database(database_url: str) -> None:
    await execute_on_server(database_url, "DROP DATABASE IF EXISTS {database} WITH (FORCE)")
