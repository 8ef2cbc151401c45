import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../data/requestError';
import { sortByDistance } from '../../../domain/geo';
import { createHotspotsQuery, createWifiNetworkQuery } from '../../../infrastructure/services/city.service';
import { Banner } from '../../components/Banner';
import { EmptyListCard, ListCardItem } from '../../components/Card';
import { DistanceText } from '../../components/DistanceText';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { QueryBoundary, RetryBanner } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll, useScreenListProps } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ServiceRequiredState } from '../../components/ServiceRequiredState';
import { ListSkeleton, SkeletonGroup } from '../../components/Skeleton';
import { LIST_WINDOW_SIZE, SPACE } from '../../constants/layout';
import { usePhoneLocation, type PhoneLocation } from '../../hooks/usePhoneLocation';
import { useRuntime } from '../../providers/RuntimeContext';
import { WifiConnection, WifiConnectionSkeleton } from './WifiConnection';

export function CityWifiScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('cityWifi.title')}>
      <CityWifiContent />
    </ScreenLayout>
  );
}

function CityWifiContent() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const networkQuery = useQuery(createWifiNetworkQuery(api));
  const hotspotsQuery = useQuery(createHotspotsQuery(api));
  const location = usePhoneLocation();
  const refetchAll = () => Promise.all([networkQuery.refetch(), hotspotsQuery.refetch()]);
  const listProps = useScreenListProps(refetchAll);
  const hotspots = useMemo(
    () => sortByDistance(hotspotsQuery.data ?? [], location.position),
    [hotspotsQuery.data, location.position],
  );

  if (hasErrorCode(networkQuery.error, 'service_required')) {
    return (
      <ScreenScroll onRefresh={refetchAll}>
        <ServiceRequiredState icon="wifi" title={t('cityWifi.serviceTitle')} message={t('cityWifi.serviceMessage')} />
      </ScreenScroll>
    );
  }
  if (networkQuery.data === null && hotspotsQuery.data?.length === 0) {
    return (
      <ScreenScroll onRefresh={refetchAll}>
        <MessageState icon="wifi" title={t('cityWifi.emptyTitle')} message={t('cityWifi.emptyMessage')} />
      </ScreenScroll>
    );
  }
  // Connect needs only the network, so it does not wait for the hotspots.
  const boundaryQuery = networkQuery.data && !hotspotsQuery.data ? networkQuery : hotspotsQuery;
  const skeleton = (
    <>
      <WifiConnectionSkeleton />
      <ListSkeleton />
    </>
  );
  return (
    <QueryBoundary<unknown> query={{ ...boundaryQuery, refetch: refetchAll }} skeleton={skeleton}>
      {() => (
        <FlatList
          {...listProps}
          data={hotspots}
          windowSize={LIST_WINDOW_SIZE}
          ListHeaderComponent={
            <View style={styles.header}>
              <WifiConnection networkQuery={networkQuery} location={location} />
              {hotspots.length > 0 ? (
                <HotspotsHeading location={location} />
              ) : (
                <SectionHeading title={t('cityWifi.hotspots')} />
              )}
            </View>
          }
          ListEmptyComponent={<HotspotsPlaceholder query={hotspotsQuery} />}
          renderItem={({ item: hotspot, index }) => (
            <ListCardItem index={index} itemCount={hotspots.length}>
              <ListRow
                title={hotspot.name}
                subtitle={hotspot.ssid}
                leading={<IconDisc name="wifi-marker" />}
                trailing={<DistanceText meters={hotspot.distanceMeters} />}
              />
            </ListCardItem>
          )}
        />
      )}
    </QueryBoundary>
  );
}

function HotspotsHeading({ location: { position, problem, resolveProblem } }: { location: PhoneLocation }) {
  const { t } = useTranslation();
  return (
    <View style={problem && styles.headingWithBanner}>
      <SectionHeading title={t(position ? 'cityWifi.nearbyHotspots' : 'cityWifi.hotspots')} />
      {problem && (
        <Banner
          icon="map-marker-outline"
          tone="primary"
          message={t(`location.${problem}.message`)}
          action={{ label: t(`location.${problem}.action`), onPress: resolveProblem }}
        />
      )}
    </View>
  );
}

function HotspotsPlaceholder({ query: { data, error, refetch } }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (data) {
    return <EmptyListCard message={t('cityWifi.noHotspots')} />;
  }
  if (error) {
    return <RetryBanner error={error} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup>
      <ListSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  headingWithBanner: { marginBottom: SPACE.md },
});
