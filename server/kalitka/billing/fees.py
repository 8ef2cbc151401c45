"""Charges the monthly fees."""

from collections.abc import Collection
from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.accounts.service import ACCOUNT_TIME_ZONE
from kalitka.billing.ledger import LedgerEntry, lock_accounts, post_entries
from kalitka.billing.models import LineType, Tariff
from kalitka.billing.periods import add_months, get_month
from kalitka.billing.subscriptions import ServiceState, Subscription
from kalitka.billing.tariffs import IS_ACCOUNT_TARIFF
from kalitka.database import matches_any


def select_subscriptions(account_ids: Collection[UUID]) -> Select[Subscription, Tariff, datetime | None]:
    """Select each subscription with its tariff, or None if it has none, and its account's `closed_at`."""
    return (
        select(Subscription, Tariff, Account.closed_at)
        .join_from(Account, Subscription)
        .outerjoin(Tariff, and_(Tariff.code == Subscription.code, IS_ACCOUNT_TARIFF))
        .where(matches_any(Account.id, account_ids))
    )


def build_fee_entry(account_id: UUID, tariff: Tariff, fee: Decimal, day: date) -> LedgerEntry:
    """The key allows one fee for each service and month, whatever the tariff."""
    return LedgerEntry(account_id, LineType.FEE, f"{day:%Y-%m}:{tariff.code}", -fee, tariff_id=tariff.id, date=day)


def is_fee_due(subscription: Subscription, closed_at: datetime | None, month_start: datetime) -> bool:
    if closed_at and closed_at < month_start:
        return False
    if subscription.state is ServiceState.PENDING_OFF:
        return subscription.changed_at >= month_start
    return subscription.state is ServiceState.ACTIVE


async def charge_due_fees(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    """Charge every month that has started since each subscription's `billed_month`.

    It reads the current state and tariff, so it must run before either of them changes.
    """
    today_by_account = await lock_accounts(session, account_ids, now)
    rows = await session.execute(select_subscriptions(account_ids).add_columns(ACCOUNT_TIME_ZONE))
    entries = []
    for subscription, tariff, closed_at, time_zone_name in rows:
        time_zone = ZoneInfo(time_zone_name)
        month = subscription.billed_month or get_month(subscription.created_at.astimezone(time_zone).date())
        while month < get_month(today_by_account[subscription.account_id]):
            month = add_months(month, 1)
            month_start = datetime.combine(month, time(), time_zone)
            subscription.is_month_charged = tariff is not None and is_fee_due(subscription, closed_at, month_start)
            if subscription.is_month_charged:
                entries.append(build_fee_entry(subscription.account_id, tariff, tariff.monthly_fee, month))
        subscription.billed_month = month
    await post_entries(session, entries, now)
