import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { CONTROL_HEIGHT, RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { ListCard } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its children, and is announced once as "Loading". */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[useStyles().group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(shape: Pick<ViewStyle, 'width' | 'height' | 'flex' | 'aspectRatio' | 'borderRadius'>) {
  return <View style={[useStyles().block, shape]} />;
}

/** An icon or a picture beside two lines of text. */
export function RowSkeleton({ hasPicture }: { hasPicture?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {hasPicture ? (
        <SkeletonBlock width={76} height={52} />
      ) : (
        <SkeletonBlock width={40} height={40} borderRadius={RADII.full} />
      )}
      <View style={styles.lines}>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 4, hasPictures }: { rowCount?: number; hasPictures?: boolean }) {
  const styles = useStyles();
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.listItem}>
          <RowSkeleton hasPicture={hasPictures} />
        </View>
      ))}
    </ListCard>
  );
}

export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  const styles = useStyles();
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} style={styles.field}>
      <SkeletonBlock width="30%" height={16} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </View>
  ));
}

const useStyles = createThemedStyles(palette => ({
  group: { gap: SPACE.md },
  block: { borderRadius: RADII.field, backgroundColor: palette.tones.neutral.tint },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  listItem: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  field: { gap: SPACE.sm },
  lines: { flex: 1, gap: SPACE.sm },
}));
