"""The payer's side of the simulated bank: the card page and the 3-D Secure page."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import FileResponse, HTMLResponse, RedirectResponse
from pydantic import BaseModel

from dev.payments.bank import Card, Order, OrderStatus
from dev.payments.simulators import Simulators
from kalitka.context import Context
from kalitka.documents.formatting import format_money
from kalitka.errors import NotFoundError
from kalitka.gateways.rbs import from_kopecks
from kalitka.localization import Language
from kalitka.pages.rendering import PageRenderer

TEXTS = {
    Language.ENGLISH: {
        "number": "Card number",
        "expiry": "Valid until",
        "expiry_placeholder": "MM / YY",
        "save": "Save this card",
        "save_note": "Only its last four digits are shown",
        "pay": "Pay",
        "brands": "Visa, Mastercard and MIR",
        "number_error": "Check the card number",
        "expiry_error": "Check the date",
        "cvc_error": "Enter 3 digits",
        "code_title": "Confirm the payment",
        "code_note": "Your bank has sent a code by SMS to the phone of the card",
        "code": "Code",
        "code_error": "Enter 6 digits",
        "confirm": "Confirm",
    },
    Language.RUSSIAN: {
        "number": "Номер карты",
        "expiry": "Действует до",
        "expiry_placeholder": "ММ / ГГ",
        "save": "Сохранить карту",
        "save_note": "Видны только последние четыре цифры",
        "pay": "Оплатить",
        "brands": "Visa, Mastercard и «Мир»",
        "number_error": "Проверьте номер карты",
        "expiry_error": "Проверьте срок",
        "cvc_error": "Введите 3 цифры",
        "code_title": "Подтвердите платёж",
        "code_note": "Банк отправил код в СМС на телефон, привязанный к карте",
        "code": "Код",
        "code_error": "Введите 6 цифр",
        "confirm": "Подтвердить",
    },
}

card_page_router = APIRouter()
renderer = PageRenderer("dev.payments")


class PageForm(BaseModel):
    number: str = ""
    save: bool = False
    code: str | None = None


async def get_order(order_id: str, simulators: Simulators, context: Context) -> Order:
    order = simulators.bank.find_order(order_id, context.clock.now())
    if order is None:
        raise NotFoundError(f"order_id={order_id} not found")
    return order


RequestedOrder = Annotated[Order, Depends(get_order, scope="function")]


@card_page_router.get("/bank/static/{file_name}")
async def get_page_asset(file_name: Literal["card.css", "card.js"]) -> FileResponse:
    return FileResponse(Path(__file__).with_name("static") / file_name)


@card_page_router.get("/bank/orders/{order_id}")
async def show_card_page(order: RequestedOrder) -> HTMLResponse:
    language = Language(order.language)
    page = renderer.render_page(
        "card.html",
        language=language,
        texts=TEXTS[language],
        order=order,
        is_awaiting_code=order.status is OrderStatus.IN_THREE_D_SECURE,
        amount=format_money(from_kopecks(order.amount), language),
    )
    # The browser preview shows this page in a frame.
    del page.headers["Content-Security-Policy"]
    return page


@card_page_router.post("/bank/orders/{order_id}")
async def submit_card_page(
    form: Annotated[PageForm, Form()], order: RequestedOrder, request: Request, simulators: Simulators, context: Context
) -> RedirectResponse:
    if form.code is None:
        card = order.card or Card.from_number(form.number.replace(" ", ""))
        simulators.bank.submit_card(order, card, context.clock.now(), should_save_card=form.save)
    else:
        simulators.bank.submit_code(order, form.code)
    return RedirectResponse(request.url.path, 303)
