"""What every route and job of one API process shares, and its FastAPI dependencies."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from kalitka.clock import Clock
from kalitka.config import ApiSettings
from kalitka.database import SessionFactory
from kalitka.gateways.registry import Gateways


@dataclass(frozen=True)
class AppContext:
    settings: ApiSettings
    gateways: Gateways
    clock: Clock
    create_session: SessionFactory


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_db_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_session() as session:
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# The session never commits by itself: a handler commits before it responds.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=100)]
