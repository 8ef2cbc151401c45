from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kalitka.accounts.models import Account
from kalitka.database import Base, UuidPrimaryKey
from kalitka.invoices.models import Invoice
from kalitka.localization import Language


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class CardBrand(StrEnum):
    VISA = "visa"
    MASTERCARD = "mastercard"
    MIR = "mir"


CARD_BRAND_NAMES = {
    Language.ENGLISH: {CardBrand.VISA: "Visa", CardBrand.MASTERCARD: "Mastercard", CardBrand.MIR: "MIR"},
    Language.RUSSIAN: {CardBrand.VISA: "Visa", CardBrand.MASTERCARD: "Mastercard", CardBrand.MIR: "МИР"},
}


class FailureReason(StrEnum):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    CARD_EXPIRED = "card_expired"
    WRONG_CARD_DETAILS = "wrong_card_details"
    CARD_BLOCKED = "card_blocked"
    LIMIT_EXCEEDED = "limit_exceeded"
    AUTHENTICATION_FAILED = "authentication_failed"
    BANK_UNAVAILABLE = "bank_unavailable"
    SUPPLIER_REFUSED = "supplier_refused"
    SESSION_EXPIRED = "session_expired"
    CANCELLED = "cancelled"
    DECLINED = "declined"


class PostingState(StrEnum):
    """How far an item's money is on its way to the supplier."""

    QUEUED = "queued"
    POSTED = "posted"
    # The supplier refused it for good, so it goes back to the card.
    REFUSED = "refused"
    # Refunded at the bank before any `pay` request was sent.
    CANCELLED = "cancelled"
    # A `pay` request was sent and may be booked; the operator finds out what happened.
    UNKNOWN = "unknown"


class Payment(Base):
    """One order at the bank. `id.hex` is its order number there."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "account_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    amount: Mapped[Decimal]
    status: Mapped[PaymentStatus] = mapped_column(index=True)
    failure_reason: Mapped[FailureReason | None]
    # The bank's own words, for a decline whose code we do not know.
    failure_text: Mapped[str | None]
    card_mask: Mapped[str | None]
    card_brand: Mapped[CardBrand | None]
    bank_order_id: Mapped[str | None]
    form_url: Mapped[str | None]
    has_amount_mismatch: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # Set exactly once, in the transaction that credits the payment.
    confirmed_at: Mapped[datetime | None]
    status_check_due_at: Mapped[datetime | None] = mapped_column(index=True)
    refund_due_at: Mapped[datetime | None] = mapped_column(index=True)
    receipt_email_due_at: Mapped[datetime | None] = mapped_column(index=True)

    account: Mapped[Account] = relationship(lazy="raise")
    items: Mapped[list["PaymentItem"]] = relationship(lazy="raise", order_by="PaymentItem.position")

    @property
    def receipt_no(self) -> str:
        return f"{self.number:06d}"

    @property
    def card_label(self) -> str:
        """Such as "MIR •••• 0004"; empty until a card has been entered."""
        brand_name = CARD_BRAND_NAMES[self.language][self.card_brand] if self.card_brand else ""
        return f"{brand_name} {self.card_mask or ''}".strip()

    @property
    def refunded_amount(self) -> Decimal:
        return sum((item.refunded_amount for item in self.items), Decimal(0))

    @property
    def amount_to_refund(self) -> Decimal:
        return sum((item.net_amount for item in self.items if item.posting_state is PostingState.REFUSED), Decimal(0))


class PaymentItem(Base):
    """The part of a payment that goes to one invoice or, without an invoice, to the provider's balance."""

    __tablename__ = "payment_items"
    __table_args__ = (CheckConstraint("amount > 0 AND refunded_amount BETWEEN 0 AND amount", name="amounts"),)

    id: Mapped[UuidPrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id", ondelete="CASCADE"), index=True)
    position: Mapped[int] = mapped_column(default=0)
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    utility_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("utility_accounts.id"), index=True)
    amount: Mapped[Decimal]
    refunded_amount: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # OSMP's `txn_id`, by which the settlement system recognizes a repeated request.
    transaction_id: Mapped[int | None] = mapped_column(BigInteger, unique=True)
    posting_state: Mapped[PostingState | None] = mapped_column(index=True)
    posting_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Stored before the first `pay` request: from then on, the supplier may hold the money.
    pay_sent_at: Mapped[datetime | None]
    posted_at: Mapped[datetime | None]

    invoice: Mapped[Invoice | None] = relationship(lazy="raise")

    @property
    def net_amount(self) -> Decimal:
        return self.amount - self.refunded_amount


class SavedCard(Base):
    """A card that the bank keeps for one user. `binding_id` is useless without the provider's bank login."""

    __tablename__ = "saved_cards"
    __table_args__ = (UniqueConstraint("user_id", "binding_id"),)

    id: Mapped[UuidPrimaryKey]
    # None after the user has deleted their profile, until the bank confirms that it has removed the card.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    binding_id: Mapped[str]
    card_mask: Mapped[str]
    card_brand: Mapped[CardBrand]
    last_used_at: Mapped[datetime]
    unbinding_due_at: Mapped[datetime | None] = mapped_column(index=True)
