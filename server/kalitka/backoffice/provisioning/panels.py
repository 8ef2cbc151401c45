"""Saves media nodes, panels and the flats that they serve. The caller commits."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kalitka.accounts.models import City
from kalitka.backoffice.bulk_insert import insert_rows
from kalitka.backoffice.provisioning.doors import DoorChanges, sync_intercoms
from kalitka.backoffice.provisioning.locations import FlatLocation, parse_flat_list
from kalitka.backoffice.provisioning.lock import acquire_provisioning_lock
from kalitka.backoffice.provisioning.models import PanelFlat
from kalitka.backoffice.provisioning.schemas import PanelBuildingRequest, SavePanelRequest
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.intercoms.models import Panel
from kalitka.media.models import Camera, CameraStatus, MediaNode
from kalitka.media.sip.digest import hash_sip_password


class DialledFlat(NamedTuple):
    location: FlatLocation
    dial_number: str


async def save_media_node(session: AsyncSession, name: str, public_url: str) -> MediaNode:
    await acquire_provisioning_lock(session)
    node = await session.merge(MediaNode(name=name, public_url=public_url))
    await session.flush()
    return node


async def get_panel(session: AsyncSession, panel_id: str) -> Panel:
    panel = await session.get(Panel, panel_id, options=[joinedload(Panel.camera)])
    if panel is None:
        raise NotFoundError(f"panel_id={panel_id!r} not found")
    return panel


async def save_panel(session: AsyncSession, panel_id: str, request: SavePanelRequest) -> Panel:
    await acquire_provisioning_lock(session)
    if await session.get(MediaNode, request.media_node) is None:
        raise NotFoundError(f"media_node={request.media_node!r} not found")
    panel = await session.get(Panel, panel_id, options=[joinedload(Panel.camera)]) or Panel(
        id=panel_id, camera=Camera()
    )
    camera = panel.camera
    sip_password_hash = hash_sip_password(panel_id, request.sip_password)
    # What a media node observed with the previous settings says nothing about the new ones.
    if (camera.media_node_name, camera.rtsp_url) != (request.media_node, request.rtsp_url):
        camera.status = CameraStatus.OFFLINE
    if (camera.media_node_name, panel.sip_password_hash) != (request.media_node, sip_password_hash):
        panel.sip_registered_until = None

    camera.media_node_name = request.media_node
    camera.rtsp_url = request.rtsp_url
    camera.archive_days = request.archive_days
    panel.name = request.name
    panel.vendor = request.vendor
    panel.relay_url = request.relay_url
    panel.relay_number = request.relay_number
    panel.relay_auth_scheme = request.relay_auth
    panel.relay_username = request.relay_username
    panel.relay_password = request.relay_password
    panel.sip_password_hash = sip_password_hash
    session.add(panel)
    await session.flush()
    return panel


async def delete_panel(session: AsyncSession, panel_id: str) -> None:
    await replace_panel_flats(session, panel_id, [])
    panel = await get_panel(session, panel_id)
    await session.delete(panel)
    await session.delete(panel.camera)


def list_building_flats(building: PanelBuildingRequest, city: City) -> list[DialledFlat]:
    return [
        DialledFlat(FlatLocation(city.id, building.street, building.building, flat), building.dial_prefix + dial_number)
        for flat, dial_number in parse_flat_list(building.flats)
    ]


async def replace_panel_flats(session: AsyncSession, panel_id: str, flats: Sequence[DialledFlat]) -> DoorChanges:
    """Set all of a panel's flats, and link their contracts to it."""
    require_distinct_flats(panel_id, flats)
    await acquire_provisioning_lock(session)
    previous_keys = await session.scalars(
        delete(PanelFlat).where(PanelFlat.panel_id == panel_id).returning(PanelFlat.flat_key)
    )
    await insert_panel_flats(session, panel_id, flats)
    return await sync_intercoms(session, {*previous_keys, *(flat.location.key for flat in flats)})


async def insert_panel_flats(session: AsyncSession, panel_id: str, flats: Sequence[DialledFlat]) -> None:
    """Add flats to a panel. A contract that is saved afterwards gets its link to the panel."""
    values = [
        {"panel_id": panel_id, "flat_key": location.key, "dial_number": dial_number, **location._asdict()}
        for location, dial_number in flats
    ]
    await insert_rows(session, PanelFlat, values)


def require_distinct_flats(panel_id: str, flats: Sequence[DialledFlat]) -> None:
    key_counts = Counter(flat.location.key for flat in flats)
    dial_number_counts = Counter(flat.dial_number for flat in flats)
    for location, dial_number in flats:
        if key_counts[location.key] > 1:
            raise ValidationFailedError(
                f"panel_id={panel_id} lists flat={location.flat} of building={location.building} more than once"
            )
        if dial_number_counts[dial_number] > 1:
            raise ValidationFailedError(
                f"panel_id={panel_id} has several flats with dial_number={dial_number}; "
                "give each building its own dial_prefix"
            )
