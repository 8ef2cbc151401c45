"""Provisions a flat with its contract, household and doors, for the development stack and for tests."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import Account, Address, City, User
from kalitka.accounts.service import add_member, get_or_create_user
from kalitka.backoffice.lookups import get_open_account
from kalitka.backoffice.provisioning.accounts import AccountDraft, save_accounts
from kalitka.backoffice.provisioning.cities import save_city
from kalitka.backoffice.provisioning.locations import FlatLocation
from kalitka.backoffice.provisioning.models import PanelFlat
from kalitka.backoffice.provisioning.panels import DialledFlat, insert_panel_flats
from kalitka.billing.subscriptions import ServiceCode
from kalitka.clock import SystemClock
from kalitka.database import acquire_transaction_lock
from kalitka.intercoms.access import ACTIVE_INTERCOMS_QUERY
from kalitka.intercoms.models import Intercom, Panel
from kalitka.schemas import ApiModel

CITY_NAME = "Northport"
CITY_TIME_ZONE = "Europe/Moscow"
STREET = "Linden St"
CONTRACT_AGE = timedelta(days=365)
FIRST_GENERATED_FLAT_NUMBER = 100
ACTIVE_SERVICES = frozenset({ServiceCode.INTERNET, ServiceCode.INTERCOM, ServiceCode.SOCKET, ServiceCode.PARKING})


class FlatLogins(ApiModel):
    contract_no: str
    flat_number: str
    time_zone: str = CITY_TIME_ZONE
    holder_phone: str
    member_phone: str
    restricted_member_phone: str


@dataclass(frozen=True)
class Flat:
    logins: FlatLogins
    account: Account
    address: Address
    intercoms: list[Intercom]
    holder: User
    member: User
    restricted_member: User


async def get_or_create_city(session: AsyncSession) -> City:
    city = await session.scalar(select(City).where(City.name == CITY_NAME))
    return city or await save_city(session, CITY_NAME, CITY_TIME_ZONE, SystemClock().now(), parking_enabled=True)


async def generate_logins(session: AsyncSession) -> FlatLogins:
    await acquire_transaction_lock(session, "generate-flat-number")
    number = FIRST_GENERATED_FLAT_NUMBER + (await session.scalar(select(func.count(Account.id))) or 0)
    return FlatLogins(
        contract_no=f"4811-{number:04d}",
        flat_number=str(number),
        holder_phone=f"+79121{number:06d}",
        member_phone=f"+79122{number:06d}",
        restricted_member_phone=f"+79123{number:06d}",
    )


async def create_flat(session: AsyncSession, logins: FlatLogins, now: datetime) -> Flat:
    """Create the flat and link it to every panel, except those that were imported for another street."""
    started_at = now - CONTRACT_AGE
    city = await get_or_create_city(session)
    location = FlatLocation(city.id, STREET, "12", logins.flat_number)
    serves_other_street = exists().where(PanelFlat.panel_id == Panel.id, PanelFlat.street != STREET)
    for panel_id in await session.scalars(select(Panel.id).where(~serves_other_street)):
        await insert_panel_flats(session, panel_id, [DialledFlat(location, logins.flat_number)])
    draft = AccountDraft(
        logins.contract_no, logins.holder_phone, "Anna Sokolova", started_at, [location], ACTIVE_SERVICES
    )
    await save_accounts(session, [draft], started_at)

    account = await get_open_account(session, logins.contract_no)
    address_query = select(Address).options(joinedload(Address.account), joinedload(Address.city))
    address = (await session.scalars(address_query.where(Address.account_id == account.id))).one()
    intercoms = list(await session.scalars(ACTIVE_INTERCOMS_QUERY.where(Account.id == account.id).order_by(Panel.name)))

    holder = await get_or_create_user(session, logins.holder_phone, started_at)
    member = await get_or_create_user(session, logins.member_phone, now)
    restricted_member = await get_or_create_user(session, logins.restricted_member_phone, now)
    member.name, restricted_member.name = "Ilya Sokolov", "Masha Sokolova"
    await add_member(session, account.id, member.id, now, restricted_billing=False)
    await add_member(session, account.id, restricted_member.id, now)
    return Flat(logins, account, address, intercoms, holder, member, restricted_member)
