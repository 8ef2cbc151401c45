import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../providers/RuntimeContext';
import type { RootRoutes } from './routes';

/** Shows the call screen for exactly as long as the call engine has a call. */
export function useCallNavigation(navigation: NavigationContainerRef<RootRoutes>, isNavigationReady: boolean): void {
  const hasCall = useStore(useRuntime().callEngine.store, state => state.call !== null);

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    const state = navigation.getRootState();
    const callRoute = state?.routes.find(route => route.name === 'Call');
    if (hasCall && !callRoute) {
      Keyboard.dismiss();
      navigation.navigate('Call');
    } else if (!hasCall && callRoute) {
      navigation.dispatch({ ...StackActions.pop(), source: callRoute.key, target: state?.key });
    }
  }, [hasCall, isNavigationReady, navigation]);
}
