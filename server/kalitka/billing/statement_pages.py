"""The statement response that residents and the operator share."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kalitka.billing.periods import add_months, get_month, parse_month
from kalitka.billing.schemas import StatementLineResponse, StatementMonthResponse, StatementResponse, YearMonth
from kalitka.billing.statement import get_account_date, load_statement
from kalitka.billing.subscriptions import ServiceCode
from kalitka.context import Context, DbSession
from kalitka.localization import RequestLanguage

PAGE_MONTH_COUNT = 6


@dataclass(frozen=True)
class StatementPageRequest:
    session: DbSession
    context: Context
    language: RequestLanguage
    cursor: YearMonth | None = None
    service: ServiceCode | None = None

    async def load_page(self, account_id: UUID) -> StatementResponse:
        if self.cursor:
            last_month = parse_month(self.cursor)
        else:
            last_month = get_month(await get_account_date(self.session, account_id, self.context.clock.now()))
        statement = await load_statement(self.session, account_id, last_month, PAGE_MONTH_COUNT)
        return StatementResponse(
            items=[
                StatementLineResponse.from_line(line, self.language)
                for month in statement.months
                for line in month.filter_lines(self.service)
            ],
            months=[
                StatementMonthResponse(
                    month=f"{month.month:%Y-%m}",
                    opening_balance=month.opening_balance,
                    closing_balance=month.closing_balance,
                )
                for month in statement.months
            ],
            next_cursor=f"{add_months(last_month, -PAGE_MONTH_COUNT):%Y-%m}" if statement.has_earlier_lines else None,
            email_enabled=self.context.gateways.mail is not None,
        )


RequestedStatementPage = Annotated[StatementPageRequest, Depends()]
