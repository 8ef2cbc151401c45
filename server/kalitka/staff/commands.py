"""The commands that manage staff logins. A password is prompted for, which keeps it out of the shell's history."""

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.audit import audit_command
from kalitka.commands import run_in_session
from kalitka.staff import logins
from kalitka.staff.models import StaffMember


def prompt_for_password() -> str:
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


def create_staff_login(login: str, name: str) -> None:
    """Create an agent's login for the staff pages. Residents see NAME in the chat."""
    password = prompt_for_password()

    async def save_member(session: AsyncSession) -> None:
        member = await logins.create_staff_member(session, login, name, password)
        audit_command(session, f"create-staff {member.login}")
        await session.commit()

    run_in_session(save_member)


def reset_staff_password(login: str) -> None:
    """Replace an agent's password and end their sessions."""
    password = prompt_for_password()

    async def save_password(session: AsyncSession) -> None:
        member = await logins.get_staff_member(session, login)
        await logins.replace_password(session, member, password)
        audit_command(session, f"reset-staff-password {member.login}")
        await session.commit()

    run_in_session(save_password)


def delete_staff_login(login: str) -> None:
    """Delete an agent's login and end their sessions. Their messages and audit entries stay."""

    async def delete_member(session: AsyncSession) -> None:
        member = await logins.get_staff_member(session, login)
        await session.delete(member)
        audit_command(session, f"delete-staff {member.login}")
        await session.commit()

    run_in_session(delete_member)


def list_staff_logins() -> None:
    """Print each agent's login and name."""

    async def print_members(session: AsyncSession) -> None:
        for member in await session.scalars(select(StaffMember).order_by(StaffMember.login)):
            typer.echo(f"{member.login}\t{member.name}")

    run_in_session(print_members)
