import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { CreateGuestPassRequest } from '../../domain/api';

export function createGuestPassesQuery(api: ApiClient, intercomId: string) {
  return queryOptions({
    queryKey: ['guest-passes', intercomId],
    queryFn: () => api.request('get', '/intercoms/{intercom_id}/guest-passes', { path: { intercom_id: intercomId } }),
    meta: { refetchOn: ['guest_passes_changed', 'household_changed'] },
  });
}

export function createGuestPass(api: ApiClient, intercomId: string, body: CreateGuestPassRequest) {
  return api.request('post', '/intercoms/{intercom_id}/guest-passes', { path: { intercom_id: intercomId }, body });
}

export function revokeGuestPass(api: ApiClient, passId: string) {
  return api.request('delete', '/guest-passes/{pass_id}', { path: { pass_id: passId } });
}
