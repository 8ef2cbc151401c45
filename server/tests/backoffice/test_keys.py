import pytest
from sqlalchemy import select

from kalitka.backoffice.models import OperatorKey


@pytest.fixture
async def key(run_command):
    return (await run_command("create-key", "crm")).stdout.strip()


async def test_created_key_is_accepted(key, create_client):
    assert (await create_client(key).get("/operator/cities")).status_code == 200


async def test_key_is_not_stored(key, execute_statement):
    result = await execute_statement(select(OperatorKey.__table__))

    assert key not in str(result.one())


async def test_revoked_key_is_refused(key, run_command, create_client):
    await run_command("revoke-key", "crm")

    assert (await create_client(key).get("/operator/cities")).status_code == 401


async def test_list_shows_revoked_key(key, run_command):
    await run_command("revoke-key", "crm")

    assert "\trevoked " in (await run_command("list-keys")).stdout


async def test_name_cannot_be_reused(key, run_command):
    assert "already exists" in (await run_command("create-key", "crm")).stderr


async def test_resident_token_is_refused(client):
    assert (await client.get("/operator/cities")).status_code == 401


async def test_audit_log_names_key_of_change(operator_client):
    await operator_client.put("/operator/cities/Omsk", json={"timeZone": "Asia/Omsk"})

    [entry] = (await operator_client.get("/operator/audit")).json()["items"]

    assert (entry["actor"], entry["action"]) == ("key:test", "PUT /operator/cities/Omsk")


async def test_audit_log_omits_refused_change(operator_client):
    await operator_client.post("/operator/accounts/1/close")

    assert (await operator_client.get("/operator/audit")).json()["items"] == []
