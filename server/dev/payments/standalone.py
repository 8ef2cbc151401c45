"""The simulators as an application of their own, with state in memory, for tests and benchmarks."""

from types import SimpleNamespace

from fastapi import FastAPI

from dev.environment import DevEnvironment, DevSettings, Fault
from dev.payments.feature import payments_dev_feature
from dev.payments.simulators import PaymentSimulators, provide_simulators
from kalitka.clock import Clock


def create_simulator_app(simulators: PaymentSimulators, clock: Clock, faults: set[Fault]) -> FastAPI:
    async def provide_given_simulators() -> PaymentSimulators:
        return simulators

    app = FastAPI()
    app.state.context = SimpleNamespace(clock=clock)
    app.state.dev_environment = DevEnvironment(DevSettings(), faults)
    app.dependency_overrides[provide_simulators] = provide_given_simulators
    for router in payments_dev_feature.simulator_routers:
        app.include_router(router)
    return app
