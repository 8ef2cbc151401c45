"""Derives `Intercom` rows from the flats that panels serve and the flats that open contracts occupy."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text, cast, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Address
from kalitka.backoffice.bulk_insert import insert_rows
from kalitka.backoffice.provisioning.models import Occupancy, PanelFlat
from kalitka.billing.subscriptions import ServiceCode, Subscription, has_service
from kalitka.database import matches_any
from kalitka.intercoms.models import Intercom
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_to_accounts


class DoorLink(NamedTuple):
    address_id: UUID
    panel_id: str


class UnlinkedDoor(NamedTuple):
    panel_id: str
    dial_number: str


class DoorChanges(NamedTuple):
    linked_count: int
    unlinked: list[UnlinkedDoor]


class Occupant(NamedTuple):
    flat_key: str
    address_id: UUID
    account_id: UUID


async def sync_intercoms(session: AsyncSession, flat_keys: Collection[str]) -> DoorChanges:
    """Create, renumber and delete the intercoms of the flats. The caller commits."""
    occupants = await list_occupants(session, flat_keys)
    account_ids = {occupant.address_id: occupant.account_id for occupant in occupants}
    expected = await compute_dial_numbers(session, occupants)
    rows = await session.execute(
        select(Intercom.id, Intercom.address_id, Intercom.panel_id, Intercom.dial_number).where(
            matches_any(Intercom.address_id, account_ids)
        )
    )
    stored = {DoorLink(row.address_id, row.panel_id): row for row in rows}

    removed = [link for link in stored if link not in expected]
    renumbered = [link for link in stored if link in expected and stored[link].dial_number != expected[link]]
    added = [link for link in expected if link not in stored]
    removed_ids = [stored[link].id for link in removed]
    unlinked = await delete_intercoms(session, matches_any(Intercom.id, removed_ids)) if removed else []
    if renumbered:
        # Released first, because two flats may be swapping their numbers.
        await release_dial_numbers(session, matches_any(Intercom.id, [stored[link].id for link in renumbered]))
        await session.execute(
            update(Intercom), [{"id": stored[link].id, "dial_number": expected[link]} for link in renumbered]
        )
    await insert_rows(
        session, Intercom, [{"id": uuid4(), **link._asdict(), "dial_number": expected[link]} for link in added]
    )
    if changed_account_ids := {account_ids[link.address_id] for link in removed + added}:
        await publish_to_accounts(session, changed_account_ids, AccessChangedEvent())
    return DoorChanges(len(added), unlinked)


async def sync_account_intercoms(session: AsyncSession, account_id: UUID) -> None:
    flat_keys = await session.scalars(select(Occupancy.flat_key).join(Address).where(Address.account_id == account_id))
    await sync_intercoms(session, flat_keys.all())


async def list_occupants(session: AsyncSession, flat_keys: Collection[str]) -> list[Occupant]:
    """List the open contracts of the flats, in ascending priority.

    A dial number rings one contract. If a flat has several, one with the intercom service has priority,
    then the one that already has the doors, then the oldest.
    """
    rows = await session.execute(
        select(Occupancy.flat_key, Address.id, Account.id)
        .join_from(Occupancy, Address)
        .join(Account)
        .where(matches_any(Occupancy.flat_key, flat_keys))
        .order_by(
            has_service(Account.id, ServiceCode.INTERCOM),
            exists().where(Intercom.address_id == Address.id),
            Account.started_at.desc(),
            Account.contract_key.desc(),
        )
    )
    return [Occupant(*row) for row in rows]


async def compute_dial_numbers(session: AsyncSession, occupants: list[Occupant]) -> dict[DoorLink, str]:
    # The last occupant of each flat, which has the highest priority, replaces the others.
    address_ids = {occupant.flat_key: occupant.address_id for occupant in occupants}
    rows = await session.execute(
        select(PanelFlat.flat_key, PanelFlat.panel_id, PanelFlat.dial_number).where(
            matches_any(PanelFlat.flat_key, address_ids)
        )
    )
    return {DoorLink(address_ids[row.flat_key], row.panel_id): row.dial_number for row in rows}


async def delete_intercoms(session: AsyncSession, condition: ColumnElement[bool]) -> list[UnlinkedDoor]:
    """Delete intercoms with their events, calls and guest passes, which never pass to another contract.

    The result omits the doors of contracts that have never had the intercom service, since nobody could use them.
    """
    rows = await session.execute(
        select(Intercom.panel_id, Intercom.dial_number)
        .join(Intercom.address)
        .join(Subscription, Subscription.account_id == Address.account_id)
        .where(condition, Subscription.code == ServiceCode.INTERCOM)
    )
    await session.execute(delete(Intercom).where(condition))
    return sorted(UnlinkedDoor(*row) for row in rows)


async def release_dial_numbers(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Replace the dial number of each matching intercom with its id, which is unique and is never dialled."""
    await session.execute(
        update(Intercom).where(condition).values(dial_number=cast(Intercom.id, Text)),
        execution_options={"synchronize_session": False},
    )
