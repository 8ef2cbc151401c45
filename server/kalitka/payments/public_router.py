"""Routes without a session token. Those of the bank only prompt a status read; nothing they carry is trusted."""

from contextlib import suppress
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.context import AppContext, Context, DbSession
from kalitka.documents.pdf import render_pdf
from kalitka.errors import RateLimitedError
from kalitka.gateways.bank import BankUnavailableError
from kalitka.pages.rendering import PageRenderer
from kalitka.payments.queries import get_payment, get_user_payment
from kalitka.payments.receipts import build_receipt, get_receipt_file_name
from kalitka.payments.reconciliation import reconcile_payment
from kalitka.payments.schemas import BankCallbackRequest
from kalitka.payments.urls import ReceiptToken
from kalitka.rate_limits import enforce_rate_limit

STATUS_READS_PER_PAYMENT_PER_MINUTE = 60
RECEIPTS_PER_USER_PER_MINUTE = 20
MINUTE = timedelta(minutes=1)

public_router = APIRouter(tags=["payments"])
renderer = PageRenderer("kalitka.payments")


async def reconcile_within_limit(session: AsyncSession, context: AppContext, payment_id: UUID) -> None:
    key = f"payment-status:{payment_id}"
    await enforce_rate_limit(session, key, STATUS_READS_PER_PAYMENT_PER_MINUTE, MINUTE, context.clock.now())
    await reconcile_payment(context, payment_id)


@public_router.get("/bank/callback")
async def receive_bank_callback(
    order_number: Annotated[UUID, Query(alias="orderNumber")], session: DbSession, context: Context
) -> None:
    """The bank repeats this request until it is answered with 200."""
    payment = await get_payment(session, order_number)
    await reconcile_within_limit(session, context, payment.id)


@public_router.post("/bank/callback")
async def receive_json_bank_callback(body: BankCallbackRequest, session: DbSession, context: Context) -> None:
    """The callback as Sberbank's newer gateway sends it."""
    await receive_bank_callback(body.order_number, session, context)


@public_router.get("/bank/return/{payment_id}", include_in_schema=False)
async def show_return_page(payment_id: UUID, session: DbSession, context: Context) -> HTMLResponse:
    payment = await get_payment(session, payment_id)
    # The scheduled check follows in any case.
    with suppress(BankUnavailableError, RateLimitedError):
        await reconcile_within_limit(session, context, payment.id)
    return renderer.render_page("return.html", language=payment.language)


@public_router.get("/receipts/{token}", response_class=Response, responses={200: {"content": {"application/pdf": {}}}})
async def download_receipt(token: str, session: DbSession, context: Context) -> Response:
    now = context.clock.now()
    claims = ReceiptToken.verify(token, context.settings.secret_key, now)
    payment = await get_user_payment(session, claims.user_id, claims.payment_id)
    await enforce_rate_limit(session, f"receipts:{claims.user_id}", RECEIPTS_PER_USER_PER_MINUTE, MINUTE, now)
    content = await render_pdf(await build_receipt(context, payment, claims.language))
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'inline; filename="{get_receipt_file_name(payment)}"',
    }
    return Response(content, media_type="application/pdf", headers=headers)
