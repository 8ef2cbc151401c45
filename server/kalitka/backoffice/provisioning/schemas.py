from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from kalitka.accounts.schemas import AccountResponse, AddressResponse
from kalitka.backoffice.provisioning.fields import AddressNumber, BaseUrl, Identifier, Name, RtspUrl, TimeZone
from kalitka.backoffice.provisioning.locations import parse_flat_list
from kalitka.billing.subscriptions import ServiceCode
from kalitka.intercoms.models import PanelVendor, RelayAuthScheme
from kalitka.media.models import CameraStatus
from kalitka.schemas import ApiModel, ApiRequest, Money

MIN_START_DATE = date(1990, 1, 1)


class SaveCityRequest(ApiRequest):
    time_zone: TimeZone
    parking_enabled: bool | None = None


class OperatorCityResponse(ApiModel):
    name: str
    time_zone: str
    parking_enabled: bool


class SaveMediaNodeRequest(ApiRequest):
    public_url: BaseUrl


class MediaNodeResponse(ApiModel):
    name: str
    public_url: str


class BuildingRequest(ApiRequest):
    city: Name
    street: Name
    building: AddressNumber = Field(min_length=1)


class AccountAddressRequest(BuildingRequest):
    flat: AddressNumber = ""


class SaveAccountRequest(ApiRequest):
    """`services` only adds, and `openingBalance` applies only to a new contract."""

    holder_phone: str = Field(max_length=40)
    holder_name: Name | None = None
    start_date: Annotated[date, Field(ge=MIN_START_DATE)] | None = None
    addresses: list[AccountAddressRequest] = Field(min_length=1, max_length=100)
    services: frozenset[ServiceCode]
    internet_tariff: Name | None = None
    opening_balance: Money = Decimal(0)


class AccountDoorResponse(ApiModel):
    address_id: UUID
    panel_id: str
    dial_number: str


class OperatorAccountResponse(AccountResponse):
    holder_phone: str
    holder_name: str
    started_at: datetime
    addresses: list[AddressResponse] = []
    doors: list[AccountDoorResponse] = []


class SavePanelRequest(ApiRequest):
    name: Name
    vendor: PanelVendor
    media_node: Identifier
    rtsp_url: RtspUrl = Field(repr=False)
    archive_days: int = Field(default=7, ge=0, le=365)
    relay_url: BaseUrl
    relay_number: int = Field(default=1, ge=1, le=16)
    relay_auth: RelayAuthScheme
    relay_username: str = Field(default="", max_length=100)
    relay_password: str = Field(default="", max_length=100, repr=False)
    sip_password: str = Field(min_length=8, max_length=100, repr=False)

    @model_validator(mode="after")
    def require_relay_login(self) -> Self:
        if self.relay_auth is not RelayAuthScheme.NONE and not (self.relay_username and self.relay_password):
            raise ValueError(f"relay_auth={self.relay_auth} requires relay_username and relay_password")
        return self


class PanelCameraResponse(ApiModel):
    id: UUID
    media_node_name: str
    archive_days: int
    status: CameraStatus


class PanelResponse(ApiModel):
    """Omits both passwords and the RTSP URL, which holds the camera's password."""

    id: str
    name: str
    vendor: PanelVendor
    relay_url: str
    relay_number: int
    relay_auth_scheme: RelayAuthScheme = Field(serialization_alias="relayAuth")
    relay_username: str
    sip_registered_until: datetime | None
    camera: PanelCameraResponse


class PanelBuildingRequest(BuildingRequest):
    flats: str = Field(max_length=20_000, examples=["1-36, 40, 12А=112"])
    dial_prefix: str = Field(default="", pattern=r"^[0-9A-Za-z#*]{0,10}$")

    @field_validator("flats")
    @classmethod
    def validate_flat_list(cls, text: str) -> str:
        parse_flat_list(text)
        return text


class SavePanelFlatsRequest(ApiRequest):
    buildings: list[PanelBuildingRequest] = Field(max_length=20)


class PanelFlatResponse(ApiModel):
    city: str
    street: str
    building: str
    flat: str
    dial_number: str
    # The contract that the dial number rings.
    contract_no: str | None
