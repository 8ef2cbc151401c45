import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';

export function createUserQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['me'], queryFn: () => api.request('get', '/me') });
}

export function selectAccount(api: ApiClient, accountId: string) {
  return api.request('put', '/me/account', { body: { accountId } });
}
