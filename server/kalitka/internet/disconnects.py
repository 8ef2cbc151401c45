"""Delivers the queued RADIUS Disconnects, retrying each until its NAS acknowledges it."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from kalitka.context import AppContext
from kalitka.gateways.radius import MAX_REQUESTS_PER_CALL, RadiusGateway
from kalitka.internet.models import Line, PendingDisconnect
from kalitka.keyed_tasks import run_task_per_key

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(seconds=30)


async def send_pending_disconnects(context: AppContext) -> None:
    if radius := context.gateways.home_network.radius:
        await run_task_per_key(partial(list_due_nas_addresses, context), partial(drain_nas_queue, context, radius))


async def list_due_nas_addresses(context: AppContext) -> Sequence[str]:
    query = select(Line.nas_address).join(PendingDisconnect).where(PendingDisconnect.due_at <= context.clock.now())
    async with context.create_session() as session:
        return (await session.scalars(query.distinct())).all()


async def drain_nas_queue(context: AppContext, radius: RadiusGateway, nas_address: str) -> None:
    """Send batches until none is due or the NAS acknowledges none of a batch."""
    while ids_by_username := await claim_due_disconnects(context, nas_address):
        acknowledged_usernames = await radius.disconnect_sessions(nas_address, list(ids_by_username))
        if not acknowledged_usernames:
            logger.warning("nas_address=%s acknowledged none of request_count=%s", nas_address, len(ids_by_username))
            return
        acknowledged_ids = [ids_by_username[username] for username in acknowledged_usernames]
        async with context.create_session.begin() as session:
            await session.execute(delete(PendingDisconnect).where(PendingDisconnect.id.in_(acknowledged_ids)))


async def claim_due_disconnects(context: AppContext, nas_address: str) -> dict[str, UUID]:
    """Return a batch of request ids by user name. Their retries are scheduled now, so that a crash loses none."""
    now = context.clock.now()
    async with context.create_session.begin() as session:
        rows = await session.execute(
            select(PendingDisconnect, Line.radius_username)
            .join(Line)
            .where(Line.nas_address == nas_address, PendingDisconnect.due_at <= now)
            .order_by(PendingDisconnect.due_at)
            .limit(MAX_REQUESTS_PER_CALL)
            .with_for_update(of=PendingDisconnect, skip_locked=True)
        )
        ids_by_username = {}
        for request, username in rows:
            request.attempt_count += 1
            request.due_at = now + min(RETRY_DELAY_STEP * request.attempt_count, MAX_RETRY_DELAY)
            ids_by_username[username] = request.id
        return ids_by_username
