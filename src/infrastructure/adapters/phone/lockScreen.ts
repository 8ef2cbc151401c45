import { Platform } from 'react-native';
import { waitForAppState } from '../../services/appState.service';
import type { LockScreenAdapter } from '../pushAdapters';
import { ringingModule } from './ringingModule';

/** iOS never shows an app over the lock screen. */
export const phoneLockScreen: LockScreenAdapter = {
  showApp() {
    if (Platform.OS === 'android') {
      ringingModule.showOverLockScreen();
    }
  },
  async hideApp() {
    if (Platform.OS === 'android' && (await ringingModule.hideFromLockScreen())) {
      await waitForAppState('background');
    }
  },
};
