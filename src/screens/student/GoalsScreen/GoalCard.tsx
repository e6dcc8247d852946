import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeTone } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCurrentHour } from '../../../hooks/useCurrentHour';
import { formatDate, formatPercent } from '../../../i18n/format';
import { formatQuestionsSoFar } from '../../../i18n/masteryText';
import { useTheme } from '../../../theme';
import { parseCalendarDate } from '../../../utils/calendarDate';
import {
  formatPercentBelow,
  getGoalState,
  type Goal,
} from '../../../utils/goals';

const STATE_TONES = {
  met: 'correct',
  pastDue: 'warning',
  active: 'neutral',
} satisfies Record<string, BadgeTone>;

interface GoalCardProps {
  goal: Goal;
  onPress: () => void;
}

export function GoalCard({ goal, onPress }: GoalCardProps) {
  const { t } = useTranslation(['goals', 'mastery']);
  const { colors } = useTheme();
  const { masteryPct, progressPct, targetPct } = goal;
  const now = useCurrentHour();
  const state = getGoalState(goal, now);
  const dueDate = parseCalendarDate(goal.dueDate);
  const isDueThisYear = dueDate.getFullYear() === now.getFullYear();

  const stateText = t(`states.${state}`, {
    date: formatDate(dueDate, isDueThisYear ? 'short' : 'medium'),
  });
  const masteryText =
    masteryPct === null
      ? t('mastery:notEnoughData')
      : t('mastery', { percent: formatPercentBelow(masteryPct, targetPct) });
  const targetText = t('target', { percent: formatPercent(targetPct) });
  const progressText =
    progressPct === null
      ? formatPercent(null)
      : formatPercentBelow(progressPct, 100);
  const detailText =
    masteryPct === null
      ? formatQuestionsSoFar(goal.questionCount)
      : t('progress', { percent: progressText });
  const label = [
    goal.code,
    goal.description,
    stateText,
    masteryText,
    targetText,
    detailText,
  ].join(', ');

  return (
    <Card action={{ label, onPress }}>
      <Row gap="lg">
        <ProgressRing
          percent={progressPct}
          size={72}
          color={goal.isMet ? colors.correct.fill : colors.accent}
        >
          {goal.isMet ? (
            <Check size={28} strokeWidth={2.8} color={colors.correct.text} />
          ) : (
            <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
              {progressText}
            </Text>
          )}
        </ProgressRing>
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="heading" style={styles.code}>
              {goal.code}
            </Text>
            <Badge tone={STATE_TONES[state]} label={stateText} />
          </Row>
          <Text variant="caption" isSecondary numberOfLines={3}>
            {goal.description}
          </Text>
          <Text variant="caption" isSecondary>
            <Text variant="label">{masteryText}</Text> · {targetText}
          </Text>
          {masteryPct === null && (
            <Text variant="caption" isSecondary>
              {detailText}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { maxWidth: '100%' } });
