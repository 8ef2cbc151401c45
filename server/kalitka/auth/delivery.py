"""Resolves a login to the phone that gets its code, and sends the SMS."""

import logging
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import InvalidPhoneError, normalize_contract_no, normalize_phone
from kalitka.accounts.service import find_open_account
from kalitka.auth.codes import CodeTarget
from kalitka.auth.schemas import CodeRequest, LoginType
from kalitka.gateways.sms import SmsGateway, SmsUnavailableError
from kalitka.localization import Language

logger = logging.getLogger(__name__)

SIGN_IN_SCOPE = "sign-in"

# Kannel truncates a UCS-2 message after 70 characters.
SIGN_IN_TEXTS = {
    Language.ENGLISH: "{code} is your Kalitka sign-in code. Don't share it.",
    Language.RUSSIAN: "{code} — код для входа в Калитку. Никому его не сообщайте.",
}
JOIN_CONTRACT_TEXTS = {
    Language.ENGLISH: "Kalitka: code {code} adds a person to your contract and your door.",
    Language.RUSSIAN: "Калитка: код {code} даст новому жильцу доступ к договору и двери.",
}


def get_login_type(request: CodeRequest, regions: list[str]) -> LoginType:
    if request.login_type:
        return request.login_type
    try:
        normalize_phone(request.login, regions)
    except InvalidPhoneError:
        return LoginType.PHONE if request.login.startswith("+") else LoginType.CONTRACT
    return LoginType.PHONE


async def resolve_sign_in_target(session: AsyncSession, request: CodeRequest, regions: list[str]) -> CodeTarget:
    if get_login_type(request, regions) is LoginType.CONTRACT:
        return await resolve_contract_target(session, request.login, SIGN_IN_SCOPE)
    phone = normalize_phone(request.login, regions)
    return CodeTarget(destination=phone, scope=SIGN_IN_SCOPE, phone=phone)


async def resolve_join_target(session: AsyncSession, contract_no: str, user_id: UUID) -> CodeTarget:
    return await resolve_contract_target(session, contract_no, f"join:{normalize_contract_no(contract_no)}:{user_id}")


async def resolve_contract_target(session: AsyncSession, contract_no: str, scope: str) -> CodeTarget:
    account = await find_open_account(session, contract_no)
    if account is None:
        return CodeTarget(destination=f"contract:{normalize_contract_no(contract_no)}", scope=scope, phone=None)
    return CodeTarget(destination=account.holder_phone, scope=scope, phone=account.holder_phone)


async def send_contract_sms(sms: SmsGateway, target: CodeTarget, text: str) -> None:
    """Runs after the response, so that neither its latency nor its failure reveals that a contract exists."""
    if target.phone is None:
        return
    try:
        await sms.send_sms(target.phone, text)
    except SmsUnavailableError as error:
        logger.error("contract code was not sent: %s", error)
