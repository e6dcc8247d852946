import {
  capture,
  createStudent,
  expect,
  failRequests,
  holdRequests,
  test,
} from '../harness';
import { createStudentClassroom } from '../support/answering';
import { createClass, joinClass } from '../support/classes';
import { pressButton, pressTab } from '../support/interactions';
import {
  completeSession,
  createGoal,
  getDateInDays,
} from '../support/progress';

const CORRECT_ANSWERS = ['25 miles per gallon', '3/4', 'unit rate'];
const WRONG_ANSWERS = ['6 miles per gallon', '4/3', 'ratio'];

async function createHistory() {
  const classroom = await createStudentClassroom();
  for (const correctCount of [1, 2, 1, 2, 3, 3, 2]) {
    await completeSession(classroom, [
      ...CORRECT_ANSWERS.slice(0, correctCount),
      ...WRONG_ANSWERS.slice(correctCount),
    ]);
  }
  return classroom;
}

test('my progress', async ({ openDevice, t }) => {
  const { teacher, student } = await createHistory();
  await joinClass(
    student,
    await createClass(teacher, { name: 'Life Science' }),
  );
  const { page, goOffline, goOnline } = await openDevice(student);
  await pressTab(page, t('tabs.progress'));
  await expect(page.getByText(t('progress:skills'))).toBeVisible();
  await capture(page, 'progress');

  const endpoint = 'GET /sessions/*/student-snapshot';
  const restore = await failRequests(page, endpoint);
  const release = await holdRequests(page, endpoint);
  await page.getByText('Unit rates').first().click();
  await capture(page, 'progress-session-review-loading');
  await release();
  await expect(page.getByText(t('loadFailed'))).toBeVisible();
  await capture(page, 'progress-session-review-error');
  await goOffline();
  await capture(page, 'progress-session-review-offline');
  await restore();
  await goOnline();
  await expect(page.getByText(t('answer:outcomes.wrong'))).toBeVisible();
  await capture(page, 'progress-session-review');
});

test('goals', async ({ openDevice, t }) => {
  const { student, target } = await createHistory();
  const { items } = await student.api.get('/standards?query=6.NS.A.1');
  await createGoal(student, { standardId: target.id, targetPct: 60 });
  await createGoal(student, { standardId: target.id, targetPct: 67 });
  await createGoal(student, {
    standardId: items[0].id,
    dueDate: getDateInDays(-2),
  });
  const { page } = await openDevice(student);
  await pressTab(page, t('tabs.goals'));
  await expect(page.getByText(t('goals:states.pastDue'))).toBeVisible();
  await capture(page, 'goals');

  await page.getByText(target.code).first().click();
  await expect(page.getByText(t('goals:form.editTitle'))).toBeVisible();
  await capture(page, 'goals-edit');
  await pressButton(page, t('goals:delete.action'));
  await expect(page.getByText(t('goals:delete.title'))).toBeVisible();
  await capture(page, 'goals-delete');
});

test('goals, with a suggestion', async ({ openDevice, t }) => {
  const { page } = await openDevice((await createHistory()).student);
  await pressTab(page, t('tabs.goals'));
  await expect(page.getByText(t('goals:suggestion.title'))).toBeVisible();
  await capture(page, 'goals-suggestion');

  await pressButton(page, t('goals:create'));
  await pressButton(page, t('goals:form.submit'));
  await expect(page.getByText(t('goals:form.skillRequired'))).toBeVisible();
  await capture(page, 'goals-new');
});

for (const [name, endpoint] of [
  ['progress', 'GET /me/progress'],
  ['goals', 'GET /goals'],
]) {
  test(`${name}, without data`, async ({ openDevice, t }) => {
    const { page, goOffline, goOnline } = await openDevice(
      await createStudent(),
    );
    const expectText = (key: string) =>
      expect(page.getByText(t(key), { exact: true }).last()).toBeVisible();
    await expectText('studentHome:empty.title');
    const restore = await failRequests(page, endpoint);
    const release = await holdRequests(page, endpoint);
    await pressTab(page, t(`tabs.${name}`));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);
    await release();
    await expectText('loadFailed');
    await capture(page, `${name}-error`);
    await restore();
    await goOffline();
    await expectText('offline.heading');
    await capture(page, `${name}-offline`);
    await goOnline();
    await expectText(`${name}:empty.title`);
    await capture(page, `${name}-empty`);
  });
}
