"""The rooms of this node's calls, which follow the calls' rows."""

import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.calls.lifecycle import CALL_DURATION, finish_calls, start_call
from kalitka.calls.models import Call, CallEndReason, CallState
from kalitka.calls.publishing import RoomToken
from kalitka.calls.service import CallAlreadyAnsweredError, CallEndedError
from kalitka.database import commit_with_retries
from kalitka.intercoms.models import Intercom, Panel
from kalitka.media.access import find_viewable_intercom
from kalitka.media.camera_registry import CameraRegistry
from kalitka.media.context import MediaContext
from kalitka.media.models import Camera
from kalitka.media.room.room import Room
from kalitka.media.sip.dialog import BUSY_HERE, TEMPORARILY_UNAVAILABLE, PanelDialog


async def is_device_allowed(session: AsyncSession, call: Call, device_id: UUID) -> bool:
    if call.answered_device_id not in (None, device_id):
        return False
    return await find_viewable_intercom(session, device_id, call.intercom_id) is not None


class RoomRegistry:
    def __init__(self, context: MediaContext, cameras: CameraRegistry) -> None:
        self.rooms: dict[UUID, Room] = {}
        self._context = context
        self._cameras = cameras

    async def run_visitor_call(self, intercom: Intercom, dialog: PanelDialog) -> None:
        """Ring the household, and return when the call is over."""
        async with self._context.create_session() as session:
            call = await start_call(session, self._context.settings, intercom, self._context.clock.now())
            await session.commit()
            self.rooms[call.id] = self._create_room(intercom, dialog)
        try:
            # The node keeps its own deadline, so that the panel is released even if the database is down.
            await asyncio.wait_for(dialog.ended.wait(), CALL_DURATION.total_seconds())
            reason = CallEndReason.VISITOR_ENDED
        except TimeoutError:
            reason = CallEndReason.TIMEOUT
        await self._close_room(call.id)
        # This changes nothing if a resident has already ended the call.
        settings, now = self._context.settings, self._context.clock.now()
        await commit_with_retries(
            self._context.create_session,
            lambda session: finish_calls(session, settings, Call.id == call.id, reason, now),
        )

    async def join_room(self, token: RoomToken, offer_sdp: str) -> str:
        async with self._context.create_session() as session:
            call = await session.get(Call, token.call_id)
            intercom = call and await find_viewable_intercom(session, token.device_id, call.intercom_id)
        if not call or not intercom or call.ended_at:
            raise CallEndedError(f"call_id={token.call_id} has ended")
        if call.answered_device_id not in (None, token.device_id):
            raise CallAlreadyAnsweredError(f"call_id={call.id} was answered on another device")
        if call.test_device_id and call.id not in self.rooms:
            self.rooms[call.id] = self._create_room(intercom, dialog=None)
        if call.id not in self.rooms:
            raise CallEndedError(f"call_id={call.id} has no room on this node")
        return await self.rooms[call.id].add_peer(token.device_id, offer_sdp, self._context.settings)

    async def sync_room(self, call_id: UUID) -> None:
        """Apply the call's stored state, and disconnect phones that no longer have access."""
        room = self.rooms.get(call_id)
        if room is None:
            return
        async with self._context.create_session() as session:
            call = await session.get(Call, call_id)
            device_ids = list(room.peers)
            allowed_ids = [item for item in device_ids if call and await is_device_allowed(session, call, item)]
        if call is None or call.state is CallState.MISSED:
            await self._close_room(call_id)
        elif call.ended_at:
            await self._close_room(call_id, BUSY_HERE)
        elif call.answered_device_id in device_ids and not allowed_ids:
            await self._finish_calls(Call.id == call_id, CallEndReason.INTERRUPTED)
        elif call.answered_device_id:
            room.connect_audio(call.answered_device_id)
        await asyncio.gather(*(room.remove_peer(item) for item in device_ids if item not in allowed_ids))

    async def sync_all_rooms(self) -> None:
        for call_id in list(self.rooms):
            await self.sync_room(call_id)

    async def interrupt_calls(self) -> None:
        """Finish all of this node's calls. SIP dialogs do not survive a restart."""
        await asyncio.gather(*map(self._close_room, list(self.rooms)))
        node_intercom_ids = (
            select(Intercom.id)
            .join(Intercom.panel)
            .join(Panel.camera)
            .where(Camera.media_node_name == self._context.settings.media_node_name)
        )
        await self._finish_calls(Call.intercom_id.in_(node_intercom_ids), CallEndReason.INTERRUPTED)

    def _create_room(self, intercom: Intercom, dialog: PanelDialog | None) -> Room:
        stream = self._cameras.streams.get(intercom.panel.camera_id)
        return Room(stream.gop_cache if stream and stream.is_online else None, dialog)

    async def _close_room(self, call_id: UUID, unanswered_status_code: int = TEMPORARILY_UNAVAILABLE) -> None:
        if room := self.rooms.pop(call_id, None):
            if room.dialog:
                room.dialog.end_call(unanswered_status_code)
            await room.close()

    async def _finish_calls(self, condition: ColumnElement[bool], reason: CallEndReason) -> None:
        async with self._context.create_session.begin() as session:
            await finish_calls(session, self._context.settings, condition, reason, self._context.clock.now())
