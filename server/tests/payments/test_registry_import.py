from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.environment import Fault
from kalitka.accounts.models import Account, Address
from kalitka.invoices.matching import build_address_key
from tests.payments.driver import POWER

NEW_SUPPLIER = {"supplier": "2001", "supplierName": "Горгаз"}

pytestmark = pytest.mark.usefixtures("flat")


@pytest.fixture
def upload_registry(operator_client, clock):
    def upload_registry(text, file_encoding="cp1251", **options):
        defaults = {"period": "2027-01", "asOf": clock.now().isoformat(), "supplier": "1001"}
        content = text.encode(file_encoding)
        return operator_client.post("/operator/invoices/import", params=defaults | options, content=content)

    return upload_registry


@pytest.fixture
def import_balance(upload_registry, invoice):
    async def import_balance(amount, **options):
        (await upload_registry(f"Соколова А.;;{invoice['utilityAccountNo']};{amount}", **options)).raise_for_status()

    return import_balance


@pytest.fixture
def list_unpaid_amounts(driver):
    async def list_unpaid_amounts(supplier=POWER):
        return [invoice["unpaid"] for invoice in await driver.get_json("/invoices") if invoice["supplier"] == supplier]

    return list_unpaid_amounts


@pytest.fixture
def address(flat):
    return f"NORTHPORT,Linden Street,12,{flat.address.flat}"


async def test_newer_period_supersedes_the_unpaid_invoice(import_balance, list_unpaid_amounts):
    await import_balance("2 300,00")

    assert await list_unpaid_amounts() == ["2300.00"]


async def test_superseded_invoice_cannot_be_paid(import_balance, client, invoice):
    await import_balance("2300")

    response = await client.post("/payments", json={"items": [{"invoiceId": invoice["id"], "amount": "1"}]})

    assert response.status_code == 404


async def test_payment_before_the_cut_off_is_not_subtracted_again(driver, import_balance, list_unpaid_amounts):
    await driver.complete_payment()
    await driver.run_jobs()

    await import_balance("1100")

    assert await list_unpaid_amounts() == ["1100.00"]


async def test_payment_after_the_cut_off_is_subtracted(driver, import_balance, list_unpaid_amounts, clock):
    cut_off = clock.now()
    await driver.complete_payment()
    await driver.run_jobs(seconds=1)

    await import_balance("2300", asOf=cut_off.isoformat())

    assert await list_unpaid_amounts() == ["1100.00"]


async def test_payment_that_is_not_posted_yet_is_subtracted(driver, import_balance, list_unpaid_amounts, faults):
    faults.add(Fault.SETTLEMENT_OFFLINE)
    await driver.complete_payment()
    await driver.run_jobs(hours=1)

    await import_balance("2300")

    assert await list_unpaid_amounts() == ["1100.00"]


async def test_payment_pending_during_an_import_pays_the_new_invoice(driver, import_balance, list_unpaid_amounts):
    payment = await driver.start_payment()
    await import_balance("2300")

    await driver.enter_card(payment)
    await driver.send_callback(payment)

    assert await list_unpaid_amounts() == ["1100.00"]


async def test_payment_pending_during_an_import_blocks_the_new_invoice(driver, import_balance):
    await driver.start_payment()

    await import_balance("2300")

    assert (await driver.request_payment()).json()["code"] == "payment_pending"


async def test_repeated_import_changes_nothing(driver, import_balance):
    await import_balance("2300")
    expected_invoices = await driver.get_json("/invoices")

    await import_balance("2300")

    assert await driver.get_json("/invoices") == expected_invoices


@pytest.mark.parametrize(("period", "age_days"), [("2026-11", 0), ("2026-12", 8)])
async def test_older_registry_is_ignored(import_balance, list_unpaid_amounts, clock, period, age_days):
    await import_balance("5", period=period, asOf=(clock.now() - timedelta(days=age_days)).isoformat())

    assert await list_unpaid_amounts() == ["1200.00"]


@pytest.mark.parametrize("amount", ["0", "-150.25"])
async def test_balance_without_debt_is_paid(driver, import_balance, amount):
    await import_balance(amount)

    assert (await driver.get_invoice())["status"] == "paid"


async def test_dry_run_saves_nothing(import_balance, list_unpaid_amounts):
    await import_balance("2300", dryRun=True)

    assert await list_unpaid_amounts() == ["1200.00"]


