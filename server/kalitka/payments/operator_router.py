from typing import Annotated

from fastapi import APIRouter, Path
from sqlalchemy import and_, or_, select

from kalitka.context import Context, DbSession
from kalitka.errors import NotFoundError, ValidationFailedError
from kalitka.invoices.models import UtilityAccount
from kalitka.payments.checkout import TRANSACTION_IDS
from kalitka.payments.models import Payment, PaymentItem, PaymentStatus, PostingState
from kalitka.payments.posting import finish_posting
from kalitka.payments.queries import PAYMENTS_WITH_ITEMS, lock_payment_item
from kalitka.payments.reconciliation import ABANDONED_ORDER_AGE
from kalitka.payments.schemas import (
    ResolveTransferRequest,
    UnresolvedPaymentResponse,
    UnresolvedPaymentsResponse,
    UnresolvedTransferResponse,
)

MAX_LISTED_ROW_COUNT = 500

operator_router = APIRouter(tags=["operator"])


@operator_router.get("/payments/unresolved")
async def list_unresolved_payments(session: DbSession, context: Context) -> UnresolvedPaymentsResponse:
    """List the oldest payments that the bank has left open or has yet to refund, and transfers of unknown outcome."""
    is_overdue = Payment.created_at < context.clock.now() - 2 * ABANDONED_ORDER_AGE
    is_left_open = and_(Payment.status == PaymentStatus.PENDING, or_(Payment.has_amount_mismatch, is_overdue))
    payments = await session.scalars(
        PAYMENTS_WITH_ITEMS.where(or_(is_left_open, Payment.refund_due_at.is_not(None)))
        .order_by(Payment.created_at)
        .limit(MAX_LISTED_ROW_COUNT)
    )
    transfers = await session.execute(
        select(
            PaymentItem.transaction_id,
            PaymentItem.amount,
            PaymentItem.refunded_amount,
            PaymentItem.pay_sent_at,
            UtilityAccount.supplier_code,
            UtilityAccount.number.label("utility_account_no"),
        )
        .join_from(PaymentItem, UtilityAccount)
        .where(PaymentItem.posting_state == PostingState.UNKNOWN)
        .order_by(PaymentItem.pay_sent_at)
        .limit(MAX_LISTED_ROW_COUNT)
    )
    return UnresolvedPaymentsResponse(
        payments=[UnresolvedPaymentResponse.model_validate(payment) for payment in payments],
        transfers=[UnresolvedTransferResponse.model_validate(transfer) for transfer in transfers],
    )


@operator_router.put("/transfers/{transaction_id}", status_code=204)
async def resolve_transfer(
    transaction_id: Annotated[int, Path(ge=0, lt=TRANSACTION_IDS.stop)],
    body: ResolveTransferRequest,
    session: DbSession,
    context: Context,
) -> None:
    """Record what the settlement system did with an unresolved transfer. `refused` refunds it to the card."""
    item_id = await session.scalar(select(PaymentItem.id).where(PaymentItem.transaction_id == transaction_id))
    if item_id is None:
        raise NotFoundError(f"transaction_id={transaction_id} not found")
    payment, item = await lock_payment_item(session, item_id)
    if item.posting_state is PostingState.UNKNOWN:
        await finish_posting(session, payment, item, body.state, context.clock.now())
        if body.state is PostingState.POSTED:
            item.posted_at = body.posted_at or item.pay_sent_at
    elif item.posting_state is not body.state:
        raise ValidationFailedError(f"transaction_id={transaction_id} has state={item.posting_state}, not unknown")
    await session.commit()
