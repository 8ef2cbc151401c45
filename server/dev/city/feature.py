from dev.feature import DevFeature

city_dev_feature = DevFeature()
