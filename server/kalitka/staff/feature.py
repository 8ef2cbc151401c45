from kalitka.feature import Feature

staff_feature = Feature()
