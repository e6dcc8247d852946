import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../dev/testing';
import {
  buildAssessment,
  buildPage,
} from '../../../dev/testing/assessmentFixtures';
import { buildOrg } from '../../../dev/testing/classFixtures';
import { pressButton, pressTab } from '../../../dev/testing/interactions';

const schoolSharing = { shareScope: 'school', shareOrgId: 'org-1' };

async function renderShareSwitch(sharing, orgsResponse) {
  const assessment = buildAssessment(sharing);
  await renderApp({
    role: 'teacher',
    user: { id: assessment.ownerId },
    responses: {
      'GET /assessments': buildPage(assessment),
      'GET /assessments/{id}': assessment,
      'PUT /assessments/{id}': buildAssessment(),
      'GET /orgs': orgsResponse,
    },
  });
  await pressTab('Library');
  await pressButton(/^Unit rates,/);
  return screen.findByRole('switch', { name: /^Share/ });
}

it("proposes the teacher's school and says who will see the answers", async () => {
  const shareSwitch = await renderShareSwitch({}, { items: [buildOrg()] });

  await userEvent.press(shareSwitch);

  expect(
    await screen.findByText(/^Teachers in Lincoln Middle School will see/),
  ).toBeOnTheScreen();
});

it('does not propose Everyone to a teacher without orgs', async () => {
  const shareSwitch = await renderShareSwitch({}, { items: [] });

  await userEvent.press(shareSwitch);

  expect(await screen.findByRole('radio', { name: 'Only me' })).toBeChecked();
});

it('turns off when the teacher no longer belongs to the org', async () => {
  await renderShareSwitch(schoolSharing, { items: [] });

  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

it('stays on when the orgs fail to load', async () => {
  await renderShareSwitch(
    schoolSharing,
    createErrorResponse(400, 'invalidInput'),
  );
  await pressButton('Change who can see it');
  await screen.findByText('This didn’t load');

  await pressButton('Close');

  expect(await screen.findByRole('switch')).toBeChecked();
});
