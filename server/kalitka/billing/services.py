"""Lists, connects and disconnects an account's services."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.backoffice.provisioning.doors import sync_account_intercoms
from kalitka.billing.events import BillingChangedEvent
from kalitka.billing.fees import build_fee_entry, charge_due_fees
from kalitka.billing.ledger import lock_accounts, post_entries
from kalitka.billing.models import Tariff
from kalitka.billing.periods import get_month, prorate_fee, to_account_date
from kalitka.billing.subscriptions import IS_PENDING, ServiceCode, ServiceState, Subscription
from kalitka.billing.tariffs import IS_ACCOUNT_TARIFF, IS_SUBSCRIPTION_TARIFF
from kalitka.database import matches_any
from kalitka.errors import AppError, NotFoundError, ValidationFailedError
from kalitka.internet.enforcement import enforce_internet_state
from kalitka.realtime.events import AccessChangedEvent
from kalitka.realtime.publisher import publish_to_accounts

PENDING_STATE_BY_TARGET = {
    ServiceState.ACTIVE: ServiceState.PENDING_ON,
    ServiceState.AVAILABLE: ServiceState.PENDING_OFF,
}


class ServiceChangePendingError(AppError):
    status_code = 409
    code = "service_change_pending"


class FeeChangedError(AppError):
    status_code = 409
    code = "fee_changed"


@dataclass(frozen=True)
class AccountService:
    tariff: Tariff
    subscription: Subscription | None
    today: date

    @property
    def state(self) -> ServiceState:
        return self.subscription.state if self.subscription else ServiceState.AVAILABLE

    @property
    def connection_fee(self) -> Decimal:
        """What connecting today costs for the rest of the month: nothing if that month was already charged."""
        subscription = self.subscription
        if subscription and subscription.is_month_charged and subscription.billed_month == get_month(self.today):
            return Decimal(0)
        return prorate_fee(self.tariff.monthly_fee, self.today)


async def list_services(session: AsyncSession, account_id: UUID, now: datetime) -> list[AccountService]:
    """List the services for which the account has a tariff."""
    rows = await session.execute(
        select(Tariff, Subscription, to_account_date(now))
        .join_from(Account, Tariff, true())
        .outerjoin(Subscription, and_(Subscription.account_id == Account.id, Subscription.code == Tariff.code))
        .where(Account.id == account_id, IS_ACCOUNT_TARIFF)
    )
    services = [AccountService(*row) for row in rows]
    return sorted(services, key=lambda service: list(ServiceCode).index(service.tariff.code))


async def get_service(session: AsyncSession, account_id: UUID, code: ServiceCode, now: datetime) -> AccountService:
    for service in await list_services(session, account_id, now):
        if service.tariff.code is code:
            return service
    raise NotFoundError(f"service code={code} is not offered to account_id={account_id}")


async def lock_subscription(session: AsyncSession, account_id: UUID, code: ServiceCode, now: datetime) -> Subscription:
    """Lock the account, charge its due fees, and return its subscription, which starts as `available`."""
    await charge_due_fees(session, [account_id], now)
    subscription = await session.get(Subscription, (account_id, code))
    if subscription is None:
        subscription = Subscription(
            account_id=account_id,
            code=code,
            state=ServiceState.AVAILABLE,
            changed_at=now,
            created_at=now,
            is_month_charged=False,
        )
        session.add(subscription)
    return subscription


async def request_service_state(
    session: AsyncSession,
    account_id: UUID,
    code: ServiceCode,
    target_state: ServiceState,
    now: datetime,
    expected_monthly_fee: Decimal | None = None,
) -> None:
    """Start the change to `target_state`, unless the service is already in that state or on its way there."""
    subscription = await lock_subscription(session, account_id, code, now)
    tariff = (await get_service(session, account_id, code, now)).tariff
    pending_state = PENDING_STATE_BY_TARGET[target_state]
    if subscription.state in (target_state, pending_state):
        return
    if subscription.state in PENDING_STATE_BY_TARGET.values():
        raise ServiceChangePendingError(f"service code={code} is still in state={subscription.state}")
    if expected_monthly_fee not in (None, tariff.monthly_fee):
        raise FeeChangedError(f"monthly_fee={tariff.monthly_fee} is not expected_monthly_fee={expected_monthly_fee}")
    subscription.state, subscription.changed_at = pending_state, now
    await publish_to_accounts(session, [account_id], BillingChangedEvent())


async def assign_tariff(
    session: AsyncSession, account_id: UUID, code: ServiceCode, tariff_id: str, now: datetime
) -> None:
    """The tariff applies from the account's next fee for this service."""
    tariff = await session.get(Tariff, tariff_id)
    if tariff is None or tariff.code is not code:
        raise ValidationFailedError(f"tariff_id={tariff_id!r} is not a tariff with code={code}")
    subscription = await lock_subscription(session, account_id, code, now)
    subscription.tariff_id = tariff_id
    await publish_to_accounts(session, [account_id], BillingChangedEvent())


async def settle_pending_services(session: AsyncSession, account_ids: Collection[UUID], now: datetime) -> None:
    """Complete the accounts' pending changes, charging each connection for the rest of the month."""
    today_by_account = await lock_accounts(session, account_ids, now)
    await charge_due_fees(session, account_ids, now)
    rows = await session.execute(
        select(Subscription, Tariff, Account.closed_at)
        .join_from(Account, Subscription)
        .outerjoin(Tariff, IS_SUBSCRIPTION_TARIFF)
        .where(matches_any(Account.id, account_ids), IS_PENDING)
    )
    entries = []
    for subscription, tariff, closed_at in rows:
        is_connecting = subscription.state is ServiceState.PENDING_ON and tariff is not None and closed_at is None
        if is_connecting:
            today = today_by_account[subscription.account_id]
            fee = AccountService(tariff, subscription, today).connection_fee
            entries.append(build_fee_entry(subscription.account_id, tariff, fee, today))
            subscription.is_month_charged = True
        subscription.state = ServiceState.ACTIVE if is_connecting else ServiceState.AVAILABLE
        subscription.changed_at = now
        if is_connecting and subscription.code is ServiceCode.INTERCOM:
            # Another contract of the same flat may hold the doors without having the service.
            await sync_account_intercoms(session, subscription.account_id)
    await post_entries(session, entries, now)
    await enforce_internet_state(session, account_ids, now)
    await publish_to_accounts(session, account_ids, BillingChangedEvent())
    await publish_to_accounts(session, account_ids, AccessChangedEvent())
