import asyncio

import pytest

from kalitka import scheduler
from kalitka.feature import Feature, Job
from kalitka.tasks import TaskSet
from tests.support.servers import wait_until


class FakeJob:
    def __init__(self, duration_seconds):
        self.state = None
        self._duration_seconds = duration_seconds

    async def run(self, _context):
        self.state = "running"
        try:
            await asyncio.sleep(self._duration_seconds)
        except asyncio.CancelledError:
            self.state = "cancelled"
            raise
        self.state = "finished"


@pytest.fixture
def shut_down_during(context):
    async def shut_down_during(job):
        async with TaskSet() as tasks:
            tasks.start_task(scheduler.run_scheduler(context, [Feature(jobs=[Job(job.run, interval_seconds=3600)])]))
            await wait_until(lambda: job.state)

    return shut_down_during


@pytest.fixture
def long_job(monkeypatch):
    monkeypatch.setattr(scheduler, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    return FakeJob(duration_seconds=3600)


async def test_shutdown_waits_for_a_short_job(shut_down_during):
    job = FakeJob(duration_seconds=0.2)

    await shut_down_during(job)

    assert job.state == "finished"


async def test_shutdown_cancels_a_long_job(shut_down_during, long_job):
    await shut_down_during(long_job)

    assert long_job.state == "cancelled"


async def test_cancelled_job_is_not_logged_as_a_failure(shut_down_during, long_job, caplog):
    await shut_down_during(long_job)

    assert caplog.messages == []


async def test_failed_job_is_logged_and_runs_again(context, caplog):
    async def raise_error(_context):
        raise ConnectionError("job error")

    async with TaskSet() as tasks:
        tasks.start_task(scheduler.run_scheduler(context, [Feature(jobs=[Job(raise_error, interval_seconds=0.05)])]))

        assert await wait_until(lambda: caplog.text.count("ConnectionError: job error") >= 2)
