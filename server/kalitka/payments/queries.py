"""Loads payments with their items, invoices and suppliers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from kalitka.accounts.models import Membership
from kalitka.errors import NotFoundError
from kalitka.invoices.models import Invoice, UtilityAccount
from kalitka.payments.models import Payment, PaymentItem

PAYMENTS_WITH_ITEMS = (
    select(Payment)
    .options(
        joinedload(Payment.account, innerjoin=True),
        selectinload(Payment.items)
        .joinedload(PaymentItem.invoice)
        .joinedload(Invoice.utility_account)
        .joinedload(UtilityAccount.supplier),
    )
    .execution_options(populate_existing=True)
)


async def get_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    payment = await session.scalar(PAYMENTS_WITH_ITEMS.where(Payment.id == payment_id))
    if payment is None:
        raise NotFoundError(f"payment_id={payment_id} not found")
    return payment


async def get_user_payment(session: AsyncSession, user_id: UUID, payment_id: UUID) -> Payment:
    """Return a payment of any of the user's contracts, since a notification may concern one that is not selected."""
    payment = await get_payment(session, payment_id)
    if not await session.get(Membership, (user_id, payment.account_id)):
        raise NotFoundError(f"payment_id={payment_id} not found")
    return payment


async def lock_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    """Load a payment for a change. Its row lock also guards its items."""
    await session.execute(select(Payment.id).where(Payment.id == payment_id).with_for_update())
    return await get_payment(session, payment_id)


async def lock_payment_item(session: AsyncSession, item_id: UUID) -> tuple[Payment, PaymentItem]:
    payment_id = (await session.scalars(select(PaymentItem.payment_id).where(PaymentItem.id == item_id))).one()
    payment = await lock_payment(session, payment_id)
    return payment, next(item for item in payment.items if item.id == item_id)


async def find_last_payment(session: AsyncSession, account_id: UUID) -> Payment | None:
    """Return the account's newest payment, whatever its status."""
    return await session.scalar(
        PAYMENTS_WITH_ITEMS.where(Payment.account_id == account_id)
        .order_by(Payment.created_at.desc(), Payment.number.desc())
        .limit(1)
    )
