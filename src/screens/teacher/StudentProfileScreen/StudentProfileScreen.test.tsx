import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/testing';
import {
  buildClassSession,
  buildMasteryTotals,
  buildSessionResults,
  renderClassAnalytics,
} from '../../../../dev/testing/analyticsFixtures';
import { pressButton } from '../../../../dev/testing/interactions';

const PROFILE_ENDPOINT = 'GET /classes/{id}/students/{studentId}/analytics';

async function renderProfile(sessionOverrides = {}) {
  const session = {
    ...buildClassSession(),
    classId: 'class-1',
    className: 'Period 3 Math',
    hasResponses: true,
    earnedPoints: 0,
    possiblePoints: 1,
    scorePct: 0,
    ...sessionOverrides,
  };
  await renderClassAnalytics({
    [PROFILE_ENDPOINT]: {
      className: 'Period 3 Math',
      displayName: 'Maya Chen',
      overallMastery: buildMasteryTotals(),
      standards: [],
      sessions: [session],
    },
    'GET /sessions/{id}/results': buildSessionResults(),
  });
  await pressButton(/^Maya Chen/);
}

it('labels an absence "No answers"', async () => {
  await renderProfile({
    hasResponses: false,
    possiblePoints: 0,
    scorePct: null,
  });

  expect(
    await screen.findByLabelText(/^Percents, .*No answers$/),
  ).toBeOnTheScreen();
});

it("opens the student's answers from their history", async () => {
  await renderProfile();

  await pressButton(/^Percents/);

  expect(await screen.findByText('Correct answer: 25')).toBeOnTheScreen();
});

it('offers no flag for a student who is no longer in the class', async () => {
  await renderClassAnalytics({
    [PROFILE_ENDPOINT]: createErrorResponse(404, 'notFound'),
  });

  await pressButton(/^Maya Chen/);

  await screen.findByText('This didn’t load');
  expect(screen.queryByText('Flag for intervention')).toBeNull();
});
