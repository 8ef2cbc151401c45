from kalitka.feature import Feature

sockets_feature = Feature()
