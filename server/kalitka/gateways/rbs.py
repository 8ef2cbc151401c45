"""The RBS REST protocol, which the acquiring gateways of Sberbank, Alfa-Bank and others speak."""

import asyncio
from collections.abc import Collection, Mapping
from decimal import Decimal
from typing import Literal, TypeVar

import httpx
from pydantic import AliasChoices, AliasPath, BaseModel, ConfigDict, Field, SecretStr, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_settings import SettingsConfigDict

from kalitka.gateways.bank import BankOrder, BankOrderRequest, BankOrderState, BankUnavailableError, RegisteredOrder
from kalitka.gateways.tls import TlsSettings
from kalitka.localization import Language
from kalitka.payments.models import CardBrand, FailureReason

# With the settlement check before it, below the app's request timeout of 10 s.
REQUEST_TIMEOUT_SECONDS = 6
INACTIVE_BINDING_ERROR_CODE = 2
UNKNOWN_ORDER_ERROR_CODE = 6

STATES_BY_ORDER_STATUS = {
    0: BankOrderState.AWAITING_PAYER,
    1: BankOrderState.PROCESSING,
    2: BankOrderState.PAID,
    3: BankOrderState.REVERSED,
    4: BankOrderState.PAID,
    5: BankOrderState.AWAITING_PAYER,
    6: BankOrderState.DECLINED,
}
REFUNDED_ORDER_STATUS = 4
# For any other code the payer sees the bank's own text. Banks disagree on some, such as 100 and 902.
ACTION_CODES_BY_REASON = {
    FailureReason.INSUFFICIENT_FUNDS: (20, 116),
    FailureReason.CARD_EXPIRED: (101, 906),
    FailureReason.WRONG_CARD_DETAILS: (73, 82, 111, 125, 71015),
    FailureReason.CARD_BLOCKED: (106, 208, 2030),
    FailureReason.LIMIT_EXCEEDED: (121, 123, 903, -20010),
    FailureReason.AUTHENTICATION_FAILED: (-2006, -2009, -2025, 4032),
    FailureReason.BANK_UNAVAILABLE: (907, 912, 151018, 151019),
    FailureReason.SESSION_EXPIRED: (-2007, -2014),
    FailureReason.CANCELLED: (4005,),
    FailureReason.DECLINED: (0, 5, -2013),
}
REASONS_BY_ACTION_CODE = {code: reason for reason, codes in ACTION_CODES_BY_REASON.items() for code in codes}
# MIR comes first: its prefixes lie inside Mastercard's "2".
CARD_PREFIXES_BY_BRAND = {
    CardBrand.MIR: ("2200", "2201", "2202", "2203", "2204"),
    CardBrand.MASTERCARD: ("2", "5"),
    CardBrand.VISA: ("4",),
}


