"""Builds the media node's application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kalitka.clock import Clock
from kalitka.config import MediaSettings
from kalitka.database import create_engine, create_session_factory
from kalitka.errors import add_error_handlers
from kalitka.media.access import GrantCache
from kalitka.media.archive_router import router as archive_router
from kalitka.media.context import MediaContext
from kalitka.media.live_router import router as live_router
from kalitka.media.node import MediaNodeRuntime
from kalitka.media.recording.storage import FootageStorage
from kalitka.media.room.router import router as room_router
from kalitka.middleware import BodyLimitMiddleware, add_cors_middleware
from kalitka.monitoring.router import router as health_router


def include_media_routers(app: FastAPI) -> None:
    for router in (room_router, live_router, archive_router):
        app.include_router(router)


def create_media_app(settings: MediaSettings, clock: Clock) -> FastAPI:
    engine = create_engine(settings.database_url)
    storage = FootageStorage(settings.recording_directory)
    node = MediaNodeRuntime(MediaContext(settings, clock, create_session_factory(engine), storage))

    @asynccontextmanager
    async def run_node(_app: FastAPI) -> AsyncIterator[None]:
        async with node.run():
            yield
        await engine.dispose()

    app = FastAPI(lifespan=run_node, openapi_url=None)
    app.state.node = node
    app.state.grant_cache = GrantCache(node.context)
    include_media_routers(app)
    app.include_router(health_router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={})
    add_cors_middleware(app, settings.cors_origins)
    return app
