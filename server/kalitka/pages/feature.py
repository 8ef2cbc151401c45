from kalitka.feature import Feature
from kalitka.pages.rendering import static_router

pages_feature = Feature(public_routers=[static_router])
