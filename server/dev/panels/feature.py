import asyncio

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.environment import LOOPBACK_ADDRESS, MEDIA_NODE_NAME
from dev.feature import DevContext, DevFeature
from dev.panels.event_seed import seed_visits
from dev.panels.router import control_router, relay_router
from dev.panels.simulator import PANEL_DEFINITIONS, PANEL_PASSWORD, PANEL_USERNAME
from kalitka.intercoms.models import Panel, PanelVendor, RelayAuthScheme
from kalitka.media.models import Camera, CameraStatus, MediaNode
from kalitka.media.sip.digest import hash_sip_password

POLL_INTERVAL_SECONDS = 0.2


async def seed_panels(session: AsyncSession, context: DevContext) -> None:
    environment = context.environment
    await session.merge(MediaNode(name=MEDIA_NODE_NAME, public_url=environment.media_url))
    for definition in PANEL_DEFINITIONS:
        panel = await session.get(Panel, definition.id, options=[joinedload(Panel.camera)]) or Panel(
            id=definition.id,
            name=definition.name,
            vendor=PanelVendor.BEWARD,
            camera=Camera(media_node_name=MEDIA_NODE_NAME, archive_days=7),
            relay_auth_scheme=RelayAuthScheme.BASIC,
            relay_username=PANEL_USERNAME,
            relay_password=PANEL_PASSWORD,
            sip_password_hash=hash_sip_password(definition.id, PANEL_PASSWORD),
        )
        panel.relay_url = f"{environment.api_url}/simulators/panels/{definition.id}"
        panel.camera.rtsp_url = f"rtsp://{LOOPBACK_ADDRESS}:{environment.get_port(definition.base_rtsp_port)}/av0_0"
        panel.camera.status = CameraStatus.OFFLINE
        session.add(panel)


async def wait_for_cameras(context: DevContext) -> None:
    panel_ids = [definition.id for definition in PANEL_DEFINITIONS]
    has_offline_camera = exists().where(
        Panel.id.in_(panel_ids), Camera.id == Panel.camera_id, Camera.status != CameraStatus.ONLINE
    )
    async with context.app.create_session() as session:
        while await session.scalar(select(has_offline_camera)):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


panels_dev_feature = DevFeature(
    seed_city=seed_panels, seed_history=seed_visits, control_routers=[control_router], simulator_routers=[relay_router]
)
