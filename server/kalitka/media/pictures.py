"""JPEG pictures from encoded video. These functions block; call them in a thread."""

from collections import deque
from collections.abc import Sequence
from io import BytesIO

import av

from kalitka.media.video import EncodedFrame

SNAPSHOT_WIDTH = 1280
EVENT_SNAPSHOT_WIDTH = 720
THUMBNAIL_WIDTH = 480
JPEG_QUALITY = 80


def render_last_frame(frames: Sequence[EncodedFrame], max_width: int) -> bytes:
    """Decode `frames`, of which the first is a keyframe, and return the last picture."""
    decoder = av.CodecContext.create("h264", "r")
    last_picture: deque[av.VideoFrame] = deque(maxlen=1)
    for frame in frames:
        last_picture.extend(decoder.decode(av.Packet(frame.data)))
    last_picture.extend(decoder.decode(None))
    return encode_jpeg(last_picture[0], max_width)


def render_first_frame(mp4_data: bytes, max_width: int) -> bytes:
    # `options` applies only to FFmpeg's stream probe, which would decode the keyframe a second time.
    with av.open(BytesIO(mp4_data), "r", format="mp4", options={"skip_frame": "all"}) as container:
        return encode_jpeg(next(container.decode(video=0)), max_width)


def encode_jpeg(picture: av.VideoFrame, max_width: int) -> bytes:
    width = min(picture.width, max_width)
    output = BytesIO()
    picture.to_image(width=width, height=picture.height * width // picture.width).save(
        output, "JPEG", quality=JPEG_QUALITY
    )
    return output.getvalue()
