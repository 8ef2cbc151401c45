from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.imports.table import TableRow, read_table
from kalitka.backoffice.lookups import load_cities_by_name, normalize_name


class CityRow(TableRow):
    city: str


RowT = TypeVar("RowT", bound=CityRow)


async def read_rows_by_city(session: AsyncSession, job: ImportJob, row_type: type[RowT]) -> dict[UUID, list[RowT]]:
    cities = await load_cities_by_name(session)
    rows_by_city: dict[UUID, list[RowT]] = {}
    for row in read_table(job, row_type):
        if city := cities.get(normalize_name(row.city)):
            rows_by_city.setdefault(city.id, []).append(row)
        else:
            job.add_cell_error(row.row_number, "city", row.city, "no city has this name")
    if not rows_by_city and not job.errors:
        raise InvalidFileError("file has a header but no rows")
    return rows_by_city
