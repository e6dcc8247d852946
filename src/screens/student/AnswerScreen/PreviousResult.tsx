import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QuestionReview } from '../../../components/QuestionReview';
import { OutcomeIcon } from '../../../components/QuestionReview/OutcomeIcon';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing, useTheme } from '../../../theme';
import { formatAnswer } from '../../../utils/answers';
import {
  getOutcome,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';
import { useResultTitle } from './useResultTitle';

interface PreviousResultProps {
  question: StudentQuestion;
  unsentAnswer: string | undefined;
  /** Shows only the outcome, which leaves room for the question. */
  isCollapsed: boolean;
  onExpand: () => void;
  onDismiss: () => void;
}

/** Stays above the next question until the student dismisses it. */
export function PreviousResult({
  question,
  unsentAnswer,
  isCollapsed,
  onExpand,
  onDismiss,
}: PreviousResultProps) {
  const { t } = useTranslation(['answer', 'common']);
  const { colors } = useTheme();
  const title = useResultTitle(question);

  if (!isCollapsed) {
    return (
      <QuestionReview
        question={question}
        title={title}
        unsentAnswer={unsentAnswer}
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
  const number = question.position + 1;
  const outcomeText =
    unsentAnswer === undefined
      ? title
      : `${t('result.unsentAnswer')} ${formatAnswer(question, unsentAnswer)}`;
  return (
    <Card style={styles.summary}>
      <Touchable
        label={t('expandResult', { number, outcome: outcomeText })}
        onPress={onExpand}
        style={styles.expandButton}
      >
        <OutcomeIcon outcome={getOutcome(question)} size={32} />
        <Column isFlexible>
          <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
            {t('common:questionNumber', { number })}
          </Text>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {outcomeText}
          </Text>
        </Column>
        <ChevronDown size={21} color={colors.textSecondary} />
      </Touchable>
      <IconButton
        icon={X}
        variant="plain"
        label={t('dismissResult')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  expandButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
