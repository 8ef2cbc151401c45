import { useMemo } from 'react';
import { ChatOutbox } from '../../../infrastructure/services/chatOutbox';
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
