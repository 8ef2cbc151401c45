from kalitka.feature import Feature, Job
from kalitka.sockets import operator_router
from kalitka.sockets.jobs import expire_socket_commands, receive_socket_reports
from kalitka.sockets.router import router

sockets_feature = Feature(
    routers=[router],
    operator_routers=[operator_router.router],
    jobs=[Job(expire_socket_commands, interval_seconds=1)],
    leader_tasks=[receive_socket_reports],
)
