"""Commands that create, list and revoke the keys of the operator API."""

import re
import secrets

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.audit import audit_command
from kalitka.backoffice.models import OperatorKey
from kalitka.clock import SystemClock
from kalitka.commands import exit_with_error, run_in_session
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.tokens import hash_random_token

KEY_NAME_PATTERN = re.compile(r"[\w.-]{1,64}")


def create_key(name: str) -> None:
    """Create an operator API key and print it. Only its hash is stored, so it cannot be shown again."""
    if not KEY_NAME_PATTERN.fullmatch(name):
        exit_with_error(f"name={name!r} must be 1 to 64 letters, digits, dots, hyphens or underscores")
    key = secrets.token_urlsafe(32)

    async def store_key(session: AsyncSession) -> None:
        # A revoked key keeps its name, so that each actor in the audit log is one key.
        if await session.get(OperatorKey, name):
            raise ValidationFailedError(f"a key with name={name!r} already exists; choose another name")
        session.add(OperatorKey(name=name, key_hash=hash_random_token(key), created_at=SystemClock().now()))
        audit_command(session, f"create-key {name}")
        await session.commit()

    run_in_session(store_key)
    typer.echo(key)


def list_keys() -> None:
    """List the names of the operator API keys."""

    async def load_keys(session: AsyncSession) -> list[OperatorKey]:
        return list(await session.scalars(select(OperatorKey).order_by(OperatorKey.name)))

    for key in run_in_session(load_keys):
        state = f"revoked {key.revoked_at:%Y-%m-%d}" if key.revoked_at else "active"
        typer.echo(f"{key.name}\tcreated {key.created_at:%Y-%m-%d}\t{state}")


def revoke_key(name: str) -> None:
    """Revoke an operator API key, with effect from its next request."""

    async def store_revocation(session: AsyncSession) -> None:
        key = await session.get(OperatorKey, name)
        if key is None:
            raise NotFoundError(f"no key has name={name!r}")
        key.revoked_at = key.revoked_at or SystemClock().now()
        audit_command(session, f"revoke-key {name}")
        await session.commit()

    run_in_session(store_revocation)
    typer.echo(f"Revoked {name}.")
