from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.database import Base, UuidPrimaryKey


class Role(StrEnum):
    HOLDER = "holder"
    MEMBER = "member"


class City(Base):
    __tablename__ = "cities"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]
    parking_enabled: Mapped[bool] = mapped_column(default=False)


class Account(Base):
    """A contract with the provider."""

    __tablename__ = "accounts"

    id: Mapped[UuidPrimaryKey]
    contract_no: Mapped[str]
    # `contract_no` without separators or case, by which typed numbers are looked up.
    contract_key: Mapped[str] = mapped_column(unique=True)
    holder_phone: Mapped[str] = mapped_column(index=True)
    holder_name: Mapped[str]
    balance: Mapped[Decimal] = mapped_column(default=Decimal(0))
    due_date: Mapped[date | None]
    has_overdue_debt: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    @property
    def due_amount(self) -> Decimal:
        return -self.balance if self.balance < 0 else Decimal(0)


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (UniqueConstraint("account_id", "city_id", "street", "building", "flat"),)

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    street: Mapped[str]
    building: Mapped[str]
    flat: Mapped[str]

    account: Mapped[Account] = relationship(lazy="raise")
    city: Mapped[City] = relationship(lazy="raise")


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]


class Membership(Base):
    """Grants a user an account. Deleting the row ends all of that access."""

    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    restricted_billing: Mapped[bool]
    created_at: Mapped[datetime]
