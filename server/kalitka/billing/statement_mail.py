"""One month's statement as an email with a PDF."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from kalitka.billing.models import StatementLine
from kalitka.billing.periods import add_months
from kalitka.billing.statement import MonthStatement
from kalitka.billing.subscriptions import ServiceCode
from kalitka.billing.texts import STATEMENT_TEXTS, get_line_title
from kalitka.documents.formatting import format_date, format_money, format_month
from kalitka.documents.pdf import Document, DocumentRow, DocumentSection, render_pdf
from kalitka.gateways.mail import Mail, PdfAttachment
from kalitka.localization import Language


@dataclass(frozen=True)
class StatementPresenter:
    statement: MonthStatement
    service_code: ServiceCode | None
    contract_no: str
    today: date
    language: Language

    async def build_mail(self, recipient: str) -> Mail:
        content = await render_pdf(self.build_document())
        attachment = PdfAttachment(f"statement-{self.statement.month:%Y-%m}.pdf", content)
        return Mail(recipient, self._get_text("title"), self._get_text("mail"), [attachment])

    def build_document(self) -> Document:
        lines = self.statement.filter_lines(self.service_code)
        line_rows = [self._build_line_row(line) for line in lines] or [DocumentRow(self._get_text("no_lines"), "")]
        sections = [DocumentSection(self._build_total_rows(lines)), DocumentSection(line_rows, self._get_text("lines"))]
        return Document(self._get_text("title"), self._get_text("contract"), sections)

    def _build_total_rows(self, lines: list[StatementLine]) -> list[DocumentRow]:
        if self.service_code:
            total = sum((line.amount for line in lines), Decimal(0))
            return [DocumentRow(self._get_text("service_total"), format_money(total, self.language), is_total=True)]
        opening_balance = format_money(self.statement.opening_balance, self.language)
        closing_balance = format_money(self.statement.closing_balance, self.language)
        return [
            DocumentRow(self._get_text("opening_balance"), opening_balance),
            DocumentRow(self._get_text("closing_balance"), closing_balance, is_total=True),
        ]

    def _build_line_row(self, line: StatementLine) -> DocumentRow:
        amount = f"{'+' if line.amount > 0 else ''}{format_money(line.amount, self.language)}"
        caption = " · ".join(filter(None, [format_date(line.date, self.language), line.note]))
        return DocumentRow(get_line_title(line, self.language), amount, caption)

    def _get_text(self, key: str) -> str:
        last_day = min(self.today, add_months(self.statement.month, 1) - timedelta(days=1))
        return STATEMENT_TEXTS[self.language][key].format(
            month=format_month(self.statement.month, self.language),
            date=format_date(last_day, self.language),
            contract_no=self.contract_no,
        )
