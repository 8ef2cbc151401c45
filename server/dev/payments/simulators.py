"""Both simulators' state. It is kept in a file, because a bank outlives a restart of our server."""

from collections.abc import AsyncIterator
from functools import cache
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from pydantic import BaseModel

from dev.environment import DevEnvironment, Environment
from dev.payments.bank import BankSimulator
from dev.payments.settlement import SettlementSimulator

USERNAME = "kalitka"
PASSWORD = "simulator"


class PaymentSimulators(BaseModel):
    bank: BankSimulator = BankSimulator()
    settlement: SettlementSimulator = SettlementSimulator()


def get_state_path(environment: DevEnvironment) -> Path:
    return environment.data_directory / "payment-simulators.json"


@cache
def load_state_file(path: Path) -> PaymentSimulators:
    return PaymentSimulators.model_validate_json(path.read_text()) if path.exists() else PaymentSimulators()


def get_simulators(environment: DevEnvironment) -> PaymentSimulators:
    return load_state_file(get_state_path(environment))


def save_simulators(environment: DevEnvironment) -> None:
    path = get_state_path(environment)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(get_simulators(environment).model_dump_json())
    temporary_path.replace(path)


async def provide_simulators(environment: Environment) -> AsyncIterator[PaymentSimulators]:
    yield get_simulators(environment)
    save_simulators(environment)


Simulators = Annotated[PaymentSimulators, Depends(provide_simulators, scope="function")]
