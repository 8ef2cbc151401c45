import logging
from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from sqlalchemy import exists, select

from kalitka.accounts.models import Membership
from kalitka.context import AppContext
from kalitka.gateways.acs import MAX_DEVICES_PER_QUERY, AcsUnavailableError
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.internet.models import InternetControl, Line, RouterState
from kalitka.internet.network_status import fetch_router_states, store_router_states

logger = logging.getLogger(__name__)

TRANSITION_BATCH_SIZE = 1000


async def apply_schedule_transitions(context: AppContext) -> None:
    """Enforce the present state of each account whose transition is due, however long ago it was."""
    while True:
        now = context.clock.now()
        async with context.create_session.begin() as session:
            due_query = (
                select(InternetControl.account_id)
                .where(InternetControl.next_transition_at <= now)
                # Keeps the planner on the index while its statistics still count the past transitions as due.
                .order_by(InternetControl.next_transition_at)
                .limit(TRANSITION_BATCH_SIZE)
            )
            account_ids = (await session.scalars(due_query)).all()
            if not account_ids:
                return
            await enforce_internet_state(session, account_ids, now)


async def poll_routers(context: AppContext) -> None:
    """Refresh the router states that Home shows. Once the ACS fails, the rest of the pass stores `unknown`."""
    acs = context.gateways.home_network.acs
    if acs is None:
        return
    is_acs_available = True
    async for lines in iterate_polled_lines(context):
        states = dict.fromkeys(lines, RouterState.UNKNOWN)
        if is_acs_available:
            try:
                states = await fetch_router_states(acs, lines, context.clock.now())
            except AcsUnavailableError as error:
                logger.warning("router states are unknown: %s", error)
                is_acs_available = False
        async with context.create_session.begin() as session:
            await store_router_states(session, states)


async def iterate_polled_lines(context: AppContext) -> AsyncIterator[Sequence[Line]]:
    """Yield, in batches, the lines that have an ACS device and at least one user of the app."""
    query = (
        select(Line)
        .where(Line.acs_device_id.is_not(None), exists().where(Membership.account_id == Line.account_id))
        .order_by(Line.account_id)
        .limit(MAX_DEVICES_PER_QUERY)
    )
    last_account_id = UUID(int=0)
    while True:
        async with context.create_session() as session:
            lines = (await session.scalars(query.where(Line.account_id > last_account_id))).all()
        if not lines:
            return
        yield lines
        last_account_id = lines[-1].account_id
