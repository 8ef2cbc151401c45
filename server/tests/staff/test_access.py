import re
from uuid import uuid4

import pytest

from kalitka.staff import chat_pages, logins, order_pages, outage_pages
from kalitka.staff.sign_in_pages import ATTEMPTS_PER_LOGIN
from tests.support.staff import StaffBrowser

PROTECTED_ROUTES = [
    (method, route.path)
    for module in (chat_pages, order_pages, outage_pages)
    for route in module.router.routes
    for method in route.methods
]
FORM_PATHS = [path for method, path in PROTECTED_ROUTES if method == "POST"] + ["/staff/sign-in", "/staff/sign-out"]


def fill_parameters(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)


async def test_every_page_requires_sign_in(anonymous_client):
    responses = [await anonymous_client.request(method, fill_parameters(path)) for method, path in PROTECTED_ROUTES]

    assert {response.headers["Location"] for response in responses} == {"/staff/sign-in"}


async def test_every_form_requires_the_csrf_token(agent):
    responses = [await agent.client.post(fill_parameters(path), data={"text": "Hello"}) for path in FORM_PATHS]

    assert {response.status_code for response in responses} == {403}


async def test_csrf_token_of_another_browser_is_refused(agent, create_client):
    foreign_token = await StaffBrowser(create_client()).get_csrf_token()

    assert (await agent.submit_form("/sign-out", csrfToken=foreign_token)).status_code == 403


async def test_login_ignores_case_and_spaces(browser):
    await browser.sign_in(login=" Olga ")

    assert await browser.is_signed_in()


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"password": "\0"}, {"login": "ivan"}, {"login": "\0"}])
async def test_wrong_credentials_get_one_message(browser, credentials):
    assert "Wrong login or password." in (await browser.sign_in(**credentials)).text


async def test_sign_in_is_rate_limited(browser):
    for _ in range(ATTEMPTS_PER_LOGIN):
        await browser.sign_in(password="wrong")

    assert (await browser.sign_in()).status_code == 429


async def test_password_check_holds_no_database_connection(browser, engine, monkeypatch):
    """Otherwise 15 simultaneous sign-ins would delay the doors."""
    connection_counts = []
    monkeypatch.setattr(logins.password_hasher, "verify", lambda *_: connection_counts.append(engine.pool.checkedout()))

    await browser.sign_in()

    assert connection_counts == [0]


async def test_sign_in_replaces_the_cookie(browser):
    anonymous_token = await browser.get_csrf_token()

    await browser.sign_in()

    assert await browser.get_csrf_token() != anonymous_token


async def test_cookie_is_restricted(browser, settings):
    settings.public_url = "https://127.0.0.1"

    response = await browser.client.get("/staff/sign-in")

    assert response.headers["Set-Cookie"].endswith("HttpOnly; Path=/staff; SameSite=lax; Secure")


async def test_sign_out_ends_the_session(agent):
    await agent.submit_form("/sign-out")

    assert not await agent.is_signed_in()


async def test_session_expires(agent, clock):
    clock.advance(hours=12)

    assert not await agent.is_signed_in()
