import asyncio

import pytest
from typer.testing import CliRunner

from kalitka.cli import cli

NEW_PASSWORD = "a new long password"


@pytest.fixture
def run_command(database_url, browser):
    def run_command(*arguments, password=NEW_PASSWORD):
        options = {"input": f"{password}\n{password}\n", "env": {"DATABASE_URL": database_url}}
        return asyncio.to_thread(CliRunner().invoke, cli, list(arguments), **options)

    return run_command


async def test_created_login_can_sign_in(run_command, browser):
    await run_command("create-staff", "ivan", "Иван")

    await browser.sign_in("ivan", NEW_PASSWORD)

    assert await browser.is_signed_in()


@pytest.mark.parametrize(
    ("login", "password", "expected_message"),
    [
        ("olga", NEW_PASSWORD, "already exists"),
        ("иван", NEW_PASSWORD, "Latin letters"),
        ("ivan", "short", "12 to 200 characters"),
    ],
)
async def test_invalid_login_names_the_cause(run_command, login, password, expected_message):
    result = await run_command("create-staff", login, "Ivan", password=password)

    assert result.exit_code == 1
    assert expected_message in result.stderr


@pytest.mark.parametrize("command", ["reset-staff-password", "delete-staff"])
async def test_command_ends_the_sessions(run_command, agent, command):
    await run_command(command, "olga")

    assert not await agent.is_signed_in()


async def test_reset_password_signs_in(run_command, browser):
    await run_command("reset-staff-password", "olga")

    await browser.sign_in(password=NEW_PASSWORD)

    assert await browser.is_signed_in()


async def test_lists_logins(run_command):
    assert (await run_command("list-staff")).stdout == "olga\tOlga\n"
