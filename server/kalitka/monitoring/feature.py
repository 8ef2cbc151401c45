from kalitka.feature import Feature
from kalitka.monitoring.metrics_router import router as metrics_router
from kalitka.monitoring.router import router

monitoring_feature = Feature(public_routers=[router], operator_routers=[metrics_router])
