from fastapi import Response
from fastapi.responses import FileResponse

# A picture's address changes with its contents, so the phone can show its cached copy offline.
PICTURE_CACHE_HEADERS = {"Cache-Control": "private, max-age=604800, immutable"}


class PlaylistResponse(Response):
    media_type = "application/vnd.apple.mpegurl"


class Mp4Response(Response):
    media_type = "video/mp4"


class Mp4FileResponse(FileResponse):
    # Each chunk is a separate call in a worker thread; this size holds a whole segment.
    chunk_size = 1024 * 1024


class JpegResponse(Response):
    media_type = "image/jpeg"
