import { useEffect, useMemo } from 'react';
import { ChatOutbox, OUTBOX_STORAGE_KEY } from '../../../infrastructure/services/chatOutbox';
import { showErrorToast } from '../../components/toasts';
import { useRuntime } from '../../providers/RuntimeContext';

export function useChatOutbox(userId: string): ChatOutbox {
  const { api, adapters, queryClient } = useRuntime();
  return useMemo(
    () =>
      new ChatOutbox({
        api,
        storage: adapters.storage,
        userId,
        onDelivered: () => queryClient.invalidateQueries({ queryKey: ['chat'] }),
        onFailed: showErrorToast,
      }),
    [adapters, api, queryClient, userId],
  );
}

/** Deletes the saved draft and unsent messages at sign-out. */
export function useOutboxCleanup(): void {
  const { session, adapters } = useRuntime();
  useEffect(
    () => session.store.subscribe(({ token }) => token || adapters.storage.removeItem(OUTBOX_STORAGE_KEY)),
    [adapters, session],
  );
}
