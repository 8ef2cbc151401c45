import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useFontScale } from '../../hooks/useFontScale';

/** Fits the longest label. With larger text, the tiles wrap. */
const MIN_TILE_WIDTH = 90;

interface StatusTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  screen: 'NetworkStatus' | 'InternetSchedule' | 'Sockets';
}

export function StatusTile({ icon, tone, label, value, screen }: StatusTileProps) {
  const navigation = useNavigation();
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <Card hasPadding={false} style={[styles.card, { minWidth }]}>
      <Touchable aria-label={`${label}: ${value}`} onPress={() => navigation.navigate(screen)} style={styles.tile}>
        <IconDisc name={icon} tone={tone} size={32} />
        <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  tile: { flexGrow: 1, padding: SPACE.md, paddingRight: SPACE.xs },
  label: { marginTop: SPACE.sm },
});
