from kalitka.feature import Feature

household_feature = Feature()
