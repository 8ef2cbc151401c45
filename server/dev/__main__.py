"""`python -m dev`: the development API, its media node and its simulators."""

import asyncio
import shutil
from typing import Annotated

import typer
from asyncpg import PostgresError
from fastapi import FastAPI
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.environment import LOOPBACK_ADDRESS, DevEnvironment, DevSettings
from dev.feature import DevContext
from dev.seed import seed_database
from kalitka.commands import exit_with_error, load_settings, serve_app
from kalitka.database import migrate_database

ALL_ADDRESSES = "0.0.0.0"


async def prepare_database(environment: DevEnvironment, *, is_reset: bool) -> None:
    if is_reset:
        await drop_database(environment.settings.database_url)
        shutil.rmtree(environment.data_directory, ignore_errors=True)
    await create_database_if_missing(environment.settings.database_url)


async def seed_before_serving(app: FastAPI, environment: DevEnvironment) -> None:
    await seed_database(DevContext(app.state.context, environment))
    # The pooled connections belong to this event loop, which the server's replaces.
    await app.state.engine.dispose()


def run_dev_stack(
    e2e: Annotated[
        bool, typer.Option("--e2e", help="Use a new, separate database and loopback addresses only.")
    ] = False,
) -> None:
    settings = load_settings(DevSettings)
    if e2e:
        settings.host = LOOPBACK_ADDRESS
        settings.database_url = replace_database_name(settings.database_url, f"kalitka_e2e_{settings.port_offset}")
    environment = DevEnvironment(settings)
    try:
        asyncio.run(prepare_database(environment, is_reset=e2e))
    except (OSError, PostgresError, DBAPIError) as error:
        exit_with_error(
            f"PostgreSQL at {make_url(settings.database_url)} is not usable ({str(error).splitlines()[0]}): "
            "start it, or set DATABASE_URL to a server and a role that can create databases."
        )
    migrate_database(settings.database_url)
    app = create_dev_app(environment, is_loopback_only=e2e)
    asyncio.run(seed_before_serving(app, environment))
    # With DEV_HOST set, the API also listens on loopback, which the /dev routes require.
    bind_address = LOOPBACK_ADDRESS if settings.host == LOOPBACK_ADDRESS else ALL_ADDRESSES
    serve_app(app, bind_address, environment.get_port(8000))


typer.run(run_dev_stack)
