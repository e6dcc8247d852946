import type { SessionOutline } from '../../../utils/liveSession/types';
import type { QuestionView } from './types';

export type SessionAction =
  | { name: 'launch' | 'launchNext' | 'launchAll'; questionIds: string[] }
  | { name: 'close' | 'repeat'; runId: string }
  | { name: 'showOpen'; questionId: string }
  | { name: 'closeAll' | 'askAdHoc' | 'showResults' };

export interface SessionActions {
  primary: SessionAction;
  secondary?: SessionAction;
}

export function getUnlaunchedQuestions({
  questions,
  questionRuns,
}: SessionOutline) {
  const launchedIds = new Set(questionRuns.map(run => run.questionId));
  return questions.filter(question => !launchedIds.has(question.id));
}

function getOpenRuns({ questionRuns }: SessionOutline) {
  return questionRuns.filter(run => run.state === 'open');
}

/** A session without an assessment has no last question. */
function getFinalAction({ session }: SessionOutline): SessionAction {
  return { name: session.format === null ? 'askAdHoc' : 'showResults' };
}

function getSequentialAction(view: QuestionView): SessionAction {
  const { outline, question, run } = view;
  const [openRun] = getOpenRuns(outline);
  if (!run) {
    return { name: 'launch', questionIds: [question.id] };
  }
  // Launching from here would close a question that the teacher is not looking at.
  if (openRun && run.state === 'closed') {
    return { name: 'showOpen', questionId: openRun.questionId };
  }
  const unlaunched = getUnlaunchedQuestions(outline);
  const next =
    unlaunched.find(({ position }) => position > question.position) ??
    unlaunched[0];
  return next
    ? { name: 'launchNext', questionIds: [next.id] }
    : getFinalAction(outline);
}

function getConcurrentAction({ outline, run }: QuestionView): SessionAction {
  const questionIds = getUnlaunchedQuestions(outline).map(({ id }) => id);
  if (questionIds.length > 0) {
    return { name: 'launchAll', questionIds };
  }
  const hasOtherOpenRuns = getOpenRuns(outline).some(
    ({ id }) => id !== run?.id,
  );
  return hasOtherOpenRuns ? { name: 'closeAll' } : getFinalAction(outline);
}

/** The two buttons of the bottom bar. `view` is undefined while the session has no question. */
export function getSessionActions(
  { session }: SessionOutline,
  view: QuestionView | undefined,
): SessionActions {
  if (session.state === 'ended') {
    return { primary: { name: 'showResults' } };
  }
  if (!view) {
    return { primary: { name: 'askAdHoc' } };
  }
  const { run } = view;
  return {
    primary:
      session.launchMode === 'sequential'
        ? getSequentialAction(view)
        : getConcurrentAction(view),
    secondary: run && {
      name: run.state === 'open' ? 'close' : 'repeat',
      runId: run.id,
    },
  };
}
