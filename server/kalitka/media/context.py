from dataclasses import dataclass

from kalitka.clock import Clock
from kalitka.config import MediaSettings
from kalitka.database import SessionFactory
from kalitka.media.recording.storage import FootageStorage


@dataclass(frozen=True)
class MediaContext:
    """What every part of one media node shares."""

    settings: MediaSettings
    clock: Clock
    create_session: SessionFactory
    storage: FootageStorage
