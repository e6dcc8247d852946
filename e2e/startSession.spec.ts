import { expect, queryDatabase } from './harness';
import { createAssessment } from './support/assessments';
import { pressButton } from './support/interactions';
import {
  buildUnitRateQuestions,
  createClassWithTicket,
  createLiveClass,
  getTile,
  openLiveScreen,
  test,
} from './support/liveClass';

const START_LABEL = 'Start session in Period 3 Math';

async function listSessions(schoolClass) {
  return queryDatabase(
    'select title, state, launch_mode, show_feedback from sessions where class_id = $1 order by created_at',
    [schoolClass.id],
  );
}

test('a recent assessment has a live first question after three taps', async ({
  openDevice,
}) => {
  const { teacher, target } = await createClassWithTicket(1);
  await createAssessment(teacher, {
    questions: buildUnitRateQuestions([target.id]),
  });
  const { page } = await openDevice(teacher);

  await pressButton(page, START_LABEL);
  await page.getByRole('radio', { name: /^Unit rates/ }).click();
  await pressButton(page, 'Start session');

  await expect(page.getByRole('heading', { name: 'Unit rates' })).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Question 1, Open' }),
  ).toBeVisible();
});

test('a summative exam starts with all questions open and feedback off', async ({
  openDevice,
}) => {
  const { teacher, schoolClass, target } = await createClassWithTicket(1);
  const questions = buildUnitRateQuestions([target.id]);
  await createAssessment(teacher, {
    format: 'exam',
    kind: 'summative',
    questions,
  });
  const { page } = await openDevice(teacher);

  await pressButton(page, START_LABEL);
  await pressButton(page, 'Start session');

  await expect(
    page.getByRole('tab', { name: /^Question \d, Open$/ }),
  ).toHaveCount(3);
  expect(await listSessions(schoolClass)).toMatchObject([
    { launch_mode: 'concurrent', show_feedback: false },
  ]);
});

test('starting a second session offers to end the first', async ({
  openDevice,
}) => {
  const { teacher, schoolClass } = await createLiveClass(1);
  const { page } = await openDevice(teacher);
  await page.getByText('Live now').waitFor();

  await pressButton(page, START_LABEL);
  await pressButton(page, 'Start session');
  await pressButton(page, 'End it and start this one');

  await expect(
    page.getByRole('tab', { name: 'Question 1, Open' }),
  ).toBeVisible();
  expect(await listSessions(schoolClass)).toMatchObject([
    { state: 'ended' },
    { state: 'live' },
  ]);
});

test('a quick question starts from a class with nothing prepared', async ({
  openDevice,
}) => {
  const { teacher } = await createClassWithTicket(1);
  const { page } = await openDevice(teacher);

  await pressButton(page, START_LABEL);
  await page.getByRole('radio', { name: /^Quick question/ }).click();
  await pressButton(page, 'Start session');
  await pressButton(page, 'Ask now');

  await expect(
    page.getByRole('tab', { name: 'Question 1, Open' }),
  ).toBeVisible();
});

test('a restart returns to the live screen', async ({ openDevice }) => {
  const { teacher } = await createLiveClass(1);
  const { page } = await openDevice(teacher);
  await openLiveScreen(page);
  await getTile(page, 'Aaliyah Jones').waitFor();

  await page.reload();

  await expect(getTile(page, 'Aaliyah Jones')).toBeVisible();
});

test('a restart while projecting returns to the presentation view', async ({
  openDevice,
}) => {
  const { teacher } = await createLiveClass(1);
  const { page } = await openDevice(teacher);
  await openLiveScreen(page);
  await pressButton(page, 'Presentation view');
  await page.getByText('Get ready').waitFor();

  await page.reload();

  await expect(page.getByText('Get ready')).toBeVisible();
});
