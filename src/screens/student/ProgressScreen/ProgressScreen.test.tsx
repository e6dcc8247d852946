import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import {
  buildClosedQuestion,
  buildSkill,
  buildStudentSession,
  buildStudentSnapshot,
} from '../../../../dev/testing/studentFixtures';

const scoredSession = {
  ...buildStudentSession({ title: 'Friday quiz' }),
  startedAt: '2027-01-12T15:00:00.000Z',
  hasResponses: true,
  earnedPoints: 1,
  possiblePoints: 2,
  scorePct: 50,
};

async function renderProgress(overrides = {}) {
  const progress = {
    classes: [],
    standards: [buildSkill()],
    sessions: [scoredSession],
    ...overrides,
  };
  const app = await renderApp({
    role: 'student',
    responses: { 'GET /me/progress': progress, 'GET /goals': { items: [] } },
  });
  await pressTab('My progress');
  await screen.findByText('My skills');
  return app;
}

it('suggests a goal for the weakest skill', async () => {
  const weakest = buildSkill({ standardId: '2', code: 'LS1', masteryPct: 20 });

  await renderProgress({ standards: [weakest, buildSkill()] });

  expect(
    await screen.findByRole('button', { name: 'Set a goal for LS1' }),
  ).toBeOnTheScreen();
});

it('labels a poll "Not scored"', async () => {
  await renderProgress({ sessions: [{ ...scoredSession, scorePct: null }] });

  expect(await screen.findByText(/Not scored/)).toBeOnTheScreen();
});

it('does not call a question from before the student joined skipped', async () => {
  const { server } = await renderProgress();
  server.respond({
    'GET /sessions/{id}/student-snapshot': buildStudentSnapshot(
      [buildClosedQuestion(1, { isClosedBeforeJoin: true })],
      { state: 'ended' },
    ),
  });

  await pressButton(/^Friday quiz, Period 3 Math/);

  expect(await screen.findByText('Before you joined')).toBeOnTheScreen();
  expect(screen.queryByText('Skipped')).toBeNull();
});
