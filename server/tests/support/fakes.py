import asyncio
from datetime import UTC, datetime, timedelta


class FakeClock:
    """Frozen on a Saturday, at 15:00 in Moscow, until a test advances it."""

    def __init__(self):
        self.time = datetime(2027, 1, 9, 12, tzinfo=UTC)

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class FakeDoorRelay:
    def __init__(self):
        self.pulse_count = 0
        self.timeout_seconds = None
        self.error = None
        self.may_respond = asyncio.Event()
        self.may_respond.set()

    async def pulse_relay(self, panel, timeout_seconds):
        self.pulse_count += 1
        self.timeout_seconds = timeout_seconds
        await self.may_respond.wait()
        if self.error:
            raise self.error
