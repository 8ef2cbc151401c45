import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapZone } from '../../../domain/parking';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DistanceText } from '../../components/DistanceText';
import { SheetCloseButton } from '../../components/SheetControls';
import { RADII, SPACE } from '../../constants/layout';
import { usePalette } from '../../providers/PaletteContext';
import { describeAge, ZONE_TONES } from './zoneAppearance';

export function ZoneDetails({ zone, onClose }: { zone: MapZone; onClose(): void }) {
  const { t } = useTranslation();
  const { free, capacity, ageMs, status } = zone;
  const tone = ZONE_TONES[status];
  const colors = usePalette().tones[tone];

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.grow}>
          {zone.name}
        </AppText>
        <SheetCloseButton onPress={onClose} />
      </View>
      <View style={styles.row}>
        <AppText variant="display" color={tone}>
          {free ?? '—'}
        </AppText>
        <AppText color="secondary" style={styles.grow}>
          {t('parking.freeOfCapacity', { capacity })}
        </AppText>
        <Badge label={t(`parking.statuses.${status}`)} tone={tone} />
      </View>
      <View style={[styles.meter, { backgroundColor: colors.tint }]}>
        <View style={[styles.meter, { width: `${((free ?? 0) / capacity) * 100}%`, backgroundColor: colors.text }]} />
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="secondary" style={styles.grow}>
          {ageMs === null
            ? t('parking.noReading')
            : t(status === 'stale' ? 'parking.staleReading' : 'parking.currentReading', { age: describeAge(t, ageMs) })}
        </AppText>
        <DistanceText meters={zone.distanceMeters} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
  meter: { height: SPACE.sm, borderRadius: RADII.full, overflow: 'hidden' },
});
