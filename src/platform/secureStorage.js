import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'sg.kosong.app.install';
const ACCOUNT = 'install';

export const secureStorage = {
  async read() {
    const item = await getGenericPassword({ service: SERVICE });
    return item ? item.password : null;
  },

  async write(text) {
    const result = await setGenericPassword(ACCOUNT, text, {
      service: SERVICE,
      // Background fetch reads the item while the phone is locked. No backup contains it.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item for service ${SERVICE}`);
    }
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
