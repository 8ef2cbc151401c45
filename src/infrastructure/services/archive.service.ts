import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { ArchiveDayResponse } from '../../domain/api';
import { MINUTE_MS, type TimeRange } from '../../domain/time';

export function createArchiveDayQuery(api: ApiClient, intercomId: string, date: string) {
  return queryOptions({
    queryKey: ['archive', intercomId, date],
    queryFn: () =>
      api.request('get', '/intercoms/{intercom_id}/archive', { path: { intercom_id: intercomId }, query: { date } }),
    // Today's ranges grow, and the addresses' tokens expire.
    refetchInterval: MINUTE_MS,
    gcTime: 10 * MINUTE_MS,
    meta: { isMemoryOnly: true },
  });
}

export function fetchPlayback(api: ApiClient, intercomId: string, timeMs: number) {
  return api.request('get', '/intercoms/{intercom_id}/archive/playback', {
    path: { intercom_id: intercomId },
    query: { at: new Date(timeMs).toISOString() },
  });
}

export function getThumbnailUrl(day: ArchiveDayResponse, timeMs: number): string {
  return `${day.thumbnailUrl}?at=${Math.round(timeMs)}`;
}

export function getClipUrl(day: ArchiveDayResponse, { startMs, endMs }: TimeRange): string {
  return `${day.clipUrl}?start=${Math.round(startMs)}&end=${Math.round(endMs)}`;
}
