from kalitka.feature import Feature

backoffice_feature = Feature()
