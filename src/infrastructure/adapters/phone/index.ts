import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../../../domain/language';
import type { AppAdapters } from '../appAdapters';
import { phoneCallAdapters } from './call';
import { createNetworkMonitor } from './network';
import { phonePermissions } from './permissions';
import { PhoneDateWheel } from './PhoneDateWheel';
import { PhoneVideoSurface } from './PhoneVideoSurface';
import { createPhonePushAdapters } from './push';
import { phoneShare } from './share';
import { keychainTokenStorage } from './tokenStorage';
import { phonePaymentAdapters } from './payment';
import { phoneCityAdapters } from './city';
import { phoneSupportAdapters } from './support';

export function createPhoneAdapters(apiUrl: string): AppAdapters {
  return {
    apiUrl,
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    deviceLanguage: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    storage: createAsyncStorage('kalitka'),
    tokenStorage: keychainTokenStorage,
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
