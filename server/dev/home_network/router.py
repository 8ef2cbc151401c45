from uuid import UUID

from fastapi import APIRouter, Request

from dev.home_network.fakes import FakeSocketGateway
from kalitka.context import DbSession
from kalitka.errors import NotFoundError
from kalitka.sockets.models import SmartSocket

control_router = APIRouter()


@control_router.post("/sockets/{socket_id}/press", status_code=204)
async def press_socket_button(socket_id: UUID, request: Request, session: DbSession) -> None:
    """Press the button on the device itself."""
    socket = await session.get(SmartSocket, socket_id)
    if socket is None:
        raise NotFoundError(f"socket_id={socket_id} not found")
    gateway: FakeSocketGateway = request.app.state.context.gateways.home_network.sockets
    gateway.switch_device(socket.topic, powered=not socket.powered)
