"""Posts confirmed items to the settlement system, and refunds those that it refuses."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext
from kalitka.gateways.settlement import SettlementResult, Transfer
from kalitka.payments.events import PaymentsChangedEvent
from kalitka.payments.gateways import get_bank, get_settlement
from kalitka.payments.models import Payment, PaymentItem, PostingState
from kalitka.payments.queries import lock_payment, lock_payment_item
from kalitka.payments.reconciliation import reconcile_payment
from kalitka.realtime.publisher import publish_to_accounts

MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)
RETRY_PERIOD = timedelta(hours=24)

logger = logging.getLogger(__name__)


def build_transfer(item: PaymentItem) -> Transfer:
    if item.invoice is None or item.transaction_id is None:
        raise ValueError(f"item_id={item.id} is a top-up, which has no transfer")
    utility_account = item.invoice.utility_account
    return Transfer(item.transaction_id, utility_account.supplier_code, utility_account.number, item.net_amount)


async def post_item(context: AppContext, item_id: UUID) -> None:
    async with context.create_session.begin() as session:
        _, item = await lock_payment_item(session, item_id)
    is_pay_repeated = item.pay_sent_at is not None
    settlement = get_settlement(context)
    # After a `pay` request only its own result counts: a refused `check` would refund money that may be booked.
    result = SettlementResult.ACCEPTED if is_pay_repeated else await settlement.check_transfer(build_transfer(item))
    if result is SettlementResult.ACCEPTED:
        result = await pay_item(context, item_id)
    async with context.create_session.begin() as session:
        payment, item = await lock_payment_item(session, item_id)
        if item.posting_state in (PostingState.QUEUED, PostingState.UNKNOWN):
            await record_result(session, payment, item, result, context.clock.now(), is_pay_repeated=is_pay_repeated)


async def pay_item(context: AppContext, item_id: UUID) -> SettlementResult:
    async with context.create_session.begin() as session:
        _, item = await lock_payment_item(session, item_id)
        if item.posting_state is not PostingState.QUEUED:
            return SettlementResult.RETRY
        item.pay_sent_at = item.pay_sent_at or context.clock.now()
    return await get_settlement(context).pay_transfer(build_transfer(item), item.pay_sent_at)


async def record_result(
    session: AsyncSession,
    payment: Payment,
    item: PaymentItem,
    result: SettlementResult,
    now: datetime,
    *,
    is_pay_repeated: bool,
) -> None:
    queued_duration = now - (payment.confirmed_at or now)
    if result is SettlementResult.ACCEPTED:
        await finish_posting(session, payment, item, PostingState.POSTED, now)
    elif result is SettlementResult.REFUSED:
        # Some systems check the account before they look for a repeated `txn_id`, so the first request may be booked.
        state = PostingState.UNKNOWN if is_pay_repeated else PostingState.REFUSED
        await finish_posting(session, payment, item, state, now)
    elif item.posting_state is PostingState.QUEUED and queued_duration < RETRY_PERIOD:
        item.posting_due_at = now + min(max(queued_duration / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    elif item.pay_sent_at:
        await finish_posting(session, payment, item, PostingState.UNKNOWN, now)
    else:
        await finish_posting(session, payment, item, PostingState.REFUSED, now)


async def finish_posting(
    session: AsyncSession, payment: Payment, item: PaymentItem, state: PostingState, now: datetime
) -> None:
    item.posting_state, item.posting_due_at = state, None
    if state is PostingState.POSTED:
        item.posted_at = now
    if state is PostingState.UNKNOWN:
        logger.error("transaction_id=%s has no known outcome and needs the operator", item.transaction_id)
    if state is PostingState.REFUSED:
        # An existing time may be the lease of a refund in progress, which must not be started twice.
        payment.refund_due_at = payment.refund_due_at or now
    await publish_to_accounts(session, [payment.account_id], PaymentsChangedEvent())


async def refund_refused_items(context: AppContext, payment_id: UUID) -> None:
    # Reading the order first finds an earlier refund whose reply was lost.
    payment = await reconcile_payment(context, payment_id)
    if payment.bank_order_id and payment.amount_to_refund:
        await get_bank(context).refund_order(payment.bank_order_id, payment.amount_to_refund)
        await reconcile_payment(context, payment_id)
    async with context.create_session.begin() as session:
        payment = await lock_payment(session, payment_id)
        if not payment.amount_to_refund:
            payment.refund_due_at = None
