import asyncio

import pytest
from alembic import command

from dev.databases import replace_database_name
from kalitka.commands import check_database
from kalitka.database import create_alembic_config


@pytest.fixture
def get_exit_message(capsys):
    async def get_exit_message(database_url):
        def run_check():
            with pytest.raises(SystemExit):
                check_database(database_url)

        await asyncio.to_thread(run_check)
        return capsys.readouterr().err

    return get_exit_message


async def test_missing_database_exits_with_its_name(database_url, get_exit_message):
    assert "kalitka_missing" in await get_exit_message(replace_database_name(database_url, "kalitka_missing"))


async def test_unreachable_server_exits_with_the_variable_name(tmp_path, get_exit_message):
    message = await get_exit_message(f"postgresql:///kalitka?host={tmp_path}")

    assert message.startswith("DATABASE_URL: cannot connect")


@pytest.mark.parametrize("revision", ["base", "0008"])
async def test_outdated_schema_exits_with_the_migrate_command(empty_database_url, get_exit_message, revision):
    await asyncio.to_thread(command.stamp, create_alembic_config(empty_database_url), revision)

    assert "run `kalitka migrate`" in await get_exit_message(empty_database_url)
