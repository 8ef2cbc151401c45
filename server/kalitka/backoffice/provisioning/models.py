from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base


class PanelFlat(Base):
    """A flat that a panel serves, with or without a contract."""

    __tablename__ = "panel_flats"
    __table_args__ = (UniqueConstraint("panel_id", "dial_number"),)

    # `FlatLocation.key`.
    flat_key: Mapped[str] = mapped_column(primary_key=True)
    panel_id: Mapped[str] = mapped_column(ForeignKey("panels.id", ondelete="CASCADE"), primary_key=True)
    dial_number: Mapped[str]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    street: Mapped[str]
    building: Mapped[str]
    flat: Mapped[str]


class Occupancy(Base):
    """Indexes an address of an open contract by its flat. Joined with `PanelFlat`, it gives the `Intercom` rows."""

    __tablename__ = "occupancies"
    # With this operator class, the index also finds a building's flats by the prefix of their keys.
    __table_args__ = (Index("ix_occupancies_flat_key", "flat_key", postgresql_ops={"flat_key": "text_pattern_ops"}),)

    address_id: Mapped[UUID] = mapped_column(ForeignKey("addresses.id", ondelete="CASCADE"), primary_key=True)
    flat_key: Mapped[str]
