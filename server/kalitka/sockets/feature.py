from kalitka.feature import Feature, Job
from kalitka.sockets.jobs import expire_socket_commands

sockets_feature = Feature(jobs=[Job(expire_socket_commands, interval_seconds=1)])
