import { useTranslation } from 'react-i18next';
import { formatAnswer } from '../../utils/answers';
import { getOutcome, type StudentQuestion } from '../../utils/studentSnapshot';
import { Column } from '../Stack';
import { Text } from '../Text';

interface AnswerLinesProps {
  question: StudentQuestion;
  /** What the student had entered, but not submitted, when the question closed. */
  unsentAnswer?: string;
  align?: 'center';
}

/** The student's answer, and the correct one where feedback includes it. */
export function AnswerLines({
  question,
  unsentAnswer,
  align,
}: AnswerLinesProps) {
  const { t } = useTranslation('answer');
  const { response, feedback } = question;

  function renderLine(label: string, answer: string) {
    return (
      <Text isSecondary align={align}>
        {label}{' '}
        <Text variant="bodyStrong">{formatAnswer(question, answer)}</Text>
      </Text>
    );
  }

  return (
    <Column gap="xs">
      {response && renderLine(t('result.ownAnswer'), response.answer)}
      {unsentAnswer ? renderLine(t('result.unsentAnswer'), unsentAnswer) : null}
      {!response && !unsentAnswer && (
        <Text isSecondary align={align}>
          {t('result.noAnswer')}
        </Text>
      )}
      {feedback?.correct && getOutcome(question) !== 'correct'
        ? renderLine(t('result.correctAnswer'), feedback.correct)
        : null}
      {feedback?.isExcluded && (
        <Text variant="caption" isSecondary align={align}>
          {t('result.excluded')}
        </Text>
      )}
    </Column>
  );
}
