import type { Page } from '@playwright/test';
import { createTeacher, queryDatabase } from '../harness';
import { buildQuestion, createAssessment, createTarget } from './assessments';
import { createClass, enrollStudents } from './classes';
import { pressButton } from './interactions';
import { runWholeSession } from './sessions';

export async function createClassOf(displayNames: string[], classFields = {}) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher, classFields);
  const students = await enrollStudents(schoolClass, displayNames);
  const target = await createTarget(teacher);
  return { teacher, schoolClass, students, target };
}

interface SessionOptions {
  /** For each student, the answer to each question; null skips it. The default key is "25". */
  answers: (string | null)[][];
  daysAgo?: number;
  showFeedback?: boolean;
  questions?: object[];
  [assessmentField: string]: unknown;
}

/** Runs a session from start to end. Without `questions`, there is one per answer. */
export async function runSession(
  { teacher, schoolClass, students, target },
  {
    answers,
    daysAgo = 0,
    showFeedback = true,
    questions,
    ...fields
  }: SessionOptions,
) {
  const assessment = await createAssessment(teacher, {
    ...fields,
    questions: (questions ?? answers[0]?.map(() => ({})))?.map(question =>
      buildQuestion({ standardIds: [target.id], ...question }),
    ),
  });
  const session = await runWholeSession(
    teacher,
    { classId: schoolClass.id, assessmentId: assessment.id, showFeedback },
    students,
    answers,
  );
  await queryDatabase(
    `update sessions set started_at = started_at - $2 * interval '1 day' where id = $1`,
    [session.id, daysAgo],
  );
  return session;
}

export function pressRow(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

export function openClass(page: Page, name = 'Period 3 Math') {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function openClassAnalytics(page: Page, label = 'Analytics') {
  await openClass(page);
  await pressButton(page, label);
}

export async function openSessionList(page: Page, label = 'Sessions') {
  await openClass(page);
  await page.getByRole('tab', { name: label }).click();
}

export function openSession(page: Page, title = 'Percent of a number') {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
