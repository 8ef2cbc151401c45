"""The production API with fakes, simulators, sample data and the /dev routes."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

from fastapi import APIRouter, Depends, FastAPI
from pydantic import SecretStr

from dev.environment import DevEnvironment
from dev.feature import DevContext
from dev.features import DEV_FEATURES
from dev.gateways import create_dev_gateways
from dev.media_process import run_media_node
from dev.panels.feature import wait_for_cameras
from dev.panels.simulator import create_panel_simulators
from dev.router import require_loopback_client, router
from kalitka.app import create_app
from kalitka.clock import SystemClock
from kalitka.config import ApiSettings
from kalitka.tasks import TaskSet, run_repeatedly

RESTART_DELAY_SECONDS = 1
STARTUP_TIMEOUT_SECONDS = 120


def create_dev_app(environment: DevEnvironment, *, is_loopback_only: bool) -> FastAPI:
    settings = ApiSettings(
        database_url=environment.settings.database_url,
        secret_key=SecretStr(environment.load_secret_key()),
        public_url=environment.api_url,
        upload_directory=environment.data_directory / "uploads",
        cors_origins=environment.preview_origins,
        # From the range that is reserved for fiction.
        support_phone="+1 202 555-0100",
        # Every development client has the same address.
        hourly_codes_per_client_address=1_000_000,
    )
    app = create_app(settings, create_dev_gateways(environment), SystemClock())
    context = DevContext(app.state.context, environment)
    app.state.dev_environment = environment
    app.state.panel_simulators = panels = create_panel_simulators(environment)

    @asynccontextmanager
    async def run_simulators(_app: FastAPI) -> AsyncIterator[None]:
        actions: list[Callable[[], Awaitable[None]]] = [
            partial(run_media_node, environment, is_loopback_only=is_loopback_only),
            *(partial(task, context) for feature in DEV_FEATURES for task in feature.background_tasks),
        ]
        async with TaskSet() as tasks:
            for panel in panels.values():
                tasks.start_task(panel.run())
            for action in actions:
                tasks.start_task(run_repeatedly(action, RESTART_DELAY_SECONDS))
            await asyncio.wait_for(wait_for_cameras(context), STARTUP_TIMEOUT_SECONDS)
            print(f"Ready: API {environment.api_url}, media node {environment.media_url}", flush=True)
            yield

    dev_router = APIRouter(lifespan=run_simulators)
    control_routers = [router, *(item for feature in DEV_FEATURES for item in feature.control_routers)]
    for control_router in control_routers:
        dev_router.include_router(control_router, prefix="/dev", dependencies=[Depends(require_loopback_client)])
    for feature in DEV_FEATURES:
        for simulator_router in feature.simulator_routers:
            dev_router.include_router(simulator_router, prefix="/simulators")
    app.include_router(dev_router)
    return app
