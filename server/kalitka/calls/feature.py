from kalitka.calls.heartbeats import HEARTBEAT_INTERVAL_SECONDS, interrupt_orphaned_calls
from kalitka.calls.router import router
from kalitka.calls.service import expire_calls
from kalitka.feature import Feature, Job

calls_feature = Feature(
    routers=[router],
    jobs=[Job(expire_calls, interval_seconds=1), Job(interrupt_orphaned_calls, HEARTBEAT_INTERVAL_SECONDS)],
)
