from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from kalitka.context import Context, DbSession
from kalitka.localization import RequestLanguage
from kalitka.pagination import RequestedPage
from kalitka.schemas import Page
from kalitka.support.orders import photos, queries, service
from kalitka.support.orders.models import OrderStatus, OrderType, ServiceOrder
from kalitka.support.orders.responses import build_operator_response
from kalitka.support.orders.schemas import (
    TYPE_CODE_PATTERN,
    OperatorOrderResponse,
    OperatorOrderTypeResponse,
    OrderStatusRequest,
    OrderTypeRequest,
)

router = APIRouter(tags=["operator"])


@router.get("/order-types")
async def list_order_types(session: DbSession) -> list[OperatorOrderTypeResponse]:
    return [OperatorOrderTypeResponse.model_validate(item) for item in await queries.list_order_types(session)]


@router.put("/order-types/{code}")
async def save_order_type(
    code: Annotated[str, Path(pattern=TYPE_CODE_PATTERN)], body: OrderTypeRequest, session: DbSession
) -> OperatorOrderTypeResponse:
    order_type = await session.merge(OrderType(code=code, **dict(body)))
    await session.commit()
    return OperatorOrderTypeResponse.model_validate(order_type)


@router.get("/orders")
async def list_orders(
    page: RequestedPage, session: DbSession, language: RequestLanguage, status: OrderStatus | None = None
) -> Page[OperatorOrderResponse]:
    """List the orders of all accounts, newest first."""
    conditions = [ServiceOrder.status == status] if status else []
    orders = await queries.list_orders(session, page, *conditions)
    responses = [build_operator_response(order, language) for order in orders]
    return page.build_page(responses, lambda order: (order.created_at, order.id))


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, session: DbSession, language: RequestLanguage) -> OperatorOrderResponse:
    return build_operator_response(await queries.get_order(session, order_id), language)


@router.put("/orders/{order_id}/status")
async def change_order_status(
    order_id: UUID, body: OrderStatusRequest, session: DbSession, context: Context, language: RequestLanguage
) -> OperatorOrderResponse:
    """Move the order to one of its `nextStatuses`."""
    order = await queries.get_order(session, order_id)
    await service.change_order_status(session, order, body, context.clock.now())
    await session.commit()
    return build_operator_response(order, language)


@router.get("/order-photos/{photo_id}", response_class=FileResponse)
async def get_order_photo(photo_id: UUID, context: Context) -> FileResponse:
    return photos.build_photo_response(context, photo_id)
