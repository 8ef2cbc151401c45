"""Tells the household's phones and the media node about a call's state."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Membership, User
from kalitka.accounts.schemas import AddressResponse
from kalitka.auth.models import DeviceSession
from kalitka.calls.models import Call, CallState
from kalitka.calls.schemas import CallEvent, CallResponse
from kalitka.config import Settings
from kalitka.intercoms.access import ACTIVE_INTERCOMS_QUERY
from kalitka.intercoms.models import Intercom
from kalitka.intercoms.schemas import EventsChangedEvent
from kalitka.media.models import CameraStatus
from kalitka.media.requests import SyncCallRequest, notify_media_nodes
from kalitka.media.urls import MediaUrls
from kalitka.realtime.publisher import publish_event, publish_to_accounts
from kalitka.realtime.push import PushKind, PushMessage, push_to_account
from kalitka.tokens import SignedToken


class RoomToken(SignedToken):
    audience = "room"

    call_id: UUID
    device_id: UUID


async def build_call_response(
    session: AsyncSession, settings: Settings, call: Call, intercom: Intercom, device_id: UUID, now: datetime
) -> CallResponse:
    camera = intercom.panel.camera
    urls = MediaUrls(camera, device_id, intercom.id, settings.secret_key, now)
    return CallResponse(
        id=call.id,
        intercom_id=intercom.id,
        panel_name=intercom.panel.name,
        address=AddressResponse.from_address(intercom.address),
        state=call.state,
        started_at=call.started_at,
        remaining_ms=max(0, (call.deadline_at - now) // timedelta(milliseconds=1)),
        room_url=f"{camera.media_node.public_url}/rooms/join",
        room_token=RoomToken(call_id=call.id, device_id=device_id).sign(settings.secret_key, call.deadline_at),
        camera_online=camera.status is CameraStatus.ONLINE,
        live_url=urls.live_url,
        snapshot_url=urls.get_event_snapshot_url(call.started_at),
        answered_here=call.answered_device_id == device_id,
        answered_by_name=await find_answering_user_name(session, call),
        end_reason=call.end_reason,
        is_test=call.test_device_id is not None,
    )


async def find_answering_user_name(session: AsyncSession, call: Call) -> str | None:
    if call.answered_device_id is None:
        return None
    return await session.scalar(
        select(User.name).join(DeviceSession).where(DeviceSession.id == call.answered_device_id)
    )


async def list_call_recipients(session: AsyncSession, call: Call, intercom: Intercom) -> list[UUID]:
    if call.test_device_id:
        return [call.test_device_id]
    device_ids = await session.scalars(
        select(DeviceSession.id)
        .join(Membership, Membership.user_id == DeviceSession.user_id)
        .where(Membership.account_id == intercom.address.account_id, DeviceSession.notify_calls)
    )
    return list(device_ids)


async def publish_call(session: AsyncSession, settings: Settings, call: Call, now: datetime) -> None:
    await notify_media_nodes(session, SyncCallRequest(call_id=call.id))
    intercom = await session.scalar(ACTIVE_INTERCOMS_QUERY.where(Intercom.id == call.intercom_id))
    if intercom is None:
        # The contract or its intercom service ended during the call.
        return
    account_id = intercom.address.account_id
    for device_id in await list_call_recipients(session, call, intercom):
        response = await build_call_response(session, settings, call, intercom, device_id, now)
        await publish_event(session, device_id, CallEvent(call=response))
    if call.test_device_id:
        return
    await publish_to_accounts(session, [account_id], EventsChangedEvent())
    if call.state is CallState.MISSED:
        message = PushMessage(
            kind=PushKind.MISSED_CALL, subject_id=intercom.id, text=intercom.panel.name, at=call.started_at
        )
        await push_to_account(session, account_id, message)
