import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../../../domain/language';
import type { AppAdapters } from '../appAdapters';
import { phoneCallAdapters } from './call';
import { phoneCityAdapters } from './city';
import { createNetworkMonitor } from './network';
import { phonePaymentAdapters } from './payment';
import { phonePermissions } from './permissions';
import { PhoneDateWheel } from './PhoneDateWheel';
import { PhoneVideoSurface } from './PhoneVideoSurface';
import { createPhonePushAdapters } from './push';
import { phoneShare } from './share';
import { phoneSupportAdapters } from './support';
import { createKeychainTokenStorage } from './tokenStorage';

export function createPhoneAdapters(apiUrl: string): AppAdapters {
  const storage = createAsyncStorage('kalitka');
  return {
    apiUrl,
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    deviceLanguage: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    storage,
    tokenStorage: createKeychainTokenStorage(storage),
    network: createNetworkMonitor(apiUrl),
    permissions: phonePermissions,
    share: phoneShare,
    createWebSocket: url => new WebSocket(url),
    playHaptic: kind => trigger(kind === 'success' ? 'notificationSuccess' : 'notificationError'),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    DateWheel: PhoneDateWheel,
    VideoSurface: PhoneVideoSurface,
    call: phoneCallAdapters,
    push: createPhonePushAdapters(),
    support: phoneSupportAdapters,
    city: phoneCityAdapters,
    payment: phonePaymentAdapters,
  };
}
