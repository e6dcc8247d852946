import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getOutcome,
  type StudentQuestion,
  type StudentSnapshot,
} from '../../utils/studentSnapshot';
import { Notice } from '../Notice';
import { QuestionReview } from '../QuestionReview';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { ScoreCard } from './ScoreCard';

interface SessionRecapProps {
  snapshot: StudentSnapshot;
  header?: ReactNode;
  /** What the student had entered, but not submitted, on this device. */
  getUnsentAnswer?: (question: StudentQuestion) => string | undefined;
  onRefresh: () => Promise<unknown>;
}

/** The body of a screen: a student's score and answers in an ended session. */
export function SessionRecap({
  snapshot,
  header,
  getUnsentAnswer,
  onRefresh,
}: SessionRecapProps) {
  const { t } = useTranslation('answer');
  const { session, questions } = snapshot;
  const isFeedbackWithheld =
    !session.showFeedback && questions.some(({ isScored }) => isScored);

  function renderQuestion(question: StudentQuestion) {
    return (
      <QuestionReview
        question={question}
        title={
          question.isClosedBeforeJoin
            ? t('recap.closedBeforeJoin')
            : t(`outcomes.${getOutcome(question)}`)
        }
        prompt={question.prompt}
        unsentAnswer={getUnsentAnswer?.(question)}
      />
    );
  }

  return (
    <ScreenList
      items={questions}
      getKey={question => question.id}
      renderItem={renderQuestion}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <ScoreCard snapshot={snapshot} />
          {isFeedbackWithheld && (
            <Notice
              tone="answered"
              icon={EyeOff}
              message={t('recap.feedbackWithheld')}
            />
          )}
          {questions.length > 0 && <SectionHeader title={t('recap.answers')} />}
        </>
      }
    />
  );
}
