from uuid import UUID

from fastapi import APIRouter

from kalitka.auth.dependencies import CurrentResident
from kalitka.auth.models import DeviceSession
from kalitka.auth.sessions import revoke_session
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError
from kalitka.payments.cards import unbind_saved_cards
from kalitka.profile import service
from kalitka.profile.schemas import (
    NotificationSettingsResponse,
    SignedInDeviceResponse,
    UpdateNotificationSettingsRequest,
    UpdateProfileRequest,
)
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_event

router = APIRouter(tags=["profile"])


@router.patch("/me", status_code=204)
async def update_profile(body: UpdateProfileRequest, resident: CurrentResident, session: DbSession) -> None:
    if body.name:
        resident.user.name = body.name
    if "email" in body.model_fields_set:
        resident.user.email = body.email
    await publish_event(session, resident.user.id, AccessChangedEvent())
    await session.commit()


@router.delete("/me", status_code=204)
async def delete_profile(resident: CurrentResident, session: DbSession, context: Context) -> None:
    """Delete the app profile and sign out every device. A holder regains the contract at the next sign-in."""
    await unbind_saved_cards(session, context, resident.user.id)
    await service.delete_user(session, context, resident.user.id)
    await session.commit()


@router.get("/me/notifications")
async def get_notification_settings(resident: CurrentResident) -> NotificationSettingsResponse:
    """Return the settings of the calling device."""
    return NotificationSettingsResponse.model_validate(resident.device)


@router.patch("/me/notifications", status_code=204)
async def update_notification_settings(
    body: UpdateNotificationSettingsRequest, resident: CurrentResident, session: DbSession
) -> None:
    for setting_name, is_enabled in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(resident.device, setting_name, is_enabled)
    await session.commit()


@router.get("/me/devices")
async def list_devices(resident: CurrentResident, session: DbSession, context: Context) -> list[SignedInDeviceResponse]:
    """List the user's signed-in devices, most recently used first."""
    return [
        SignedInDeviceResponse(
            id=device.id,
            name=device.device_name,
            signed_in_at=device.created_at,
            last_seen_at=device.last_seen_at,
            is_current=device.id == resident.device.id,
        )
        for device in await service.list_signed_in_devices(session, resident.user.id, context.clock.now())
    ]


@router.delete("/me/devices/{device_id}", status_code=204)
async def sign_out_device(device_id: UUID, resident: CurrentResident, session: DbSession) -> None:
    device = await session.get(DeviceSession, device_id)
    if device is None or device.user_id != resident.user.id:
        raise NotFoundError(f"device_id={device_id} not found")
    await revoke_session(session, device_id)
    await session.commit()
