from types import SimpleNamespace

import pytest

from kalitka.tasks import TaskSet
from tests.support.servers import wait_until


@pytest.fixture
async def sip_call(sip_panel, flat, client):
    """A ringing SIP call: `details` as the holder sees it, and `result`, a task with the final status code."""

    async def get_current_call():
        return (await client.get("/calls/current")).json()

    async with TaskSet() as tasks:
        result = tasks.start_task(sip_panel.place_call(flat.logins.flat_number))
        details = await wait_until(get_current_call)
        yield SimpleNamespace(id=details["id"], details=details, result=result)
