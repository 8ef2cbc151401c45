import kalitka.billing.events  # noqa: F401
from kalitka.feature import Feature

billing_feature = Feature()
