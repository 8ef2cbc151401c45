import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from kalitka.accounts.models import City
from kalitka.backoffice.imports.job import InvalidFileError
from kalitka.billing.subscriptions import ServiceCode, Subscription


@pytest.fixture
async def post_reading(import_zone, operator_client, clock):
    await import_zone()

    def post_reading(free, age_seconds=0, zone="A1"):
        measured_at = clock.now() - timedelta(seconds=age_seconds)
        body = {"city": "Northport", "zone": zone, "free": free, "measuredAt": measured_at.isoformat()}
        return operator_client.post("/operator/parking/readings", json=body)

    return post_reading


async def get_free_count(client):
    return (await client.get("/parking/counts")).json()[0]["free"]


@pytest.mark.parametrize("path", ["/parking/zones", "/parking/counts"])
async def test_disabled_city_is_refused(client, execute_statement, path):
    await execute_statement(update(City).values(parking_enabled=False))

    assert (await client.get(path)).json()["code"] == "parking_disabled"


async def test_parking_needs_its_service(client, execute_statement):
    await execute_statement(delete(Subscription).where(Subscription.code == ServiceCode.PARKING))

    assert (await client.get("/parking/zones")).json()["code"] == "service_required"


async def test_zones_of_another_city_are_not_listed(import_zone, client, other_city):
    await import_zone(city="Southport")

    assert (await client.get("/parking/zones")).json() == []


async def test_count_is_unknown_before_the_first_reading(import_zone, client):
    await import_zone()

    assert await get_free_count(client) is None


async def test_count_equal_to_capacity_is_stored(post_reading, client):
    await post_reading(40)

    assert await get_free_count(client) == 40


@pytest.mark.parametrize("free", [41, -1, 10**30, True])
async def test_impossible_count_is_refused(post_reading, free):
    assert (await post_reading(free)).status_code == 422


async def test_older_reading_does_not_replace_a_newer_one(post_reading, client):
    await post_reading(5)

    await post_reading(9, age_seconds=1)

    assert await get_free_count(client) == 5


async def test_newest_of_concurrent_readings_is_stored(post_reading, client):
    await asyncio.gather(*(post_reading(free=index, age_seconds=index) for index in range(8)))

    assert await get_free_count(client) == 0


async def test_reading_from_the_future_is_refused(post_reading):
    assert (await post_reading(5, age_seconds=-61)).status_code == 422


async def test_reading_for_an_unknown_zone_returns_404(post_reading):
    assert (await post_reading(5, zone="B2")).status_code == 404


@pytest.mark.parametrize(("capacity", "expected_free"), [(30, 30), (29, None)])
async def test_import_keeps_a_count_only_if_it_fits(post_reading, import_zone, client, capacity, expected_free):
    await post_reading(30)

    await import_zone(capacity=capacity)

    assert await get_free_count(client) == expected_free


async def test_gis_export_becomes_a_lat_lon_polygon(import_zone, client):
    ring = [[24, 60, 0], [25, 60, 0], [25, 61, 0], [24, 60, 0]]

    await import_zone({"type": "MultiPolygon", "coordinates": [[ring]]}, code=7, capacity="40")

    assert (await client.get("/parking/zones")).json()[0]["polygon"] == [[60, 24], [60, 25], [61, 25]]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"capacity": 0}, "feature 1, properties.capacity"),
        ({"city": "Nowhere"}, "no city has name='Nowhere'"),
        ({"geometry": {"type": "Point", "coordinates": [24, 60]}}, "feature 1, geometry.type"),
        ({"geometry": {"type": "Polygon", "coordinates": [[[2776000, 8438000]]]}}, "export as EPSG:4326"),
        ({"geometry": {"type": "Polygon", "coordinates": [[[24, 60], [25, 60], [24, 60]]]}}, "at least 3 vertices"),
    ],
)
async def test_invalid_feature_is_refused(import_zone, overrides, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        await import_zone(**overrides)
