import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';

export function createHomeQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['home'],
    queryFn: () => api.request('get', '/home'),
    meta: {
      refetchOn: [
        'events_changed',
        'intercoms_changed',
        'billing_changed',
        'internet_changed',
        'network_changed',
        'sockets_changed',
      ],
    },
  });
}
