"""Authorization and audit of the staff pages."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request

from kalitka.backoffice.models import AuditEntry
from kalitka.context import Context, DbSession
from kalitka.errors import UnauthenticatedError
from kalitka.staff.cookies import STAFF_PATH, CookieToken, verify_csrf_token
from kalitka.staff.logins import find_session_member
from kalitka.staff.models import StaffMember
from kalitka.staff.rendering import PageRoute


async def get_signed_in_member(
    request: Request, session: DbSession, context: Context, cookie_token: CookieToken = ""
) -> StaffMember:
    member = await find_session_member(session, cookie_token, context.clock.now())
    if member is None:
        raise UnauthenticatedError("staff session is missing or has expired")
    request.state.staff_member = member
    return member


CurrentStaffMember = Annotated[StaffMember, Depends(get_signed_in_member)]


async def audit_staff_request(
    request: Request, member: CurrentStaffMember, session: DbSession, context: Context
) -> None:
    """Add an audit entry, which the handler's commit stores together with its change."""
    if request.method != "GET":
        action = f"{request.method} {request.url.path}"
        session.add(AuditEntry(at=context.clock.now(), actor=f"staff:{member.login}", action=action))


def create_page_router(*, requires_sign_in: bool = True) -> APIRouter:
    sign_in_checks = [Depends(audit_staff_request)] if requires_sign_in else []
    return APIRouter(
        prefix=STAFF_PATH,
        route_class=PageRoute,
        dependencies=[*sign_in_checks, Depends(verify_csrf_token)],
        include_in_schema=False,
    )
