import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOutcome, type StudentQuestion } from '../../utils/studentSnapshot';
import { Button } from '../Button';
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
  /** Replaces the explanation with a button that calls this. */
  onShowExplanation?: () => void;
}

/** A closed question with the student's own answer and whatever feedback they may see. */
export function QuestionReview({
  question,
  title,
  prompt,
  unsentAnswer,
  trailing,
  onShowExplanation,
}: QuestionReviewProps) {
  const { t } = useTranslation(['common', 'answer']);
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
      <Row gap="sm">
        <Column isFlexible>
          <AnswerLines question={question} unsentAnswer={unsentAnswer} />
        </Column>
        {explanation && onShowExplanation ? (
          <Button
            label={t('answer:result.showExplanation')}
            size="small"
            variant="secondary"
            onPress={onShowExplanation}
          />
        ) : null}
      </Row>
      {explanation && !onShowExplanation ? (
        <>
          <Divider />
          <Explanation text={explanation} />
        </>
      ) : null}
    </Card>
  );
}
