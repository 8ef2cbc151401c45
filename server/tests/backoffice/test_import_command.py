from sqlalchemy import select

from kalitka.accounts.models import City
from kalitka.backoffice.models import AuditEntry


async def test_dry_run_prints_summary_and_saves_nothing(run_command, samples_directory, execute_statement):
    result = await run_command("import", "subscribers", str(samples_directory / "subscribers.csv"), "--dry-run")

    assert "contracts created: 8" in result.stdout
    assert (await execute_statement(select(City))).all() == []


async def test_import_is_audited(run_command, samples_directory, execute_statement):
    await run_command("import", "panels", str(samples_directory / "panels.csv"))

    assert (await execute_statement(select(AuditEntry.action))).scalar_one() == "import panels panels.csv"


async def test_invalid_file_exits_with_its_error(run_command, samples_directory):
    result = await run_command("import", "subscribers", str(samples_directory / "panels.csv"))

    assert result.exit_code == 1
    assert "lacks the required columns: contract_no" in result.stderr
