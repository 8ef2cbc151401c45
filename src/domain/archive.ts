import type { PlaybackSpan } from './api';
import { addDays, getDay, SECOND_MS, type TimeRange } from './time';

/** Lists the days that overlap `archiveWindow`, oldest first. */
export function listArchiveDays(archiveWindow: TimeRange, timeZone: string): string[] {
  const firstDay = getDay(archiveWindow.startMs, timeZone);
  const days = [getDay(archiveWindow.endMs, timeZone)];
  while (days[0] > firstDay) {
    days.unshift(addDays(days[0], -1));
  }
  return days;
}

/** Maps a playlist position to wall-clock time. The native players' own mapping is wrong after a gap. */
export function getTimeAtPosition(spans: PlaybackSpan[], positionSeconds: number): number {
  const span = spans.filter(item => item.positionSeconds <= positionSeconds).at(-1) ?? spans[0];
  const offsetSeconds = Math.min(positionSeconds - span.positionSeconds, span.durationSeconds);
  return Date.parse(span.startedAt) + offsetSeconds * SECOND_MS;
}

export function getPlaylistRange(spans: PlaybackSpan[]): TimeRange {
  return { startMs: getTimeAtPosition(spans, 0), endMs: getTimeAtPosition(spans, Infinity) };
}

/** Maps a time to a playlist position. A time inside a gap maps to the footage after the gap. */
export function getPositionAtTime(spans: PlaybackSpan[], timeMs: number): number {
  const span = spans.filter(item => Date.parse(item.startedAt) <= timeMs).at(-1);
  if (!span) {
    return 0;
  }
  const offsetSeconds = (timeMs - Date.parse(span.startedAt)) / SECOND_MS;
  return span.positionSeconds + Math.min(offsetSeconds, span.durationSeconds);
}
