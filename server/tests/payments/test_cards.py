import logging

import pytest
from sqlalchemy import select, text

from dev.payments.cards import TEST_CARDS
from kalitka.database import Base
from kalitka.payments.models import SavedCard
from tests.payments.driver import HEATING


@pytest.fixture
async def card(driver):
    await driver.complete_payment(save=True)
    [card] = await driver.get_json("/cards")
    return card


async def test_card_is_not_saved_unless_the_payer_asks(driver):
    await driver.complete_payment()

    assert await driver.get_json("/cards") == []


async def test_saving_a_card_twice_lists_it_once(driver, card):
    await driver.complete_payment({HEATING: "1"}, save=True)

    assert await driver.get_json("/cards") == [card]


async def test_saved_card_pays_with_only_its_cvc(driver, card):
    payment = await driver.start_payment({HEATING: "1440.50"}, savedCardId=card["id"])

    await driver.bank_page.post(payment["paymentUrl"], data={"cvc": "123"})
    await driver.send_callback(payment)

    assert (await driver.get_invoice(HEATING))["status"] == "paid"


@pytest.mark.usefixtures("card")
async def test_household_does_not_see_a_saved_card(member_client):
    assert (await member_client.get("/cards")).json() == []


async def test_household_cannot_pay_with_a_saved_card(driver, card, member_client):
    driver.client = member_client

    assert (await driver.request_payment({HEATING: "1"}, savedCardId=card["id"])).status_code == 404


async def test_household_cannot_remove_a_saved_card(card, member_client):
    assert (await member_client.delete(f"/cards/{card['id']}")).status_code == 404


async def test_removed_card_is_unbound_at_the_bank(driver, client, card):
    await client.delete(f"/cards/{card['id']}")

    assert (await driver.get_json("/cards"), driver.bank.bindings) == ([], {})


async def test_removal_succeeds_on_retry_after_a_lost_reply(driver, client, card, transport):
    transport.lost_replies.add("unBindCard.do")
    await client.delete(f"/cards/{card['id']}")
    transport.lost_replies.clear()

    assert (await client.delete(f"/cards/{card['id']}")).status_code == 204


@pytest.mark.usefixtures("card")
async def test_profile_deletion_unbinds_its_cards_at_the_bank(driver, client):
    await client.delete("/me")

    await driver.run_jobs()

    assert driver.bank.bindings == {}


@pytest.mark.usefixtures("card")
async def test_profile_is_deleted_while_the_bank_is_unreachable(client, transport):
    transport.lost_requests.add("unBindCard.do")

    assert (await client.delete("/me")).status_code == 204


@pytest.mark.usefixtures("card")
async def test_card_of_a_deleted_profile_is_unbound_when_the_bank_returns(driver, client, transport, execute_statement):
    transport.lost_requests.add("unBindCard.do")
    await client.delete("/me")
    await driver.run_jobs()
    transport.lost_requests.clear()

    await driver.run_jobs(minutes=5)

    assert (driver.bank.bindings, (await execute_statement(select(SavedCard.id))).all()) == ({}, [])


async def test_card_saved_after_its_profile_was_deleted_is_unbound(driver, client):
    payment = await driver.start_payment()
    await client.delete("/me")
    await driver.enter_card(payment, save=True)

    await driver.run_jobs(seconds=5)

    assert driver.bank.bindings == {}


@pytest.mark.usefixtures("card")
async def test_database_holds_no_card_number(driver, execute_statement):
    await driver.run_jobs()

    tables = [await execute_statement(text(f'SELECT t::text FROM "{name}" t')) for name in Base.metadata.tables]
    dump = "\n".join(row for table in tables for row in table.scalars()).replace(" ", "")

    assert "••••0004" in dump
    assert TEST_CARDS["mir"] not in dump


async def test_logs_hold_no_card_number(driver, caplog):
    caplog.set_level(logging.DEBUG)

    await driver.complete_payment(save=True)
    await driver.run_jobs()

    assert "register.do" in caplog.text
    assert TEST_CARDS["mir"] not in caplog.text.replace(" ", "")
