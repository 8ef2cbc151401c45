from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Form, Request, Response

from kalitka.context import Context, DbSession
from kalitka.localization import RequestLanguage
from kalitka.pagination import RequestedPage
from kalitka.staff.cookies import STAFF_PATH
from kalitka.staff.dependencies import create_page_router
from kalitka.staff.rendering import redirect_to_page, render_staff_page
from kalitka.support.orders import photos, queries, service
from kalitka.support.orders.models import OrderStatus, ServiceOrder
from kalitka.support.orders.responses import build_operator_response
from kalitka.support.orders.schemas import OrderStatusRequest

router = create_page_router()


@router.get("/orders")
async def show_orders(
    request: Request,
    page: RequestedPage,
    session: DbSession,
    language: RequestLanguage,
    status: OrderStatus = OrderStatus.NEW,
) -> Response:
    orders = await queries.list_orders(session, page, ServiceOrder.status == status)
    responses = [build_operator_response(order, language) for order in orders]
    return await render_staff_page(
        request,
        "orders.html",
        orders=page.build_page(responses, lambda order: (order.created_at, order.id)),
        statuses=list(OrderStatus),
        selected_status=status,
        cursor=page.cursor,
    )


@router.get("/orders/{order_id}")
async def show_order(order_id: UUID, request: Request, session: DbSession, language: RequestLanguage) -> Response:
    order = await queries.get_order(session, order_id)
    return await render_staff_page(request, "order.html", order=build_operator_response(order, language, STAFF_PATH))


@router.post("/orders/{order_id}/status/{status}")
async def change_order_status(
    order_id: UUID,
    status: OrderStatus,
    request: Request,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
    scheduled_date: Annotated[date | None, Form(alias="scheduledDate")] = None,
) -> Response:
    order = await queries.get_order(session, order_id)
    change = OrderStatusRequest(status=status, scheduled_date=scheduled_date)
    try:
        await service.change_order_status(session, order, change, context.clock.now())
    except (service.IllegalOrderStatusError, service.InvalidVisitDateError) as error:
        response = build_operator_response(order, language, STAFF_PATH)
        return await render_staff_page(request, "order.html", error.status_code, order=response, error=error.code)
    await session.commit()
    return redirect_to_page(f"/orders/{order_id}")


@router.get("/order-photos/{photo_id}")
async def get_order_photo(photo_id: UUID, context: Context) -> Response:
    return photos.build_photo_response(context, photo_id)
