import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { EmailStatementRequest, ServiceResponse } from '../../domain/api';

/** `language` is part of the key because the server translates tariff names. */
export function createStatementQuery(api: ApiClient, language: string) {
  return infiniteQueryOptions({
    queryKey: ['statement', language],
    queryFn: ({ pageParam }) => api.request('get', '/statement', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages,
    meta: { refetchOn: ['billing_changed'] },
  });
}

export function createServicesQuery(api: ApiClient, language: string) {
  return queryOptions({
    queryKey: ['services', language],
    queryFn: () => api.request('get', '/services'),
    meta: { refetchOn: ['billing_changed'] },
  });
}

export function emailStatement(api: ApiClient, body: EmailStatementRequest): Promise<void> {
  return api.request('post', '/statement/email', { body });
}

/** Connects an available service at the fee that was shown, and disconnects an active one. */
export function toggleService(api: ApiClient, service: ServiceResponse): Promise<ServiceResponse> {
  return api.request('put', '/services/{service_id}', {
    path: { service_id: service.id },
    body:
      service.state === 'available'
        ? { state: 'active', expectedMonthlyFee: service.monthlyFee }
        : { state: 'available' },
  });
}
