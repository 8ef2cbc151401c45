from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base


class StaffMember(Base):
    __tablename__ = "staff_members"

    login: Mapped[str] = mapped_column(primary_key=True)
    # Residents see it above the agent's messages.
    name: Mapped[str]
    password_hash: Mapped[str]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    login: Mapped[str] = mapped_column(ForeignKey("staff_members.login", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
