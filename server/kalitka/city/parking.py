from datetime import datetime, timedelta

from fastapi import APIRouter, Response
from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.lookups import get_city
from kalitka.city.dependencies import ParkingCity
from kalitka.city.json_rows import render_rows_as_json
from kalitka.city.models import ParkingZone
from kalitka.city.schemas import (
    ParkingCountResponse,
    ParkingReadingRequest,
    ParkingReadingResponse,
    ParkingZoneResponse,
)
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError

# A reading from further ahead would never turn stale, and would outrank every correct reading until its time.
MAX_SENSOR_CLOCK_SKEW = timedelta(minutes=1)
COUNTS_QUERY = select(ParkingZone.id, ParkingZone.free, ParkingZone.updated_at)

router = APIRouter(tags=["city"])
operator_router = APIRouter(tags=["operator"])


@router.get("/parking/zones", response_model=list[ParkingZoneResponse])
async def list_parking_zones(city: ParkingCity, session: DbSession) -> Response:
    query = COUNTS_QUERY.add_columns(
        literal(city.name).label("city"), ParkingZone.name, ParkingZone.polygon, ParkingZone.capacity
    )
    return await render_rows_as_json(session, query.where(ParkingZone.city_id == city.id).order_by(ParkingZone.name))


@router.get("/parking/counts", response_model=list[ParkingCountResponse])
async def list_parking_counts(city: ParkingCity, session: DbSession) -> Response:
    """List the counts without the polygons, for polling while the map is open."""
    return await render_rows_as_json(session, COUNTS_QUERY.where(ParkingZone.city_id == city.id))


@operator_router.post("/parking/readings")
async def post_parking_reading(
    body: ParkingReadingRequest, session: DbSession, context: Context
) -> ParkingReadingResponse:
    is_applied = await record_reading(session, body, context.clock.now())
    await session.commit()
    return ParkingReadingResponse(applied=is_applied)


async def record_reading(session: AsyncSession, reading: ParkingReadingRequest, now: datetime) -> bool:
    """Store `reading` and return True, unless the zone has one that is at least as recent. The caller commits."""
    if reading.measured_at > now + MAX_SENSOR_CLOCK_SKEW:
        raise ValidationFailedError(
            f"measuredAt={reading.measured_at.isoformat()} is later than server_time={now.isoformat()}"
        )
    city = await get_city(session, reading.city)
    zone = await session.scalar(
        select(ParkingZone).where(ParkingZone.city_id == city.id, ParkingZone.code == reading.zone).with_for_update()
    )
    if zone is None:
        raise NotFoundError(f"city={city.name!r} has no zone={reading.zone!r}")
    if reading.free > zone.capacity:
        raise ValidationFailedError(f"free={reading.free} exceeds capacity={zone.capacity} of zone={zone.code!r}")
    if zone.updated_at and reading.measured_at <= zone.updated_at:
        return False
    zone.free, zone.updated_at = reading.free, reading.measured_at
    return True
