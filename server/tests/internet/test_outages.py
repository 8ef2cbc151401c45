import pytest

from kalitka.backoffice.provisioning.addresses import replace_addresses
from kalitka.backoffice.provisioning.locations import FlatLocation
from tests.support.home_network import get_json

pytestmark = pytest.mark.usefixtures("line")


@pytest.fixture
def post_outage(operator_client):
    async def post_outage(**fields):
        return await operator_client.post("/operator/outages", json={"city": "Northport", "text": "Repair"} | fields)

    return post_outage


@pytest.fixture
def change_address(context):
    async def change_address(flat, street, building):
        location = FlatLocation(flat.address.city_id, street, building, flat.address.flat)
        async with context.create_session.begin() as session:
            await replace_addresses(session, {flat.account.id: [location]})

    return change_address


async def get_outage_text(client):
    return (await get_json(client, "/network"))["outageText"]


async def test_city_outage_is_announced_to_its_residents(client, connect_events, post_outage):
    connection = await connect_events(client)

    await post_outage()

    await connection.receive_event("network_changed")
    assert await get_outage_text(client) == "Repair"


async def test_building_outage_takes_precedence_over_a_newer_city_outage(client, clock, post_outage):
    await post_outage(street="linden st", building="12", text="Cable repair")
    clock.advance(minutes=1)

    await post_outage()

    assert await get_outage_text(client) == "Cable repair"


async def test_outage_covers_every_spelling_of_its_building(client, flat, create_flat, change_address, post_outage):
    await change_address(flat, "Зелёная улица", "5А")
    await change_address(await create_flat(), "ул. Зеленая", "5А")

    await post_outage(street="ул. Зеленая", building="5А")

    assert await get_outage_text(client) == "Repair"


@pytest.mark.parametrize("building", ["12", "д. 12", "012"])
async def test_building_number_is_read_as_in_an_import(client, post_outage, building):
    await post_outage(street="Linden St", building=building)

    assert await get_outage_text(client) == "Repair"


@pytest.mark.parametrize("building", ["1", "14", "12А"])
async def test_outage_of_another_building_is_not_shown(client, create_flat, change_address, post_outage, building):
    await change_address(await create_flat(), "Linden St", building)

    (await post_outage(street="Linden St", building=building)).raise_for_status()

    assert await get_outage_text(client) is None
    assert (await get_json(client, "/home"))["network"]["diagnosis"] == "healthy"


async def test_updated_outage_shows_its_new_text(client, operator_client, post_outage):
    outage = (await post_outage()).json()

    await operator_client.put(f"/operator/outages/{outage['id']}", json={"text": "Almost done"})

    assert await get_outage_text(client) == "Almost done"


async def test_resolved_outage_disappears(client, operator_client, post_outage):
    outage = (await post_outage()).json()

    await operator_client.post(f"/operator/outages/{outage['id']}/resolve")

    assert await get_outage_text(client) is None
    assert await get_json(operator_client, "/operator/outages") == []


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"street": "Lindn St", "building": "12"}, "has no address with street='Lindn St'"),
        ({"street": "Linden St"}, "must be given together"),
        ({"etaAt": "2027-01-09T11:00:00Z"}, "is in the past"),
        ({"etaAt": "2027-01-09T20:00:00"}, "timezone"),
    ],
)
async def test_invalid_outage_is_refused_with_its_cause(post_outage, fields, expected_message):
    response = await post_outage(**fields)

    assert expected_message in response.json()["message"]
