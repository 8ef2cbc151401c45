from datetime import date
from typing import Self
from uuid import UUID

from kalitka.accounts.models import Address, Role
from kalitka.schemas import ApiModel, ApiRequest, Money


class AccountResponse(ApiModel):
    id: UUID
    contract_no: str
    balance: Money
    due_amount: Money
    due_date: date | None


class AddressResponse(ApiModel):
    id: UUID
    account_id: UUID
    city: str
    time_zone: str
    street: str
    building: str
    flat: str

    @classmethod
    def from_address(cls, address: Address) -> Self:
        return cls(
            id=address.id,
            account_id=address.account_id,
            city=address.city.name,
            time_zone=address.city.time_zone,
            street=address.street,
            building=address.building,
            flat=address.flat,
        )


class ContractResponse(ApiModel):
    account_id: UUID
    contract_no: str
    role: Role
    addresses: list[AddressResponse]


class UserResponse(ApiModel):
    """`accountId`, `role` and `restrictedBilling` describe the session's selected account."""

    id: UUID
    phone: str
    name: str
    email: str | None
    account_id: UUID | None
    role: Role | None
    restricted_billing: bool
    contracts: list[ContractResponse]
    support_phone: str | None


class SelectAccountRequest(ApiRequest):
    account_id: UUID
