import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { getAnswerOptions } from '../../utils/answers';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { TagBadges } from '../TagBadges';
import { Text } from '../Text';
import { AnswerKey } from './AnswerKey';

interface QuestionPreviewProps {
  assessment: Schemas['Assessment'];
  question: Schemas['Question'];
}

function QuestionPreview({ assessment, question }: QuestionPreviewProps) {
  const { t } = useTranslation();
  const isPoll = assessment.format === 'poll';
  const tags = assessment.standards.filter(tag =>
    question.standardIds.includes(tag.id),
  );
  const details = [
    t('questionNumber', { number: question.position + 1 }),
    t(`questionTypes.${question.type}`),
    ...(isPoll || question.correct === null
      ? []
      : [t('pointCount', { count: question.points })]),
  ];
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" isSecondary>
          {details.join(' · ')}
        </Text>
        <Text variant="heading">{question.prompt}</Text>
      </Column>
      {question.type === 'mc' && (
        <Column gap="xs">
          {getAnswerOptions(question).map(({ value, letter, label }) => (
            <Text key={value}>
              <Text variant="bodyStrong" isSecondary>
                {letter}.
              </Text>{' '}
              {label}
            </Text>
          ))}
        </Column>
      )}
      <AnswerKey question={question} isPoll={isPoll} />
      {tags.length > 0 && (
        <Row gap="sm" isWrapping>
          <TagBadges tags={tags} />
        </Row>
      )}
    </Card>
  );
}

/** Every question with its answer, read-only. It does not scroll. */
export function AssessmentPreview({
  assessment,
}: {
  assessment: Schemas['Assessment'];
}) {
  return (
    <Column gap="md">
      {assessment.questions.map(question => (
        <QuestionPreview
          key={question.id}
          assessment={assessment}
          question={question}
        />
      ))}
    </Column>
  );
}
