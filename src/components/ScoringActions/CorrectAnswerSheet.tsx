import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useUpdateSessionQuestion } from '../../hooks/queries/useRegrade';
import type { SessionQuestion } from '../../utils/liveSession/types';
import { submitForm } from '../../utils/validation';
import { CorrectAnswerField } from '../CorrectAnswerField';
import { Sheet } from '../Sheet';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';

interface CorrectAnswerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  sessionId: string;
  question: SessionQuestion;
}

/** The form is outside the sheet, so what was typed is still there when it reopens. */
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
    <Form<{ correct?: string }>
      initialValues={{ correct: question.correct ?? undefined }}
      onSubmit={({ correct = '' }) =>
        submitForm(updateQuestion.mutateAsync({ correct }).then(onClose))
      }
    >
      {() => (
        <Sheet
          isVisible={isVisible}
          onClose={onClose}
          title={t('regrade.correctAnswer')}
          footer={<SubmitButton label={t('regrade.submit')} />}
        >
          <Text isSecondary>{t('regrade.keyHint')}</Text>
          <CorrectAnswerField question={question} />
        </Sheet>
      )}
    </Form>
  );
}
