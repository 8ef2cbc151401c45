from dev.ports import find_free_port
from kalitka.intercoms.models import Panel, PanelVendor, RelayAuthScheme
from kalitka.media.models import Camera, MediaNode
from kalitka.media.sip.digest import hash_sip_password

MEDIA_NODE_NAME = "test"
SIP_PASSWORD = "sip-password"


async def add_panel(session, panel_id, name):
    await session.merge(MediaNode(name=MEDIA_NODE_NAME, public_url="http://127.0.0.1"))
    panel = Panel(
        id=panel_id,
        name=name,
        vendor=PanelVendor.BEWARD,
        camera=Camera(
            media_node_name=MEDIA_NODE_NAME,
            rtsp_url=f"rtsp://admin:camera-password@127.0.0.1:{find_free_port()}/stream",
            archive_days=7,
        ),
        relay_url="http://127.0.0.1",
        relay_auth_scheme=RelayAuthScheme.BASIC,
        relay_username="admin",
        relay_password="relay-password",
        sip_password_hash=hash_sip_password(panel_id, SIP_PASSWORD),
    )
    session.add(panel)
    await session.flush()
    return panel
