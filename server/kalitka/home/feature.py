from kalitka.feature import Feature
from kalitka.home.router import router

home_feature = Feature(routers=[router])
