import { QueryObserver, queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { SocketResponse } from '../../domain/api';

const SOCKET_CONFIRMATION_TIMEOUT_MS = 10_000;
/** A timer that fires later than this was paused, together with the app. */
const MAX_TIMER_DELAY_MS = 1000;

export interface SocketCommand {
  socketIds: string[];
  powered: boolean;
}

export function createSocketsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['sockets'],
    queryFn: () => api.request('get', '/sockets'),
    meta: { refetchOn: ['sockets_changed', 'billing_changed'] },
  });
}

export async function switchSocket(api: ApiClient, socketId: string, powered: boolean): Promise<SocketCommand> {
  await api.request('post', '/sockets/{socket_id}', { path: { socket_id: socketId }, body: { powered } });
  return { socketIds: [socketId], powered };
}

export async function powerOffSockets(api: ApiClient): Promise<SocketCommand> {
  const sockets = await api.request('post', '/sockets/power-off');
  return {
    socketIds: sockets.filter(socket => socket.pendingPowered !== null).map(socket => socket.id),
    powered: false,
  };
}

export async function renameSocket(
  api: ApiClient,
  queryClient: QueryClient,
  socketId: string,
  name: string,
): Promise<void> {
  await api.request('patch', '/sockets/{socket_id}', { path: { socket_id: socketId }, body: { name } });
  await queryClient.invalidateQueries(createSocketsQuery(api));
}

/**
 * Returns the sockets that did not confirm `command` in time, and reverts them in the cache.
 * The phone keeps its own timeout, because the server's event may never reach it.
 */
export async function waitForConfirmation(
  api: ApiClient,
  queryClient: QueryClient,
  command: SocketCommand,
): Promise<SocketResponse[]> {
  const query = createSocketsQuery(api);
  const isCommanded = (socket: SocketResponse) => command.socketIds.includes(socket.id);
  const hasAnswered = (socket: SocketResponse) => socket.pendingPowered === null && !socket.commandTimedOut;

  // The observer keeps the query refetching after its screen has closed.
  const observer = new QueryObserver(queryClient, query);
  const isConfirmed = await new Promise<boolean>(resolve => {
    const deadlineMs = Date.now() + SOCKET_CONFIRMATION_TIMEOUT_MS;
    const timer = setTimeout(async () => {
      if (Date.now() - deadlineMs > MAX_TIMER_DELAY_MS) {
        // A suspended app has received no events, so the device may have confirmed.
        await observer.refetch();
      }
      resolve(false);
    }, SOCKET_CONFIRMATION_TIMEOUT_MS);
    observer.subscribe(({ data, isSuccess, isFetchedAfterMount }) => {
      if (isSuccess && isFetchedAfterMount && data.filter(isCommanded).every(hasAnswered)) {
        clearTimeout(timer);
        resolve(true);
      }
    });
    observer.refetch();
  });
  observer.destroy();
  if (isConfirmed) {
    return [];
  }

  const isUnconfirmed = (socket: SocketResponse) =>
    isCommanded(socket) && !(hasAnswered(socket) && socket.powered === command.powered);
  const sockets = queryClient.setQueryData(query.queryKey, cachedSockets =>
    cachedSockets?.map(socket =>
      isUnconfirmed(socket) ? { ...socket, pendingPowered: null, commandTimedOut: true } : socket,
    ),
  );
  return sockets?.filter(isUnconfirmed) ?? [];
}
