from kalitka.billing.jobs import block_overdue_accounts, charge_monthly_fees, confirm_service_changes
from kalitka.billing.operator_router import operator_router
from kalitka.billing.router import router
from kalitka.feature import Feature, Job

billing_feature = Feature(
    routers=[router],
    operator_routers=[operator_router],
    jobs=[
        Job(charge_monthly_fees, interval_seconds=300),
        Job(block_overdue_accounts, interval_seconds=300),
        Job(confirm_service_changes, interval_seconds=2),
    ],
)
