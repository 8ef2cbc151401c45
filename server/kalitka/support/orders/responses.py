from uuid import UUID

from kalitka.context import AppContext
from kalitka.localization import Language
from kalitka.support.orders.models import ServiceOrder
from kalitka.support.orders.photos import sign_photo_url
from kalitka.support.orders.schemas import OperatorOrderResponse, OrderResponse
from kalitka.support.orders.service import NEXT_STATUSES


def build_resident_response(
    order: ServiceOrder, language: Language, context: AppContext, device_id: UUID
) -> OrderResponse:
    photo_urls = [sign_photo_url(context, photo.id, device_id) for photo in order.photos]
    return OrderResponse.from_order(order, language, photo_urls)


def build_operator_response(
    order: ServiceOrder, language: Language, path_prefix: str = "/operator"
) -> OperatorOrderResponse:
    """The contact is whoever placed the order, or the holder if that user has deleted their profile."""
    photo_urls = [f"{path_prefix}/order-photos/{photo.id}" for photo in order.photos]
    return OperatorOrderResponse(
        **dict(OrderResponse.from_order(order, language, photo_urls)),
        contract_no=order.account.contract_no,
        contact_name=order.user.name if order.user else order.account.holder_name,
        contact_phone=order.user.phone if order.user else order.account.holder_phone,
        next_statuses=NEXT_STATUSES[order.status],
    )
