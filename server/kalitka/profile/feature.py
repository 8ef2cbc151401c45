from kalitka.feature import Feature

profile_feature = Feature()
