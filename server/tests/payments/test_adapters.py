"""Replies that real gateways send and our simulators do not."""

import json
from datetime import UTC, datetime
from decimal import Decimal

import httpx
import pytest

from kalitka.gateways.bank import BankOrderState, BankUnavailableError
from kalitka.gateways.payments import create_payment_gateways
from kalitka.gateways.rbs import RbsBankGateway, RbsSettings
from kalitka.gateways.settlement import OsmpSettings, OsmpSettlementGateway, SettlementResult, Transfer
from kalitka.localization import Language

LOGIN = {"username": "user", "password": "secret"}
TRANSFER = Transfer(123, "1001", "77", Decimal(1200))


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_http_client(requests):
    def create_http_client(content):
        def respond(request):
            requests.append(request)
            return httpx.Response(200, content=content)

        return httpx.AsyncClient(transport=httpx.MockTransport(respond))

    return create_http_client


@pytest.fixture
def create_bank(create_http_client):
    return lambda reply, **settings: RbsBankGateway(
        RbsSettings(url="http://127.0.0.1/rest/", **LOGIN, **settings), create_http_client(json.dumps(reply))
    )


@pytest.fixture
def create_settlement(create_http_client):
    return lambda content, **settings: OsmpSettlementGateway(
        OsmpSettings(url="http://127.0.0.1/osmp?agent=5", **LOGIN, **settings), create_http_client(content)
    )


async def test_bank_status_may_omit_the_error_code_and_name_the_mask_pan(create_bank):
    bank = create_bank({"orderStatus": 2, "amount": 120050, "cardAuthInfo": {"pan": "222100XXXXXX0009"}})

    order = await bank.get_order("1", Language.ENGLISH)

    assert (order.state, order.amount, order.card_brand) == (BankOrderState.PAID, Decimal("1200.50"), "mastercard")


async def test_full_card_number_from_the_bank_is_cut_to_four_digits(create_bank):
    bank = create_bank({"orderStatus": 2, "amount": 1, "cardAuthInfo": {"pan": "4111111111111111"}})

    assert (await bank.get_order("1", Language.ENGLISH)).card_mask == "•••• 1111"


@pytest.mark.parametrize(
    "reply",
    [
        {"errorCode": "5"},
        "<html>",
        {"orderStatus": 2},
        {"orderStatus": 9, "amount": 1},
        {"orderStatus": 4, "amount": 1},
    ],
)
async def test_unusable_bank_reply_is_an_error(create_bank, reply):
    with pytest.raises(BankUnavailableError):
        await create_bank(reply).get_order("1", Language.ENGLISH)


async def test_json_dialect_sends_kopecks_as_a_number(create_bank, requests):
    await create_bank({"errorCode": "0"}, body_format="json").refund_order("1", Decimal("19.99"))

    assert json.loads(requests[0].content) == {"userName": "user", "password": "secret", "orderId": "1", "amount": 1999}


async def test_payer_who_left_the_page_is_not_reported_as_declined(create_bank):
    bank = create_bank({"orderStatus": 6, "amount": 1, "actionCode": -2014})

    assert (await bank.get_order("1", Language.ENGLISH)).failure_reason == "session_expired"


@pytest.mark.parametrize(
    ("settings", "expected_suffix"), [({}, ""), ({"merchant_login": "provider"}, "&merchantLogin=provider")]
)
async def test_cancellation_sends_every_identifier_of_the_order(create_bank, requests, settings, expected_suffix):
    await create_bank({"errorCode": "0"}, **settings).cancel_order("1", "2")

    assert requests[0].content.decode() == f"userName=user&password=secret&orderId=1&orderNumber=2{expected_suffix}"


async def test_pay_request_has_the_osmp_parameters(create_settlement, requests):
    await create_settlement("").pay_transfer(TRANSFER, datetime(2027, 1, 9, 22, 30, tzinfo=UTC))

    assert dict(requests[0].url.params) == {
        "agent": "5",
        "command": "pay",
        "txn_id": "123",
        "txn_date": "20270110013000",
        "prv_id": "1001",
        "account": "77",
        "sum": "1200.00",
    }


@pytest.mark.parametrize(
    ("result_code", "expected_result"),
    [(0, "ACCEPTED"), (1, "RETRY"), (90, "RETRY"), (999, "RETRY"), ("", "RETRY"), (5, "REFUSED"), (300, "REFUSED")],
)
async def test_windows_1251_reply_maps_to_a_result(create_settlement, result_code, expected_result):
    body = f"<response><result>{result_code}</result><comment>Ответ</comment></response>"
    content = f'<?xml version="1.0" encoding="windows-1251"?>{body}'.encode("cp1251")

    assert await create_settlement(content).check_transfer(TRANSFER) is SettlementResult[expected_result]


async def test_settlement_reply_may_start_with_whitespace(create_settlement):
    settlement = create_settlement('\n  <?xml version="1.0" encoding="UTF-8"?><response><result>0</result></response>')

    assert await settlement.check_transfer(TRANSFER) is SettlementResult.ACCEPTED


async def test_malformed_settlement_reply_is_retried(create_settlement):
    assert await create_settlement("<html><br>").check_transfer(TRANSFER) is SettlementResult.RETRY


async def test_dialects_duplicate_code_can_mean_accepted(create_settlement):
    settlement = create_settlement("<response><result>8</result></response>", accepted_codes={0, 8})

    assert await settlement.check_transfer(TRANSFER) is SettlementResult.ACCEPTED


def test_bank_settings_alone_enable_top_ups(monkeypatch):
    for name, value in {"url": "http://127.0.0.1", **LOGIN}.items():
        monkeypatch.setenv(f"KALITKA_BANK_{name.upper()}", value)

    assert create_payment_gateways().settlement is None
