import { moment } from '../../src/domain/time';

const BASE_60_DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWX';

/** Adds a zone from `POST /dev/time-zones` to the app's time-zone data. */
export function addTimeZone({ timeZone, utcOffsetSeconds }: { timeZone: string; utcOffsetSeconds: number }): void {
  // moment-timezone's packed format gives the offset in minutes west of UTC, in base 60.
  const offset = moment.duration(Math.abs(utcOffsetSeconds), 'seconds');
  const [hours, minutes, seconds] = [offset.hours(), offset.minutes(), offset.seconds()].map(
    part => BASE_60_DIGITS[part],
  );
  moment.tz.add(`${timeZone}|DEV|${utcOffsetSeconds > 0 ? '-' : ''}${hours}${minutes}.${seconds}|0|`);
}
