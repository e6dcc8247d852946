import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  buildClosedQuestion,
  buildFeedback,
  buildOpenQuestion,
  buildResponse,
  buildStudentSession,
  buildStudentSnapshot,
} from '../../../../dev/testing/studentFixtures';
import type { StudentQuestion } from '../../../utils/studentSnapshot';

const SNAPSHOT = 'GET /sessions/{id}/student-snapshot';
const SUBMIT = 'POST /question-runs/{id}/responses';
const sessionEvent = { sessionId: 'session-1', classId: 'class-1' };
const runEvent = { sessionId: 'session-1', questionRuns: [] };

async function renderAnswerScreen(
  questions: StudentQuestion[],
  sessionOverrides = {},
) {
  const liveSession = {
    ...buildStudentSession(),
    questionCount: 3,
    participation: null,
  };
  const app = await renderApp({
    role: 'student',
    responses: {
      'GET /sessions/live': { items: [liveSession] },
      [SNAPSHOT]: buildStudentSnapshot(questions, sessionOverrides),
      [SUBMIT]: buildResponse(),
    },
  });
  await pressButton(/^Answer now/);
  await screen.findByText(/^Question \d of 3/);
  return app;
}

async function submitChoice() {
  await userEvent.press(screen.getByRole('radio', { name: 'B, 25' }));
  await pressButton('Submit');
}

