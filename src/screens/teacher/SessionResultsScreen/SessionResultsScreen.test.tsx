import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/testing';
import {
  buildMastery,
  buildQuestionResult,
  buildSessionResults,
  buildStudentResult,
  renderSessionList,
} from '../../../../dev/testing/analyticsFixtures';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import { buildTile } from '../../../../dev/testing/teacherSnapshotFixtures';

async function renderResults(overrides = {}) {
  const app = await renderSessionList({
    'GET /sessions/{id}/results': buildSessionResults(overrides),
  });
  await pressButton(/^Percents/);
  return app;
}

it('names the most common wrong answer', async () => {
  await renderResults({
    lowestAccuracyQuestion: {
      questionId: 'question-1',
      answer: '10',
      studentIds: ['student-1'],
    },
  });

  expect(
    await screen.findByText('1 student chose “10” on question 1.'),
  ).toBeOnTheScreen();
});

it('does not count a student who joined after the session', async () => {
  const laterStudent = buildStudentResult({
    studentId: 'student-2',
    hasResponses: false,
    hasJoinedLater: true,
    scorePct: null,
  });
  await renderResults({ students: [buildStudentResult(), laterStudent] });

  expect(await screen.findByText('1 of 1 student answered')).toBeOnTheScreen();
});

it('shows participation instead of an average for a poll', async () => {
  await renderResults({
    averagePct: null,
    questions: [buildQuestionResult({ isScored: false, accuracyPct: null })],
  });

  expect(await screen.findByLabelText(/^Took part, 100%/)).toBeOnTheScreen();
  expect(screen.queryByText('Class average')).toBeNull();
});

it.each([
  ['Not asked', { isLaunched: false, accuracyPct: null, answeredCount: 0 }],
  ['Left out of scores', { isExcluded: true }],
  ['No answers', { accuracyPct: null, answeredCount: 0 }],
  ['Not scored', { isScored: false, accuracyPct: null }],
])('labels a question "%s"', async (label, overrides) => {
  await renderResults({
    questions: [
      buildQuestionResult(),
      buildQuestionResult({ id: 'question-2', ...overrides }),
    ],
  });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it.each([
  ['Skipped', ['question-1']],
  ['Closed before they joined', []],
])(
  'labels an unanswered question "%s"',
  async (label, unansweredQuestionIds) => {
    await renderResults({
      questions: [buildQuestionResult({ tiles: [buildTile('student-1')] })],
      students: [buildStudentResult({ unansweredQuestionIds })],
    });
    await pressTab('Students');

    await pressButton(/^Maya Chen/);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);

it('gives the points with "Not enough data"', async () => {
  await renderResults({
    standards: [buildMastery({ questionCount: 1, masteryPct: null })],
  });

  await pressTab('Standards');

  expect(
    screen.getByText('1 of 3 questions so far · 2 of 4 points'),
  ).toBeOnTheScreen();
});

it('restores the feedback switch when saving fails', async () => {
  const { server } = await renderResults();
  server.respond({
    'PATCH /sessions/{id}': createErrorResponse(500, 'internalError'),
  });

  await userEvent.press(await screen.findByRole('switch', { checked: true }));

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByRole('switch')).toBeChecked();
});
