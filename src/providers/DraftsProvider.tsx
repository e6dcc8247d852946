import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { DraftStoreContext, useApi, useUserStorage } from '../hooks/contexts';
import { queryRoots } from '../hooks/queries/queryRoots';
import { assessmentKeys } from '../hooks/queries/useAssessments';
import { refreshQueries } from '../services/queryClient';
import { useIsOnline } from '../store/connectionStore';
import { createDraftStore } from '../store/drafts';
import { showErrorToast } from '../store/toastStore';

/** Restores the teacher's drafts, and saves them whenever that can succeed. */
export function DraftsProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [draftStore] = useState(() =>
    createDraftStore({
      api,
      storage,
      onSaved(assessment) {
        queryClient.setQueryData(
          assessmentKeys.getDetail(assessment.id),
          assessment,
        );
        refreshQueries(queryClient, { queryKey: assessmentKeys.lists });
        refreshQueries(queryClient, {
          queryKey: [queryRoots.sharedAssessments],
        });
      },
      onStorageError: showErrorToast,
    }),
  );

  useEffect(() => {
    draftStore.start();
    // Timers stop in the background, so a scheduled save is sent before that.
    const subscription = AppState.addEventListener(
      'change',
      draftStore.saveAllDrafts,
    );
    return () => {
      subscription.remove();
      draftStore.stop();
    };
  }, [draftStore]);

  useEffect(() => {
    if (isOnline) {
      draftStore.saveAllDrafts();
    }
  }, [draftStore, isOnline]);

  return <DraftStoreContext value={draftStore}>{children}</DraftStoreContext>;
}
