from dev.feature import DevFeature

support_dev_feature = DevFeature()
