import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/testing';
import {
  buildClassAnalytics,
  buildMastery,
  buildStudentMastery,
  renderClassAnalytics,
} from '../../../../dev/testing/analyticsFixtures';
import { pressButton } from '../../../../dev/testing/interactions';

const NO_RESULTS = buildClassAnalytics({ sessions: [], standards: [] });

it("names each student's weakest standard", async () => {
  await renderClassAnalytics();

  expect(
    await screen.findByLabelText('Maya Chen, 50%, Needs help with 6.RP.A.2'),
  ).toBeOnTheScreen();
});

it('does not say that a student in the high band needs help', async () => {
  const students = [buildStudentMastery({ masteryPct: 92 })];
  await renderClassAnalytics({
    'GET /classes/{id}/analytics': buildClassAnalytics({ students }),
  });

  expect(
    await screen.findByLabelText('Maya Chen, 92%, Lowest: 6.RP.A.2'),
  ).toBeOnTheScreen();
});

it('gives the question count with "Not enough data"', async () => {
  const standards = [buildMastery({ questionCount: 2, masteryPct: null })];
  await renderClassAnalytics({
    'GET /classes/{id}/analytics': buildClassAnalytics({ standards }),
  });

  expect(
    await screen.findByLabelText(/Not enough data, 2 of 3 questions so far/),
  ).toBeOnTheScreen();
});

it('offers to clear a filter that hides every session', async () => {
  await renderClassAnalytics({
    'GET /classes/{id}/analytics': ({ query }) =>
      query.from ? NO_RESULTS : buildClassAnalytics(),
  });

  await pressButton('Show everything');

  expect(await screen.findByText('Mastery by standard')).toBeOnTheScreen();
});

it('does not blame the filter in a class without sessions', async () => {
  await renderClassAnalytics({
    'GET /classes/{id}/analytics': NO_RESULTS,
    'GET /classes/{id}/sessions': { items: [], nextCursor: null },
  });

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

it("exports with the screen's filter, language and time zone", async () => {
  const { server, device } = await renderClassAnalytics({
    'GET /classes/{id}/gradebook.csv': '"Student"',
  });
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Summative' }),
  );

  await pressButton('Export CSV');
  await pressButton(/^Gradebook/);

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  expect(server.getRequests('GET /classes/{id}/gradebook.csv')).toMatchObject([
    {
      query: {
        kind: 'summative',
        language: 'en',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
    },
  ]);
});

it('shows why an export failed', async () => {
  await renderClassAnalytics({
    'GET /classes/{id}/mastery.csv': createErrorResponse(500, 'internalError'),
  });

  await pressButton('Export CSV');
  await pressButton(/^Mastery/);

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});
