async def test_oversized_body_returns_413(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"login": "1" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_validation_error_names_the_field(anonymous_client):
    response = await anonymous_client.post("/auth/verify", json={"login": "4810", "code": "12"})

    assert list(response.json()["details"]["fields"]) == ["body.code"]


async def test_text_with_a_nul_character_returns_422(anonymous_client):
    assert (await anonymous_client.post("/auth/code", json={"login": "48\x0010"})).status_code == 422


async def test_response_carries_the_server_time(anonymous_client, clock):
    response = await anonymous_client.get("/health")

    assert int(response.headers["X-Server-Time"]) == clock.now().timestamp() * 1000
