"""The service catalogue."""

from sqlalchemy import and_, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Address, City
from kalitka.billing.models import Tariff
from kalitka.billing.subscriptions import ServiceCode, ServiceState, Subscription
from kalitka.database import acquire_transaction_lock
from kalitka.errors import ValidationFailedError

HAS_PARKING_CITY = (
    exists()
    .where(Address.account_id == Account.id, City.id == Address.city_id, City.parking_enabled)
    .correlate(Account)
)

# For a query over `accounts`, `tariffs` and the account's subscription, if any, to the tariff's service.
IS_ACCOUNT_TARIFF = and_(
    func.coalesce(Tariff.id == Subscription.tariff_id, Tariff.is_default),
    or_(Tariff.code != ServiceCode.PARKING, HAS_PARKING_CITY),
)
IS_SUBSCRIPTION_TARIFF = and_(Tariff.code == Subscription.code, IS_ACCOUNT_TARIFF)


async def save_tariff(session: AsyncSession, tariff: Tariff) -> None:
    """Create or replace the tariff with the id of `tariff`."""
    await acquire_transaction_lock(session, "tariffs")
    existing = await session.get(Tariff, tariff.id)
    if existing and existing.code is not tariff.code:
        raise ValidationFailedError(f"tariff_id={tariff.id!r} has code={existing.code}, which cannot change")
    default = await session.scalar(select(Tariff).where(Tariff.code == tariff.code, Tariff.is_default))
    is_default_kept = tariff.is_default if default is existing else not tariff.is_default
    if default and not is_default_kept:
        await unset_default_tariff(session, default)
    await session.merge(tariff)


async def unset_default_tariff(session: AsyncSession, tariff: Tariff) -> None:
    """Assign `tariff` to its current subscribers, so that another default does not change their fee."""
    tariff.is_default = False
    await session.flush()
    await session.execute(
        update(Subscription)
        .where(
            Subscription.code == tariff.code,
            Subscription.tariff_id.is_(None),
            Subscription.state != ServiceState.AVAILABLE,
        )
        .values(tariff_id=tariff.id)
    )
