"""Audit of command-line changes. `audit_operator_request` covers the operator API."""

import getpass

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.models import AuditEntry
from kalitka.clock import SystemClock


def audit_command(session: AsyncSession, action: str) -> None:
    """Add an audit entry, which the command's commit stores together with its change."""
    session.add(AuditEntry(at=SystemClock().now(), actor=f"cli:{getpass.getuser()}", action=action))
