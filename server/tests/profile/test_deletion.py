import pytest
from sqlalchemy import select

from kalitka.accounts.models import User
from kalitka.accounts.service import get_or_create_user
from kalitka.database import Base


@pytest.fixture
def get_user_after_sign_in(context, sign_in):
    async def get_user_after_sign_in(phone):
        async with context.create_session.begin() as session:
            user = await get_or_create_user(session, phone, context.clock.now())
        return (await (await sign_in(user)).get("/me")).json()

    return get_user_after_sign_in


async def test_deletion_removes_that_user_only(member_client, flat, execute_statement):
    await member_client.delete("/me")

    user_ids = set((await execute_statement(select(User.id))).scalars())
    assert user_ids == {flat.holder.id, flat.restricted_member.id}


async def test_deletion_signs_out_the_other_devices(client, sign_in, flat, connect_events):
    connection = await connect_events(await sign_in(flat.holder))

    await client.delete("/me")

    assert await connection.wait_for_close_code() == 4401


async def test_holder_regains_the_contract_without_personal_data(client, flat, get_user_after_sign_in):
    await client.patch("/me", json={"email": "anna@example.com"})

    await client.delete("/me")

    user = await get_user_after_sign_in(flat.holder.phone)
    assert (user["role"], user["email"]) == ("holder", None)


async def test_member_does_not_regain_the_contract(member_client, flat, get_user_after_sign_in):
    await member_client.delete("/me")

    assert (await get_user_after_sign_in(flat.member.phone))["contracts"] == []


async def test_members_keep_the_door_after_the_holders_deletion(client, member_client, intercom):
    await client.delete("/me")

    assert (await member_client.post(f"/intercoms/{intercom.id}/open")).status_code == 200


async def test_events_stay_without_the_name(client, member_client, intercom):
    await member_client.post(f"/intercoms/{intercom.id}/open")

    await member_client.delete("/me")

    assert [event["userName"] for event in (await client.get("/events")).json()["items"]] == [None]


def test_every_reference_to_a_user_has_a_delete_rule():
    foreign_keys = [key for table in Base.metadata.tables.values() for key in table.foreign_keys]

    assert [str(key.parent) for key in foreign_keys if key.references(User.__table__) and not key.ondelete] == []
