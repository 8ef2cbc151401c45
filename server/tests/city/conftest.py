import json

import pytest

from kalitka.accounts.models import City
from kalitka.backoffice.imports.job import ImportJob, run_importer
from kalitka.city.feature import IMPORTERS


@pytest.fixture
def import_text(context, flat):
    async def import_text(name, text):
        async with context.create_session.begin() as session:
            return await run_importer(session, IMPORTERS[name], ImportJob(text))

    return import_text


@pytest.fixture
def import_zone(import_text):
    async def import_zone(geometry=None, **properties):
        ring = [[24.9, 60.1], [24.91, 60.1], [24.91, 60.11], [24.9, 60.1]]
        feature = {
            "geometry": geometry or {"type": "Polygon", "coordinates": [ring]},
            "properties": {"city": "Northport", "code": "A1", "name": "Market Square", "capacity": 40, **properties},
        }
        return await import_text("zones", json.dumps({"type": "FeatureCollection", "features": [feature]}))

    return import_zone


@pytest.fixture
async def other_city(context):
    async with context.create_session.begin() as session:
        session.add(City(name="Southport", time_zone="Europe/Moscow", parking_enabled=True))
