import { useEffect, useState } from 'react';
import { useUserStorage } from '../../../hooks/contexts';
import { showErrorToast } from '../../../store/toastStore';
import type { StudentSnapshot } from '../../../utils/studentSnapshot';
import { removeStoredDrafts, type Drafts } from './drafts';

/** What a student's device remembers of a live session across restarts. */
export interface SavedWork {
  drafts: Drafts;
  /** The run whose result the student last dismissed. */
  dismissedRunId: string | null;
}

const NO_WORK: SavedWork = { drafts: {}, dismissedRunId: null };

/**
 * `work` is null until it is read. It is React state, not a query, because a
 * controlled text field needs each keystroke back synchronously.
 */
export function useSavedWork(
  sessionId: string,
  snapshot: StudentSnapshot | undefined,
) {
  const userStorage = useUserStorage();
  const [work, setWork] = useState<SavedWork | null>(null);
  const key = `answers:${sessionId}`;
  const hasEnded = snapshot?.session.state === 'ended';

  useEffect(() => {
    userStorage
      .read<SavedWork>(key)
      .catch(showErrorToast)
      .then(storedWork => setWork(storedWork ?? NO_WORK));
  }, [userStorage, key]);

  useEffect(() => {
    if (hasEnded) {
      userStorage.remove(key).catch(showErrorToast);
    } else if (work && work !== NO_WORK) {
      userStorage.write(key, work).catch(showErrorToast);
    }
  }, [userStorage, key, work, hasEnded]);

  // A draft that outlived its submission would hide a later answer from another device.
  if (work && snapshot) {
    const drafts = removeStoredDrafts(snapshot.questions, work.drafts);
    if (drafts !== work.drafts) {
      setWork({ ...work, drafts });
    }
  }

  return { work, setWork };
}
