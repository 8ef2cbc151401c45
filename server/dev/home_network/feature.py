from dev.feature import DevFeature

home_network_dev_feature = DevFeature()
