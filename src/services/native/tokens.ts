import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../types';

const service = 'app.longwick.session';

export const keychainTokens: TokenStore = {
  async read() {
    const found = await getGenericPassword({ service });
    return found ? found.password : null;
  },

  async save(token) {
    const saved = await setGenericPassword('session', token, {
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
    await resetGenericPassword({ service });
  },
};
