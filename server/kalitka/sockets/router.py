from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.auth.dependencies import CurrentAccount
from kalitka.billing.subscriptions import ServiceCode, require_service
from kalitka.context import Context, DbSession
from kalitka.errors import FeatureUnavailableError, NotFoundError
from kalitka.gateways.sockets import SocketGateway
from kalitka.rate_limits import enforce_rate_limit
from kalitka.sockets import service
from kalitka.sockets.models import SmartSocket
from kalitka.sockets.schemas import SocketNameRequest, SocketPowerRequest, SocketResponse

COMMANDS_PER_MINUTE = 30


async def get_socket_gateway(account: CurrentAccount, session: DbSession, context: Context) -> SocketGateway:
    if context.gateways.home_network.sockets is None:
        raise FeatureUnavailableError("KALITKA_MQTT_HOST is not set")
    await require_service(session, account.id, ServiceCode.SOCKET)
    return context.gateways.home_network.sockets


Gateway = Annotated[SocketGateway, Depends(get_socket_gateway)]

router = APIRouter(tags=["sockets"], dependencies=[Depends(get_socket_gateway)])


async def lock_socket(session: AsyncSession, account_id: UUID, socket_id: UUID) -> SmartSocket:
    socket = await session.scalar(service.select_account_sockets(account_id).filter_by(id=socket_id).with_for_update())
    if socket is None:
        raise NotFoundError(f"socket_id={socket_id} not found")
    return socket


async def limit_commands(session: AsyncSession, account_id: UUID, now: datetime, *, powered: bool) -> None:
    """Count on and off commands separately, so that switching on never uses up the allowance for switching off."""
    await enforce_rate_limit(session, f"socket:{account_id}:{powered}", COMMANDS_PER_MINUTE, timedelta(minutes=1), now)


@router.get("/sockets")
async def list_sockets(account: CurrentAccount, session: DbSession) -> list[SocketResponse]:
    sockets = await session.scalars(service.select_account_sockets(account.id))
    return [SocketResponse.model_validate(socket) for socket in sockets]


@router.post("/sockets/power-off", status_code=202)
async def power_off_sockets(
    account: CurrentAccount, gateway: Gateway, session: DbSession, context: Context
) -> list[SocketResponse]:
    """Send the off command to every socket. Those that are not known to be off become pending."""
    now = context.clock.now()
    await limit_commands(session, account.id, now, powered=False)
    sockets = (await session.scalars(service.select_account_sockets(account.id).with_for_update())).all()
    for socket in sockets:
        if socket.powered is not False or socket.pending_powered or socket.command_timed_out:
            service.mark_pending(socket, now, powered=False)
    await service.commit_and_send_command(session, gateway, sockets, powered=False)
    return [SocketResponse.model_validate(socket) for socket in sockets]


@router.post("/sockets/{socket_id}", status_code=202)
async def switch_socket(
    socket_id: UUID,
    body: SocketPowerRequest,
    account: CurrentAccount,
    gateway: Gateway,
    session: DbSession,
    context: Context,
) -> SocketResponse:
    """Send one command. The socket is pending until its device confirms, for at most 10 s."""
    now = context.clock.now()
    await limit_commands(session, account.id, now, powered=body.powered)
    socket = await lock_socket(session, account.id, socket_id)
    service.mark_pending(socket, now, powered=body.powered)
    await service.commit_and_send_command(session, gateway, [socket], powered=body.powered)
    return SocketResponse.model_validate(socket)


@router.patch("/sockets/{socket_id}")
async def rename_socket(
    socket_id: UUID, body: SocketNameRequest, account: CurrentAccount, session: DbSession
) -> SocketResponse:
    socket = await lock_socket(session, account.id, socket_id)
    socket.name = body.name
    await service.publish_socket_changes(session, [socket])
    await session.commit()
    return SocketResponse.model_validate(socket)
