"""Signed addresses of a camera's streams and pictures."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr

from kalitka.clock import to_epoch_ms
from kalitka.media.models import Camera
from kalitka.tokens import SignedToken

# Counted from the start of the hour, so that addresses are stable for an hour and phones can cache pictures.
TOKEN_LIFETIME = timedelta(hours=2)
SNAPSHOT_REFRESH_SECONDS = 10


class MediaToken(SignedToken):
    audience = "media"

    device_id: UUID
    camera_id: UUID
    # None for a camera that every resident may watch; such a token grants no archive.
    intercom_id: UUID | None


class MediaUrls:
    def __init__(
        self, camera: Camera, device_id: UUID, intercom_id: UUID | None, secret_key: SecretStr, now: datetime
    ) -> None:
        token = MediaToken(device_id=device_id, camera_id=camera.id, intercom_id=intercom_id)
        expires_at = now.replace(minute=0, second=0, microsecond=0) + TOKEN_LIFETIME
        self._base_url = f"{camera.media_node.public_url}/media/{token.sign(secret_key, expires_at)}"
        snapshot_version = int(now.timestamp()) // SNAPSHOT_REFRESH_SECONDS
        self.live_url = f"{self._base_url}/live.m3u8"
        self.snapshot_url = f"{self._base_url}/snapshot.jpg?version={snapshot_version}"
        self.thumbnail_url = f"{self._base_url}/thumbnail.jpg"
        self.clip_url = f"{self._base_url}/clip.mp4"

    def get_event_snapshot_url(self, at: datetime) -> str:
        return f"{self._base_url}/event.jpg?at={to_epoch_ms(at)}"

    def get_archive_playlist_url(self, start: datetime, end: datetime) -> str:
        return f"{self._base_url}/archive.m3u8?start={to_epoch_ms(start)}&end={to_epoch_ms(end)}"