async def test_new_account_is_linked_by_its_address(upload_registry, address, list_unpaid_amounts):
    await upload_registry(f"#SERVICE 2001\r\nСоколова;{address};77;310.40;;;\r\n# FILESUM 310.40", **NEW_SUPPLIER)

    assert await list_unpaid_amounts("Горгаз") == ["310.40"]


async def test_column_list_and_encoding_describe_another_layout(upload_registry, flat, list_unpaid_amounts):
    text = f"ГАЗ-77|Соколова|{flat.account.contract_no}|310,40"

    await upload_registry(text, "cp866", encoding="cp866", columns="account,name,contract,amount", **NEW_SUPPLIER)

    assert await list_unpaid_amounts("Горгаз") == ["310.40"]


async def test_row_of_a_non_subscriber_is_counted(upload_registry):
    response = await upload_registry("Петров;Northport,Oak St,1,1;77;10")

    assert response.json()["counts"] == {"rows without a subscriber": 1}


async def test_address_with_two_contracts_is_not_guessed(
    upload_registry, address, flat, create_flat, execute_statement
):
    await create_flat()
    await execute_statement(update(Address).values(flat=flat.address.flat))

    response = await upload_registry(f"Соколова;{address};77;10")

    assert response.json()["counts"] == {"rows with several contracts": 1}


async def test_account_of_a_closed_contract_moves_to_the_new_one(
    upload_registry, address, create_flat, execute_statement, clock, list_unpaid_amounts
):
    old_flat = await create_flat()
    await upload_registry(f"77;{old_flat.account.contract_no};10", columns="account,contract,amount", **NEW_SUPPLIER)
    await execute_statement(update(Account).where(Account.id == old_flat.account.id).values(closed_at=clock.now()))

    await upload_registry(f"Соколова;{address};77;20", **NEW_SUPPLIER)

    assert await list_unpaid_amounts("Горгаз") == ["20.00"]


async def test_operator_links_an_account_manually(upload_registry, operator_client, flat, list_unpaid_amounts):
    await operator_client.put("/operator/suppliers/1001/accounts/77/1", json={"contractNo": flat.account.contract_no})

    await upload_registry("Соколова;;77/1;10")

    assert await list_unpaid_amounts() == ["1200.00", "10.00"]


async def test_number_with_other_leading_zeros_is_refused(upload_registry, address, invoice):
    response = await upload_registry(f"Соколова;{address};0{invoice['utilityAccountNo']};10")

    assert "only by leading zeros" in response.json()["message"]


@pytest.mark.parametrize(
    ("text", "options", "expected_message"),
    [
        ("#FILESUM 10.01\nA;;77;10", {}, "#FILESUM is 10.01 but the rows add up to 10.00"),
        ("#SERVICE 1002\nA;;77;10", {}, "file has #SERVICE '1002' but supplier='1001'"),
        ("#SERVICE 1001\nA;;77;10\n#SERVICE 1002", {}, "#SERVICE appears twice"),
        ("A;;77;10\nB;;77;20", {}, "row 2, column account, value '77': already in row 1"),
        ("A;;1.2E+11;10", {}, "format a spreadsheet's column as text"),
        ("A;;77;ten", {}, "row 1, column amount, value 'ten'"),
        ("#SERVICE 1001;;;", {}, "file has no rows"),
        ("A,,77,10", {}, "separated by ';', '|' or a tab"),
        ("A;;77;10", {"supplier": "9"}, "supplier='9' is new"),
        ("A;;77;10", {"columns": "name,account"}, "must name account and amount"),
        ("A;;77;10", {"asOf": "2027-01-10T00:00Z"}, "would hide later payments"),
        ("A;;77;10", {"asOf": "2027-01-01T00:00"}, "timezone"),
        ("A;;77;10", {"period": "2072-01"}, "starts over 31 days after"),
        ("A;;77;10", {"asOf": "20270101"}, "starts over 31 days after"),
    ],
)
async def test_invalid_registry_is_refused_with_its_cause(upload_registry, text, options, expected_message):
    response = await upload_registry(text, **options)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


def test_address_key_ignores_markers_and_case():
    assert build_address_key(["г. Орёл", "ул. Липовая", "д. 12А", "кв.48"]) == build_address_key(
        ["ОРЕЛ", "ЛИПОВАЯ УЛ", "12 а", "48"]
    )


@pytest.mark.parametrize("other_building", ["12Д", "1/2", "12/1"])
def test_address_key_keeps_buildings_apart(other_building):
    assert build_address_key([other_building]) != build_address_key(["12"])
