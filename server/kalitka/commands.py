"""Helpers for command-line commands."""

import asyncio
import gc
import logging
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
import uvicorn
from asyncpg import PostgresError
from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.config import DatabaseSettings
from kalitka.database import create_engine, create_session_factory, has_pending_migrations
from kalitka.errors import AppError

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=BaseSettings)

MAX_WEBSOCKET_FRAME_BYTES = 4096


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read `settings_type` from the environment, or exit with one line for each invalid variable."""
    try:
        return settings_type()
    except SettingsError as error:
        exit_with_error(f'{error}: a list must be written as JSON, such as ["a", "b"]')
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        lines = []
        for issue in error.errors():
            name = str(issue["loc"][0])
            variable = name if name.isupper() else f"{prefix}{name}".upper()
            lines.append(f"{variable}: {issue['msg']}")
        exit_with_error("\n".join(lines))


def check_database(database_url: str, *, allow_pending_migrations: bool = False) -> None:
    """Exit with one line unless the database answers and has this release's schema."""
    try:
        is_outdated = asyncio.run(has_pending_migrations(database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        exit_with_error(f"DATABASE_URL: cannot connect: {error.orig if isinstance(error, DBAPIError) else error}")
    if is_outdated and not allow_pending_migrations:
        exit_with_error("DATABASE_URL: the schema is older than this release; run `kalitka migrate`")


def run_in_session(action: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `action`, which commits its own changes, on DATABASE_URL. An `AppError` exits with its message."""
    database_url = load_settings(DatabaseSettings).database_url
    check_database(database_url)

    async def connect_and_run() -> ResultT:
        engine = create_engine(database_url)
        try:
            async with create_session_factory(engine)() as session:
                return await action(session)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(connect_and_run())
    except AppError as error:
        exit_with_error(str(error))


def serve_app(app: FastAPI, host: str, port: int) -> None:
    # Libraries stay at WARNING and the access log is off, because URLs hold tokens and panel passwords.
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("kalitka").setLevel(logging.INFO)
    # Otherwise each full collection walks every imported object, pausing all requests and calls.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
        ws_ping_interval=None,
        timeout_graceful_shutdown=5,
    )
