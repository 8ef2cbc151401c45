"""Simulates the operator under the `line_down` fault: posts an outage, and resolves it when the fault ends."""

import asyncio
from datetime import timedelta

from sqlalchemy import update

from dev.environment import Fault
from dev.feature import DevContext
from dev.flats import get_or_create_city
from kalitka.internet.jobs import poll_routers
from kalitka.internet.models import Line
from kalitka.internet.outages import OutageDraft, create_outage, list_open_outages, resolve_outage

POLL_INTERVAL_SECONDS = 0.05
OUTAGE_TEXT = "Cable repair on Linden St."
OUTAGE_DURATION = timedelta(hours=2)


async def watch_line_fault(context: DevContext) -> None:
    while True:
        is_line_down = Fault.LINE_DOWN in context.environment.faults
        await apply_line_fault(context, is_line_down=is_line_down)
        while is_line_down == (Fault.LINE_DOWN in context.environment.faults):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def apply_line_fault(context: DevContext, *, is_line_down: bool) -> None:
    now = context.app.clock.now()
    async with context.app.create_session.begin() as session:
        for outage in await list_open_outages(session):
            if outage.text == OUTAGE_TEXT:
                await resolve_outage(session, outage.id, now)
        if is_line_down:
            eta_at = now.replace(minute=30, second=0, microsecond=0) + OUTAGE_DURATION
            await create_outage(
                session, await get_or_create_city(session), OutageDraft(text=OUTAGE_TEXT, eta_at=eta_at), now
            )
            await session.execute(update(Line).values(router_answered_at=None))
    await poll_routers(context.app)
