import kalitka.billing.ledger  # noqa: F401
from kalitka.feature import Feature

billing_feature = Feature()
