import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../providers/RuntimeContext';
import type { RootRoutes } from './routes';

type RootNavigation = NavigationContainerRef<RootRoutes>;

function moveCallRouteToTop(navigation: RootNavigation): void {
  const state = navigation.getRootState();
  const callRoute = state?.routes.find(route => route.name === 'Call');
  if (!state?.routeNames.includes('Call') || state.routes[state.index] === callRoute) {
    return;
  }
  Keyboard.dismiss();
  const routes = [...state.routes.filter(route => route !== callRoute), callRoute ?? { name: 'Call', key: 'Call' }];
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

function removeCallRoute(navigation: RootNavigation): void {
  const state = navigation.getRootState();
  const callRoute = state?.routes.find(route => route.name === 'Call');
  if (state && callRoute) {
    // An app that the call itself opened has no screen under it.
    const action = state.routes.length > 1 ? StackActions.pop() : StackActions.replace('Tabs');
    navigation.dispatch({ ...action, source: callRoute.key, target: state.key });
  }
}

/** Keeps the call screen on top during a call, even if a screen under it navigates, as a confirmed payment does. */
export function useCallNavigation(navigation: RootNavigation, isNavigationReady: boolean): void {
  const isShown = useStore(useRuntime().callScreen.store, state => state.isShown);

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    if (!isShown) {
      removeCallRoute(navigation);
      return;
    }
    moveCallRouteToTop(navigation);
    return navigation.addListener('state', () => moveCallRouteToTop(navigation));
  }, [isShown, isNavigationReady, navigation]);
}
