"""Opens a door: at most one relay pulse per request, and none after its deadline."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.calls.lifecycle import end_call_after_opening
from kalitka.context import AppContext
from kalitka.database import acquire_transaction_lock, commit_with_retries
from kalitka.errors import AppError
from kalitka.gateways.door_relay import PanelRefusedError, PanelTimeoutError
from kalitka.intercoms.models import Intercom, IntercomEvent, IntercomEventType, OpenAttempt, OpenOutcome
from kalitka.intercoms.schemas import EventsChangedEvent
from kalitka.media.requests import StoreSnapshotRequest, notify_media_nodes
from kalitka.monitoring.metrics import DOOR_PULSES
from kalitka.realtime.publisher import publish_to_accounts

# The app waits 5 s; the remainder is for the response to reach it.
MAX_RELAY_DURATION = timedelta(seconds=4.5)
DUPLICATE_POLL_INTERVAL_SECONDS = 0.05
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=1)


class RequestExpiredError(AppError):
    status_code = 409
    code = "request_expired"


@dataclass(frozen=True)
class Opener:
    """A user, or a guest pass if `guest_name` is set."""

    id: UUID
    guest_name: str | None = None

    @property
    def user_id(self) -> UUID | None:
        return self.id if self.guest_name is None else None


async def open_door(
    session: AsyncSession,
    context: AppContext,
    intercom: Intercom,
    opener: Opener,
    idempotency_key: str | None = None,
    expires_at: datetime | None = None,
) -> IntercomEvent:
    """Pulse the relay and commit an `opened` event."""
    await acquire_transaction_lock(session, f"open:{intercom.id}:{opener.id}")
    now = context.clock.now()
    if duplicated_attempt := await find_duplicated_attempt(session, intercom, opener, idempotency_key, now):
        return await wait_for_outcome(session, context, duplicated_attempt)

    deadline_at = now + MAX_RELAY_DURATION
    attempt = OpenAttempt(
        intercom_id=intercom.id,
        opener_id=opener.id,
        idempotency_key=idempotency_key,
        deadline_at=min(deadline_at, expires_at or deadline_at),
        outcome=OpenOutcome.PENDING,
    )
    session.add(attempt)
    await session.commit()
    await pulse_relay_before_deadline(session, context, intercom, attempt)
    opened_at = context.clock.now()
    return await commit_with_retries(
        context.create_session,
        lambda new_session: record_opening(new_session, context, intercom, opener, attempt.id, opened_at),
    )


async def find_duplicated_attempt(
    session: AsyncSession, intercom: Intercom, opener: Opener, idempotency_key: str | None, now: datetime
) -> OpenAttempt | None:
    """Find the opener's attempt that is still in progress or has the same key."""
    is_duplicated = (OpenAttempt.outcome == OpenOutcome.PENDING) & (OpenAttempt.deadline_at > now)
    if idempotency_key:
        is_duplicated |= OpenAttempt.idempotency_key == idempotency_key
    return await session.scalar(
        select(OpenAttempt).where(
            OpenAttempt.intercom_id == intercom.id, OpenAttempt.opener_id == opener.id, is_duplicated
        )
    )


async def wait_for_outcome(session: AsyncSession, context: AppContext, attempt: OpenAttempt) -> IntercomEvent:
    while attempt.outcome is OpenOutcome.PENDING and context.clock.now() < attempt.deadline_at:
        await session.commit()
        await asyncio.sleep(DUPLICATE_POLL_INTERVAL_SECONDS)
        await session.refresh(attempt)
    if attempt.outcome is OpenOutcome.OPENED:
        return await session.get_one(IntercomEvent, attempt.event_id)
    error_type = PanelRefusedError if attempt.outcome is OpenOutcome.REFUSED else PanelTimeoutError
    raise error_type(f"request duplicates attempt_id={attempt.id} with outcome={attempt.outcome}")


async def pulse_relay_before_deadline(
    session: AsyncSession, context: AppContext, intercom: Intercom, attempt: OpenAttempt
) -> None:
    now = context.clock.now()
    if now >= attempt.deadline_at:
        raise RequestExpiredError(f"deadline_at={attempt.deadline_at.isoformat()} has passed", {"serverTime": now})
    try:
        await context.gateways.door_relay.pulse_relay(intercom.panel, (attempt.deadline_at - now).total_seconds())
    except (PanelTimeoutError, PanelRefusedError) as error:
        attempt.outcome = OpenOutcome.REFUSED if isinstance(error, PanelRefusedError) else OpenOutcome.TIMEOUT
        DOOR_PULSES.labels(attempt.outcome).inc()
        await session.commit()
        raise
    DOOR_PULSES.labels(OpenOutcome.OPENED).inc()


async def record_opening(
    session: AsyncSession,
    context: AppContext,
    intercom: Intercom,
    opener: Opener,
    attempt_id: UUID,
    opened_at: datetime,
) -> IntercomEvent:
    attempt = await session.get_one(OpenAttempt, attempt_id, with_for_update=True)
    if attempt.outcome is OpenOutcome.OPENED:
        return await session.get_one(IntercomEvent, attempt.event_id)
    # A guest pass does not end the call, which may be another visitor's.
    call = await end_call_after_opening(session, context.settings, intercom.id, opened_at) if opener.user_id else None
    event = IntercomEvent(
        intercom_id=intercom.id,
        type=IntercomEventType.OPENED,
        at=opened_at,
        user_id=opener.user_id,
        guest_name=opener.guest_name,
        call_id=call.id if call else None,
    )
    session.add(event)
    await session.flush()
    attempt.outcome, attempt.event_id = OpenOutcome.OPENED, event.id
    if call is None:
        await notify_media_nodes(session, StoreSnapshotRequest(camera_id=intercom.panel.camera_id, at=opened_at))
    await publish_to_accounts(session, [intercom.address.account_id], EventsChangedEvent())
    return event


async def delete_old_open_attempts(context: AppContext) -> None:
    cutoff = context.clock.now() - IDEMPOTENCY_KEY_LIFETIME
    async with context.create_session.begin() as session:
        await session.execute(delete(OpenAttempt).where(OpenAttempt.deadline_at < cutoff))
