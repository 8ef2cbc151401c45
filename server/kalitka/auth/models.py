from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey


class DeviceSession(Base):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    selected_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    device_name: Mapped[str]
    created_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
    notify_calls: Mapped[bool] = mapped_column(default=True)
    notify_missed_calls: Mapped[bool] = mapped_column(default=True)
    notify_payments: Mapped[bool] = mapped_column(default=True)
    notify_support: Mapped[bool] = mapped_column(default=True)


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    destination: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class VerificationFailure(Base):
    """Consecutive wrong codes for one destination, across all of its codes."""

    __tablename__ = "verification_failures"

    destination: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
