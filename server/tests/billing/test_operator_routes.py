import asyncio

import pytest

from kalitka.billing.jobs import charge_monthly_fees

TARIFF = {"code": "internet", "nameEn": "Gigabit", "nameRu": "Гигабит", "monthlyFee": "990.00", "isDefault": True}


@pytest.fixture
def save_tariff(operator_client, flat):
    return lambda tariff_id, **fields: operator_client.put(f"/operator/tariffs/{tariff_id}", json=TARIFF | fields)


@pytest.fixture
def record_payment(operator_client, account_path):
    return lambda amount: operator_client.post(f"{account_path}/payments", json={"externalId": "A1", "amount": amount})


@pytest.fixture
def assign_tariff(operator_client, account_path):
    return lambda tariff_id: operator_client.put(
        f"{account_path}/services/internet", json={"state": "active", "tariffId": tariff_id}
    )


async def test_saved_tariff_is_listed(save_tariff, operator_client):
    await save_tariff("gigabit")

    assert {"id": "gigabit", **TARIFF} in (await operator_client.get("/operator/tariffs")).json()


@pytest.mark.parametrize("fields", [{"monthlyFee": "-1"}, {"monthlyFee": "1.005"}, {"code": "wifi"}, {"nameRu": " "}])
async def test_invalid_tariff_is_refused(save_tariff, fields):
    assert (await save_tariff("gigabit", **fields)).status_code == 422


async def test_tariff_cannot_move_to_another_service(save_tariff):
    assert (await save_tariff("tv", code="internet")).status_code == 422


async def test_new_default_tariff_does_not_change_current_subscribers(save_tariff, get_service):
    (await save_tariff("gigabit")).raise_for_status()

    assert (await get_service("internet"))["monthlyFee"] == "750.00"


async def test_new_default_tariff_is_offered_to_new_subscribers(save_tariff, get_service):
    await save_tariff("cinema", code="tv")

    assert (await get_service("tv"))["monthlyFee"] == "990.00"


async def test_subscribers_keep_a_tariff_that_is_no_longer_the_default(save_tariff, get_service):
    (await save_tariff("internet-500", isDefault=False)).raise_for_status()

    assert (await get_service("internet"))["tariffId"] == "internet-500"


async def test_assigned_tariff_is_charged_from_the_next_month(context, assign_tariff, list_lines, set_local_time):
    set_local_time("2027-02-10 12:00")
    await assign_tariff("internet-100")
    set_local_time("2027-03-01 00:00")

    await charge_monthly_fees(context)

    assert await list_lines(service="internet") == [
        ("2027-03-01", "Internet 100", "550.00"),
        ("2027-02-01", "Internet 500", "750.00"),
    ]


async def test_operator_sees_the_assigned_tariff(assign_tariff, operator_client, account_path):
    await assign_tariff("internet-100")

    assert (await operator_client.get(f"{account_path}/services")).json()[0]["tariffId"] == "internet-100"


async def test_tariff_of_another_service_cannot_be_assigned(assign_tariff):
    assert (await assign_tariff("tv")).status_code == 422


async def test_repeated_payment_is_credited_once(record_payment):
    responses = await asyncio.gather(*(record_payment("300.00") for _ in range(4)))

    assert {response.json()["balance"] for response in responses} == {"300.00"}


async def test_external_id_cannot_be_reused_for_another_amount(record_payment):
    await record_payment("300.00")

    assert (await record_payment("400.00")).status_code == 422


@pytest.mark.parametrize("amount", ["0", "-5", "1.001", "1000000.01", "NaN"])
async def test_invalid_payment_amount_is_refused(record_payment, amount):
    assert (await record_payment(amount)).status_code == 422


async def test_adjustment_appears_in_the_statement(operator_client, account_path):
    adjustment = {"externalId": "A1", "amount": "-350.00", "note": "Router setup"}

    await operator_client.post(f"{account_path}/adjustments", json=adjustment)

    [line] = (await operator_client.get(f"{account_path}/statement")).json()["items"]
    assert (line["kind"], line["amount"], line["note"]) == ("charge", "350.00", "Router setup")


async def test_resident_cannot_record_a_payment(client, account_path):
    response = await client.post(f"{account_path}/payments", json={"externalId": "A1", "amount": "1.00"})

    assert response.status_code == 401
