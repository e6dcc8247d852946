import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { MenuItem } from '../components/MenuSheet';
import { limits } from '../services/api';
import { showToast } from '../store/toastStore';
import {
  copyQuestion,
  insertQuestion,
  removeQuestion,
} from '../utils/editor/questionList';
import type { QuestionValues } from '../utils/editor/values';
import { useDraftStore } from './contexts';

/** Returns a function that lists what can be done with a question where it now is. */
export function useQuestionActions(
  assessmentId: string,
  onRemoved?: () => void,
) {
  const { t } = useTranslation(['editor', 'common']);
  const draftStore = useDraftStore();
  const listQuestions = () =>
    draftStore.getDraft(assessmentId)?.values.questions ?? [];

  function moveQuestion(question: QuestionValues, index: number) {
    draftStore.editQuestions(assessmentId, questions =>
      insertQuestion(questions, question, index),
    );
    AccessibilityInfo.announceForAccessibility(
      t('moved', { number: index + 1 }),
    );
  }

  function addQuestion(
    question: QuestionValues,
    index: number,
    message: string,
  ) {
    const limit = limits.maxQuestionsPerAssessment;
    if (listQuestions().length >= limit) {
      showToast({ message: t('questionLimit', { limit }), isError: true });
      return;
    }
    draftStore.editQuestions(assessmentId, questions =>
      insertQuestion(questions, question, index),
    );
    showToast({ message });
  }

  function deleteQuestion(question: QuestionValues, index: number) {
    onRemoved?.();
    draftStore.editQuestions(assessmentId, questions =>
      removeQuestion(questions, question.id),
    );
    showToast({
      message: t('questionDeleted'),
      action: {
        label: t('common:undo'),
        onPress: () => addQuestion(question, index, t('questionRestored')),
      },
    });
  }

  return function listActions(questionId: string): MenuItem[] {
    const questions = listQuestions();
    const index = questions.findIndex(({ id }) => id === questionId);
    const question = questions[index];
    if (!question) {
      return [];
    }
    const moveUp = {
      title: t('moveUp'),
      icon: ArrowUp,
      onPress: () => moveQuestion(question, index - 1),
    };
    const moveDown = {
      title: t('moveDown'),
      icon: ArrowDown,
      onPress: () => moveQuestion(question, index + 1),
    };
    return [
      ...(index > 0 ? [moveUp] : []),
      ...(index < questions.length - 1 ? [moveDown] : []),
      {
        title: t('duplicateQuestion'),
        icon: Copy,
        onPress: () =>
          addQuestion(
            copyQuestion(question),
            index + 1,
            t('questionDuplicated', { number: index + 2 }),
          ),
      },
      {
        title: t('deleteQuestion'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deleteQuestion(question, index),
      },
    ];
  };
}
