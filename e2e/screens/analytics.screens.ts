import { capture, failRequests, holdRequests, test } from '../harness';
import {
  createClassOf,
  openClassAnalytics,
  openSession,
  openSessionList,
  pressRow,
  runSession,
} from '../support/analytics';
import { closeSheet, pressButton } from '../support/interactions';
import { createHistory } from './analyticsHistory';

const ANALYTICS_ENDPOINT = 'GET /classes/*/analytics';
const DAY_MS = 86_400_000;

let history;

test.beforeAll(async () => {
  history = await createHistory();
});

function scrollToText(page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('session results', async ({ openDevice, t }) => {
  const { page } = await openDevice(history.teacher);
  await openSessionList(page, t('classes:tabs.sessions'));
  await page.getByText('Unit rates').waitFor();
  await scrollToText(page, t('classes:tabs.sessions'));
  await capture(page, 'class-sessions');

  await openSession(page, 'Unit rates');
  await page.getByText(t('analytics:reteach.title')).waitFor();
  await capture(page, 'results');

  await pressButton(page, t('analytics:reteach.seeGroup_other'));
  await capture(page, 'results-group');
  await closeSheet(page);

  await pressRow(page, '2, A car travels');
  await page.getByText('900 miles').waitFor();
  await capture(page, 'results-question');
  await closeSheet(page);

  await page.getByRole('tab', { name: t('analytics:standards') }).click();
  await scrollToText(page, t('analytics:standards'));
  await capture(page, 'results-standards');

  await page.getByRole('tab', { name: t('analytics:students') }).click();
  await scrollToText(page, t('analytics:students'));
  await capture(page, 'results-students');

  await pressRow(page, 'Dante Reed');
  await capture(page, 'results-student-answers');
});

test('poll results and deletion', async ({ openDevice, t }) => {
  const { page } = await openDevice(history.teacher);
  await openSessionList(page, t('classes:tabs.sessions'));
  await pressRow(page, `${t('common:delete')} Confidence check`);
  await capture(page, 'class-sessions-delete');
  await closeSheet(page);

  await openSession(page, 'Confidence check');
  await page.getByText('Not yet').waitFor();
  await capture(page, 'results-poll');
});

test('class analytics', async ({ openDevice, t }) => {
  const { page } = await openDevice(history.teacher);
  await openClassAnalytics(page, t('classes:analytics'));
  await page.getByText(t('analytics:class.masteryTitle')).waitFor();
  await capture(page, 'analytics');

  await pressButton(page, t('analytics:export.title'));
  await capture(page, 'analytics-export');
  await closeSheet(page);

  await pressButton(page, t('analytics:filter.dates'));
  await capture(page, 'analytics-dates');
  await closeSheet(page);

  await scrollToText(page, t('analytics:heatMap.title'));
  await capture(page, 'analytics-students');

  await pressRow(page, t('analytics:heatMap.title'));
  await page.getByText(t('analytics:heatMap.wholeClass')).waitFor();
  await capture(page, 'heat-map');
});

test('standard detail and student profile', async ({ openDevice, t }) => {
  const { page } = await openDevice(history.teacher);
  await openClassAnalytics(page, t('classes:analytics'));
  await page.getByRole('button', { name: /^6\.RP\.A\.1/ }).click();
  await page.getByText(t('analytics:standard.recent')).waitFor();
  await capture(page, 'standard');

  await scrollToText(page, t('analytics:standard.groups'));
  await capture(page, 'standard-groups');

  await scrollToText(page, t('analytics:questions'));
  await capture(page, 'standard-questions');

  await pressRow(page, 'Dante Reed');
  await page.getByText('Divides gallons by miles').waitFor();
  await capture(page, 'profile');

  await scrollToText(page, t('analytics:profile.masteryTitle'));
  await capture(page, 'profile-history');
});

test('one session, then a full year', async ({ openDevice, t }) => {
  const fixture = await createClassOf(['Maya Chen', 'Dante Reed']);
  await runSession(fixture, { answers: [['25'], ['10']] });
  const { page } = await openDevice(fixture.teacher);
  await openClassAnalytics(page, t('classes:analytics'));
  await page.getByText(t('analytics:class.masteryTitle')).waitFor();
  await capture(page, 'analytics-one-session');

  await page.route('**/analytics?*', async route => {
    const json = await (await route.fetch()).json();
    json.sessions = Array.from({ length: 180 }, (_, index) => ({
      ...json.sessions[0],
      id: String(index),
      startedAt: new Date(Date.now() - (180 - index) * DAY_MS),
      averagePct: 50 + index / 6 + ((index * 37) % 19),
    }));
    await route.fulfill({ json });
  });
  await page.getByLabel(t('analytics:filter.schoolYear')).click();
  await page.getByLabel(/180/).waitFor();
  await capture(page, 'analytics-full-year');
});

test('loading, empty, error and offline', async ({ openDevice, t }) => {
  const { teacher } = await createClassOf(['Maya Chen']);
  const { page, goOffline } = await openDevice(teacher);
  await openSessionList(page, t('classes:tabs.sessions'));
  await page.getByText(t('analytics:sessions.emptyTitle')).waitFor();
  await capture(page, 'class-sessions-empty');

  const release = await holdRequests(page, ANALYTICS_ENDPOINT);
  await pressButton(page, t('classes:analytics'));
  await capture(page, 'analytics-loading');

  await release();
  await page.getByText(t('analytics:empty.title')).waitFor();
  await capture(page, 'analytics-empty');

  await failRequests(page, ANALYTICS_ENDPOINT);
  await page.getByLabel(t('analytics:filter.week')).click();
  await page.getByText(t('common:loadFailed')).waitFor();
  await capture(page, 'analytics-error');

  await goOffline();
  await capture(page, 'analytics-offline');
});
