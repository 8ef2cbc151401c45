from fastapi import Response

# A picture's address changes with its contents, so the phone can show its cached copy offline.
PICTURE_CACHE_HEADERS = {"Cache-Control": "private, max-age=604800, immutable"}


class PlaylistResponse(Response):
    media_type = "application/vnd.apple.mpegurl"


class Mp4Response(Response):
    media_type = "video/mp4"


class JpegResponse(Response):
    media_type = "image/jpeg"
