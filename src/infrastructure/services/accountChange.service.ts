import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { Unsubscribe } from '../../domain/listeners';
import { createUserQuery } from './user.service';

/** Drops the data of an account that is no longer selected. A refused refetch would leave it readable. */
export function resetQueriesOnAccountChange(queryClient: QueryClient, api: ApiClient): Unsubscribe {
  const { queryKey } = createUserQuery(api);
  const getAccountId = () => queryClient.getQueryData(queryKey)?.accountId;
  let accountId = getAccountId();

  return queryClient.getQueryCache().subscribe(() => {
    const previousAccountId = accountId;
    accountId = getAccountId();
    // `undefined` means that the whole cache is being reset already.
    if (previousAccountId && accountId !== undefined && accountId !== previousAccountId) {
      queryClient.resetQueries({ predicate: query => !matchQuery({ queryKey, exact: true }, query) });
    }
  });
}
