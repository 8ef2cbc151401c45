import asyncio
import threading
from collections.abc import Callable

from kalitka.media.video import EncodedFrame

MAX_CACHED_FRAME_COUNT = 300

FrameListener = Callable[[EncodedFrame], None]


class GopCache:
    """The frames since the last keyframe, with which a new viewer gets a picture without waiting for the next."""

    def __init__(self, loop: asyncio.AbstractEventLoop) -> None:
        self._loop = loop
        self._lock = threading.Lock()
        self._frames: list[EncodedFrame] = []
        self._listeners: set[FrameListener] = set()

    def add_frame(self, frame: EncodedFrame) -> None:
        """Called in the ingest thread. Listeners run in the event loop."""
        with self._lock:
            if frame.is_keyframe:
                self._frames = [frame]
            elif 0 < len(self._frames) < MAX_CACHED_FRAME_COUNT:
                self._frames.append(frame)
            for listener in self._listeners:
                self._loop.call_soon_threadsafe(listener, frame)

    def get_frames(self) -> list[EncodedFrame]:
        with self._lock:
            return list(self._frames)

    def add_listener(self, listener: FrameListener) -> list[EncodedFrame]:
        """Return the cached frames; `listener` receives exactly the frames after them."""
        with self._lock:
            self._listeners.add(listener)
            return list(self._frames)

    def remove_listener(self, listener: FrameListener) -> None:
        with self._lock:
            self._listeners.discard(listener)
