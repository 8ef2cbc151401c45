from kalitka.feature import Feature, Job
from kalitka.household.invitations import delete_expired_invitations
from kalitka.household.router import router

household_feature = Feature(routers=[router], jobs=[Job(delete_expired_invitations, interval_seconds=3600)])
