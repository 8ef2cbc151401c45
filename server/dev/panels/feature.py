import asyncio

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import LOOPBACK_ADDRESS, MEDIA_NODE_NAME
from dev.feature import DevContext, DevFeature
from dev.panels.event_seed import seed_visits
from dev.panels.router import control_router, relay_router
from dev.panels.simulator import PANEL_DEFINITIONS, PANEL_PASSWORD, PANEL_USERNAME
from kalitka.backoffice.provisioning.panels import save_media_node, save_panel
from kalitka.backoffice.provisioning.schemas import SavePanelRequest
from kalitka.intercoms.models import Panel, PanelVendor, RelayAuthScheme
from kalitka.media.models import Camera, CameraStatus

POLL_INTERVAL_SECONDS = 0.2


async def seed_panels(session: AsyncSession, context: DevContext) -> None:
    environment = context.environment
    await save_media_node(session, MEDIA_NODE_NAME, environment.media_url)
    for definition in PANEL_DEFINITIONS:
        request = SavePanelRequest(
            name=definition.name,
            vendor=PanelVendor.BEWARD,
            media_node=MEDIA_NODE_NAME,
            rtsp_url=f"rtsp://{LOOPBACK_ADDRESS}:{environment.get_port(definition.base_rtsp_port)}/av0_0",
            relay_url=f"{environment.api_url}/simulators/panels/{definition.id}",
            relay_auth=RelayAuthScheme.BASIC,
            relay_username=PANEL_USERNAME,
            relay_password=PANEL_PASSWORD,
            sip_password=PANEL_PASSWORD,
        )
        panel = await save_panel(session, definition.id, request)
        # `wait_for_cameras` must not see the status from the previous run.
        panel.camera.status = CameraStatus.OFFLINE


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
