"""Settings that the operator gives through environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_", validate_by_name=True, hide_input_in_errors=True)

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Settings of both the API and the media node."""

    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []


class ApiSettings(Settings):
    public_url: str
    upload_directory: Path = Path("uploads")
    # The first region also interprets numbers that are typed without a country code.
    phone_regions: list[str] = Field(default=["RU"], min_length=1)
    hourly_codes_per_phone: int = 10
    hourly_codes_per_client_address: int = 60


class MediaSettings(Settings):
    media_node_name: str
    media_bind_address: str
    media_public_address: str | None = None
    extra_ice_addresses: list[str] = []
    sip_port: int = 5060
    recording_directory: Path = Path("recordings")
    min_free_disk_bytes: int = 5 * 1024**3

    @property
    def advertised_address(self) -> str:
        return self.media_public_address or self.media_bind_address
