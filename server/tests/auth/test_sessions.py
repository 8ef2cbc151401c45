async def test_route_without_a_token_returns_401(anonymous_client):
    assert (await anonymous_client.get("/home")).status_code == 401


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401


async def test_session_expires_after_180_idle_days(client, clock):
    clock.advance(days=181)

    assert (await client.get("/me")).status_code == 401


async def test_each_use_extends_the_session(client, clock):
    clock.advance(days=179)
    await client.get("/me")
    clock.advance(days=179)

    assert (await client.get("/me")).status_code == 200


async def test_media_token_is_not_a_session_token(client, create_client):
    media_token = (await client.get("/intercoms")).json()[0]["liveUrl"].split("/")[-2]

    assert (await create_client(media_token).get("/me")).status_code == 401


async def test_selecting_another_households_account_returns_404(client, create_flat):
    foreign_flat = await create_flat()

    response = await client.put("/me/account", json={"accountId": str(foreign_flat.account.id)})

    assert response.status_code == 404
