"""The merchant's side of the simulated bank: RBS REST, which reports errors with HTTP 200."""

from collections.abc import Mapping
from datetime import datetime

from fastapi import APIRouter, Request

from dev.payments.bank import ActionCode, BankSimulator, Order, OrderParameters, OrderStatus
from dev.payments.simulators import PASSWORD, USERNAME, Simulators
from kalitka.context import Context

Reply = dict[str, object]

SUCCESS_REPLY: Reply = {"errorCode": "0", "errorMessage": "Success"}

bank_router = APIRouter()


def build_error_reply(error_code: int, message: str) -> Reply:
    return {"errorCode": str(error_code), "errorMessage": message}


@bank_router.post("/bank/payment/rest/{method}")
async def call_method(method: str, request: Request, simulators: Simulators, context: Context) -> Reply:
    parameters = {name: str(value) for name, value in (await request.form()).items()}
    bank, now = simulators.bank, context.clock.now()
    if (parameters.get("userName"), parameters.get("password")) != (USERNAME, PASSWORD):
        return build_error_reply(5, "Access denied")
    if method == "register.do":
        return register_order(bank, OrderParameters.model_validate(parameters), request, now)
    if method == "unBindCard.do":
        binding = bank.bindings.pop(parameters["bindingId"], None)
        return SUCCESS_REPLY if binding else build_error_reply(2, "Binding is not active")
    order = bank.find_order(parameters["orderId"], now)
    return call_order_method(bank, order, method, parameters) if order else build_error_reply(6, "Order not found")


def register_order(bank: BankSimulator, parameters: OrderParameters, request: Request, now: datetime) -> Reply:
    if any(order.order_number == parameters.order_number for order in bank.orders.values()):
        return build_error_reply(1, "Order number is already registered")
    if parameters.binding_id:
        binding = bank.bindings.get(parameters.binding_id)
        if binding is None or binding.client_id != parameters.client_id:
            return build_error_reply(5, "Binding not found")
    order = bank.register_order(parameters, now)
    return {"orderId": order.id, "formUrl": str(request.url_for("show_card_page", order_id=order.id))}


def call_order_method(bank: BankSimulator, order: Order, method: str, parameters: Mapping[str, str]) -> Reply:
    match method:
        case "getOrderStatusExtended.do":
            return build_status_reply(order)
        case "decline.do" if order.is_awaiting_payer:
            bank.decline_order(order, ActionCode.DECLINED_BY_MERCHANT)
        case "refund.do" if 0 < int(parameters["amount"]) <= get_refundable_amount(order):
            bank.refund_order(order, int(parameters["amount"]))
        case _:
            return build_error_reply(7, "Not allowed in the order's state")
    return SUCCESS_REPLY


def get_refundable_amount(order: Order) -> int:
    return order.amount - order.refunded_amount if order.status in (OrderStatus.PAID, OrderStatus.REFUNDED) else 0


def build_status_reply(order: Order) -> Reply:
    reply = SUCCESS_REPLY | {
        "orderNumber": order.order_number,
        "orderStatus": order.status,
        "actionCode": order.action_code,
        "actionCodeDescription": "" if order.action_code == ActionCode.APPROVED else "Contact your bank.",
        "amount": order.amount,
        "paymentAmountInfo": {"refundedAmount": order.refunded_amount},
    }
    if order.card:
        reply["cardAuthInfo"] = {"maskedPan": order.card.masked_pan}
    if order.binding_id:
        reply["bindingInfo"] = {"clientId": order.client_id, "bindingId": order.binding_id}
    return reply
