"""Runs the features' jobs in the one API process that holds the leader lock."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime
from functools import partial

import asyncpg
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kalitka.context import AppContext
from kalitka.feature import Feature, Job
from kalitka.realtime.notifications import wait_for_disconnect
from kalitka.tasks import TaskSet, get_action_name, run_repeatedly

LEADER_LOCK_ID = 1
RETRY_INTERVAL_SECONDS = 1
# A leader that freezes or loses its network stops probing its connection, and PostgreSQL then releases the lock.
LOCK_IDLE_TIMEOUT_SECONDS = 10
SHUTDOWN_TIMEOUT_SECONDS = 2


async def run_scheduler(context: AppContext, features: Sequence[Feature]) -> None:
    async def acquire_lock_and_run_jobs() -> None:
        connection = await asyncpg.connect(context.settings.database_url)
        try:
            await connection.execute(f"SET idle_session_timeout = '{LOCK_IDLE_TIMEOUT_SECONDS}s'")
            while not await connection.fetchval("SELECT pg_try_advisory_lock($1)", LEADER_LOCK_ID):
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
            await run_jobs_while_connected(context, features, connection)
        finally:
            connection.terminate()

    await run_repeatedly(acquire_lock_and_run_jobs, RETRY_INTERVAL_SECONDS)


async def run_jobs_while_connected(
    context: AppContext, features: Sequence[Feature], lock_connection: asyncpg.Connection
) -> None:
    # With the default misfire_grace_time of 1 s, a busy event loop would skip a run.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    async with TaskSet() as leader_tasks, TaskSet() as job_tasks:
        for feature in features:
            for job in feature.jobs:
                scheduler.add_job(
                    partial(run_job, job, context, job_tasks),
                    "interval",
                    name=get_action_name(job.run),
                    seconds=job.interval_seconds,
                    next_run_time=datetime.now(UTC),
                )
            for leader_task in feature.leader_tasks:
                leader_tasks.start_task(run_repeatedly(partial(leader_task, context), RETRY_INTERVAL_SECONDS))
        scheduler.start()
        try:
            await wait_for_disconnect(lock_connection)
        except asyncio.CancelledError:
            # At shutdown the lock is still held, so running jobs may finish. After its loss they are cancelled at once.
            scheduler.pause()
            await job_tasks.wait_for_all(SHUTDOWN_TIMEOUT_SECONDS)
            raise
        finally:
            scheduler.shutdown(wait=False)
            # APScheduler stops in the event loop's next iteration; no job may start after `job_tasks` is cancelled.
            await asyncio.sleep(0)


async def run_job(job: Job, context: AppContext, job_tasks: TaskSet) -> None:
    """Run `job` in `job_tasks`. APScheduler would log a job that it cancels as failed, and not await its cleanup."""
    with suppress(asyncio.CancelledError):
        await asyncio.wait([job_tasks.start_task(job.run(context))])
