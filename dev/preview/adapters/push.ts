import type {
  LockScreenAdapter,
  NotificationAdapter,
  PushAdapters,
  RingSettingName,
  RingSettingsAdapter,
} from '../../../src/infrastructure/adapters/pushAdapters';
import { createWebSocketPushService } from '../../../src/infrastructure/services/push.service';
import { notificationPresses, phoneStore } from '../phoneState';

// Acts as a ready Android phone, unless the address has `?platform=ios` or `?disabled=notifications,fullScreen,battery`.
const parameters = new URLSearchParams(location.search);
const canRingInBackground = parameters.get('platform') !== 'ios';
const names: RingSettingName[] = canRingInBackground ? ['notifications', 'fullScreen', 'battery'] : ['notifications'];
const disabledNames = new Set(parameters.get('disabled')?.split(','));

function isSettingEnabled(name: RingSettingName): boolean {
  return names.includes(name) && !disabledNames.has(name);
}

const ringSettings: RingSettingsAdapter = {
  canRingInBackground,
  checkSettings: async () => names.map(name => ({ name, isEnabled: isSettingEnabled(name) })),
  async requestSetting(name) {
    disabledNames.delete(name);
  },
  requestInitialSettings: async () => disabledNames.clear(),
};

const hideCall = () => phoneStore.setState({ callNotification: null });

// The preview has no notification shade or background service.
const notifications: NotificationAdapter = {
  createChannels() {},
  showCall(callNotification) {
    if (isSettingEnabled('notifications')) {
      phoneStore.setState({ callNotification, isOpenedByNotification: isSettingEnabled('fullScreen') });
    }
  },
  hideCall,
  showMessage: ({ title, body }) => console.info(`A phone shows a notification here: ${title}: ${body}`),
  startConnectionService() {},
  clearAll: hideCall,
  subscribeToPresses: notificationPresses.subscribe,
};

const lockScreen: LockScreenAdapter = {
  showApp: () => phoneStore.setState({ canShowOverLockScreen: true }),
  hideApp: async () => phoneStore.setState({ canShowOverLockScreen: false, isOpenedByNotification: false }),
};

export const previewPushAdapters: PushAdapters = {
  notifications,
  lockScreen,
  ringSettings,
  createPushService: createWebSocketPushService,
};
