import asyncio
from decimal import Decimal

import pytest
from sqlalchemy import update

from kalitka.accounts.models import Account, City
from kalitka.billing.jobs import charge_monthly_fees, confirm_service_changes


@pytest.fixture
def request_state(client):
    return lambda code, state, **fields: client.put(f"/services/{code}", json={"state": state, **fields})


@pytest.fixture
def change_state(context, request_state):
    async def change_state(code, state):
        (await request_state(code, state)).raise_for_status()
        await confirm_service_changes(context)

    return change_state


async def test_services_are_listed_with_fees_and_states(restricted_client):
    services = (await restricted_client.get("/services")).json()

    assert [(service["code"], service["monthlyFee"], service["state"]) for service in services] == [
        ("internet", "750.00", "active"),
        ("tv", "200.00", "available"),
        ("intercom", "140.00", "active"),
        ("socket", "90.00", "active"),
        ("parking", "0.00", "active"),
    ]


async def test_names_follow_the_request_language(client):
    services = (await client.get("/services", headers={"Accept-Language": "ru"})).json()

    assert services[0]["name"] == "Интернет 500"


async def test_parking_is_not_listed_in_a_disabled_city(get_service, execute_statement):
    await execute_statement(update(City).values(parking_enabled=False))

    assert await get_service("parking") is None


async def test_service_that_is_not_offered_cannot_be_connected(request_state):
    assert (await request_state("wifi", "active")).status_code == 404


async def test_restricted_member_cannot_change_a_service(restricted_client):
    assert (await restricted_client.put("/services/tv", json={"state": "active"})).status_code == 403


@pytest.mark.parametrize(
    ("code", "state", "pending_state"), [("tv", "active", "pending_on"), ("socket", "available", "pending_off")]
)
async def test_change_is_pending_until_the_job_confirms_it(
    context, request_state, get_service, code, state, pending_state
):
    response = await request_state(code, state)

    await confirm_service_changes(context)

    assert (response.json()["state"], (await get_service(code))["state"]) == (pending_state, state)


async def test_confirmation_reaches_the_household(change_state, member_client, connect_events):
    connection = await connect_events(member_client)

    await change_state("tv", "active")

    assert await connection.receive_event("access_changed")


async def test_opposite_change_is_refused_while_one_is_pending(request_state):
    await request_state("tv", "active")

    assert (await request_state("tv", "available")).json()["code"] == "service_change_pending"


async def test_connection_is_refused_if_the_fee_differs_from_the_confirmed_one(request_state):
    response = await request_state("tv", "active", expectedMonthlyFee="150.00")

    assert response.json()["code"] == "fee_changed"


@pytest.mark.parametrize(("day", "expected_fee"), [("01-09", "148.39"), ("01-31", "6.45"), ("02-01", "200.00")])
async def test_connection_charges_the_quoted_prorated_fee(
    change_state, get_service, list_lines, set_local_time, day, expected_fee
):
    set_local_time(f"2027-{day} 23:00")
    quoted_fee = (await get_service("tv"))["connectionFee"]

    await change_state("tv", "active")

    assert quoted_fee == expected_fee
    assert await list_lines(service="tv") == [(f"2027-{day}", "Home TV", expected_fee)]


async def test_concurrent_connections_charge_once(change_state, get_account):
    await asyncio.gather(*(change_state("tv", "active") for _ in range(4)))

    assert (await get_account()).balance == Decimal("-148.39")


async def test_reconnecting_within_a_month_is_not_charged_again(change_state, get_account):
    await change_state("tv", "active")
    await change_state("tv", "available")

    await change_state("tv", "active")

    assert (await get_account()).balance == Decimal("-148.39")


async def test_reconnecting_within_the_import_month_is_not_charged(change_state, list_lines):
    await change_state("internet", "available")

    await change_state("internet", "active")

    assert await list_lines() == []


async def test_reconnecting_months_later_is_charged_from_that_day(change_state, list_lines, set_local_time):
    await change_state("socket", "available")
    set_local_time("2027-04-16 12:00")

    await change_state("socket", "active")

    assert await list_lines(service="socket") == [("2027-04-16", "Smart sockets", "45.00")]


async def test_disconnecting_before_the_monthly_job_does_not_avoid_the_fee(change_state, list_lines, set_local_time):
    set_local_time("2027-02-01 00:01")

    await change_state("socket", "available")

    assert await list_lines(service="socket") == [("2027-02-01", "Smart sockets", "90.00")]


async def test_disconnection_that_is_confirmed_next_month_avoids_its_fee(
    context, request_state, list_lines, set_local_time
):
    set_local_time("2027-01-31 23:59")
    await request_state("socket", "available")
    set_local_time("2027-02-01 00:01")

    await charge_monthly_fees(context)

    assert await list_lines(service="socket") == []


async def test_pending_connection_of_a_closed_contract_is_not_charged(
    context, request_state, execute_statement, get_account
):
    await request_state("tv", "active")
    await execute_statement(update(Account).values(closed_at=context.clock.now()))

    await confirm_service_changes(context)

    assert (await get_account()).balance == 0


async def test_disconnecting_the_internet_blocks_the_line(change_state, get_block_reason):
    await change_state("internet", "available")

    assert await get_block_reason() == "no_service"
