"""How a feature package declares its routes, jobs and commands."""

from collections.abc import Callable, Coroutine, Mapping, Sequence
from dataclasses import dataclass, field

from fastapi import APIRouter

from kalitka.context import AppContext

ContextTask = Callable[[AppContext], Coroutine[object, object, None]]


@dataclass(frozen=True)
class Job:
    """Runs on the leader process, at its start and then periodically. It reconciles from the database."""

    run: ContextTask
    interval_seconds: float


@dataclass(frozen=True)
class Feature:
    # Require a resident's session token.
    routers: Sequence[APIRouter] = ()
    # Mounted under /operator; require an operator key, and changes are audited.
    operator_routers: Sequence[APIRouter] = ()
    # Open to anyone, or authenticated by the routes themselves.
    public_routers: Sequence[APIRouter] = ()
    jobs: Sequence[Job] = ()
    # Run for as long as the process is the leader.
    leader_tasks: Sequence[ContextTask] = ()
    max_body_bytes_by_path: Mapping[str, int] = field(default_factory=dict)
    # `kalitka NAME` and `kalitka import NAME`.
    commands: Mapping[str, Callable[..., None]] = field(default_factory=dict)
    import_commands: Mapping[str, Callable[..., None]] = field(default_factory=dict)
