"""Creates and updates contracts in bulk, for the operator API, the subscriber import and the development seed."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, City, Membership, Role, User
from kalitka.accounts.service import get_or_create_user
from kalitka.backoffice.bulk_insert import insert_rows
from kalitka.backoffice.provisioning.addresses import replace_addresses
from kalitka.backoffice.provisioning.doors import DoorChanges
from kalitka.backoffice.provisioning.locations import FlatLocation, build_match_key
from kalitka.backoffice.provisioning.lock import acquire_provisioning_lock
from kalitka.billing.ledger import post_opening_balances
from kalitka.billing.models import Tariff
from kalitka.billing.subscriptions import ServiceCode, ServiceState, Subscription
from kalitka.database import matches_any
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.realtime.events import AccessChangedEvent, MembershipEndedEvent
from kalitka.realtime.publisher import publish_event, publish_to_accounts


@dataclass(frozen=True, slots=True)
class AccountDraft:
    """`holder_name` and `started_at` keep their stored values if they are None."""

    contract_no: str
    # In E.164 form.
    holder_phone: str
    holder_name: str | None
    started_at: datetime | None
    locations: Sequence[FlatLocation]
    services: frozenset[ServiceCode]
    internet_tariff_id: str | None = None
    opening_balance: Decimal = Decimal(0)


@dataclass(frozen=True)
class SaveResult:
    created_count: int
    updated_count: int
    unchanged_count: int
    # One for each draft that was not saved.
    skip_reasons: list[str]
    new_holder_contract_nos: list[str]
    doors: DoorChanges


def get_start_time(start_date: date | None, city: City) -> datetime | None:
    return datetime.combine(start_date, time.min, ZoneInfo(city.time_zone)) if start_date else None


async def list_internet_tariff_ids(session: AsyncSession) -> list[str]:
    return list(await session.scalars(select(Tariff.id).where(Tariff.code == ServiceCode.INTERNET).order_by(Tariff.id)))


async def save_accounts(session: AsyncSession, drafts: Sequence[AccountDraft], now: datetime) -> SaveResult:
    """Create or update the contracts of `drafts`, whose numbers are distinct. The caller commits."""
    await acquire_provisioning_lock(session)
    drafts_by_key = {normalize_contract_no(draft.contract_no): draft for draft in drafts}
    accounts = await session.scalars(select(Account).where(matches_any(Account.contract_key, drafts_by_key)))
    accounts_by_key = {account.contract_key: account for account in accounts}

    skip_reasons = []
    new_drafts: dict[UUID, AccountDraft] = {}
    stored_drafts: dict[Account, AccountDraft] = {}
    for key, draft in drafts_by_key.items():
        account = accounts_by_key.get(key)
        if reason := find_skip_reason(account, draft, now):
            skip_reasons.append(f"contract_no={draft.contract_no!r} {reason}")
        elif account:
            stored_drafts[account] = draft
        else:
            new_drafts[uuid4()] = draft
    saved_drafts = new_drafts | {account.id: draft for account, draft in stored_drafts.items()}
    new_holder_contract_nos = [
        account.contract_no for account, draft in stored_drafts.items() if account.holder_phone != draft.holder_phone
    ]

    await insert_accounts(session, new_drafts, now)
    changed_ids = {
        account.id for account, draft in stored_drafts.items() if await update_account(session, account, draft, now)
    }
    changed_ids |= await add_services(session, saved_drafts, now)
    readdressed_ids, doors = await replace_addresses(
        session, {account_id: draft.locations for account_id, draft in saved_drafts.items()}
    )
    # New contracts only: a later export's balance includes charges that this ledger has posted itself.
    await post_opening_balances(
        session, {account_id: draft.opening_balance for account_id, draft in new_drafts.items()}, now
    )
    if updated_ids := (changed_ids | readdressed_ids) - new_drafts.keys():
        await enforce_internet_state(session, updated_ids, now)
        await publish_to_accounts(session, updated_ids, AccessChangedEvent())
    return SaveResult(
        created_count=len(new_drafts),
        updated_count=len(updated_ids),
        unchanged_count=len(stored_drafts) - len(updated_ids),
        skip_reasons=skip_reasons,
        new_holder_contract_nos=new_holder_contract_nos,
        doors=doors,
    )


def find_skip_reason(account: Account | None, draft: AccountDraft, now: datetime) -> str | None:
    if draft.started_at and draft.started_at > now:
        return f"has start_date={draft.started_at.date()}, which is in the future"
    if account is None:
        return None
    if account.closed_at:
        return "is closed, and its number cannot be reused"
    # 12-345 and 123-45 have one `contract_key`; with different phones they are probably two contracts.
    is_other_phone = account.holder_phone != draft.holder_phone
    if is_other_phone and build_match_key(account.contract_no) != build_match_key(draft.contract_no):
        return f"differs only in separators from contract_no={account.contract_no!r}, which has another phone"
    return None


async def insert_accounts(session: AsyncSession, drafts: Mapping[UUID, AccountDraft], now: datetime) -> None:
    await insert_rows(
        session,
        Account,
        [
            {
                "id": account_id,
                "contract_no": draft.contract_no,
                "contract_key": normalize_contract_no(draft.contract_no),
                "holder_phone": draft.holder_phone,
                "holder_name": draft.holder_name or "",
                "started_at": draft.started_at or now,
            }
            for account_id, draft in drafts.items()
        ],
    )
    await grant_holder_memberships(session, [draft.holder_phone for draft in drafts.values()], now)


async def update_account(session: AsyncSession, account: Account, draft: AccountDraft, now: datetime) -> bool:
    """Return whether the account changed."""
    is_new_holder = account.holder_phone != draft.holder_phone
    values = (draft.holder_phone, draft.holder_name or account.holder_name, draft.started_at or account.started_at)
    if values == (account.holder_phone, account.holder_name, account.started_at):
        return False
    account.holder_phone, account.holder_name, account.started_at = values
    if is_new_holder:
        await remove_holder_membership(session, account.id)
        await grant_holder_memberships(session, [account.holder_phone], now)
    return True


async def remove_holder_membership(session: AsyncSession, account_id: UUID) -> None:
    """The holder's guest passes and invitations are deleted by cascade, and media nodes re-check their access."""
    user_ids = await session.scalars(
        delete(Membership)
        .where(Membership.account_id == account_id, Membership.role == Role.HOLDER)
        .returning(Membership.user_id)
    )
    for user_id in user_ids:
        await publish_event(session, user_id, AccessChangedEvent())
        await publish_event(session, user_id, MembershipEndedEvent())


