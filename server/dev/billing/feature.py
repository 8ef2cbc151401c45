from dev.billing.inbox_router import inbox_router
from dev.billing.seed import seed_statement, seed_tariffs
from dev.feature import DevFeature

billing_dev_feature = DevFeature(seed_city=seed_tariffs, seed_flat=seed_statement, control_routers=[inbox_router])
