import type { Schemas } from '../services/api';

export type StudentSnapshot = Schemas['StudentSnapshot'];
export type StudentQuestion = Schemas['StudentQuestion'];

/** `submitted` is an answer whose result is withheld or that is not scored. */
export type Outcome = 'correct' | 'wrong' | 'submitted' | 'unanswered';

export function isOpen({ questionRun }: StudentQuestion): boolean {
  return questionRun.state === 'open';
}

/** Whether the student may see that their answer is right or wrong. */
export function isGraded({ feedback }: StudentQuestion): boolean {
  return feedback !== null && feedback.isCorrect !== null;
}

export function getOutcome(question: StudentQuestion): Outcome {
  if (isGraded(question)) {
    return question.feedback?.isCorrect ? 'correct' : 'wrong';
  }
  return question.response ? 'submitted' : 'unanswered';
}

/** Keeps the highest revision, and ignores a response to any run but a question's latest. */
export function applyResponse(
  snapshot: StudentSnapshot,
  response: Schemas['StudentResponse'],
): StudentSnapshot {
  const questions = snapshot.questions.map(question => {
    const isNewer =
      isOpen(question) &&
      question.questionRun.id === response.questionRunId &&
      response.revision > (question.response?.revision ?? 0);
    return isNewer ? { ...question, response } : question;
  });
  return { ...snapshot, questions };
}

/** A slow snapshot can predate a response that the server has since acknowledged. */
export function mergeSnapshots(
  cached: StudentSnapshot | undefined,
  fetched: StudentSnapshot,
): StudentSnapshot {
  const responses = cached?.questions.flatMap(({ response }) => response ?? []);
  return responses?.reduce(applyResponse, fetched) ?? fetched;
}
