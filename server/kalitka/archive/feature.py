from kalitka.archive.router import router
from kalitka.feature import Feature

archive_feature = Feature(routers=[router])