async def grant_holder_memberships(session: AsyncSession, phones: Sequence[str], now: datetime) -> None:
    """Give the users with `phones` their contracts. A phone without a user gets them at its first sign-in."""
    for user in await session.scalars(select(User).where(matches_any(User.phone, phones))):
        await get_or_create_user(session, user.phone, now)
        await publish_event(session, user.id, AccessChangedEvent())


async def add_services(session: AsyncSession, drafts: Mapping[UUID, AccountDraft], now: datetime) -> set[UUID]:
    """Activate the services that the accounts have never had, and return the ids of the accounts that changed.

    A service that a resident disconnected keeps its row, so it stays disconnected.
    """
    rows = await session.execute(
        select(Subscription.account_id, Subscription.code).where(matches_any(Subscription.account_id, drafts))
    )
    stored_services = {(row.account_id, row.code) for row in rows}
    new_services = [
        (account_id, code)
        for account_id, draft in drafts.items()
        for code in draft.services
        if (account_id, code) not in stored_services
    ]
    values = [
        {
            "account_id": account_id,
            "code": code,
            "state": ServiceState.ACTIVE,
            "changed_at": now,
            "tariff_id": drafts[account_id].internet_tariff_id if code is ServiceCode.INTERNET else None,
        }
        for account_id, code in new_services
    ]
    await insert_rows(session, Subscription, values)
    return {account_id for account_id, _ in new_services}
