from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey


class SmartSocket(Base):
    __tablename__ = "smart_sockets"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # Tasmota's `Topic` setting.
    topic: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Only the device's own reports set these three. `powered` is null until the first one.
    is_online: Mapped[bool] = mapped_column(default=False)
    powered: Mapped[bool | None]
    last_changed_at: Mapped[datetime | None]
    # The command that awaits the device's confirmation.
    pending_powered: Mapped[bool | None]
    pending_until: Mapped[datetime | None] = mapped_column(index=True)
    command_timed_out: Mapped[bool] = mapped_column(default=False)
