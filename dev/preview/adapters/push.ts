import type {
  NotificationAdapter,
  PushAdapters,
  RingSettingName,
  RingSettingsAdapter,
} from '../../../src/infrastructure/adapters/pushAdapters';
import { createWebSocketPushService } from '../../../src/infrastructure/services/push.service';

/** Acts as a ready Android phone, unless the address has `?platform=ios` or `?disabled=notifications,fullScreen,battery`. */
function createPreviewRingSettings(): RingSettingsAdapter {
  const parameters = new URLSearchParams(location.search);
  const canRingInBackground = parameters.get('platform') !== 'ios';
  const names: RingSettingName[] = canRingInBackground ? ['notifications', 'fullScreen', 'battery'] : ['notifications'];
  const disabledNames = new Set(parameters.get('disabled')?.split(','));
  return {
    canRingInBackground,
    checkSettings: async () => names.map(name => ({ name, isEnabled: !disabledNames.has(name) })),
    async requestSetting(name) {
      disabledNames.delete(name);
    },
    requestInitialSettings: async () => disabledNames.clear(),
  };
}

// The preview has no notification shade, background service or lock screen.
const notifications: NotificationAdapter = {
  createChannels() {},
  showCall() {},
  hideCall() {},
  showMessage: ({ title, body }) => console.info(`A phone shows a notification here: ${title}: ${body}`),
  startConnectionService() {},
  clearAll() {},
  subscribeToPresses: () => () => {},
};

export const previewPushAdapters: PushAdapters = {
  notifications,
  lockScreen: { showApp() {}, async hideApp() {} },
  ringSettings: createPreviewRingSettings(),
  createPushService: createWebSocketPushService,
};
