"""`/ws`. The client sends `{"type": "authenticate", "token": …}` first, and then only pings."""

import asyncio
import json
from contextlib import suppress
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import Resident, authenticate_resident
from kalitka.calls.models import CallState
from kalitka.calls.schemas import CallEvent, CallResponse
from kalitka.calls.service import record_call_delivery
from kalitka.context import AppContext, Context
from kalitka.errors import UnauthenticatedError
from kalitka.monitoring.metrics import RING_LATENCY_SECONDS
from kalitka.realtime.events import PongEvent, SessionRevokedEvent
from kalitka.realtime.hub import READY_MESSAGE, EventQueue, RealtimeHub
from kalitka.schemas import ApiRequest
from kalitka.tasks import TaskSet

AUTHENTICATION_TIMEOUT_SECONDS = 10
IDLE_TIMEOUT_SECONDS = 75
# The app signs out on this code, and reconnects after any other.
UNAUTHENTICATED_CLOSE_CODE = 4401
CLOSE_CODE_BY_EVENT_TYPE = {"session_revoked": UNAUTHENTICATED_CLOSE_CODE, "membership_ended": 4403}
PONG_MESSAGE = PongEvent().model_dump_json()

router = APIRouter()


class AuthenticateMessage(ApiRequest):
    type: Literal["authenticate"]
    token: str


@router.websocket("/ws")
async def serve_events(websocket: WebSocket, context: Context) -> None:
    hub: RealtimeHub = websocket.app.state.hub
    await websocket.accept()
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            resident = await authenticate_connection(websocket, context, hub)
        except (UnauthenticatedError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        with hub.subscribe(resident.user.id, resident.device.id) as queue:
            await websocket.send_text(READY_MESSAGE)
            async with TaskSet() as tasks:
                sender = tasks.start_task(send_events(websocket, queue, context, hub, resident.device.id))
                receiver = tasks.start_task(answer_pings(websocket, queue))
                await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)


async def receive_text(websocket: WebSocket, timeout_seconds: float) -> str:
    async with asyncio.timeout(timeout_seconds):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def authenticate_connection(websocket: WebSocket, context: AppContext, hub: RealtimeHub) -> Resident:
    message = AuthenticateMessage.model_validate_json(await receive_text(websocket, AUTHENTICATION_TIMEOUT_SECONDS))
    async with hub.authentication_semaphore, context.create_session() as session:
        return await authenticate_resident(session, context, message.token)


async def answer_pings(websocket: WebSocket, queue: EventQueue) -> None:
    with suppress(WebSocketDisconnect, TimeoutError):
        while True:
            await receive_text(websocket, IDLE_TIMEOUT_SECONDS)
            queue.put_event(PONG_MESSAGE)


async def is_session_revoked(context: AppContext, hub: RealtimeHub, device_id: UUID) -> bool:
    async with hub.authentication_semaphore, context.create_session() as session:
        return await session.get(DeviceSession, device_id) is None


async def send_events(
    websocket: WebSocket, queue: EventQueue, context: AppContext, hub: RealtimeHub, device_id: UUID
) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            message = await queue.get()
            # A queued `ready` stands for lost events, one of which may have been the revocation.
            if message == READY_MESSAGE and await is_session_revoked(context, hub, device_id):
                message = SessionRevokedEvent().model_dump_json()
            event_type = json.loads(message)["type"]
            if event_type == "call":
                await record_ring(context, CallEvent.model_validate_json(message).call, device_id)
            await websocket.send_text(message)
            if close_code := CLOSE_CODE_BY_EVENT_TYPE.get(event_type):
                await websocket.close(close_code)
                return


async def record_ring(context: AppContext, call: CallResponse, device_id: UUID) -> None:
    if call.state is CallState.RINGING:
        async with context.create_session.begin() as session:
            await record_call_delivery(session, call.id, device_id)
        RING_LATENCY_SECONDS.observe((context.clock.now() - call.started_at).total_seconds())
