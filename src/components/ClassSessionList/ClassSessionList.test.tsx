import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/testing';
import {
  buildClassSession,
  renderSessionList,
} from '../../../dev/testing/analyticsFixtures';
import { pressButton } from '../../../dev/testing/interactions';

it('loads older sessions with the cursor', async () => {
  await renderSessionList({
    'GET /classes/{id}/sessions': ({ query }) =>
      query.cursor === 'next'
        ? {
            items: [buildClassSession({ id: 'older', title: 'Ratios' })],
            nextCursor: null,
          }
        : { items: [buildClassSession()], nextCursor: 'next' },
  });

  await pressButton('Show older sessions');

  expect(await screen.findByText('Ratios')).toBeOnTheScreen();
});

it('warns that a deleted session leaves the students’ histories', async () => {
  await renderSessionList();

  await pressButton(/^Delete Percents/);

  expect(await screen.findByText(/students’ histories/)).toBeOnTheScreen();
});

it('shows why a deletion failed', async () => {
  await renderSessionList({
    'DELETE /sessions/{id}': createErrorResponse(500, 'internalError'),
  });
  await pressButton(/^Delete Percents/);

  await pressButton('Delete session');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});
