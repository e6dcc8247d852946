import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import {
  buildAssessment,
  buildPage,
} from '../../../../dev/testing/assessmentFixtures';
import { buildOrg } from '../../../../dev/testing/classFixtures';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';

const assessment = buildAssessment({
  ownerName: 'Mr. Okafor',
  shareScope: 'school',
  shareOrgId: 'org-1',
});

async function renderSharedLibrary(responses = {}) {
  const app = await renderApp({
    role: 'teacher',
    responses: {
      'GET /orgs': { items: [buildOrg()] },
      'GET /shared-assessments': buildPage(assessment),
      'GET /assessments/{id}': assessment,
      ...responses,
    },
  });
  await pressTab('Shared');
  return app;
}

it('names the owner and the org of each assessment', async () => {
  await renderSharedLibrary();

  expect(
    await screen.findByText('Mr. Okafor · Lincoln Middle School'),
  ).toBeOnTheScreen();
});

it('leads from the empty state to joining a school', async () => {
  await renderSharedLibrary({
    'GET /orgs': { items: [] },
    'GET /shared-assessments': buildPage(),
  });
  await screen.findByText('Nothing shared yet');

  await pressButton('Join or create a school');

  expect(
    await screen.findByRole('button', { name: 'Join with a code' }),
  ).toBeOnTheScreen();
});

it('filters by org', async () => {
  const { server } = await renderSharedLibrary();
  await pressButton('Any source');
  server.respond({ 'GET /shared-assessments': buildPage() });

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Lincoln Middle School' }),
  );

  await screen.findByText('Nothing matches');
  expect(server.getRequests('GET /shared-assessments').at(-1).query).toEqual({
    shareOrgId: 'org-1',
  });
});

it('reloads on return to the tab', async () => {
  const { server } = await renderSharedLibrary();
  await screen.findByText('Unit rates');
  await pressTab('Account');
  server.respond({ 'GET /shared-assessments': buildPage() });

  await pressTab('Shared');

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

it('explains a copy of an assessment that is no longer shared', async () => {
  await renderSharedLibrary({
    'POST /assessments/{id}/copy': createErrorResponse(404, 'notFound'),
  });
  await pressButton(/^Unit rates/);

  await pressButton('Copy to my library');

  expect(await screen.findByText(/isn’t available any more/)).toBeOnTheScreen();
});
