import { capture, createTeacher, test } from '../harness';
import {
  createClassOf,
  openClass,
  openClassAnalytics,
  openSession,
  pressRow,
  runSession,
} from '../support/analytics';
import { createTaggedAssessment } from '../support/editor';
import { pressButton, pressTab } from '../support/interactions';
import { createOrg } from '../support/orgs';
import { captureQueryStates } from '../support/queryStates';

async function createClassWithResults() {
  const fixture = await createClassOf(['Maya Chen']);
  await runSession(fixture, { answers: [['25', '10', '25']] });
  return fixture.teacher;
}

test('session list and results states', async ({ openDevice, t }) => {
  const device = await openDevice(await createClassWithResults());
  const { page } = device;
  await openClass(page);
  await captureQueryStates(device, t, {
    name: 'class-sessions',
    endpoint: 'GET /classes/*/sessions',
    openScreen: () => pressTab(page, t('classes:tabs.sessions')),
  });
  await captureQueryStates(device, t, {
    name: 'results',
    endpoint: 'GET /sessions/*/results',
    openScreen: () => openSession(page),
  });
});

test('standard detail and profile states', async ({ openDevice, t }) => {
  const device = await openDevice(await createClassWithResults());
  const { page } = device;
  await openClassAnalytics(page, t('classes:analytics'));
  await captureQueryStates(device, t, {
    name: 'standard',
    endpoint: 'GET /classes/*/standards/*/analytics',
    openScreen: () => page.getByRole('button', { name: /^PCT-1/ }).click(),
  });
  await captureQueryStates(device, t, {
    name: 'profile',
    endpoint: 'GET /classes/*/students/*/analytics',
    openScreen: () => pressRow(page, 'Maya Chen'),
  });
});

test('flag list states', async ({ openDevice, t }) => {
  const device = await openDevice((await createClassOf(['Maya Chen'])).teacher);
  await openClass(device.page);
  await captureQueryStates(device, t, {
    name: 'class-flags',
    endpoint: 'GET /classes/*/flags',
    openScreen: () => pressTab(device.page, t('classes:tabs.flags')),
  });
});

test('flags and profile without data', async ({ openDevice, t }) => {
  const { page } = await openDevice(
    (await createClassOf(['Maya Chen'])).teacher,
  );
  await openClass(page);
  await pressTab(page, t('classes:tabs.flags'));
  await capture(page, 'class-editor-flags-empty');

  await page.getByRole('tab', { name: t('classes:tabs.roster') }).click();
  await page.getByRole('button', { name: /^Maya Chen/ }).click();
  await pressButton(page, t('classes:roster.viewProfile'));
  await page.getByText(t('analytics:empty.title')).waitFor();
  await capture(page, 'profile-empty');
});

test('org states', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createOrg(teacher);
  const device = await openDevice(teacher);
  const { page } = device;
  await pressTab(page, t('tabs.account'));
  await captureQueryStates(device, t, {
    name: 'orgs',
    endpoint: 'GET /orgs',
    openScreen: () => pressButton(page, t('account:profile.orgs')),
  });
  await captureQueryStates(device, t, {
    name: 'org-detail',
    endpoint: 'GET /orgs/*',
    openScreen: () => pressRow(page, 'Lincoln'),
  });
});

test('shared preview and standards states', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  const { id: shareOrgId } = await createOrg(teacher);
  await createTaggedAssessment(teacher, ['First'], {
    title: 'Tape diagrams',
    shareScope: 'school',
    shareOrgId,
  });
  const device = await openDevice(teacher);
  const { page } = device;
  await pressTab(page, t('tabs.shared'));
  await captureQueryStates(device, t, {
    name: 'shared-preview',
    endpoint: 'GET /assessments/*',
    openScreen: () => pressRow(page, 'Tape diagrams'),
  });

  await pressButton(page, t('back'));
  await pressTab(page, t('tabs.library'));
  await captureQueryStates(device, t, {
    name: 'standards',
    endpoint: 'GET /standards',
    openScreen: () => pressButton(page, t('standards:title')),
  });
});
