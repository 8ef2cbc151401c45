from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from kalitka.errors import NotFoundError
from kalitka.pagination import PageRequest
from kalitka.support.orders.models import OrderStatus, OrderType, ServiceOrder

OPEN_STATUSES = (OrderStatus.NEW, OrderStatus.SCHEDULED, OrderStatus.IN_PROGRESS)
MAX_SUMMARIZED_ORDER_COUNT = 10

ORDERS_QUERY = select(ServiceOrder).options(
    joinedload(ServiceOrder.account, innerjoin=True),
    joinedload(ServiceOrder.city, innerjoin=True),
    joinedload(ServiceOrder.type, innerjoin=True),
    joinedload(ServiceOrder.user),
    selectinload(ServiceOrder.photos),
)


async def list_order_types(session: AsyncSession) -> Sequence[OrderType]:
    return (await session.scalars(select(OrderType).order_by(OrderType.position, OrderType.code))).all()


async def get_order(session: AsyncSession, order_id: UUID, *conditions: ColumnElement[bool]) -> ServiceOrder:
    order = await session.scalar(ORDERS_QUERY.where(ServiceOrder.id == order_id, *conditions))
    if order is None:
        raise NotFoundError(f"order_id={order_id} not found")
    return order


async def list_orders(
    session: AsyncSession, page: PageRequest, *conditions: ColumnElement[bool]
) -> Sequence[ServiceOrder]:
    """List the newest orders, with the extra row that `page.build_page` expects."""
    query = page.restrict_query(ORDERS_QUERY.where(*conditions), ServiceOrder.created_at, ServiceOrder.id)
    return (await session.scalars(query)).all()


async def list_open_orders(session: AsyncSession, account_id: UUID) -> Sequence[ServiceOrder]:
    """List the account's newest unfinished orders, for a summary."""
    query = ORDERS_QUERY.where(ServiceOrder.account_id == account_id, ServiceOrder.status.in_(OPEN_STATUSES))
    orders = await session.scalars(query.order_by(ServiceOrder.number.desc()).limit(MAX_SUMMARIZED_ORDER_COUNT))
    return orders.all()
