"""Validates a new payment, stores it, and registers its order at the bank."""

import asyncio
import logging
import secrets
from collections.abc import Sequence
from contextlib import suppress
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account
from kalitka.context import AppContext
from kalitka.database import acquire_transaction_lock
from kalitka.errors import AppError, NotFoundError, ValidationFailedError
from kalitka.gateways.bank import BankOrderRequest, BankUnavailableError
from kalitka.gateways.settlement import SettlementResult
from kalitka.invoices.models import Invoice
from kalitka.invoices.schemas import InvoiceResponse
from kalitka.invoices.service import list_invoices
from kalitka.localization import Language
from kalitka.payments.cards import get_saved_card
from kalitka.payments.events import PaymentsChangedEvent
from kalitka.payments.gateways import get_bank, get_settlement
from kalitka.payments.models import FailureReason, Payment, PaymentItem, PaymentStatus
from kalitka.payments.posting import build_transfer
from kalitka.payments.queries import PAYMENTS_WITH_ITEMS, get_payment, lock_payment
from kalitka.payments.reconciliation import REGISTRATION_TIMEOUT, SESSION_TIMEOUT, get_next_status_check
from kalitka.payments.schemas import CreatePaymentRequest, PaymentItemRequest
from kalitka.payments.urls import build_callback_url, build_return_url
from kalitka.realtime.publisher import publish_to_accounts

MAX_OVERPAYMENT = Decimal(10_000)
SUPPLIER_CHECK_TIMEOUT_SECONDS = 2.5
TRANSACTION_IDS = range(10**17, 10**18)

logger = logging.getLogger(__name__)


class AmountOutOfRangeError(AppError):
    status_code = 422
    code = "amount_out_of_range"


class PaymentPendingError(AppError):
    status_code = 409
    code = "payment_pending"


class SupplierRefusedError(AppError):
    status_code = 409
    code = "supplier_refused"


async def create_payment(
    session: AsyncSession,
    context: AppContext,
    request: CreatePaymentRequest,
    *,
    account: Account,
    user_id: UUID,
    language: Language,
    idempotency_key: str | None,
) -> Payment:
    """Return a pending payment that has a page at the bank, or the earlier payment of `idempotency_key`."""
    require_gateways(context, request)
    await acquire_transaction_lock(session, f"create-payment:{account.id}")
    if idempotency_key and (earlier_payment := await find_earlier_payment(session, user_id, idempotency_key, request)):
        return earlier_payment

    card = await get_saved_card(session, user_id, request.saved_card_id) if request.saved_card_id else None
    now = context.clock.now()
    payment = Payment(
        account_id=account.id,
        user_id=user_id,
        idempotency_key=idempotency_key,
        language=language,
        items=await build_items(session, account, request.items),
        amount=sum(item.amount for item in request.items),
        status=PaymentStatus.PENDING,
        created_at=now,
        status_check_due_at=now + REGISTRATION_TIMEOUT,
    )
    session.add(payment)
    await session.flush()
    payment = await get_payment(session, payment.id)
    await session.commit()
    return await register_payment(session, context, payment, card.binding_id if card else None)


def require_gateways(context: AppContext, request: CreatePaymentRequest) -> None:
    get_bank(context)
    if any(item.invoice_id for item in request.items):
        get_settlement(context)


async def find_earlier_payment(
    session: AsyncSession, user_id: UUID, idempotency_key: str, request: CreatePaymentRequest
) -> Payment | None:
    payment = await session.scalar(
        PAYMENTS_WITH_ITEMS.where(Payment.user_id == user_id, Payment.idempotency_key == idempotency_key)
    )
    requested_amounts = {item.invoice_id: item.amount for item in request.items}
    if payment and {item.invoice_id: item.amount for item in payment.items} != requested_amounts:
        raise ValidationFailedError(f"Idempotency-Key belongs to payment_id={payment.id}, which has other items")
    return payment


