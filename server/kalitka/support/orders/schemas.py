from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field

from kalitka.accounts.schemas import AddressResponse
from kalitka.localization import Language
from kalitka.realtime.events import RealtimeEvent
from kalitka.schemas import ApiModel, ApiRequest
from kalitka.support.orders.models import OrderIcon, OrderStatus, ServiceOrder

MAX_COMMENT_LENGTH = 500
MAX_PHOTO_COUNT = 3
TYPE_CODE_PATTERN = r"^[a-z0-9_-]{1,40}$"


class OrderTypeResponse(ApiModel):
    code: str
    name: str
    icon: OrderIcon


class OrderTypeRequest(ApiRequest):
    name_en: str = Field(min_length=1, max_length=60)
    name_ru: str = Field(min_length=1, max_length=60)
    icon: OrderIcon = OrderIcon.TOOLS
    position: int = Field(default=0, ge=0, le=10_000)
    is_active: bool = True


class OperatorOrderTypeResponse(OrderTypeRequest):
    code: str


class CreateOrderRequest(ApiRequest):
    type: str = Field(pattern=TYPE_CODE_PATTERN, description="A `code` from `GET /order-types`.")
    address_id: UUID
    preferred_date: date
    comment: str = Field(default="", max_length=MAX_COMMENT_LENGTH)
    photo_ids: set[UUID] = Field(default_factory=set, max_length=MAX_PHOTO_COUNT)


class OrderStatusRequest(ApiRequest):
    status: OrderStatus
    scheduled_date: date | None = Field(default=None, description="For `scheduled`; defaults to the order's date.")


class UploadedPhotoResponse(ApiModel):
    id: UUID


class OrderResponse(ApiModel):
    id: UUID
    number: int
    type: str
    type_name: str
    icon: OrderIcon
    address_id: UUID
    address: AddressResponse
    preferred_date: date
    scheduled_date: date | None
    comment: str
    status: OrderStatus
    created_at: datetime
    photo_urls: list[str]

    @classmethod
    def from_order(cls, order: ServiceOrder, language: Language, photo_urls: list[str]) -> Self:
        return cls(
            id=order.id,
            number=order.number,
            type=order.type_code,
            type_name=order.type.get_name(language),
            icon=order.type.icon,
            address_id=order.address_id,
            address=AddressResponse(
                id=order.address_id,
                account_id=order.account_id,
                city=order.city.name,
                time_zone=order.city.time_zone,
                street=order.street,
                building=order.building,
                flat=order.flat,
            ),
            preferred_date=order.preferred_date,
            scheduled_date=order.scheduled_date,
            comment=order.comment,
            status=order.status,
            created_at=order.created_at,
            photo_urls=photo_urls,
        )


class OperatorOrderResponse(OrderResponse):
    contract_no: str
    contact_name: str
    contact_phone: str
    next_statuses: list[OrderStatus]


class OrderChangedEvent(RealtimeEvent):
    type: Literal["order_changed"] = "order_changed"
    order_id: UUID
    status: OrderStatus
