import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { containsPoint, getBoundsCenter, projectPoint, type MapBounds } from '../../../domain/geo';
import type { MapZone } from '../../../domain/parking';
import { showToast } from '../../components/toasts';
import { FIXED_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { POSITION_DOT_COLOR, POSITION_HALO_COLOR } from '../../constants/mapColors';
import type { PhoneLocation } from '../../hooks/usePhoneLocation';
import { LocationBlockedSheet } from './LocationBlockedSheet';
import { LabelLayer } from './map/LabelLayer';
import { MapAnchor } from './map/MapAnchor';
import { clampZoom, getWorldSize, type MapSize } from './map/mapCamera';
import { TileLayer } from './map/TileLayer';
import { useMapCamera } from './map/useMapCamera';
import { MapControls } from './MapControls';
import { ZoneMarkers } from './ZoneMarkers';
import { ZonePolygons } from './ZonePolygons';

const CITY_ZOOM = 15.5;
const POSITION_ZOOM = 16;
const MAX_ZONE_ZOOM = 17.5;
const MAX_ZONE_SIZE = 200;
const POSITION_HALO_SIZE = 44;

export interface ParkingMapHandle {
  showZone(zone: MapZone): void;
}

interface ParkingMapProps {
  ref: Ref<ParkingMapHandle>;
  area: MapBounds;
  size: MapSize;
  zones: MapZone[];
  selectedZoneId?: string;
  location: PhoneLocation;
  onZonePress(zone: MapZone): void;
}

/** Opens on the city's centre, and follows the phone while it is inside `area` and the user has not moved the map. */
export function ParkingMap({ ref, area, size, zones, selectedZoneId, location, onZonePress }: ParkingMapProps) {
  const { t } = useTranslation();
  const [isFollowing, setIsFollowing] = useState(true);
  const [isLocationRequested, setIsLocationRequested] = useState(false);
  const cityCamera = { ...getBoundsCenter(area), zoom: CITY_ZOOM };
  const { view, gesture, moveCamera } = useMapCamera(cityCamera, area, size, () => setIsFollowing(false));
  const phonePoint = useMemo(() => {
    const point = location.position && projectPoint(location.position);
    return point && containsPoint(area, point) ? point : null;
  }, [area, location.position]);

  function centerMap() {
    moveCamera(phonePoint ? { ...phonePoint, zoom: Math.max(view.camera.get().zoom, POSITION_ZOOM) } : cityCamera);
  }

  const followPhone = useEffectEvent(centerMap);
  useEffect(() => {
    if (isFollowing && phonePoint) {
      followPhone();
    }
  }, [isFollowing, phonePoint]);

  useImperativeHandle(ref, () => ({
    showZone({ center, bounds }) {
      const sizeAtZoomZero = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) * getWorldSize(0);
      setIsFollowing(false);
      moveCamera({ ...center, zoom: Math.min(MAX_ZONE_ZOOM, Math.log2(MAX_ZONE_SIZE / sizeAtZoomZero)) });
    },
  }));

  function changeZoom(zoomChange: number) {
    setIsFollowing(false);
    moveCamera({ zoom: view.camera.get().zoom + zoomChange });
  }

  function locatePhone() {
    setIsFollowing(true);
    setIsLocationRequested(true);
    centerMap();
    if (location.problem !== 'blocked') {
      location.resolveProblem();
    }
    if (location.problem === 'unavailable' || (location.position && !phonePoint)) {
      const title = t(location.position ? 'parking.outsideMap' : 'location.unavailable.message');
      showToast({ title, icon: 'map-marker-off-outline', tone: 'neutral' });
    }
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <TileLayer
            view={view}
            renderOverlay={tile => <ZonePolygons tile={tile} zones={zones} selectedZoneId={selectedZoneId} />}
          />
          <LabelLayer view={view} />
          {phonePoint && (
            <MapAnchor camera={view.camera} point={phonePoint} style={styles.positionHalo}>
              <View accessible role="img" aria-label={t('parking.phonePosition')} style={styles.positionDot} />
            </MapAnchor>
          )}
          <ZoneMarkers view={view} zones={zones} selectedZoneId={selectedZoneId} onZonePress={onZonePress} />
        </View>
      </GestureDetector>
      <MapControls
        hasPosition={phonePoint !== null}
        canZoomIn={clampZoom(view.zoom + 1, area, size) > view.zoom}
        canZoomOut={clampZoom(view.zoom - 1, area, size) < view.zoom}
        onZoom={changeZoom}
        onLocate={locatePhone}
      />
      <LocationBlockedSheet
        // Android shows no prompt for a blocked permission, and reports the block only after the request.
        isOpen={isLocationRequested && location.problem === 'blocked'}
        onClose={() => setIsLocationRequested(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  positionHalo: {
    width: POSITION_HALO_SIZE,
    height: POSITION_HALO_SIZE,
    margin: -POSITION_HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: POSITION_HALO_COLOR,
    pointerEvents: 'none',
  },
  positionDot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADII.full,
    backgroundColor: POSITION_DOT_COLOR,
  },
});
