import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Divider } from '../../../../components/Divider';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { createStyles, radius, spacing } from '../../../../theme';
import { formatLetteredAnswer } from '../../../../utils/liveSession/responseGroups';
import { selectStudentAnswers } from '../../../../utils/liveSession/tiles';

/** More rows would push the note out of view. */
const COLLAPSED_COUNT = 5;

interface StudentAnswersProps {
  sessionId: string;
  studentId: string;
}

export function StudentAnswers({ sessionId, studentId }: StudentAnswersProps) {
  const { t } = useTranslation(['live', 'common']);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const answers = useSnapshotSelector(sessionId, snapshot =>
    selectStudentAnswers(snapshot, studentId),
  );
  if (!answers?.length) {
    return null;
  }
  const visibleAnswers = isExpanded
    ? answers
    : answers.slice(0, COLLAPSED_COUNT);
  const hiddenCount = answers.length - visibleAnswers.length;
  return (
    <>
      <Column gap="md" style={styles.list}>
        {visibleAnswers.map(({ question, tile }) => {
          const number = question.position + 1;
          const answerText =
            tile.answer === null
              ? t('student.noAnswer')
              : formatLetteredAnswer(question, tile.answer);
          return (
            <Row
              key={question.id}
              gap="md"
              accessible
              role="group"
              aria-label={[
                t('common:questionNumber', { number }),
                answerText,
                t(`states.${tile.state}`),
              ].join(', ')}
            >
              <View style={styles.number}>
                <Text variant="label" isSecondary maxFontSizeMultiplier={1.3}>
                  {number}
                </Text>
              </View>
              <Column isFlexible>
                <Text variant="caption" isSecondary numberOfLines={1}>
                  {question.prompt || t('common:quickQuestion')}
                </Text>
                <Text variant="bodyStrong" isSecondary={tile.answer === null}>
                  {answerText}
                </Text>
              </Column>
              <TileStateIcon state={tile.state} size={24} />
            </Row>
          );
        })}
        {hiddenCount > 0 && (
          <Button
            size="small"
            variant="secondary"
            label={t('showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
      <Divider />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingVertical: spacing.sm },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
}));
