"""Charges the monthly fees. The rules are SQL, because the job shares its event loop with door requests."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Row, and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.billing.ledger import LedgerEntry, lock_accounts, post_entries
from kalitka.billing.models import LineType, Tariff
from kalitka.billing.periods import to_account_date, to_month, to_next_month
from kalitka.billing.subscriptions import ServiceState, Subscription
from kalitka.billing.tariffs import IS_SUBSCRIPTION_TARIFF
from kalitka.database import matches_any

NEXT_BILLED_MONTH = to_next_month(Subscription.billed_month)
IS_NEXT_MONTH_CHARGED = and_(
    Subscription.state == ServiceState.ACTIVE,
    or_(Account.closed_at.is_(None), to_account_date(Account.closed_at) >= NEXT_BILLED_MONTH),
)


def build_fee_entry(account_id: UUID, tariff: Tariff, fee: Decimal, day: date) -> LedgerEntry:
    """The key allows one fee for each service and month, whatever the tariff."""
    return LedgerEntry(account_id, LineType.FEE, f"{day:%Y-%m}:{tariff.code}", -fee, tariff_id=tariff.id, date=day)


async def charge_due_fees(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    """Charge every month that has started since each subscription's `billed_month`.

    It reads the current state and tariff, so it must run before either of them changes.
    """
    await lock_accounts(session, account_ids, now)
    await initialize_billed_months(session, account_ids)
    tariffs_by_id = {tariff.id: tariff for tariff in await session.scalars(select(Tariff))}
    entries = []
    while rows := await advance_billed_months(session, account_ids, now):
        for account_id, tariff_id, month in rows:
            if tariff_id:
                tariff = tariffs_by_id[tariff_id]
                entries.append(build_fee_entry(account_id, tariff, tariff.monthly_fee, month))
    await post_entries(session, entries, now)


async def initialize_billed_months(session: AsyncSession, account_ids: Collection[UUID]) -> None:
    await session.execute(
        update(Subscription)
        .where(Subscription.account_id == Account.id, matches_any(Account.id, account_ids))
        .where(Subscription.billed_month.is_(None))
        .values(billed_month=to_month(to_account_date(Subscription.created_at))),
        execution_options={"synchronize_session": False},
    )


async def advance_billed_months(
    session: AsyncSession, account_ids: Collection[UUID], now: datetime
) -> Sequence[Row[UUID, str | None, date]]:
    """Add one month to each `billed_month` whose next month has started.

    Return each such subscription's account id, the id of the tariff to charge or None, and the month.
    """
    started_months = (
        select(
            Subscription.account_id, Subscription.code, Tariff.id.label("tariff_id"), NEXT_BILLED_MONTH.label("month")
        )
        .join_from(Account, Subscription)
        .outerjoin(Tariff, and_(IS_SUBSCRIPTION_TARIFF, IS_NEXT_MONTH_CHARGED))
        .where(matches_any(Account.id, account_ids), to_account_date(now) >= NEXT_BILLED_MONTH)
        .subquery()
    )
    result = await session.execute(
        update(Subscription)
        .where(Subscription.account_id == started_months.c.account_id, Subscription.code == started_months.c.code)
        .values(billed_month=started_months.c.month, is_month_charged=started_months.c.tariff_id.is_not(None))
        .returning(Subscription.account_id, started_months.c.tariff_id, started_months.c.month),
        execution_options={"synchronize_session": False},
    )
    return result.all()
