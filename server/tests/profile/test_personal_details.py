import pytest


async def get_user(client):
    return (await client.get("/me")).json()


async def test_name_is_stored_on_one_line(client):
    await client.patch("/me", json={"name": " Анна \n Соколова "})

    assert (await get_user(client))["name"] == "Анна Соколова"


@pytest.mark.parametrize("name", ["", "   ", "a" * 101, "a\x00"])
async def test_invalid_name_is_refused(client, name):
    assert (await client.patch("/me", json={"name": name})).status_code == 422


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        (" anna@Example.COM ", "anna@example.com"),
        ("Anna <anna@example.com>", "anna@example.com"),
        ("anna@почта.рф", "anna@почта.рф"),
    ],
)
async def test_email_is_normalized(client, typed_email, expected_email):
    await client.patch("/me", json={"email": typed_email})

    assert (await get_user(client))["email"] == expected_email


@pytest.mark.parametrize("email", ["anna", "anna@example", "a@example.com, b@example.com", "a@example.com\nBcc: b"])
async def test_invalid_email_error_names_the_field(client, email):
    response = await client.patch("/me", json={"email": email})

    assert list(response.json()["details"]["fields"]) == ["body.email"]


async def test_absent_email_stays_as_it_is(client):
    await client.patch("/me", json={"email": "anna@example.com"})

    await client.patch("/me", json={"name": "Anna"})

    assert (await get_user(client))["email"] == "anna@example.com"


@pytest.mark.parametrize("email", [None, "", " "])
async def test_null_or_blank_email_removes_the_address(client, email):
    await client.patch("/me", json={"email": "anna@example.com"})

    await client.patch("/me", json={"email": email})

    assert (await get_user(client))["email"] is None


async def test_profile_includes_the_support_phone(client, settings):
    settings.support_phone = "88005550100"

    response = await client.get("/me")

    assert response.json()["supportPhone"] == "88005550100"
