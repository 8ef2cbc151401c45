"""Creates orders and changes their status. The caller commits."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Address, City, User
from kalitka.accounts.service import list_addresses
from kalitka.database import acquire_transaction_lock
from kalitka.errors import AppError, NotFoundError
from kalitka.localization import Language
from kalitka.realtime.publisher import publish_to_accounts
from kalitka.realtime.push import PushKind, PushMessage, push_to_account
from kalitka.support.orders.models import OrderPhoto, OrderStatus, OrderType, ServiceOrder
from kalitka.support.orders.queries import ORDERS_QUERY
from kalitka.support.orders.schemas import CreateOrderRequest, OrderChangedEvent, OrderStatusRequest
from kalitka.support.wording import describe_order

MAX_BOOKING_PERIOD = timedelta(days=365)
CANCELLABLE_STATUSES = (OrderStatus.NEW, OrderStatus.SCHEDULED)
# `scheduled` follows itself when the visit moves to another date.
NEXT_STATUSES: dict[OrderStatus, list[OrderStatus]] = {
    OrderStatus.NEW: [OrderStatus.SCHEDULED, OrderStatus.CANCELLED],
    OrderStatus.SCHEDULED: [OrderStatus.IN_PROGRESS, OrderStatus.SCHEDULED, OrderStatus.CANCELLED],
    OrderStatus.IN_PROGRESS: [OrderStatus.DONE, OrderStatus.CANCELLED],
    OrderStatus.DONE: [],
    OrderStatus.CANCELLED: [],
}


class InvalidVisitDateError(AppError):
    status_code = 422
    code = "invalid_visit_date"


class UnknownOrderTypeError(AppError):
    status_code = 422
    code = "unknown_order_type"


class PhotoUnavailableError(AppError):
    status_code = 422
    code = "photo_unavailable"


class OrderAlreadySentError(AppError):
    status_code = 409
    code = "order_already_sent"


class IllegalOrderStatusError(AppError):
    status_code = 409
    code = "illegal_order_status"


async def create_order(
    session: AsyncSession,
    account: Account,
    user: User,
    request: CreateOrderRequest,
    language: Language,
    now: datetime,
    idempotency_key: str | None = None,
) -> ServiceOrder:
    if idempotency_key and (order := await find_duplicated_order(session, user, request, idempotency_key)):
        return order
    order_type = await session.get(OrderType, request.type)
    if order_type is None or not order_type.is_active:
        raise UnknownOrderTypeError(f"type={request.type!r} is not in the catalogue")
    address = await get_account_address(session, account.id, request.address_id)
    check_visit_date(request.preferred_date, address.city, now)
    order = ServiceOrder(
        account=account,
        city=address.city,
        user=user,
        type=order_type,
        photos=await lock_unattached_photos(session, account.id, request.photo_ids),
        preferred_date=request.preferred_date,
        comment=request.comment,
        status=OrderStatus.NEW,
        language=language,
        created_at=now,
        idempotency_key=idempotency_key,
    )
    order.copy_address(address)
    session.add(order)
    await session.flush()
    await publish_order(session, order)
    return order


async def find_duplicated_order(
    session: AsyncSession, user: User, request: CreateOrderRequest, idempotency_key: str
) -> ServiceOrder | None:
    await acquire_transaction_lock(session, f"order:{user.id}")
    order = await session.scalar(
        ORDERS_QUERY.where(ServiceOrder.user_id == user.id, ServiceOrder.idempotency_key == idempotency_key)
    )
    if order is None:
        return None
    original_request = CreateOrderRequest(
        type=order.type_code,
        address_id=order.address_id,
        preferred_date=order.preferred_date,
        comment=order.comment,
        photo_ids={photo.id for photo in order.photos},
    )
    if request.model_dump() != original_request.model_dump():
        raise OrderAlreadySentError(f"Idempotency-Key created order_id={order.id} from a different body")
    return order


async def get_account_address(session: AsyncSession, account_id: UUID, address_id: UUID) -> Address:
    for address in await list_addresses(session, [account_id]):
        if address.id == address_id:
            return address
    raise NotFoundError(f"address_id={address_id} not found")


def check_visit_date(visit_date: date, city: City, now: datetime) -> None:
    today = now.astimezone(ZoneInfo(city.time_zone)).date()
    if not today <= visit_date <= today + MAX_BOOKING_PERIOD:
        raise InvalidVisitDateError(f"date={visit_date} is not between {today} and {today + MAX_BOOKING_PERIOD}")


async def lock_unattached_photos(session: AsyncSession, account_id: UUID, photo_ids: set[UUID]) -> list[OrderPhoto]:
    query = select(OrderPhoto).where(
        OrderPhoto.id.in_(photo_ids), OrderPhoto.account_id == account_id, OrderPhoto.order_id.is_(None)
    )
    photos = list(await session.scalars(query.order_by(OrderPhoto.uploaded_at).with_for_update()))
    if missing_ids := photo_ids - {photo.id for photo in photos}:
        raise PhotoUnavailableError(f"photo_id={missing_ids.pop()} is not an unattached upload of this account")
    return photos


async def cancel_order(session: AsyncSession, order: ServiceOrder) -> None:
    """Cancel on behalf of the resident, who may not do so once work has begun."""
    await lock_order(session, order)
    if order.status is OrderStatus.CANCELLED:
        return
    if order.status not in CANCELLABLE_STATUSES:
        raise IllegalOrderStatusError(f"a resident cannot cancel an order with status={order.status}")
    order.status = OrderStatus.CANCELLED
    await publish_order(session, order)


async def change_order_status(
    session: AsyncSession, order: ServiceOrder, request: OrderStatusRequest, now: datetime
) -> None:
    """Change the status on behalf of an agent and notify the household. Repeating a request changes nothing."""
    await lock_order(session, order)
    scheduled_date = order.scheduled_date
    if request.status is OrderStatus.SCHEDULED:
        scheduled_date = request.scheduled_date or order.scheduled_date or order.preferred_date
    if (request.status, scheduled_date) == (order.status, order.scheduled_date):
        return
    if request.status not in NEXT_STATUSES[order.status]:
        raise IllegalOrderStatusError(f"status={request.status} cannot follow status={order.status}")
    if scheduled_date and scheduled_date != order.scheduled_date:
        check_visit_date(scheduled_date, order.city, now)
    order.status, order.scheduled_date = request.status, scheduled_date
    await publish_order(session, order)
    message = PushMessage(
        kind=PushKind.ORDER_UPDATED, subject_id=order.id, text=describe_order(order, order.language), at=now
    )
    await push_to_account(session, order.account_id, message)


async def lock_order(session: AsyncSession, order: ServiceOrder) -> None:
    await session.refresh(order, ["status", "scheduled_date"], with_for_update={"of": ServiceOrder})


async def publish_order(session: AsyncSession, order: ServiceOrder) -> None:
    await publish_to_accounts(session, [order.account_id], OrderChangedEvent(order_id=order.id, status=order.status))
