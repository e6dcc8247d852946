import moment from 'moment';
import type { Account } from '../harness';
import {
  endSession,
  openAllQuestions,
  startSession,
  submitResponse,
} from './sessions';

/** Runs a whole session in which the student gives `answers`, in question order. */
export async function completeSession(
  { teacher, student, sessionInput },
  answers: string[],
  sessionFields = {},
) {
  const session = await startSession(teacher, {
    ...sessionInput,
    launchMode: 'concurrent',
    ...sessionFields,
  });
  const questionRuns = await openAllQuestions(teacher, session);
  for (const [index, answer] of answers.entries()) {
    const questionId = session.questions[index].id;
    const questionRun = questionRuns.find(run => run.questionId === questionId);
    await submitResponse(student, questionRun, answer);
  }
  await endSession(teacher, session);
  return session;
}

export function getDateInDays(dayCount: number) {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}

export function createGoal(student: Account, fields) {
  return student.api.post('/goals', {
    targetPct: 80,
    dueDate: getDateInDays(30),
    ...fields,
  });
}
