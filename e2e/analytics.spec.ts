import { expect, test } from './harness';
import {
  createClassOf,
  openClassAnalytics,
  openSession,
  openSessionList,
  pressRow,
  runSession,
} from './support/analytics';
import { pressButton } from './support/interactions';

const CORRECT = '25';
const WRONG = '10';

async function openResults(openDevice, lesson) {
  const fixture = await createClassOf(['Maya Chen', 'Muñoz, José']);
  const session = await runSession(fixture, lesson);
  const device = await openDevice(fixture.teacher);
  await openSessionList(device.page);
  await openSession(device.page);
  return { ...fixture, ...device, session };
}

test('a changed key updates the class average', async ({ openDevice }) => {
  const { page } = await openResults(openDevice, {
    answers: [[WRONG], [WRONG]],
  });
  await expect(page.getByLabel(/^Class average, 0%/)).toBeVisible();

  await pressRow(page, '1, What is 50% of 50?');
  await pressRow(page, 'Change the correct answer');
  await page.getByRole('radio', { name: /10$/ }).click();
  await pressButton(page, 'Regrade');

  await expect(page.getByLabel(/^Class average, 100%/)).toBeAttached();
});

test('the reteach group is flagged in one tap', async ({ openDevice }) => {
  const { page } = await openResults(openDevice, {
    answers: [[WRONG], [WRONG]],
  });

  await pressRow(page, 'Flag all 2');
  await pressButton(page, 'Class analytics');

  await expect(
    page.getByRole('button', { name: /, Flagged, Not enough data/ }),
  ).toHaveCount(2);
});

test('feedback can be turned on after the session', async ({ openDevice }) => {
  const { page, students, session } = await openResults(openDevice, {
    answers: [[WRONG]],
    showFeedback: false,
  });

  await page.getByRole('switch', { name: /^Show feedback/ }).click();

  await expect
    .poll(() => students[0].api.get(`/sessions/${session.id}/student-snapshot`))
    .toMatchObject({ questions: [{ feedback: { correct: CORRECT } }] });
});

test('the exported file has a byte order mark and intact names', async ({
  openDevice,
}) => {
  const { page, getState } = await openResults(openDevice, {
    answers: [[CORRECT], [CORRECT]],
  });

  await pressButton(page, 'Export CSV');

  await expect
    .poll(async () => (await getState()).sharedFiles)
    .toMatchObject([
      {
        content: expect.stringMatching(/^\uFEFF"Student".*"Muñoz, José",100/s),
      },
    ]);
});

test('a deleted session leaves the class analytics', async ({ openDevice }) => {
  const fixture = await createClassOf(['Maya Chen']);
  await runSession(fixture, { title: 'Trial run', answers: [[WRONG]] });
  await runSession(fixture, { answers: [[CORRECT]] });
  const { page } = await openDevice(fixture.teacher);
  await openSessionList(page);

  await pressRow(page, 'Delete Trial run');
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Analytics');

  await expect(page.getByLabel(/chart of 1 session: 100%/)).toBeVisible();
});

test.describe('three sessions, 20, 10 and 0 days ago', () => {
  async function openAnalytics(openDevice) {
    const fixture = await createClassOf(['Maya Chen']);
    for (const daysAgo of [20, 10, 0]) {
      const title = `${daysAgo} days ago`;
      await runSession(fixture, { title, daysAgo, answers: [[CORRECT]] });
    }
    const { page } = await openDevice(fixture.teacher);
    await openClassAnalytics(page);
    return page;
  }

  test('tapping a point opens its session', async ({ openDevice }) => {
    const page = await openAnalytics(openDevice);

    // A click lands in the centre of the chart.
    await page.getByLabel(/chart of 3 sessions/).click();

    await expect(
      page.getByRole('heading', { name: '10 days ago' }),
    ).toBeVisible();
  });

  test('custom dates include the whole last day', async ({ openDevice }) => {
    const page = await openAnalytics(openDevice);
    const tenDaysAgo = await page.evaluate(() =>
      new Date(Date.now() - 10 * 86_400_000).toLocaleDateString('sv-SE'),
    );

    await pressButton(page, 'Dates');
    await pressRow(page, 'Through');
    await page
      .getByRole('textbox', { name: 'Date (YYYY-MM-DD)' })
      .fill(tenDaysAgo);
    await pressButton(page, 'Done');
    await pressButton(page, 'Show these dates');

    await expect(page.getByLabel(/chart of 2 sessions/)).toBeVisible();
  });

  test('a flag is added and resolved on the profile', async ({
    openDevice,
  }) => {
    const page = await openAnalytics(openDevice);
    await pressRow(page, 'Maya Chen');

    await pressButton(page, 'Flag for intervention');
    await page.getByRole('textbox').fill('Check unit rates');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Flag for intervention' })
      .click();
    await pressRow(page, 'Resolve');

    await expect(page.getByText('No open flags')).toBeVisible();
    await expect(page.getByText('Check unit rates')).toBeVisible();
  });
});
