"""How a feature adds its sample data and simulators to the development stack."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.flats import Flat
from kalitka.context import AppContext


@dataclass(frozen=True)
class DevContext:
    app: AppContext
    environment: DevEnvironment


CitySeeder = Callable[[AsyncSession, DevContext], Awaitable[None]]
FlatSeeder = Callable[[AsyncSession, DevContext, Flat], Awaitable[None]]


@dataclass(frozen=True)
class DevFeature:
    # Runs at every start, before any flat exists; it must be repeatable.
    seed_city: CitySeeder | None = None
    # Runs for the sample flat and for each flat from `POST /dev/accounts`.
    seed_flat: FlatSeeder | None = None
    # Runs for the sample flat only: its past events, rules and orders.
    seed_history: FlatSeeder | None = None
    # Mounted under /dev, for loopback clients only.
    control_routers: Sequence[APIRouter] = ()
    # Mounted under /simulators, which a real phone can also reach.
    simulator_routers: Sequence[APIRouter] = ()
    background_tasks: Sequence[Callable[[DevContext], Awaitable[None]]] = ()
