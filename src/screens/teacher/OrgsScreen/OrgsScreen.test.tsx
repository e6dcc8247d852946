import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import { buildOrg } from '../../../../dev/testing/classFixtures';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';

const colleague = {
  userId: 'teacher-2',
  displayName: 'Mr. Okafor',
  isAdmin: false,
  joinedAt: '2026-09-03T15:00:00.000Z',
};

async function renderOrgs(responses) {
  await renderApp({ role: 'teacher', responses });
  await pressTab('Account');
  await pressButton('Schools and networks');
}

async function renderOrgDetail(org) {
  await renderOrgs({
    'GET /orgs': { items: [org] },
    'GET /orgs/{id}': org,
    'GET /orgs/{id}/members': { items: [colleague], nextCursor: null },
  });
  await pressButton(/^Lincoln Middle School/);
  await screen.findByText('Mr. Okafor');
}

it('explains an unknown invite code', async () => {
  await renderOrgs({
    'GET /orgs': { items: [] },
    'POST /orgs/join': createErrorResponse(404, 'unknownInviteCode'),
  });
  await pressButton('Join with a code');
  await userEvent.paste(await screen.findByLabelText('Invite code'), 'BBBB');

  await pressButton('Join');

  expect(await screen.findByText(/network with that code/)).toBeOnTheScreen();
});

it('leads from an org to the shared library', async () => {
  await renderOrgDetail(buildOrg());

  await pressButton('See what’s shared');

  expect(
    await screen.findByRole('tab', { name: 'Shared', selected: true }),
  ).toBeOnTheScreen();
});

it.each([true, false])(
  'offers removal only if isAdmin is true (%s)',
  async isAdmin => {
    await renderOrgDetail(buildOrg({ isAdmin }));

    const button = screen.queryByRole('button', { name: 'Remove Mr. Okafor' });

    expect(button !== null).toBe(isAdmin);
  },
);

it.each([
  [
    { ownAssessmentCount: 2 },
    /The 2 assessments you shared here become private/,
  ],
  [{ memberCount: 1 }, /the group will be deleted/],
  [{ isAdmin: true }, /becomes the organizer/],
])('states the consequence of leaving for %j', async (fields, expectedText) => {
  await renderOrgDetail(buildOrg(fields));

  await pressButton('Group options');
  await pressButton('Leave group');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
