import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.billing.subscriptions import ServiceCode
from kalitka.database import Base
from kalitka.localization import Language


class LineType(StrEnum):
    FEE = "fee"
    TOP_UP = "top_up"
    REFUND = "refund"
    EXTERNAL_PAYMENT = "external_payment"
    ADJUSTMENT = "adjustment"
    OPENING_BALANCE = "opening_balance"


class Tariff(Base):
    """A name and a monthly fee under which a service is sold."""

    __tablename__ = "tariffs"
    __table_args__ = (
        UniqueConstraint("code", "id"),
        Index(None, "code", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[ServiceCode]
    name_en: Mapped[str]
    name_ru: Mapped[str]
    monthly_fee: Mapped[Decimal]
    # Applies to every account that has not been assigned another tariff of this service.
    is_default: Mapped[bool]

    def get_name(self, language: Language) -> str:
        return self.name_ru if language is Language.RUSSIAN else self.name_en


class StatementLine(Base):
    """An immutable change of an account's balance. Only `ledger.post_entries` writes it."""

    __tablename__ = "statement_lines"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    type: Mapped[LineType] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    # Positive for a credit, negative for a charge.
    amount: Mapped[Decimal]
    # `date` and `due_date` are in the account's time zone.
    date: Mapped[dt.date]
    due_date: Mapped[dt.date | None]
    tariff_id: Mapped[str | None] = mapped_column(ForeignKey("tariffs.id"))
    note: Mapped[str | None]
    created_at: Mapped[dt.datetime]

    tariff: Mapped[Tariff | None] = relationship(lazy="raise")

    @property
    def service_code(self) -> ServiceCode | None:
        return self.tariff.code if self.tariff else None
