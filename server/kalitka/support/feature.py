from kalitka.feature import Feature, Job
from kalitka.support.chat.operator_router import router as chat_operator_router
from kalitka.support.chat.router import router as chat_router
from kalitka.support.orders.operator_router import router as orders_operator_router
from kalitka.support.orders.photos import MAX_PHOTO_BYTES, delete_unattached_photos
from kalitka.support.orders.router import PHOTO_UPLOAD_PATH, public_router
from kalitka.support.orders.router import router as orders_router

MULTIPART_OVERHEAD_BYTES = 16 * 1024

support_feature = Feature(
    routers=[chat_router, orders_router],
    operator_routers=[chat_operator_router, orders_operator_router],
    public_routers=[public_router],
    jobs=[Job(delete_unattached_photos, interval_seconds=3600)],
    max_body_bytes_by_path={PHOTO_UPLOAD_PATH: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
)
