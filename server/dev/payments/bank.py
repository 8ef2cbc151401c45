"""The state and rules of a simulated acquiring bank. `bank_router` puts the RBS protocol in front of it."""

from datetime import datetime, timedelta
from enum import IntEnum
from typing import Self
from uuid import uuid4

import httpx
from pydantic import BaseModel, Field

from dev.payments.cards import CARD_NAMES_BY_NUMBER, THREE_D_SECURE_CODE
from kalitka.schemas import ApiModel

SLOW_CONFIRMATION_DELAY = timedelta(seconds=8)


class OrderStatus(IntEnum):
    REGISTERED = 0
    HELD = 1
    PAID = 2
    REVERSED = 3
    REFUNDED = 4
    IN_THREE_D_SECURE = 5
    DECLINED = 6


class ActionCode(IntEnum):
    APPROVED = 0
    NO_ATTEMPT = -100
    UNKNOWN_CARD = 111
    INSUFFICIENT_FUNDS = 116
    THREE_D_SECURE_FAILED = -2006
    SESSION_EXPIRED = -2007
    DECLINED_BY_MERCHANT = 4005


class Card(BaseModel):
    masked_pan: str
    # The key in dev/cards.json, which decides the outcome. Any other number is declined.
    test_card_name: str | None

    @classmethod
    def from_number(cls, number: str) -> Self:
        return cls(masked_pan=f"{number[:6]}**{number[-4:]}", test_card_name=CARD_NAMES_BY_NUMBER.get(number))


class Binding(BaseModel):
    client_id: str
    card: Card


class OrderParameters(ApiModel):
    order_number: str = Field(max_length=32)
    amount: int = Field(gt=0)
    return_url: str
    dynamic_callback_url: str | None = None
    language: str = "ru"
    session_timeout_secs: int = 1200
    client_id: str | None = None
    binding_id: str | None = None


class Order(OrderParameters):
    id: str
    expires_at: datetime
    status: OrderStatus = OrderStatus.REGISTERED
    action_code: int = ActionCode.NO_ATTEMPT
    refunded_amount: int = 0
    card: Card | None = None
    should_save_card: bool = False
    confirm_at: datetime | None = None

    @property
    def is_awaiting_payer(self) -> bool:
        return self.status in (OrderStatus.REGISTERED, OrderStatus.IN_THREE_D_SECURE)


class BankSimulator(BaseModel):
    orders: dict[str, Order] = {}
    bindings: dict[str, Binding] = {}
    unsent_callback_urls: list[str] = []

    def register_order(self, parameters: OrderParameters, now: datetime) -> Order:
        expires_at = now + timedelta(seconds=parameters.session_timeout_secs)
        order = Order(id=str(uuid4()), expires_at=expires_at, **parameters.model_dump())
        if order.binding_id:
            order.card = self.bindings[order.binding_id].card
        self.orders[order.id] = order
        return order

    def find_order(self, order_id: str, now: datetime) -> Order | None:
        """Return the order after applying whatever has become due by `now`."""
        order = self.orders.get(order_id)
        if order and order.is_awaiting_payer and now >= order.expires_at:
            self.decline_order(order, ActionCode.SESSION_EXPIRED)
        if order and order.confirm_at and now >= order.confirm_at:
            self.approve_order(order)
        return order

    def submit_card(self, order: Order, card: Card, now: datetime, *, should_save_card: bool = False) -> None:
        if order.status is not OrderStatus.REGISTERED:
            return
        order.card, order.should_save_card = card, should_save_card
        match card.test_card_name:
            case None:
                self.decline_order(order, ActionCode.UNKNOWN_CARD)
            case "declined":
                self.decline_order(order, ActionCode.INSUFFICIENT_FUNDS)
            case "threeDSecure":
                order.status = OrderStatus.IN_THREE_D_SECURE
            case "slowConfirmation":
                order.status, order.confirm_at = OrderStatus.HELD, now + SLOW_CONFIRMATION_DELAY
            case _:
                self.approve_order(order)

    def submit_code(self, order: Order, code: str) -> None:
        if order.status is OrderStatus.IN_THREE_D_SECURE and code == THREE_D_SECURE_CODE:
            self.approve_order(order)
        elif order.status is OrderStatus.IN_THREE_D_SECURE:
            self.decline_order(order, ActionCode.THREE_D_SECURE_FAILED)

    def approve_order(self, order: Order) -> None:
        order.status, order.action_code, order.confirm_at = OrderStatus.PAID, ActionCode.APPROVED, None
        if order.should_save_card and order.client_id and order.card:
            order.binding_id = self.bind_card(Binding(client_id=order.client_id, card=order.card))
        self._queue_callback(order, "deposited", is_success=True)

    def decline_order(self, order: Order, action_code: int) -> None:
        order.status, order.action_code = OrderStatus.DECLINED, action_code
        self._queue_callback(order, "deposited", is_success=False)

    def refund_order(self, order: Order, amount: int) -> None:
        order.status = OrderStatus.REFUNDED
        order.refunded_amount += amount
        self._queue_callback(order, "refunded", is_success=True)

    def bind_card(self, binding: Binding) -> str:
        binding_id = next((key for key, existing in self.bindings.items() if existing == binding), str(uuid4()))
        self.bindings[binding_id] = binding
        return binding_id

    def _queue_callback(self, order: Order, operation: str, *, is_success: bool) -> None:
        if order.dynamic_callback_url:
            query = {"mdOrder": order.id, "orderNumber": order.order_number, "operation": operation}
            url = httpx.URL(order.dynamic_callback_url).copy_merge_params({**query, "status": int(is_success)})
            self.unsent_callback_urls.append(str(url))
