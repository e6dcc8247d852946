import type { UserStorage } from '../../services/userStorage';
import { hasUnsavedEdits, type Draft } from './draft';

const KEY_PREFIX = 'draft:';

export async function readDrafts(storage: UserStorage): Promise<Draft[]> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const drafts = await Promise.all(keys.map(key => storage.read<Draft>(key)));
  return drafts.filter(draft => draft !== null);
}

export async function hasStoredDrafts(storage: UserStorage): Promise<boolean> {
  return (await storage.listKeys(KEY_PREFIX)).length > 0;
}

/** Stores a draft with unsaved edits, and removes any other. */
export function writeDraft(
  storage: UserStorage,
  id: string,
  draft: Draft | undefined,
): Promise<void> {
  const key = KEY_PREFIX + id;
  return draft && hasUnsavedEdits(draft)
    ? storage.write(key, {
        ...draft,
        conflict: undefined,
        saveError: undefined,
      })
    : storage.remove(key);
}
