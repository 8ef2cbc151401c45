import pytest

from kalitka.calls.service import expire_calls


@pytest.fixture
def miss_call(context, ring_flat, clock):
    async def miss_call():
        await ring_flat()
        clock.advance(seconds=60)
        await expire_calls(context)

    return miss_call


async def test_update_changes_only_the_named_setting(client):
    await client.patch("/me/notifications", json={"notifyPayments": False})

    assert (await client.get("/me/notifications")).json() == {
        "notifyCalls": True,
        "notifyMissedCalls": True,
        "notifyPayments": False,
        "notifySupport": True,
    }


async def test_settings_belong_to_one_device(client, sign_in, flat):
    second_client = await sign_in(flat.holder)

    await client.patch("/me/notifications", json={"notifyCalls": False})

    assert (await second_client.get("/me/notifications")).json()["notifyCalls"]


@pytest.mark.parametrize(("muted_setting", "expected_type"), [("notifyCalls", "push"), ("notifyMissedCalls", "call")])
async def test_muted_kind_is_not_delivered(client, connect_events, miss_call, muted_setting, expected_type):
    await client.patch("/me/notifications", json={muted_setting: False})
    connection = await connect_events(client)

    await miss_call()

    await client.post("/auth/sign-out")
    received_types = {event["type"] for event in await connection.receive_events_through("session_revoked")}
    assert received_types & {"call", "push"} == {expected_type}


async def test_muted_call_is_recorded_in_events(client, miss_call):
    await client.patch("/me/notifications", json={"notifyCalls": False, "notifyMissedCalls": False})

    await miss_call()

    assert [event["type"] for event in (await client.get("/events")).json()["items"]] == ["missed", "call"]
