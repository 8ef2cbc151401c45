import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PushMessage } from '../../domain/api';
import { EVENT_PREROLL_MS } from '../../domain/visits';
import { useRuntime } from '../providers/RuntimeContext';
import type { RootRoutes } from './routes';

function openMessageScreen(navigation: NavigationContainerRef<RootRoutes>, { kind, subjectId, at }: PushMessage): void {
  switch (kind) {
    case 'missed_call':
      return navigation.navigate('Archive', { intercomId: subjectId, startMs: Date.parse(at) - EVENT_PREROLL_MS });
    case 'agent_reply':
      return navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Support', params: { section: 'chat' } }));
    case 'order_updated':
      return navigation.navigate('Order', { orderId: subjectId });
    case 'payment_succeeded':
    case 'payment_failed':
    case 'payment_refunded':
      return navigation.navigate('Receipt', { paymentId: subjectId });
  }
}

/** Opens the screen of a pressed notification, once the navigator is ready and no call is shown. */
export function useMessageNavigation(navigation: NavigationContainerRef<RootRoutes>, isNavigationReady: boolean): void {
  const { messageNotifier, callScreen } = useRuntime();
  const pressedMessage = useStore(messageNotifier.store, state => state.pressedMessage);
  const isCallShown = useStore(callScreen.store, state => state.isShown);

  useEffect(() => {
    if (pressedMessage && isNavigationReady && !isCallShown) {
      messageNotifier.setPressedMessage(null);
      openMessageScreen(navigation, pressedMessage);
    }
  }, [isCallShown, isNavigationReady, messageNotifier, navigation, pressedMessage]);
}
