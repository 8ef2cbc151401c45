from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kalitka.invoices.models import SupplierKind
from kalitka.invoices.registry import DEFAULT_COLUMNS, IDENTIFIER_PATTERN
from kalitka.schemas import ApiModel, ApiRequest, Money, Timestamp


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


class RegistryOptions(ApiRequest):
    period: str = Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="The billed month, as YYYY-MM.")
    as_of: Timestamp = Field(
        description="The time up to which the balances include payments, such as 2027-01-01T00:00+03:00."
    )
    due_date: date | None = Field(default=None, description="Shown to residents, as YYYY-MM-DD.")
    supplier: str | None = Field(
        default=None, pattern=IDENTIFIER_PATTERN, description="The supplier's code, for a file with no #SERVICE line."
    )
    supplier_name: str | None = Field(default=None, max_length=100, description="Required for a new supplier.")
    supplier_kind: SupplierKind | None = Field(default=None, description="Selects the supplier's icon.")
    columns: str = Field(
        default=DEFAULT_COLUMNS,
        max_length=500,
        description="The column order. Only account, amount, address and contract are read. "
        "The word header reads the order from the file's header row.",
    )


class RegistryUploadOptions(RegistryOptions):
    encoding: str | None = Field(default=None, max_length=30)
    dry_run: bool = False


class LinkUtilityAccountRequest(ApiRequest):
    contract_no: str = Field(max_length=100)
