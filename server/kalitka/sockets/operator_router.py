from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account
from kalitka.backoffice.lookups import get_open_account
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.gateways.sockets import SocketBrokerUnavailableError
from kalitka.sockets.models import SmartSocket
from kalitka.sockets.schemas import ProvisionedSocketResponse, ProvisionSocketRequest
from kalitka.sockets.service import publish_socket_changes, select_account_sockets

router = APIRouter(tags=["operator"])


@router.get("/accounts/{contract_no}/sockets")
async def list_provisioned_sockets(contract_no: str, session: DbSession) -> list[ProvisionedSocketResponse]:
    """List the sockets of an open or a closed contract."""
    account_id = await session.scalar(
        select(Account.id).where(Account.contract_key == normalize_contract_no(contract_no))
    )
    if account_id is None:
        raise NotFoundError(f"contract_no={contract_no!r} not found")
    sockets = await session.scalars(select_account_sockets(account_id))
    return [ProvisionedSocketResponse.model_validate(socket) for socket in sockets]


@router.post("/accounts/{contract_no}/sockets", status_code=201)
async def provision_socket(
    contract_no: str, body: ProvisionSocketRequest, session: DbSession, context: Context
) -> ProvisionedSocketResponse:
    account = await get_open_account(session, contract_no)
    socket = await session.scalar(
        insert(SmartSocket)
        .values(account_id=account.id, topic=body.topic, name=body.name)
        .on_conflict_do_nothing()
        .returning(SmartSocket)
    )
    if socket is None:
        raise ValidationFailedError(f"topic={body.topic!r} belongs to another socket")
    await publish_socket_changes(session, [socket])
    await session.commit()
    if gateway := context.gateways.home_network.sockets:
        # When the broker returns, the subscription asks every device for its state.
        with suppress(SocketBrokerUnavailableError):
            await gateway.request_state(socket.topic)
    return ProvisionedSocketResponse.model_validate(socket)


@router.delete("/sockets/{socket_id}", status_code=204)
async def delete_socket(socket_id: UUID, session: DbSession) -> None:
    socket = await session.get(SmartSocket, socket_id)
    if socket is None:
        raise NotFoundError(f"socket_id={socket_id} not found")
    await publish_socket_changes(session, [socket])
    await session.delete(socket)
    await session.commit()
