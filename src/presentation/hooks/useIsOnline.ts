import { useStore } from 'zustand';
import { useRuntime } from '../providers/RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, state => state.isOnline);
}
