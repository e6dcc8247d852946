import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOutcome, type StudentQuestion } from '../../utils/studentSnapshot';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { AnswerLines } from './AnswerLines';
import { Explanation } from './Explanation';
import { OutcomeIcon } from './OutcomeIcon';

interface QuestionReviewProps {
  question: StudentQuestion;
  /** The outcome in words. */
  title: string;
  prompt?: string;
  unsentAnswer?: string;
  trailing?: ReactNode;
}

/** A closed question with the student's own answer and whatever feedback they may see. */
export function QuestionReview({
  question,
  title,
  prompt,
  unsentAnswer,
  trailing,
}: QuestionReviewProps) {
  const { t } = useTranslation();
  const explanation = question.feedback?.explanation;
  return (
    <Card>
      <Row gap="md">
        <OutcomeIcon outcome={getOutcome(question)} size={44} />
        <Column isFlexible>
          <Text variant="caption" isSecondary>
            {t('questionNumber', { number: question.position + 1 })}
          </Text>
          <Text variant="heading">{title}</Text>
        </Column>
        {trailing}
      </Row>
      {prompt ? <Text variant="bodyLarge">{prompt}</Text> : null}
      <AnswerLines question={question} unsentAnswer={unsentAnswer} />
      {explanation ? (
        <>
          <Divider />
          <Explanation text={explanation} />
        </>
      ) : null}
    </Card>
  );
}
