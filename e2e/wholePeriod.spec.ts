import type { Page } from '@playwright/test';
import { expect, queryDatabase } from './harness';
import { buildQuestion, createAssessment } from './support/assessments';
import { pressButton } from './support/interactions';
import {
  createClassWithTicket,
  getTile,
  submitAnswers,
  test,
} from './support/liveClass';

const STUDENT_COUNT = 30;

async function startAssessment(page: Page, title: string) {
  await pressButton(page, 'Start session in Period 3 Math');
  await page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
  await pressButton(page, 'Start session');
}

async function endAndReturnHome(page: Page) {
  await pressButton(page, 'See results');
  await pressButton(page, 'End and see results');
  await page.getByRole('button', { name: 'Class analytics' }).waitFor();
  await pressButton(page, 'Back');
}

/** Waits for the screen to show the question open, then returns its run. */
async function getOpenRun(page: Page, classId: string, questionNumber: number) {
  await page
    .getByRole('tab', { name: `Question ${questionNumber}, Open` })
    .waitFor();
  const [run] = await queryDatabase(
    `select question_runs.id, session_id from question_runs
     join sessions on sessions.id = session_id
     where class_id = $1 and question_runs.state = 'open'`,
    [classId],
  );
  return { id: run.id, sessionId: run.session_id };
}

/** Each student's name, state and, unless correct, answer; then the two totals. */
async function readDatabase(classId: string, runId: string) {
  const rows = await queryDatabase(
    `select display_name, answer, is_correct from enrollments
     join users on users.id = enrollments.student_id
     left join responses on responses.student_id = users.id and question_run_id = $2
     where class_id = $1`,
    [classId, runId],
  );
  const tiles = rows.map(
    ({ display_name: name, answer, is_correct: isCorrect }) => {
      if (answer === null) {
        return `${name}, Waiting`;
      }
      const state = isCorrect === null ? 'Answered' : 'Wrong';
      return isCorrect ? `${name}, Correct` : `${name}, ${state}, ${answer}`;
    },
  );
  const answered = rows.filter(row => row.answer !== null);
  const correct = rows.filter(row => row.is_correct);
  const formatShare = (part, whole) =>
    `${Math.round((part.length / whole.length) * 100)}%`;
  const isScored = rows.some(row => row.is_correct !== null);
  const totals = [
    ...(isScored ? [`${formatShare(correct, answered)} correct`] : []),
    `${formatShare(answered, rows)} answered · ${answered.length}/${rows.length}`,
  ];
  return { tiles: tiles.sort(), totals };
}

async function readScreen(page: Page) {
  const labels = await getTile(
    page,
    '[^,]+, (Correct|Wrong|Answered|Waiting|Not connected)',
  ).evaluateAll(tiles => tiles.map(tile => tile.ariaLabel ?? ''));
  const tiles = labels.map(label =>
    label.replace('Not connected', 'Waiting').replace(/[A-F] · /, ''),
  );
  const totals = await page
    .getByText(/^\d+% (correct|answered)/)
    .allTextContents();
  return { tiles: tiles.sort(), totals };
}

async function expectScreenToEqualDatabase(page: Page, classId: string, run) {
  const expected = await readDatabase(classId, run.id);
  expect(expected.tiles).toHaveLength(STUDENT_COUNT);
  await expect.poll(() => readScreen(page)).toEqual(expected);
}

async function submitChoice(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Submit');
  await page.getByRole('heading', { name: 'Submitted' }).waitFor();
}

test('through a launch, a poll and an exit ticket, the screen equals the database', async ({
  openDevice,
  connectStudents,
}) => {
  test.slow();
  const { teacher, schoolClass, target, students } =
    await createClassWithTicket(STUDENT_COUNT);
  const classId = schoolClass.id;
  const questions = [buildQuestion({ standardIds: [target.id] })];
  await createAssessment(teacher, {
    title: 'Warm-up',
    format: 'launch',
    questions,
  });
  await createAssessment(teacher, {
    title: 'Check-in',
    format: 'poll',
    questions: [buildQuestion({ choices: ['Sure', 'Unsure'], correct: null })],
  });
  const [student, ...classmates] = students;
  const { page } = await openDevice(teacher);
  const studentDevice = await openDevice(student);

  await test.step('launch', async () => {
    await startAssessment(page, 'Warm-up');
    const run = await getOpenRun(page, classId, 1);
    await submitAnswers(classmates, run, ['25', '10', '25', null, '50']);
    await expectScreenToEqualDatabase(page, classId, run);
    await endAndReturnHome(page);
  });

  await test.step('poll', async () => {
    await startAssessment(page, 'Check-in');
    const run = await getOpenRun(page, classId, 1);
    await submitAnswers(classmates, run, ['Sure', 'Unsure', 'Sure', null]);
    await expectScreenToEqualDatabase(page, classId, run);
    await endAndReturnHome(page);
  });

  await test.step('exit ticket, question 1, with changed answers', async () => {
    await startAssessment(page, 'Unit rates');
    const run = await getOpenRun(page, classId, 1);
    await connectStudents(classmates, { id: run.sessionId });
    await studentDevice.page
      .getByRole('button', { name: /^Answer now.*Unit rates/ })
      .click();
    await Promise.all([
      submitAnswers(classmates, run, ['3:2', '4:6', '4:5']),
      submitAnswers(classmates, run, ['4:6', null]),
      submitChoice(studentDevice.page, 'B, 4:6'),
    ]);
    await expectScreenToEqualDatabase(page, classId, run);
  });

  await test.step('question 2, with one student offline', async () => {
    await studentDevice.goOffline();
    await pressButton(page, 'Next question');
    const run = await getOpenRun(page, classId, 2);
    await submitAnswers(classmates, run, [
      '25 miles per gallon',
      '0.04 miles per gallon',
    ]);
    await expect(getTile(page, 'Aaliyah Jones, Not connected')).toBeVisible();
    await expectScreenToEqualDatabase(page, classId, run);
  });

  await test.step('question 3, with the student back', async () => {
    await pressButton(page, 'Next question');
    const run = await getOpenRun(page, classId, 3);
    await submitAnswers(classmates, run, [
      'unit rate',
      'Unit  Rate',
      'ratio',
      null,
    ]);
    await studentDevice.goOnline();
    await studentDevice.page
      .getByRole('textbox', { name: 'Your answer' })
      .fill('unit rate');
    await pressButton(studentDevice.page, 'Submit');
    await expect(getTile(page, 'Aaliyah Jones, Correct')).toBeVisible();
    await pressButton(page, 'Close question');
    await page.getByRole('tab', { name: 'Question 3, Closed' }).waitFor();
    await expectScreenToEqualDatabase(page, classId, run);
  });
});
