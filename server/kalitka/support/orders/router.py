from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import FileResponse
from sqlalchemy import select

from kalitka.accounts.models import Membership
from kalitka.auth.dependencies import CurrentAccount, CurrentResident
from kalitka.context import Context, DbSession, IdempotencyKey
from kalitka.errors import BodyTooLargeError
from kalitka.localization import RequestLanguage
from kalitka.pagination import RequestedPage
from kalitka.rate_limits import enforce_rate_limit
from kalitka.schemas import Page
from kalitka.support.orders import photos, queries, service
from kalitka.support.orders.models import ServiceOrder
from kalitka.support.orders.responses import build_resident_response
from kalitka.support.orders.schemas import CreateOrderRequest, OrderResponse, OrderTypeResponse, UploadedPhotoResponse

PHOTO_UPLOAD_PATH = "/order-photos"
RATE_LIMIT_WINDOW = timedelta(hours=1)
HOURLY_ORDERS_PER_USER = 30
HOURLY_PHOTOS_PER_USER = 30

router = APIRouter(tags=["orders"])
public_router = APIRouter(tags=["orders"])


async def get_owned_order(order_id: UUID, resident: CurrentResident, session: DbSession) -> ServiceOrder:
    """Search all of the user's contracts, because a notification may concern one that is not selected."""
    account_ids = select(Membership.account_id).where(Membership.user_id == resident.user.id)
    return await queries.get_order(session, order_id, ServiceOrder.account_id.in_(account_ids))


OwnedOrder = Annotated[ServiceOrder, Depends(get_owned_order)]


@router.get("/order-types")
async def list_order_types(session: DbSession, language: RequestLanguage) -> list[OrderTypeResponse]:
    return [
        OrderTypeResponse(code=order_type.code, name=order_type.get_name(language), icon=order_type.icon)
        for order_type in await queries.list_order_types(session)
        if order_type.is_active
    ]


@router.get("/orders")
async def list_orders(
    resident: CurrentResident, page: RequestedPage, session: DbSession, context: Context, language: RequestLanguage
) -> Page[OrderResponse]:
    """List the selected account's orders, newest first."""
    account = resident.account
    orders = await queries.list_orders(session, page, ServiceOrder.account_id == account.id) if account else []
    responses = [build_resident_response(order, language, context, resident.device.id) for order in orders]
    return page.build_page(responses, lambda order: (order.created_at, order.id))


@router.post("/orders", status_code=201)
async def create_order(
    body: CreateOrderRequest,
    resident: CurrentResident,
    account: CurrentAccount,
    session: DbSession,
    context: Context,
    language: RequestLanguage,
    idempotency_key: IdempotencyKey = None,
) -> OrderResponse:
    now = context.clock.now()
    await enforce_rate_limit(session, f"orders:{resident.user.id}", HOURLY_ORDERS_PER_USER, RATE_LIMIT_WINDOW, now)
    order = await service.create_order(session, account, resident.user, body, language, now, idempotency_key)
    await session.commit()
    return build_resident_response(order, language, context, resident.device.id)


@router.get("/orders/{order_id}")
async def get_order(
    order: OwnedOrder, resident: CurrentResident, context: Context, language: RequestLanguage
) -> OrderResponse:
    return build_resident_response(order, language, context, resident.device.id)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(
    order: OwnedOrder, resident: CurrentResident, session: DbSession, context: Context, language: RequestLanguage
) -> OrderResponse:
    await service.cancel_order(session, order)
    await session.commit()
    return build_resident_response(order, language, context, resident.device.id)


@router.post(PHOTO_UPLOAD_PATH, status_code=201)
async def upload_order_photo(
    file: UploadFile, resident: CurrentResident, account: CurrentAccount, session: DbSession, context: Context
) -> UploadedPhotoResponse:
    """Store a JPEG, PNG or WebP image of up to 10 MB, for `photoIds` of an order that follows within a day."""
    if file.size and file.size > photos.MAX_PHOTO_BYTES:
        raise BodyTooLargeError(f"file of size_bytes={file.size} exceeds max_bytes={photos.MAX_PHOTO_BYTES}")
    await enforce_rate_limit(
        session, f"order-photos:{resident.user.id}", HOURLY_PHOTOS_PER_USER, RATE_LIMIT_WINDOW, context.clock.now()
    )
    return UploadedPhotoResponse.model_validate(await photos.store_photo(session, context, account.id, file.file))


@public_router.get("/order-photos/{token}", response_class=FileResponse)
async def get_order_photo(token: str, session: DbSession, context: Context) -> FileResponse:
    """Serve an address from an order's `photoUrls`, which is signed for one phone."""
    return photos.build_photo_response(context, await photos.authorize_photo_token(session, context, token))
