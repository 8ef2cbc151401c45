from kalitka.feature import Feature, Job
from kalitka.intercoms.door import delete_old_open_attempts
from kalitka.intercoms.router import router

intercoms_feature = Feature(routers=[router], jobs=[Job(delete_old_open_attempts, interval_seconds=3600)])
