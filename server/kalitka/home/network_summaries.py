"""Home's network, internet and socket tiles, read with one query."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.billing.subscriptions import ServiceCode, has_service
from kalitka.context import AppContext
from kalitka.internet.models import Line
from kalitka.internet.network_status import summarize_network
from kalitka.internet.outages import select_account_outages
from kalitka.internet.schemas import InternetStateResponse, NetworkSummary
from kalitka.internet.state import StateInputs, compute_internet_state, select_state_inputs
from kalitka.sockets.models import SmartSocket
from kalitka.sockets.schemas import SocketSummary

ACCOUNT_ID = bindparam("account_id", type_=Uuid())
SOCKET_SUMMARY = (
    select(
        has_service(ACCOUNT_ID, ServiceCode.SOCKET).label("has_service"),
        func.count().label("total_count"),
        func.count().filter(SmartSocket.powered.is_(True)).label("powered_count"),
        func.count().filter(~SmartSocket.is_online).label("offline_count"),
    )
    .where(SmartSocket.account_id == ACCOUNT_ID)
    .subquery()
)
# Built once, since constructing a statement of this size for each request would slow Home.
SUMMARIES_QUERY = (
    select_state_inputs()
    .add_columns(Line, select_account_outages(ACCOUNT_ID).exists().label("has_outage"), SOCKET_SUMMARY)
    .outerjoin(Line, Line.account_id == Account.id)
    .join(SOCKET_SUMMARY, true())
    .where(Account.id == ACCOUNT_ID)
)


class HomeNetworkSummaries(NamedTuple):
    """Each is None when its gateway is not configured; the first two, also when the account has no line."""

    network: NetworkSummary | None
    internet: InternetStateResponse | None
    sockets: SocketSummary | None


async def load_network_summaries(session: AsyncSession, context: AppContext, account_id: UUID) -> HomeNetworkSummaries:
    row = (await session.execute(SUMMARIES_QUERY, {"account_id": account_id})).one()
    gateways = context.gateways.home_network
    state = compute_internet_state(StateInputs.from_row(row), context.clock.now())
    is_blocked = state.blocked and gateways.radius is not None
    network = summarize_network(row.Line, has_outage=row.has_outage, is_blocked=is_blocked) if row.Line else None
    return HomeNetworkSummaries(
        network=network if gateways.acs else None,
        internet=InternetStateResponse.from_state(account_id, state) if gateways.radius and row.Line else None,
        sockets=SocketSummary.model_validate(row) if gateways.sockets else None,
    )
