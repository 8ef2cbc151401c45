from kalitka.feature import Feature, Job
from kalitka.internet import operator_router, radius_router
from kalitka.internet.disconnects import send_pending_disconnects
from kalitka.internet.jobs import apply_schedule_transitions, poll_routers
from kalitka.internet.line_import import run_line_import
from kalitka.internet.router import network_router, schedule_router

internet_feature = Feature(
    routers=[schedule_router, network_router],
    operator_routers=[operator_router.router],
    public_routers=[radius_router.router],
    jobs=[Job(apply_schedule_transitions, interval_seconds=1), Job(poll_routers, interval_seconds=60)],
    # Not a job, because a run lasts for as long as any NAS has an unanswered request.
    leader_tasks=[send_pending_disconnects],
    import_commands={"lines": run_line_import},
)
