"""Assembles and runs the parts of one media node."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial

from kalitka.calls.heartbeats import HEARTBEAT_INTERVAL_SECONDS, record_heartbeat
from kalitka.media.camera_registry import CameraRegistry
from kalitka.media.context import MediaContext
from kalitka.media.event_snapshots import EventSnapshots
from kalitka.media.recording.index_writer import IndexWriter
from kalitka.media.recording.retention import apply_retention
from kalitka.media.requests import MEDIA_CHANNEL, StoreSnapshotRequest, SyncCallRequest, media_request_adapter
from kalitka.media.room.aiortc_hooks import set_ice_host_addresses
from kalitka.media.room.registry import RoomRegistry
from kalitka.media.sip.server import SipServer
from kalitka.realtime.notifications import listen_to_channel
from kalitka.tasks import TaskSet, run_repeatedly

SYNC_INTERVAL_SECONDS = 1
INDEX_WRITE_INTERVAL_SECONDS = 0.1
RETENTION_INTERVAL_SECONDS = 60


class MediaNodeRuntime:
    def __init__(self, context: MediaContext) -> None:
        self.context = context
        self._index_writer = IndexWriter(context.create_session)
        self._tasks = TaskSet()
        self.cameras = CameraRegistry(context, self._index_writer)
        self.snapshots = EventSnapshots(context, self.cameras)
        self.rooms = RoomRegistry(context, self.cameras)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        settings = self.context.settings
        settings.recording_directory.mkdir(parents=True, exist_ok=True)
        set_ice_host_addresses([settings.media_bind_address, *settings.extra_ice_addresses])
        await self.rooms.interrupt_calls()
        # The stack unwinds in reverse: SIP stops first, and the last segments are indexed last.
        async with AsyncExitStack() as stack:
            stack.push_async_callback(self._index_writer.write_pending_files)
            stack.push_async_callback(self.cameras.close)
            stack.push_async_callback(self.rooms.interrupt_calls)
            await stack.enter_async_context(self._tasks)
            await stack.enter_async_context(SipServer(self.context, self.rooms.run_visitor_call).listen())
            self._start_background_tasks()
            yield

    def _start_background_tasks(self) -> None:
        database_url = self.context.settings.database_url
        for coroutine in (
            listen_to_channel(database_url, MEDIA_CHANNEL, self._handle_notification, self._handle_reconnect),
            run_repeatedly(self.cameras.sync_cameras, SYNC_INTERVAL_SECONDS),
            run_repeatedly(self.rooms.sync_all_rooms, SYNC_INTERVAL_SECONDS),
            run_repeatedly(self._send_call_heartbeat, HEARTBEAT_INTERVAL_SECONDS),
            run_repeatedly(self._index_writer.wait_and_write, INDEX_WRITE_INTERVAL_SECONDS),
            run_repeatedly(partial(apply_retention, self.context), RETENTION_INTERVAL_SECONDS),
        ):
            self._tasks.start_task(coroutine)

    async def _send_call_heartbeat(self) -> None:
        if call_ids := list(self.rooms.rooms):
            async with self.context.create_session.begin() as session:
                await record_heartbeat(session, call_ids)

    def _handle_notification(self, payload: str) -> None:
        match media_request_adapter.validate_json(payload):
            case SyncCallRequest(call_id=call_id):
                self._tasks.start_task(self.rooms.sync_room(call_id))
            case StoreSnapshotRequest(camera_id=camera_id, at=at):
                self._tasks.start_task(self.snapshots.store_snapshot(camera_id, at))

    def _handle_reconnect(self) -> None:
        self._tasks.start_task(self.rooms.sync_all_rooms())
