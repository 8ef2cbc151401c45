from kalitka.feature import Feature

payments_feature = Feature()
