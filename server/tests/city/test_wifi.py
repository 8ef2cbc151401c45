import pytest
from sqlalchemy import delete

from kalitka.backoffice.imports.job import InvalidFileError
from kalitka.billing.subscriptions import ServiceCode, Subscription

HEADER = "city,name,ssid,lat,lon\n"


@pytest.fixture
def set_network(operator_client, flat):
    return lambda **body: operator_client.put("/operator/cities/Northport/wifi", json=body)


async def test_resident_gets_the_latest_credentials(set_network, restricted_client):
    await set_network(ssid="Old", password=None)

    await set_network(ssid="City_Free", password=" with spaces ")

    assert (await restricted_client.get("/wifi/network")).json() == {"ssid": "City_Free", "password": " with spaces "}


async def test_network_is_null_until_the_operator_sets_it(client):
    assert (await client.get("/wifi/network")).json() is None


async def test_credentials_are_not_cacheable(client):
    assert (await client.get("/wifi/network")).headers["Cache-Control"] == "no-store"


async def test_credentials_need_the_internet_service(client, execute_statement):
    await execute_statement(delete(Subscription).where(Subscription.code == ServiceCode.INTERNET))

    assert (await client.get("/wifi/network")).json()["code"] == "service_required"


@pytest.mark.parametrize(("ssid", "password"), [("Я" * 17, None), ("City", "short"), ("City", "кириллица")])
async def test_credentials_that_a_phone_cannot_use_are_refused(set_network, ssid, password):
    assert (await set_network(ssid=ssid, password=password)).status_code == 422


async def test_hotspots_are_imported_from_a_russian_spreadsheet(import_text, client):
    await import_text("hotspots", "Город;Название;Сеть;Широта;Долгота\r\nnorthport;Вокзал;City_Free;60,171;24,9414\r\n")

    [hotspot] = (await client.get("/wifi/hotspots")).json()
    assert (hotspot["name"], hotspot["lat"], hotspot["lon"]) == ("Вокзал", 60.171, 24.9414)


async def test_import_replaces_only_the_cities_that_it_names(import_text, client, other_city):
    await import_text("hotspots", f"{HEADER}Northport,Station,City_Free,60,24")

    await import_text("hotspots", f"{HEADER}Southport,Pier,City_Free,45,38")

    assert [hotspot["name"] for hotspot in (await client.get("/wifi/hotspots")).json()] == ["Station"]


async def test_latitude_out_of_range_is_refused(import_text):
    with pytest.raises(InvalidFileError, match="row 2, column lat"):
        await import_text("hotspots", f"{HEADER}Northport,Station,City_Free,131.9,43.1")
