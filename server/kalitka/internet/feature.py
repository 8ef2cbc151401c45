from kalitka.feature import Feature

internet_feature = Feature()
