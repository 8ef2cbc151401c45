"""Builds the API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI

from kalitka.auth.dependencies import get_resident
from kalitka.backoffice.dependencies import audit_operator_request
from kalitka.clock import Clock
from kalitka.config import ApiSettings
from kalitka.context import AppContext
from kalitka.database import create_engine, create_session_factory
from kalitka.errors import add_error_handlers
from kalitka.features import FEATURES
from kalitka.gateways.registry import Gateways
from kalitka.middleware import BodyLimitMiddleware, ServerTimeMiddleware, add_cors_middleware
from kalitka.realtime.hub import RealtimeHub
from kalitka.scheduler import run_scheduler
from kalitka.tasks import TaskSet


def include_feature_routers(app: FastAPI) -> None:
    for feature in FEATURES:
        for router in feature.routers:
            app.include_router(router, dependencies=[Depends(get_resident)])
        for router in feature.operator_routers:
            app.include_router(router, prefix="/operator", dependencies=[Depends(audit_operator_request)])
        for router in feature.public_routers:
            app.include_router(router)


def create_app(settings: ApiSettings, gateways: Gateways, clock: Clock) -> FastAPI:
    engine = create_engine(settings.database_url)
    context = AppContext(settings, gateways, clock, create_session_factory(engine))
    hub = RealtimeHub()

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        async with TaskSet() as tasks:
            tasks.start_task(hub.listen_for_events(settings.database_url))
            tasks.start_task(run_scheduler(context, FEATURES))
            await hub.is_listening.wait()
            yield
        await engine.dispose()

    app = FastAPI(lifespan=run_background_tasks, openapi_url=None)
    app.state.context = context
    app.state.engine = engine
    app.state.hub = hub
    include_feature_routers(app)
    add_error_handlers(app)
    body_limits = {path: size for feature in FEATURES for path, size in feature.max_body_bytes_by_path.items()}
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=body_limits)
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    add_cors_middleware(app, settings.cors_origins)
    return app
