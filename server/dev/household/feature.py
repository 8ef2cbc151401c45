from dev.feature import DevFeature

household_dev_feature = DevFeature()
