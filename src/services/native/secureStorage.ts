import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../AppServices';

const service = 'com.bellslip.app.auth';
const ACCOUNT_NAME = 'authSession';

export const secureStorage: SecureStorage = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async write(value) {
    await setGenericPassword(ACCOUNT_NAME, value, {
      service,
      // A backup must not carry the token to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android's other ciphers ask for biometrics on every read.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
