import { createStore } from 'zustand';
import { ListenerSet } from '../../src/domain/listeners';
import type { CallNotification, NotificationPress } from '../../src/infrastructure/adapters/pushAdapters';

interface PhoneState {
  isLocked: boolean;
  callNotification: CallNotification | null;
  /** The call notification's full-screen intent has opened the app. */
  isOpenedByNotification: boolean;
  canShowOverLockScreen: boolean;
}

/** The operating system's side of a call. With `?locked` in the address, the app starts in the background. */
export const phoneStore = createStore<PhoneState>(() => ({
  isLocked: new URLSearchParams(location.search).has('locked'),
  callNotification: null,
  isOpenedByNotification: false,
  canShowOverLockScreen: false,
}));

export const notificationPresses = new ListenerSet<NotificationPress>();

export function isLockScreenShown(state: PhoneState): boolean {
  return state.isLocked && !(state.isOpenedByNotification && state.canShowOverLockScreen);
}

/** Reports the page as hidden under the lock screen. react-native-web derives `AppState` from its visibility. */
export function overridePageVisibility(): void {
  Object.defineProperty(document, 'visibilityState', {
    get: () => (document.hidden || isLockScreenShown(phoneStore.getState()) ? 'hidden' : 'visible'),
  });
  phoneStore.subscribe((state, previousState) => {
    if (isLockScreenShown(state) !== isLockScreenShown(previousState)) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
