import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { createIdempotencyKey, type ApiClient } from '../../data/apiClient';
import { hasErrorCode, RequestError } from '../../data/requestError';
import type { ServerClock } from '../../data/serverClock';
import type { EventFilter } from '../../domain/api';
import { MINUTE_MS, type TimeRange } from '../../domain/time';
import { groupEventsIntoVisits } from '../../domain/visits';

const DOOR_OPEN_TIMEOUT_MS = 5000;
const MAX_EVENTS_PER_DAY = 500;

export function createIntercomsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['intercoms'],
    queryFn: () => api.request('get', '/intercoms'),
    meta: { refetchOn: ['intercoms_changed'] },
  });
}

export function createEventsQuery(api: ApiClient, filter: EventFilter) {
  return infiniteQueryOptions({
    queryKey: ['events', filter],
    queryFn: ({ pageParam }) => api.request('get', '/events', { query: { filter, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => groupEventsIntoVisits(data.pages.flatMap(page => page.items)),
    meta: { refetchOn: ['events_changed'] },
  });
}

export function createDayVisitsQuery(api: ApiClient, intercomId: string, day: TimeRange) {
  const since = new Date(day.startMs).toISOString();
  const until = new Date(day.endMs).toISOString();
  return queryOptions({
    queryKey: ['day-events', intercomId, since],
    queryFn: () => api.request('get', '/events', { query: { intercomId, since, until, limit: MAX_EVENTS_PER_DAY } }),
    select: page => groupEventsIntoVisits(page.items),
    gcTime: 10 * MINUTE_MS,
    meta: { refetchOn: ['events_changed'], isMemoryOnly: true },
  });
}

export async function openDoor(api: ApiClient, clock: ServerClock, intercomId: string): Promise<void> {
  try {
    await api.request('post', '/intercoms/{intercom_id}/open', {
      path: { intercom_id: intercomId },
      body: { expiresAt: new Date(clock.now() + DOOR_OPEN_TIMEOUT_MS).toISOString() },
      idempotencyKey: createIdempotencyKey(),
      timeoutMs: DOOR_OPEN_TIMEOUT_MS,
    });
  } catch (error) {
    throw hasErrorCode(error, 'request_timeout')
      ? new RequestError('panel_timeout', `no response within timeoutMs=${DOOR_OPEN_TIMEOUT_MS}`)
      : error;
  }
}
