from kalitka.feature import Feature

city_feature = Feature()
