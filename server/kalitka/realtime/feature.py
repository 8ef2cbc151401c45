from kalitka.feature import Feature
from kalitka.realtime.router import router

realtime_feature = Feature(public_routers=[router])
