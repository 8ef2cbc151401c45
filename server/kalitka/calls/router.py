from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.dependencies import CurrentResident
from kalitka.auth.sessions import Resident
from kalitka.calls import lifecycle, service
from kalitka.calls.models import Call
from kalitka.calls.publishing import build_call_response
from kalitka.calls.schemas import CallResponse
from kalitka.context import AppContext, Context, DbSession
from kalitka.errors import NotFoundError
from kalitka.intercoms.access import get_user_intercom, list_user_intercoms
from kalitka.intercoms.dependencies import OwnedIntercom
from kalitka.rate_limits import enforce_rate_limit

TEST_CALLS_PER_MINUTE = 5

router = APIRouter(tags=["calls"])


async def lock_owned_call(call_id: UUID, resident: CurrentResident, session: DbSession) -> Call:
    """Lock the call's row, so that simultaneous answers and declines apply one after another."""
    intercom_ids = [intercom.id for intercom in await list_user_intercoms(session, resident.user.id)]
    call = await session.scalar(
        select(Call).where(Call.id == call_id, Call.intercom_id.in_(intercom_ids)).with_for_update(key_share=True)
    )
    if call is None or call.test_device_id not in (None, resident.device.id):
        raise NotFoundError(f"call_id={call_id} not found")
    return call


LockedCall = Annotated[Call, Depends(lock_owned_call)]


async def describe_call(session: AsyncSession, context: AppContext, call: Call, resident: Resident) -> CallResponse:
    intercom = await get_user_intercom(session, resident.user.id, call.intercom_id)
    return await build_call_response(session, context.settings, call, intercom, resident.device.id, context.clock.now())


@router.get("/calls/current")
async def get_current_call(resident: CurrentResident, session: DbSession, context: Context) -> CallResponse | None:
    call = await service.find_current_call(session, context, resident)
    if call is None:
        return None
    await service.record_call_delivery(session, call.id, resident.device.id)
    await session.commit()
    return await describe_call(session, context, call, resident)


@router.post("/calls/{call_id}/answer")
async def answer_call(
    call: LockedCall, resident: CurrentResident, session: DbSession, context: Context
) -> CallResponse:
    await service.answer_call(session, context, call, resident)
    await session.commit()
    return await describe_call(session, context, call, resident)


@router.post("/calls/{call_id}/decline", status_code=204)
@router.post("/calls/{call_id}/end", status_code=204)
async def leave_call(call: LockedCall, resident: CurrentResident, session: DbSession, context: Context) -> None:
    """End the call for this phone, and for the visitor unless another phone is ringing or talking."""
    await service.leave_call(session, context, call, resident.device.id)
    await session.commit()


@router.post("/intercoms/{intercom_id}/test-call")
async def start_test_call(
    intercom: OwnedIntercom, resident: CurrentResident, session: DbSession, context: Context
) -> CallResponse:
    """Ring this phone only, with the door's video. The call writes no event and does not reach the panel."""
    now = context.clock.now()
    await enforce_rate_limit(session, f"test-call:{resident.user.id}", TEST_CALLS_PER_MINUTE, timedelta(minutes=1), now)
    call = await lifecycle.start_call(session, context.settings, intercom, now, test_device_id=resident.device.id)
    await session.commit()
    return await describe_call(session, context, call, resident)
