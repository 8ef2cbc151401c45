from typing import Annotated

from fastapi import Depends

from kalitka.auth.dependencies import CurrentAccount
from kalitka.context import Context, DbSession
from kalitka.errors import AppError, FeatureUnavailableError
from kalitka.gateways.acs import AcsGateway
from kalitka.gateways.radius import RadiusGateway
from kalitka.internet.models import Line


class LineRequiredError(AppError):
    status_code = 409
    code = "line_required"


async def get_account_line(account: CurrentAccount, session: DbSession) -> Line:
    line = await session.get(Line, account.id)
    if line is None:
        raise LineRequiredError(f"account_id={account.id} has no provisioned line")
    return line


async def get_radius_gateway(context: Context) -> RadiusGateway:
    if context.gateways.home_network.radius is None:
        raise FeatureUnavailableError("KALITKA_RADIUS_SECRET is not set")
    return context.gateways.home_network.radius


async def get_acs_gateway(context: Context) -> AcsGateway:
    if context.gateways.home_network.acs is None:
        raise FeatureUnavailableError("KALITKA_ACS_URL is not set")
    return context.gateways.home_network.acs


AccountLine = Annotated[Line, Depends(get_account_line)]
Radius = Annotated[RadiusGateway, Depends(get_radius_gateway)]
Acs = Annotated[AcsGateway, Depends(get_acs_gateway)]
