import { getDay, HOUR_MS, SECOND_MS, type Instant } from '../../domain/time';
import { useServerTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';
import { useTimeZone } from './useUser';

const TICK_INTERVAL_MS = 15 * SECOND_MS;
const IMPLIED_DATE_RANGE_MS = 12 * HOUR_MS;

/** The server's time, which re-renders the caller as it advances, and formats in the home's time zone. */
export function useHomeClock() {
  const { formatInstant } = useFormatters();
  const timeZone = useTimeZone();
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const isDateImplied = (instant: string) =>
    getDay(instant, timeZone) === getDay(nowMs, timeZone) ||
    Math.abs(Date.parse(instant) - nowMs) < IMPLIED_DATE_RANGE_MS;

  return {
    nowMs,
    formatTime: (instant: Instant) => formatInstant(instant, timeZone),
    formatWeekday: (instant: Instant) => formatInstant(instant, timeZone, 'ddd'),
    /** Leaves out the date of today and of the nearest hours. */
    formatDateTime: (instant: string) =>
      formatInstant(instant, timeZone, isDateImplied(instant) ? 'HH:mm' : 'D MMM, HH:mm'),
  };
}
