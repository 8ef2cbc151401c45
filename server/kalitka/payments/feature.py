from kalitka.feature import Feature
from kalitka.invoices.router import router as invoices_router

payments_feature = Feature(routers=[invoices_router])
