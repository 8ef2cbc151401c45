import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the screen is on top and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
  return isFocused && !isInBackground;
}
