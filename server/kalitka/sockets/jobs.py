from collections.abc import Sequence
from datetime import datetime
from functools import partial

from sqlalchemy import select

from kalitka.context import AppContext
from kalitka.gateways.sockets import SocketReport
from kalitka.sockets.models import SmartSocket
from kalitka.sockets.service import clear_pending, publish_socket_changes


async def expire_socket_commands(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        expired_query = select(SmartSocket).where(SmartSocket.pending_until <= context.clock.now())
        sockets = (await session.scalars(expired_query.with_for_update(skip_locked=True))).all()
        for socket in sockets:
            clear_pending(socket)
            socket.command_timed_out = True
        await publish_socket_changes(session, sockets)


async def receive_socket_reports(context: AppContext) -> None:
    if gateway := context.gateways.home_network.sockets:
        await gateway.receive_reports(partial(store_socket_reports, context))


async def store_socket_reports(context: AppContext, reports: Sequence[SocketReport]) -> None:
    async with context.create_session.begin() as session:
        query = select(SmartSocket).where(SmartSocket.topic.in_({report.topic for report in reports}))
        sockets = (await session.scalars(query.order_by(SmartSocket.topic).with_for_update())).all()
        sockets_by_topic = {socket.topic: socket for socket in sockets}
        for report in reports:
            if socket := sockets_by_topic.get(report.topic):
                apply_report(socket, report, context.clock.now())
        await publish_socket_changes(session, [socket for socket in sockets if session.is_modified(socket)])


def apply_report(socket: SmartSocket, report: SocketReport, now: datetime) -> None:
    socket.is_online = report.is_online
    if report.powered is None:
        return
    socket.command_timed_out = False
    if report.powered != socket.powered:
        socket.powered, socket.last_changed_at = report.powered, now
    if report.powered == socket.pending_powered:
        clear_pending(socket)
