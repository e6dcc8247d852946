import { setTimeout as wait } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { chooseAnswer } from '../chooseAnswer';
import { getAbility } from '../content/students';
import { getStudentEmail } from '../logins';
import type { AnswerOptions } from './answerOptions';
import { getErrorCode, serverUrl, signIn, type Schemas } from './apiClient';

const MAX_JOIN_DELAY_MS = 4000;
const MIN_ANSWER_DELAY_MS = 2000;
const MAX_EXTRA_ANSWER_DELAY_MS = 18_000;
// Students do better when a question is asked again after discussion.
const REPEAT_BONUS = 0.2;
// Long enough for the development server to restart.
const RETRY_DELAY_MS = 2000;
const MAX_FAILURE_COUNT = 10;

const LOST_ACCESS_CODES = ['removedFromClass', 'notFound', 'invalidToken'];
const REFETCH_EVENTS = ['questionOpened', 'sessionEnded', 'enrollmentChanged'];

/** Uses the API as the app does, and resolves when the session ends or the student is removed. */
export async function simulateStudent(
  name: string,
  sessionId: string,
  loadAnswerOptions: (questionId: string) => Promise<AnswerOptions>,
): Promise<void> {
  await wait(Math.random() * MAX_JOIN_DELAY_MS);
  const client = await signIn(getStudentEmail(name));
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token: client.token },
    forceNew: true,
  });
  let failureCount = 0;
  let isStale = false;
  let resolveWait = () => {};

  function requestRefetch() {
    isStale = true;
    resolveWait();
  }

  function waitUntilStale(timeoutMs?: number) {
    return new Promise<void>(resolve => {
      resolveWait = resolve;
      if (isStale) {
        resolve();
      } else if (timeoutMs) {
        wait(timeoutMs, undefined, { ref: false }).then(resolve);
      }
    });
  }

  async function answerQuestion({
    id,
    questionRun,
  }: Schemas['StudentQuestion']) {
    // Squaring makes most students quick and a few slow.
    await waitUntilStale(
      MIN_ANSWER_DELAY_MS + Math.random() ** 2 * MAX_EXTRA_ANSWER_DELAY_MS,
    );
    if (isStale) {
      return;
    }
    const probability =
      getAbility(name) + (questionRun.runNumber - 1) * REPEAT_BONUS;
    const answer = chooseAnswer(
      await loadAnswerOptions(id),
      probability,
      Math.random,
    );
    await client.post(`/question-runs/${questionRun.id}/responses`, { answer });
  }

  /** Returns false once the session has ended. */
  async function processSnapshot() {
    isStale = false;
    const { session, questions } = await client.get<Schemas['StudentSnapshot']>(
      `/sessions/${sessionId}/student-snapshot`,
    );
    if (session.state === 'ended') {
      return false;
    }
    const question = questions.find(
      ({ questionRun, response }) => questionRun.state === 'open' && !response,
    );
    await (question ? answerQuestion(question) : waitUntilStale());
    failureCount = 0;
    return true;
  }

  /** Returns false when the student has lost access, and throws when the server keeps failing. */
  async function handleError(error: unknown) {
    const code = getErrorCode(error);
    if (code && LOST_ACCESS_CODES.includes(code)) {
      return false;
    }
    if (code !== 'questionRunClosed') {
      failureCount += 1;
      if (failureCount > MAX_FAILURE_COUNT) {
        throw new Error(
          `${name} stopped after ${failureCount} failed requests: ${error}`,
        );
      }
      await wait(RETRY_DELAY_MS);
    }
    return true;
  }

  socket.on('connect', () =>
    socket.emit('joinSession', { sessionId }, requestRefetch),
  );
  socket.on('disconnect', requestRefetch);
  REFETCH_EVENTS.forEach(eventName => socket.on(eventName, requestRefetch));
  try {
    let isActive = true;
    while (isActive) {
      isActive = await processSnapshot().catch(handleError);
    }
  } finally {
    socket.disconnect();
  }
  await client.post('/auth/logout').catch(handleError);
}
