"""Which services an account has. Other features check their service through this module."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    Exists,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SQLColumnExpression,
    exists,
    func,
    select,
    text,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base
from kalitka.errors import AppError


class ServiceCode(StrEnum):
    INTERNET = "internet"
    TV = "tv"
    INTERCOM = "intercom"
    SOCKET = "socket"
    PARKING = "parking"
    WIFI = "wifi"


class ServiceState(StrEnum):
    AVAILABLE = "available"
    ACTIVE = "active"
    PENDING_ON = "pending_on"
    PENDING_OFF = "pending_off"


USABLE_SERVICE_STATES = (ServiceState.ACTIVE, ServiceState.PENDING_OFF)
# Literal SQL, because PostgreSQL does not match a partial index against bound parameters.
IS_PENDING = text("state IN ('pending_on', 'pending_off')")


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (
        ForeignKeyConstraint(["code", "tariff_id"], ["tariffs.code", "tariffs.id"]),
        Index("ix_subscriptions_pending", "account_id", postgresql_where=IS_PENDING),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    code: Mapped[ServiceCode] = mapped_column(primary_key=True)
    state: Mapped[ServiceState]
    changed_at: Mapped[datetime]
    # None selects the default tariff of the service.
    tariff_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The last month that billing has processed, and whether its fee was charged. An imported row leaves both at
    # their defaults, which mean that the opening balance covers the month of `created_at`.
    billed_month: Mapped[date | None] = mapped_column(index=True)
    is_month_charged: Mapped[bool] = mapped_column(server_default=true())


class ServiceRequiredError(AppError):
    status_code = 403
    code = "service_required"


def has_service(account_id: UUID | SQLColumnExpression[UUID], code: ServiceCode) -> Exists:
    return exists().where(
        Subscription.account_id == account_id, Subscription.code == code, Subscription.state.in_(USABLE_SERVICE_STATES)
    )


async def require_service(session: AsyncSession, account_id: UUID, code: ServiceCode) -> None:
    if not await session.scalar(select(has_service(account_id, code))):
        raise ServiceRequiredError(f"account_id={account_id} has no service with code={code}", {"service": code})
