import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import EmailStr, Field, StringConstraints, field_validator

from kalitka.billing.models import LineType, StatementLine
from kalitka.billing.services import AccountService
from kalitka.billing.subscriptions import ServiceCode, ServiceState
from kalitka.billing.texts import get_line_title
from kalitka.localization import Language
from kalitka.schemas import ApiModel, ApiRequest, Money

MAX_AMOUNT = 1_000_000

YearMonth = Annotated[str, StringConstraints(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")]
TariffId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$")]
TargetState = Literal[ServiceState.ACTIVE, ServiceState.AVAILABLE]


class LineKind(StrEnum):
    CHARGE = "charge"
    CREDIT = "credit"


class StatementLineResponse(ApiModel):
    id: str
    account_id: UUID
    date: dt.date
    type: LineType
    service: str = Field(description="The name of the tariff or of the line's type, in the request's language.")
    service_code: ServiceCode | None
    note: str | None
    amount: Money = Field(description="Always positive.")
    kind: LineKind

    @classmethod
    def from_line(cls, line: StatementLine, language: Language) -> Self:
        return cls(
            id=f"{line.type}:{line.idempotency_key}",
            account_id=line.account_id,
            date=line.date,
            type=line.type,
            service=get_line_title(line, language),
            service_code=line.service_code,
            note=line.note,
            amount=abs(line.amount),
            kind=LineKind.CREDIT if line.amount > 0 else LineKind.CHARGE,
        )


class StatementMonthResponse(ApiModel):
    month: str = Field(description="As YYYY-MM.")
    opening_balance: Money
    closing_balance: Money


class StatementResponse(ApiModel):
    """Six months and their lines, both newest first."""

    items: list[StatementLineResponse]
    months: list[StatementMonthResponse]
    next_cursor: str | None
    email_enabled: bool


class EmailStatementRequest(ApiRequest):
    email: EmailStr
    month: YearMonth
    service: ServiceCode | None = None


class ServiceResponse(ApiModel):
    id: ServiceCode
    code: ServiceCode
    name: str
    tariff_id: str
    monthly_fee: Money
    connection_fee: Money | None = Field(description="What connecting today costs; null unless it is available.")
    state: ServiceState

    @classmethod
    def from_service(cls, service: AccountService, language: Language) -> Self:
        tariff = service.tariff
        return cls(
            id=tariff.code,
            code=tariff.code,
            name=tariff.get_name(language),
            tariff_id=tariff.id,
            monthly_fee=tariff.monthly_fee,
            connection_fee=service.connection_fee if service.state is ServiceState.AVAILABLE else None,
            state=service.state,
        )


class ChangeServiceRequest(ApiRequest):
    state: TargetState
    expected_monthly_fee: Money | None = Field(default=None, description="The fee that the resident agreed to.")


class AssignServiceRequest(ApiRequest):
    state: TargetState
    tariff_id: TariffId | None = None


class TariffRequest(ApiRequest):
    code: ServiceCode
    name_en: str = Field(min_length=1, max_length=60)
    name_ru: str = Field(min_length=1, max_length=60)
    monthly_fee: Money = Field(ge=0, le=MAX_AMOUNT)
    is_default: bool

    @field_validator("code")
    @classmethod
    def reject_wifi(cls, code: ServiceCode) -> ServiceCode:
        if code is ServiceCode.WIFI:
            raise ValueError("city Wi-Fi is part of the internet service and has no tariff")
        return code


class TariffResponse(ApiModel):
    id: str
    code: ServiceCode
    name_en: str
    name_ru: str
    monthly_fee: Money
    is_default: bool


class AdjustmentRequest(ApiRequest):
    external_id: str = Field(min_length=1, max_length=100, description="A repeated id posts nothing.")
    amount: Money = Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, description="Positive for a credit, negative for a charge.")
    note: str | None = Field(default=None, max_length=100, description="Shown to the resident.")


class ExternalPaymentRequest(AdjustmentRequest):
    amount: Money = Field(gt=0, le=MAX_AMOUNT)
