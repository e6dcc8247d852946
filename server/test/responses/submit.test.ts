import { describe, expect, it } from 'vitest';
import { enrollStudent, joinClass, removeStudent } from '../support/classes.ts';
import { logInSecondDevice, registerStudent } from '../support/clients.ts';
import {
  closeQuestionRun,
  connectToSession,
  createOpenQuestionRun,
  getTile,
  submitResponse,
  textQuestion,
} from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const numericQuestions = [{ type: 'numeric', correct: '45.8', tolerance: 0.2 }];

describe('submitting an answer', () => {
  it('returns the stored answer without its result', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);

    const response = await submitResponse(student, questionRun, '25');

    expect(response.body).toEqual({
      id: expect.any(String),
      questionRunId: questionRun.id,
      answer: '25',
      revision: 1,
      submittedAt: expect.any(String),
    });
  });

  it('sends the tile and the counts to the teacher', async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    const event = waitForEvent(
      await connectToSession(teacher, session),
      'responseReceived',
    );

    await submitResponse(student, questionRun, '25').expect(200);

    expect(await event).toEqual({
      sessionId: session.id,
      questionRunId: questionRun.id,
      tile: {
        studentId: student.id,
        state: 'correct',
        answer: '25',
        normalizedAnswer: '25',
        revision: 1,
      },
      responseCounts: { enrolledCount: 1, answeredCount: 1, correctCount: 1 },
    });
  });

  it('replaces the earlier answer', async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25').expect(200);

    await submitResponse(student, questionRun, '20').expect(200);

    expect(await getTile(teacher, session, student)).toMatchObject({
      answer: '20',
      state: 'wrong',
      revision: 2,
    });
  });

  it("reaches the student's other device", async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);
    const socket = await connectSocket(await logInSecondDevice(student));
    const event = waitForEvent(socket, 'responseSaved');

    const { body } = await submitResponse(student, questionRun, '25');

    expect(await event).toMatchObject({ response: body });
  });

  it("applies the question's tolerance exactly", async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server, { questions: numericQuestions });

    await submitResponse(student, questionRun, '46').expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });

  it.each([
    ['a poll', { format: 'poll' }],
    [
      'an open-ended question',
      { questions: [{ type: 'text', correct: null }] },
    ],
  ])('leaves %s unscored', async (_name, options) => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server, options);

    await submitResponse(student, questionRun, '25').expect(200);

    expect((await getTile(teacher, session, student)).state).toBe('answered');
  });
});

describe('a refused answer', () => {
  it('gets 409 after the question closes', async () => {
    const { teacher, student, questionRun } =
      await createOpenQuestionRun(server);
    await closeQuestionRun(teacher, questionRun);

    const response = await submitResponse(student, questionRun, '25').expect(
      409,
    );

    expect(response.body.code).toBe('questionRunClosed');
  });

  it.each([
    ['5 cm', 'invalidNumber'],
    [' ', 'required'],
    ['1'.repeat(41), 'tooLong'],
    ['4\0', 'invalidCharacter'],
  ])('%j gets %s and keeps the earlier answer', async (answer, code) => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server, { questions: numericQuestions });
    await submitResponse(student, questionRun, '46').expect(200);

    const response = await submitResponse(student, questionRun, answer).expect(
      400,
    );

    expect(response.body.fields.answer.code).toBe(code);
    expect((await getTile(teacher, session, student)).answer).toBe('46');
  });

  it('names the limit of 500 characters', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server, {
      questions: [textQuestion],
    });

    const { body } = await submitResponse(
      student,
      questionRun,
      'x'.repeat(501),
    );

    expect(body.fields).toEqual({ answer: { code: 'tooLong', limit: 500 } });
  });

  it('gets 404 from a student of another class', async () => {
    const { questionRun } = await createOpenQuestionRun(server);

    await submitResponse(
      await registerStudent(server),
      questionRun,
      '25',
    ).expect(404);
  });

  it('gets 401 after sign-out', async () => {
    const { student, questionRun } = await createOpenQuestionRun(server);
    await student.post('/auth/logout').expect(204);

    await submitResponse(student, questionRun, '25').expect(401);
  });
});

describe('a removed student', () => {
  it('cannot answer', async () => {
    const { teacher, schoolClass, student, questionRun } =
      await createOpenQuestionRun(server);
    await removeStudent(teacher, schoolClass, student).expect(204);

    const response = await submitResponse(student, questionRun, '25');

    expect(response.body.code).toBe('removedFromClass');
  });

  it('drops out of the counts', async () => {
    const { teacher, schoolClass, student, session, questionRun } =
      await createOpenQuestionRun(server);
    const classmate = await enrollStudent(server, schoolClass);
    await submitResponse(student, questionRun, '25').expect(200);
    await removeStudent(teacher, schoolClass, student).expect(204);
    const event = waitForEvent(
      await connectToSession(teacher, session),
      'responseReceived',
    );

    await submitResponse(classmate, questionRun, '20').expect(200);

    expect((await event).responseCounts).toEqual({
      enrolledCount: 1,
      answeredCount: 1,
      correctCount: 0,
    });
  });

  it('gets their tile back after rejoining', async () => {
    const { teacher, schoolClass, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25').expect(200);
    await removeStudent(teacher, schoolClass, student).expect(204);

    await joinClass(student, schoolClass).expect(201);

    expect((await getTile(teacher, session, student)).state).toBe('correct');
  });
});

describe('the limit of 120 answers a minute', () => {
  async function createStudentAtLimit() {
    const fixture = await createOpenQuestionRun(server);
    await Promise.all(
      Array.from({ length: 120 }, () =>
        submitResponse(fixture.student, fixture.questionRun, '25').expect(200),
      ),
    );
    return fixture;
  }

  it('says when to try again', async () => {
    const { student, questionRun } = await createStudentAtLimit();

    const response = await submitResponse(student, questionRun, '20');

    expect(response.body.retryAfterSeconds).toBeGreaterThan(0);
  });

  it('does not store the next answer', async () => {
    const { teacher, student, session, questionRun } =
      await createStudentAtLimit();

    await submitResponse(student, questionRun, '20').expect(429);

    expect((await getTile(teacher, session, student)).answer).toBe('25');
  });

  it('resets after a minute', async () => {
    const { student, questionRun } = await createStudentAtLimit();

    server.clock.advance(60_000);

    await submitResponse(student, questionRun, '20').expect(200);
  });
});
