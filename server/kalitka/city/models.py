from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.database import Base, UuidPrimaryKey
from kalitka.media.models import Camera


class Channel(Base):
    __tablename__ = "channels"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    category: Mapped[str | None]
    logo_url: Mapped[str | None]
    stream_url: Mapped[str]
    order: Mapped[int]


class CityCamera(Base):
    """A street camera: either an HLS address that phones play directly, or an RTSP source on a media node."""

    __tablename__ = "city_cameras"
    __table_args__ = (
        UniqueConstraint("city_id", "district", "title"),
        CheckConstraint("(hls_url IS NULL) <> (rtsp_camera_id IS NULL)", name="one_source"),
    )

    id: Mapped[UuidPrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id", ondelete="CASCADE"))
    district: Mapped[str]
    title: Mapped[str]
    hls_url: Mapped[str | None]
    rtsp_camera_id: Mapped[UUID | None] = mapped_column(ForeignKey("cameras.id"), unique=True)

    rtsp_camera: Mapped[Camera | None] = relationship(lazy="raise", cascade="all, delete-orphan", single_parent=True)


class HlsProbe(Base):
    """The latest attempt to read a frame from an HLS camera."""

    __tablename__ = "hls_probes"

    camera_id: Mapped[UUID] = mapped_column(ForeignKey("city_cameras.id", ondelete="CASCADE"), primary_key=True)
    # Set while a viewer waits for the next attempt.
    requested_at: Mapped[datetime | None] = mapped_column(index=True)
    finished_at: Mapped[datetime | None]
    is_online: Mapped[bool | None]
    # The latest frame, which outlives a failed attempt.
    frame_pts: Mapped[int | None] = mapped_column(BigInteger)
    thumbnail: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    thumbnail_at: Mapped[datetime | None]


class WifiNetwork(Base):
    __tablename__ = "wifi_networks"

    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id", ondelete="CASCADE"), primary_key=True)
    ssid: Mapped[str]
    # None for an open network.
    password: Mapped[str | None]


class Hotspot(Base):
    __tablename__ = "hotspots"

    id: Mapped[UuidPrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    ssid: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class ParkingZone(Base):
    __tablename__ = "parking_zones"
    __table_args__ = (
        UniqueConstraint("city_id", "code"),
        CheckConstraint("free BETWEEN 0 AND capacity", name="free_within_capacity"),
    )

    id: Mapped[UuidPrimaryKey]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id", ondelete="CASCADE"))
    # The operator's identifier, by which sensors name the zone.
    code: Mapped[str]
    name: Mapped[str]
    # [lat, lon] vertices; the first is not repeated at the end.
    polygon: Mapped[list[list[float]]] = mapped_column(JSONB)
    capacity: Mapped[int]
    # Both are None until the first reading.
    free: Mapped[int | None]
    updated_at: Mapped[datetime | None]
