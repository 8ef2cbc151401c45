"""Sets the time of day at one flat, through a time zone of its own. The clock and the other flats are unaffected."""

import struct
import zoneinfo
from datetime import timedelta
from pathlib import Path

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment, Environment
from dev.feature import DevContext, DevFeature
from dev.flats import CITY_NAME
from kalitka.accounts.models import Address
from kalitka.backoffice.lookups import get_open_account
from kalitka.backoffice.provisioning.cities import recompute_internet_schedules, save_city
from kalitka.context import Context, DbSession
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.schemas import ApiModel, ApiRequest

SECONDS_PER_DAY = 24 * 60 * 60

router = APIRouter()


class TimeZoneRequest(ApiRequest):
    utc_offset_seconds: int = Field(gt=-SECONDS_PER_DAY, lt=SECONDS_PER_DAY)


class TimeZoneName(ApiModel):
    time_zone: zoneinfo.ZoneInfo


def get_zone_directory(environment: DevEnvironment) -> Path:
    return environment.data_directory / "zoneinfo"


def format_zone_name(utc_offset_seconds: int) -> str:
    """Return a POSIX zone name, from which PostgreSQL reads the offset. POSIX offsets are positive to the west."""
    sign = "-" if utc_offset_seconds > 0 else "+"
    return f"DEV{sign}{timedelta(seconds=abs(utc_offset_seconds))}"


def encode_zone_file(utc_offset_seconds: int) -> bytes:
    """Return a version 1 TZif file with no transitions and one local time type."""
    abbreviation = b"DEV\0"
    header = struct.pack(">4s16x6I", b"TZif", 0, 0, 0, 0, 1, len(abbreviation))
    return header + struct.pack(">i2x", utc_offset_seconds) + abbreviation


async def register_zone_directory(_session: AsyncSession, context: DevContext) -> None:
    zoneinfo.reset_tzpath([*zoneinfo.TZPATH, get_zone_directory(context.environment)])


@router.post("/time-zones")
async def create_time_zone(body: TimeZoneRequest, environment: Environment) -> TimeZoneName:
    path = get_zone_directory(environment) / format_zone_name(body.utc_offset_seconds)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(encode_zone_file(body.utc_offset_seconds))
    return TimeZoneName(time_zone=zoneinfo.ZoneInfo(path.name))


@router.put("/accounts/{contract_no}/time-zone", status_code=204)
async def set_account_time_zone(contract_no: str, body: TimeZoneName, session: DbSession, context: Context) -> None:
    """Move the account to a city of its own."""
    now = context.clock.now()
    account = await get_open_account(session, contract_no)
    city = await save_city(session, f"{CITY_NAME} {contract_no}", body.time_zone.key, now)
    await session.execute(update(Address).where(Address.account_id == account.id).values(city_id=city.id))
    await recompute_internet_schedules(session, city, now)
    await publish_to_accounts(session, [account.id], AccessChangedEvent())
    await session.commit()


local_time_dev_feature = DevFeature(seed_city=register_zone_directory, control_routers=[router])
