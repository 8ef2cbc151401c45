"""Reads an account's lines by month."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import Account
from kalitka.billing.models import StatementLine
from kalitka.billing.periods import add_months, get_month, to_account_date
from kalitka.billing.subscriptions import ServiceCode


@dataclass(frozen=True)
class MonthStatement:
    month: date
    # Newest first.
    lines: list[StatementLine]
    opening_balance: Decimal
    closing_balance: Decimal

    def filter_lines(self, service_code: ServiceCode | None) -> list[StatementLine]:
        return [line for line in self.lines if service_code in (None, line.service_code)]


@dataclass(frozen=True)
class Statement:
    # Newest first.
    months: list[MonthStatement]
    has_earlier_lines: bool


async def get_account_date(session: AsyncSession, account_id: UUID, now: datetime) -> date:
    return (await session.scalars(select(to_account_date(now)).where(Account.id == account_id))).one()


async def load_statement(session: AsyncSession, account_id: UUID, last_month: date, month_count: int) -> Statement:
    first_month = add_months(last_month, 1 - month_count)
    is_own_line = StatementLine.account_id == account_id
    earlier_total = await session.scalar(
        select(func.sum(StatementLine.amount)).where(is_own_line, StatementLine.date < first_month)
    )
    result = await session.scalars(
        select(StatementLine)
        .options(joinedload(StatementLine.tariff))
        .where(is_own_line, StatementLine.date >= first_month, StatementLine.date < add_months(last_month, 1))
        .order_by(StatementLine.date.desc(), StatementLine.created_at.desc(), StatementLine.amount)
    )
    lines = result.all()

    months: list[MonthStatement] = []
    balance = earlier_total or Decimal(0)
    for month_index in range(month_count):
        month = add_months(first_month, month_index)
        month_lines = [line for line in lines if get_month(line.date) == month]
        closing_balance = balance + sum(line.amount for line in month_lines)
        months.insert(0, MonthStatement(month, month_lines, balance, closing_balance))
        balance = closing_balance
    return Statement(months, has_earlier_lines=earlier_total is not None)
