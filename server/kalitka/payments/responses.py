from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kalitka.auth.dependencies import CurrentResident
from kalitka.context import AppContext, Context
from kalitka.localization import Language, RequestLanguage
from kalitka.payments.models import Payment, PaymentItem, PaymentStatus
from kalitka.payments.reconciliation import SESSION_TIMEOUT
from kalitka.payments.schemas import PaymentItemResponse, PaymentResponse
from kalitka.payments.urls import ReceiptToken, build_receipt_url, build_return_url


def build_item_response(item: PaymentItem) -> PaymentItemResponse:
    response = PaymentItemResponse.model_validate(item)
    if item.invoice:
        supplier = item.invoice.utility_account.supplier
        response.supplier, response.supplier_kind, response.period = supplier.name, supplier.kind, item.invoice.period
    return response


@dataclass(frozen=True)
class PaymentPresenter:
    """Shows payments to one user."""

    context: AppContext
    user_id: UUID
    language: Language

    def build_response(self, payment: Payment) -> PaymentResponse:
        # The bank's page may offer the payer's saved cards, so the rest of the household must not open it.
        is_resumable = payment.status is PaymentStatus.PENDING and payment.user_id == self.user_id
        has_receipt = payment.confirmed_at is not None
        receipt_token = ReceiptToken(payment_id=payment.id, user_id=self.user_id, language=self.language)
        return PaymentResponse(
            id=payment.id,
            receipt_no=payment.receipt_no,
            contract_no=payment.account.contract_no,
            invoice_ids=[item.invoice_id for item in payment.items if item.invoice_id],
            items=[build_item_response(item) for item in payment.items],
            amount=payment.amount,
            refunded_amount=payment.refunded_amount,
            status=payment.status,
            failure_reason=payment.failure_reason,
            failure_text=payment.failure_text,
            card_mask=payment.card_mask,
            card_brand=payment.card_brand,
            created_at=payment.created_at,
            confirmed_at=payment.confirmed_at,
            expires_at=payment.created_at + SESSION_TIMEOUT,
            payment_url=payment.form_url if is_resumable else None,
            return_url=build_return_url(self.context, payment.id),
            receipt_url=build_receipt_url(self.context, receipt_token) if has_receipt else None,
            can_email_receipt=has_receipt and self.context.gateways.mail is not None,
        )


async def create_presenter(context: Context, resident: CurrentResident, language: RequestLanguage) -> PaymentPresenter:
    return PaymentPresenter(context, resident.user.id, language)


Presenter = Annotated[PaymentPresenter, Depends(create_presenter)]
