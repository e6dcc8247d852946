import type { Page } from '@playwright/test';
import { expect, test } from './harness';
import { createCleanup } from './harness/cleanup';
import { getEnvironment } from './harness/environment';
import { findFreePort } from './harness/ports';
import { startPreview } from './harness/startPreview';
import { startServer } from './harness/startServer';
import {
  createStudentSession,
  getAnswerField,
  getHeading,
  getSubmitButton,
  listStoredAnswers,
  numericQuestion,
  openAnswerScreen,
  pressLiveBanner,
  textQuestion,
} from './support/answering';
import { pressButton } from './support/interactions';
import { openQuestion } from './support/sessions';

async function createOpenTextQuestion() {
  const scenario = await createStudentSession([textQuestion, numericQuestion]);
  const questionRun = await openQuestion(scenario.teacher, scenario.session);
  return { ...scenario, questionRun };
}

/** A student has typed "unit rate" and not yet submitted it. */
async function typeAnswer(openDevice) {
  const scenario = await createOpenTextQuestion();
  const device = await openAnswerScreen(openDevice, scenario.student);
  await getAnswerField(device.page).fill('unit rate');
  return { ...scenario, ...device };
}

/** The preview's AppState follows the document's visibility. */
function setVisibility(page: Page, value: 'hidden' | 'visible') {
  return page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', {
      value: state,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('stores one response for a double tap', async ({ openDevice }) => {
  const { page, questionRun } = await typeAnswer(openDevice);

  await getSubmitButton(page).dblclick();

  await expect(getHeading(page, 'Submitted')).toBeVisible();
  expect(await listStoredAnswers(questionRun)).toEqual(['unit rate']);
});

test('resumes a session after a restart', async ({ openDevice }) => {
  const { page, teacher, session } = await typeAnswer(openDevice);
  await getSubmitButton(page).click();
  await getHeading(page, 'Submitted').waitFor();

  await page.reload();
  await pressLiveBanner(page);

  await expect(page.getByText('You answered unit rate')).toBeVisible();
  await openQuestion(teacher, session, 1);
  await expect(getHeading(page, numericQuestion.prompt)).toBeVisible();
});

test('restores unsubmitted text after a restart', async ({ openDevice }) => {
  const { page } = await typeAnswer(openDevice);

  await page.reload();
  await pressLiveBanner(page);

  await expect(getAnswerField(page)).toHaveValue('unit rate');
});

test('shows the question that opened while the phone was locked', async ({
  openDevice,
}) => {
  const { teacher, student, session } = await createOpenTextQuestion();
  // A suspended app's socket delivers nothing, and reports no disconnect.
  let suspendSocket = () => {};
  const { page } = await openDevice(student);
  await page.routeWebSocket(/socket\.io/, socket => {
    const serverSocket = socket.connectToServer();
    suspendSocket = () => serverSocket.onMessage(() => {});
  });
  await page.reload();
  await pressLiveBanner(page);
  await getAnswerField(page).fill('unit rate');
  await pressButton(page, 'Submit');
  await expect(getHeading(page, 'Submitted')).toBeVisible();
  await setVisibility(page, 'hidden');
  suspendSocket();
  await openQuestion(teacher, session, 1);

  await setVisibility(page, 'visible');

  await expect(getHeading(page, numericQuestion.prompt)).toBeVisible();
});

test('submits while the device wrongly reports being offline', async ({
  openDevice,
}) => {
  const { page, setNetworkStatus } = await typeAnswer(openDevice);
  await setNetworkStatus(false);

  await pressButton(page, 'Submit');

  await expect(getHeading(page, 'Submitted')).toBeVisible();
});

test('keeps the typed answer, unsent, through a dropped connection', async ({
  openDevice,
}) => {
  const { page, goOffline, goOnline, questionRun } =
    await typeAnswer(openDevice);
  await goOffline();
  await expect(page.getByText('Reconnect to answer')).toBeVisible();
  await expect(getSubmitButton(page)).toBeDisabled();

  await goOnline();

  await expect(getSubmitButton(page)).toBeEnabled();
  await expect(getAnswerField(page)).toHaveValue('unit rate');
  expect(await listStoredAnswers(questionRun)).toEqual([]);
});

test('learns after a timeout that the answer was stored, without resending it', async ({
  openDevice,
}) => {
  const { page } = await typeAnswer(openDevice);
  let requestCount = 0;
  // The server receives the request, and its reply never reaches the device.
  await page.route(/responses$/, async route => {
    requestCount += 1;
    await route.fetch();
  });

  await pressButton(page, 'Submit');

  await expect(getHeading(page, 'Submitted')).toBeVisible({ timeout: 30_000 });
  expect(requestCount).toBe(1);
});

test('keeps the typed answer and follows the session after a server restart', async ({
  openDevice,
}) => {
  test.slow();
  const { teacher, student, session } = await createOpenTextQuestion();
  // A second server on the same database, so that other tests keep theirs.
  const { databaseUrl } = getEnvironment();
  const apiUrl = `http://127.0.0.1:${await findFreePort()}`;
  const firstProcess = createCleanup();
  const cleanup = createCleanup();
  cleanup.add(firstProcess.run);
  try {
    await startServer(
      databaseUrl,
      apiUrl,
      firstProcess,
      'e2e-before-restart.log',
    );
    const { page } = await openDevice(student);
    await page.goto(await startPreview(apiUrl, cleanup));
    await pressLiveBanner(page);
    await getAnswerField(page).fill('unit rate');
    await firstProcess.run();
    await expect(page.getByText('Reconnect to answer')).toBeVisible();

    await startServer(databaseUrl, apiUrl, cleanup, 'e2e-after-restart.log');

    await pressButton(page, 'Submit');
    await expect(page.getByText('You answered unit rate')).toBeVisible();
    await openQuestion(teacher, session, 1);
    await expect(getHeading(page, numericQuestion.prompt)).toBeVisible();
  } finally {
    await cleanup.run();
  }
});
