import { expect, holdRequests, test } from '../harness';
import {
  createStudentSession,
  getChoice,
  getHeading,
  getSubmitButton,
  listStoredAnswers,
  openAnswerScreen,
  pressLiveBanner,
} from '../support/answering';
import { pressButton } from '../support/interactions';
import { closeQuestionRun, openQuestion } from '../support/sessions';

test('acceptance check 5: a changed answer replaces the stored one', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createStudentSession();
  const questionRun = await openQuestion(teacher, session);
  const { page } = await openAnswerScreen(openDevice, student);
  await getChoice(page, 'A').click();
  await pressButton(page, 'Submit');

  await pressButton(page, 'Change answer');
  await getChoice(page, 'B').click();
  await pressButton(page, 'Submit');

  await expect(page.getByText('You answered 25 miles')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['25 miles per gallon']);
});

test('acceptance check 6: a submission to a closed question is rejected with "Question closed"', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createStudentSession();
  const questionRun = await openQuestion(teacher, session);
  const { page } = await openAnswerScreen(openDevice, student);
  await getChoice(page, 'B').click();
  // The device has not learned of the close when the student submits.
  const release = await holdRequests(page, 'GET /sessions/*/student-snapshot');
  await closeQuestionRun(teacher, questionRun);
  const refusal = page.waitForResponse(/responses$/);

  await pressButton(page, 'Submit');

  expect((await refusal).status()).toBe(409);
  await expect(page.getByText('Question closed')).toBeVisible();
  await release();
  await expect(getHeading(page, 'Question closed')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual([]);
});

test('acceptance check 11: the Answer screen opened offline disables Submit and shows "Reconnect to answer"', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createStudentSession();
  await openQuestion(teacher, session);
  const { page, goOffline } = await openDevice(student);
  await expect(page.getByText('Live now')).toBeVisible();
  await goOffline();

  await pressLiveBanner(page);

  await expect(page.getByText('Reconnect to answer')).toBeVisible();
  await expect(getSubmitButton(page)).toBeDisabled();
});
