import { screen } from '@testing-library/react-native';
import {
  buildClassSession,
  buildMastery,
  buildMasteryTotals,
  buildStudentMastery,
  renderClassAnalytics,
} from '../../../../dev/testing/analyticsFixtures';
import { pressButton } from '../../../../dev/testing/interactions';

async function renderStandardDetail(overrides = {}) {
  const app = await renderClassAnalytics({
    'GET /classes/{id}/standards/{standardId}/analytics': {
      className: 'Period 3 Math',
      mastery: buildMastery(),
      recentMastery: buildMasteryTotals({ questionCount: 5, masteryPct: 90 }),
      sessions: [{ ...buildClassSession(), scorePct: 50 }],
      questions: [],
      students: [
        buildStudentMastery(),
        buildStudentMastery({ studentId: 'student-2', masteryPct: 60 }),
      ],
      ...overrides,
    },
    'POST /classes/{id}/flags/batch': { items: [] },
  });
  await pressButton(/^6\.RP\.A\.2/);
  return app;
}

it('shows recent mastery', async () => {
  await renderStandardDetail();

  expect(
    await screen.findByLabelText('Recent mastery, 90%, Latest 5 questions'),
  ).toBeOnTheScreen();
});

it('shows no trend without enough data', async () => {
  await renderStandardDetail({
    mastery: buildMastery({ questionCount: 2, masteryPct: null }),
  });

  await screen.findByText('Not enough data · 2 of 3 questions so far');

  expect(screen.queryByText('Points earned by session')).toBeNull();
});

it('flags only the lowest band', async () => {
  const { server } = await renderStandardDetail();

  await pressButton(/^Flag, /);

  await screen.findByText(/^Flagged/);
  expect(server.getRequests('POST /classes/{id}/flags/batch')).toMatchObject([
    { body: { studentIds: ['student-1'] } },
  ]);
});
