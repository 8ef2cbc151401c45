import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { containsPoint } from '../../../domain/geo';
import type { MapZone, ZoneStatus } from '../../../domain/parking';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/layout';
import { MAP_OVERLAY_SHADOW, ZONE_MARKER_COLORS } from '../../constants/mapColors';
import { MapAnchor } from './map/MapAnchor';
import { getWorldSize } from './map/mapCamera';
import type { MapView } from './map/useMapCamera';
import { describeCount } from './zoneAppearance';

const ANCHOR_SIZE = 120;
const MIN_MARKER_SPACING = { x: MIN_TOUCH_SIZE, y: 34 };
const PRIORITY_BY_STATUS: Record<ZoneStatus, number> = { available: 3, almostFull: 2, full: 1, stale: 1, unknown: 0 };
const SELECTED_PRIORITY = 4;

interface ZoneMarkersProps {
  view: MapView;
  zones: MapZone[];
  selectedZoneId?: string;
  onZonePress(zone: MapZone): void;
}

/** Of the markers that would cover each other, keeps the selected one, then one with free spaces, then the largest. */
function listMarkedZones(zones: MapZone[], view: MapView, selectedZoneId?: string): MapZone[] {
  const worldSize = getWorldSize(view.zoom);
  const getPriority = (zone: MapZone) =>
    zone.id === selectedZoneId ? SELECTED_PRIORITY : PRIORITY_BY_STATUS[zone.status];
  const candidates = zones
    .filter(zone => containsPoint(view.bounds, zone.center))
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.capacity - first.capacity ||
        first.center.x - second.center.x,
    );

  const markedZones: MapZone[] = [];
  for (const zone of candidates) {
    const isCovered = markedZones.some(
      ({ center }) =>
        Math.abs(center.x - zone.center.x) * worldSize < MIN_MARKER_SPACING.x &&
        Math.abs(center.y - zone.center.y) * worldSize < MIN_MARKER_SPACING.y,
    );
    if (!isCovered) {
      markedZones.push(zone);
    }
  }
  return markedZones;
}

export function ZoneMarkers({ view, zones, selectedZoneId, onZonePress }: ZoneMarkersProps) {
  const { t } = useTranslation();
  return listMarkedZones(zones, view, selectedZoneId).map(zone => {
    const isSelected = zone.id === selectedZoneId;
    const fill = { backgroundColor: ZONE_MARKER_COLORS[zone.status] };
    const status = t(`parking.statuses.${zone.status}`);
    return (
      <MapAnchor
        key={zone.id}
        camera={view.camera}
        point={zone.center}
        style={[styles.anchor, isSelected && styles.top]}
      >
        <Touchable
          aria-label={t('parking.marker', { name: zone.name, status, details: describeCount(t, zone) })}
          onPress={() => onZonePress(zone)}
          style={styles.target}
        >
          <View style={[styles.bubble, isSelected && styles.selectedBubble, fill]}>
            {zone.status === 'stale' && <Icon name="clock-outline" size={13} color="white" />}
            <AppText variant={isSelected ? 'subheading' : 'labelStrong'} color="white">
              {zone.free ?? '?'}
            </AppText>
          </View>
          <View style={[styles.pointer, fill]} />
        </Touchable>
      </MapAnchor>
    );
  });
}

const styles = StyleSheet.create({
  anchor: {
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    marginLeft: -ANCHOR_SIZE / 2,
    marginTop: -ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  top: { zIndex: 1 },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  bubble: {
    minWidth: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADII.full,
    boxShadow: MAP_OVERLAY_SHADOW,
  },
  selectedBubble: { minWidth: 52, paddingHorizontal: SPACE.md, paddingVertical: 6 },
  pointer: {
    width: 10,
    height: 10,
    marginTop: -6,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: FIXED_COLORS.white,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
