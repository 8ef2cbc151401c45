"""What a guest does with a pass."""

import logging
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.errors import NotFoundError
from kalitka.guest_passes.models import GuestPass
from kalitka.guest_passes.schemas import GuestPassesChangedEvent
from kalitka.intercoms.access import get_user_intercom
from kalitka.intercoms.door import DOOR_ERRORS, Opener, open_door
from kalitka.intercoms.models import Intercom
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.tokens import hash_random_token

logger = logging.getLogger(__name__)


async def resolve_token(session: AsyncSession, token: str) -> tuple[GuestPass, Intercom]:
    """Return the pass and its door, or raise `NotFoundError` unless the creator may still open that door."""
    guest_pass = await session.scalar(select(GuestPass).where(GuestPass.token_hash == hash_random_token(token)))
    if guest_pass is None:
        raise NotFoundError("no guest pass has this token")
    return guest_pass, await get_user_intercom(session, guest_pass.creator_id, guest_pass.intercom_id)


async def open_door_with_pass(
    session: AsyncSession, context: AppContext, guest_pass: GuestPass, intercom: Intercom
) -> None:
    """Open the door with an active pass and commit its use. One of `DOOR_ERRORS` leaves the pass active."""
    opener = Opener(guest_pass.id, guest_pass.guest_name)
    idempotency_key = str(guest_pass.idempotency_key) if guest_pass.is_single_use else None
    pass_update = update(GuestPass).where(GuestPass.id == guest_pass.id)
    try:
        event = await open_door(session, context, intercom, opener, idempotency_key)
    except DOOR_ERRORS as error:
        logger.warning("opening with pass_id=%s failed with code=%s: %s", guest_pass.id, error.code, error)
        # The condition makes the requests that shared one failed pulse replace its key only once.
        has_failed_key = GuestPass.idempotency_key == guest_pass.idempotency_key
        await session.execute(pass_update.where(has_failed_key).values(idempotency_key=uuid4()))
        await session.commit()
        raise
    await session.execute(pass_update.values(last_used_at=event.at))
    await publish_to_accounts(session, [guest_pass.account_id], GuestPassesChangedEvent())
    await session.commit()
