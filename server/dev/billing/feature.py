from dev.feature import DevFeature

billing_dev_feature = DevFeature()
