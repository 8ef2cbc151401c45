from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.accounts.models import City
from kalitka.database import Base, UuidPrimaryKey


class BlockReason(StrEnum):
    NONE = "none"
    SCHEDULE = "schedule"
    MANUAL = "manual"
    DEBT = "debt"
    # The internet service is disconnected, or the contract is closed.
    NO_SERVICE = "no_service"


class LineState(StrEnum):
    UP = "up"
    DOWN = "down"


class RouterState(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    # The ACS did not answer, or has not been asked yet.
    UNKNOWN = "unknown"
    # The router is not registered in the ACS.
    UNMONITORED = "unmonitored"


class InternetControl(Base):
    """What the household chose for its internet, and the result that was last enforced."""

    __tablename__ = "internet_controls"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    # The enabled rules, merged into `WeeklyBlock` pairs.
    weekly_blocks: Mapped[list[list[int]]] = mapped_column(JSONB, server_default="[]")
    schedule_revision: Mapped[int] = mapped_column(server_default="0")
    is_manually_blocked: Mapped[bool] = mapped_column(server_default="false")
    override_until: Mapped[datetime | None]
    enforced_reason: Mapped[BlockReason] = mapped_column(server_default=BlockReason.NONE.value)
    next_transition_at: Mapped[datetime | None] = mapped_column(index=True)


class ScheduleRule(Base):
    __tablename__ = "schedule_rules"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("internet_controls.account_id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start: Mapped[time]
    end: Mapped[time]
    enabled: Mapped[bool]


class Line(Base):
    """An account's connection, as the operator's RADIUS server, access server (NAS) and ACS identify it."""

    __tablename__ = "lines"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    radius_username: Mapped[str] = mapped_column(unique=True)
    nas_address: Mapped[str]
    acs_device_id: Mapped[str | None]
    tier_mbps: Mapped[int]
    # Reported by the operator's monitoring.
    reported_state: Mapped[LineState] = mapped_column(server_default=LineState.UP.value)
    router_state: Mapped[RouterState] = mapped_column(server_default=RouterState.UNKNOWN.value)
    # When the router answered the latest check, if it did.
    router_answered_at: Mapped[datetime | None]


class PendingDisconnect(Base):
    """A RADIUS Disconnect that the NAS has not acknowledged."""

    __tablename__ = "pending_disconnects"

    # Each change replaces the id, so that the acknowledgement of an earlier request cannot delete a later one.
    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("lines.account_id", ondelete="CASCADE"), unique=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")


class Outage(Base):
    """Covers one building, or the whole city when `street` and `building` are null."""

    __tablename__ = "outages"

    id: Mapped[UuidPrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id", ondelete="CASCADE"))
    street: Mapped[str | None]
    building: Mapped[str | None]
    # The start of `FlatLocation.key` of each covered flat, however its address is spelled.
    flat_key_prefix: Mapped[str]
    text: Mapped[str]
    eta_at: Mapped[datetime | None]
    started_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)

    city: Mapped[City] = relationship(lazy="raise")
