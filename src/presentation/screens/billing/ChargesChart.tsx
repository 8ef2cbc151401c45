import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { StatementMonth } from '../../../domain/billing';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { SPACE, TRANSITION_DURATION_MS } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../providers/PaletteContext';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const MONTH_LABEL_LENGTH = 3;
const SKELETON_BAR_HEIGHTS = [52, 52, 64, 64, 88, 76];

interface ChargesChartProps {
  /** Newest first. */
  months: StatementMonth[];
  selectedMonth: StatementMonth;
  onSelectMonth(month: string): void;
  headerRight: ReactNode;
}

export function ChargesChart({ months, selectedMonth, onSelectMonth, headerRight }: ChargesChartProps) {
  const { t } = useTranslation();
  const { formatDay, formatKopecks } = useFormatters();
  const styles = useStyles();
  const maxKopecks = Math.max(1, ...months.map(month => month.chargedKopecks));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.total}>
          <AppText variant="caption" color="secondary">
            {t('statement.chargedIn', { month: formatDay(selectedMonth.month, 'MMMM') })}
          </AppText>
          <AppText variant="title">{formatKopecks(selectedMonth.chargedKopecks)}</AppText>
        </View>
        {headerRight}
      </View>
      <View role="radiogroup" style={styles.columns}>
        {[...months].reverse().map(month => (
          <MonthColumn
            key={month.month}
            month={month}
            barHeight={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * month.chargedKopecks) / maxKopecks)}
            isSelected={month === selectedMonth}
            onPress={() => onSelectMonth(month.month)}
          />
        ))}
      </View>
    </Card>
  );
}

interface MonthColumnProps {
  month: StatementMonth;
  barHeight: number;
  isSelected: boolean;
  onPress(): void;
}

function MonthColumn({ month, barHeight, isSelected, onPress }: MonthColumnProps) {
  const { formatKopecks, formatMonth } = useFormatters();
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(barHeight, { duration: TRANSITION_DURATION_MS }) }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month.month)}, ${formatKopecks(month.chargedKopecks)}`}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.barTrack}>
        <Animated.View style={[styles.bar, isSelected && styles.selectedBar, heightStyle]} />
      </View>
      <AppText variant={isSelected ? 'labelStrong' : 'caption'} color={isSelected ? 'text' : 'secondary'} isCentered>
        {formatMonth(month.month).slice(0, MONTH_LABEL_LENGTH)}
      </AppText>
    </Touchable>
  );
}

export function ChargesChartSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock width="35%" height={24} />
      <View style={styles.skeletonBars}>
        {SKELETON_BAR_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} flex={1} height={height} borderRadius={SPACE.sm} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.sm },
  total: { flex: 1 },
  columns: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, gap: 6 },
  barTrack: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 6 },
  bar: { borderRadius: SPACE.sm, backgroundColor: palette.chartFill },
  selectedBar: { backgroundColor: palette.tones.primary.text },
  skeletonBars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md },
}));
