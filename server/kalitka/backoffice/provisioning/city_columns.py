"""The `city` and `time_zone` columns, which the subscriber and panel files share."""

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import City
from kalitka.backoffice.imports.job import ImportJob
from kalitka.backoffice.imports.table import TableRow
from kalitka.backoffice.lookups import load_cities_by_name, normalize_name
from kalitka.backoffice.provisioning.cities import save_city
from kalitka.backoffice.provisioning.fields import TimeZone
from kalitka.backoffice.provisioning.schemas import BuildingRequest
from kalitka.clock import Clock


class BuildingRow(TableRow, BuildingRequest):
    column_titles = {
        "city": ["город", "населённый пункт"],
        "time_zone": ["часовой пояс"],
        "street": ["улица"],
        "building": ["house", "дом"],
    }

    time_zone: TimeZone | None = None


class CityResolver:
    """Finds each row's city. The first row that names a city may create it or set its time zone."""

    def __init__(self, session: AsyncSession, job: ImportJob, clock: Clock) -> None:
        self._session = session
        self._job = job
        self._clock = clock
        self._cities: dict[str, City | None] = {}

    async def find_city(self, row: BuildingRow) -> City | None:
        """Return None for an unknown city, whose first row gets the error."""
        name = normalize_name(row.city)
        if name not in self._cities:
            self._cities[name] = await self._load_or_save_city(row)
        city = self._cities[name]
        if city and row.time_zone not in (None, city.time_zone):
            reason = f"the first row of this city has time_zone={city.time_zone}"
            self._job.add_cell_error(row.row_number, "time_zone", row.time_zone, reason)
        return city

    async def _load_or_save_city(self, row: BuildingRow) -> City | None:
        city = (await load_cities_by_name(self._session)).get(normalize_name(row.city))
        if row.time_zone is None:
            if city is None:
                self._job.add_cell_error(row.row_number, "city", row.city, "unknown city; give time_zone to create it")
            return city
        if city is None:
            self._job.counts["cities created"] += 1
        return await save_city(self._session, row.city, row.time_zone, self._clock.now())
