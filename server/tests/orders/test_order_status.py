import asyncio

import pytest


@pytest.fixture
async def order_id(post_order):
    return (await post_order()).json()["id"]


@pytest.fixture
def set_status(operator_client, order_id):
    return lambda status, **fields: operator_client.put(
        f"/operator/orders/{order_id}/status", json={"status": status} | fields
    )


@pytest.fixture
def cancel_order(client, order_id):
    return lambda: client.post(f"/orders/{order_id}/cancel")


async def test_order_moves_to_done(client, order_id, set_status):
    for status in ["scheduled", "in_progress", "done"]:
        await set_status(status)

    assert (await client.get(f"/orders/{order_id}")).json()["status"] == "done"


@pytest.mark.parametrize(
    "statuses",
    [["done"], ["scheduled", "new"], ["cancelled", "scheduled"], ["scheduled", "in_progress", "done", "cancelled"]],
)
async def test_illegal_last_change_is_refused(set_status, statuses):
    responses = [await set_status(status) for status in statuses]

    assert responses[-1].json()["code"] == "illegal_order_status"


async def test_visit_defaults_to_the_preferred_date(set_status):
    assert (await set_status("scheduled")).json()["scheduledDate"] == "2027-01-12"


async def test_visit_can_be_moved(set_status):
    await set_status("scheduled")

    assert (await set_status("scheduled", scheduledDate="2027-01-20")).json()["scheduledDate"] == "2027-01-20"


async def test_visit_cannot_be_scheduled_in_the_past(set_status):
    assert (await set_status("scheduled", scheduledDate="2027-01-01")).json()["code"] == "invalid_visit_date"


async def test_repeated_change_succeeds(set_status):
    await set_status("cancelled")

    assert (await set_status("cancelled")).status_code == 200


@pytest.mark.parametrize(
    ("statuses", "expected_status_code"), [([], 200), (["scheduled"], 200), (["scheduled", "in_progress"], 409)]
)
async def test_resident_cancels_until_work_begins(set_status, cancel_order, statuses, expected_status_code):
    for status in statuses:
        await set_status(status)

    assert (await cancel_order()).status_code == expected_status_code


async def test_one_of_a_simultaneous_start_and_cancel_succeeds(set_status, cancel_order):
    await set_status("scheduled")

    responses = await asyncio.gather(set_status("in_progress"), cancel_order())

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_change_reaches_the_household_over_the_websocket(set_status, order_id, member_client, connect_events):
    connection = await connect_events(member_client)

    await set_status("scheduled")

    event = await connection.receive_event("order_changed")
    assert event == {"type": "order_changed", "orderId": order_id, "status": "scheduled"}


async def test_change_is_pushed_in_the_orders_language(post_order, client, operator_client, connect_events):
    order_id = (await post_order({"Accept-Language": "ru"})).json()["id"]
    connection = await connect_events(client)

    await operator_client.put(f"/operator/orders/{order_id}/status", json={"status": "scheduled"})

    push = await connection.receive_event("push")
    assert (push["subjectId"], push["text"]) == (order_id, "Сантехник: визит назначен на 12 января 2027")


async def test_operator_filters_by_status(operator_client, post_order, set_status, order_id):
    await post_order()
    await set_status("scheduled")

    orders = (await operator_client.get("/operator/orders", params={"status": "scheduled"})).json()["items"]

    assert [order["id"] for order in orders] == [order_id]
