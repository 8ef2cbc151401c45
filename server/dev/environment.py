"""The addresses, directories and fault switches of one development stack."""

import secrets
from dataclasses import dataclass, field
from enum import StrEnum
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

LOOPBACK_ADDRESS = "127.0.0.1"
PROJECT_DIRECTORY = Path(__file__).parents[2]
MEDIA_NODE_NAME = "dev"


class Fault(StrEnum):
    PANEL_TIMEOUT = "panel_timeout"
    CAMERA_OFFLINE = "camera_offline"
    SMART_SOCKET_TIMEOUT = "smart_socket_timeout"
    SETTLEMENT_OFFLINE = "settlement_offline"
    LINE_DOWN = "line_down"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_", validate_by_name=True)

    database_url: str = Field(default="postgresql:///kalitka_dev", validation_alias="DATABASE_URL")
    host: str = LOOPBACK_ADDRESS
    # Added to every port, so that several stacks can run side by side.
    port_offset: int = 0


@dataclass(frozen=True)
class DevEnvironment:
    settings: DevSettings
    faults: set[Fault] = field(default_factory=set)

    def get_port(self, base_port: int) -> int:
        return base_port + self.settings.port_offset

    @property
    def api_url(self) -> str:
        return f"http://{self.settings.host}:{self.get_port(8000)}"

    @property
    def media_url(self) -> str:
        return f"http://{self.settings.host}:{self.get_port(8001)}"

    @property
    def preview_origins(self) -> list[str]:
        hosts = {self.settings.host, LOOPBACK_ADDRESS, "localhost"}
        return [f"http://{host}:{self.get_port(5173)}" for host in hosts]

    @property
    def data_directory(self) -> Path:
        return PROJECT_DIRECTORY / ".data" / str(make_url(self.settings.database_url).database)

    def load_secret_key(self) -> str:
        """Return a random key that persists with the data, so that sessions survive a restart."""
        path = self.data_directory / "secret-key"
        if not path.exists():
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_text(secrets.token_hex(32))
        return path.read_text()


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.dev_environment
    return environment


Environment = Annotated[DevEnvironment, Depends(get_environment)]
