import pytest
from sqlalchemy import insert, select, update

from dev.billing.seed import add_tariffs
from kalitka.accounts.models import Account
from kalitka.backoffice.imports.job import InvalidFileError
from kalitka.backoffice.imports.text import decode_text
from kalitka.backoffice.provisioning.subscriber_import import BATCH_SIZE
from kalitka.billing.jobs import confirm_service_changes
from kalitka.billing.models import Tariff
from kalitka.billing.subscriptions import ServiceState, Subscription

HEADER = "contract_no,holder_phone,city,time_zone,street,building,flat,services,internet_tariff\n"
RUSSIAN_EXCEL_FILE = (
    "Абоненты на 09.01.2027;;;;;;;;;;\r\n"
    ";;;;;;;;;;\r\n"
    "№ договора;ТЕЛЕФОН;Ф.И.О.;Город;Часовой пояс;Улица;Дом;Кв.;Дата договора;Услуги;Баланс\r\n"
    "4812-0002;8 912 555-02-02;Павел  Орлов;Northport;Europe/Moscow;Harbour St;7;12 а;21.11.2022;"
    "Интернет, ТВ, Домофон;1\u00a0250,50\r\n"
    ";;;;;;;;;;\r\n"
).encode("cp1251")


def build_row(contract_no="1", phone="+79125550301", services="intercom", tariff=""):
    return f"{contract_no},{phone},Northport,Europe/Moscow,Harbour St,9,24,{services},{tariff}\n"


async def test_subscriber_imported_after_panel_gets_its_doors(imported_samples, list_doors):
    assert await list_doors("4812-0002") == [("harbour-7-1", "112"), ("harbour-gate", "7#112")]


async def test_rows_of_one_contract_become_its_addresses(imported_samples, get_account):
    addresses = (await get_account("4812-0006"))["addresses"]

    assert [(address["building"], address["flat"]) for address in addresses] == [("7", "55"), ("9", "3")]


async def test_start_date_is_midnight_in_city(imported_samples, get_account):
    assert (await get_account("4812-0001"))["startedAt"] == "2021-03-14T21:00:00Z"


async def test_repeated_import_changes_nothing(imported_samples, import_subscribers, subscribers_csv):
    summary = await import_subscribers(subscribers_csv)

    assert {label: count for label, count in summary.counts.items() if count} == {"contracts unchanged": 8}


async def test_russian_excel_file_gives_same_contract_as_clean_file(import_subscribers, subscribers_csv, get_account):
    await import_subscribers(decode_text(RUSSIAN_EXCEL_FILE))

    summary = await import_subscribers(subscribers_csv)

    assert summary.counts["contracts unchanged"] == 1
    assert (await get_account("4812-0002"))["balance"] == "1250.50"


async def test_later_balance_is_not_posted(imported_samples, import_subscribers, subscribers_csv, get_account):
    await import_subscribers(subscribers_csv.replace(",0.00", ",-500.00"))

    assert [(await get_account(number))["balance"] for number in ("4812-0001", "4812-0002")] == ["0.00", "1250.50"]


async def test_disconnected_service_stays_disconnected(import_subscribers, execute_statement):
    await import_subscribers(HEADER + build_row())
    await execute_statement(update(Subscription).values(state=ServiceState.AVAILABLE))

    await import_subscribers(HEADER + build_row())

    assert (await execute_statement(select(Subscription.state))).scalar_one() is ServiceState.AVAILABLE


async def test_service_that_file_leaves_out_stays_active(import_subscribers, execute_statement):
    await import_subscribers(HEADER + build_row(services="tv"))

    await import_subscribers(HEADER + build_row(services="-"))

    assert (await execute_statement(select(Subscription.state))).scalar_one() is ServiceState.ACTIVE


async def test_internet_tariff_is_assigned(import_subscribers, execute_statement):
    await execute_statement(
        insert(Tariff).values(id="fast", code="internet", name_en="", name_ru="", monthly_fee=900, is_default=False)
    )

    await import_subscribers(HEADER + build_row(services="internet", tariff="fast"))

    assert (await execute_statement(select(Subscription.tariff_id))).scalar_one() == "fast"


