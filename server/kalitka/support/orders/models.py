from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.accounts.models import Account, Address, City, User
from kalitka.database import Base, UuidPrimaryKey
from kalitka.localization import Language


class OrderStatus(StrEnum):
    NEW = "new"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


class OrderIcon(StrEnum):
    ROUTER = "router"
    INTERCOM = "intercom"
    TV = "tv"
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    CLEANING = "cleaning"
    TOOLS = "tools"


class OrderType(Base):
    """An entry of the operator's catalogue. An inactive one keeps its orders and accepts no new ones."""

    __tablename__ = "order_types"

    code: Mapped[str] = mapped_column(primary_key=True)
    name_en: Mapped[str]
    name_ru: Mapped[str]
    icon: Mapped[OrderIcon]
    position: Mapped[int]
    is_active: Mapped[bool]

    def get_name(self, language: Language) -> str:
        return self.name_ru if language is Language.RUSSIAN else self.name_en


class ServiceOrder(Base):
    __tablename__ = "service_orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "account_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # What the resident and the agent call the order.
    number: Mapped[int] = mapped_column(Identity(start=1001))
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    # A copy of the address, which the contract may later lose.
    address_id: Mapped[UUID]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    street: Mapped[str]
    building: Mapped[str]
    flat: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    type_code: Mapped[str] = mapped_column(ForeignKey("order_types.code"))
    preferred_date: Mapped[date]
    scheduled_date: Mapped[date | None]
    comment: Mapped[str]
    status: Mapped[OrderStatus]
    # The language of the order's notifications.
    language: Mapped[Language]
    created_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]

    account: Mapped[Account] = relationship(lazy="raise")
    city: Mapped[City] = relationship(lazy="raise")
    user: Mapped[User | None] = relationship(lazy="raise")
    type: Mapped[OrderType] = relationship(lazy="raise")
    photos: Mapped[list["OrderPhoto"]] = relationship(lazy="raise", order_by="OrderPhoto.uploaded_at")

    def copy_address(self, address: Address) -> None:
        self.address_id, self.city_id = address.id, address.city_id
        self.street, self.building, self.flat = address.street, address.building, address.flat


class OrderPhoto(Base):
    """The row outlives its account and order, so that the clean-up job still finds the file."""

    __tablename__ = "order_photos"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_orders.id", ondelete="SET NULL"), index=True)
    uploaded_at: Mapped[datetime]
