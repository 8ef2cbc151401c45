import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

const queueStore = createStore<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Returns whether the caller may show its modal. iOS never presents one that mounts while another is shown. */
export function useModalQueue(isRequested: boolean): boolean {
  const modalId = useId();
  const isFirst = useStore(queueStore, ({ modalIds }) => modalIds[0] === modalId);

  useEffect(() => {
    if (isRequested) {
      queueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
      return () => queueStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter(id => id !== modalId) }));
    }
  }, [isRequested, modalId]);

  return isRequested && isFirst;
}
