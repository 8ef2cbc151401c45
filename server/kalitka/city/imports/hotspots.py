from typing import Annotated

from pydantic import Field
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.fields import FloatCell
from kalitka.backoffice.imports.job import ImportJob
from kalitka.city.imports.city_rows import CityRow, read_rows_by_city
from kalitka.city.models import Hotspot
from kalitka.city.schemas import Ssid


class HotspotRow(CityRow):
    column_titles = {
        "city": ["город"],
        "name": ["title", "название"],
        "ssid": ["network", "сеть"],
        "lat": ["latitude", "широта"],
        "lon": ["lng", "longitude", "долгота"],
    }

    name: str
    ssid: Ssid
    lat: Annotated[FloatCell, Field(ge=-90, le=90)]
    lon: Annotated[FloatCell, Field(ge=-180, le=180)]


async def import_hotspots(session: AsyncSession, job: ImportJob) -> None:
    """Replace the Wi-Fi hotspots of each city that a CSV file names."""
    for city_id, rows in (await read_rows_by_city(session, job, HotspotRow)).items():
        await session.execute(delete(Hotspot).where(Hotspot.city_id == city_id))
        await session.execute(
            insert(Hotspot).values(city_id=city_id), [row.model_dump(exclude={"row_number", "city"}) for row in rows]
        )
        job.counts["hotspots imported"] += len(rows)
