import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { ChatMessageResponse } from '../../domain/api';

export function createChatQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['chat'],
    queryFn: () => api.request('get', '/chat'),
    meta: { refetchOn: ['chat_message', 'chat_changed'] },
  });
}

/** Newest first. A refetch reads every loaded page again from the newest, so it leaves no gap and no overlap. */
export function createChatMessagesQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ['chat', 'messages'],
    queryFn: ({ pageParam }) => api.request('get', '/chat/messages', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { refetchOn: ['chat_changed'] },
  });
}

/** Adds a message from `/ws` to the cached history, or has the history read again if it is not the next one. */
export function receiveChatMessage(api: ApiClient, queryClient: QueryClient, message: ChatMessageResponse): void {
  const { queryKey } = createChatMessagesQuery(api);
  const state = queryClient.getQueryState(queryKey);
  const history = state?.data;
  const newestSequence = history?.pages[0].items[0]?.sequence ?? 0;
  // A response that is on its way may lack the message, and would replace the cache.
  if (!history || state.fetchStatus !== 'idle' || state.isInvalidated || message.sequence !== newestSequence + 1) {
    queryClient.invalidateQueries({ queryKey });
    return;
  }
  const [firstPage, ...olderPages] = history.pages;
  const pages = [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages];
  queryClient.setQueryData(queryKey, { ...history, pages });
}

export function requestHandover(api: ApiClient) {
  return api.request('post', '/chat/handover');
}

export function markAnswerAsUnhelpful(api: ApiClient, messageId: string) {
  return api.request('post', '/chat/messages/{message_id}/unhelpful', { path: { message_id: messageId } });
}

export function saveReadPosition(api: ApiClient, sequence: number) {
  return api.request('put', '/chat/read', { body: { sequence } });
}
