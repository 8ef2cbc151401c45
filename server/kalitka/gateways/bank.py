"""Card acquiring. The bank's own page takes the card, so card numbers never reach this server."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from enum import Enum, auto
from typing import Protocol

from kalitka.errors import AppError
from kalitka.localization import Language
from kalitka.payments.models import CardBrand, FailureReason


class BankUnavailableError(AppError):
    """The bank did not answer or refused the request. After a timeout, the request may still have had its effect."""

    status_code = 502
    code = "bank_unavailable"


class BankOrderState(Enum):
    AWAITING_PAYER = auto()
    PROCESSING = auto()
    # Also after a refund, which `refunded_amount` reports.
    PAID = auto()
    DECLINED = auto()
    REVERSED = auto()


@dataclass(frozen=True)
class BankOrderRequest:
    order_number: str
    amount: Decimal
    language: Language
    return_url: str
    callback_url: str
    session_timeout: timedelta
    # Identifies the owner of saved cards.
    client_id: str
    binding_id: str | None


@dataclass(frozen=True)
class RegisteredOrder:
    order_id: str
    form_url: str


@dataclass(frozen=True)
class BankOrder:
    state: BankOrderState
    amount: Decimal = Decimal(0)
    refunded_amount: Decimal = Decimal(0)
    failure_reason: FailureReason = FailureReason.DECLINED
    failure_text: str | None = None
    card_mask: str | None = None
    card_brand: CardBrand | None = None
    binding_id: str | None = None


class BankGateway(Protocol):
    """Every method may raise `BankUnavailableError`."""

    async def register_order(self, request: BankOrderRequest) -> RegisteredOrder: ...

    async def get_order(self, order_id: str, language: Language) -> BankOrder: ...

    async def cancel_order(self, order_id: str, order_number: str) -> None:
        """Close an unpaid order, so that its page no longer takes a card."""

    async def refund_order(self, order_id: str, amount: Decimal) -> None:
        """Return `amount` to the card. Not idempotent: read the order before any retry."""

    async def delete_binding(self, binding_id: str) -> None:
        """Remove a saved card. A card that is already removed is not an error."""
