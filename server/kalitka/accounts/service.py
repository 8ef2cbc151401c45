from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, Address, City, Membership, Role, User

ADDRESSES_QUERY = (
    select(Address)
    .options(joinedload(Address.city, innerjoin=True))
    .where(Address.account_id.in_(bindparam("account_ids", expanding=True)))
    .order_by(Address.street, Address.building, Address.flat)
)
# The time zone of the first address, for a query that selects from or updates `accounts`.
ACCOUNT_TIME_ZONE = func.coalesce(
    select(City.time_zone)
    .join(Address)
    .where(Address.account_id == Account.id)
    .order_by(Address.street, Address.building, Address.flat)
    .limit(1)
    .correlate(Account)
    .scalar_subquery(),
    "UTC",
)


async def find_open_account(session: AsyncSession, contract_no: str) -> Account | None:
    return await session.scalar(
        select(Account).where(Account.contract_key == normalize_contract_no(contract_no), Account.closed_at.is_(None))
    )


async def list_addresses(session: AsyncSession, account_ids: Collection[UUID]) -> Sequence[Address]:
    """List addresses with their cities. An account's first address sets its city and time zone."""
    return (await session.scalars(ADDRESSES_QUERY, {"account_ids": list(account_ids)})).all()


async def get_or_create_user(session: AsyncSession, phone: str, now: datetime) -> User:
    """Return the user with `phone`, who is the holder of every open contract that has this phone."""
    await session.execute(insert(User).values(phone=phone).on_conflict_do_nothing())
    user = (await session.scalars(select(User).where(User.phone == phone))).one()
    # The lock waits for a change of holder that is in progress, which would otherwise be undone here.
    accounts = await session.scalars(
        select(Account).where(Account.holder_phone == phone, Account.closed_at.is_(None)).with_for_update(read=True)
    )
    holder_values = {"role": Role.HOLDER, "restricted_billing": False}
    for account in accounts:
        user.name = user.name or account.holder_name
        await session.execute(
            insert(Membership)
            .values(user_id=user.id, account_id=account.id, created_at=now, **holder_values)
            .on_conflict_do_update(constraint="pk_memberships", set_=holder_values)
        )
    return user


async def add_member(
    session: AsyncSession, account_id: UUID, user_id: UUID, now: datetime, *, restricted_billing: bool = True
) -> None:
    """Add a household member. An existing membership stays as it is."""
    await session.execute(
        insert(Membership)
        .values(
            user_id=user_id,
            account_id=account_id,
            role=Role.MEMBER,
            restricted_billing=restricted_billing,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
