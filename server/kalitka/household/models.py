from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey


class Invitation(Base):
    """An offer to join an account. It is deleted with the inviter's membership."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("account_id", "phone"),
        ForeignKeyConstraint(
            ["inviter_id", "account_id"], ["memberships.user_id", "memberships.account_id"], ondelete="CASCADE"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID]
    inviter_id: Mapped[UUID]
    phone: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
