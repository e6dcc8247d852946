import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExpandableRows } from '../../../components/ExpandableRows';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PercentBarRow } from '../../../components/PercentBarRow';
import { SessionAnswers } from '../../../components/SessionAnswers';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';

const INITIAL_DISTRIBUTION_COUNT = 5;

type Question = Schemas['QuestionResult'];

function getStatus({ isLaunched, isExcluded, answeredCount }: Question) {
  if (!isLaunched) {
    return 'analytics:results.notAsked';
  }
  if (isExcluded) {
    return 'analytics:results.excluded';
  }
  return answeredCount === 0 ? 'mastery:noAnswers' : 'mastery:notScored';
}

interface QuestionListProps {
  questions: Question[];
  onSelect: (questionId: string) => void;
}

export function QuestionList({ questions, onSelect }: QuestionListProps) {
  const { t } = useTranslation(['analytics', 'common', 'mastery']);

  function renderQuestion(question: Question) {
    const { id, answeredCount: count } = question;
    const percent = question.isExcluded ? null : question.accuracyPct;
    return (
      <PercentBarRow
        prefix={String(question.position + 1)}
        title={question.prompt || t('common:quickQuestion')}
        percent={percent}
        placeholder={t(getStatus(question))}
        caption={
          percent === null && count > 0
            ? t('answeredCount', { count })
            : undefined
        }
        onPress={question.isLaunched ? () => onSelect(id) : undefined}
      />
    );
  }

  return (
    <ListGroup>
      <ExpandableRows
        items={questions}
        getKey={question => question.id}
        renderItem={renderQuestion}
      />
    </ListGroup>
  );
}

interface DistributionListProps {
  results: Schemas['SessionResults'];
  onSelect: (studentId: string) => void;
}

/** For a session without scores, such as a poll. */
export function DistributionList({ results, onSelect }: DistributionListProps) {
  const { t } = useTranslation(['analytics', 'common']);
  const questions = results.questions.filter(question => question.isLaunched);
  if (questions.length === 0) {
    return (
      <ListGroup>
        <ListRow title={t('results.noQuestions')} />
      </ListGroup>
    );
  }
  return (
    <ExpandableRows
      items={questions}
      initialCount={INITIAL_DISTRIBUTION_COUNT}
      getKey={question => question.id}
      renderItem={({ id, position, prompt }) => (
        <Column gap="sm" style={styles.distribution}>
          <Text variant="heading" role="heading">
            {`${position + 1}. ${prompt || t('common:quickQuestion')}`}
          </Text>
          <SessionAnswers
            sessionId={results.session.id}
            questionId={id}
            onSelectStudent={onSelect}
          />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  distribution: { paddingVertical: spacing.sm },
});
