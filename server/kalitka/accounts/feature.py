from kalitka.accounts.router import router
from kalitka.feature import Feature

accounts_feature = Feature(routers=[router])
