"""Authorization and audit of the operator's routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from kalitka.backoffice.models import AuditEntry, OperatorKey
from kalitka.context import Context, DbSession
from kalitka.errors import UnauthenticatedError, ValidationFailedError
from kalitka.tokens import hash_random_token

# Sensors post here every minute, which would bury the changes that people make.
UNAUDITED_PATHS = {"/operator/parking/readings"}

operator_key_scheme = HTTPBearer(scheme_name="OperatorKey", auto_error=False)


async def get_operator_key(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_key_scheme)], session: DbSession
) -> OperatorKey:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no operator key")
    key_hash = hash_random_token(credentials.credentials)
    key = await session.scalar(select(OperatorKey).where(OperatorKey.key_hash == key_hash))
    # Returns the connection to the pool, since the request may now wait in `queue_provisioning_write`.
    await session.commit()
    if key is None or key.revoked_at:
        raise UnauthenticatedError("operator key is unknown or revoked")
    return key


CurrentOperatorKey = Annotated[OperatorKey, Depends(get_operator_key)]


async def audit_operator_request(
    request: Request, key: CurrentOperatorKey, session: DbSession, context: Context
) -> None:
    """Add an audit entry, which the handler's commit stores together with its change."""
    if "\x00" in request.url.path:
        raise ValidationFailedError("path must not contain U+0000, which PostgreSQL cannot store")
    if request.method != "GET" and request.url.path not in UNAUDITED_PATHS:
        action = f"{request.method} {request.url.path}"
        session.add(AuditEntry(at=context.clock.now(), actor=f"key:{key.name}", action=action))
