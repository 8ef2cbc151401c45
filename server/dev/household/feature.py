from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext, DevFeature
from dev.flats import Flat
from kalitka.guest_passes.schemas import CreateGuestPassRequest
from kalitka.guest_passes.service import create_pass
from kalitka.household.invitations import create_invitation
from kalitka.intercoms.models import IntercomEvent, IntercomEventType

INVITED_PHONE = "+79125550151"


async def seed_invitation_and_passes(session: AsyncSession, context: DevContext, flat: Flat) -> None:
    now, entrance = context.app.clock.now(), flat.intercoms[0]
    await create_invitation(session, flat.account.id, flat.holder.id, INVITED_PHONE, now)

    reusable_request = CreateGuestPassRequest(guest_name="Olga", is_single_use=False, duration_minutes=24 * 60)
    await create_pass(session, entrance, flat.member.id, reusable_request, now - timedelta(hours=1))
    await create_pass(session, entrance, flat.holder.id, reusable_request, now - timedelta(days=3))

    used_at = now - timedelta(hours=20)
    courier_request = CreateGuestPassRequest(guest_name="Courier", is_single_use=True, duration_minutes=180)
    courier_pass, _ = await create_pass(
        session, entrance, flat.holder.id, courier_request, used_at - timedelta(hours=1)
    )
    courier_pass.last_used_at = used_at
    session.add(IntercomEvent(intercom_id=entrance.id, type=IntercomEventType.OPENED, at=used_at, guest_name="Courier"))


household_dev_feature = DevFeature(seed_history=seed_invitation_and_passes)
