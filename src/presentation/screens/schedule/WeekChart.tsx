import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScheduleResponse } from '../../../domain/api';
import { formatMinuteOfDay, getDaySegments, MINUTES_PER_DAY } from '../../../domain/schedule';
import { MINUTE_MS, moment } from '../../../domain/time';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RADII, SPACE } from '../../constants/layout';
import { useServerTime } from '../../hooks/useCurrentTime';
import { createThemedStyles } from '../../providers/PaletteContext';
import { useWeekdays } from './useWeekdays';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const AXIS_LABEL_WIDTH = 24;
const DAY_LABEL_WIDTH = 42;

function toDayPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

export function WeekChart({ schedule }: { schedule: ScheduleResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = moment.tz(useServerTime(MINUTE_MS), schedule.timeZone);

  return (
    <Card style={styles.card}>
      {useWeekdays().map(({ day, name, shortName }) => {
        const segments = getDaySegments(schedule.blocks, day);
        const ranges = segments.map(segment =>
          [segment.startMinute, segment.endMinute].map(formatMinuteOfDay).join(' – '),
        );
        const summary =
          ranges.length > 0
            ? t('schedule.chart.offRanges', { ranges: ranges.join(', ') })
            : t('schedule.chart.onAllDay');
        const isToday = day === now.isoWeekday();
        return (
          <View key={day} accessible role="img" aria-label={`${name}: ${summary}`} style={styles.row}>
            <AppText variant="small" color={isToday ? 'primary' : 'secondary'} style={styles.dayLabel}>
              {shortName}
            </AppText>
            <View style={styles.track}>
              {segments.map(({ startMinute, endMinute }) => (
                <View
                  key={startMinute}
                  style={[
                    styles.block,
                    styles.overlay,
                    { left: toDayPercentage(startMinute), width: toDayPercentage(endMinute - startMinute) },
                  ]}
                />
              ))}
              {isToday && (
                <View
                  style={[
                    styles.nowMarker,
                    styles.overlay,
                    { left: toDayPercentage(now.hours() * 60 + now.minutes()) },
                  ]}
                />
              )}
            </View>
          </View>
        );
      })}
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map(hour => (
          <AppText key={hour} variant="tiny" color="secondary" isCentered style={styles.axisLabel}>
            {hour}
          </AppText>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendItem}>
          <View style={styles.block} />
          <Caption text={t('schedule.chart.off')} />
        </View>
        <View style={styles.legendItem}>
          <View style={styles.nowMarker} />
          <Caption text={t('schedule.chart.now')} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  track: { flex: 1, justifyContent: 'center', height: 14, borderRadius: SPACE.xs, backgroundColor: palette.background },
  overlay: { position: 'absolute' },
  block: { width: 14, minWidth: 2, height: 14, borderRadius: SPACE.xs, backgroundColor: palette.primaryFill },
  nowMarker: {
    width: 2,
    height: 20,
    borderRadius: RADII.full,
    backgroundColor: palette.tones.error.text,
    boxShadow: `0 0 0 1.5px ${palette.surface}`,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: DAY_LABEL_WIDTH - AXIS_LABEL_WIDTH / 2,
    marginRight: -AXIS_LABEL_WIDTH / 2,
  },
  axisLabel: { width: AXIS_LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, marginLeft: DAY_LABEL_WIDTH },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
