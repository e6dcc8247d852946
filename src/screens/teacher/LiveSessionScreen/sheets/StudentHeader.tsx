import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useStudentProfile } from '../../../../hooks/queries/useAnalytics';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { formatPercent } from '../../../../i18n/format';
import type { Schemas } from '../../../../services/api';
import { spacing, useTheme } from '../../../../theme';
import {
  countTiles,
  selectStudentAnswers,
} from '../../../../utils/liveSession/tiles';
import type {
  SessionQuestion,
  SessionStudent,
} from '../../../../utils/liveSession/types';

interface StudentHeaderProps {
  session: Schemas['SessionHeader'];
  student: SessionStudent;
  question: SessionQuestion | undefined;
  onPress: () => void;
}

/** "0 of 2 correct so far", or undefined before the first scored answer. */
function useScoreText(sessionId: string, studentId: string) {
  const { t } = useTranslation('live');
  return useSnapshotSelector(sessionId, snapshot => {
    const { correctCount, wrongCount } = countTiles(
      selectStudentAnswers(snapshot, studentId)
        .filter(({ question }) => !question.isExcluded)
        .map(({ tile }) => tile),
    );
    const scoredCount = correctCount + wrongCount;
    return scoredCount > 0
      ? t('student.score', { correctCount, scoredCount })
      : undefined;
  });
}

export function StudentHeader({
  session,
  student,
  question,
  onPress,
}: StudentHeaderProps) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const scoreText = useScoreText(session.id, student.id);
  const profile = useStudentProfile(
    { id: session.classId, studentId: student.id },
    {},
  ).data;
  // The list has the lowest mastery first.
  const mastery = profile?.standards.find(
    ({ standardId, masteryPct }) =>
      masteryPct !== null && question?.standardIds.includes(standardId),
  );
  const details = [
    session.state === 'live' && !student.isConnected && t('states.away'),
    scoreText,
    mastery &&
      t('student.mastery', {
        percent: formatPercent(mastery.masteryPct),
        code: mastery.code,
      }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={t('student.openProfile', { name: student.displayName, details })}
      onPress={onPress}
      style={styles.header}
    >
      <Avatar name={student.displayName} size={48} />
      <Column isFlexible>
        <Text variant="title">{student.displayName}</Text>
        {details ? (
          <Text variant="caption" isSecondary>
            {details}
          </Text>
        ) : null}
      </Column>
      <ChevronRight size={22} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
});
