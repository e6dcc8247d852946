import { useTranslation } from 'react-i18next';
import { useUpdateSessionQuestion } from '../../hooks/queries/useRegrade';
import type { SessionQuestion } from '../../utils/liveSession/types';
import { submitForm } from '../../utils/validation';
import { CorrectAnswerField } from '../CorrectAnswerField';
import { FormSheet } from '../FormSheet';
import { Text } from '../Text';

interface CorrectAnswerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  sessionId: string;
  question: SessionQuestion;
}

export function CorrectAnswerSheet({
  isVisible,
  onClose,
  sessionId,
  question,
}: CorrectAnswerSheetProps) {
  const { t } = useTranslation('live');
  const updateQuestion = useUpdateSessionQuestion({
    sessionId,
    questionId: question.id,
  });
  return (
    <FormSheet<{ correct?: string }>
      isVisible={isVisible}
      onClose={onClose}
      title={t('regrade.correctAnswer')}
      submitLabel={t('regrade.submit')}
      initialValues={{ correct: question.correct ?? undefined }}
      onSubmit={({ correct = '' }) =>
        submitForm(updateQuestion.mutateAsync({ correct }).then(onClose))
      }
    >
      {() => (
        <>
          <Text isSecondary>{t('regrade.keyHint')}</Text>
          <CorrectAnswerField question={question} />
        </>
      )}
    </FormSheet>
  );
}
