import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScroll } from '../../../components/ScreenScroll';
import { ListSkeleton } from '../../../components/Skeleton';
import { useDraftStore } from '../../../hooks/contexts';
import { useAssessment } from '../../../hooks/queries/useAssessments';
import { useDraftState } from '../../../hooks/useDrafts';
import type { ScreenProps } from '../../../navigation/routes';
import { createAssessmentValues } from '../../../utils/editor/values';
import { generateId } from '../../../utils/generateId';
import { Editor } from './Editor';

export function AssessmentEditorScreen({
  route,
}: ScreenProps<'AssessmentEditor'>) {
  const { t } = useTranslation('editor');
  const draftStore = useDraftStore();
  const [newId] = useState(generateId);
  const id = route.params.assessmentId ?? newId;
  const isNew = id === newId;
  const { isRestored, drafts } = useDraftState();
  const draft = drafts[id];
  const isOnServer = draft ? draft.baseUpdatedAt !== null : !isNew;
  const assessment = useAssessment(id, isRestored && isOnServer);

  useEffect(() => {
    if (isNew && !draftStore.getDraft(id)) {
      draftStore.addDraft(createAssessmentValues(), id);
    }
    return () => {
      draftStore.saveDraft(id);
    };
  }, [draftStore, id, isNew]);

  useEffect(() => {
    if (isRestored && assessment.data) {
      draftStore.loadAssessment(assessment.data);
    }
  }, [draftStore, isRestored, assessment.data]);

  if (draft) {
    return <Editor draft={draft} isNew={isNew} />;
  }
  return (
    <Screen>
      <NavigationHeader title={t(isNew ? 'newTitle' : 'title')} />
      <ScreenScroll>
        {!isNew && (
          <QueryState query={assessment}>{() => <ListSkeleton />}</QueryState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
