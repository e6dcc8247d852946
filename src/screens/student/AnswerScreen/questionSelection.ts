import { isTypedAnswer } from '../../../utils/answers';
import {
  isGraded,
  isOpen,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';
import { getUnsentAnswer, type Drafts } from './drafts';

/**
 * Keeps input meant for one question from reaching the one that replaces it.
 * `delay` ignores input briefly. `confirmation` waits for a tap, because a
 * student who is typing looks at the keys and can miss the change.
 */
export type InputGuard = 'none' | 'delay' | 'confirmation';

interface Selection {
  /** The questions from which this selection was made. */
  questions: StudentQuestion[];
  currentId: string | undefined;
  /** The closed question whose result stays above the current one. */
  previousId: string | undefined;
  inputGuard: InputGuard;
}

export const EMPTY_SELECTION: Selection = {
  questions: [],
  currentId: undefined,
  previousId: undefined,
  inputGuard: 'none',
};

/** Whether an open question has no answer yet, or a change that was not submitted. */
export function isIncomplete(question: StudentQuestion, drafts: Drafts) {
  return (
    isOpen(question) &&
    (!question.response || getUnsentAnswer(question, drafts) !== undefined)
  );
}

/** The next incomplete question after `current`, wrapping around to the first. */
export function findNextIncomplete(
  questions: StudentQuestion[],
  current: StudentQuestion | undefined,
  drafts: Drafts,
) {
  const candidates = questions.filter(
    question => question !== current && isIncomplete(question, drafts),
  );
  const position = current?.position ?? -1;
  return (
    candidates.find(question => question.position > position) ?? candidates[0]
  );
}

/** Of questions that closed together, returns the one with `preferredId`. */
function findLastClosed(questions: StudentQuestion[], preferredId?: string) {
  const getClosedAt = ({ questionRun }: StudentQuestion) =>
    Date.parse(questionRun.closedAt ?? '');
  const closedQuestions = questions.filter(question => !isOpen(question));
  const lastClosedAt = Math.max(...closedQuestions.map(getClosedAt));
  const ties = closedQuestions.filter(tie => getClosedAt(tie) === lastClosedAt);
  return ties.find(({ id }) => id === preferredId) ?? ties[0];
}

function selectCurrent(
  selection: Selection,
  questions: StudentQuestion[],
  drafts: Drafts,
) {
  const current = questions.find(({ id }) => id === selection.currentId);
  const knownStates = new Map(
    selection.questions.map(({ questionRun: { id, state } }) => [id, state]),
  );
  const changedQuestions = questions.filter(
    ({ questionRun }) => knownStates.get(questionRun.id) !== questionRun.state,
  );
  const openedQuestions = changedQuestions.filter(isOpen);
  const isCurrentKept =
    current &&
    (changedQuestions.length === 0 ||
      isIncomplete(current, drafts) ||
      (isOpen(current) && openedQuestions.length === 0));
  if (isCurrentKept) {
    return current;
  }
  return (
    openedQuestions.find(question => isIncomplete(question, drafts)) ??
    findNextIncomplete(questions, current, drafts) ??
    questions.find(isOpen) ??
    findLastClosed(questions, current?.id)
  );
}

function getInputGuard(
  replaced: StudentQuestion | undefined,
  drafts: Drafts,
): InputGuard {
  if (!replaced || !isOpen(replaced)) {
    return 'none';
  }
  const wasTyping =
    isTypedAnswer(replaced) && getUnsentAnswer(replaced, drafts) !== undefined;
  return wasTyping ? 'confirmation' : 'delay';
}

/** Decides what is on screen after the session's questions change. */
export function updateSelection(
  selection: Selection,
  questions: StudentQuestion[],
  drafts: Drafts,
): Selection {
  const current = selectCurrent(selection, questions, drafts);
  if (current?.id === selection.currentId) {
    return { ...selection, questions };
  }
  const seenQuestions = questions.filter(
    ({ id, response }) => id === selection.currentId || response || drafts[id],
  );
  const replaced = selection.questions.find(
    ({ id }) => id === selection.currentId,
  );
  return {
    questions,
    currentId: current?.id,
    previousId: findLastClosed(seenQuestions, selection.currentId)?.id,
    inputGuard: getInputGuard(replaced, drafts),
  };
}

/** Whether a closed question has anything to tell the student beyond what they answered. */
export function hasResultToShow(question: StudentQuestion, drafts: Drafts) {
  const { feedback } = question;
  return (
    !isOpen(question) &&
    (getUnsentAnswer(question, drafts) !== undefined ||
      Boolean(feedback?.correct || feedback?.explanation) ||
      isGraded(question))
  );
}
