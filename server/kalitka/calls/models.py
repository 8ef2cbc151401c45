from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base, UuidPrimaryKey


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"
    MISSED = "missed"


class CallEndReason(StrEnum):
    DOOR_OPENED = "door_opened"
    DECLINED = "declined"
    RESIDENT_ENDED = "resident_ended"
    VISITOR_ENDED = "visitor_ended"
    TIMEOUT = "timeout"
    INTERRUPTED = "interrupted"


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (Index("ix_calls_unfinished", "intercom_id", postgresql_where=text("ended_at IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    intercom_id: Mapped[UUID] = mapped_column(ForeignKey("intercoms.id", ondelete="CASCADE"), index=True)
    state: Mapped[CallState]
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    answered_device_id: Mapped[UUID | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]
    # Set for a test call, which rings only this device, has no SIP dialog and writes no events.
    test_device_id: Mapped[UUID | None]
    missed_heartbeat_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def talk_seconds(self) -> int | None:
        if self.answered_at is None or self.ended_at is None:
            return None
        return round((self.ended_at - self.answered_at).total_seconds())


class CallDelivery(Base):
    """A phone that received a call. A phone that is switched off has no row, so it does not count as ringing."""

    __tablename__ = "call_deliveries"

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_declined: Mapped[bool] = mapped_column(default=False)
