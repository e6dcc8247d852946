import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../AppServices';

const service = 'com.bellslip.app.auth';
const ACCOUNT_NAME = 'authSession';

/** iOS keeps the keychain when the app is deleted, but not this key of the app's own storage. */
const INSTALLATION_KEY = 'hasWrittenKeychain';

export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    async read() {
      const credentials = await getGenericPassword({ service });
      const isOwnEntry = (await storage.getItem(INSTALLATION_KEY)) !== null;
      return credentials && isOwnEntry ? credentials.password : null;
    },
    async write(value) {
      await setGenericPassword(ACCOUNT_NAME, value, {
        service,
        // A backup must not carry the token to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // Android's other ciphers ask for biometrics on every read.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(INSTALLATION_KEY, 'true');
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
