import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderLiveSession } from '../../../../dev/testing/renderLiveSession';
import {
  buildFlag,
  buildSessionQuestion,
  buildTeacherRun,
  buildTile,
} from '../../../../dev/testing/teacherSnapshotFixtures';

const NOTE_LABEL = 'Note (only you can see this)';
const questions = [1, 2, 3].map(number =>
  buildSessionQuestion({
    id: `question-${number}`,
    position: number - 1,
    prompt: `Prompt ${number}`,
  }),
);
const sharedMistakeRun = buildTeacherRun({
  tiles: [buildTile('ava', 'wrong', '50'), buildTile('ben', 'wrong', '50')],
});

function waitForRequest(server, endpoint, request) {
  return waitFor(() =>
    expect(server.getRequests(endpoint)).toMatchObject([request]),
  );
}

it('shows why a launch failed', async () => {
  await renderLiveSession(
    { questions },
    {
      'POST /sessions/{id}/question-runs': createErrorResponse(
        500,
        'internalError',
      ),
    },
  );

  await pressButton('Next question');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
});

it('warns before repeating a question whose feedback was shown', async () => {
  const { server } = await renderLiveSession({
    questions: [buildSessionQuestion({ wasFeedbackShown: true })],
    questionRuns: [buildTeacherRun({ state: 'closed' })],
  });

  await pressButton('Ask again');

  await screen.findByText('Students have seen the answer');
  expect(server.getRequests('POST /question-runs/{id}/repeat')).toEqual([]);
});

it('counts each unfinished student once before ending', async () => {
  await renderLiveSession({
    questions: questions.slice(0, 2),
    questionRuns: [
      sharedMistakeRun,
      buildTeacherRun({
        id: 'run-2',
        questionId: 'question-2',
        tiles: [buildTile('ava', 'correct', '25')],
      }),
    ],
  });

  await pressButton('End session');

  expect(
    await screen.findByText('2 students haven’t finished.'),
  ).toBeOnTheScreen();
});

it('counts the unlaunched questions before ending', async () => {
  await renderLiveSession({
    questions,
    questionRuns: [buildTeacherRun({ state: 'closed' })],
  });

  await pressButton('End session');

  expect(
    await screen.findByText('2 questions haven’t been asked, and won’t count.'),
  ).toBeOnTheScreen();
});

it('shows no warning before ending when every question is closed', async () => {
  await renderLiveSession({
    questionRuns: [buildTeacherRun({ state: 'closed' })],
  });

  await pressButton('End session');

  await screen.findByText('End this session?');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('flags everyone with the most common mistake in one tap', async () => {
  const { server } = await renderLiveSession({
    questionRuns: [sharedMistakeRun],
  });

  await pressButton(/^Flag all 2/);

  await waitForRequest(server, 'POST /classes/{id}/flags/batch', {
    body: {
      studentIds: ['ava', 'ben'],
      note: 'Percents, question 1: answered “50”',
    },
  });
});

it('undoes only the flags that "Flag all" added', async () => {
  const note = 'Percents, question 1: answered “50”';
  const { server } = await renderLiveSession(
    { questionRuns: [sharedMistakeRun], flags: [buildFlag({ note })] },
    {
      'POST /classes/{id}/flags/batch': ({ body }) => ({
        items: body.studentIds.map(id => buildFlag({ id: `flag-${id}` })),
      }),
      'DELETE /flags/{id}': () => undefined,
    },
  );
  await pressButton(/^Flag all 2/);

  await pressButton('Undo');

  await waitForRequest(server, 'DELETE /flags/{id}', {
    path: '/flags/flag-ben',
  });
});

it('asks before discarding a typed note', async () => {
  await renderLiveSession();
  await pressButton('Ava Patel, Waiting');
  await userEvent.paste(
    await screen.findByLabelText(NOTE_LABEL),
    'Needs a number line',
  );

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

it('refuses a note of more than 280 characters without cutting it', async () => {
  await renderLiveSession();
  await pressButton('Ava Patel, Waiting');

  await userEvent.paste(
    await screen.findByLabelText(NOTE_LABEL),
    'x'.repeat(281),
  );

  expect(screen.getByText('281 / 280')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Flag for intervention' }),
  ).toBeDisabled();
});

it("shows the student's mastery of the question's standard", async () => {
  const totals = {
    questionCount: 4,
    earnedPoints: 2,
    possiblePoints: 4,
    masteryPct: 48,
  };
  await renderLiveSession(
    {
      questions: [buildSessionQuestion({ standardIds: ['standard-1'] })],
      questionRuns: [sharedMistakeRun],
    },
    {
      'GET /classes/{id}/students/{studentId}/analytics': {
        className: 'Period 3 Math',
        displayName: 'Ava Patel',
        overallMastery: totals,
        standards: [
          {
            ...totals,
            standardId: 'standard-1',
            code: '6.RP.A.2',
            description: 'Unit rates',
          },
        ],
        sessions: [],
      },
    },
  );

  await pressButton(/^Ava Patel, Wrong/);

  expect(
    await screen.findByText('0 of 1 correct so far · 48% on 6.RP.A.2'),
  ).toBeOnTheScreen();
});

it('offers a reset code for a student who is not connected', async () => {
  await renderLiveSession({
    students: [{ id: 'ava', displayName: 'Ava Patel', isConnected: false }],
  });

  await pressButton('Ava Patel, Not connected');

  expect(
    await screen.findByRole('button', { name: /^Can’t sign in/ }),
  ).toBeOnTheScreen();
});

it('asks a ready-made confidence poll', async () => {
  const { server } = await renderLiveSession();
  await pressButton('Add a quick question');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Confidence poll' }),
  );

  await pressButton('Ask now');

  await waitForRequest(server, 'POST /sessions/{id}/questions', {
    body: {
      type: 'mc',
      prompt: 'How sure do you feel about this?',
      choices: ['I’ve got it', 'Almost there', 'I need help'],
    },
  });
});

it('shows an accepted answer as the correct answer of an ad hoc question', async () => {
  const question = buildSessionQuestion({
    isAdHoc: true,
    correct: null,
    originalCorrect: null,
    correctAnswers: ['25'],
  });
  await renderLiveSession({ questions: [question] });

  await userEvent.press(screen.getByRole('tab', { name: 'Answers' }));

  expect(
    await screen.findByRole('button', {
      name: 'Set the correct answer, B · 25',
    }),
  ).toBeOnTheScreen();
});

it('presents no prompt of a question that is not launched', async () => {
  await renderLiveSession({ questionRuns: [] });

  await pressButton('Presentation view');

  await screen.findByText('Get ready');
  expect(screen.queryByText('What is 50% of 50?')).toBeNull();
});