async def test_doors_of_shared_flat_go_to_contract_with_intercom(imported_samples, import_subscribers, list_doors):
    await import_subscribers(HEADER + build_row("1", services="internet") + build_row("2", "+79125550302"))

    assert await list_doors("2") == [("harbour-gate", "9#24")]


async def test_contract_that_never_had_intercom_loses_doors_without_confirmation(
    imported_samples, import_subscribers, list_doors
):
    await import_subscribers(HEADER + build_row("1", services="internet"))

    await import_subscribers(HEADER + build_row("2", "+79125550302"))

    assert await list_doors("2") == [("harbour-gate", "9#24")]


async def test_doors_of_shared_flat_move_to_contract_that_connects_intercom(
    imported_samples, import_subscribers, list_doors, sign_in_by_phone, context
):
    await import_subscribers(HEADER + build_row("1", services="internet"))
    await import_subscribers(HEADER + build_row("2", "+79125550302", services="internet"))
    async with context.create_session.begin() as session:
        await add_tariffs(session)
    client = await sign_in_by_phone("+79125550302")

    await client.put("/services/intercom", json={"state": "active"})
    await confirm_service_changes(context)

    assert await list_doors("2") == [("harbour-gate", "9#24")]


async def test_warns_about_new_holder_phone(import_subscribers):
    await import_subscribers(HEADER + build_row("77-1"))

    summary = await import_subscribers(HEADER + build_row("77-1", "+79125550302"))

    assert "contract_no='77-1' has a new holder_phone" in summary.warnings[0]


async def test_closed_contract_is_skipped(imported_samples, import_subscribers, subscribers_csv, operator_client):
    await operator_client.post("/operator/accounts/4812-0001/close")

    summary = await import_subscribers(subscribers_csv)

    assert summary.warnings == ["skipped: contract_no='4812-0001' is closed, and its number cannot be reused"]


async def test_number_that_differs_only_in_separators_does_not_replace_holder(import_subscribers, get_account):
    await import_subscribers(HEADER + build_row("12-345", "+79125550301"))

    await import_subscribers(HEADER + build_row("123-45", "+79125550302"))

    assert (await get_account("12-345"))["holderPhone"] == "+79125550301"


async def test_warns_about_intercom_contract_without_door(import_subscribers):
    summary = await import_subscribers(HEADER + build_row("77-1"))

    assert "no door: 1, such as 77-1" in summary.warnings[0]


async def test_refuses_to_unlink_doors_by_default(imported_samples, import_subscribers, subscribers_csv):
    with pytest.raises(InvalidFileError, match="--allow-unlink"):
        await import_subscribers(subscribers_csv.replace("Harbour St", "Harbor St"))


async def test_one_invalid_row_prevents_whole_import(import_subscribers, subscribers_csv, execute_statement):
    with pytest.raises(InvalidFileError):
        await import_subscribers(subscribers_csv.replace("+79125550208", "none"))

    assert (await execute_statement(select(Account.id))).all() == []


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        (build_row(phone="555"), "row 2, column holder_phone, value '555'"),
        (build_row(services="radio"), "row 2, column services, value 'radio'"),
        (build_row(tariff="gold"), "row 2, column internet_tariff, value 'gold'"),
        (build_row("4.81E+11"), "column contract_no, .* format the column as text"),
        (build_row().replace(",9,", ",09.янв,"), "column building, .* format the column as text"),
        (build_row().replace(",24,", ",24.0,"), "column flat, .* format the column as text"),
        (build_row().replace("Europe/Moscow", ""), "column city, value 'Northport': unknown city; give time_zone"),
        (build_row() + build_row("2").replace("Europe/Moscow", "Asia/Omsk"), "row 3, column time_zone"),
        (build_row() + build_row(phone="+79125550302"), "row 3, column holder_phone, .* differs"),
    ],
)
async def test_error_names_cause(import_subscribers, rows, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        await import_subscribers(HEADER + rows)


async def test_rows_of_one_contract_may_be_more_than_a_batch_apart(import_subscribers, get_account):
    other_rows = "".join(build_row(f"2-{index}") for index in range(BATCH_SIZE + 1))

    await import_subscribers(HEADER + build_row("1") + other_rows + build_row("1").replace(",24,", ",25,"))

    assert [address["flat"] for address in (await get_account("1"))["addresses"]] == ["24", "25"]
