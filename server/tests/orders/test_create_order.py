import asyncio

import pytest

from kalitka.support.orders.router import HOURLY_ORDERS_PER_USER

KEY_HEADER = {"Idempotency-Key": "key"}


async def list_orders(client):
    return (await client.get("/orders")).json()["items"]


async def test_order_is_listed_as_new_for_the_household(post_order, member_client):
    await post_order(comment="The tap drips")

    orders = await list_orders(member_client)
    assert [(order["type"], order["comment"], order["status"]) for order in orders] == [
        ("plumber", "The tap drips", "new")
    ]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"preferredDate": None}, "validation_failed"),
        ({"preferredDate": "2027-01-08"}, "invalid_visit_date"),
        ({"preferredDate": "2028-01-10"}, "invalid_visit_date"),
        ({"comment": "я" * 501}, "validation_failed"),
        ({"type": "astronaut"}, "unknown_order_type"),
    ],
)
async def test_invalid_order_is_refused(post_order, fields, expected_code):
    assert (await post_order(**fields)).json()["code"] == expected_code


@pytest.mark.parametrize("fields", [{"preferredDate": "2027-01-09"}, {"comment": "я" * 500}])
async def test_boundary_values_are_accepted(post_order, fields):
    assert (await post_order(**fields)).status_code == 201


async def test_today_ends_at_the_citys_midnight(post_order, clock):
    clock.advance(hours=9)

    assert (await post_order(preferredDate="2027-01-09")).json()["code"] == "invalid_visit_date"


async def test_address_of_another_account_is_not_found(post_order, create_flat):
    assert (await post_order(addressId=str((await create_flat()).address.id))).status_code == 404


async def test_concurrent_requests_with_one_key_create_one_order(post_order):
    responses = await asyncio.gather(post_order(KEY_HEADER), post_order(KEY_HEADER))

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_edited_retry_is_refused_rather_than_dropped(post_order):
    await post_order(KEY_HEADER)

    assert (await post_order(KEY_HEADER, comment="Edited")).json()["code"] == "order_already_sent"


async def test_orders_are_rate_limited(post_order):
    responses = [await post_order() for _ in range(HOURLY_ORDERS_PER_USER + 1)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_neighbour_does_not_list_the_order(post_order, neighbour_client):
    await post_order()

    assert await list_orders(neighbour_client) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_neighbour_cannot_reach_the_order(post_order, neighbour_client, method, suffix):
    order_id = (await post_order()).json()["id"]

    assert (await neighbour_client.request(method, f"/orders/{order_id}{suffix}")).status_code == 404


async def test_catalogue_is_listed_in_the_apps_language(client, operator_client):
    await operator_client.put("/operator/order-types/locks", json={"nameEn": "Locksmith", "nameRu": "Замки"})

    response = await client.get("/order-types", headers={"Accept-Language": "ru"})

    assert response.json() == [{"code": "locks", "name": "Замки", "icon": "tools"}]


async def test_inactive_type_accepts_no_orders(post_order, operator_client):
    await operator_client.put("/operator/order-types/plumber", json={"nameEn": "A", "nameRu": "А", "isActive": False})

    assert (await post_order()).json()["code"] == "unknown_order_type"


async def test_order_keeps_its_address_after_the_contract_loses_it(post_order, client, operator_client, flat):
    order = (await post_order()).json()
    other_address = {"city": "Northport", "street": "Orchard Lane", "building": "4"}

    response = await operator_client.put(
        f"/operator/accounts/{flat.logins.contract_no}",
        json={"holderPhone": flat.holder.phone, "addresses": [other_address], "services": []},
    )

    assert response.is_success
    assert [listed["address"] for listed in await list_orders(client)] == [order["address"]]
