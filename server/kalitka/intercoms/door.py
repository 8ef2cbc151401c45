"""Opens a door: at most one relay pulse per request, and none after its deadline."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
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


DOOR_ERRORS = (PanelTimeoutError, PanelRefusedError, RequestExpiredError)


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

    # The event is committed before the pulse, so that a process that is killed after the pulse still leaves it.
    event = IntercomEvent(
        id=uuid4(),
        intercom_id=intercom.id,
        type=IntercomEventType.UNCONFIRMED,
        at=now,
        user_id=opener.user_id,
        guest_name=opener.guest_name,
    )
    deadline_at = now + MAX_RELAY_DURATION
    attempt = OpenAttempt(
        intercom_id=intercom.id,
        opener_id=opener.id,
        idempotency_key=idempotency_key,
        deadline_at=min(deadline_at, expires_at or deadline_at),
        outcome=OpenOutcome.PENDING,
        event_id=event.id,
    )
    session.add_all([attempt, event])
    await session.commit()
    try:
        await pulse_relay_before_deadline(context, intercom, attempt)
    except DOOR_ERRORS:
        await session.delete(event)
        await publish_to_accounts(session, [intercom.address.account_id], EventsChangedEvent())
        await session.commit()
        raise
    opened_at = context.clock.now()
    return await commit_with_retries(
        context.create_session, lambda new_session: confirm_opening(new_session, context, intercom, attempt, opened_at)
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


async def pulse_relay_before_deadline(context: AppContext, intercom: Intercom, attempt: OpenAttempt) -> None:
    """Return once the panel acknowledges. A panel error sets `attempt.outcome`, which the caller commits."""
    now = context.clock.now()
    if now >= attempt.deadline_at:
        raise RequestExpiredError(f"deadline_at={attempt.deadline_at.isoformat()} has passed", {"serverTime": now})
    try:
        await context.gateways.door_relay.pulse_relay(intercom.panel, (attempt.deadline_at - now).total_seconds())
    except (PanelTimeoutError, PanelRefusedError) as error:
        attempt.outcome = OpenOutcome.REFUSED if isinstance(error, PanelRefusedError) else OpenOutcome.TIMEOUT
        DOOR_PULSES.labels(attempt.outcome).inc()
        raise
    DOOR_PULSES.labels(OpenOutcome.OPENED).inc()


async def confirm_opening(
    session: AsyncSession, context: AppContext, intercom: Intercom, attempt: OpenAttempt, opened_at: datetime
) -> IntercomEvent:
    event = await session.get_one(IntercomEvent, attempt.event_id, with_for_update=True)
    if event.type is IntercomEventType.OPENED:
        return event
    # A guest pass does not end the call, which may be another visitor's.
    call = await end_call_after_opening(session, context.settings, intercom.id, opened_at) if event.user_id else None
    event.type, event.at, event.call_id = IntercomEventType.OPENED, opened_at, call.id if call else None
    await session.execute(update(OpenAttempt).where(OpenAttempt.id == attempt.id).values(outcome=OpenOutcome.OPENED))
    if call is None:
        await notify_media_nodes(session, StoreSnapshotRequest(camera_id=intercom.panel.camera_id, at=opened_at))
    await publish_to_accounts(session, [intercom.address.account_id], EventsChangedEvent())
    return event


async def delete_old_open_attempts(context: AppContext) -> None:
    cutoff = context.clock.now() - IDEMPOTENCY_KEY_LIFETIME
    async with context.create_session.begin() as session:
        await session.execute(delete(OpenAttempt).where(OpenAttempt.deadline_at < cutoff))
