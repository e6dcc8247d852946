import type { Page } from '@playwright/test';
import {
  createTeacher,
  queryDatabase,
  type Account,
  type OpenDevice,
} from '../harness';
import { buildQuestion, createAssessment, createTarget } from './assessments';
import { createClass, enrollStudents } from './classes';
import { pressButton } from './interactions';
import { startSession } from './sessions';

export const choiceQuestion = buildQuestion({
  prompt: 'A car travels 150 miles on 6 gallons. What is the unit rate?',
  choices: ['6', '25', '0.04', '900'].map(rate => `${rate} miles per gallon`),
  correct: '25 miles per gallon',
  explanation:
    'A unit rate tells you how much for one. Divide 150 miles by 6 gallons to get the miles for 1 gallon.',
});

export const numericQuestion = buildQuestion({
  type: 'numeric',
  prompt:
    'A recipe uses 3 cups of flour for 4 batches. How many cups is that per batch?',
  choices: [],
  correct: '3/4',
});

export const textQuestion = buildQuestion({
  type: 'text',
  prompt: 'What do we call a rate with a denominator of 1?',
  choices: [],
  correct: 'unit rate',
});

export const booleanQuestion = buildQuestion({
  type: 'tf',
  prompt: 'A ratio compares two quantities.',
  choices: [],
  correct: 'true',
});

/** A teacher, a class with one student, and an assessment whose questions share one target. */
export async function createStudentClassroom(
  questions = [choiceQuestion, numericQuestion, textQuestion],
) {
  const teacher = await createTeacher('Ms. Alvarez');
  const schoolClass = await createClass(teacher);
  const [student] = await enrollStudents(schoolClass, ['Maya Chen']);
  const target = await createTarget(teacher);
  const assessment = await createAssessment(teacher, {
    title: 'Unit rates',
    questions: questions.map(item => ({ ...item, standardIds: [target.id] })),
  });
  const sessionInput = { classId: schoolClass.id, assessmentId: assessment.id };
  return { teacher, student, schoolClass, target, sessionInput };
}

/** A classroom whose session is live, with no question open yet. */
export async function createStudentSession(questions?, sessionFields = {}) {
  const classroom = await createStudentClassroom(questions);
  const session = await startSession(classroom.teacher, {
    ...classroom.sessionInput,
    ...sessionFields,
  });
  return { ...classroom, session };
}

export function pressLiveBanner(page: Page) {
  return page
    .getByRole('button', { name: /^(Answer now|Responder ahora)/ })
    .click();
}

export async function openAnswerScreen(
  openDevice: OpenDevice,
  student: Account,
) {
  const device = await openDevice(student);
  await pressLiveBanner(device.page);
  return device;
}

export async function pressButtons(page: Page, names: string[]) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

export function getChoice(page: Page, letter: string) {
  return page.getByRole('radio', { name: new RegExp(`^${letter}(,|$)`) });
}

export function getAnswerField(page: Page) {
  return page.getByRole('textbox', { name: 'Your answer' });
}

export function getSubmitButton(page: Page) {
  return page.getByRole('button', { name: 'Submit', exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function listStoredAnswers(questionRun) {
  const rows = await queryDatabase(
    'select answer from responses where question_run_id = $1',
    [questionRun.id],
  );
  return rows.map(row => row.answer);
}
