import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { StartSessionSheet } from '../../../components/StartSessionSheet';
import { useDraftStore } from '../../../hooks/contexts';
import { useRefreshRoots } from '../../../hooks/queries/queryRoots';
import { useIsOnline } from '../../../store/connectionStore';
import {
  hasUnsavedEdits,
  isAwaitingChoice,
  type Draft,
} from '../../../store/drafts';
import { showToast } from '../../../store/toastStore';
import {
  findIncompleteQuestion,
  validateTitle,
} from '../../../utils/editor/validation';

interface StartButtonProps {
  draft: Draft;
  onInvalidTitle: () => void;
}

/** Offers to start only once the server has exactly what is on screen. */
export function StartButton({ draft, onInvalidTitle }: StartButtonProps) {
  const { t } = useTranslation(['common', 'errors']);
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const refreshRoots = useRefreshRoots();
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id, values } = draft;

  async function saveAndOpenSheet() {
    Keyboard.dismiss();
    setIsSaving(true);
    await draftStore.saveDraft(id);
    setIsSaving(false);
    // A version from another device is what would start, so the editor must show it.
    refreshRoots('assessments');
    const saved = draftStore.getDraft(id);
    setIsSheetVisible(
      saved !== undefined && !hasUnsavedEdits(saved) && navigation.isFocused(),
    );
  }

  function handlePress() {
    const incompleteQuestion = findIncompleteQuestion(values);
    if (values.questions.length === 0) {
      showToast({ message: t('errors:codes.assessmentEmpty'), isError: true });
    } else if (validateTitle(values.title)) {
      onInvalidTitle();
    } else if (incompleteQuestion) {
      navigation.navigate('QuestionEditor', {
        assessmentId: id,
        questionId: incompleteQuestion.id,
      });
    } else {
      saveAndOpenSheet();
    }
  }

  return (
    <>
      <Button
        variant={values.questions.length > 0 ? 'accent' : 'secondary'}
        icon={Play}
        label={t('startSession')}
        isLoading={isSaving}
        isDisabled={!isOnline || isAwaitingChoice(draft)}
        onPress={handlePress}
      />
      <StartSessionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        assessmentId={id}
      />
    </>
  );
}
