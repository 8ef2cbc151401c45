import pytest

from kalitka.backoffice.imports.job import ImportJob, InvalidFileError, run_importer
from kalitka.internet.disconnects import send_pending_disconnects
from kalitka.internet.line_import import import_lines
from tests.support.home_network import get_json

LINE = {"radiusUsername": "anna", "nasAddress": "127.0.0.1", "acsDeviceId": None, "tierMbps": 300}


def get_line_path(flat):
    return f"/operator/accounts/{flat.account.contract_no}/line"


@pytest.fixture
def import_rows(context):
    async def import_rows(*rows):
        job = ImportJob("\n".join(["Договор;Логин;NAS;Скорость", *rows]))
        async with context.create_session.begin() as session:
            return await run_importer(session, import_lines, job)

    return import_rows


@pytest.mark.parametrize("path", ["/schedule", "/internet", "/network"])
async def test_account_without_a_line_is_refused(client, path):
    assert (await client.get(path)).json()["code"] == "line_required"


async def test_provisioned_line_reaches_the_resident(operator_client, client, flat):
    await operator_client.put(get_line_path(flat), json=LINE)

    status = await get_json(client, "/network")

    assert (status["tierMbps"], status["router"]) == (300, "unmonitored")


async def test_provisioning_a_blocked_account_disconnects_it(operator_client, context, flat, radius, update_account):
    await update_account(has_overdue_debt=True)
    await operator_client.put(get_line_path(flat), json=LINE)

    await send_pending_disconnects(context)

    assert list(radius.disconnected_usernames) == ["anna"]


async def test_provisioning_an_unblocked_account_leaves_its_session(operator_client, context, flat, radius):
    (await operator_client.put(get_line_path(flat), json=LINE)).raise_for_status()

    await send_pending_disconnects(context)

    assert not radius.disconnected_usernames


async def test_username_of_another_line_is_refused(operator_client, create_flat, line):
    response = await operator_client.put(
        get_line_path(await create_flat()), json=LINE | {"radiusUsername": line.radius_username}
    )

    assert "belongs to another contract" in response.json()["message"]


@pytest.mark.usefixtures("line")
async def test_line_of_a_closed_contract_can_be_deleted(operator_client, flat, clock, update_account):
    await update_account(closed_at=clock.now())

    (await operator_client.delete(get_line_path(flat))).raise_for_status()

    assert (await operator_client.get(get_line_path(flat))).status_code == 404


@pytest.mark.parametrize("speed", ["1000", "1 000", "1000,00", "1000 Мбит/с"])
@pytest.mark.usefixtures("line")
async def test_import_updates_a_line(import_rows, client, flat, speed):
    await import_rows(f"{flat.account.contract_no};anna;127.0.0.1;{speed}")

    assert (await get_json(client, "/network"))["tierMbps"] == 1000


async def test_import_without_a_device_id_keeps_the_stored_one(import_rows, operator_client, flat, line):
    await import_rows(f"{flat.account.contract_no};anna;127.0.0.1;100")

    assert (await get_json(operator_client, get_line_path(flat)))["acsDeviceId"] == line.acs_device_id


async def test_repeated_import_changes_nothing(import_rows, flat):
    row = f"{flat.account.contract_no};anna;127.0.0.1;100"
    await import_rows(row)

    summary = await import_rows(row)

    assert summary.counts == {"lines saved": 0, "lines unchanged": 1}


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("0000;ilya;127.0.0.1;100", "row 3, column contract_no, value '0000': no open contract"),
        ("{first};ilya;127.0.0.1;100", "row 3, column contract_no.*an earlier row"),
        ("{second};anna;127.0.0.1;100", "row 3, column radius_username.*another contract"),
        ("{second};il ya;127.0.0.1;100", "row 3, column radius_username.*spaces"),
        ("{second};ilya;nas-1;100", "row 3, column nas_address"),
        ("{second};ilya;127.0.0.1;1,000", "row 3, column tier_mbps.*thousands or decimals"),
        ("{second};ilya;127.0.0.1;0", "row 3, column tier_mbps"),
    ],
)
async def test_import_names_the_invalid_cell(import_rows, flat, create_flat, row, expected_message):
    first, second = flat.account.contract_no, (await create_flat()).account.contract_no

    with pytest.raises(InvalidFileError, match=expected_message):
        await import_rows(f"{first};anna;127.0.0.1;100", row.format(first=first, second=second))
