import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/services/AppServices';

export const SECURE_STORAGE_KEY = 'secureStorage';
const KEY_PREFIX = 'storage:';

/** A plain object in Jest, and the tab's `sessionStorage` in the preview. */
export type StorageEntries = Record<string, string | undefined>;

export function createFakeSecureStorage(
  entries: StorageEntries,
): SecureStorage {
  return {
    read: async () => entries[SECURE_STORAGE_KEY] ?? null,
    write: async value => {
      entries[SECURE_STORAGE_KEY] = value;
    },
    clear: async () => {
      delete entries[SECURE_STORAGE_KEY];
    },
  };
}

export function createFakeStorage(entries: StorageEntries): KeyValueStorage {
  return {
    getItem: async key => entries[KEY_PREFIX + key] ?? null,
    setItem: async (key, value) => {
      entries[KEY_PREFIX + key] = value;
    },
    removeItem: async key => {
      delete entries[KEY_PREFIX + key];
    },
    getAllKeys: async () =>
      Object.keys(entries)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
  };
}
