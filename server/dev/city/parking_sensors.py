"""Cars arrive and leave in every sample zone but one, whose sensor has stopped reporting."""

import asyncio
import random
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.feature import DevContext
from kalitka.city.models import ParkingZone

READING_INTERVAL_SECONDS = 5
STALE_ZONE_CODE = "122872075"
STALE_READING_AGE = timedelta(minutes=26)
# Each zone's count varies around one of these fractions of its capacity.
TYPICAL_FREE_FRACTIONS = (0.6, 0.45, 0.1, 0.7, 0, 0.4)


async def update_counts(session: AsyncSession, now: datetime) -> None:
    for index, zone in enumerate(await session.scalars(select(ParkingZone).order_by(ParkingZone.code))):
        if zone.code == STALE_ZONE_CODE:
            zone.free, zone.updated_at = zone.capacity // 3, zone.updated_at or now - STALE_READING_AGE
            continue
        typical_count = round(zone.capacity * TYPICAL_FREE_FRACTIONS[index % len(TYPICAL_FREE_FRACTIONS)])
        zone.free, zone.updated_at = min(max(typical_count + random.randint(-1, 1), 0), zone.capacity), now


async def run_parking_sensors(context: DevContext) -> None:
    while True:
        await asyncio.sleep(READING_INTERVAL_SECONDS)
        async with context.app.create_session.begin() as session:
            await update_counts(session, context.app.clock.now())
