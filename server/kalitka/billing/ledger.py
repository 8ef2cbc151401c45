"""The only writer of statement lines and of `Account.balance`, `due_date` and `has_overdue_debt`.

Every function works in the caller's transaction and does not commit.
"""

import datetime as dt
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, false, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.billing.events import BillingChangedEvent
from kalitka.billing.models import LineType, StatementLine
from kalitka.billing.periods import get_due_date, to_account_date
from kalitka.database import matches_any
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.realtime.publisher import publish_to_accounts


@dataclass(frozen=True)
class LedgerEntry:
    """A line to post. An account has at most one line for each `type` and `idempotency_key`."""

    account_id: UUID
    type: LineType
    idempotency_key: str
    # Positive for a credit, negative for a charge.
    amount: Decimal
    note: str | None = None
    tariff_id: str | None = None
    # Defaults to the day of posting.
    date: dt.date | None = None


async def credit_top_up(
    session: AsyncSession, account_id: UUID, amount: Decimal, idempotency_key: str, card_label: str, now: dt.datetime
) -> None:
    await post_entries(session, [LedgerEntry(account_id, LineType.TOP_UP, idempotency_key, amount, card_label)], now)


async def reverse_top_up(
    session: AsyncSession, account_id: UUID, amount: Decimal, idempotency_key: str, card_label: str, now: dt.datetime
) -> None:
    """Debit the positive `amount` that was refunded. Each partial refund needs its own `idempotency_key`."""
    await post_entries(session, [LedgerEntry(account_id, LineType.REFUND, idempotency_key, -amount, card_label)], now)


async def post_opening_balances(session: AsyncSession, balances: Mapping[UUID, Decimal], now: dt.datetime) -> set[UUID]:
    """Post balances by account id, negative for a debt, at most once an account. Return the ids that were posted."""
    entries = [LedgerEntry(account_id, LineType.OPENING_BALANCE, "", amount) for account_id, amount in balances.items()]
    return await post_entries(session, entries, now)


async def post_entries(session: AsyncSession, entries: Sequence[LedgerEntry], now: dt.datetime) -> set[UUID]:
    """Post the entries that are neither zero nor already posted. Return the ids of the accounts that changed."""
    entries = [entry for entry in entries if entry.amount]
    if not entries:
        return set()
    today_by_account = await lock_accounts(session, {entry.account_id for entry in entries}, now)
    lines = [build_line_values(entry, today_by_account[entry.account_id], now) for entry in entries]
    changed_ids = await insert_new_lines(session, lines)
    await update_balances(session, changed_ids)
    await update_overdue_flags(session, changed_ids, now)
    await publish_to_accounts(session, changed_ids, BillingChangedEvent())
    return changed_ids


def build_line_values(entry: LedgerEntry, today: dt.date, now: dt.datetime) -> dict[str, object]:
    # A refund has no due date of its own: the charges that the top-up had paid become unpaid again.
    has_due_date = entry.amount < 0 and entry.type is not LineType.REFUND
    # Counted from `today`, so that a fee posted late, after downtime, is not overdue at once.
    due_date = get_due_date(today) if has_due_date else None
    return {**vars(entry), "date": entry.date or today, "due_date": due_date, "created_at": now}


async def insert_new_lines(session: AsyncSession, lines: Sequence[Mapping[str, object]]) -> set[UUID]:
    """Return the account ids of the inserted lines. An array for each column costs far less CPU than a VALUES list."""
    columns = StatementLine.__table__.columns
    arrays = [literal([line[column.name] for line in lines], ARRAY(column.type)) for column in columns]
    statement = insert(StatementLine).from_select(columns.keys(), select(*map(func.unnest, arrays)))
    return set(await session.scalars(statement.on_conflict_do_nothing().returning(StatementLine.account_id)))


async def lock_accounts(session: AsyncSession, account_ids: Collection[UUID], now: dt.datetime) -> dict[UUID, dt.date]:
    """Serialize billing changes of the accounts until the transaction ends. Return each account's local date."""
    rows = await session.execute(
        select(Account.id, to_account_date(now))
        .where(matches_any(Account.id, account_ids))
        .order_by(Account.id)
        .with_for_update(of=Account, key_share=True)
    )
    return dict(rows.all())


async def update_balances(session: AsyncSession, account_ids: Collection[UUID]) -> None:
    """Recompute `balance` and `due_date`. Credits pay the oldest charges first, so the unpaid ones are the newest."""
    is_own_line = StatementLine.account_id == Account.id
    balance = select(func.sum(StatementLine.amount)).where(is_own_line).scalar_subquery()
    newest_first = StatementLine.due_date.desc().nulls_last()
    lines = (
        select(
            StatementLine.due_date,
            func.sum(StatementLine.amount).over(order_by=newest_first).label("running_total"),
            func.sum(StatementLine.amount).over().label("balance"),
        )
        .where(is_own_line)
        .correlate(Account)
        .subquery()
    )
    oldest_unpaid_due_date = (
        select(func.max(lines.c.due_date))
        .where(lines.c.balance < 0, lines.c.running_total <= lines.c.balance)
        .scalar_subquery()
    )
    await session.execute(
        update(Account)
        .where(matches_any(Account.id, account_ids))
        .values(balance=balance, due_date=oldest_unpaid_due_date),
        execution_options={"synchronize_session": False},
    )


async def update_overdue_flags(session: AsyncSession, account_ids: Collection[UUID], now: dt.datetime) -> None:
    """Recompute `has_overdue_debt` of locked accounts, and block or unblock the internet where it changed."""
    is_overdue = func.coalesce(Account.due_date < to_account_date(now), false())
    changed_ids = list(
        await session.scalars(
            update(Account)
            .where(matches_any(Account.id, account_ids), Account.has_overdue_debt != is_overdue)
            .values(has_overdue_debt=~Account.has_overdue_debt)
            .returning(Account.id),
            execution_options={"synchronize_session": False},
        )
    )
    if changed_ids:
        await enforce_internet_state(session, changed_ids, now)
