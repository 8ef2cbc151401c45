from collections.abc import Awaitable, Callable, Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Date, Select, cast, func, or_, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, City
from kalitka.billing.events import BillingChangedEvent
from kalitka.billing.fees import charge_due_fees
from kalitka.billing.ledger import lock_accounts, update_overdue_flags
from kalitka.billing.periods import get_month, to_account_date, to_month
from kalitka.billing.services import settle_pending_services
from kalitka.billing.subscriptions import IS_PENDING, Subscription
from kalitka.context import AppContext
from kalitka.realtime.publisher import publish_to_accounts

# Bounds how long one transaction holds account locks and the event loop.
BATCH_ACCOUNT_COUNT = 100

BatchAction = Callable[[AsyncSession, Collection[UUID], datetime], Awaitable[None]]


async def process_accounts(context: AppContext, account_id_query: Select[UUID], action: BatchAction) -> None:
    async with context.create_session() as session:
        # The planner prices the time zone subquery for every account, and would compile for longer than the query runs.
        await session.execute(text("SET LOCAL jit = off"))
        result = await session.stream_scalars(account_id_query.distinct())
        batches = [account_ids async for account_ids in result.partitions(BATCH_ACCOUNT_COUNT)]
    for account_ids in batches:
        async with context.create_session.begin() as session:
            await action(session, account_ids, context.clock.now())


async def get_latest_local_date(context: AppContext, now: datetime) -> date:
    """Return an upper bound of `to_account_date`, with which a job skips accounts without reading their addresses."""
    latest_local_time = func.greatest(func.max(func.timezone(City.time_zone, now)), func.timezone("UTC", now))
    async with context.create_session() as session:
        return (await session.scalars(select(cast(latest_local_time, Date)))).one()


async def charge_monthly_fees(context: AppContext) -> None:
    now = context.clock.now()
    is_new = Subscription.billed_month.is_(None)
    unbilled_account_ids = (
        select(Account.id)
        .join(Subscription)
        .where(
            or_(is_new, Subscription.billed_month < get_month(await get_latest_local_date(context, now))),
            or_(is_new, Subscription.billed_month < to_month(to_account_date(now))),
        )
    )
    await process_accounts(context, unbilled_account_ids, charge_due_fees)


async def confirm_service_changes(context: AppContext) -> None:
    await process_accounts(context, select(Subscription.account_id).where(IS_PENDING), settle_pending_services)


async def block_overdue_accounts(context: AppContext) -> None:
    now = context.clock.now()
    overdue_account_ids = select(Account.id).where(
        ~Account.has_overdue_debt,
        Account.due_date < await get_latest_local_date(context, now),
        Account.due_date < to_account_date(now),
    )
    await process_accounts(context, overdue_account_ids, flag_overdue_accounts)


async def flag_overdue_accounts(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    await lock_accounts(session, account_ids, now)
    await update_overdue_flags(session, account_ids, now)
    await publish_to_accounts(session, account_ids, BillingChangedEvent())
