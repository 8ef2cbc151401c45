from dev.billing.feature import billing_dev_feature
from dev.city.feature import city_dev_feature
from dev.home_network.feature import home_network_dev_feature
from dev.household.feature import household_dev_feature
from dev.local_time import local_time_dev_feature
from dev.panels.feature import panels_dev_feature
from dev.payments.feature import payments_dev_feature
from dev.support.feature import support_dev_feature

# In seeding order.
DEV_FEATURES = [
    local_time_dev_feature,
    panels_dev_feature,
    household_dev_feature,
    billing_dev_feature,
    payments_dev_feature,
    home_network_dev_feature,
    city_dev_feature,
    support_dev_feature,
]
