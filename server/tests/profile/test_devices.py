import pytest


@pytest.fixture
async def second_client(sign_in, flat):
    return await sign_in(flat.holder)


async def get_own_device_id(client):
    return next(device["id"] for device in (await client.get("/me/devices")).json() if device["isCurrent"])


async def test_list_holds_only_the_users_own_devices(client, second_client, member_client):
    devices = (await client.get("/me/devices")).json()

    assert sorted(device["isCurrent"] for device in devices) == [False, True]


async def test_expired_session_is_not_listed(client, sign_in, flat, clock):
    clock.advance(days=181)
    new_client = await sign_in(flat.holder)

    assert len((await new_client.get("/me/devices")).json()) == 1


async def test_remote_sign_out_revokes_that_token_only(client, second_client):
    await client.delete(f"/me/devices/{await get_own_device_id(second_client)}")

    assert [(await phone.get("/me")).status_code for phone in (client, second_client)] == [200, 401]


async def test_remote_sign_out_closes_the_websocket(client, second_client, connect_events):
    connection = await connect_events(second_client)

    await client.delete(f"/me/devices/{await get_own_device_id(second_client)}")

    assert await connection.wait_for_close_code() == 4401


async def test_device_of_another_user_returns_404(client, member_client):
    response = await client.delete(f"/me/devices/{await get_own_device_id(member_client)}")

    assert response.status_code == 404
