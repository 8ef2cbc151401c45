"""The state of an account's line and router."""

import logging
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.database import matches_any
from kalitka.gateways.acs import AcsGateway, AcsUnavailableError
from kalitka.internet.events import NetworkChangedEvent
from kalitka.internet.models import Line, LineState, RouterState
from kalitka.internet.outages import find_account_outage
from kalitka.internet.schemas import NetworkDiagnosis, NetworkStatusResponse, NetworkSummary
from kalitka.internet.state import get_internet_state
from kalitka.realtime.publisher import publish_to_accounts

logger = logging.getLogger(__name__)

# A router answers a connection request some seconds before it reports to the ACS.
ANSWER_VALIDITY = timedelta(minutes=1)

DIAGNOSIS_BY_ROUTER_STATE = {
    RouterState.ONLINE: NetworkDiagnosis.HEALTHY,
    RouterState.UNKNOWN: NetworkDiagnosis.ROUTER_UNKNOWN,
    RouterState.UNMONITORED: NetworkDiagnosis.ROUTER_UNMONITORED,
}


def diagnose_network(line: Line, *, has_outage: bool, is_blocked: bool) -> NetworkDiagnosis:
    is_reported_down = line.reported_state is LineState.DOWN
    if has_outage and (is_reported_down or line.router_state is not RouterState.ONLINE):
        return NetworkDiagnosis.OUTAGE
    if is_reported_down:
        return NetworkDiagnosis.LINE_DOWN
    if line.router_state is RouterState.OFFLINE:
        return NetworkDiagnosis.ROUTER_OFFLINE
    if is_blocked:
        return NetworkDiagnosis.BLOCKED
    return NetworkDiagnosis.PARTIAL_OUTAGE if has_outage else DIAGNOSIS_BY_ROUTER_STATE[line.router_state]


def summarize_network(line: Line, *, has_outage: bool, is_blocked: bool) -> NetworkSummary:
    diagnosis = diagnose_network(line, has_outage=has_outage, is_blocked=is_blocked)
    is_down = diagnosis in (NetworkDiagnosis.OUTAGE, NetworkDiagnosis.LINE_DOWN)
    return NetworkSummary(
        line=LineState.DOWN if is_down else LineState.UP, router=line.router_state, diagnosis=diagnosis
    )


async def fetch_router_states(acs: AcsGateway, lines: Sequence[Line], now: datetime) -> dict[Line, RouterState]:
    device_ids = [line.acs_device_id for line in lines if line.acs_device_id]
    online_flags = await acs.get_online_flags(device_ids, now) if device_ids else {}

    def get_router_state(line: Line) -> RouterState:
        if line.acs_device_id not in online_flags:
            return RouterState.UNMONITORED
        has_answered = line.router_answered_at is not None and now - line.router_answered_at < ANSWER_VALIDITY
        return RouterState.ONLINE if has_answered or online_flags[line.acs_device_id] else RouterState.OFFLINE

    return {line: get_router_state(line) for line in lines}


async def store_router_states(session: AsyncSession, states: Mapping[Line, RouterState]) -> None:
    changed_ids_by_state: dict[RouterState, list[UUID]] = defaultdict(list)
    for line, state in states.items():
        if state is not line.router_state:
            changed_ids_by_state[state].append(line.account_id)
    for state, account_ids in changed_ids_by_state.items():
        await session.execute(update(Line).where(matches_any(Line.account_id, account_ids)).values(router_state=state))
        await publish_to_accounts(session, account_ids, NetworkChangedEvent())


async def check_network(
    session: AsyncSession, context: AppContext, acs: AcsGateway, line: Line, *, contacts_router: bool
) -> NetworkStatusResponse:
    """Ask the ACS about the router, and commit the result. With `contacts_router`, the ACS also calls the router."""
    # Ends the transaction before the calls to the ACS.
    await session.commit()
    now = context.clock.now()
    has_answered = None
    try:
        if contacts_router and line.acs_device_id:
            has_answered = await acs.request_connection(line.acs_device_id)
            line.router_answered_at = now if has_answered else None
        states = await fetch_router_states(acs, [line], now)
    except AcsUnavailableError as error:
        logger.warning("router state of account_id=%s is unknown: %s", line.account_id, error)
        states = {line: RouterState.UNKNOWN}
    await store_router_states(session, states)
    outage = await find_account_outage(session, line.account_id)
    internet_state = await get_internet_state(session, line.account_id, now)
    await session.commit()

    # Without RADIUS, no block is enforced.
    is_blocked = internet_state.blocked and context.gateways.home_network.radius is not None
    summary = summarize_network(line, has_outage=outage is not None, is_blocked=is_blocked)
    if has_answered is False and summary.diagnosis is NetworkDiagnosis.HEALTHY:
        summary.diagnosis = NetworkDiagnosis.ROUTER_UNRESPONSIVE
    return NetworkStatusResponse(
        **summary.model_dump(),
        account_id=line.account_id,
        tier_mbps=line.tier_mbps,
        outage_text=outage.text if outage else None,
        eta_at=outage.eta_at if outage else None,
        checked_at=now,
    )
