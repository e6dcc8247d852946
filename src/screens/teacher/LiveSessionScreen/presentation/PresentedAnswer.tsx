import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { useLayout } from '../../../../hooks/useLayout';
import { formatPercent } from '../../../../i18n/format';
import { createStyles, radius, spacing, useTheme } from '../../../../theme';
import { formatLetteredAnswer } from '../../../../utils/liveSession/responseGroups';
import { getPercent } from '../../../../utils/liveSession/tiles';
import type { SessionQuestion } from '../../../../utils/liveSession/types';

interface PresentedAnswerProps {
  question: SessionQuestion;
  /** Null for the pooled typed answers. */
  answer: string | null;
  /** False until the teacher reveals the correct answer. */
  isCorrect: boolean;
  /** Undefined until the teacher reveals the distribution. */
  share: { count: number; total: number } | undefined;
}

export function PresentedAnswer({
  question,
  answer,
  isCorrect,
  share,
}: PresentedAnswerProps) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const styles = useStyles();
  const { isWide } = useLayout();
  const variant = isWide ? 'display' : 'heading';
  const text =
    answer === null
      ? t('presentation.otherAnswers')
      : formatLetteredAnswer(question, answer);
  const percent = share && (getPercent(share.count, share.total) ?? 0);
  const percentText = percent === undefined ? '' : formatPercent(percent);
  const color = isCorrect ? colors.correct.fill : colors.primary;
  return (
    <Column
      gap="sm"
      justify="center"
      accessible
      role="group"
      aria-label={[text, percentText, isCorrect && t('states.correct')]
        .filter(Boolean)
        .join(', ')}
      style={[styles.card, isWide && styles.wide, isCorrect && styles.correct]}
    >
      <Row gap="sm">
        <Text variant={variant} style={styles.answer}>
          {text}
        </Text>
        {isCorrect && <TileStateIcon state="correct" size={isWide ? 34 : 23} />}
        {percentText ? <Text variant={variant}>{percentText}</Text> : null}
      </Row>
      {percent !== undefined && <ProgressBar segments={[{ percent, color }]} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexBasis: '100%',
    flexGrow: 1,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '45%', minHeight: 112, paddingHorizontal: spacing.xl },
  correct: {
    borderColor: colors.correct.fill,
    backgroundColor: colors.correct.soft,
  },
  answer: { flex: 1 },
}));
