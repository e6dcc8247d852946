import { useEffect, useState } from 'react';
import { useUserStorage } from '../../../hooks/contexts';
import { showErrorToast } from '../../../store/toastStore';
import type { StudentSnapshot } from '../../../utils/studentSnapshot';
import { removeStoredDrafts, type Drafts } from './drafts';

/** What a student's device remembers of a live session across restarts. */
export interface AnswerState {
  drafts: Drafts;
  /** The run whose result the student last dismissed. */
  dismissedRunId: string | null;
}

const EMPTY_STATE: AnswerState = { drafts: {}, dismissedRunId: null };

/**
 * `answerState` is null until it is read. It is React state, not a query, because a
 * controlled text field needs each keystroke back synchronously.
 */
export function useAnswerState(
  sessionId: string,
  snapshot: StudentSnapshot | undefined,
) {
  const userStorage = useUserStorage();
  const [answerState, setAnswerState] = useState<AnswerState | null>(null);
  const key = `answers:${sessionId}`;
  const hasEnded = snapshot?.session.state === 'ended';

  useEffect(() => {
    userStorage
      .read<AnswerState>(key)
      .catch(showErrorToast)
      .then(storedState => setAnswerState(storedState ?? EMPTY_STATE));
  }, [userStorage, key]);

  useEffect(() => {
    if (hasEnded) {
      userStorage.remove(key).catch(showErrorToast);
    } else if (answerState && answerState !== EMPTY_STATE) {
      userStorage.write(key, answerState).catch(showErrorToast);
    }
  }, [userStorage, key, answerState, hasEnded]);

  // A draft that outlived its submission would hide a later answer from another device.
  if (answerState && snapshot) {
    const drafts = removeStoredDrafts(snapshot.questions, answerState.drafts);
    if (drafts !== answerState.drafts) {
      setAnswerState({ ...answerState, drafts });
    }
  }

  return { answerState, setAnswerState };
}
