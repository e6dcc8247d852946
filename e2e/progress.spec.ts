import { expect, test } from './harness';
import { createStudentClassroom } from './support/answering';
import { buildQuestion } from './support/assessments';
import { createClass, joinClass } from './support/classes';
import { getField, pressButton, pressTab } from './support/interactions';
import { completeSession, createGoal, getDateInDays } from './support/progress';

/** The student has earned 1 of 3 points on the target PCT-1. */
async function createScoredClassroom(sessionFields = {}) {
  const classroom = await createStudentClassroom(
    [1, 2, 3].map(() => buildQuestion()),
  );
  const answers = ['25', '10', '10'];
  const session = await completeSession(classroom, answers, sessionFields);
  return { ...classroom, session };
}

async function openExistingGoal(openDevice) {
  const { student, target } = await createScoredClassroom();
  await createGoal(student, { standardId: target.id });
  const { page } = await openDevice(student);
  await pressTab(page, 'Goals');
  await page.getByRole('button', { name: /^PCT-1/ }).click();
  return page;
}

test('filters My progress to the class tapped on Home', async ({
  openDevice,
}) => {
  const { teacher, student } = await createScoredClassroom();
  await joinClass(student, await createClass(teacher, { name: 'Science' }));
  const { page } = await openDevice(student);

  await page.getByRole('button', { name: /^Science/ }).click();
  await expect(page.getByText('No scores yet')).toBeVisible();

  await page.getByRole('radio', { name: 'All classes' }).click();
  await expect(page.getByText('Unit rates')).toBeVisible();
});

test('reveals the correct answers of a past session once feedback is turned on', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createScoredClassroom({
    showFeedback: false,
  });
  const { page } = await openDevice(student);
  await pressTab(page, 'My progress');
  await page.getByRole('button', { name: /^Unit rates, Period 3/ }).click();
  await expect(page.getByText('1 of 3 points')).toBeVisible();
  await expect(page.getByText('The answer is 25')).toHaveCount(0);

  await teacher.api.patch(`/sessions/${session.id}`, { showFeedback: true });

  await expect(page.getByText('The answer is 25')).toHaveCount(2);
});

test('creates the suggested goal from My progress', async ({ openDevice }) => {
  const { student } = await createScoredClassroom();
  const { page } = await openDevice(student);
  await pressTab(page, 'My progress');

  await pressButton(page, 'Set a goal for PCT-1');
  await pressButton(page, 'Save goal');

  await expect(page.getByText('33% mastery · goal 45%')).toBeVisible();
});

test('creates a goal with a standard, a target and a due date', async ({
  openDevice,
}) => {
  const { student } = await createStudentClassroom();
  const { page } = await openDevice(student);
  const dueDate = getDateInDays(10);
  await pressTab(page, 'Goals');
  await pressButton(page, 'New goal');

  await pressButton(page, 'Skill: Choose a skill');
  await getField(page, 'Search by skill or code').fill('6.RP.A.2');
  await page.getByRole('radio', { name: /^Unit rates, 6/ }).click();
  await getField(page, 'Mastery to reach').fill('85%');
  await page.getByRole('button', { name: /^Due date/ }).click();
  await page.getByRole('textbox', { name: 'Date (YYYY-MM-DD)' }).fill(dueDate);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save goal');

  await expect(page.getByText('Not enough data · goal 85%')).toBeVisible();
  expect((await student.api.get('/goals')).items).toMatchObject([
    { code: '6.RP.A.2', targetPct: 85, dueDate },
  ]);
});

test('edits a goal', async ({ openDevice }) => {
  const page = await openExistingGoal(openDevice);

  await getField(page, 'Mastery to reach').fill('30');
  await pressButton(page, 'Save goal');

  await expect(page.getByText('1 of 1 met')).toBeVisible();
});

test('deletes a goal after a confirmation', async ({ openDevice }) => {
  const page = await openExistingGoal(openDevice);

  await pressButton(page, 'Delete goal');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Set your first goal')).toBeVisible();
});
