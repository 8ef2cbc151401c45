from datetime import datetime
from typing import Self
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account
from kalitka.backoffice.lookups import get_city, get_open_account
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.internet import outages
from kalitka.internet.events import NetworkChangedEvent
from kalitka.internet.lines import LineFields, find_username_owners, save_lines
from kalitka.internet.models import Line, LineState, Outage, RouterState
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.schemas import ApiModel, ApiRequest

router = APIRouter(tags=["operator"])


class LineRequest(LineFields, ApiRequest): ...


class LineResponse(LineFields, ApiModel):
    reported_state: LineState
    router_state: RouterState


class LineStateRequest(ApiRequest):
    state: LineState


class OutageRequest(outages.OutageDraft):
    city: str = Field(max_length=200)


class OutageResponse(ApiModel):
    id: UUID
    city: str
    street: str | None
    building: str | None
    text: str
    eta_at: datetime | None
    started_at: datetime

    @classmethod
    def from_outage(cls, outage: Outage) -> Self:
        return cls(
            id=outage.id,
            city=outage.city.name,
            street=outage.street,
            building=outage.building,
            text=outage.text,
            eta_at=outage.eta_at,
            started_at=outage.started_at,
        )


async def load_line(session: AsyncSession, contract_no: str) -> Line:
    """Load the line of an open or a closed contract."""
    line = await session.scalar(
        select(Line).join(Account).where(Account.contract_key == normalize_contract_no(contract_no))
    )
    if line is None:
        raise NotFoundError(f"contract_no={contract_no!r} has no line")
    return line


@router.get("/accounts/{contract_no}/line")
async def get_line(contract_no: str, session: DbSession) -> LineResponse:
    return LineResponse.model_validate(await load_line(session, contract_no))


@router.put("/accounts/{contract_no}/line")
async def save_line(contract_no: str, body: LineRequest, session: DbSession, context: Context) -> LineResponse:
    account = await get_open_account(session, contract_no)
    username_owners = await find_username_owners(session, [body.radius_username])
    if username_owners.get(body.radius_username, account.id) != account.id:
        raise ValidationFailedError(f"radiusUsername={body.radius_username!r} belongs to another contract")
    await save_lines(session, {account.id: body}, context.clock.now())
    await session.commit()
    return await get_line(contract_no, session)


@router.delete("/accounts/{contract_no}/line", status_code=204)
async def delete_line(contract_no: str, session: DbSession) -> None:
    """Free the line's RADIUS user name. Its logins are no longer blocked for any reason."""
    line = await load_line(session, contract_no)
    await session.delete(line)
    await publish_to_accounts(session, [line.account_id], NetworkChangedEvent())
    await session.commit()


@router.put("/accounts/{contract_no}/line/state", status_code=204)
async def report_line_state(contract_no: str, body: LineStateRequest, session: DbSession) -> None:
    """For the operator's monitoring, when the subscriber's port goes down or comes up."""
    line = await load_line(session, contract_no)
    line.reported_state = body.state
    await publish_to_accounts(session, [line.account_id], NetworkChangedEvent())
    await session.commit()


@router.get("/outages")
async def list_outages(session: DbSession) -> list[OutageResponse]:
    return [OutageResponse.from_outage(outage) for outage in await outages.list_open_outages(session)]


@router.post("/outages", status_code=201)
async def create_outage(body: OutageRequest, session: DbSession, context: Context) -> OutageResponse:
    outage = await outages.create_outage(session, await get_city(session, body.city), body, context.clock.now())
    await session.commit()
    return OutageResponse.from_outage(outage)


@router.put("/outages/{outage_id}")
async def update_outage(
    outage_id: UUID, body: outages.OutageNotice, session: DbSession, context: Context
) -> OutageResponse:
    outage = await outages.update_outage(session, outage_id, body, context.clock.now())
    await session.commit()
    return OutageResponse.from_outage(outage)


@router.post("/outages/{outage_id}/resolve", status_code=204)
async def resolve_outage(outage_id: UUID, session: DbSession, context: Context) -> None:
    await outages.resolve_outage(session, outage_id, context.clock.now())
    await session.commit()
