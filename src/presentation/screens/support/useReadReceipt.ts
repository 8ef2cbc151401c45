import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createChatQuery, saveReadPosition } from '../../../infrastructure/services/chat.service';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../providers/RuntimeContext';

/** Marks the messages up to `newestSequence` as read while the chat is on screen. */
export function useReadReceipt(newestSequence: number | undefined): void {
  const { api } = useRuntime();
  const chatQuery = useQuery(createChatQuery(api));
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const hasUnreadMessages = Boolean(chatQuery.data?.unreadCount);
  const { mutate } = useMutation({
    mutationFn: (sequence: number) => saveReadPosition(api, sequence),
    onSuccess: () => chatQuery.refetch(),
    // The resident did not ask for this request, and a failure only leaves the badge until the next visit.
    onError: undefined,
  });

  useEffect(() => {
    if (isVisible && isOnline && hasUnreadMessages && newestSequence) {
      mutate(newestSequence);
    }
  }, [hasUnreadMessages, isOnline, isVisible, mutate, newestSequence]);
}
