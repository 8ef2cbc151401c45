from contextlib import suppress
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kalitka.auth.dependencies import CurrentResident, UnrestrictedAccount
from kalitka.context import Context, DbSession, IdempotencyKey
from kalitka.errors import ForbiddenError
from kalitka.gateways.bank import BankUnavailableError
from kalitka.localization import RequestLanguage
from kalitka.pagination import RequestedPage
from kalitka.payments import cards, checkout, receipts
from kalitka.payments.gateways import get_bank
from kalitka.payments.models import Payment, PaymentStatus
from kalitka.payments.queries import PAYMENTS_WITH_ITEMS, get_user_payment
from kalitka.payments.reconciliation import reconcile_payment
from kalitka.payments.responses import Presenter
from kalitka.payments.schemas import CreatePaymentRequest, EmailReceiptRequest, PaymentResponse, SavedCardResponse
from kalitka.rate_limits import enforce_rate_limit
from kalitka.schemas import Page

HOURLY_BANK_REQUESTS_PER_USER = 120
HOURLY_RECEIPT_EMAILS_PER_USER = 10
HOUR = timedelta(hours=1)

router = APIRouter(tags=["payments"])


async def get_visible_payment(payment_id: UUID, resident: CurrentResident, session: DbSession) -> Payment:
    return await get_user_payment(session, resident.user.id, payment_id)


VisiblePayment = Annotated[Payment, Depends(get_visible_payment)]


async def limit_bank_requests(resident: CurrentResident, session: DbSession, context: Context) -> None:
    """Count a request that reaches the bank. The count's commit also ends the transaction before that call."""
    key = f"bank-requests:{resident.user.id}"
    await enforce_rate_limit(session, key, HOURLY_BANK_REQUESTS_PER_USER, HOUR, context.clock.now())


@router.post("/payments", status_code=201)
async def create_payment(
    body: CreatePaymentRequest,
    account: UnrestrictedAccount,
    resident: CurrentResident,
    session: DbSession,
    context: Context,
    presenter: Presenter,
    language: RequestLanguage,
    idempotency_key: IdempotencyKey = None,
) -> PaymentResponse:
    """Start a pending payment. The payer enters the card at `paymentUrl`."""
    await limit_bank_requests(resident, session, context)
    payment = await checkout.create_payment(
        session,
        context,
        body,
        account=account,
        user_id=resident.user.id,
        language=language,
        idempotency_key=idempotency_key,
    )
    return presenter.build_response(payment)


@router.get("/payments")
async def list_payments(
    resident: CurrentResident,
    page: RequestedPage,
    session: DbSession,
    presenter: Presenter,
    status: PaymentStatus | None = None,
) -> Page[PaymentResponse]:
    """List the account's payments, newest first."""
    if resident.account is None:
        return Page(items=[], next_cursor=None)
    query = PAYMENTS_WITH_ITEMS.where(Payment.account_id == resident.account.id)
    if status:
        query = query.where(Payment.status == status)
    payments = await session.scalars(page.restrict_query(query, Payment.created_at, Payment.id))
    responses = [presenter.build_response(payment) for payment in payments]
    return page.build_page(responses, lambda payment: (payment.created_at, payment.id))


@router.get("/payments/{payment_id}")
async def get_payment(payment: VisiblePayment, presenter: Presenter) -> PaymentResponse:
    return presenter.build_response(payment)


@router.post("/payments/{payment_id}/check")
async def check_payment(
    payment: VisiblePayment, resident: CurrentResident, session: DbSession, context: Context, presenter: Presenter
) -> PaymentResponse:
    """Read the payment's status from the bank now, without waiting for the callback or the scheduled check."""
    await limit_bank_requests(resident, session, context)
    return presenter.build_response(await reconcile_payment(context, payment.id))


@router.post("/payments/{payment_id}/cancel")
async def cancel_payment(
    payment: VisiblePayment, resident: CurrentResident, session: DbSession, context: Context, presenter: Presenter
) -> PaymentResponse:
    """Close the user's own unpaid order. If the card was charged first, the payment is returned as succeeded."""
    if payment.user_id != resident.user.id:
        raise ForbiddenError(f"payment_id={payment.id} was started by another user")
    await limit_bank_requests(resident, session, context)
    if payment.bank_order_id and payment.status is PaymentStatus.PENDING:
        # The bank refuses to cancel a finished order, which the status below tells from a real failure.
        with suppress(BankUnavailableError):
            await get_bank(context).cancel_order(payment.bank_order_id, payment.id.hex)
    payment = await reconcile_payment(context, payment.id)
    if payment.status is PaymentStatus.PENDING:
        raise BankUnavailableError(f"bank has not cancelled payment_id={payment.id}")
    return presenter.build_response(payment)


@router.post("/payments/{payment_id}/email", status_code=204)
async def email_receipt(
    body: EmailReceiptRequest,
    payment: VisiblePayment,
    resident: CurrentResident,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
) -> None:
    key = f"receipt-emails:{resident.user.id}"
    await enforce_rate_limit(session, key, HOURLY_RECEIPT_EMAILS_PER_USER, HOUR, context.clock.now())
    await receipts.email_receipt(context, payment, body.email, language)


@router.get("/cards")
async def list_saved_cards(resident: CurrentResident, session: DbSession) -> list[SavedCardResponse]:
    """List the user's own cards, the last used first."""
    return [SavedCardResponse.model_validate(card) for card in await cards.list_saved_cards(session, resident.user.id)]


@router.delete("/cards/{card_id}", status_code=204)
async def delete_saved_card(card_id: UUID, resident: CurrentResident, session: DbSession, context: Context) -> None:
    """Remove the card at the bank and then here."""
    card = await cards.get_saved_card(session, resident.user.id, card_id)
    await limit_bank_requests(resident, session, context)
    await cards.remove_card(context, card.id)
