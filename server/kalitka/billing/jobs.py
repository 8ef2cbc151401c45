from collections.abc import Awaitable, Callable, Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.billing.events import BillingChangedEvent
from kalitka.billing.fees import charge_due_fees
from kalitka.billing.ledger import lock_accounts, update_overdue_flags
from kalitka.billing.periods import to_account_date, to_latest_local_date, to_month
from kalitka.billing.services import settle_pending_services
from kalitka.billing.subscriptions import IS_PENDING, Subscription
from kalitka.context import AppContext
from kalitka.realtime.publisher import publish_to_accounts

# Bounds how long one transaction holds account locks and the event loop.
BATCH_ACCOUNT_COUNT = 200

BatchAction = Callable[[AsyncSession, Collection[UUID], datetime], Awaitable[None]]


async def process_accounts(context: AppContext, account_id_query: Select[UUID], action: BatchAction) -> None:
    async with context.create_session() as session:
        account_ids = (await session.scalars(account_id_query.distinct())).all()
    for start_index in range(0, len(account_ids), BATCH_ACCOUNT_COUNT):
        async with context.create_session.begin() as session:
            await action(session, account_ids[start_index : start_index + BATCH_ACCOUNT_COUNT], context.clock.now())


async def charge_monthly_fees(context: AppContext) -> None:
    now = context.clock.now()
    is_new = Subscription.billed_month.is_(None)
    unbilled_account_ids = (
        select(Account.id)
        .join(Subscription)
        .where(
            or_(is_new, Subscription.billed_month < to_month(to_latest_local_date(now))),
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
        Account.due_date < to_latest_local_date(now),
        Account.due_date < to_account_date(now),
    )
    await process_accounts(context, overdue_account_ids, flag_overdue_accounts)


async def flag_overdue_accounts(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    await lock_accounts(session, account_ids, now)
    await update_overdue_flags(session, account_ids, now)
    await publish_to_accounts(session, account_ids, BillingChangedEvent())