it('disables Submit until there is an answer', async () => {
  await renderAnswerScreen([buildOpenQuestion(1)]);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('shows "Submitted" only after the server acknowledges', async () => {
  const { server } = await renderAnswerScreen([buildOpenQuestion(1)]);
  let acknowledge = () => {};
  server.respond({
    [SUBMIT]: new Promise(resolve => {
      acknowledge = () => resolve(buildResponse());
    }),
  });
  await submitChoice();
  await screen.findByRole('button', { name: 'Submit', busy: true });
  expect(screen.queryByText('Submitted')).toBeNull();

  acknowledge();

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

it('gives a haptic tap on Submit', async () => {
  const { device } = await renderAnswerScreen([buildOpenQuestion(1)]);

  await submitChoice();

  await screen.findByText('Submitted');
  expect(device.state.hapticTypes).toContain('impact');
});

describe('after a server failure', () => {
  async function submitWithFailure() {
    const app = await renderAnswerScreen([buildOpenQuestion(1)]);
    app.server.respond({ [SUBMIT]: createErrorResponse(500, 'internalError') });
    await submitChoice();
    await screen.findByText(/not sure that got through/);
    return app;
  }

  it('keeps the choice', async () => {
    await submitWithFailure();

    expect(screen.getByRole('radio', { name: 'B, 25' })).toBeChecked();
  });

  it('does not resend the answer', async () => {
    const { server } = await submitWithFailure();

    expect(server.getRequests(SUBMIT)).toHaveLength(1);
  });
});

describe('text over the length limit', () => {
  const answer = 'a'.repeat(501);

  async function pasteAnswer() {
    await renderAnswerScreen([buildOpenQuestion(1, { type: 'text' })]);
    await userEvent.paste(screen.getByLabelText('Your answer'), answer);
  }

  it('is refused with the limit', async () => {
    await pasteAnswer();

    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('is not truncated', async () => {
    await pasteAnswer();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(answer);
  });
});

it('returns to the stored answer when a change is cancelled', async () => {
  await renderAnswerScreen([
    buildOpenQuestion(1, { response: buildResponse() }),
  ]);
  await pressButton('Change answer');
  await userEvent.press(screen.getByRole('radio', { name: 'A, 10' }));

  await pressButton('Cancel');

  expect(screen.getByText('You answered 25')).toBeOnTheScreen();
});

describe('the previous result', () => {
  function renderWithPreviousResult(overrides = {}) {
    const feedback = buildFeedback({ explanation: 'Half of 50 is 25.' });
    return renderAnswerScreen([
      buildClosedQuestion(1, { response: buildResponse(), feedback }),
      buildOpenQuestion(2, overrides),
    ]);
  }

  it('is shown with the next question', async () => {
    await renderWithPreviousResult();

    expect(screen.getByText('Half of 50 is 25.')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await renderWithPreviousResult();

    await pressButton('Hide this result');

    expect(screen.queryByText('Correct!')).toBeNull();
  });

  it('hides the keypad while it is expanded', async () => {
    await renderWithPreviousResult({ type: 'numeric' });

    await pressButton('Question 1, Correct!, see more');

    expect(screen.queryByRole('button', { name: 'Minus' })).toBeNull();
  });

  it('restores the keypad when it is dismissed while expanded', async () => {
    await renderWithPreviousResult({ type: 'numeric' });
    await pressButton('Question 1, Correct!, see more');

    await pressButton('Hide this result');

    expect(screen.getByRole('button', { name: 'Minus' })).toBeOnTheScreen();
  });
});

it('shows no result for a closed question without feedback', async () => {
  await renderAnswerScreen([
    buildClosedQuestion(1, { response: buildResponse() }),
  ]);

  expect(screen.getByText('Question closed')).toBeOnTheScreen();
  expect(screen.queryByText('Correct!')).toBeNull();
});

it('waits for the teacher when no question is open', async () => {
  await renderAnswerScreen([buildClosedQuestion(1)]);

  expect(screen.getByText('Waiting for your teacher')).toBeOnTheScreen();
});

it('counts the questions left when all are open', async () => {
  await renderAnswerScreen(
    [1, 2, 3].map(number => buildOpenQuestion(number)),
    { launchMode: 'concurrent' },
  );

  await submitChoice();

  expect(await screen.findByText('2 questions left')).toBeOnTheScreen();
});

it('carries no choice over to the question that replaces it', async () => {
  const { server } = await renderAnswerScreen([buildOpenQuestion(1)]);
  await userEvent.press(screen.getByRole('radio', { name: 'B, 25' }));
  const questions = [buildClosedQuestion(1), buildOpenQuestion(2)];
  server.respond({ [SNAPSHOT]: buildStudentSnapshot(questions) });

  server.emit('questionOpened', runEvent);

  await screen.findByText('Prompt 2');
  expect(screen.getByRole('radio', { name: 'B, 25' })).not.toBeChecked();
});

it('keeps refetching after the refetch for an event fails', async () => {
  const { server } = await renderAnswerScreen([buildOpenQuestion(1)]);
  // The first request and the query client's one retry.
  const failures = [1, 2].map(() => createErrorResponse(500, 'internalError'));
  const snapshot = buildStudentSnapshot([buildClosedQuestion(1)]);
  server.respond({ [SNAPSHOT]: () => failures.pop() ?? snapshot });

  server.emit('questionClosed', runEvent);

  expect(await screen.findByText('Question closed')).toBeOnTheScreen();
});

it('keeps the screen awake during the session', async () => {
  const { device } = await renderAnswerScreen([buildOpenQuestion(1)]);

  expect(device.state.isKeepAwakeActive).toBe(true);
});

it('releases keep-awake when the session ends', async () => {
  const { server, device } = await renderAnswerScreen([buildOpenQuestion(1)]);
  server.respond({ [SNAPSHOT]: buildStudentSnapshot([], { state: 'ended' }) });

  server.emit('sessionEnded', sessionEvent);

  await screen.findByText('Session ended');
  await waitFor(() => expect(device.state.isKeepAwakeActive).toBe(false));
});

it('shows an unsent answer in the closing summary', async () => {
  const { server } = await renderAnswerScreen([buildOpenQuestion(1)]);
  await userEvent.press(screen.getByRole('radio', { name: 'B, 25' }));
  server.respond({
    [SNAPSHOT]: buildStudentSnapshot([buildClosedQuestion(1)], {
      state: 'ended',
    }),
  });

  server.emit('sessionEnded', sessionEvent);

  await screen.findByText('Session ended');
  expect(screen.getByText('Not sent in time: 25')).toBeOnTheScreen();
});
