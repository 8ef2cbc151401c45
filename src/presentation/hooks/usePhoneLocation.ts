import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { GeoPoint } from '../../domain/geo';
import { SECOND_MS } from '../../domain/time';
import { useRuntime } from '../providers/RuntimeContext';

const POSITION_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/** `unavailable` means that the permission is granted but the phone gave no position. */
type LocationProblem = 'denied' | 'blocked' | 'unavailable';

export interface PhoneLocation {
  position: GeoPoint | null;
  problem: LocationProblem | null;
  /** Asks for the permission, opens the system settings or tries again, whichever `problem` calls for. */
  resolveProblem(): void;
  /** Resolves to whether the permission was granted. */
  requestPermission(): Promise<boolean>;
}

/** Never prompts by itself. The position is kept in memory only, and is sent nowhere. */
export function usePhoneLocation(): PhoneLocation {
  const { permissions, city } = useRuntime().adapters;
  const permissionQuery = useQuery({
    queryKey: ['location-permission'],
    queryFn: () => permissions.checkPermission('location'),
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
  const permissionRequest = useMutation({
    mutationFn: () => permissions.requestPermission('location'),
    onSuccess: () => permissionQuery.refetch(),
  });
  const permission = permissionQuery.data;
  const positionQuery = useQuery({
    queryKey: ['phone-position'],
    queryFn: () => city.getCurrentPosition(),
    enabled: permission === 'granted',
    refetchInterval: useIsFocused() && POSITION_REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  function findProblem(): LocationProblem | null {
    if (permission === 'granted') {
      return positionQuery.isError ? 'unavailable' : null;
    }
    // Android reports `blocked` only in answer to a request, never to a check.
    return permissionRequest.data === 'blocked' ? 'blocked' : (permission ?? null);
  }

  const problem = findProblem();
  const actionByProblem = {
    denied: () => permissionRequest.mutate(),
    blocked: () => permissions.openAppSettings(),
    unavailable: () => positionQuery.refetch(),
  };
  return {
    position: problem ? null : (positionQuery.data ?? null),
    problem,
    resolveProblem: () => problem && actionByProblem[problem](),
    requestPermission: async () => (await permissionRequest.mutateAsync()) === 'granted',
  };
}
