import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import { refetchAfterEvent } from '../../data/queryCache';
import type { RuleDraft } from '../../domain/schedule';
import { createHomeQuery } from './home.service';

export function createScheduleQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['schedule'],
    async queryFn() {
      const [schedule, internet] = await Promise.all([
        api.request('get', '/schedule'),
        api.request('get', '/internet'),
      ]);
      return { schedule, internet };
    },
    meta: { refetchOn: ['internet_changed'] },
  });
}

export function createNetworkStatusQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['network'],
    queryFn: () => api.request('get', '/network'),
    meta: { refetchOn: ['network_changed', 'internet_changed'] },
  });
}

export async function restartNetworkCheck(api: ApiClient, queryClient: QueryClient): Promise<void> {
  const status = await api.request('post', '/network/check');
  // A check takes seconds, in which the user may have switched to another address.
  queryClient.setQueryData(createNetworkStatusQuery(api).queryKey, cached =>
    cached?.accountId === status.accountId ? status : cached,
  );
}

/** Applies `changeRules` to the cached schedule and saves it, unless another phone has changed it since. */
export async function saveRules(
  api: ApiClient,
  queryClient: QueryClient,
  changeRules: (rules: RuleDraft[]) => RuleDraft[],
): Promise<{ hasMergedRules: boolean }> {
  const query = createScheduleQuery(api);
  const { rules: currentRules, revision } = (await queryClient.ensureQueryData(query)).schedule;
  const rules = changeRules(currentRules);
  try {
    const schedule = await api.request('put', '/schedule', { body: { rules, revision } });
    queryClient.setQueryData(query.queryKey, data => data && { ...data, schedule });
    return { hasMergedRules: schedule.rules.length < rules.length };
  } finally {
    refetchAfterEvent(queryClient, 'internet_changed');
  }
}

export async function setInternetBlocked(api: ApiClient, queryClient: QueryClient, isBlocked: boolean): Promise<void> {
  const internet = await api.request('post', isBlocked ? '/internet/block' : '/internet/override');
  // The router now reconnects, so a phone on home Wi-Fi may be unable to refetch for some seconds.
  queryClient.setQueryData(createScheduleQuery(api).queryKey, data => data && { ...data, internet });
  queryClient.setQueryData(createHomeQuery(api).queryKey, home => home && { ...home, internet });
}
