from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, EmailStr, Field, field_validator

from kalitka.backoffice.imports.fields import parse_money
from kalitka.invoices.models import SupplierKind
from kalitka.payments.models import CardBrand, FailureReason, PaymentStatus, PostingState
from kalitka.schemas import ApiModel, ApiRequest, Money, Timestamp

MAX_ITEM_COUNT = 30
MAX_AMOUNT_TEXT_LENGTH = 30


def parse_amount(value: object) -> Decimal:
    text = str(value)
    if len(text) > MAX_AMOUNT_TEXT_LENGTH:
        raise ValueError(f"expected at most {MAX_AMOUNT_TEXT_LENGTH} characters")
    return parse_money(text)


class PaymentItemRequest(ApiRequest):
    # A misspelt `invoiceId` must not turn the item into a top-up.
    model_config = ConfigDict(extra="forbid")

    invoice_id: UUID | None = Field(default=None, description="Null tops up the provider's own balance.")
    amount: Annotated[Money, BeforeValidator(parse_amount)] = Field(examples=["1200.50", "1 200,50"])


class CreatePaymentRequest(ApiRequest):
    items: list[PaymentItemRequest] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    saved_card_id: UUID | None = None

    @field_validator("items")
    @classmethod
    def reject_repeated_invoice(cls, items: list[PaymentItemRequest]) -> list[PaymentItemRequest]:
        if len({item.invoice_id for item in items}) < len(items):
            raise ValueError("each invoiceId may appear once")
        return items


class BankCallbackRequest(ApiRequest):
    order_number: UUID


class EmailReceiptRequest(ApiRequest):
    email: EmailStr


class PaymentItemResponse(ApiModel):
    """`invoiceId`, `supplier`, `supplierKind` and `period` are null for a top-up."""

    id: UUID
    invoice_id: UUID | None
    supplier: str | None = None
    supplier_kind: SupplierKind | None = None
    period: str | None = None
    amount: Money
    refunded_amount: Money
    posting_state: PostingState | None


class PaymentResponse(ApiModel):
    id: UUID
    receipt_no: str
    contract_no: str
    invoice_ids: list[UUID]
    items: list[PaymentItemResponse]
    amount: Money
    refunded_amount: Money
    status: PaymentStatus
    failure_reason: FailureReason | None
    failure_text: str | None = Field(description="The bank's words for a decline that has no specific reason.")
    card_mask: str | None
    card_brand: CardBrand | None
    created_at: datetime
    confirmed_at: datetime | None
    expires_at: datetime = Field(description="When the bank's page stops taking a card.")
    payment_url: str | None = Field(description="The bank's page. Only for the payer, while it awaits a card.")
    return_url: str = Field(description="The bank's page navigates here when it has finished.")
    receipt_url: str | None = Field(description="A PDF that needs no session token and expires after an hour.")
    can_email_receipt: bool


class SavedCardResponse(ApiModel):
    id: UUID
    card_mask: str
    card_brand: CardBrand


class UnresolvedTransferResponse(ApiModel):
    transaction_id: str = Field(coerce_numbers_to_str=True, description="OSMP's `txn_id`.")
    supplier_code: str
    utility_account_no: str
    amount: Money
    refunded_amount: Money
    pay_sent_at: datetime


class UnresolvedPaymentResponse(ApiModel):
    id: UUID
    bank_order_id: str | None
    amount: Money
    has_amount_mismatch: bool
    amount_to_refund: Money = Field(description="What suppliers refused and the bank has not returned to the card yet.")
    created_at: datetime


class UnresolvedPaymentsResponse(ApiModel):
    payments: list[UnresolvedPaymentResponse]
    transfers: list[UnresolvedTransferResponse]


class ResolveTransferRequest(ApiRequest):
    state: Literal[PostingState.POSTED, PostingState.REFUSED]
    posted_at: Timestamp | None = Field(
        default=None, description="When the supplier booked it, which tells whether a registry includes it."
    )
