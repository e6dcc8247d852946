import {
  capture,
  createStudent,
  expect,
  failRequests,
  holdRequests,
  test,
} from '../harness';
import {
  booleanQuestion,
  choiceQuestion,
  createStudentClassroom,
  createStudentSession,
  getChoice,
  numericQuestion,
  pressButtons,
  pressLiveBanner,
  textQuestion,
} from '../support/answering';
import { createClass, joinClass } from '../support/classes';
import { pressButton } from '../support/interactions';
import { completeSession } from '../support/progress';
import {
  closeQuestionRun,
  endSession,
  openAllQuestions,
  openQuestion,
  startSession,
} from '../support/sessions';

const SNAPSHOT_ENDPOINT = 'GET /sessions/*/student-snapshot';

async function captureWithText(page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true })).not.toHaveCount(
    0,
  );
  await capture(page, name);
}

test('student home', async ({ openDevice, t }) => {
  const classroom = await createStudentClassroom();
  const { teacher, student, sessionInput } = classroom;
  await completeSession(classroom, ['25 miles per gallon', '3/4', 'ratio']);
  const science = { name: 'Life Science', subject: 'Science' };
  await joinClass(student, await createClass(teacher, science));
  await startSession(teacher, sessionInput);
  const { page, goOffline } = await openDevice(student);
  await captureWithText(page, 'Life Science', 'student-home');
  await goOffline();
  await captureWithText(page, t('offline.title'), 'student-home-offline');
});

test('student home, without data', async ({ openDevice, t }) => {
  let release = async () => {};
  const { page, goOffline } = await openDevice(await createStudent(), {
    async beforeLaunch(newPage) {
      await failRequests(newPage, 'GET /classes');
      release = await holdRequests(newPage, 'GET /classes');
    },
  });
  await captureWithText(page, 'Maya', 'student-home-loading');
  await release();
  await captureWithText(page, t('loadFailed'), 'student-home-error');
  await goOffline();
  await captureWithText(
    page,
    t('offline.heading'),
    'student-home-offline-empty',
  );
});

test('student home, first run', async ({ openDevice, t }) => {
  const { schoolClass } = await createStudentClassroom();
  const { page } = await openDevice(await createStudent());
  await captureWithText(
    page,
    t('studentHome:empty.title'),
    'student-home-empty',
  );
  await page.getByRole('textbox').fill('AAAAAA');
  await pressButton(page, t('studentHome:join.submit'));
  await captureWithText(
    page,
    t('errors:codes.unknownJoinCode'),
    'student-home-wrong-code',
  );
  await page.getByRole('textbox').fill(schoolClass.joinCode);
  await pressButton(page, t('studentHome:join.submit'));
  await captureWithText(
    page,
    t('account:permission.allow'),
    'student-home-joined',
  );
});

test('answer, one question at a time', async ({ openDevice, t }) => {
  const { teacher, student, session } = await createStudentSession();
  const { page, goOffline, goOnline } = await openDevice(student);
  await pressLiveBanner(page);
  await captureWithText(page, t('answer:waiting.title'), 'answer-waiting');

  const questionRun = await openQuestion(teacher, session);
  await getChoice(page, 'B').click();
  await capture(page, 'answer-choice');
  await pressButton(page, t('answer:submit'));
  await captureWithText(page, t('answer:changeAnswer'), 'answer-submitted');
  await closeQuestionRun(teacher, questionRun);
  await captureWithText(page, t('answer:outcomes.correct'), 'answer-correct');

  await openQuestion(teacher, session, 1);
  await pressButtons(page, ['3', t('answer:keypad.slash'), '4']);
  await capture(page, 'answer-previous-result');
  await goOffline();
  await captureWithText(page, t('answer:reconnect'), 'answer-numeric-offline');
  await goOnline();
  await pressButton(page, t('answer:dismissResult'));
  await capture(page, 'answer-numeric');

  const textRun = await openQuestion(teacher, session, 2);
  await captureWithText(page, textQuestion.prompt, 'answer-interrupted');
  await pressButton(page, t('answer:startQuestion', { number: 3 }));
  await pressButton(page, t('answer:dismissResult'));
  await page.getByRole('textbox').fill('ratio');
  await capture(page, 'answer-text');
  await pressButton(page, t('answer:submit'));
  await expect(page.getByText(t('answer:changeAnswer'))).toBeVisible();
  await closeQuestionRun(teacher, textRun);
  await captureWithText(page, t('answer:outcomes.wrong'), 'answer-wrong');

  await endSession(teacher, session);
  await captureWithText(page, t('answer:ended'), 'answer-ended');
});

test('answer, all questions at once', async ({ openDevice, t }) => {
  const { teacher, student, session } = await createStudentSession(
    [booleanQuestion, numericQuestion, choiceQuestion, textQuestion],
    { launchMode: 'concurrent', showFeedback: false },
  );
  await openAllQuestions(teacher, session);
  const { page } = await openDevice(student);
  await pressLiveBanner(page);
  await page.getByRole('radio').first().click();
  await capture(page, 'answer-concurrent');
  await pressButton(page, t('answer:submit'));
  await captureWithText(
    page,
    t('answer:nextQuestion'),
    'answer-concurrent-submitted',
  );
  await pressButton(page, t('answer:nextQuestion'));
  await pressButtons(page, [t('answer:keypad.minus'), t('answer:submit')]);
  await captureWithText(
    page,
    t('errors:fields.invalidNumber'),
    'answer-refused',
  );
  await pressButton(page, t('answer:overview.open'));
  await captureWithText(page, t('answer:statuses.unsent'), 'answer-overview');
  await page.keyboard.press('Escape');
  await teacher.api.post(`/sessions/${session.id}/questions`, {
    type: 'mc',
    choices: ['A', 'B', 'C', 'D'],
  });
  await page.getByRole('tab', { name: /5/ }).click();
  await captureWithText(page, t('answer:spokenPrompt'), 'answer-quick');
  await teacher.api.post(`/sessions/${session.id}/question-runs/close`);
  await captureWithText(page, t('answer:closed'), 'answer-closed');
  await endSession(teacher, session);
  await captureWithText(page, t('answer:ended'), 'answer-ended-no-feedback');
});

test('answer, without a snapshot', async ({ openDevice, t }) => {
  const { teacher, student, schoolClass } = await createStudentSession();
  const { page, goOffline, goOnline } = await openDevice(student);
  const restore = await failRequests(page, SNAPSHOT_ENDPOINT);
  const release = await holdRequests(page, SNAPSHOT_ENDPOINT);
  await pressLiveBanner(page);
  await captureWithText(page, t('answer:submit'), 'answer-loading');
  await release();
  await captureWithText(page, t('loadFailed'), 'answer-error');
  await restore();
  await goOffline();
  await captureWithText(page, t('answer:reconnect'), 'answer-offline');
  await teacher.api.delete(
    `/classes/${schoolClass.id}/students/${student.user.id}`,
  );
  await goOnline();
  await captureWithText(page, t('answer:removed.title'), 'answer-removed');
});
