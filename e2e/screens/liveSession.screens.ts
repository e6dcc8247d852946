import {
  capture,
  createTeacher,
  expect,
  failRequests,
  holdRequests,
} from '../harness';
import { createAssessment } from '../support/assessments';
import { createClass } from '../support/classes';
import { pressButton } from '../support/interactions';
import {
  buildUnitRateQuestions,
  createClassWithTicket,
  createLiveClass,
  getTile,
  openLiveScreen,
  selectLiveTab,
  submitAnswers,
  test,
} from '../support/liveClass';
import { endSession, openQuestion, startSession } from '../support/sessions';

const [CORRECT, INVERTED, SUBTRACTED] = ['25', '0.04', '144'].map(
  value => `${value} miles per gallon`,
) as [string, string, string];
const RATE_ANSWERS = [
  ...[CORRECT, CORRECT, INVERTED, CORRECT, null, CORRECT, INVERTED],
  ...[CORRECT, CORRECT, null, CORRECT, SUBTRACTED, CORRECT],
];
const TEXT_ANSWERS = [
  ...['unit rate', 'Unit rate', 'a unit rate', 'unit  rate', 'ratio', null],
  ...['a unit rate', 'unit rate', 'proportion', 'unit rate', 'ratio'],
];

test('start sheet', async ({ openDevice, t }) => {
  const { teacher, schoolClass, target } = await createClassWithTicket(3);
  const questions = buildUnitRateQuestions([target.id]);
  for (const [title, format] of [
    ['Ratios unit test', 'exam'],
    ['How sure do you feel?', 'poll'],
    ['Ratio warm-up', 'launch'],
  ]) {
    await createAssessment(teacher, { title, format, questions });
  }
  const { page } = await openDevice(teacher);
  await pressButton(page, t('classes:home.startSessionIn', schoolClass));
  await page.getByRole('radio', { name: /Ratio warm-up/ }).waitFor();
  await capture(page, 'live-start');

  await startSession(teacher, { classId: schoolClass.id });
  await page.getByText(t('live:banner.open'), { exact: true }).waitFor();
  await pressButton(page, t('startSession'));
  await page.getByText(t('live:start.conflict.open')).waitFor();
  await capture(page, 'live-start-conflict');

  await pressButton(page, t('live:start.conflict.open'));
  await page.getByText(t('live:adHoc.ask')).waitFor();
  await capture(page, 'live-quick-question');
  await page.getByRole('radio', { name: t('questionTypes.numeric') }).click();
  await page.getByRole('switch').last().click();
  await capture(page, 'live-quick-question-key');
  await page.getByRole('radio').last().click();
  await pressButton(page, t('live:adHoc.ask'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await selectLiveTab(page, t('live:tabs.answers'));
  await capture(page, 'live-confidence-poll');
});

test('start sheet, without a library', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const { page, goOffline, goOnline } = await openDevice(teacher);
  const restore = await failRequests(page, 'GET /assessments');
  const release = await holdRequests(page, 'GET /assessments');
  await pressButton(page, t('classes:home.startSessionIn', schoolClass));
  await capture(page, 'live-start-loading');
  await release();
  await page.getByText(t('retry')).waitFor();
  await capture(page, 'live-start-error');
  await goOffline();
  await capture(page, 'live-start-offline');
  await restore();
  await goOnline();
  await expect(
    page.getByRole('radio', { name: t('quickQuestion') }),
  ).toBeChecked();
  await capture(page, 'live-start-empty');
});

test('one question at a time', async ({ openDevice, connectStudents, t }) => {
  const { teacher, session, students } = await createLiveClass(35);
  await connectStudents(
    students.filter((_, index) => index % 13 !== 9),
    session,
  );
  const { page, goOffline, goOnline } = await openDevice(teacher);
  await openLiveScreen(page);
  await getTile(page, 'Aaliyah Jones').waitFor();
  await capture(page, 'live-before-launch');

  await submitAnswers(students, await openQuestion(teacher, session), ['3:2']);
  const rateRun = await openQuestion(teacher, session, 1);
  await submitAnswers(students, rateRun, RATE_ANSWERS);
  await getTile(page, 'Ava Patel').click();
  await page.getByRole('textbox').fill('Flips the two quantities.');
  await capture(page, 'live-student');
  await pressButton(page, t('flags:flagForIntervention'));
  await getTile(page, `Ava Patel.*${t('flags:flagged')}`).waitFor();
  await expect(page.getByText(/Ava Patel/)).toHaveCount(0);
  await capture(page, 'live-grid');

  await goOffline();
  await page.getByText(t('live:reconnecting')).waitFor();
  await capture(page, 'live-reconnecting');
  await goOnline();

  await selectLiveTab(page, t('live:tabs.groups'));
  await capture(page, 'live-groups');

  await pressButton(page, t('live:presentation.open'));
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'live-presentation');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await capture(page, 'live-presentation-revealed');
  await pressButton(page, t('live:presentation.exit'));
  await pressButton(page, t('live:presentation.showNames'));

  const repeat = await teacher.api.post(`/question-runs/${rateRun.id}/repeat`);
  await submitAnswers(students, repeat, [CORRECT, CORRECT, CORRECT, INVERTED]);
  await selectLiveTab(page, t('live:tabs.answers'));
  await page.getByText(t('live:comparison.second')).first().waitFor();
  await capture(page, 'live-ask-again');

  const textRun = await openQuestion(teacher, session, 2);
  await submitAnswers(students, textRun, TEXT_ANSWERS);
  await page.getByText('proportion').last().waitFor();
  await capture(page, 'live-answers');
  await pressButton(page, `${t('live:regrade.accept')}, a unit rate`);
  await page.getByText(t('live:regrade.accepted')).waitFor();
  await page.getByRole('button', { name: /^ratio,/ }).click();
  await capture(page, 'live-answers-regraded');

  await pressButton(page, t('live:endSession'));
  await capture(page, 'live-end-confirmation');
  await pressButton(page, t('cancel'));
  await endSession(teacher, session);
  await selectLiveTab(page, t('live:tabs.students'));
  await page.getByText(t('live:ended')).waitFor();
  await capture(page, 'live-ended');
});

