"""Authorization of residents' routes."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kalitka.accounts.models import Account, Role
from kalitka.auth.sessions import Resident, authenticate_resident
from kalitka.context import Context, DbSession
from kalitka.errors import AppError, UnauthenticatedError

session_token_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


class ContractRequiredError(AppError):
    status_code = 403
    code = "contract_required"


class RestrictedMemberError(AppError):
    status_code = 403
    code = "restricted_member"


class HolderRequiredError(AppError):
    status_code = 403
    code = "holder_required"


async def get_resident(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_token_scheme)],
    session: DbSession,
    context: Context,
) -> Resident:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_resident(session, context, credentials.credentials)


CurrentResident = Annotated[Resident, Depends(get_resident)]


async def get_selected_account(resident: CurrentResident) -> Account:
    if resident.account is None:
        raise ContractRequiredError(f"user_id={resident.user.id} has no contract")
    return resident.account


CurrentAccount = Annotated[Account, Depends(get_selected_account)]


async def get_unrestricted_account(resident: CurrentResident, account: CurrentAccount) -> Account:
    if resident.membership is None or resident.membership.restricted_billing:
        raise RestrictedMemberError(f"user_id={resident.user.id} is restricted in account_id={account.id}")
    return account


async def get_held_account(resident: CurrentResident, account: CurrentAccount) -> Account:
    if resident.membership is None or resident.membership.role is not Role.HOLDER:
        raise HolderRequiredError(f"user_id={resident.user.id} is not the holder of account_id={account.id}")
    return account


UnrestrictedAccount = Annotated[Account, Depends(get_unrestricted_account)]
HeldAccount = Annotated[Account, Depends(get_held_account)]
