from kalitka.feature import Feature, Job
from kalitka.internet.jobs import apply_schedule_transitions

internet_feature = Feature(jobs=[Job(apply_schedule_transitions, interval_seconds=1)])
