import type { AppAdapters } from '../../../src/infrastructure/adapters/appAdapters';
import { previewCallAdapters } from './call';
import { createPreviewWebSocket, previewNetwork } from './network';
import { previewPermissions } from './permissions';
import { PreviewDateWheel } from './PreviewDateWheel';
import { PreviewVideoSurface } from './PreviewVideoSurface';
import { previewPushAdapters } from './push';
import { previewShare } from './share';
import { previewPaymentAdapters } from './payment';
import { previewCityAdapters } from './city';
import { previewSupportAdapters } from './support';

const TOKEN_STORAGE_KEY = 'session-token';

export function createPreviewAdapters(apiUrl: string): AppAdapters {
  return {
    apiUrl,
    deviceName: 'Browser preview',
    deviceLanguage: navigator.language.startsWith('ru') ? 'ru' : 'en',
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    tokenStorage: {
      loadToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
      saveToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    },
    network: previewNetwork,
    permissions: previewPermissions,
    share: previewShare,
    createWebSocket: createPreviewWebSocket,
    playHaptic: () => {},
    hideSplashScreen: () => {},
    DateWheel: PreviewDateWheel,
    VideoSurface: PreviewVideoSurface,
    call: previewCallAdapters,
    push: previewPushAdapters,
    support: previewSupportAdapters,
    city: previewCityAdapters,
    payment: previewPaymentAdapters,
  };
}
