import { useTranslation } from 'react-i18next';
import { SessionAnswers } from '../../../components/SessionAnswers';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Schemas } from '../../../services/api';

interface QuestionSheetProps {
  sessionId: string;
  question: Schemas['QuestionResult'] | undefined;
  onClose: () => void;
  onSelectStudent: (studentId: string) => void;
}

export function QuestionSheet({
  sessionId,
  question,
  onClose,
  onSelectStudent,
}: QuestionSheetProps) {
  const { t } = useTranslation(['analytics', 'common']);

  function describeQuestion(result: Schemas['QuestionResult']) {
    const { isScored, correctCount, answeredCount, standards } = result;
    return [
      isScored
        ? t('results.correctCount', { correctCount, answeredCount })
        : t('answeredCount', { count: answeredCount }),
      ...standards.map(standard => standard.code),
    ].join(' · ');
  }

  return (
    <Sheet
      isVisible={question !== undefined}
      onClose={onClose}
      title={t('common:questionNumber', {
        number: (question?.position ?? 0) + 1,
      })}
    >
      {question && (
        <>
          <Column gap="xs">
            <Text variant="bodyLarge">
              {question.prompt || t('common:quickQuestion')}
            </Text>
            <Text variant="caption" isSecondary>
              {describeQuestion(question)}
            </Text>
          </Column>
          <SessionAnswers
            sessionId={sessionId}
            questionId={question.id}
            onSelectStudent={onSelectStudent}
          />
        </>
      )}
    </Sheet>
  );
}
