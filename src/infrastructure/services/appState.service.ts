import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../../domain/listeners';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function subscribeToAppState(listener: (state: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export async function waitForAppState(expectedState: 'active' | 'background'): Promise<void> {
  if (AppState.currentState === expectedState) {
    return;
  }
  await new Promise<void>(resolve => {
    const unsubscribe = subscribeToAppState(state => {
      if (state === expectedState) {
        unsubscribe();
        resolve();
      }
    });
  });
}
