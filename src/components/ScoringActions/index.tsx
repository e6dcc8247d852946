import CircleMinus from 'lucide-react-native/icons/circle-minus';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSessionQuestion } from '../../hooks/queries/useRegrade';
import type { Schemas } from '../../services/api';
import { formatLetteredAnswer } from '../../utils/liveSession/responseGroups';
import type { SessionQuestion } from '../../utils/liveSession/types';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { SwitchRow } from '../SwitchRow';
import { CorrectAnswerSheet } from './CorrectAnswerSheet';

interface ScoringActionsProps {
  sessionId: string;
  question: SessionQuestion;
}

/** Changes a question's correct answer or excludes it from scores. Both can be undone. */
export function ScoringActions({ sessionId, question }: ScoringActionsProps) {
  const { t } = useTranslation(['live', 'common']);
  const [isEditingAnswer, setIsEditingAnswer] = useState(false);
  const ids = { sessionId, questionId: question.id };
  const { mutate, isPending, error, variables } = useUpdateSessionQuestion(ids);
  const { correct, originalCorrect, tolerance } = question;
  if (!question.isGradable) {
    return null;
  }
  const pendingUpdate: Schemas['SessionQuestionUpdate'] = isPending
    ? variables
    : {};
  // An ad hoc question has no `correct` when the teacher accepted an answer instead.
  const currentCorrect = correct ?? question.correctAnswers[0] ?? null;
  const formatCorrect = (answer: string | null) =>
    answer === null
      ? t('regrade.notSet')
      : formatLetteredAnswer(question, answer) +
        (tolerance ? ` ± ${tolerance}` : '');
  return (
    <>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t(correct === null ? 'regrade.setKey' : 'regrade.changeKey')}
          subtitle={formatCorrect(currentCorrect)}
          onPress={() => setIsEditingAnswer(true)}
        />
        {correct !== originalCorrect && (
          <ListRow
            title={t('regrade.keyChanged')}
            subtitle={t('regrade.keyBefore', {
              answer: formatCorrect(originalCorrect),
            })}
            trailing={
              <Button
                size="small"
                variant="secondary"
                label={t('common:undo')}
                spokenLabel={t('regrade.undoKey')}
                isLoading={pendingUpdate.correct === null}
                onPress={() => mutate({ correct: null })}
              />
            }
          />
        )}
        {(question.isScored || question.isExcluded) && (
          <SwitchRow
            icon={CircleMinus}
            title={t('regrade.exclude')}
            disabled={isPending}
            value={pendingUpdate.isExcluded ?? question.isExcluded}
            onChange={isExcluded => mutate({ isExcluded })}
          />
        )}
      </ListGroup>
      <ErrorNotice error={error} />
      <CorrectAnswerSheet
        isVisible={isEditingAnswer}
        onClose={() => setIsEditingAnswer(false)}
        sessionId={sessionId}
        question={question}
      />
    </>
  );
}
