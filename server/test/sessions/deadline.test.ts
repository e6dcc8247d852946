import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import {
  createLiveSession,
  createOpenQuestionRun,
  getStudentSnapshot,
  startSession,
  submitResponse,
} from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const advancePastDeadline = () => server.clock.advance(3 * HOUR_MS + 1);

describe('the 3-hour deadline', () => {
  it('accepts an answer shortly before it', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);

    server.clock.advance(3 * HOUR_MS - MINUTE_MS);

    await submitResponse(student, questionRun, '25').expect(200);
  });

  it('refuses an answer before the automatic end has run', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);
    advancePastDeadline();

    const response = await submitResponse(student, questionRun, '25');

    expect(response.body.code).toBe('questionRunClosed');
  });

  it('refuses a launch', async () => {
    const { teacher, session } = await createLiveSession(server);
    advancePastDeadline();

    const response = await teacher.post(
      `/sessions/${session.id}/question-runs`,
      { questionIds: [session.questions[0].id] },
    );

    expect(response.body.code).toBe('sessionNotLive');
  });

  it('ends the session without any request', async () => {
    const { student, session } = await createOpenQuestionRun(server);
    const event = waitForEvent(await connectSocket(student), 'sessionEnded');

    advancePastDeadline();

    expect(await event).toMatchObject({ sessionId: session.id });
  });

  it('records the deadline as endedAt, however late the end runs', async () => {
    const { student, session } = await createOpenQuestionRun(server);
    server.clock.advance(20 * HOUR_MS);

    const { endedAt } = (await getStudentSnapshot(student, session)).session;

    expect(Date.parse(endedAt) - Date.parse(session.startedAt)).toBe(
      3 * HOUR_MS,
    );
  });

  it('lets the class start its next session', async () => {
    const { teacher, schoolClass } = await createLiveSession(server);
    advancePastDeadline();

    expect((await startSession(teacher, schoolClass)).state).toBe('live');
  });
});
