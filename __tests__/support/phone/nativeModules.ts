// Import this module before any phone adapter.
import { Image, NativeModules } from 'react-native';

function createNativeModule(...methodNames: string[]) {
  return Object.fromEntries(methodNames.map(name => [name, jest.fn(async () => null)]));
}

// Only the native halves of these three are mocked, so Notifee's own validation runs on every notification.
NativeModules.NotifeeApiModule = createNativeModule(
  'addListener',
  'removeListeners',
  'createChannels',
  'getChannel',
  'displayNotification',
  'cancelAllNotificationsWithIds',
  'cancelDisplayedNotification',
  'cancelDisplayedNotifications',
  'getInitialNotification',
  'isBatteryOptimizationEnabled',
  'openNotificationSettings',
  'stopForegroundService',
);
NativeModules.InCallManager = createNativeModule(
  'start',
  'stop',
  'startRingtone',
  'stopRingtone',
  'setForceSpeakerphoneOn',
);
NativeModules.Ringing = createNativeModule(
  'showOverLockScreen',
  'hideFromLockScreen',
  'setWakeLockHeld',
  'requestBatteryExemption',
);

export const { NotifeeApiModule: notifeeModule, InCallManager: audioModule, Ringing: ringingModule } = NativeModules;

/** The notifications that the system shows, by id. */
export const shownNotifications = new Map();

notifeeModule.ANDROID_API_LEVEL = 35;
notifeeModule.displayNotification.mockImplementation(async content => shownNotifications.set(content.id, content));
notifeeModule.cancelAllNotificationsWithIds.mockImplementation(async ([id]) => shownNotifications.delete(id));
notifeeModule.cancelDisplayedNotification.mockImplementation(async id => shownNotifications.delete(id));
notifeeModule.cancelDisplayedNotifications.mockImplementation(async () => shownNotifications.clear());
Image.prefetch = jest.fn(async () => true);

beforeEach(() => {
  jest.clearAllMocks();
  shownNotifications.clear();
});

// With the keychain's mock below, this is the storage of a phone that is signed in.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const storage = require('../adapters').createFakeStorage();
    storage.items.set(
      require('../../../src/infrastructure/adapters/phone/tokenStorage').TOKEN_MARKER_STORAGE_KEY,
      'true',
    );
    return storage;
  },
}));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async () => ({ password: 'session-token' })),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webrtc', () => require('./webrtcMock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-wifi-reborn', () => ({}));
