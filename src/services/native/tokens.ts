import type * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../types';

const service = 'app.longwick.session';

export function createKeychainTokens(keychain: typeof Keychain): TokenStore {
  const { ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain;
  /** As when Android loses its key. No retry helps, so the user is asked to sign in again. */
  const lostForGood = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

  return {
    read: () =>
      keychain.getGenericPassword({ service }).then(
        found => (found ? found.password : null),
        error =>
          lostForGood.includes(error.code) ? null : Promise.reject(error),
      ),

    async save(token) {
      const saved = await keychain.setGenericPassword('session', token, {
        service,
        // Readable when iOS launches the app behind the lock screen, and never restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain refused the token');
      }
    },

    async clear() {
      await keychain.resetGenericPassword({ service });
    },
  };
}
