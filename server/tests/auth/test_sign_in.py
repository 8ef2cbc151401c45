import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from kalitka.auth.delivery import JOIN_CONTRACT_TEXTS, SIGN_IN_TEXTS
from kalitka.auth.models import VerificationCode
from kalitka.gateways.sms import SmsUnavailableError

PHONE = "+79123456789"


@pytest.fixture
def request_code(anonymous_client):
    return lambda login=PHONE: anonymous_client.post("/auth/code", json={"login": login})


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, login=PHONE: anonymous_client.post("/auth/verify", json={"login": login, "code": code})


@pytest.fixture
def fail_verification(verify_code, get_wrong_code):
    async def fail_verification(attempt_count, login=PHONE):
        return [await verify_code(get_wrong_code(), login) for _ in range(attempt_count)][-1]

    return fail_verification


@pytest.mark.parametrize("login", ["8(912)345-67-89", "+7 912 345 67 89", "9123456789"])
async def test_phone_spellings_sign_in_as_the_same_user(login, request_code, verify_code, get_last_code, create_client):
    await request_code(login)

    token = (await verify_code(get_last_code(), login)).json()["token"]

    assert (await create_client(token).get("/me")).json()["phone"] == PHONE


async def test_contract_number_signs_in_as_the_holder(flat, request_code, verify_code, get_last_code, create_client):
    login = flat.logins.contract_no.replace("-", " ")
    await request_code(login)

    token = (await verify_code(get_last_code(), login)).json()["token"]

    assert (await create_client(token).get("/me")).json()["role"] == "holder"


async def test_unknown_contract_gets_the_same_responses_as_a_known_one(flat, request_code, fail_verification):
    async def collect_responses(login):
        responses = [await request_code(login), await fail_verification(1, login)]
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses(flat.logins.contract_no) == await collect_responses("0000-0000")


async def test_code_is_stored_hashed(request_code, get_last_code, execute_statement):
    await request_code()

    code_hash = (await execute_statement(select(VerificationCode.code_hash))).scalar_one()

    assert get_last_code() not in code_hash


async def test_code_works_once(request_code, verify_code, get_last_code):
    await request_code()
    await verify_code(get_last_code())

    assert (await verify_code(get_last_code())).json()["code"] == "code_expired"


async def test_code_expires_after_five_minutes(request_code, verify_code, get_last_code, clock):
    await request_code()
    clock.advance(minutes=5)

    assert (await verify_code(get_last_code())).json()["code"] == "code_expired"


async def test_wrong_code_reports_remaining_attempts(request_code, fail_verification):
    await request_code()

    assert (await fail_verification(2)).json()["details"] == {"attemptsLeft": 3}


async def test_fifth_wrong_code_locks_for_fifteen_minutes(request_code, fail_verification):
    await request_code()

    response = await fail_verification(5)

    assert (response.status_code, response.json()["details"]) == (423, {"retryAfterSeconds": 900})


async def test_lock_refuses_the_correct_code(request_code, verify_code, fail_verification, get_last_code):
    await request_code()
    await fail_verification(5)

    assert (await verify_code(get_last_code())).status_code == 423


async def test_lock_ends_after_fifteen_minutes(request_code, verify_code, fail_verification, get_last_code, clock):
    await request_code()
    await fail_verification(5)
    clock.advance(minutes=15)
    await request_code()

    assert (await verify_code(get_last_code())).status_code == 200


async def test_resending_keeps_the_failure_count(request_code, fail_verification):
    await request_code()
    await fail_verification(4)
    await request_code()

    assert (await fail_verification(1)).status_code == 423


async def test_contract_and_phone_share_the_failure_count(flat, request_code, fail_verification):
    await request_code(flat.logins.contract_no)
    await fail_verification(4, flat.logins.contract_no)

    assert (await fail_verification(1, flat.holder.phone)).status_code == 423


async def test_parallel_guesses_are_all_counted(request_code, verify_code, get_wrong_code):
    await request_code()

    responses = await asyncio.gather(*(verify_code(get_wrong_code()) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [400] * 4 + [423] * 6


async def test_sends_are_limited_per_phone(request_code, settings):
    settings.hourly_codes_per_phone = 1
    await request_code()

    assert (await request_code()).status_code == 429


async def test_sends_are_limited_per_client_address(request_code, settings):
    settings.hourly_codes_per_client_address = 1
    await request_code("+79120000001")

    assert (await request_code("+79120000002")).status_code == 429


async def test_sms_failure_is_logged_for_the_operator(request_code, gateways, caplog):
    gateways.sms.send_sms = AsyncMock(side_effect=SmsUnavailableError("Kannel answered status_code=403"))

    await request_code()

    assert "Kannel answered status_code=403" in caplog.text


async def test_phone_outside_configured_countries_is_refused(request_code):
    assert (await request_code("+447911123456")).json()["code"] == "unsupported_country"


@pytest.mark.parametrize("template", [*SIGN_IN_TEXTS.values(), *JOIN_CONTRACT_TEXTS.values()])
def test_sms_fits_one_ucs2_message(template):
    assert len(template.format(code="123456")) <= 70
