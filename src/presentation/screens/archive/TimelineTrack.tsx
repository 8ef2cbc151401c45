import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import type { RecordedRange } from '../../../domain/api';
import { getDay, getDayRange, MINUTE_MS, type TimeRange } from '../../../domain/time';
import type { DoorVisit } from '../../../domain/visits';
import { OUTCOME_ICONS } from '../../components/VisitRow';
import { FONTS } from '../../constants/typography';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../providers/PaletteContext';

export const TRACK_HEIGHT = 60;
const BAND_HEIGHT = 26;
const MIN_LABEL_SPACING = 60;
const TICKS_PER_LABEL = 6;
const LABEL_INTERVALS_MS = [1, 2, 5, 10, 30, 60, 120, 180, 360].map(minutes => minutes * MINUTE_MS);

interface TimelineTrackProps {
  period: TimeRange;
  msPerPixel: number;
  timeZone: string;
  ranges: RecordedRange[];
  visits: DoorVisit[];
}

/** Lists the times in `period` that are a whole number of intervals after local midnight. */
function listTickTimes(period: TimeRange, intervalMs: number, timeZone: string): number[] {
  const midnightMs = getDayRange(getDay(period.startMs, timeZone), timeZone).startMs;
  const firstMs = midnightMs + Math.ceil((period.startMs - midnightMs) / intervalMs) * intervalMs;
  return Array.from(
    { length: Math.ceil((period.endMs - firstMs) / intervalMs) },
    (_, index) => firstMs + index * intervalMs,
  );
}

export function TimelineTrack({ period, msPerPixel, timeZone, ranges, visits }: TimelineTrackProps) {
  const palette = usePalette();
  const { formatInstant } = useFormatters();
  const width = (period.endMs - period.startMs) / msPerPixel;
  const getX = (timeMs: number) => (timeMs - period.startMs) / msPerPixel;
  const getClampedX = (time: string) => Math.min(Math.max(getX(Date.parse(time)), 0), width);

  const labelIntervalMs =
    LABEL_INTERVALS_MS.find(interval => interval / msPerPixel >= MIN_LABEL_SPACING) ?? Math.max(...LABEL_INTERVALS_MS);
  const labelTimes = listTickTimes(period, labelIntervalMs, timeZone);
  const minorTimes = listTickTimes(period, labelIntervalMs / TICKS_PER_LABEL, timeZone);
  const buildTickPath = (times: number[], length: number) =>
    times.map(timeMs => `M${getX(timeMs)} ${BAND_HEIGHT + 4}v${length}`).join('');

  return (
    <Svg width={width} height={TRACK_HEIGHT}>
      <Rect width={width} height={BAND_HEIGHT} fill={palette.tones.neutral.tint} />
      {ranges.map(({ start, end }) => (
        <Rect
          key={start}
          x={getClampedX(start)}
          width={getClampedX(end) - getClampedX(start)}
          height={BAND_HEIGHT}
          fill={palette.chartFill}
        />
      ))}
      <Path
        d={buildTickPath(minorTimes, 4) + buildTickPath(labelTimes, 9)}
        stroke={palette.secondaryText}
        strokeOpacity={0.6}
      />
      {labelTimes.map(timeMs => (
        <Text
          key={timeMs}
          x={getX(timeMs)}
          y={TRACK_HEIGHT - 6}
          textAnchor="middle"
          fontFamily={FONTS.regular}
          fontSize={11}
          fill={palette.secondaryText}
        >
          {formatInstant(timeMs, timeZone)}
        </Text>
      ))}
      {visits.map(visit => (
        <Circle
          key={visit.id}
          cx={getX(visit.startMs)}
          cy={BAND_HEIGHT / 2}
          r={6}
          fill={palette.tones[OUTCOME_ICONS[visit.outcome].tone].text}
          stroke={palette.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
