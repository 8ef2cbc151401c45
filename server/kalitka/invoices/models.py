from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.database import Base, UuidPrimaryKey


class SupplierKind(StrEnum):
    ELECTRICITY = "electricity"
    HEATING = "heating"
    WATER = "water"
    GAS = "gas"
    HOUSING = "housing"
    WASTE = "waste"
    OTHER = "other"


class Supplier(Base):
    __tablename__ = "suppliers"

    # The settlement system's service code: `#SERVICE` in a registry file and `prv_id` in an OSMP request.
    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[SupplierKind]


class UtilityAccount(Base):
    """Links a flat's account with one supplier to its contract with the provider."""

    __tablename__ = "utility_accounts"
    __table_args__ = (UniqueConstraint("supplier_code", "number"),)

    id: Mapped[UuidPrimaryKey]
    supplier_code: Mapped[str] = mapped_column(ForeignKey("suppliers.code"))
    number: Mapped[str]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)

    supplier: Mapped[Supplier] = relationship(lazy="raise")


class Invoice(Base):
    """A utility account's balance at `as_of`. What was paid since is computed from the payments, never stored."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("utility_account_id", "period"),
        Index("ix_invoices_current", "utility_account_id", unique=True, postgresql_where=text("is_current")),
    )

    id: Mapped[UuidPrimaryKey]
    utility_account_id: Mapped[UUID] = mapped_column(ForeignKey("utility_accounts.id", ondelete="CASCADE"))
    # YYYY-MM
    period: Mapped[str]
    # Negative after an overpayment.
    amount: Mapped[Decimal]
    as_of: Mapped[datetime]
    due_date: Mapped[date | None]
    # False once a newer period, whose balance includes this one's debt, has been imported.
    is_current: Mapped[bool] = mapped_column(default=True)

    utility_account: Mapped[UtilityAccount] = relationship(lazy="raise")
