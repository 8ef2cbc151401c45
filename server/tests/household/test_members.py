import pytest


@pytest.fixture
def member_path(flat):
    return f"/household/members/{flat.member.id}"


async def test_household_lists_the_holder_first(restricted_client):
    members = (await restricted_client.get("/household")).json()["members"]

    assert [member["name"] for member in members] == ["Anna Sokolova", "Ilya Sokolov", "Masha Sokolova"]


async def test_holder_restricts_a_member(client, member_client, member_path):
    await client.patch(member_path, json={"restrictedBilling": True})

    assert (await member_client.get("/me")).json()["restrictedBilling"]


async def test_restricted_member_is_told_to_reread(client, member_client, member_path, connect_events):
    connection = await connect_events(member_client)

    await client.patch(member_path, json={"restrictedBilling": True})

    assert await connection.receive_event("access_changed")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_member_cannot_manage_members(member_client, flat, method):
    path = f"/household/members/{flat.restricted_member.id}"

    response = await member_client.request(method, path, json={"restrictedBilling": False})

    assert response.json()["code"] == "holder_required"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_holder_cannot_be_restricted_or_removed(client, flat, method):
    response = await client.request(method, f"/household/members/{flat.holder.id}", json={"restrictedBilling": True})

    assert response.json()["code"] == "holder_immutable"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_member_of_another_account_returns_404(member_path, method, neighbour_client):
    response = await neighbour_client.request(method, member_path, json={"restrictedBilling": True})

    assert response.status_code == 404


async def test_member_leaves(member_client, flat):
    await member_client.delete(f"/me/contracts/{flat.account.id}")

    assert (await member_client.get("/me")).json()["contracts"] == []


async def test_holder_cannot_leave(client, flat):
    assert (await client.delete(f"/me/contracts/{flat.account.id}")).json()["code"] == "holder_immutable"
