import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../appAdapters';

const service = 'city.kalitka.app.session';

export const keychainTokenStorage: TokenStorage = {
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    // A call arrives while the phone is locked, so reading the token must not need the user.
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
