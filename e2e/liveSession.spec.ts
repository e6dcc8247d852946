import type { Page } from '@playwright/test';
import { expect } from './harness';
import { getField, pressButton, pressTab } from './support/interactions';
import {
  createLiveClass,
  getTile,
  openLiveScreen,
  submitAnswers,
  test,
} from './support/liveClass';
import { openQuestion } from './support/sessions';

const NOTE_LABEL = 'Note (only you can see this)';

/** Opens the live screen on a question that the students have answered. */
async function openAnsweredQuestion(
  openDevice,
  questionIndex: number,
  answers: (string | null)[],
) {
  const liveClass = await createLiveClass(answers.length);
  const { teacher, session, students } = liveClass;
  const run = await openQuestion(teacher, session, questionIndex);
  await submitAnswers(students, run, answers);
  const device = await openDevice(teacher);
  await openLiveScreen(device.page);
  await getTile(device.page, 'Aaliyah Jones').waitFor();
  return { ...liveClass, ...device, run };
}

function getFigure(page: Page, text: string) {
  return page.getByText(text, { exact: true });
}

test('the grid catches up after a dropped connection', async ({
  openDevice,
}) => {
  const { page, goOffline, goOnline, teacher, session, students } =
    await openAnsweredQuestion(openDevice, 0, [null, null]);
  await goOffline();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  const nextRun = await openQuestion(teacher, session, 2);
  await submitAnswers(students, nextRun, ['unit rate', 'ratio']);

  await goOnline();

  await expect(getTile(page, 'Aaliyah Jones, Correct')).toBeVisible();
  await expect(getTile(page, 'Amir Haddad, Wrong, ratio')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('35 tiles fit without scrolling when everyone is correct', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(
    openDevice,
    1,
    Array(35).fill('25 miles per gallon'),
  );

  await expect(getTile(page, 'Zoe Anderson')).toBeInViewport({ ratio: 1 });
});

test('a double tap on Next question launches one question', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(openDevice, 0, [null]);

  await page
    .getByRole('button', { name: 'Next question' })
    .dblclick({ delay: 80 });

  await page
    .getByRole('button', { name: 'Next question' })
    .click({ trial: true });
  await expect(
    page.getByRole('tab', { name: 'Question 3, Not launched' }),
  ).toBeVisible();
});

test('a removed student leaves the grid and the totals', async ({
  openDevice,
}) => {
  const { page, teacher, schoolClass, students } = await openAnsweredQuestion(
    openDevice,
    0,
    ['3:2', '4:6'],
  );

  await teacher.api.delete(
    `/classes/${schoolClass.id}/students/${students[0].user.id}`,
  );

  await expect(getFigure(page, '100% answered · 1/1')).toBeVisible();
  await expect(getTile(page, 'Aaliyah Jones')).toBeHidden();
});

test('accepting an answer regrades everyone who gave it, until it is undone', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(openDevice, 2, [
    'a unit rate',
    'a unit rate',
    'A  Unit rate',
    'ratio',
  ]);
  await pressTab(page, 'Answers');

  await pressButton(page, 'Accept, a unit rate');
  await expect(getFigure(page, '75% correct')).toBeVisible();

  await pressButton(page, 'Undo, a unit rate');
  await expect(getFigure(page, '0% correct')).toBeVisible();
});

test('an accepted answer can be saved to the assessment', async ({
  openDevice,
}) => {
  const { page, teacher, assessment } = await openAnsweredQuestion(
    openDevice,
    2,
    ['a unit rate'],
  );
  await pressTab(page, 'Answers');
  await pressButton(page, 'Accept, a unit rate');

  await pressButton(page, 'Save for next time, a unit rate');

  await page.getByText('Accepted, and saved to the assessment').waitFor();
  const { questions } = await teacher.api.get(`/assessments/${assessment.id}`);
  expect(questions[2].acceptedAnswers).toEqual(['a unit rate']);
});

test('changing the correct answer regrades, until it is undone', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(openDevice, 0, ['3:2']);
  await pressTab(page, 'Answers');

  await page
    .getByRole('button', { name: /^Change the correct answer/ })
    .click();
  await page.getByRole('radio', { name: 'A, 3:2' }).click();
  await pressButton(page, 'Regrade');
  await expect(getFigure(page, '100% correct')).toBeVisible();

  await pressButton(page, 'Undo the change of correct answer');
  await expect(getFigure(page, '0% correct')).toBeVisible();
});

