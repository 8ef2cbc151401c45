from functools import partial

from kalitka.tasks import TaskSet, run_repeatedly
from tests.support.servers import wait_until


async def connect_and_fail(_database_url):
    raise ConnectionError


async def test_failure_log_names_the_action_without_its_arguments(caplog):
    async with TaskSet() as tasks:
        tasks.start_task(run_repeatedly(partial(connect_and_fail, "postgresql://user:password@/kalitka"), 60))
        await wait_until(lambda: caplog.messages)

    assert caplog.messages == ["action=connect_and_fail failed; next attempt in 60 s"]
