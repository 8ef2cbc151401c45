from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey


class GuestPassStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"


class GuestPass(Base):
    """A link that opens one door. Deleting the row revokes it, as does deleting its creator's membership."""

    __tablename__ = "guest_passes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["creator_id", "account_id"], ["memberships.user_id", "memberships.account_id"], ondelete="CASCADE"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    token_hash: Mapped[str] = mapped_column(unique=True)
    intercom_id: Mapped[UUID] = mapped_column(ForeignKey("intercoms.id", ondelete="CASCADE"), index=True)
    account_id: Mapped[UUID]
    creator_id: Mapped[UUID] = mapped_column(index=True)
    guest_name: Mapped[str]
    is_single_use: Mapped[bool]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
    # All requests for a single-use pass send this key, so they share one relay pulse. A panel error replaces it.
    idempotency_key: Mapped[UUID] = mapped_column(default=uuid4)

    def get_status(self, now: datetime) -> GuestPassStatus:
        if self.is_single_use and self.last_used_at:
            return GuestPassStatus.USED
        return GuestPassStatus.ACTIVE if now < self.expires_at else GuestPassStatus.EXPIRED
