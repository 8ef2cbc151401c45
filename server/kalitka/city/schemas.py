from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kalitka.schemas import ApiModel, ApiRequest, Timestamp

MAX_SSID_BYTES = 32


def check_ssid_length(ssid: str) -> str:
    if not 1 <= len(ssid.encode()) <= MAX_SSID_BYTES:
        raise ValueError(f"an SSID has 1 to {MAX_SSID_BYTES} bytes in UTF-8")
    return ssid


Ssid = Annotated[str, AfterValidator(check_ssid_length)]
# 8 to 63 printable ASCII characters, in which spaces are significant.
WpaPassphrase = Annotated[str, StringConstraints(strip_whitespace=False, pattern=r"^[ -~]{8,63}$")]


class ChannelResponse(ApiModel):
    id: UUID
    name: str
    category: str | None
    logo_url: str | None
    stream_url: str
    order: int


class CityCameraResponse(ApiModel):
    id: UUID
    district: str
    title: str
    stream_url: str


class CameraPreviewResponse(ApiModel):
    online: bool | None = Field(description="Null until the camera has been checked.")
    thumbnail_url: str | None
    refreshing: bool = Field(description="A check is under way: ask again in a few seconds.")


class WifiNetworkRequest(ApiRequest):
    ssid: Ssid
    password: WpaPassphrase | None = Field(description="The WPA2 passphrase, or null for an open network.")


class WifiNetworkResponse(ApiModel):
    ssid: str
    password: str | None


class HotspotResponse(ApiModel):
    id: UUID
    name: str
    ssid: str
    lat: float
    lon: float


class ParkingCountResponse(ApiModel):
    """`free` and `updatedAt` are null until the zone's first reading."""

    id: UUID
    free: int | None
    updated_at: datetime | None


class ParkingZoneResponse(ParkingCountResponse):
    city: str
    name: str
    polygon: list[tuple[float, float]] = Field(description="[lat, lon] vertices.")
    capacity: int


class ParkingReadingRequest(ApiRequest):
    city: str
    zone: str = Field(description="The zone's `code` in the imported GeoJSON.")
    free: int = Field(ge=0, strict=True)
    measured_at: Timestamp


class ParkingReadingResponse(ApiModel):
    applied: bool = Field(description="False if the zone already has a reading that is at least as recent.")
