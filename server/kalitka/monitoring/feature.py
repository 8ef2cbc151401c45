from kalitka.feature import Feature
from kalitka.monitoring.router import router

monitoring_feature = Feature(public_routers=[router])
