import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { formatAnswer } from '../../utils/answers';
import { formatPlainNumber } from '../../utils/numbers';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

type KeyedQuestion = Pick<
  Schemas['Question'],
  | 'type'
  | 'choices'
  | 'correct'
  | 'acceptedAnswers'
  | 'tolerance'
  | 'requiresExactForm'
  | 'explanation'
>;

interface AnswerKeyProps {
  question: KeyedQuestion;
  isPoll: boolean;
}

/** A question's correct answer with its scoring options and explanation. */
export function AnswerKey({ question, isPoll }: AnswerKeyProps) {
  const { t } = useTranslation('assessments');
  const { colors } = useTheme();
  const { correct, acceptedAnswers, tolerance, requiresExactForm } = question;
  const notes = [
    tolerance ? `± ${formatPlainNumber(tolerance)}` : '',
    requiresExactForm ? t('key.exactForm') : '',
    acceptedAnswers.length > 0
      ? t('key.alsoAccepted', { answers: acceptedAnswers.join('; ') })
      : '',
  ];
  return (
    <Column gap="xs">
      {isPoll || correct === null ? (
        <Text variant="caption" isSecondary>
          {t('key.unscored')}
        </Text>
      ) : (
        <Row gap="sm" align="flex-start">
          <CircleCheck size={20} color={colors.correct.text} />
          <Column isFlexible>
            <Text variant="bodyStrong" color={colors.correct.text}>
              {[
                t('key.answer', { answer: formatAnswer(question, correct) }),
                ...notes,
              ]
                .filter(Boolean)
                .join(' ')}
            </Text>
          </Column>
        </Row>
      )}
      {question.explanation ? (
        <Text variant="caption" isSecondary>
          {question.explanation}
        </Text>
      ) : null}
    </Column>
  );
}
