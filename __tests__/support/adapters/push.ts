import { ListenerSet } from '../../../src/domain/listeners';
import { createWebSocketPushService } from '../../../src/infrastructure/services/push.service';

export function createFakePushAdapters() {
  const presses = new ListenerSet();
  const disabledNames = new Set<string>();
  return {
    createPushService: createWebSocketPushService,
    notifications: {
      presses,
      createChannels: jest.fn(),
      showCall: jest.fn(),
      hideCall: jest.fn(),
      showMessage: jest.fn(),
      startConnectionService: jest.fn(),
      clearAll: jest.fn(),
      subscribeToPresses: presses.subscribe,
    },
    lockScreen: { showApp: jest.fn(), hideApp: jest.fn(async () => {}) },
    ringSettings: {
      disabledNames,
      canRingInBackground: true,
      checkSettings: async () =>
        ['notifications', 'fullScreen', 'battery'].map(name => ({ name, isEnabled: !disabledNames.has(name) })),
      requestSetting: jest.fn(async name => disabledNames.delete(name)),
      requestInitialSettings: jest.fn(async () => disabledNames.clear()),
    },
  };
}
