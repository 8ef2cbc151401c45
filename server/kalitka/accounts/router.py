from fastapi import APIRouter
from sqlalchemy import select

from kalitka.accounts import service
from kalitka.accounts.models import Account, Membership
from kalitka.accounts.schemas import AddressResponse, ContractResponse, SelectAccountRequest, UserResponse
from kalitka.auth.dependencies import CurrentResident
from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_current_user(resident: CurrentResident, session: DbSession, context: Context) -> UserResponse:
    result = await session.execute(
        select(Account.id, Account.contract_no, Membership.role)
        .join(Membership)
        .where(Membership.user_id == resident.user.id)
        .order_by(Membership.created_at, Membership.account_id)
    )
    contracts = result.all()
    addresses = await service.list_addresses(session, [contract.id for contract in contracts])
    user, membership = resident.user, resident.membership
    return UserResponse(
        id=user.id,
        phone=user.phone,
        name=user.name,
        email=user.email,
        account_id=membership.account_id if membership else None,
        role=membership.role if membership else None,
        restricted_billing=membership.restricted_billing if membership else False,
        contracts=[
            ContractResponse(
                account_id=account_id,
                contract_no=contract_no,
                role=role,
                addresses=[AddressResponse.from_address(item) for item in addresses if item.account_id == account_id],
            )
            for account_id, contract_no, role in contracts
        ],
        support_phone=context.settings.support_phone,
    )


@router.put("/me/account", status_code=204)
async def select_account(body: SelectAccountRequest, resident: CurrentResident, session: DbSession) -> None:
    """Choose the account that everything except doors and calls follows on this phone."""
    if not await session.get(Membership, (resident.user.id, body.account_id)):
        raise NotFoundError(f"account_id={body.account_id} not found")
    resident.device.selected_account_id = body.account_id
    await session.commit()


@router.get("/addresses")
async def list_addresses(resident: CurrentResident, session: DbSession) -> list[AddressResponse]:
    addresses = await service.list_addresses(session, [resident.account.id] if resident.account else [])
    return [AddressResponse.from_address(address) for address in addresses]
