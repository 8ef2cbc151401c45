from fastapi import APIRouter, BackgroundTasks

from kalitka.accounts.service import add_member, find_open_account, get_or_create_user
from kalitka.auth import codes, delivery, sessions
from kalitka.auth.dependencies import CurrentResident
from kalitka.auth.schemas import (
    CodeRequest,
    ContractCodeRequest,
    JoinContractRequest,
    LoginType,
    TokenResponse,
    VerifyRequest,
)
from kalitka.context import ClientAddress, Context, DbSession
from kalitka.errors import NotFoundError
from kalitka.localization import RequestLanguage
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_to_accounts

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/code", status_code=204)
async def send_sign_in_code(
    body: CodeRequest,
    language: RequestLanguage,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    session: DbSession,
    context: Context,
) -> None:
    """Send a code by SMS. The response is the same whether or not the login belongs to a subscriber."""
    regions = context.settings.phone_regions
    target = await delivery.resolve_sign_in_target(session, body, regions)
    code = await codes.issue_code(session, context, target, client_address)
    text = delivery.SIGN_IN_TEXTS[language].format(code=code)
    if delivery.get_login_type(body, regions) is LoginType.PHONE:
        await context.gateways.sms.send_sms(target.destination, text)
    else:
        background_tasks.add_task(delivery.send_contract_sms, context.gateways.sms, target, text)


@public_router.post("/auth/verify")
async def verify_sign_in_code(body: VerifyRequest, session: DbSession, context: Context) -> TokenResponse:
    now = context.clock.now()
    target = await delivery.resolve_sign_in_target(session, body, context.settings.phone_regions)
    phone = await codes.consume_code(session, target, body.code, now)
    user = await get_or_create_user(session, phone, now)
    token = await sessions.create_session_token(session, context, user, body.device_name)
    await session.commit()
    return TokenResponse(token=token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(resident: CurrentResident, session: DbSession) -> None:
    await sessions.revoke_session(session, resident.device.id)
    await session.commit()


@router.post("/contracts/code", status_code=204)
async def send_contract_code(
    body: ContractCodeRequest,
    resident: CurrentResident,
    language: RequestLanguage,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    session: DbSession,
    context: Context,
) -> None:
    """Send a code to the contract's phone. The response is the same whether or not the contract exists."""
    target = await delivery.resolve_join_target(session, body.contract_no, resident.user.id)
    code = await codes.issue_code(session, context, target, client_address)
    text = delivery.JOIN_CONTRACT_TEXTS[language].format(code=code)
    background_tasks.add_task(delivery.send_contract_sms, context.gateways.sms, target, text)


@router.post("/contracts/join", status_code=204)
async def join_contract(
    body: JoinContractRequest, resident: CurrentResident, session: DbSession, context: Context
) -> None:
    """Join the contract as a restricted member and select it."""
    now = context.clock.now()
    target = await delivery.resolve_join_target(session, body.contract_no, resident.user.id)
    await codes.consume_code(session, target, body.code, now)
    account = await find_open_account(session, body.contract_no)
    if account is None:
        raise NotFoundError(f"contract_no={body.contract_no!r} was closed")
    await add_member(session, account.id, resident.user.id, now)
    resident.device.selected_account_id = account.id
    await publish_to_accounts(session, [account.id], AccessChangedEvent())
    await session.commit()
