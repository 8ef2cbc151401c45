"""Provisions a flat with its contract, household and doors, for the development stack and for tests."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, Address, City, User
from kalitka.accounts.service import add_member, get_or_create_user
from kalitka.billing.subscriptions import ServiceCode, ServiceState, Subscription
from kalitka.database import acquire_transaction_lock
from kalitka.intercoms.models import Intercom, Panel
from kalitka.schemas import ApiModel

CITY_NAME = "Northport"
CITY_TIME_ZONE = "Europe/Moscow"
CONTRACT_AGE = timedelta(days=365)
FIRST_GENERATED_FLAT_NUMBER = 100
ACTIVE_SERVICES = (ServiceCode.INTERNET, ServiceCode.INTERCOM, ServiceCode.SOCKET, ServiceCode.PARKING)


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
    if city is None:
        city = City(name=CITY_NAME, time_zone=CITY_TIME_ZONE, parking_enabled=True)
        session.add(city)
        await session.flush()
    return city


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
    """Create the flat and link it to every existing panel."""
    started_at = now - CONTRACT_AGE
    account = Account(
        contract_no=logins.contract_no,
        contract_key=normalize_contract_no(logins.contract_no),
        holder_phone=logins.holder_phone,
        holder_name="Anna Sokolova",
        started_at=started_at,
    )
    city = await get_or_create_city(session)
    panels = (await session.scalars(select(Panel).order_by(Panel.name))).all()
    address = Address(account=account, city=city, street="Linden St", building="12", flat=logins.flat_number)
    intercoms = [Intercom(address=address, panel=panel, dial_number=logins.flat_number) for panel in panels]
    session.add_all([address, *intercoms])
    await session.flush()
    session.add_all(
        Subscription(account_id=account.id, code=code, state=ServiceState.ACTIVE, changed_at=started_at)
        for code in ACTIVE_SERVICES
    )

    holder = await get_or_create_user(session, logins.holder_phone, started_at)
    member = await get_or_create_user(session, logins.member_phone, now)
    restricted_member = await get_or_create_user(session, logins.restricted_member_phone, now)
    member.name, restricted_member.name = "Ilya Sokolov", "Masha Sokolova"
    await add_member(session, account.id, member.id, now, restricted_billing=False)
    await add_member(session, account.id, restricted_member.id, now)
    return Flat(logins, account, address, intercoms, holder, member, restricted_member)
