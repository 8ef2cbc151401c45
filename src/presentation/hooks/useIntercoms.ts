import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { IntercomResponse } from '../../domain/api';
import { getDayRange, SECOND_MS } from '../../domain/time';
import { createDayVisitsQuery, createIntercomsQuery } from '../../infrastructure/services/intercom.service';
import { useRuntime } from '../providers/RuntimeContext';

const SNAPSHOT_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Each response names a newer snapshot, so refetching keeps the visible screen's pictures current. */
export function useSnapshotRefetchInterval(): number | false {
  return useIsFocused() && SNAPSHOT_REFRESH_INTERVAL_MS;
}

export function useIntercomsQuery() {
  return useQuery({ ...createIntercomsQuery(useRuntime().api), refetchInterval: useSnapshotRefetchInterval() });
}

export function useDayVisitsQuery(intercom: IntercomResponse, day: string) {
  return useQuery(createDayVisitsQuery(useRuntime().api, intercom.id, getDayRange(day, intercom.address.timeZone)));
}
