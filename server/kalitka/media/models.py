from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.database import Base, UuidPrimaryKey


class CameraStatus(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    UNSUPPORTED_CODEC = "unsupported_codec"


class MediaNode(Base):
    __tablename__ = "media_nodes"

    name: Mapped[str] = mapped_column(primary_key=True)
    public_url: Mapped[str]


class Camera(Base):
    """An RTSP source that one media node ingests."""

    __tablename__ = "cameras"

    id: Mapped[UuidPrimaryKey]
    media_node_name: Mapped[str] = mapped_column(ForeignKey("media_nodes.name"), index=True)
    rtsp_url: Mapped[str]
    # 0 serves live video without recording.
    archive_days: Mapped[int]

    # The media node writes these from what it observes.
    status: Mapped[CameraStatus] = mapped_column(default=CameraStatus.OFFLINE)
    codec_name: Mapped[str | None]
    has_b_frames: Mapped[bool] = mapped_column(default=False)
    keyframe_interval_seconds: Mapped[float | None]

    media_node: Mapped[MediaNode] = relationship(lazy="raise")
