from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kalitka.invoices.models import SupplierKind
from kalitka.schemas import ApiModel, Money


class InvoiceStatus(StrEnum):
    UNPAID = "unpaid"
    PARTIAL = "partial"
    PAID = "paid"


class InvoiceResponse(ApiModel):
    id: UUID
    account_id: UUID
    supplier: str
    supplier_kind: SupplierKind
    utility_account_no: str
    period: str = Field(description="YYYY-MM")
    amount: Money = Field(description="The supplier's balance in its latest registry; negative after an overpayment.")
    paid: Money
    unpaid: Money
    status: InvoiceStatus
    due_date: date | None
    pending_payment_id: UUID | None = Field(description="While set, the invoice cannot be paid again.")
