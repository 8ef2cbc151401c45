import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import type { RealtimeEventType } from '../domain/api';
import type { Unsubscribe } from '../domain/listeners';
import { SECOND_MS } from '../domain/time';
import type { KeyValueStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The `/ws` events after which the query is read again. */
      refetchOn?: RealtimeEventType[];
      /** Keeps secrets and short-lived data off the disk. */
      isMemoryOnly?: boolean;
    };
  }
}

export function createQueryClient(onMutationError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 5 * SECOND_MS, gcTime: Infinity },
      // By default a mutation waits for a connection, which would open a door minutes after the tap.
      mutations: { networkMode: 'always', retry: false, gcTime: 0, onError: onMutationError },
    },
  });
}

/** Restores the cache, then saves each change until unsubscribed. An app update discards the saved cache. */
export async function persistQueries(queryClient: QueryClient, storage: KeyValueStorage): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'query-cache' }),
    buster: version,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query whose latest refetch failed, which is exactly the offline case.
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isMemoryOnly,
      shouldDehydrateMutation: () => false,
    },
  });
  await restoration;
  return unsubscribe;
}

export function refetchAfterEvent(queryClient: QueryClient, eventType: RealtimeEventType): void {
  queryClient.invalidateQueries({
    predicate: query => eventType === 'access_changed' || Boolean(query.meta?.refetchOn?.includes(eventType)),
  });
}
