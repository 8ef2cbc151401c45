import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapZone } from '../../../domain/parking';
import { Badge } from '../../components/Badge';
import { DistanceText } from '../../components/DistanceText';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { describeCount, ZONE_TONES } from './zoneAppearance';

export function ZoneRow({ zone, onPress }: { zone: MapZone; onPress(zone: MapZone): void }) {
  const { t } = useTranslation();
  const hasCurrentCount = zone.status !== 'stale' && zone.status !== 'unknown';
  return (
    <ListRow
      title={zone.name}
      subtitle={describeCount(t, zone)}
      leading={<IconDisc name="parking" tone={ZONE_TONES[zone.status]} />}
      trailing={
        <View style={styles.trailing}>
          <DistanceText meters={zone.distanceMeters} />
          {!hasCurrentCount && <Badge label={t(`parking.statuses.${zone.status}`)} tone="neutral" />}
        </View>
      }
      onPress={() => onPress(zone)}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: 2 } });
