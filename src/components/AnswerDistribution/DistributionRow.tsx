import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetScoreOverride } from '../../hooks/queries/useRegrade';
import { useLayout } from '../../hooks/useLayout';
import { sizes, useTheme } from '../../theme';
import { isTypedAnswer } from '../../utils/answers';
import {
  formatLetteredAnswer,
  type ResponseGroup,
} from '../../utils/liveSession/responseGroups';
import { getPercent } from '../../utils/liveSession/tiles';
import type {
  SessionOutline,
  SessionQuestion,
} from '../../utils/liveSession/types';
import { ErrorNotice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { StudentChips } from '../StudentChips';
import { Text } from '../Text';
import { TileStateIcon } from '../TileStateIcon';
import { Touchable } from '../Touchable';
import { OverrideNote } from './OverrideNote';
import { PillButton } from './PillButton';

interface DistributionRowProps {
  outline: SessionOutline;
  question: SessionQuestion;
  group: ResponseGroup;
  answeredCount: number;
  onSelectStudent?: (studentId: string) => void;
}

const ACTIONS = {
  accept: { icon: Check, isCorrect: true },
  markWrong: { icon: X, isCorrect: false },
  undo: { icon: Undo, isCorrect: null },
};

export function DistributionRow({
  outline,
  question,
  group: { normalizedAnswer, answer, state, studentIds },
  answeredCount,
  onSelectStudent,
}: DistributionRowProps) {
  const { t } = useTranslation(['live', 'common']);
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const setOverride = useSetScoreOverride({
    sessionId: outline.session.id,
    questionId: question.id,
  });
  const override = question.scoreOverrides.find(
    item => item.normalizedAnswer === normalizedAnswer,
  );
  const answerText = formatLetteredAnswer(question, answer);
  const count = studentIds.length;

  const regradeName = state === 'correct' ? 'markWrong' : 'accept';
  const actionName = override ? 'undo' : regradeName;
  const { icon, isCorrect } = ACTIONS[actionName];
  // Accepting a typed answer is the common regrade; the rest wait in the expanded row.
  const isActionVisible =
    question.isGradable &&
    (isExpanded ||
      actionName === 'undo' ||
      (actionName === 'accept' && isTypedAnswer(question)));
  const action = isActionVisible && (
    <PillButton
      icon={icon}
      label={t(`regrade.${actionName}`)}
      subject={answerText}
      isLoading={setOverride.isPending}
      onPress={() => setOverride.mutate({ normalizedAnswer, isCorrect })}
    />
  );

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Touchable
          label={[
            answerText,
            t(`states.${state}`),
            t('common:studentCount', { count }),
          ].join(', ')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <TileStateIcon state={state} />
          <Text
            variant="bodyStrong"
            numberOfLines={isExpanded ? undefined : 3}
            style={styles.answer}
          >
            {answerText}
          </Text>
        </Touchable>
        {!isCompact && action}
        <Text
          aria-hidden
          variant="bodyStrong"
          align="right"
          style={styles.count}
        >
          {count}
        </Text>
      </Row>
      <ProgressBar
        segments={[
          {
            percent: getPercent(count, answeredCount) ?? 0,
            color: colors[state].fill,
          },
        ]}
      />
      {isCompact && action && <Row>{action}</Row>}
      <ErrorNotice error={setOverride.error} />
      {override && (
        <OverrideNote
          question={question}
          override={override}
          hasAssessment={outline.session.assessmentId !== null}
        />
      )}
      {isExpanded && (
        <StudentChips
          outline={outline}
          studentIds={studentIds}
          onSelectStudent={onSelectStudent}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  answer: { flex: 1 },
  count: { minWidth: 24 },
});