class RbsSettings(TlsSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_BANK_")

    url: str
    username: str
    password: SecretStr
    currency: int = 643
    # Sberbank's older gateway requires it to cancel an order.
    merchant_login: str | None = None
    # Sberbank's newer gateway takes JSON.
    body_format: Literal["form", "json"] = "form"


class RbsReply(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)

    error_code: int = 0


class RegistrationReply(RbsReply):
    order_id: str
    form_url: str


class StatusReply(RbsReply):
    order_status: int = Field(ge=min(STATES_BY_ORDER_STATUS), le=max(STATES_BY_ORDER_STATUS))
    amount: int
    action_code: int = 0
    action_code_description: str | None = None
    refunded_amount: int = Field(0, validation_alias=AliasPath("paymentAmountInfo", "refundedAmount"))
    masked_pan: str | None = Field(
        None, validation_alias=AliasChoices(AliasPath("cardAuthInfo", "maskedPan"), AliasPath("cardAuthInfo", "pan"))
    )
    binding_id: str | None = Field(None, validation_alias=AliasPath("bindingInfo", "bindingId"))


ReplyT = TypeVar("ReplyT", bound=RbsReply)


def to_kopecks(amount: Decimal) -> int:
    return int(amount * 100)


def from_kopecks(kopecks: int) -> Decimal:
    return Decimal(kopecks).scaleb(-2)


def find_card_brand(masked_pan: str) -> CardBrand | None:
    return next((brand for brand, prefixes in CARD_PREFIXES_BY_BRAND.items() if masked_pan.startswith(prefixes)), None)


def parse_reply(reply_type: type[ReplyT], content: bytes) -> ReplyT:
    try:
        return reply_type.model_validate_json(content)
    except ValidationError as error:
        raise BankUnavailableError(f"bank's reply is not a valid {reply_type.__name__}") from error


def build_bank_order(reply: StatusReply) -> BankOrder:
    if reply.order_status == REFUNDED_ORDER_STATUS and not reply.refunded_amount:
        # Reading this as "nothing refunded" would repeat the refund.
        raise BankUnavailableError("bank's reply for a refunded order lacks paymentAmountInfo.refundedAmount")
    reason = REASONS_BY_ACTION_CODE.get(reply.action_code)
    return BankOrder(
        state=STATES_BY_ORDER_STATUS[reply.order_status],
        amount=from_kopecks(reply.amount),
        refunded_amount=from_kopecks(reply.refunded_amount),
        failure_reason=reason or FailureReason.DECLINED,
        failure_text=None if reason else reply.action_code_description,
        card_mask=f"•••• {reply.masked_pan[-4:]}" if reply.masked_pan else None,
        card_brand=find_card_brand(reply.masked_pan or ""),
        binding_id=reply.binding_id,
    )


class RbsBankGateway:
    def __init__(self, settings: RbsSettings, client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._client = client

    async def register_order(self, request: BankOrderRequest) -> RegisteredOrder:
        parameters = {
            "orderNumber": request.order_number,
            "amount": to_kopecks(request.amount),
            "currency": str(self._settings.currency),
            "language": request.language.value,
            "pageView": "MOBILE",
            "returnUrl": request.return_url,
            "failUrl": request.return_url,
            "dynamicCallbackUrl": request.callback_url,
            "sessionTimeoutSecs": int(request.session_timeout.total_seconds()),
            "clientId": request.client_id,
        }
        if request.binding_id:
            parameters["bindingId"] = request.binding_id
        reply = parse_reply(RegistrationReply, await self._call_method("register.do", parameters))
        return RegisteredOrder(reply.order_id, reply.form_url)

    async def get_order(self, order_id: str, language: Language) -> BankOrder:
        parameters = {"orderId": order_id, "language": language.value}
        content = await self._call_method("getOrderStatusExtended.do", parameters, [UNKNOWN_ORDER_ERROR_CODE])
        if parse_reply(RbsReply, content).error_code == UNKNOWN_ORDER_ERROR_CODE:
            return BankOrder(BankOrderState.DECLINED, failure_reason=FailureReason.BANK_UNAVAILABLE)
        return build_bank_order(parse_reply(StatusReply, content))

    async def cancel_order(self, order_id: str, order_number: str) -> None:
        # Some gateways require both identifiers.
        parameters = {"orderId": order_id, "orderNumber": order_number}
        if self._settings.merchant_login:
            parameters["merchantLogin"] = self._settings.merchant_login
        await self._call_method("decline.do", parameters)

    async def refund_order(self, order_id: str, amount: Decimal) -> None:
        await self._call_method("refund.do", {"orderId": order_id, "amount": to_kopecks(amount)})

    async def delete_binding(self, binding_id: str) -> None:
        method = "unbindCard.do" if self._settings.body_format == "json" else "unBindCard.do"
        await self._call_method(method, {"bindingId": binding_id}, [INACTIVE_BINDING_ERROR_CODE])

    async def _call_method(
        self, method: str, parameters: Mapping[str, object], allowed_error_codes: Collection[int] = ()
    ) -> bytes:
        settings = self._settings
        url = f"{settings.url.rstrip('/')}/{method}"
        body = {"userName": settings.username, "password": settings.password.get_secret_value(), **parameters}
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                if settings.body_format == "json":
                    response = await self._client.post(url, json=body)
                else:
                    response = await self._client.post(url, data=body)
        except (TimeoutError, httpx.HTTPError) as error:
            raise BankUnavailableError(f"bank method={method} failed with {type(error).__name__}") from error
        if not response.is_success:
            raise BankUnavailableError(f"bank method={method} answered status_code={response.status_code}")
        # RBS reports its errors with HTTP 200.
        error_code = parse_reply(RbsReply, response.content).error_code
        if error_code and error_code not in allowed_error_codes:
            raise BankUnavailableError(f"bank method={method} answered error_code={error_code}")
        return response.content
