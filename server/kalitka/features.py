from kalitka.accounts.feature import accounts_feature
from kalitka.archive.feature import archive_feature
from kalitka.auth.feature import auth_feature
from kalitka.backoffice.feature import backoffice_feature
from kalitka.billing.feature import billing_feature
from kalitka.calls.feature import calls_feature
from kalitka.city.feature import city_feature
from kalitka.guest_passes.feature import guest_passes_feature
from kalitka.home.feature import home_feature
from kalitka.household.feature import household_feature
from kalitka.intercoms.feature import intercoms_feature
from kalitka.internet.feature import internet_feature
from kalitka.monitoring.feature import monitoring_feature
from kalitka.pages.feature import pages_feature
from kalitka.payments.feature import payments_feature
from kalitka.profile.feature import profile_feature
from kalitka.realtime.feature import realtime_feature
from kalitka.sockets.feature import sockets_feature
from kalitka.staff.feature import staff_feature
from kalitka.support.feature import support_feature

# Routes are matched in this order, so the features that phones call most come first.
FEATURES = [
    home_feature,
    intercoms_feature,
    calls_feature,
    realtime_feature,
    monitoring_feature,
    accounts_feature,
    archive_feature,
    auth_feature,
    backoffice_feature,
    billing_feature,
    city_feature,
    guest_passes_feature,
    household_feature,
    internet_feature,
    pages_feature,
    payments_feature,
    profile_feature,
    sockets_feature,
    staff_feature,
    support_feature,
]
