from kalitka.feature import Feature, Job
from kalitka.guest_passes.page_router import page_router
from kalitka.guest_passes.router import router
from kalitka.guest_passes.service import delete_old_passes

guest_passes_feature = Feature(
    routers=[router], public_routers=[page_router], jobs=[Job(delete_old_passes, interval_seconds=3600)]
)
