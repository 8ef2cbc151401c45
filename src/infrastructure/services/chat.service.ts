import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';

export function createChatQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['chat'],
    queryFn: () => api.request('get', '/chat'),
    meta: { refetchOn: ['chat_changed'] },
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

export function requestHandover(api: ApiClient) {
  return api.request('post', '/chat/handover');
}

export function markAnswerAsUnhelpful(api: ApiClient, messageId: string) {
  return api.request('post', '/chat/messages/{message_id}/unhelpful', { path: { message_id: messageId } });
}

export function saveReadPosition(api: ApiClient, sequence: number) {
  return api.request('put', '/chat/read', { body: { sequence } });
}
