"""Replaces the addresses of accounts, and links them to their doors."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Address
from kalitka.backoffice.bulk_insert import insert_rows
from kalitka.backoffice.provisioning.doors import DoorChanges, delete_intercoms, sync_intercoms
from kalitka.backoffice.provisioning.locations import FlatLocation
from kalitka.backoffice.provisioning.models import Occupancy
from kalitka.database import matches_any
from kalitka.intercoms.models import Intercom


@dataclass(frozen=True)
class AccountAddress:
    id: UUID
    account_id: UUID
    location: FlatLocation


@dataclass
class AddressChanges:
    added: list[AccountAddress] = field(default_factory=list)
    # The same flats in another spelling.
    updated: list[AccountAddress] = field(default_factory=list)
    removed: list[AccountAddress] = field(default_factory=list)
    # Every flat that the accounts occupied before the change or occupy after it.
    flat_keys: set[str] = field(default_factory=set)

    @property
    def account_ids(self) -> set[UUID]:
        return {address.account_id for address in self.added + self.updated + self.removed}

    def add_account(
        self, account_id: UUID, stored_addresses: Sequence[AccountAddress], locations: Sequence[FlatLocation]
    ) -> None:
        stored = {address.location.key: address for address in stored_addresses}
        expected = {location.key: location for location in locations}
        for key, location in expected.items():
            address = stored.get(key)
            if address is None:
                self.added.append(AccountAddress(uuid4(), account_id, location))
            elif address.location != location:
                self.updated.append(AccountAddress(address.id, account_id, location))
        self.removed += [address for key, address in stored.items() if key not in expected]
        self.flat_keys.update(stored, expected)


async def replace_addresses(
    session: AsyncSession, locations_by_account: Mapping[UUID, Sequence[FlatLocation]]
) -> tuple[set[UUID], DoorChanges]:
    """Return the ids of the accounts whose addresses changed, and the changes to doors. The caller commits."""
    stored_addresses = await load_addresses_by_account(session, locations_by_account)
    changes = AddressChanges()
    for account_id, locations in locations_by_account.items():
        changes.add_account(account_id, stored_addresses[account_id], locations)

    is_vacated = matches_any(Intercom.address_id, [address.id for address in changes.removed])
    vacated_doors = await delete_intercoms(session, is_vacated) if changes.removed else []
    await write_address_changes(session, changes)
    doors = await sync_intercoms(session, changes.flat_keys)
    return changes.account_ids, DoorChanges(doors.linked_count, vacated_doors + doors.unlinked)


async def write_address_changes(session: AsyncSession, changes: AddressChanges) -> None:
    if changes.removed:
        await session.execute(delete(Address).where(matches_any(Address.id, [item.id for item in changes.removed])))
    if changes.updated:
        await session.execute(update(Address), list(map(build_address_values, changes.updated)))
        await session.execute(update(Occupancy), list(map(build_occupancy_values, changes.updated)))
    await insert_rows(session, Address, list(map(build_address_values, changes.added)))
    await insert_rows(session, Occupancy, list(map(build_occupancy_values, changes.added)))


async def load_addresses_by_account(
    session: AsyncSession, account_ids: Collection[UUID]
) -> defaultdict[UUID, list[AccountAddress]]:
    addresses_by_account = defaultdict(list)
    for address in await session.scalars(select(Address).where(matches_any(Address.account_id, account_ids))):
        location = FlatLocation(address.city_id, address.street, address.building, address.flat)
        addresses_by_account[address.account_id].append(AccountAddress(address.id, address.account_id, location))
    return addresses_by_account


def build_address_values(address: AccountAddress) -> dict[str, object]:
    return {"id": address.id, "account_id": address.account_id, **address.location._asdict()}


def build_occupancy_values(address: AccountAddress) -> dict[str, object]:
    return {"address_id": address.id, "flat_key": address.location.key}
