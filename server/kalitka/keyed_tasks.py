import asyncio
from collections.abc import Awaitable, Callable, Coroutine, Hashable, Iterable
from typing import TypeVar

from kalitka.tasks import TaskSet

KeyT = TypeVar("KeyT", bound=Hashable)

POLL_INTERVAL_SECONDS = 1


async def run_task_per_key(
    list_keys: Callable[[], Awaitable[Iterable[KeyT]]], process_key: Callable[[KeyT], Coroutine[None, None, None]]
) -> None:
    """Process each key in a task of its own, and return when all tasks have ended.

    `list_keys` is polled meanwhile, so that a slow task does not delay a key that appears later.
    """
    tasks_by_key: dict[KeyT, asyncio.Task[object]] = {}
    async with TaskSet() as tasks:
        while True:
            for key in await list_keys():
                if key not in tasks_by_key:
                    tasks_by_key[key] = tasks.start_task(process_key(key))
            if tasks_by_key:
                await asyncio.wait(tasks_by_key.values(), timeout=POLL_INTERVAL_SECONDS)
            tasks_by_key = {key: task for key, task in tasks_by_key.items() if not task.done()}
            if not tasks_by_key:
                return
