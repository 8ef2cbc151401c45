import 'moment/locale/ru';
// The full time-zone history would add 700 kB to the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_FORMAT = 'YYYY-MM-DD';

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the calendar day of `instant` in `timeZone`, in `DAY_FORMAT`. */
export function getDay(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DAY_FORMAT);
}

export function addDays(day: string, dayCount: number): string {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

export function getDayRange(day: string, timeZone: string): TimeRange {
  return {
    startMs: moment.tz(day, timeZone).valueOf(),
    endMs: moment.tz(addDays(day, 1), timeZone).valueOf(),
  };
}

/** Formats as `m:ss`. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
