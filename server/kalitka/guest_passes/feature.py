from kalitka.feature import Feature

guest_passes_feature = Feature()
