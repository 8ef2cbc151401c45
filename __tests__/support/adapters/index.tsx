import { View } from 'react-native';
import { ListenerSet } from '../../../src/domain/listeners';
import { FakeWebSocketServer } from '../fakeWebSocketServer';
import { createFakeCallAdapters } from './call';
import { createFakePushAdapters } from './push';
import { createFakePaymentAdapters } from './payment';
import { createFakeCityAdapters } from './city';
import { createFakeSupportAdapters } from './support';

export function createFakeStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

export function createFakeAdapters(apiUrl: string) {
  const keychain = createFakeStorage();
  const networkChanges = new ListenerSet<boolean>();
  const webSocketServer = new FakeWebSocketServer();
  return {
    apiUrl,
    deviceName: 'Test phone',
    deviceLanguage: 'en',
    storage: createFakeStorage(),
    tokenStorage: {
      loadToken: () => keychain.getItem('token'),
      saveToken: token => keychain.setItem('token', token),
      deleteToken: () => keychain.removeItem('token'),
    },
    network: { subscribe: networkChanges.subscribe, setConnected: isConnected => networkChanges.emit(isConnected) },
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openAppSettings: jest.fn(),
    },
    share: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}), copyText: jest.fn() },
    webSocketServer,
    createWebSocket: webSocketServer.createWebSocket,
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    DateWheel: props => <View testID="date-wheel" {...props} />,
    VideoSurface: props => <View testID="video-surface" {...props} ref={undefined} />,
    call: createFakeCallAdapters(),
    push: createFakePushAdapters(),
    support: createFakeSupportAdapters(),
    city: createFakeCityAdapters(),
    payment: createFakePaymentAdapters(),
  };
}
