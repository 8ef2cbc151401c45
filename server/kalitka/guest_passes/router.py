from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kalitka.auth.dependencies import CurrentResident
from kalitka.context import Context, DbSession
from kalitka.guest_passes import service
from kalitka.guest_passes.page_router import PAGE_PATH
from kalitka.guest_passes.schemas import CreateGuestPassRequest, CreateGuestPassResponse, GuestPassResponse
from kalitka.intercoms.dependencies import OwnedIntercom
from kalitka.rate_limits import enforce_rate_limit

DAILY_PASSES_PER_USER = 50

router = APIRouter(tags=["guest passes"])


@router.get("/intercoms/{intercom_id}/guest-passes")
async def list_guest_passes(
    intercom: OwnedIntercom, resident: CurrentResident, session: DbSession, context: Context
) -> list[GuestPassResponse]:
    """List the active passes, then the latest inactive ones. The holder also sees those of the members."""
    return await service.list_passes(session, intercom.id, resident.user.id, context.clock.now())


@router.post("/intercoms/{intercom_id}/guest-passes", status_code=201)
async def create_guest_pass(
    body: CreateGuestPassRequest,
    intercom: OwnedIntercom,
    resident: CurrentResident,
    session: DbSession,
    context: Context,
) -> CreateGuestPassResponse:
    now, user = context.clock.now(), resident.user
    await enforce_rate_limit(session, f"guest-pass-create:{user.id}", DAILY_PASSES_PER_USER, timedelta(days=1), now)
    guest_pass, token = await service.create_pass(session, intercom, user.id, body, now)
    await session.commit()
    return CreateGuestPassResponse(
        guest_pass=GuestPassResponse.from_pass(guest_pass, user, now),
        url=context.settings.public_url + PAGE_PATH.format(token=token),
    )


@router.delete("/guest-passes/{pass_id}", status_code=204)
async def revoke_guest_pass(pass_id: UUID, resident: CurrentResident, session: DbSession) -> None:
    await service.revoke_pass(session, pass_id, resident.user.id)
    await session.commit()
