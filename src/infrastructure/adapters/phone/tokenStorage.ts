import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../../../data/storage';
import type { TokenStorage } from '../appAdapters';

const service = 'city.kalitka.app.session';
export const TOKEN_MARKER_STORAGE_KEY = 'has-saved-token';

/** The iOS keychain outlives an uninstall and `storage` does not, so a token is valid only with a marker there. */
export function createKeychainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    async loadToken() {
      if (!(await storage.getItem(TOKEN_MARKER_STORAGE_KEY))) {
        await resetGenericPassword({ service });
        return null;
      }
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
      await storage.setItem(TOKEN_MARKER_STORAGE_KEY, 'true');
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}
