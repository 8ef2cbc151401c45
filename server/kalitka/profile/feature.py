from kalitka.feature import Feature
from kalitka.profile.router import router

profile_feature = Feature(routers=[router])
