"""Routes published events to the `/ws` connections of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from kalitka.realtime.events import ReadyEvent
from kalitka.realtime.notifications import listen_to_channel
from kalitka.realtime.publisher import EVENT_CHANNEL

MAX_QUEUED_EVENT_COUNT = 100
# Every phone reconnects after a restart. The limit leaves most of the database pool to door requests.
MAX_CONCURRENT_AUTHENTICATIONS = 4
READY_MESSAGE = ReadyEvent().model_dump_json()


class EventQueue(asyncio.Queue[str]):
    def put_event(self, message: str) -> None:
        """Queue `message`. A client that has fallen behind is told to re-read instead of getting the backlog."""
        if self.qsize() >= MAX_QUEUED_EVENT_COUNT:
            while not self.empty():
                self.get_nowait()
            self.put_nowait(READY_MESSAGE)
        self.put_nowait(message)


class RealtimeHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self.authentication_semaphore = asyncio.Semaphore(MAX_CONCURRENT_AUTHENTICATIONS)
        self._queues_by_recipient: dict[UUID, set[EventQueue]] = {}

    async def listen_for_events(self, database_url: str) -> None:
        await listen_to_channel(database_url, EVENT_CHANNEL, self._dispatch_payload, self._broadcast_ready)

    @contextmanager
    def subscribe(self, *recipient_ids: UUID) -> Iterator[EventQueue]:
        queue = EventQueue()
        for recipient_id in recipient_ids:
            self._queues_by_recipient.setdefault(recipient_id, set()).add(queue)
        try:
            yield queue
        finally:
            for recipient_id in recipient_ids:
                self._queues_by_recipient[recipient_id].remove(queue)
                if not self._queues_by_recipient[recipient_id]:
                    del self._queues_by_recipient[recipient_id]

    def _dispatch_payload(self, payload: str) -> None:
        recipient_id, message = payload.split(" ", maxsplit=1)
        for queue in self._queues_by_recipient.get(UUID(recipient_id), ()):
            queue.put_event(message)

    def _broadcast_ready(self) -> None:
        self.is_listening.set()
        for queue in {queue for queues in self._queues_by_recipient.values() for queue in queues}:
            queue.put_event(READY_MESSAGE)