test('all questions at once', async ({ openDevice, t }) => {
  const { teacher, session, students } = await createLiveClass(14, {
    launchMode: 'concurrent',
  });
  const answers = [['4:6', '3:2', '4:6', '4:6'], RATE_ANSWERS, TEXT_ANSWERS];
  for (const [index, runAnswers] of answers.entries()) {
    const run = await openQuestion(teacher, session, index);
    await submitAnswers(students.slice(0, 14 - index * 4), run, runAnswers);
  }
  const { page } = await openDevice(teacher);
  await page.getByText(t('live:banner.open'), { exact: true }).waitFor();
  await capture(page, 'live-banner');
  await openLiveScreen(page);
  await getTile(page, 'Aaliyah Jones').waitFor();
  await capture(page, 'live-small-class');
  await selectLiveTab(page, t('live:tabs.overview'));
  await capture(page, 'live-overview');
});

test('loading, error and empty', async ({ openDevice, t }) => {
  const { teacher } = await createLiveClass(0);
  const endpoint = 'GET /sessions/*/teacher-snapshot';
  let restore = async () => {};
  let release = async () => {};
  const { page, goOffline, goOnline } = await openDevice(teacher, {
    async beforeLaunch(newPage) {
      restore = await failRequests(newPage, endpoint);
      release = await holdRequests(newPage, endpoint);
    },
  });
  await openLiveScreen(page);
  await capture(page, 'live-loading');
  await release();
  await page.getByText(t('loadFailed')).waitFor();
  await capture(page, 'live-error');
  await goOffline();
  await page.getByText(t('offline.heading')).last().waitFor();
  await capture(page, 'live-offline');
  await restore();
  await goOnline();
  await page.getByText(t('live:noStudents')).waitFor();
  await capture(page, 'live-no-students');
  await pressButton(page, t('live:presentation.open'));
  await capture(page, 'live-presentation-waiting');
});
