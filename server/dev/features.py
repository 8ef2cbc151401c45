from dev.panels.feature import panels_dev_feature

DEV_FEATURES = [panels_dev_feature]
