"""Settings that the operator gives through environment variables."""

import re
from pathlib import Path
from typing import Annotated

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_phone_region(region: str) -> str:
    if region not in SUPPORTED_REGIONS:
        raise ValueError(f"region={region!r} is not an upper-case ISO 3166-1 alpha-2 code")
    return region


def validate_bind_address(address: str) -> str:
    if address == "0.0.0.0":
        raise ValueError("address must belong to one interface, because it is sent to panels and phones")
    return address


def normalize_dial_string(text: str) -> str:
    """Keep the national prefix as it is written, because toll-free and short numbers have no E.164 form to dial."""
    dial_string = re.sub(r"[\s()-]", "", text)
    if not re.fullmatch(r"\+?[0-9]{3,15}", dial_string):
        raise ValueError(f"number={text!r} must be 3 to 15 digits, optionally after a plus sign")
    return dial_string


PhoneRegion = Annotated[str, AfterValidator(validate_phone_region)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_", validate_by_name=True, hide_input_in_errors=True)

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Settings of both the API and the media node."""

    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []


class ApiSettings(Settings):
    public_url: Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
    upload_directory: Path = Path("uploads")
    # The first region also interprets numbers that are typed without a country code.
    phone_regions: list[PhoneRegion] = Field(default=["RU"], min_length=1)
    support_phone: Annotated[str, AfterValidator(normalize_dial_string)] | None = None
    hourly_codes_per_phone: int = 10
    hourly_codes_per_client_address: int = 60


class MediaSettings(Settings):
    media_node_name: str
    media_bind_address: Annotated[str, AfterValidator(validate_bind_address)]
    media_public_address: str | None = None
    extra_ice_addresses: list[str] = []
    sip_port: int = 5060
    recording_directory: Path = Path("recordings")
    min_free_disk_bytes: int = 5 * 1024**3

    @property
    def advertised_address(self) -> str:
        return self.media_public_address or self.media_bind_address
