from fastapi import APIRouter, Depends
from sqlalchemy import select

from kalitka.accounts.identifiers import normalize_phone
from kalitka.accounts.models import City
from kalitka.accounts.schemas import AddressResponse
from kalitka.accounts.service import list_addresses
from kalitka.backoffice.lookups import get_city, get_open_account
from kalitka.backoffice.provisioning import accounts, cities, closing
from kalitka.backoffice.provisioning.fields import ContractNo, Name
from kalitka.backoffice.provisioning.locations import FlatLocation
from kalitka.backoffice.provisioning.lock import queue_provisioning_write
from kalitka.backoffice.provisioning.schemas import (
    AccountDoorResponse,
    OperatorAccountResponse,
    OperatorCityResponse,
    SaveAccountRequest,
    SaveCityRequest,
)
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.intercoms.models import Intercom

router = APIRouter(tags=["operator"], dependencies=[Depends(queue_provisioning_write, scope="function")])


@router.get("/cities")
async def list_cities(session: DbSession) -> list[OperatorCityResponse]:
    return [
        OperatorCityResponse.model_validate(city) for city in await session.scalars(select(City).order_by(City.name))
    ]


@router.put("/cities/{name}")
async def save_city(name: Name, body: SaveCityRequest, session: DbSession, context: Context) -> OperatorCityResponse:
    city = await cities.save_city(
        session, name, body.time_zone, context.clock.now(), parking_enabled=body.parking_enabled
    )
    await session.commit()
    return OperatorCityResponse.model_validate(city)


@router.get("/accounts/{contract_no}")
async def get_account(contract_no: ContractNo, session: DbSession) -> OperatorAccountResponse:
    account = await get_open_account(session, contract_no)
    addresses = await list_addresses(session, [account.id])
    intercoms = await session.scalars(
        select(Intercom)
        .where(Intercom.address_id.in_([address.id for address in addresses]))
        .order_by(Intercom.panel_id, Intercom.dial_number)
    )
    response = OperatorAccountResponse.model_validate(account)
    response.addresses = [AddressResponse.from_address(address) for address in addresses]
    response.doors = [AccountDoorResponse.model_validate(intercom) for intercom in intercoms]
    return response


@router.put("/accounts/{contract_no}")
async def save_account(
    contract_no: ContractNo, body: SaveAccountRequest, session: DbSession, context: Context
) -> OperatorAccountResponse:
    """Create or update a contract and replace its addresses. A new `holderPhone` ends the previous holder's access."""
    if body.internet_tariff and body.internet_tariff not in await accounts.list_internet_tariff_ids(session):
        raise NotFoundError(f"internet_tariff={body.internet_tariff!r} not found")
    cities_by_name = {address.city: await get_city(session, address.city) for address in body.addresses}
    draft = accounts.AccountDraft(
        contract_no=contract_no,
        holder_phone=normalize_phone(body.holder_phone, context.settings.phone_regions),
        holder_name=body.holder_name,
        started_at=accounts.get_start_time(body.start_date, cities_by_name[body.addresses[0].city]),
        locations=[
            FlatLocation(cities_by_name[address.city].id, address.street, address.building, address.flat)
            for address in body.addresses
        ],
        services=body.services,
        internet_tariff_id=body.internet_tariff,
        opening_balance=body.opening_balance,
    )
    result = await accounts.save_accounts(session, [draft], context.clock.now())
    if result.skip_reasons:
        raise ValidationFailedError(result.skip_reasons[0])
    await session.commit()
    return await get_account(contract_no, session)


@router.post("/accounts/{contract_no}/close", status_code=204)
async def close_account(contract_no: ContractNo, session: DbSession, context: Context) -> None:
    """End all of the contract's access at once. This cannot be undone; repeating it changes nothing."""
    await closing.close_account(session, context, contract_no)
    await session.commit()
