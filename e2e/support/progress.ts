import moment from 'moment';
import type { Account } from '../harness';
import { runWholeSession } from './sessions';

/** Runs a whole session in which the student gives `answers`, in question order. */
export function completeSession(
  { teacher, student, sessionInput },
  answers: string[],
  sessionFields = {},
) {
  return runWholeSession(
    teacher,
    { ...sessionInput, ...sessionFields },
    [student],
    [answers],
  );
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
