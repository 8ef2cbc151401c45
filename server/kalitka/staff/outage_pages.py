from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Form, Request, Response
from pydantic import NaiveDatetime, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import City
from kalitka.backoffice.lookups import get_city
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.internet import outages
from kalitka.internet.models import Outage
from kalitka.staff.dependencies import create_page_router
from kalitka.staff.rendering import redirect_to_page, render_staff_page

TextField = Annotated[str, Form()]
# A wall-clock time of the outage's city.
EtaField = Annotated[NaiveDatetime | None, Form()]

router = create_page_router()


def localize_eta(eta: datetime | None, city: City) -> datetime | None:
    return eta.replace(tzinfo=ZoneInfo(city.time_zone)) if eta else None


def format_eta_field(outage: Outage) -> str:
    return f"{outage.eta_at.astimezone(ZoneInfo(outage.city.time_zone)):%Y-%m-%dT%H:%M}" if outage.eta_at else ""


async def render_outages(
    request: Request, session: AsyncSession, error: str | None = None, edited_outage_id: UUID | None = None
) -> Response:
    return await render_staff_page(
        request,
        "outages.html",
        422 if error else 200,
        error=error,
        edited_outage_id=edited_outage_id,
        outages=await outages.list_open_outages(session),
        city_names=(await session.scalars(select(City.name).order_by(City.name))).all(),
        format_eta_field=format_eta_field,
        max_text_length=outages.MAX_OUTAGE_TEXT_LENGTH,
    )


@router.get("/outages")
async def show_outages(request: Request, session: DbSession) -> Response:
    return await render_outages(request, session)


@router.post("/outages")
async def create_outage(
    request: Request,
    session: DbSession,
    context: Context,
    city_name: Annotated[str, Form(alias="city")],
    street: TextField = "",
    building: TextField = "",
    text: TextField = "",
    eta: EtaField = None,
) -> Response:
    city = await get_city(session, city_name)
    try:
        draft = outages.OutageDraft(street=street, building=building, text=text, eta_at=localize_eta(eta, city))
        await outages.create_outage(session, city, draft, context.clock.now())
    except ValidationError:
        return await render_outages(request, session, "invalid_outage")
    except ValidationFailedError:
        return await render_outages(request, session, "past_eta")
    except NotFoundError:
        return await render_outages(request, session, "unknown_building")
    await session.commit()
    return redirect_to_page("/outages")


@router.post("/outages/{outage_id}")
async def update_outage(
    outage_id: UUID, request: Request, session: DbSession, context: Context, text: TextField = "", eta: EtaField = None
) -> Response:
    outage = await outages.get_open_outage(session, outage_id)
    try:
        notice = outages.OutageNotice(text=text, eta_at=localize_eta(eta, outage.city))
        await outages.update_outage(session, outage_id, notice, context.clock.now())
    except ValidationError:
        return await render_outages(request, session, "invalid_outage", outage_id)
    except ValidationFailedError:
        return await render_outages(request, session, "past_eta", outage_id)
    await session.commit()
    return redirect_to_page("/outages")


@router.post("/outages/{outage_id}/resolve")
async def resolve_outage(outage_id: UUID, session: DbSession, context: Context) -> Response:
    await outages.resolve_outage(session, outage_id, context.clock.now())
    await session.commit()
    return redirect_to_page("/outages")
