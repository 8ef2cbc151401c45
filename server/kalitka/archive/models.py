from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer
from sqlalchemy.orm import Mapped, mapped_column

from kalitka.database import Base


class Recording(Base):
    """One fMP4 file of about a minute: an initialization section, then one segment per keyframe interval."""

    __tablename__ = "recordings"

    camera_id: Mapped[UUID] = mapped_column(ForeignKey("cameras.id", ondelete="CASCADE"), primary_key=True)
    # Has millisecond precision, because it also names the file.
    started_at: Mapped[datetime] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime]
    # Shared by consecutive files with continuous timestamps and constant codec parameters.
    continuous_range_id: Mapped[UUID]
    init_size_bytes: Mapped[int]
    segment_duration_ticks: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    segment_sizes_bytes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
