from kalitka.feature import Feature

support_feature = Feature()
