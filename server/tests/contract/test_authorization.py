"""Sends every route's sample as every caller. To open a new route, list it in `policy.py`."""

import json

import pytest
from websockets.asyncio.client import connect

from kalitka.realtime.router import UNAUTHENTICATED_CLOSE_CODE
from tests.contract.policy import CALLERS_BY_ROUTE, get_allowed_callers
from tests.contract.provider import Caller
from tests.contract.routes import HTTP_ROUTES, WEBSOCKET_ROUTE, list_routes
from tests.contract.samples import build_sample, build_token, send_sample
from tests.support.servers import serve_on_loopback

OUTSIDERS = [Caller.ANONYMOUS, Caller.NEIGHBOUR, Caller.REMOVED_MEMBER]
CITY_WIDE_ID_NAMES = {"camera_id", "city_id", "outage_id", "panel_camera_id", "panel_id"}


def is_refusal(response):
    is_api_error = response.is_error and response.headers.get("Content-Type") == "application/json"
    match response.json()["code"] if is_api_error else None:
        case "no_footage":
            return False
        case "call_ended":  # A room does not tell a stranger that its call exists.
            return True
    is_sent_to_sign_in = response.headers.get("Location") == "/staff/sign-in" and response.url.path != "/staff/sign-out"
    return response.status_code in (401, 403, 404) or is_sent_to_sign_in


async def call_route(provider, caller, route):
    return await send_sample(provider, caller, route, build_sample(provider, caller, route))


def test_every_served_route_is_covered(provider):
    assert list_routes(provider.api_app) | list_routes(provider.media_app) == {*HTTP_ROUTES, WEBSOCKET_ROUTE}


def test_policy_lists_only_existing_routes():
    assert set(CALLERS_BY_ROUTE) <= set(HTTP_ROUTES)


@pytest.mark.parametrize("route", HTTP_ROUTES)
async def test_route_admits_exactly_its_allowed_callers(provider, route):
    responses = {caller: await call_route(provider, caller, route) for caller in Caller}

    admitted_callers = {caller for caller, response in responses.items() if not is_refusal(response)}
    assert admitted_callers == get_allowed_callers(route)


@pytest.mark.parametrize(
    ("route", "caller"),
    [(route, caller) for route, callers in CALLERS_BY_ROUTE.items() for caller in OUTSIDERS if caller in callers],
)
async def test_open_route_shows_an_outsider_nothing_of_the_household(provider, route, caller):
    private_ids = [str(value) for name, value in provider.ids.items() if name not in CITY_WIDE_ID_NAMES]

    response = await call_route(provider, caller, route)

    assert [value for value in (*private_ids, provider.holder_phone) if value in response.text] == []


@pytest.mark.parametrize("caller", [Caller.MEMBER, Caller.NEIGHBOUR])
async def test_top_up_with_the_holders_saved_card_returns_404(provider, caller):
    body = {"items": [{"amount": "100.00"}], "savedCardId": provider.ids["card_id"]}

    assert (await provider.send_request(caller, "POST", "/payments", json=body)).status_code == 404


async def test_own_order_with_a_photo_of_another_account_is_refused(provider):
    own_address = (await provider.send_request(Caller.NEIGHBOUR, "GET", "/addresses")).json()[0]
    body = build_sample(provider, Caller.NEIGHBOUR, "POST /orders")["json"]
    body |= {"addressId": own_address["id"], "photoIds": [provider.ids["unattached_photo_id"]]}

    response = await provider.send_request(Caller.NEIGHBOUR, "POST", "/orders", json=body)

    assert response.json()["code"] == "photo_unavailable"


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_guest_page_does_not_accept_the_pass_id_as_its_token(provider, method):
    response = await provider.send_request(Caller.ANONYMOUS, method, f"/guest/{provider.ids['pass_id']}")

    assert response.status_code == 404


@pytest.mark.parametrize("token_kind", ["empty", "operator key", "media token"])
async def test_websocket_refuses_anything_but_a_session_token(provider, token_kind):
    tokens = {
        "empty": "",
        "operator key": provider.clients[Caller.OPERATOR].headers["Authorization"].removeprefix("Bearer "),
        "media token": build_token(provider, Caller.HOLDER, "/media"),
    }

    async with (
        serve_on_loopback(provider.api_app) as base_url,
        connect(f"{base_url.replace('http', 'ws')}/ws", proxy=None) as websocket,
    ):
        await websocket.send(json.dumps({"type": "authenticate", "token": tokens[token_kind]}))
        await websocket.wait_closed()

    assert websocket.close_code == UNAUTHENTICATED_CLOSE_CODE
