from dev.feature import DevFeature

payments_dev_feature = DevFeature()
