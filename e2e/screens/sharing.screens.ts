import {
  capture,
  createTeacher,
  failRequests,
  holdRequests,
  test,
} from '../harness';
import { buildQuestion, createAssessment } from '../support/assessments';
import { getField, pressButton, pressTab } from '../support/interactions';
import { createOrg, joinOrg } from '../support/orgs';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function createSchool() {
  const teacher = await createTeacher('Ms. Alvarez');
  const colleague = await createTeacher('Mr. Okafor');
  const school = await createOrg(teacher);
  await joinOrg(colleague, school);
  await joinOrg(await createTeacher('Dr. Priya Raman'), school);
  await createOrg(teacher, { name: 'Riverside Unified', type: 'district' });
  const { items } = await teacher.api.get('/standards?query=6.RP.A');
  const questions = items
    .slice(0, 3)
    .map(({ id }) => buildQuestion({ standardIds: [id] }));
  const fields = { shareScope: 'school', shareOrgId: school.id, questions };
  await createAssessment(teacher, {
    ...fields,
    title: 'Ratio warm-up',
    format: 'launch',
  });
  await createAssessment(colleague, {
    ...fields,
    title: 'Ratios unit test',
    format: 'exam',
    kind: 'summative',
  });
  await createAssessment(colleague, { ...fields, title: 'Unit rates' });
  return teacher;
}

test('shared library', async ({ openDevice, t }) => {
  const { page, goOffline } = await openDevice(await createSchool());
  await pressTab(page, t('tabs.shared'));
  await page.getByText('Unit rates').waitFor();
  await capture(page, 'shared-library');

  await pressButton(page, t('sharing:library.anySource'));
  await capture(page, 'shared-library-source');
  await page.getByRole('radio', { name: 'Riverside Unified' }).click();
  await page.getByText(t('assessments:filters.noMatchTitle')).waitFor();
  await capture(page, 'shared-library-no-match');
  await pressButton(page, t('assessments:filters.clear'));

  await page.getByRole('button', { name: /^Unit rates/ }).click();
  await page.getByText('What is 50% of 50?').first().waitFor();
  await capture(page, 'shared-preview');
  await pressButton(page, t('sharing:preview.copy'));
  await page.getByText(t('sharing:preview.copied')).waitFor();
  await capture(page, 'shared-preview-copied');

  await pressButton(page, t('back'));
  await goOffline();
  await capture(page, 'shared-library-offline');
});

test('shared library states', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createTeacher());
  // Other tests share assessments with everyone.
  await page.route(/shared-assessments/, route =>
    route.fulfill({ json: EMPTY_PAGE }),
  );
  const restoreRequests = await failRequests(page, 'GET /shared-assessments');
  const releaseRequests = await holdRequests(page, 'GET /shared-assessments');
  await pressTab(page, t('tabs.shared'));
  await capture(page, 'shared-library-loading');
  await releaseRequests();
  await page.getByText(t('loadFailed')).waitFor();
  await capture(page, 'shared-library-error');
  await restoreRequests();
  await pressButton(page, t('retry'));
  await page.getByText(t('sharing:library.empty')).waitFor();
  await capture(page, 'shared-library-empty');

  await pressButton(page, t('sharing:library.findSchool'));
  await page.getByText(t('orgs:empty')).waitFor();
  await capture(page, 'orgs-empty');
  await pressButton(page, t('orgs:create.title'));
  await capture(page, 'org-create');
  await page.keyboard.press('Escape');
  await pressButton(page, t('orgs:join.title'));
  await getField(page, t('orgs:inviteCode')).fill('AAAA2345');
  await pressButton(page, t('orgs:join.submit'));
  await page.getByText(t('errors:codes.unknownInviteCode')).waitFor();
  await capture(page, 'org-join-error');
});

test('orgs', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createSchool());
  await pressTab(page, t('tabs.account'));
  await pressButton(page, t('account:profile.orgs'));
  await page.getByText('Riverside Unified').waitFor();
  await capture(page, 'orgs');

  await page.getByRole('button', { name: /^Lincoln/ }).click();
  await page.getByText('Mr. Okafor').waitFor();
  await capture(page, 'org-detail');
  await pressButton(page, t('orgs:options'));
  await capture(page, 'org-menu');
  await pressButton(page, t('orgs:leave.action'));
  await page.getByText(t('orgs:leave.adminRole')).waitFor();
  await capture(page, 'org-leave');
});

test('share sheet', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createSchool());
  await pressTab(page, t('tabs.library'));
  await page.getByRole('button', { name: /^Ratio warm-up/ }).click();
  await page.getByText(t('sharing:changeAudience')).scrollIntoViewIfNeeded();
  await capture(page, 'share-row');

  await pressButton(page, t('sharing:changeAudience'));
  await capture(page, 'share-sheet');
  await page.getByRole('radio', { name: t('sharing:scopes.public') }).click();
  await capture(page, 'share-sheet-public');
  await page.getByRole('button', { name: t('sharing:scopes.network') }).click();
  await capture(page, 'share-sheet-add-org');
});
