from datetime import timedelta

from fastapi import APIRouter, Depends

from kalitka.auth.dependencies import CurrentAccount, UnrestrictedAccount
from kalitka.context import Context, DbSession
from kalitka.internet import schedule
from kalitka.internet.dependencies import AccountLine, Acs, get_account_line, get_radius_gateway
from kalitka.internet.network_status import check_network
from kalitka.internet.schemas import InternetStateResponse, NetworkStatusResponse, ScheduleRequest, ScheduleResponse
from kalitka.internet.state import get_internet_state
from kalitka.rate_limits import enforce_rate_limit

CHECKS_PER_MINUTE = 3

schedule_router = APIRouter(tags=["internet"], dependencies=[Depends(get_radius_gateway), Depends(get_account_line)])
network_router = APIRouter(tags=["internet"])


@schedule_router.get("/schedule")
async def get_schedule(account: CurrentAccount, session: DbSession) -> ScheduleResponse:
    return await schedule.load_schedule(session, account.id)


@schedule_router.put("/schedule")
async def save_schedule(
    body: ScheduleRequest, account: UnrestrictedAccount, session: DbSession, context: Context
) -> ScheduleResponse:
    """Replace all rules. Overlapping enabled rules with the same days are stored as one."""
    await schedule.replace_rules(session, account.id, body, context.clock.now())
    response = await schedule.load_schedule(session, account.id)
    await session.commit()
    return response


@schedule_router.get("/internet")
async def get_internet(account: CurrentAccount, session: DbSession, context: Context) -> InternetStateResponse:
    return InternetStateResponse.from_state(
        account.id, await get_internet_state(session, account.id, context.clock.now())
    )


@schedule_router.post("/internet/override")
async def unblock_internet(account: UnrestrictedAccount, session: DbSession, context: Context) -> InternetStateResponse:
    """End a manual block and the scheduled block in progress. The next scheduled block still applies."""
    await schedule.unblock_internet(session, account.id, context.clock.now())
    await session.commit()
    return await get_internet(account, session, context)


@schedule_router.post("/internet/block")
async def block_internet(account: UnrestrictedAccount, session: DbSession, context: Context) -> InternetStateResponse:
    """Block the internet until `POST /internet/override`."""
    await schedule.block_internet(session, account.id, context.clock.now())
    await session.commit()
    return await get_internet(account, session, context)


@network_router.get("/network")
async def get_network_status(
    acs: Acs, line: AccountLine, session: DbSession, context: Context
) -> NetworkStatusResponse:
    return await check_network(session, context, acs, line, contacts_router=False)


@network_router.post("/network/check")
async def restart_network_check(
    acs: Acs, line: AccountLine, session: DbSession, context: Context
) -> NetworkStatusResponse:
    """Have the ACS call the router now. The router is not rebooted."""
    now = context.clock.now()
    await enforce_rate_limit(session, f"network-check:{line.account_id}", CHECKS_PER_MINUTE, timedelta(minutes=1), now)
    return await check_network(session, context, acs, line, contacts_router=True)
