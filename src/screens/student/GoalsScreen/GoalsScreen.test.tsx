import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import { buildGoal } from '../../../../dev/testing/studentFixtures';

async function renderGoal(overrides = {}) {
  const app = await renderApp({
    role: 'student',
    responses: { 'GET /goals': { items: [buildGoal(overrides)] } },
  });
  await pressTab('Goals');
  await screen.findByText('6.RP.A.2');
  return app;
}

async function saveTarget(text: string) {
  await pressButton(/^6\.RP\.A\.2/);
  await userEvent.paste(await screen.findByLabelText('Mastery to reach'), text);
  await pressButton('Save goal');
}

it('shows one decimal where rounding would make the goal look met', async () => {
  await renderGoal({ masteryPct: 79.6, progressPct: 99.5 });

  expect(screen.getByText('79.6% mastery')).toBeOnTheScreen();
  expect(screen.getByText('99.5%')).toBeOnTheScreen();
});

it('marks an unmet goal after its date as "Past due"', async () => {
  await renderGoal({ dueDate: '2020-01-01' });

  expect(screen.getByText('Past due')).toBeOnTheScreen();
});

it('gives the question count with "Not enough data"', async () => {
  await renderGoal({ masteryPct: null, progressPct: null, questionCount: 2 });

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 questions so far')).toBeOnTheScreen();
});

it('sends no target above 100', async () => {
  const { server } = await renderGoal();

  await saveTarget('101');

  await screen.findByText('Enter a whole number from 1 to 100');
  expect(server.getRequests('PUT /goals/{id}')).toEqual([]);
});

it('keeps the form after a failed save', async () => {
  const { server } = await renderGoal();
  server.respond({
    'PUT /goals/{id}': createErrorResponse(500, 'internalError'),
  });

  await saveTarget('90');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByLabelText('Mastery to reach')).toHaveDisplayValue('90');
});

it('leaves no stacked sheet over Sign in when the token is revoked', async () => {
  const { server } = await renderGoal();
  server.respond({
    'DELETE /goals/{id}': createErrorResponse(401, 'invalidToken'),
  });
  await pressButton(/^6\.RP\.A\.2/);
  await pressButton('Delete goal');
  await screen.findByRole('heading', { name: 'Delete this goal?' });

  await pressButton(/^Delete/);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
