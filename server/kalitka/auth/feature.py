from kalitka.auth.jobs import delete_expired_credentials
from kalitka.auth.router import public_router, router
from kalitka.feature import Feature, Job
from kalitka.rate_limits import delete_expired_counters

auth_feature = Feature(
    routers=[router],
    public_routers=[public_router],
    jobs=[Job(delete_expired_credentials, interval_seconds=3600), Job(delete_expired_counters, interval_seconds=3600)],
)
