import { useState } from 'react';
import { getQuestionRuns } from '../../../utils/liveSession/tiles';
import type { SessionOutline } from '../../../utils/liveSession/types';
import type { QuestionView } from './types';

/** The first question of the latest launch, or the first question before any launch. */
function findLatestQuestion({ questions, questionRuns }: SessionOutline) {
  const openedAt = questionRuns.at(-1)?.openedAt;
  const latestIds = questionRuns
    .filter(run => run.openedAt === openedAt)
    .map(run => run.questionId);
  return questions.find(({ id }) => latestIds.includes(id)) ?? questions[0];
}

/** The teacher's choice holds until the next launch, from this device or another. */
export function useQuestionSelection(outline: SessionOutline) {
  const runCount = outline.questionRuns.length;
  const [selection, setSelection] = useState({ questionId: '', runCount });
  const selectedId = selection.runCount === runCount && selection.questionId;
  const question =
    outline.questions.find(({ id }) => id === selectedId) ??
    findLatestQuestion(outline);
  const view: QuestionView | undefined = question && {
    outline,
    question,
    run: getQuestionRuns(outline, question.id).at(-1),
  };
  return {
    view,
    selectQuestion: (questionId: string) =>
      setSelection({ questionId, runCount }),
  };
}
