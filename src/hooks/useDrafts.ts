import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../store/connectionStore';
import { hasUnsavedEdits, type Draft, type DraftState } from '../store/drafts';
import { isAssessmentComplete } from '../utils/editor/validation';
import { useDraftStore } from './contexts';

const subscribeToNothing = () => () => {};

/** Only the focused screen subscribes, so a keystroke renders none of the screens below it. */
export function useDraftState(): DraftState {
  const { subscribe, getState } = useDraftStore();
  return useSyncExternalStore(
    useIsFocused() ? subscribe : subscribeToNothing,
    getState,
  );
}

type SaveStatus = 'new' | 'saved' | 'saving' | 'draft' | 'conflict' | 'deleted';

export function getSaveStatus(draft: Draft, isOnline: boolean): SaveStatus {
  if (draft.isDeleted) {
    return 'deleted';
  }
  if (draft.conflict) {
    return 'conflict';
  }
  if (!hasUnsavedEdits(draft)) {
    return draft.baseUpdatedAt === null ? 'new' : 'saved';
  }
  return isOnline && !draft.saveError && isAssessmentComplete(draft.values)
    ? 'saving'
    : 'draft';
}

/** The header's subtitle on the editor's screens. */
export function useSaveStatusText(draft: Draft): string | undefined {
  const { t } = useTranslation('editor');
  const status = getSaveStatus(draft, useIsOnline());
  return status === 'new' ? undefined : t(`status.${status}`);
}
