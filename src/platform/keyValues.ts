import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../ports/Device';

export const phoneSettings: KeyValueStore = createAsyncStorage('settings');

export const phoneKeychain: KeyValueStore = {
  async getItem(key) {
    const found = await getGenericPassword({ service: key });
    return found ? found.password : null;
  },

  async setItem(key, value) {
    const saved = await setGenericPassword(key, value, {
      service: key,
      // Never in a backup, but readable by a download behind the lock screen.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });

    if (!saved) {
      throw new Error('The keychain refused the secret');
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
