from fastapi import APIRouter

from kalitka.accounts.schemas import AccountResponse, AddressResponse
from kalitka.accounts.service import list_addresses
from kalitka.auth.dependencies import CurrentResident
from kalitka.context import Context, DbSession
from kalitka.home.network_summaries import load_network_summaries
from kalitka.home.schemas import HomeResponse
from kalitka.intercoms.access import list_user_intercoms
from kalitka.intercoms.events import FILTER_CONDITIONS, list_events
from kalitka.intercoms.responses import IntercomPresenter
from kalitka.intercoms.schemas import EventFilter
from kalitka.pagination import PageRequest

# Three visits of up to three events each.
RECENT_EVENTS_PAGE = PageRequest(limit=9)

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(resident: CurrentResident, session: DbSession, context: Context) -> HomeResponse:
    account = resident.account
    if account is None:
        return HomeResponse()
    addresses = await list_addresses(session, [account.id])
    presenters = [
        IntercomPresenter(context, intercom, resident.device.id)
        for intercom in await list_user_intercoms(session, resident.user.id)
        if intercom.address.account_id == account.id
    ]
    recent_events = await list_events(session, presenters, RECENT_EVENTS_PAGE, FILTER_CONDITIONS[EventFilter.CALLS])
    summaries = await load_network_summaries(session, context, account.id)
    return HomeResponse(
        account=AccountResponse.model_validate(account),
        addresses=[AddressResponse.from_address(address) for address in addresses],
        intercoms=[presenter.build_intercom_response() for presenter in presenters],
        recent_events=recent_events.items,
        network=summaries.network,
        internet=summaries.internet,
        sockets=summaries.sockets,
        payments_enabled=context.gateways.payments is not None,
        parking_enabled=any(address.city.parking_enabled for address in addresses),
    )
