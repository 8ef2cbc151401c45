import pytest

from kalitka.accounts.service import get_or_create_user


@pytest.fixture
async def new_client(context, sign_in):
    async with context.create_session.begin() as session:
        user = await get_or_create_user(session, "+79129990000", context.clock.now())
    return await sign_in(user)


@pytest.fixture
def contract(flat):
    return {"contractNo": flat.logins.contract_no}


async def test_user_without_a_contract_has_an_empty_home(new_client):
    home = (await new_client.get("/home")).json()

    assert (home["account"], home["addresses"], home["intercoms"]) == (None, [], [])


async def test_code_goes_to_the_phone_on_the_contract(new_client, contract, flat, gateways):
    await new_client.post("/contracts/code", json=contract)

    assert [message.phone for message in gateways.sms.messages] == [flat.holder.phone]


async def test_correct_code_adds_a_restricted_member(new_client, contract, get_last_code):
    await new_client.post("/contracts/code", json=contract)

    await new_client.post("/contracts/join", json=contract | {"code": get_last_code()})

    user = (await new_client.get("/me")).json()
    assert (user["role"], user["restrictedBilling"]) == ("member", True)


async def test_wrong_code_grants_no_door(new_client, contract, get_wrong_code):
    await new_client.post("/contracts/code", json=contract)

    await new_client.post("/contracts/join", json=contract | {"code": get_wrong_code()})

    assert (await new_client.get("/intercoms")).json() == []


async def test_join_code_does_not_sign_in_as_the_holder(new_client, anonymous_client, contract, flat, get_last_code):
    await new_client.post("/contracts/code", json=contract)

    response = await anonymous_client.post("/auth/verify", json={"login": flat.holder.phone, "code": get_last_code()})

    assert response.status_code == 400
