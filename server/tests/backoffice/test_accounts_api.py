import asyncio

import pytest
from sqlalchemy import text

from kalitka.backoffice.provisioning.lock import acquire_provisioning_lock
from tests.support.servers import wait_until

OTHER_PHONE = "+79125550999"
OTHER_ADDRESS = {"city": "Northport", "street": "Orchard Lane", "building": "4"}
# More than the connection pool holds.
PARALLEL_WRITE_COUNT = 20
BLOCKED_CONNECTIONS_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def test_creates_contract_with_normalized_phone_and_opening_balance(save_account):
    response = await save_account("77-1", holderPhone="8 (912) 555-09-99", openingBalance="-120.50")

    assert (response.json()["holderPhone"], response.json()["balance"]) == (OTHER_PHONE, "-120.50")


async def test_repeated_request_changes_nothing(save_account):
    first_response = await save_account("77-1", openingBalance="100")

    second_response = await save_account("77-1", openingBalance="100")

    assert second_response.raise_for_status().json() == first_response.json()


async def test_signed_in_holder_gets_new_contract_at_once(save_account, client):
    await save_account("77-1", addresses=[OTHER_ADDRESS])

    contracts = (await client.get("/me")).json()["contracts"]

    assert contracts[-1]["contractNo"] == "77-1"


async def test_new_holder_phone_ends_access_of_previous_holder(save_account, flat, client, intercom):
    await save_account(flat.logins.contract_no, holderPhone=OTHER_PHONE)

    assert (await client.post(f"/intercoms/{intercom.id}/open")).status_code == 404


async def test_new_holder_phone_notifies_previous_holder(save_account, flat, client, connect_events):
    connection = await connect_events(client)

    await save_account(flat.logins.contract_no, holderPhone=OTHER_PHONE)

    assert await connection.receive_event("access_changed")


async def test_member_whose_phone_is_set_becomes_unrestricted_holder(save_account, flat, restricted_client):
    await save_account(flat.logins.contract_no, holderPhone=flat.restricted_member.phone)

    user = (await restricted_client.get("/me")).json()

    assert (user["role"], user["restrictedBilling"]) == ("holder", False)


async def test_moving_to_another_address_ends_access_to_previous_door(save_account, flat, client):
    await save_account(flat.logins.contract_no, addresses=[OTHER_ADDRESS])

    assert (await client.get("/intercoms")).json() == []


async def test_address_that_is_left_out_is_removed(save_account):
    await save_account("77-1", addresses=[OTHER_ADDRESS, OTHER_ADDRESS | {"building": "6"}])

    response = await save_account("77-1", addresses=[OTHER_ADDRESS])

    assert [address["building"] for address in response.json()["addresses"]] == ["4"]


async def test_second_contract_of_flat_does_not_take_its_doors(save_account, flat, list_doors):
    await save_account("77-1", holderPhone=OTHER_PHONE, startDate="2001-01-01")

    assert await list_doors("77-1") == []
    assert await list_doors(flat.logins.contract_no) == [("entrance", flat.logins.flat_number)]


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"holderPhone": "555"}, "phone='555'"),
        ({"addresses": [OTHER_ADDRESS | {"city": "Atlantis"}]}, "city='Atlantis'"),
        ({"startDate": "2099-01-01"}, "start_date=2099-01-01"),
        ({"internetTariff": "gold"}, "internet_tariff='gold'"),
    ],
)
async def test_refusal_names_invalid_value(save_account, changes, expected_text):
    response = await save_account("77-1", **changes)

    assert expected_text in response.json()["message"]


async def test_door_opens_while_writes_wait_for_an_import(context, save_account, client, intercom):
    async with context.create_session.begin() as import_session:
        await acquire_provisioning_lock(import_session)
        writes = asyncio.gather(*(save_account(f"77-{index}") for index in range(PARALLEL_WRITE_COUNT)))
        await wait_until(lambda: import_session.scalar(BLOCKED_CONNECTIONS_QUERY))

        door_response = await client.post(f"/intercoms/{intercom.id}/open")

    assert {response.status_code for response in [door_response, *await writes]} == {200}


async def test_city_update_matches_name_in_any_case_and_keeps_parking(operator_client, flat):
    await operator_client.put("/operator/cities/NORTHPORT", json={"timeZone": "Asia/Omsk"})

    cities = (await operator_client.get("/operator/cities")).json()

    assert cities == [{"name": "Northport", "timeZone": "Asia/Omsk", "parkingEnabled": True}]


async def test_city_requires_iana_time_zone(operator_client):
    response = await operator_client.put("/operator/cities/Omsk", json={"timeZone": "MSK+3"})

    assert response.status_code == 422
