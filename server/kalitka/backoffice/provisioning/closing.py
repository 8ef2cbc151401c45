from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.accounts.models import Account, Address, Membership
from kalitka.backoffice.provisioning.doors import release_dial_numbers, sync_intercoms
from kalitka.backoffice.provisioning.lock import acquire_provisioning_lock
from kalitka.backoffice.provisioning.models import Occupancy
from kalitka.calls.lifecycle import finish_calls
from kalitka.calls.models import Call, CallEndReason
from kalitka.context import AppContext
from kalitka.errors import NotFoundError
from kalitka.intercoms.models import Intercom
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.realtime.events import AccessChangedEvent, MembershipEndedEvent
from kalitka.realtime.publisher import publish_to_accounts


async def close_account(session: AsyncSession, context: AppContext, contract_no: str) -> None:
    """End all access of a contract and free its flats. Its history stays stored. The caller commits."""
    await acquire_provisioning_lock(session)
    account = await session.scalar(select(Account).where(Account.contract_key == normalize_contract_no(contract_no)))
    if account is None:
        raise NotFoundError(f"contract_no={contract_no!r} not found")
    if account.closed_at:
        return
    now = context.clock.now()
    address_ids = select(Address.id).where(Address.account_id == account.id)
    is_own_intercom = Intercom.address_id.in_(address_ids)

    # These come first, because their events reach only the members of an open contract.
    is_own_call = Call.intercom_id.in_(select(Intercom.id).where(is_own_intercom))
    await finish_calls(session, context.settings, is_own_call, CallEndReason.INTERRUPTED, now)
    await publish_to_accounts(session, [account.id], AccessChangedEvent())
    await publish_to_accounts(session, [account.id], MembershipEndedEvent())

    account.closed_at = now
    # Guest passes and invitations are deleted by cascade.
    await session.execute(delete(Membership).where(Membership.account_id == account.id))
    await enforce_internet_state(session, [account.id], now)

    await release_dial_numbers(session, is_own_intercom)
    flat_keys = await session.scalars(
        delete(Occupancy).where(Occupancy.address_id.in_(address_ids)).returning(Occupancy.flat_key)
    )
    await sync_intercoms(session, flat_keys.all())
