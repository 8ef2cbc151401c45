from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import Account, Address, City
from kalitka.backoffice.lookups import get_city
from kalitka.backoffice.provisioning import panels
from kalitka.backoffice.provisioning.fields import Identifier
from kalitka.backoffice.provisioning.lock import queue_provisioning_write
from kalitka.backoffice.provisioning.models import PanelFlat
from kalitka.backoffice.provisioning.schemas import (
    MediaNodeResponse,
    PanelFlatResponse,
    PanelResponse,
    SaveMediaNodeRequest,
    SavePanelFlatsRequest,
    SavePanelRequest,
)
from kalitka.context import DbSession
from kalitka.intercoms.models import Intercom, Panel
from kalitka.media.models import MediaNode
from kalitka.schemas import Page

router = APIRouter(tags=["operator"], dependencies=[Depends(queue_provisioning_write, scope="function")])


@router.get("/media-nodes")
async def list_media_nodes(session: DbSession) -> list[MediaNodeResponse]:
    nodes = await session.scalars(select(MediaNode).order_by(MediaNode.name))
    return [MediaNodeResponse.model_validate(node) for node in nodes]


@router.put("/media-nodes/{name}")
async def save_media_node(name: Identifier, body: SaveMediaNodeRequest, session: DbSession) -> MediaNodeResponse:
    node = await panels.save_media_node(session, name, body.public_url)
    await session.commit()
    return MediaNodeResponse.model_validate(node)


@router.get("/panels")
async def list_panels(
    session: DbSession, cursor: Identifier | None = None, limit: Annotated[int, Query(ge=1, le=500)] = 50
) -> Page[PanelResponse]:
    """List panels by id."""
    rows = await session.scalars(
        select(Panel)
        .options(joinedload(Panel.camera))
        .where(Panel.id > (cursor or ""))
        .order_by(Panel.id)
        .limit(limit + 1)
    )
    items = [PanelResponse.model_validate(panel) for panel in rows]
    return Page(items=items[:limit], next_cursor=items[limit - 1].id if len(items) > limit else None)


@router.get("/panels/{panel_id}")
async def get_panel(panel_id: Identifier, session: DbSession) -> PanelResponse:
    return PanelResponse.model_validate(await panels.get_panel(session, panel_id))


@router.put("/panels/{panel_id}")
async def save_panel(panel_id: Identifier, body: SavePanelRequest, session: DbSession) -> PanelResponse:
    """Create or update a panel. `panel_id` is also its SIP user name."""
    panel = await panels.save_panel(session, panel_id, body)
    await session.commit()
    return PanelResponse.model_validate(panel)


@router.delete("/panels/{panel_id}", status_code=204)
async def delete_panel(panel_id: Identifier, session: DbSession) -> None:
    """Delete a panel with its events, guest passes and archive."""
    await panels.delete_panel(session, panel_id)
    await session.commit()


@router.get("/panels/{panel_id}/flats")
async def list_panel_flats(panel_id: Identifier, session: DbSession) -> list[PanelFlatResponse]:
    panel = await panels.get_panel(session, panel_id)
    rows = await session.execute(
        select(
            City.name.label("city"),
            PanelFlat.street,
            PanelFlat.building,
            PanelFlat.flat,
            PanelFlat.dial_number,
            Account.contract_no,
        )
        .join_from(PanelFlat, City)
        .outerjoin(Intercom, (Intercom.panel_id == panel.id) & (Intercom.dial_number == PanelFlat.dial_number))
        .outerjoin(Intercom.address)
        .outerjoin(Address.account)
        .where(PanelFlat.panel_id == panel.id)
        .order_by(func.length(PanelFlat.dial_number), PanelFlat.dial_number)
    )
    return [PanelFlatResponse.model_validate(row) for row in rows]


@router.put("/panels/{panel_id}/flats")
async def replace_panel_flats(
    panel_id: Identifier, body: SavePanelFlatsRequest, session: DbSession
) -> list[PanelFlatResponse]:
    """Set all of the flats that the panel serves, including those that have no contract yet."""
    panel = await panels.get_panel(session, panel_id)
    flats = []
    for building in body.buildings:
        flats += panels.list_building_flats(building, await get_city(session, building.city))
    await panels.replace_panel_flats(session, panel.id, flats)
    await session.commit()
    return await list_panel_flats(panel.id, session)
