from sqlalchemy import select

from kalitka.context import AppContext
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.sockets.events import SocketChangedEvent
from kalitka.sockets.models import SmartSocket


async def expire_socket_commands(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        for socket in await session.scalars(
            select(SmartSocket)
            .where(SmartSocket.pending_until <= context.clock.now())
            .with_for_update(skip_locked=True)
        ):
            socket.pending_powered, socket.pending_until, socket.command_timed_out = None, None, True
            await publish_to_accounts(session, [socket.account_id], SocketChangedEvent(socket_id=socket.id))
