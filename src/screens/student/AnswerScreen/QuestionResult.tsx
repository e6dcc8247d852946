import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { AnswerLines } from '../../../components/QuestionReview/AnswerLines';
import { Explanation } from '../../../components/QuestionReview/Explanation';
import { OutcomeIcon } from '../../../components/QuestionReview/OutcomeIcon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/contexts';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import {
  getOutcome,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';
import { useResultTitle } from './useResultTitle';

interface QuestionResultProps {
  question: StudentQuestion;
  unsentAnswer: string | undefined;
}

/** Replaces the input once the question is submitted or closed. */
export function QuestionResult({
  question,
  unsentAnswer,
}: QuestionResultProps) {
  const { haptics } = useServices();
  const { isDense, isShort } = useLayout();
  const title = useResultTitle(question);
  const outcome = getOutcome(question);
  const explanation = question.feedback?.explanation;
  const Headline = isShort ? Row : Column;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (outcome === 'correct') {
      haptics.trigger('success');
    }
  }, [haptics, outcome]);

  return (
    <>
      <Card style={!isDense && styles.card}>
        <Headline gap="md" align="center" justify="center">
          <OutcomeIcon outcome={outcome} size={isDense ? 56 : 96} />
          <Text
            variant={isDense ? 'title' : 'display'}
            role="heading"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
        </Headline>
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

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  title: { flexShrink: 1 },
});
