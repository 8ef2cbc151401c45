import type { TFunction } from 'i18next';
import type { MapZone, ZoneStatus } from '../../../domain/parking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { Tone } from '../../constants/colors';

export const ZONE_TONES: Record<ZoneStatus, Tone> = {
  available: 'success',
  almostFull: 'warning',
  full: 'error',
  stale: 'neutral',
  unknown: 'neutral',
};

const AGE_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

export function describeAge(t: TFunction, ageMs: number): string {
  for (const [unit, unitMs] of AGE_UNITS) {
    if (ageMs >= unitMs) {
      return t(`parking.age.${unit}`, { amount: Math.floor(ageMs / unitMs) });
    }
  }
  return t('parking.age.now');
}

export function describeCount(t: TFunction, { free, capacity, ageMs }: MapZone): string {
  return free === null || ageMs === null
    ? t('parking.capacity', { count: capacity })
    : t('parking.freeCount', { free, capacity, age: describeAge(t, ageMs) });
}
