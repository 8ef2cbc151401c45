import type { ScheduleRuleResponse, WeeklyBlockResponse } from './api';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const MAX_RULE_COUNT = 20;
/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A rule without an `id` is new. */
export type RuleDraft = Pick<ScheduleRuleResponse, 'days' | 'start' | 'end' | 'enabled'> & { id?: string };

export function isOvernightRule({ start, end }: RuleDraft): boolean {
  return end < start;
}

export function hasSameDaysAndTimes(first: RuleDraft, second: RuleDraft): boolean {
  const hasSameDays = WEEKDAYS.every(day => first.days.includes(day) === second.days.includes(day));
  return hasSameDays && first.start === second.start && first.end === second.end;
}

/** Replaces the rule that has the id of `draft`, or else appends `draft`. */
export function upsertRule(rules: RuleDraft[], draft: RuleDraft): RuleDraft[] {
  return rules.some(rule => rule.id === draft.id)
    ? rules.map(rule => (rule.id === draft.id ? draft : rule))
    : [...rules, draft];
}

/** Returns the parts of `blocks` that fall on `weekday`, in minutes after its midnight. */
export function getDaySegments(blocks: WeeklyBlockResponse[], weekday: number): WeeklyBlockResponse[] {
  const dayStartMinute = (weekday - 1) * MINUTES_PER_DAY;
  // The same day of the next week holds the end of a block that runs past Sunday.
  return [dayStartMinute + MINUTES_PER_WEEK, dayStartMinute]
    .flatMap(offset =>
      blocks.map(block => ({
        startMinute: Math.max(block.startMinute - offset, 0),
        endMinute: Math.min(block.endMinute - offset, MINUTES_PER_DAY),
      })),
    )
    .filter(segment => segment.startMinute < segment.endMinute);
}

/** Formats as `HH:mm`; the end of the day is `24:00`. */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':');
}
