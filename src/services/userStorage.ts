import type { KeyValueStorage } from './AppServices';

const USER_KEY_PREFIX = 'user:';

export type UserStorage = ReturnType<typeof createUserStorage>;

/** JSON values of one user, such as drafts and filters. Signing out deletes them. */
export function createUserStorage(storage: KeyValueStorage, userId: string) {
  const prefix = `${USER_KEY_PREFIX}${userId}:`;
  return {
    async read<Value>(key: string): Promise<Value | null> {
      const json = await storage.getItem(prefix + key);
      return json === null ? null : JSON.parse(json);
    },
    write(key: string, value: unknown): Promise<void> {
      return storage.setItem(prefix + key, JSON.stringify(value));
    },
    remove(key: string): Promise<void> {
      return storage.removeItem(prefix + key);
    },
    async listKeys(keyPrefix: string): Promise<string[]> {
      const keys = await storage.getAllKeys();
      return keys
        .filter(key => key.startsWith(prefix + keyPrefix))
        .map(key => key.slice(prefix.length));
    },
  };
}

export async function clearUserStorage(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  const userKeys = keys.filter(key => key.startsWith(USER_KEY_PREFIX));
  await Promise.all(userKeys.map(key => storage.removeItem(key)));
}
