from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.accounts.models import Address
from kalitka.database import Base, UuidPrimaryKey
from kalitka.media.models import Camera


class PanelVendor(StrEnum):
    BEWARD = "beward"
    HIKVISION = "hikvision"
    DAHUA = "dahua"
    AKUVOX = "akuvox"
    SOKOL = "sokol"
    TWO_N = "2n"


class RelayAuthScheme(StrEnum):
    NONE = "none"
    BASIC = "basic"
    DIGEST = "digest"


class IntercomEventType(StrEnum):
    CALL = "call"
    ANSWERED = "answered"
    MISSED = "missed"
    OPENED = "opened"
    # An opening whose outcome is unknown: its pulse is in progress, or its process was killed.
    UNCONFIRMED = "unconfirmed"


class OpenOutcome(StrEnum):
    PENDING = "pending"
    OPENED = "opened"
    TIMEOUT = "timeout"
    REFUSED = "refused"


class Panel(Base):
    """The device at a door. The operator chooses `id`, which is also the panel's SIP user name."""

    __tablename__ = "panels"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    vendor: Mapped[PanelVendor]
    # The camera's media node also holds the panel's calls.
    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id"))
    # Scheme, host and port, without a trailing slash.
    relay_url: Mapped[str]
    relay_number: Mapped[int] = mapped_column(default=1)
    relay_auth_scheme: Mapped[RelayAuthScheme]
    relay_username: Mapped[str]
    relay_password: Mapped[str]
    # The digest HA1 value, from `hash_sip_password`.
    sip_password_hash: Mapped[str]
    sip_registered_until: Mapped[datetime | None]

    camera: Mapped[Camera] = relationship(lazy="raise")


class Intercom(Base):
    """Links one panel to one flat."""

    __tablename__ = "intercoms"
    __table_args__ = (UniqueConstraint("panel_id", "dial_number"), UniqueConstraint("address_id", "panel_id"))

    id: Mapped[UuidPrimaryKey]
    address_id: Mapped[UUID] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"))
    panel_id: Mapped[str] = mapped_column(ForeignKey("panels.id", ondelete="CASCADE"))
    dial_number: Mapped[str]

    address: Mapped[Address] = relationship(lazy="raise")
    panel: Mapped[Panel] = relationship(lazy="raise")


class IntercomEvent(Base):
    __tablename__ = "intercom_events"
    __table_args__ = (Index(None, "intercom_id", "at", "id"),)

    id: Mapped[UuidPrimaryKey]
    intercom_id: Mapped[UUID] = mapped_column(ForeignKey("intercoms.id", ondelete="CASCADE"))
    type: Mapped[IntercomEventType]
    at: Mapped[datetime]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    guest_name: Mapped[str | None]
    call_id: Mapped[UUID | None] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"), index=True)


class OpenAttempt(Base):
    """One relay pulse, stored before it is sent so that a duplicate request shares its outcome."""

    __tablename__ = "open_attempts"

    id: Mapped[UuidPrimaryKey]
    intercom_id: Mapped[UUID] = mapped_column(ForeignKey("intercoms.id", ondelete="CASCADE"))
    opener_id: Mapped[UUID] = mapped_column(index=True)
    idempotency_key: Mapped[str | None]
    deadline_at: Mapped[datetime]
    outcome: Mapped[OpenOutcome]
    event_id: Mapped[UUID | None]
