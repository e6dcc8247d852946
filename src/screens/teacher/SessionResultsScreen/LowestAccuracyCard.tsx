import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FlagAllButton } from '../../../components/FlagAllButton';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TipHeading } from '../../../components/TipHeading';
import { useFlags } from '../../../hooks/queries/useFlags';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatAnswer, isTypedAnswer } from '../../../utils/answers';
import { StudentRows } from './StudentList';

interface LowestAccuracyCardProps {
  results: Schemas['SessionResults'];
  onSelectStudent: (studentId: string) => void;
}

/** "Reteach next". Renders nothing when nobody gave a wrong answer. */
export function LowestAccuracyCard({
  results: { session, questions, students, lowestAccuracyQuestion: lowest },
  onSelectStudent,
}: LowestAccuracyCardProps) {
  const { t } = useTranslation('analytics');

  const [isGroupVisible, setIsGroupVisible] = useState(false);
  const { classId } = session;
  const openFlags = useFlags({ classId, isResolved: false }).data;
  const question = questions.find(({ id }) => id === lowest?.questionId);
  if (!lowest || !question) {
    return null;
  }
  const values = {
    count: lowest.studentIds.length,
    answer: formatAnswer(question, lowest.answer),
    number: question.position + 1,
  };
  const summary = isTypedAnswer(question)
    ? t('reteach.typed', values)
    : t('reteach.chose', values);
  return (
    <Card variant="accentSoft" style={styles.card}>
      <TipHeading title={t('reteach.title')} />
      <Text numberOfLines={6}>{summary}</Text>
      {question.prompt ? (
        <Text variant="caption" isSecondary numberOfLines={2}>
          {question.prompt}
        </Text>
      ) : null}
      <Row gap="sm" isWrapping style={styles.actions}>
        <Button
          size="small"
          label={t('reteach.seeGroup', { count: values.count })}
          onPress={() => setIsGroupVisible(true)}
        />
        <FlagAllButton
          variant="surface"
          classId={classId}
          studentIds={lowest.studentIds}
          note={t('reteach.flagNote', { ...values, title: session.title })}
          openFlags={openFlags}
        />
      </Row>
      <Sheet
        isVisible={isGroupVisible}
        onClose={() => setIsGroupVisible(false)}
        title={t('reteach.title')}
      >
        {question.prompt ? (
          <Text variant="heading">{question.prompt}</Text>
        ) : null}
        <Text isSecondary>{summary}</Text>
        <StudentRows
          students={students.filter(({ studentId }) =>
            lowest.studentIds.includes(studentId),
          )}
          onSelect={studentId => {
            setIsGroupVisible(false);
            onSelectStudent(studentId);
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { paddingTop: spacing.sm },
});
