from kalitka.accounts.feature import accounts_feature
from kalitka.archive.feature import archive_feature
from kalitka.auth.feature import auth_feature
from kalitka.backoffice.feature import backoffice_feature
from kalitka.calls.feature import calls_feature
from kalitka.home.feature import home_feature
from kalitka.intercoms.feature import intercoms_feature
from kalitka.monitoring.feature import monitoring_feature
from kalitka.pages.feature import pages_feature
from kalitka.realtime.feature import realtime_feature

FEATURES = [
    accounts_feature,
    archive_feature,
    auth_feature,
    backoffice_feature,
    calls_feature,
    home_feature,
    intercoms_feature,
    monitoring_feature,
    pages_feature,
    realtime_feature,
]
