import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isAppInBackground, subscribeToAppState } from '../../infrastructure/services/appState.service';

/** True while the screen is on top and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  return isFocused && !isInBackground;
}
