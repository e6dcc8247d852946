import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QuestionReview } from '../../../components/QuestionReview';
import { AnswerLines } from '../../../components/QuestionReview/AnswerLines';
import { Explanation } from '../../../components/QuestionReview/Explanation';
import { OutcomeIcon } from '../../../components/QuestionReview/OutcomeIcon';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/contexts';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import {
  getOutcome,
  isGraded,
  isOpen,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';

interface QuestionResultProps {
  question: StudentQuestion;
  unsentAnswer: string | undefined;
}

function useResultTitle(question: StudentQuestion) {
  const { t } = useTranslation('answer');
  return isOpen(question) || isGraded(question)
    ? t(`outcomes.${getOutcome(question)}`)
    : t('closed');
}

/** Takes the place of the input once the question is submitted or closed. */
export function QuestionResult({
  question,
  unsentAnswer,
}: QuestionResultProps) {
  const { haptics } = useServices();
  const { isShort } = useLayout();
  const title = useResultTitle(question);
  const outcome = getOutcome(question);
  const explanation = question.feedback?.explanation;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (outcome === 'correct') {
      haptics.trigger('success');
    }
  }, [haptics, outcome]);

  return (
    <>
      <Card style={!isShort && styles.card}>
        <Column align="center">
          <OutcomeIcon outcome={outcome} size={isShort ? 56 : 96} />
        </Column>
        <Text
          variant={isShort ? 'title' : 'display'}
          role="heading"
          align="center"
        >
          {title}
        </Text>
        <AnswerLines
          question={question}
          unsentAnswer={unsentAnswer}
          align="center"
        />
      </Card>
      {explanation ? (
        <Card>
          <Explanation text={explanation} />
        </Card>
      ) : null}
    </>
  );
}

interface PreviousResultProps extends QuestionResultProps {
  /** Keeps the explanation behind a button, where a keypad leaves little room. */
  isCompact: boolean;
  onDismiss: () => void;
}

/** Stays above the next question until the student dismisses it. */
export function PreviousResult({
  isCompact,
  onDismiss,
  ...props
}: PreviousResultProps) {
  const { t } = useTranslation('answer');
  const title = useResultTitle(props.question);
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  return (
    <QuestionReview
      {...props}
      title={title}
      onShowExplanation={isExpanded ? undefined : () => setIsExpanded(true)}
      trailing={
        <IconButton
          icon={X}
          variant="secondary"
          label={t('dismissResult')}
          onPress={onDismiss}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xl } });