test('a question can be left out of the scores', async ({ openDevice }) => {
  const { page, teacher, session } = await openAnsweredQuestion(openDevice, 0, [
    '3:2',
  ]);
  await pressTab(page, 'Answers');

  await page.getByRole('switch', { name: 'Leave out of scores' }).click();

  await getFigure(page, '0% left out').waitFor();
  const { questions } = await teacher.api.get(
    `/sessions/${session.id}/teacher-snapshot`,
  );
  expect(questions[0].isExcluded).toBe(true);
});

test('Ask again shows both distributions', async ({ openDevice }) => {
  const { page, teacher, session, students } = await openAnsweredQuestion(
    openDevice,
    0,
    ['3:2', '4:6'],
  );
  await pressTab(page, 'Answers');

  await pressButton(page, 'Ask again');
  await getFigure(page, '0% answered · 0/2').waitFor();
  await submitAnswers(students, await openQuestion(teacher, session), ['4:6']);

  await expect(
    page.getByLabel('B · 4:6, First time: 1, Second time: 2'),
  ).toBeVisible();
});

test('a flag is added on one device, then edited and resolved on another', async ({
  openDevice,
}) => {
  const { page, teacher } = await openAnsweredQuestion(openDevice, 0, ['3:2']);
  const { page: otherPage } = await openDevice(teacher);
  await openLiveScreen(otherPage);

  await getTile(page, 'Aaliyah Jones').click();
  await getField(page, NOTE_LABEL).fill('Flips the ratio');
  await pressButton(page, 'Flag for intervention');

  await getTile(otherPage, 'Aaliyah Jones, .*Flagged').click();
  await pressButton(otherPage, 'Edit note for Aaliyah Jones: Flips the ratio');
  await otherPage
    .getByRole('dialog')
    .last()
    .getByLabel(NOTE_LABEL)
    .filter({ hasText: 'Flips' })
    .fill('Retaught');
  await pressButton(otherPage, 'Save note');
  await pressButton(otherPage, 'Resolve, Aaliyah Jones, Retaught');

  await expect(getTile(page, 'Aaliyah Jones')).toHaveAccessibleName(
    'Aaliyah Jones, Wrong, A · 3:2',
  );
});

test('the presentation view shows no name, even from a toast', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(openDevice, 0, ['3:2']);
  await getTile(page, 'Aaliyah Jones').click();
  await pressButton(page, 'Flag for intervention');
  await page.getByText('Flagged Aaliyah Jones').waitFor();

  await pressButton(page, 'Presentation view');

  await page.getByRole('dialog').getByText('1 of 1 answered').waitFor();
  expect(await page.locator('body').innerHTML()).not.toContain('Aaliyah');
});

test('the presentation view reveals results and the answer only on request', async ({
  openDevice,
}) => {
  const { page } = await openAnsweredQuestion(openDevice, 0, ['3:2', '4:6']);
  await pressButton(page, 'Presentation view');
  const correctChoice = page.getByRole('group', { name: /^B · 4:6/ });
  await expect(correctChoice).toHaveAccessibleName('B · 4:6');

  await page.getByRole('checkbox', { name: 'Show results' }).click();
  await expect(correctChoice).toHaveAccessibleName('B · 4:6, 50%');

  await page.getByRole('checkbox', { name: 'Show answer' }).click();
  await expect(correctChoice).toHaveAccessibleName('B · 4:6, 50%, Correct');

  await pressButton(page, 'Next question');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
});

test("the overview shows each student's progress with all questions open", async ({
  openDevice,
}) => {
  const { teacher, session, students } = await createLiveClass(2, {
    launchMode: 'concurrent',
  });
  const { page } = await openDevice(teacher);
  await openLiveScreen(page);
  await pressButton(page, 'Launch all');
  await pressTab(page, 'Overview');

  await submitAnswers(students, await openQuestion(teacher, session, 0), [
    '4:6',
    null,
  ]);
  await submitAnswers(students, await openQuestion(teacher, session, 2), [
    'ratio',
    null,
  ]);

  await expect(
    getTile(page, 'Aaliyah Jones, 2 of 3 answered, 1 correct'),
  ).toBeVisible();
  await expect(getTile(page, 'Amir Haddad, 0 of 3 answered')).toBeVisible();
});
