"""Sends commands to sockets. Only a device's own report changes its stored power state."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.gateways.sockets import SocketBrokerUnavailableError, SocketGateway
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.sockets.events import SocketsChangedEvent
from kalitka.sockets.models import SmartSocket

CONFIRMATION_TIMEOUT = timedelta(seconds=10)


def select_account_sockets(account_id: UUID) -> Select[SmartSocket]:
    """Ordered by topic, which keeps a renamed socket in its position and gives all transactions one lock order."""
    return select(SmartSocket).where(SmartSocket.account_id == account_id).order_by(SmartSocket.topic)


async def publish_socket_changes(session: AsyncSession, sockets: Iterable[SmartSocket]) -> None:
    if account_ids := {socket.account_id for socket in sockets}:
        await publish_to_accounts(session, account_ids, SocketsChangedEvent())


def mark_pending(socket: SmartSocket, now: datetime, *, powered: bool) -> None:
    socket.pending_powered, socket.pending_until, socket.command_timed_out = powered, now + CONFIRMATION_TIMEOUT, False


def clear_pending(socket: SmartSocket) -> None:
    socket.pending_powered = socket.pending_until = None


async def commit_and_send_command(
    session: AsyncSession, gateway: SocketGateway, sockets: Sequence[SmartSocket], *, powered: bool
) -> None:
    # The pending state is committed first, because another process may receive the confirmation at once.
    await publish_socket_changes(session, sockets)
    await session.commit()
    try:
        await gateway.send_power_command([socket.topic for socket in sockets], powered=powered)
    except SocketBrokerUnavailableError:
        for socket in sockets:
            clear_pending(socket)
        await publish_socket_changes(session, sockets)
        await session.commit()
        raise
