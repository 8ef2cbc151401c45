import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../data/requestError';
import type { ParkingCountResponse, ParkingZoneResponse } from '../../../domain/api';
import { getMapArea, listMapZones, projectZone, type MapZone } from '../../../domain/parking';
import { SECOND_MS } from '../../../domain/time';
import { createParkingCountsQuery, createParkingZonesQuery } from '../../../infrastructure/services/city.service';
import { Badge } from '../../components/Badge';
import { MessageState } from '../../components/MessageState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ServiceRequiredState } from '../../components/ServiceRequiredState';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { useServerTime } from '../../hooks/useCurrentTime';
import { usePhoneLocation } from '../../hooks/usePhoneLocation';
import { useRuntime } from '../../providers/RuntimeContext';
import type { MapSize } from './map/mapCamera';
import { STREET_MAP, useMapColors } from './map/streetMap';
import { ParkingMap, type ParkingMapHandle } from './ParkingMap';
import { ZonePanel } from './ZonePanel';

const COUNT_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function ParkingScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('parking.title')} headerRight={<Badge label={t('parking.test')} tone="warning" />}>
      <ParkingBoundary />
    </ScreenLayout>
  );
}

function ParkingBoundary() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const zonesQuery = useQuery(createParkingZonesQuery(api));
  const countsQuery = useQuery({
    ...createParkingCountsQuery(api),
    refetchInterval: useIsFocused() && COUNT_REFRESH_INTERVAL_MS,
  });
  const parkingQuery = {
    data: zonesQuery.data,
    error: zonesQuery.error ?? countsQuery.error,
    dataUpdatedAt: Math.max(zonesQuery.dataUpdatedAt, countsQuery.dataUpdatedAt),
    isFetching: zonesQuery.isFetching,
    refetch: () => Promise.all([zonesQuery.refetch(), countsQuery.refetch()]),
  };

  if (hasErrorCode(parkingQuery.error, 'service_required')) {
    return (
      <ScreenScroll onRefresh={parkingQuery.refetch}>
        <ServiceRequiredState icon="parking" title={t('parking.serviceTitle')} message={t('parking.serviceMessage')} />
      </ScreenScroll>
    );
  }
  const isDisabled = hasErrorCode(parkingQuery.error, 'parking_disabled');
  if (isDisabled || zonesQuery.data?.length === 0) {
    return (
      <ScreenScroll onRefresh={parkingQuery.refetch}>
        <MessageState
          icon="parking"
          title={t(isDisabled ? 'parking.disabledTitle' : 'parking.emptyTitle')}
          message={t(isDisabled ? 'errors.parking_disabled' : 'parking.emptyMessage')}
        />
      </ScreenScroll>
    );
  }
  const skeleton = (
    <>
      <SkeletonBlock aspectRatio={0.85} />
      <ListSkeleton rowCount={2} />
    </>
  );
  return (
    <QueryBoundary query={parkingQuery} skeleton={skeleton}>
      {zones => <ParkingZones zones={zones} counts={countsQuery.data ?? []} />}
    </QueryBoundary>
  );
}

function ParkingZones({ zones, counts }: { zones: ParkingZoneResponse[]; counts: ParkingCountResponse[] }) {
  const location = usePhoneLocation();
  const mapRef = useRef<ParkingMapHandle>(null);
  const [mapSize, setMapSize] = useState<MapSize>();
  const [selectedZoneId, setSelectedZoneId] = useState<string>();
  const shapes = useMemo(() => zones.map(projectZone), [zones]);
  const area = useMemo(() => getMapArea(STREET_MAP.bounds, shapes), [shapes]);
  const mapZones = listMapZones(shapes, counts, location.position, useServerTime(COUNT_REFRESH_INTERVAL_MS));

  function selectZone(zone: MapZone) {
    setSelectedZoneId(zone.id);
    mapRef.current?.showZone(zone);
  }

  return (
    <>
      <View
        testID="parking-map"
        style={[styles.map, { backgroundColor: useMapColors().land }]}
        onLayout={({ nativeEvent: { layout } }) => setMapSize({ width: layout.width, height: layout.height })}
      >
        {mapSize && (
          <ParkingMap
            // The camera starts again when cached zones give way to those of another area.
            key={`${area.left} ${area.top}`}
            ref={mapRef}
            area={area}
            size={mapSize}
            zones={mapZones}
            selectedZoneId={selectedZoneId}
            location={location}
            onZonePress={selectZone}
          />
        )}
      </View>
      <ZonePanel
        zones={mapZones}
        selectedZone={mapZones.find(({ id }) => id === selectedZoneId)}
        onSelect={selectZone}
        onDeselect={() => setSelectedZoneId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
