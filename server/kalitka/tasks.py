"""Helpers for background asyncio tasks."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Coroutine
from functools import partial
from typing import Any, Self

logger = logging.getLogger(__name__)


class TaskSet:
    """Owns background tasks. Unlike `asyncio.TaskGroup`, one failure is logged and cancels nothing."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[object]] = set()

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.cancel_all()

    def start_task(self, coroutine: Coroutine[Any, Any, object]) -> asyncio.Task[object]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._remove_task)
        return task

    async def wait_for_all(self, timeout_seconds: float) -> None:
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=timeout_seconds)

    async def cancel_all(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    def _remove_task(self, task: asyncio.Task[object]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and task.exception():
            logger.error("background task failed", exc_info=task.exception())


def get_action_name(action: Callable[..., object]) -> str:
    """Omit the arguments of a `partial`, which may hold DATABASE_URL with its password."""
    return (action.func if isinstance(action, partial) else action).__qualname__


async def run_repeatedly(action: Callable[[], Awaitable[object]], interval_seconds: float) -> None:
    """Run `action` until cancelled, with `interval_seconds` after each return or failure."""
    while True:
        try:
            await action()
        except Exception:
            logger.exception("action=%s failed; next attempt in %s s", get_action_name(action), interval_seconds)
        await asyncio.sleep(interval_seconds)
