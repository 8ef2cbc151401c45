"""The billing calendar. A month is represented by its first day."""

import calendar
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import ColumnElement, Date, SQLColumnExpression, cast, func, text

from kalitka.accounts.service import ACCOUNT_TIME_ZONE
from kalitka.commands import load_settings

KOPECK = Decimal("0.01")


class BillingSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_BILLING_")

    due_day: int = Field(default=25, ge=1, le=28)


# Read on import, so that an invalid value stops the process at its start rather than at the first charge.
billing_settings = load_settings(BillingSettings)


def to_account_date(time: datetime | SQLColumnExpression[datetime | None]) -> ColumnElement[date]:
    return cast(func.timezone(ACCOUNT_TIME_ZONE, time), Date)


def to_month(day: ColumnElement[date]) -> ColumnElement[date]:
    return cast(func.date_trunc("month", day), Date)


def to_next_month(month: SQLColumnExpression[date | None]) -> ColumnElement[date]:
    return cast(month + text("interval '1 month'"), Date)


def parse_month(year_month: str) -> date:
    return date.fromisoformat(f"{year_month}-01")


def get_month(day: date) -> date:
    return day.replace(day=1)


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_due_date(posting_date: date) -> date:
    due_day = billing_settings.due_day
    return add_months(posting_date, 0 if posting_date.day <= due_day else 1).replace(day=due_day)


def prorate_fee(monthly_fee: Decimal, first_day: date) -> Decimal:
    """Return the part of `monthly_fee` for the days from `first_day` through the end of its month."""
    _, day_count = calendar.monthrange(first_day.year, first_day.month)
    return (monthly_fee * (day_count - first_day.day + 1) / day_count).quantize(KOPECK, ROUND_HALF_UP)