async def build_items(
    session: AsyncSession, account: Account, requests: Sequence[PaymentItemRequest]
) -> list[PaymentItem]:
    invoices_by_id = {invoice.id: invoice for invoice in await list_invoices(session, account.id)}
    items = []
    for position, request in enumerate(requests):
        if request.invoice_id is None:
            item = await build_top_up_item(session, account, request.amount)
        elif request.invoice_id in invoices_by_id:
            item = await build_invoice_item(session, invoices_by_id[request.invoice_id], request.amount)
        else:
            raise NotFoundError(f"invoice_id={request.invoice_id} not found, or superseded by a newer period")
        item.position = position
        items.append(item)
    return items


async def build_top_up_item(session: AsyncSession, account: Account, amount: Decimal) -> PaymentItem:
    pending_payment_id = await session.scalar(
        select(Payment.id)
        .join(PaymentItem)
        .where(Payment.account_id == account.id, Payment.status == PaymentStatus.PENDING)
        .where(PaymentItem.invoice_id.is_(None))
    )
    validate_item(amount, account.due_amount, pending_payment_id)
    return PaymentItem(amount=amount)


async def build_invoice_item(session: AsyncSession, invoice: InvoiceResponse, amount: Decimal) -> PaymentItem:
    validate_item(amount, invoice.unpaid, invoice.pending_payment_id)
    return PaymentItem(
        invoice_id=invoice.id,
        utility_account_id=(await session.get_one(Invoice, invoice.id)).utility_account_id,
        amount=amount,
        # Random, because a sequence would repeat after a database restore and be taken for a retry.
        transaction_id=secrets.choice(TRANSACTION_IDS),
    )


def validate_item(amount: Decimal, unpaid: Decimal, pending_payment_id: UUID | None) -> None:
    max_amount = unpaid + MAX_OVERPAYMENT
    if not 0 < amount <= max_amount:
        raise AmountOutOfRangeError(
            f"amount={amount} must be above 0 and at most max_amount={max_amount}", {"maxAmount": f"{max_amount:.2f}"}
        )
    if pending_payment_id:
        raise PaymentPendingError(
            f"payment_id={pending_payment_id} is still pending", {"paymentId": pending_payment_id}
        )


async def register_payment(
    session: AsyncSession, context: AppContext, payment: Payment, binding_id: str | None
) -> Payment:
    """Obtain the bank's page. A failure here is final, since nobody can pay without the page's address."""
    order_request = BankOrderRequest(
        order_number=payment.id.hex,
        amount=payment.amount,
        language=payment.language,
        return_url=build_return_url(context, payment.id),
        callback_url=build_callback_url(context),
        session_timeout=SESSION_TIMEOUT,
        client_id=str(payment.user_id),
        binding_id=binding_id,
    )
    try:
        await asyncio.gather(*(check_with_supplier(context, item) for item in payment.items))
        order = await get_bank(context).register_order(order_request)
    except (SupplierRefusedError, BankUnavailableError) as error:
        logger.warning("payment_id=%s was not registered: %s", payment.id, error)
        payment = await lock_payment(session, payment.id)
        payment.status = PaymentStatus.FAILED
        payment.failure_reason = FailureReason(error.code)
        payment.status_check_due_at = None
        await commit_payment_change(session, payment)
        raise
    payment = await lock_payment(session, payment.id)
    payment.bank_order_id = order.order_id
    payment.form_url = order.form_url
    payment.status_check_due_at = get_next_status_check(payment, context.clock.now())
    await commit_payment_change(session, payment)
    return payment


async def check_with_supplier(context: AppContext, item: PaymentItem) -> None:
    """Raise for a final refusal only. While the settlement system is down, the payment waits in the queue."""
    if item.invoice is None:
        return
    with suppress(TimeoutError):
        async with asyncio.timeout(SUPPLIER_CHECK_TIMEOUT_SECONDS):
            result = await get_settlement(context).check_transfer(build_transfer(item))
        if result is SettlementResult.REFUSED:
            supplier = item.invoice.utility_account.supplier
            raise SupplierRefusedError(
                f"supplier_code={supplier.code} refused invoice_id={item.invoice_id}", {"supplier": supplier.name}
            )


async def commit_payment_change(session: AsyncSession, payment: Payment) -> None:
    await publish_to_accounts(session, [payment.account_id], PaymentsChangedEvent())
    await session.commit()
