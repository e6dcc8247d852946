import { describe, expect, it } from 'vitest';
import {
  closeQuestionRun,
  connectToSession,
  createLiveSession,
  createOpenQuestionRun,
  getTeacherSnapshot,
  launchQuestion,
  launchQuestions,
  repeatQuestion,
  submitResponse,
} from '../support/sessions.ts';
import { waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const questions = [{}, {}];

async function listRunStates(teacher, session) {
  const { questionRuns } = await getTeacherSnapshot(teacher, session);
  return questionRuns.map(run => run.state);
}

async function getWasFeedbackShown(teacher, session) {
  return (await getTeacherSnapshot(teacher, session)).questions[0]
    .wasFeedbackShown;
}

describe('launching', () => {
  it('closes the open question in sequential mode', async () => {
    const { teacher, session } = await createOpenQuestionRun(server, {
      questions,
    });

    await launchQuestion(teacher, session, 1);

    expect(await listRunStates(teacher, session)).toEqual(['closed', 'open']);
  });

  it('keeps the open question in concurrent mode', async () => {
    const { teacher, session } = await createOpenQuestionRun(server, {
      questions,
      launchMode: 'concurrent',
    });

    await launchQuestion(teacher, session, 1);

    expect(await listRunStates(teacher, session)).toEqual(['open', 'open']);
  });

  it('refuses two questions in sequential mode', async () => {
    const { teacher, session } = await createLiveSession(server, { questions });

    const response = await teacher.post(
      `/sessions/${session.id}/question-runs`,
      { questionIds: session.questions.map(({ id }) => id) },
    );

    expect(response.body.fields).toEqual({
      questionIds: { code: 'tooManyItems', limit: 1 },
    });
  });

  it('opens one run when two requests arrive together', async () => {
    const { teacher, session } = await createLiveSession(server);

    const [first, second] = await Promise.all([
      launchQuestion(teacher, session),
      launchQuestion(teacher, session),
    ]);

    expect(second).toEqual(first);
  });

  it("refuses another session's question", async () => {
    const { teacher, session } = await createLiveSession(server);
    const other = await createLiveSession(server);

    const response = await teacher.post(
      `/sessions/${session.id}/question-runs`,
      { questionIds: [other.session.questions[0].id] },
    );

    expect(response.status).toBe(404);
  });

  it('notifies the session room', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    const event = waitForEvent(
      await connectToSession(student, session),
      'questionOpened',
    );

    const questionRun = await launchQuestion(teacher, session);

    expect(await event).toEqual({
      sessionId: session.id,
      questionRuns: [questionRun],
    });
  });
});

describe('closing', () => {
  it('changes nothing when repeated', async () => {
    const { teacher, questionRun } = await createOpenQuestionRun(server);
    const closedRun = await closeQuestionRun(teacher, questionRun);

    expect(await closeQuestionRun(teacher, questionRun)).toEqual(closedRun);
  });

  it('closes every open question in one request', async () => {
    const { teacher, session } = await createLiveSession(server, {
      questions,
      launchMode: 'concurrent',
    });
    await launchQuestions(teacher, session, [0, 1]);

    await teacher
      .post(`/sessions/${session.id}/question-runs/close`)
      .expect(200);

    expect(await listRunStates(teacher, session)).toEqual(['closed', 'closed']);
  });

  it('notifies the session room', async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    const event = waitForEvent(
      await connectToSession(student, session),
      'questionClosed',
    );

    const closedRun = await closeQuestionRun(teacher, questionRun);

    expect(await event).toEqual({
      sessionId: session.id,
      questionRuns: [closedRun],
    });
  });
});

describe('repeating a question', () => {
  it('keeps the tiles of both runs', async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '20').expect(200);

    const secondRun = await repeatQuestion(teacher, questionRun);
    await submitResponse(student, secondRun, '25').expect(200);

    expect(
      (await getTeacherSnapshot(teacher, session)).questionRuns,
    ).toMatchObject([
      { runNumber: 1, state: 'closed', tiles: [{ state: 'wrong' }] },
      { runNumber: 2, state: 'open', tiles: [{ state: 'correct' }] },
    ]);
  });

  it('opens one run when the request is retried', async () => {
    const { teacher, questionRun } = await createOpenQuestionRun(server);
    const secondRun = await repeatQuestion(teacher, questionRun);

    expect(await repeatQuestion(teacher, questionRun)).toEqual(secondRun);
  });

  it('closes another open question in sequential mode', async () => {
    const { teacher, session, questionRun } = await createOpenQuestionRun(
      server,
      { questions },
    );
    await launchQuestion(teacher, session, 1);

    await repeatQuestion(teacher, questionRun);

    expect(await listRunStates(teacher, session)).toEqual([
      'closed',
      'closed',
      'open',
    ]);
  });

  it('does not record feedback as shown for a question that was open', async () => {
    const { teacher, session, questionRun } =
      await createOpenQuestionRun(server);

    await repeatQuestion(teacher, questionRun);

    expect(await getWasFeedbackShown(teacher, session)).toBe(false);
  });

  it('records feedback as shown even after feedback is turned off', async () => {
    const { teacher, session, questionRun } =
      await createOpenQuestionRun(server);
    await closeQuestionRun(teacher, questionRun);

    await teacher
      .patch(`/sessions/${session.id}`, { showFeedback: false })
      .expect(200);

    expect(await getWasFeedbackShown(teacher, session)).toBe(true);
  });

  it('records feedback as shown when it is turned on after the close', async () => {
    const { teacher, session, questionRun } = await createOpenQuestionRun(
      server,
      { showFeedback: false },
    );
    await closeQuestionRun(teacher, questionRun);

    await teacher
      .patch(`/sessions/${session.id}`, { showFeedback: true })
      .expect(200);

    expect(await getWasFeedbackShown(teacher, session)).toBe(true);
  });
});
