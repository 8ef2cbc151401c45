from typing import Annotated

from fastapi import Depends

from kalitka.accounts.models import City
from kalitka.accounts.service import list_addresses
from kalitka.auth.dependencies import CurrentAccount
from kalitka.billing.subscriptions import ServiceCode, require_service
from kalitka.context import DbSession
from kalitka.errors import AppError, NotFoundError


class ParkingDisabledError(AppError):
    status_code = 403
    code = "parking_disabled"


async def get_account_city(account: CurrentAccount, session: DbSession) -> City:
    addresses = await list_addresses(session, [account.id])
    if not addresses:
        raise NotFoundError(f"account_id={account.id} has no address")
    return addresses[0].city


async def get_parking_city(account: CurrentAccount, session: DbSession) -> City:
    for address in await list_addresses(session, [account.id]):
        if address.city.parking_enabled:
            await require_service(session, account.id, ServiceCode.PARKING)
            return address.city
    raise ParkingDisabledError(f"account_id={account.id} has no address in a city with parking enabled")


AccountCity = Annotated[City, Depends(get_account_city)]
ParkingCity = Annotated[City, Depends(get_parking_city)]
