from ipaddress import ip_address

from fastapi import APIRouter, Request

from dev.environment import Environment, Fault
from dev.fake_sms import FakeSmsGateway, SentSms
from dev.feature import DevContext
from dev.flats import FlatLogins, generate_logins
from dev.seed import provision_flat
from kalitka.accounts.identifiers import normalize_phone
from kalitka.context import ClientAddress, Context, DbSession
from kalitka.errors import ForbiddenError
from kalitka.schemas import ApiRequest

router = APIRouter()


class FaultRequest(ApiRequest):
    enabled: bool


async def require_loopback_client(client_address: ClientAddress) -> None:
    if not ip_address(client_address).is_loopback:
        raise ForbiddenError(f"/dev answers loopback clients only, not client_address={client_address}")


@router.post("/accounts")
async def create_account(session: DbSession, context: Context, environment: Environment) -> FlatLogins:
    flat = await provision_flat(session, DevContext(context, environment), await generate_logins(session))
    await session.commit()
    return flat.logins


@router.get("/sms")
async def list_sms(request: Request, context: Context, phone: str | None = None) -> list[SentSms]:
    gateway: FakeSmsGateway = request.app.state.context.gateways.sms
    recipient = normalize_phone(phone, context.settings.phone_regions) if phone else None
    return [message for message in gateway.messages if recipient in (None, message.phone)]


@router.get("/faults")
async def list_faults(environment: Environment) -> dict[Fault, bool]:
    return {fault: fault in environment.faults for fault in Fault}


@router.put("/faults/{fault}", status_code=204)
async def set_fault(fault: Fault, body: FaultRequest, environment: Environment) -> None:
    if body.enabled:
        environment.faults.add(fault)
    else:
        environment.faults.discard(fault)
