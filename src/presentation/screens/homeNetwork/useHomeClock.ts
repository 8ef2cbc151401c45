import { getDay, SECOND_MS, type Instant } from '../../../domain/time';
import { useServerTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeZone } from '../../hooks/useUser';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** The server's time, which re-renders the caller as it advances, and formats in the home's time zone. */
export function useHomeClock() {
  const { formatInstant } = useFormatters();
  const timeZone = useTimeZone();
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const isToday = (instant: Instant) => getDay(instant, timeZone) === getDay(nowMs, timeZone);

  return {
    nowMs,
    formatTime: (instant: Instant) => formatInstant(instant, timeZone),
    formatWeekday: (instant: Instant) => formatInstant(instant, timeZone, 'ddd'),
    /** Leaves out today's date. */
    formatDateTime: (instant: Instant) => formatInstant(instant, timeZone, isToday(instant) ? 'HH:mm' : 'D MMM, HH:mm'),
  };
}
