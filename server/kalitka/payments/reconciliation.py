"""Brings a payment in line with its order at the bank.

The return URL, the callback, the app and the scheduled check all come here, in any order and any number of times.
Each change happens under the payment's row lock and only moves forward, so a repeated or stale order changes nothing.
"""

import logging
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.billing.ledger import credit_top_up, reverse_top_up
from kalitka.context import AppContext
from kalitka.documents.formatting import format_money
from kalitka.gateways.bank import BankOrder, BankOrderState
from kalitka.payments.cards import save_card
from kalitka.payments.events import PaymentsChangedEvent
from kalitka.payments.gateways import get_bank
from kalitka.payments.models import FailureReason, Payment, PaymentItem, PaymentStatus, PostingState
from kalitka.payments.queries import lock_payment
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.realtime.push import PushKind, PushMessage, push_to_user

SESSION_TIMEOUT = timedelta(minutes=20)
# The bank expires its own orders; this covers one that stays open, such as an abandoned 3-D Secure check.
ABANDONED_ORDER_AGE = SESSION_TIMEOUT + timedelta(minutes=10)
REGISTRATION_TIMEOUT = timedelta(seconds=30)
MIN_PENDING_CHECK_DELAY = timedelta(seconds=2)
MIN_FINISHED_CHECK_DELAY = timedelta(minutes=10)
MAX_CHECKED_PAYMENT_AGE = timedelta(days=30)

logger = logging.getLogger(__name__)


async def reconcile_payment(context: AppContext, payment_id: UUID) -> Payment:
    async with context.create_session() as session:
        payment = await session.get_one(Payment, payment_id)
    order_id = payment.bank_order_id
    order = await get_bank(context).get_order(order_id, payment.language) if order_id else None

    now = context.clock.now()
    async with context.create_session.begin() as session:
        payment = await lock_payment(session, payment_id)
        if order:
            await apply_order(session, payment, order, now)
        elif payment.bank_order_id is None and now >= payment.created_at + REGISTRATION_TIMEOUT:
            # The process stopped before it stored the bank's page, so nobody can have paid.
            await fail_payment(session, payment, FailureReason.BANK_UNAVAILABLE, now)
        payment.status_check_due_at = get_next_status_check(payment, now)
    return payment


def get_next_status_check(payment: Payment, now: datetime) -> datetime | None:
    age = now - payment.created_at
    if payment.status is PaymentStatus.PENDING:
        return now + max(age / 10, MIN_PENDING_CHECK_DELAY)
    # A few later checks find a refund, or a second attempt after a decline, whose callback was lost.
    return now + max(age * 3, MIN_FINISHED_CHECK_DELAY) if age < MAX_CHECKED_PAYMENT_AGE else None


async def apply_order(session: AsyncSession, payment: Payment, order: BankOrder, now: datetime) -> None:
    if payment.confirmed_at is None:
        await apply_order_state(session, payment, order, now)
    if payment.confirmed_at:
        refunded_amount = payment.amount if order.state is BankOrderState.REVERSED else order.refunded_amount
        if refunded_amount > payment.refunded_amount:
            await apply_refund(session, payment, refunded_amount - payment.refunded_amount, now)


async def apply_order_state(session: AsyncSession, payment: Payment, order: BankOrder, now: datetime) -> None:
    if order.card_mask:
        payment.card_mask, payment.card_brand = order.card_mask, order.card_brand
    if payment.form_url and order.state is not BankOrderState.AWAITING_PAYER:
        payment.form_url = None
        await publish_to_accounts(session, [payment.account_id], PaymentsChangedEvent())

    match order.state:
        case BankOrderState.PAID if order.amount == payment.amount:
            await confirm_payment(session, payment, order, now)
        case BankOrderState.PAID if order.refunded_amount >= order.amount:
            await fail_payment(session, payment, FailureReason.DECLINED, now)
        case BankOrderState.PAID:
            logger.error("payment_id=%s has amount=%s but bank_amount=%s", payment.id, payment.amount, order.amount)
            payment.has_amount_mismatch = True
        case BankOrderState.DECLINED | BankOrderState.REVERSED:
            await fail_payment(session, payment, order.failure_reason, now, order.failure_text)
        case BankOrderState.AWAITING_PAYER if now >= payment.created_at + ABANDONED_ORDER_AGE:
            await fail_payment(session, payment, FailureReason.SESSION_EXPIRED, now)


async def confirm_payment(session: AsyncSession, payment: Payment, order: BankOrder, now: datetime) -> None:
    """Credit a pending payment, or a failed one that the payer completed with a second attempt."""
    payment.status = PaymentStatus.SUCCEEDED
    payment.failure_reason = payment.failure_text = None
    payment.confirmed_at = payment.receipt_email_due_at = now
    for item in payment.items:
        if item.invoice_id:
            item.posting_state, item.posting_due_at = PostingState.QUEUED, now
        else:
            await credit_top_up(session, payment.account_id, item.amount, str(item.id), payment.card_label, now)
    await save_card(session, payment.user_id, order, now)
    await announce_result(session, payment, PushKind.PAYMENT_SUCCEEDED, payment.amount, now)


async def fail_payment(
    session: AsyncSession, payment: Payment, reason: FailureReason, now: datetime, text: str | None = None
) -> None:
    if payment.status is PaymentStatus.PENDING:
        payment.status = PaymentStatus.FAILED
        payment.failure_reason, payment.failure_text = reason, text
        await announce_result(session, payment, PushKind.PAYMENT_FAILED, payment.amount, now)


async def apply_refund(session: AsyncSession, payment: Payment, amount: Decimal, now: datetime) -> None:
    """Divide a newly refunded `amount` among the items, since the bank reports only the order's total."""
    remaining_amount = amount
    for item in sorted(payment.items, key=get_refund_priority):
        share = min(item.net_amount, remaining_amount)
        if share > 0:
            await refund_item(session, payment, item, share, now)
            remaining_amount -= share
    if payment.refunded_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED
    await announce_result(session, payment, PushKind.PAYMENT_REFUNDED, amount, now)


def get_refund_priority(item: PaymentItem) -> tuple[bool, bool]:
    """Sort refused items first, then money that the provider still holds, then money sent to a supplier."""
    return item.posting_state is not PostingState.REFUSED, item.pay_sent_at is not None


async def refund_item(
    session: AsyncSession, payment: Payment, item: PaymentItem, amount: Decimal, now: datetime
) -> None:
    item.refunded_amount += amount
    if item.invoice_id is None:
        idempotency_key = f"{item.id}:{item.refunded_amount}"
        await reverse_top_up(session, payment.account_id, amount, idempotency_key, payment.card_label, now)
    elif item.posting_state is PostingState.QUEUED and item.pay_sent_at:
        # The unanswered `pay` request can be neither recalled nor repeated with another sum.
        item.posting_state, item.posting_due_at = PostingState.UNKNOWN, None
    elif item.posting_state is PostingState.QUEUED and item.net_amount == 0:
        item.posting_state, item.posting_due_at = PostingState.CANCELLED, None


async def announce_result(
    session: AsyncSession, payment: Payment, kind: PushKind, amount: Decimal, now: datetime
) -> None:
    await publish_to_accounts(session, [payment.account_id], PaymentsChangedEvent())
    if payment.user_id and payment.failure_reason is not FailureReason.CANCELLED:
        text = " · ".join(filter(None, [format_money(amount, payment.language), payment.card_label]))
        await push_to_user(session, payment.user_id, PushMessage(kind=kind, subject_id=payment.id, text=text, at=now))
