"""The route that FreeRADIUS's `rest` module reads at each login."""

import secrets
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from sqlalchemy import select

from kalitka.context import Context, DbSession
from kalitka.errors import UnauthenticatedError
from kalitka.internet.dependencies import Radius
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.internet.models import Line

radius_login_scheme = HTTPBasic(scheme_name="RadiusLogin", auto_error=False)


async def require_radius_server(
    credentials: Annotated[HTTPBasicCredentials | None, Depends(radius_login_scheme)], context: Context
) -> None:
    radius = context.gateways.home_network.radius
    if not (
        radius
        and credentials
        and secrets.compare_digest(
            credentials.password.encode(), radius.settings.rest_password.get_secret_value().encode()
        )
    ):
        raise UnauthenticatedError("Basic password does not match KALITKA_RADIUS_REST_PASSWORD")


router = APIRouter(tags=["radius"], dependencies=[Depends(require_radius_server)])


@router.get("/radius/profile")
async def get_radius_profile(
    username: Annotated[str, Query(max_length=253, pattern=r"^[^\x00]+$")],
    radius: Radius,
    session: DbSession,
    context: Context,
) -> dict[str, str]:
    """Return the attributes to add to the Access-Accept: the blocked profile, or none. An unknown user gets none."""
    account_id = await session.scalar(select(Line.account_id).where(Line.radius_username == username))
    if account_id is None:
        return {}
    # Storing the state that is granted guarantees a Disconnect when it next changes.
    states = await enforce_internet_state(session, [account_id], context.clock.now())
    await session.commit()
    attributes = radius.settings.blocked_attributes if states[account_id].blocked else {}
    return {f"reply:{name}": value for name, value in attributes.items()}
